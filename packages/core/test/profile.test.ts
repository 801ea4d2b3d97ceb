import { expect, test } from "vitest";

import { getPlayerProfile } from "../src";
import { buildMatch, replayMatches } from "./support";

function buildDuels(positions: number[], opponentId = "B") {
  return positions.map((position) => buildMatch({ A: position, [opponentId]: 3 - position }));
}

function buildHeadToHead(opponentId: string, winCount: number, lossCount: number) {
  return buildDuels([...Array(winCount).fill(1), ...Array(lossCount).fill(2)], opponentId);
}

test("a player with no match has an empty profile", () => {
  expect(getPlayerProfile(replayMatches([]), "A")).toMatchObject({
    rating: 1000,
    winRate: 0,
    ratingPoints: [],
    positionCounts: [],
    favouriteGame: null,
    toughestOpponent: null,
  });
});

test("win rate is first positions over rated matches", () => {
  expect(getPlayerProfile(replayMatches(buildDuels([1, 2, 1, 1])), "A").winRate).toBe(0.75);
});

test("the best streak is the longest run of wins, and the current streak the last", () => {
  const replay = replayMatches(buildDuels([1, 1, 1, 2, 1, 1]));

  expect(getPlayerProfile(replay, "A")).toMatchObject({ bestStreak: 3, currentStreak: 2 });
});

test("a lost cooperative match changes neither rating, win rate nor streak", () => {
  const duels = buildDuels([2, 1]);
  const cooperativeLoss = buildMatch(
    { A: 1, B: 1, C: 1 },
    { format: "cooperative", isRated: false, isCooperativeWin: false },
  );

  const profile = getPlayerProfile(replayMatches([...duels, cooperativeLoss]), "A");

  expect(profile).toMatchObject({
    rating: 1001,
    winRate: 0.5,
    currentStreak: 1,
    games: [{ playCount: 3 }],
  });
});

test("the curve has a point for each rated match, and the peak is its highest", () => {
  const matches = [...buildDuels([1, 2]), buildMatch({ A: 1, B: 2 }, { isRated: false })];

  const profile = getPlayerProfile(replayMatches(matches), "A");

  expect(profile.ratingPoints).toEqual([
    { playerId: "A", matchId: matches[0]?.id, at: matches[0]?.playedAt, rating: 1016 },
    { playerId: "A", matchId: matches[1]?.id, at: matches[1]?.playedAt, rating: 999 },
  ]);
  expect(profile.peakRating).toBe(1016);
});

test("the position breakdown holds a zero for a position never taken", () => {
  const replay = replayMatches([buildMatch({ A: 1, B: 2 }), buildMatch({ B: 1, C: 2, A: 3 })]);

  expect(getPlayerProfile(replay, "A").positionCounts).toEqual([1, 0, 1]);
});

test.each([
  { title: "the most played", gameIds: ["Azul", "Azul", "Ra"], expected: "Azul" },
  { title: "the most recent on a tie", gameIds: ["Ra", "Azul", "Azul", "Ra"], expected: "Ra" },
])("the favourite game is $title", ({ gameIds, expected }) => {
  const replay = replayMatches(gameIds.map((gameId) => buildMatch({ A: 1, B: 2 }, { gameId })));

  expect(getPlayerProfile(replay, "A").favouriteGame?.gameId).toBe(expected);
});

test("the table by game counts an unrated match as a play only", () => {
  const replay = replayMatches([
    ...buildDuels([1, 2]),
    buildMatch({ A: 1, B: 2 }, { isRated: false }),
  ]);

  expect(getPlayerProfile(replay, "A").games).toMatchObject([
    { gameId: "Catan", playCount: 3, matchesPlayed: 2, winCount: 1 },
  ]);
});

test("the toughest opponent has the largest lead over the player", () => {
  const replay = replayMatches([
    ...buildDuels([2, 2, 2, 1, 1]),
    buildMatch({ C: 1, A: 2 }),
    buildMatch({ C: 1, A: 2 }),
  ]);

  expect(getPlayerProfile(replay, "A").toughestOpponent).toMatchObject({
    opponentId: "C",
    behindCount: 2,
  });
});

test("a leader's toughest opponent is the closest one, not the least played", () => {
  const replay = replayMatches([...buildHeadToHead("B", 48, 29), ...buildHeadToHead("C", 18, 6)]);

  expect(getPlayerProfile(replay, "A").toughestOpponent?.opponentId).toBe("B");
});

test("one loss does not make a tougher opponent than a long losing record", () => {
  const replay = replayMatches([...buildHeadToHead("B", 12, 20), ...buildHeadToHead("C", 0, 1)]);

  expect(getPlayerProfile(replay, "A").toughestOpponent?.opponentId).toBe("B");
});

test("an unbeaten player has no toughest opponent", () => {
  expect(getPlayerProfile(replayMatches(buildDuels([1, 1])), "A").toughestOpponent).toBeNull();
});
