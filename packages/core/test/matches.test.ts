import type { MatchFields } from "@palmares/api-schema";
import { describe, expect, test } from "vitest";

import validationCases from "../../../apps/api/tests/fixtures/match_validation_cases.json";
import { compareMatches, getMatchDay, renumberPositions, validateMatch } from "../src";
import { buildMatch, generateLeague } from "./support";

describe("validateMatch", () => {
  test.each(validationCases)("agrees with the server on $title", ({ match, now, expectedCode }) => {
    expect(validateMatch(match as MatchFields, Date.parse(now))).toBe(expectedCode);
  });

  test.each([0, 1.5, 10_081])("rejects a duration of %d minutes", (durationMin) => {
    const match = buildMatch({ A: 1, B: 2 }, { durationMin });

    expect(validateMatch(match, Date.parse(match.playedAt))).toBe("invalid_record");
  });

  test("accepts every generated match", () => {
    const { matches } = generateLeague({ seed: 1, matchCount: 200 });

    const codes = new Set(matches.map((match) => validateMatch(match, Date.UTC(2026, 0))));

    expect([...codes]).toEqual([null]);
  });
});

test.each([
  { playedAt: "2026-06-11T22:30:00.000Z", utcOffsetMin: 120, expected: "2026-06-12" },
  { playedAt: "2026-06-13T03:00:00.000Z", utcOffsetMin: -360, expected: "2026-06-12" },
])("getMatchDay reads $playedAt at offset $utcOffsetMin as $expected", ({ expected, ...match }) => {
  expect(getMatchDay(match)).toBe(expected);
});

test("compareMatches falls back to the id when both instants are equal", () => {
  const match = buildMatch({ A: 1, B: 2 }, { id: "b" });

  expect(compareMatches({ ...match, id: "a" }, match)).toBeLessThan(0);
});

test.each([
  { sortKeys: [1, 1, 3], expected: [1, 1, 2] },
  { sortKeys: [31, 8, 19], expected: [3, 1, 2] },
  { sortKeys: [1.5, 1.5, -3], expected: [2, 2, 1] },
])("renumberPositions turns $sortKeys into $expected", ({ sortKeys, expected }) => {
  expect(renumberPositions(sortKeys)).toEqual(expected);
});
