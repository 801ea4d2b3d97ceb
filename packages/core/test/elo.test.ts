import { describe, expect, test } from "vitest";

import { calculateExpectedScore, assignRatingsAfter } from "../src/ratings/elo";

function calculateDeltas(positions: number[], ratings: number[] = [], teamIndexes: number[] = []) {
  const participants = positions.map((position, index) => ({
    position,
    teamIndex: teamIndexes[index] ?? null,
    ratingBefore: ratings[index] ?? 1000,
    ratingAfter: NaN,
  }));
  assignRatingsAfter(participants);
  return participants.map(({ ratingBefore, ratingAfter }) => ratingAfter - ratingBefore);
}

describe("assignRatingsAfter", () => {
  test.each([
    { positions: [1, 2], expected: [16, -16] },
    { positions: [1, 1], expected: [0, 0] },
    { positions: [1, 2, 3, 4], expected: [16, 5, -5, -16] },
    { positions: [1, 1, 2], expected: [8, 8, -16] },
    { positions: [1, 2, 2, 2], expected: [16, -5, -5, -5] },
  ])("positions $positions at equal ratings give $expected", ({ positions, expected }) => {
    expect(calculateDeltas(positions)).toEqual(expected);
  });

  test("beating a player rated 200 higher gains 24", () => {
    expect(calculateDeltas([2, 1], [1200, 1000])).toEqual([-24, 24]);
  });

  test("a rating never falls below 100", () => {
    expect(calculateDeltas([1, 2], [105, 105])).toEqual([16, -5]);
  });

  test("teammates do not duel in a two against two", () => {
    expect(calculateDeltas([1, 1, 2, 2], [], [0, 0, 1, 1])).toEqual([11, 11, -11, -11]);
  });

  test("each member of an uneven team is scored from their own rating", () => {
    const deltas = calculateDeltas([1, 1, 1, 2], [1300, 1000, 1000, 1000], [0, 0, 0, 1]);

    expect(deltas).toEqual([2, 5, 5, -12]);
  });
});

test("a lead of 400 gives odds of ten to one", () => {
  expect(calculateExpectedScore(1400, 1000)).toBeCloseTo(10 / 11);
});
