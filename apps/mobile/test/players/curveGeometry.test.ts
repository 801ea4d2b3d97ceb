import { createCurveGeometry } from "@/features/players/curveGeometry";

const AREA = { left: 0, right: 300, top: 0, bottom: 100 };

test("the ticks are round ratings that enclose the curve", () => {
  expect(createCurveGeometry([1000, 984, 1112], AREA).ticks).toEqual([975, 1050, 1125]);
});

test("a flat curve has a valid path", () => {
  expect(createCurveGeometry([1000, 1000], AREA).linePath).toBe("M0.0 100.0L300.0 100.0");
});

test("a history of 10,000 matches has a short path that keeps a one-match peak", () => {
  const ratings = Array.from({ length: 10_000 }, (_, index) => 1000 + (index % 7));
  ratings[5000] = 1200;

  const points = createCurveGeometry(ratings, AREA).linePath.split("L");

  expect(points.length).toBeLessThanOrEqual(202);
  expect(points).toContain("150.0 0.0");
});

test.each([
  { x: -20, expected: 0 },
  { x: 140, expected: 1 },
  { x: 900, expected: 3 },
])("x $x selects index $expected", ({ x, expected }) => {
  expect(createCurveGeometry([1000, 1016, 999, 1015], AREA).findIndex(x)).toBe(expected);
});
