import { describe, expect, test } from "vitest";

import {
  getBadgeProgress,
  getBadges,
  getMatchBadges,
  type BadgeCode,
  type LeagueReplay,
} from "../src";
import { buildChampionship, buildMatch, buildPlayer, replayMatches } from "./support";

function buildWins(count: number) {
  return Array.from({ length: count }, () => buildMatch({ A: 1, B: 2 }));
}

function findBadges(replay: LeagueReplay, playerId: string, code: BadgeCode) {
  return getBadges(replay, playerId).filter((badge) => badge.code === code);
}

describe("match counts", () => {
  test.each([
    ["first_match", 1],
    ["matches_10", 10],
    ["matches_50", 50],
    ["matches_100", 100],
  ] as const)("%s is earned once, dated by match %i", (code, count) => {
    const matches = buildWins(101);
    const earningMatch = matches[count - 1];

    expect(findBadges(replayMatches(matches), "B", code)).toMatchObject([
      { matchId: earningMatch?.id, earnedAt: earningMatch?.playedAt },
    ]);
  });

  test("an unrated match earns nothing", () => {
    const replay = replayMatches([buildMatch({ A: 1, B: 2 }, { isRated: false })]);

    expect(getBadges(replay, "A")).toEqual([]);
  });

  test("a claimed guest and the member have one first-match badge", () => {
    const matches = [buildMatch({ Guest: 1, B: 2 }), buildMatch({ A: 1, B: 2 })];
    const players = [buildPlayer("Guest", { mergedIntoId: "A" })];

    const badges = findBadges(replayMatches(matches, { players }), "A", "first_match");

    expect(badges).toMatchObject([{ matchId: matches[0]?.id }]);
  });

  test("a locked badge reports its progress", () => {
    const progress = getBadgeProgress(replayMatches(buildWins(7)), "A");

    expect(progress).toContainEqual({
      code: "matches_10",
      badge: null,
      currentCount: 7,
      targetCount: 10,
    });
  });
});

describe("win_streak_5", () => {
  test("is earned once, by the fifth win of the first streak", () => {
    const matches = [...buildWins(5), buildMatch({ A: 2, B: 1 }), ...buildWins(6)];

    const badges = findBadges(replayMatches(matches), "A", "win_streak_5");

    expect(badges).toMatchObject([{ matchId: matches[4]?.id }]);
  });

  test("is withdrawn when the third win is corrected to a loss", () => {
    const { results } = buildMatch({ A: 2, B: 1 });
    const matches = buildWins(5).map((match, index) =>
      index === 2 ? { ...match, results } : match,
    );

    expect(getBadgeProgress(replayMatches(matches), "A")).toContainEqual({
      code: "win_streak_5",
      badge: null,
      currentCount: 2,
      targetCount: 5,
    });
  });
});

describe("beat_top_rated", () => {
  test("is earned by finishing ahead of the highest rating, without winning the match", () => {
    const matches = [...buildWins(1), buildMatch({ C: 1, B: 2, A: 3 })];

    expect(findBadges(replayMatches(matches), "B", "beat_top_rated")).toMatchObject([
      { matchId: matches[1]?.id },
    ]);
  });

  test("is not earned at an equal rating", () => {
    expect(findBadges(replayMatches(buildWins(1)), "A", "beat_top_rated")).toEqual([]);
  });

  test("is not earned by a tie", () => {
    const replay = replayMatches([...buildWins(1), buildMatch({ A: 1, B: 1 })]);

    expect(findBadges(replay, "B", "beat_top_rated")).toEqual([]);
  });

  test("is not earned while an absent player is rated higher", () => {
    const replay = replayMatches([
      ...buildWins(2),
      buildMatch({ C: 1, D: 2 }),
      buildMatch({ D: 1, C: 2 }),
    ]);

    expect(findBadges(replay, "D", "beat_top_rated")).toEqual([]);
  });

  test("follows the top rating after its holder has fallen", () => {
    const replay = replayMatches([
      ...buildWins(2),
      buildMatch({ C: 1, D: 2 }),
      buildMatch({ B: 1, A: 2 }),
      buildMatch({ D: 1, C: 2 }),
    ]);

    expect(findBadges(replay, "D", "beat_top_rated")).toHaveLength(1);
  });
});

test("distinct_games_10 is earned by the tenth different game", () => {
  const gameIds = ["1", "2", "3", "4", "5", "6", "7", "8", "9", "1", "10"];
  const matches = gameIds.map((gameId) => buildMatch({ A: 1, B: 2 }, { gameId }));

  expect(findBadges(replayMatches(matches), "B", "distinct_games_10")).toMatchObject([
    { matchId: matches[10]?.id },
  ]);
});

describe("first_title", () => {
  function buildSeason(finishedAt: string, ranks: Record<string, number>) {
    const finalStandings = Object.entries(ranks).map(([playerId, rank]) => ({
      playerId,
      rank,
      points: 10,
      roundWinCount: 1,
      rating: 1000,
    }));
    return buildChampionship({ id: finishedAt, status: "finished", finishedAt, finalStandings });
  }

  test("goes to everyone ranked first", () => {
    const championships = [buildSeason("2026-06-01T00:00:00.000Z", { A: 1, B: 1, C: 3 })];
    const replay = replayMatches([], { championships });

    const counts = ["A", "B", "C"].map(
      (playerId) => findBadges(replay, playerId, "first_title").length,
    );

    expect(counts).toEqual([1, 1, 0]);
  });

  test("is dated by the first title, a claimed guest's included", () => {
    const championships = [
      buildSeason("2026-06-01T00:00:00.000Z", { A: 1 }),
      buildSeason("2025-06-01T00:00:00.000Z", { Guest: 1 }),
    ];
    const players = [buildPlayer("Guest", { mergedIntoId: "A" })];

    const badges = findBadges(replayMatches([], { championships, players }), "A", "first_title");

    expect(badges).toMatchObject([{ earnedAt: "2025-06-01T00:00:00.000Z", matchId: null }]);
  });
});

test("getMatchBadges lists only what that match earned, by finishing position", () => {
  const firstMatches = buildWins(4);
  const match = buildMatch({ C: 2, A: 1 });

  expect(getMatchBadges(replayMatches([...firstMatches, match]), match.id)).toMatchObject([
    { playerId: "A", code: "win_streak_5" },
    { playerId: "C", code: "first_match" },
  ]);
});
