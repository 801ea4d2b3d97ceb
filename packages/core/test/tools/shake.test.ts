import { expect, test } from "vitest";

import { createShakeDetector } from "../../src";

const SAMPLE_INTERVAL_MS = 40;
const SHAKE_CYCLE_G = [1, 2.6, 2.4, 1, 0.4];

function countShakes(magnitudesG) {
  const detectShake = createShakeDetector();
  return magnitudesG.filter((z, index) =>
    detectShake({ x: 0, y: 0, z }, index * SAMPLE_INTERVAL_MS),
  ).length;
}

function repeatSamples(samples, count) {
  return new Array(count).fill(samples).flat();
}

test("a long shake is detected once", () => {
  expect(countShakes(repeatSamples(SHAKE_CYCLE_G, 12))).toBe(1);
});

test("a second shake after a rest is detected again", () => {
  const shake = repeatSamples(SHAKE_CYCLE_G, 3);

  expect(countShakes([...shake, ...repeatSamples([1], 25), ...shake])).toBe(2);
});

test("a single impact is not a shake", () => {
  expect(countShakes([1, 1, 3.5, 2.2, 1, 1])).toBe(0);
});
