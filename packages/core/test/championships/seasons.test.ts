import { describe, expect, it } from "vitest";

import { buildFinishPayload, getSeasonRecap, getSeasons, replayLeague } from "../../src";
import { getTitles } from "../../src/statistics/titles";
import { buildMatch, buildPlayer, buildRecords } from "../support";
import { buildFourRoundChampionship, buildRoundMatch, buildSeason, getTable } from "./fixtures";

describe("buildFinishPayload", () => {
  it("holds the live standings", () => {
    const replay = replayLeague(buildRecords({ matches: [buildRoundMatch(1, { A: 1, B: 2 })] }));

    expect(buildFinishPayload(replay, buildFourRoundChampionship()).finalStandings).toEqual([
      { playerId: "A", rank: 1, points: 10, roundWinCount: 1, rating: 1016 },
      { playerId: "B", rank: 2, points: 7, roundWinCount: 0, rating: 984 },
    ]);
  });

  it("counts every linked match that is not deleted, rated or not", () => {
    const results = { A: 1, B: 2 };
    const matches = [
      buildRoundMatch(1, results, { id: "rated", lastChangeId: "change-1" }),
      buildRoundMatch(2, results, { id: "unrated", lastChangeId: "change-2", isRated: false }),
      buildRoundMatch(2, results, { deletedAt: "2026-01-01T00:00:00.000Z" }),
      buildMatch(results),
    ];
    const replay = replayLeague(buildRecords({ matches }));

    expect(buildFinishPayload(replay, buildFourRoundChampionship()).countedMatches).toEqual([
      { matchId: "rated", lastChangeId: "change-1" },
      { matchId: "unrated", lastChangeId: "change-2" },
    ]);
  });
});

describe("a season's table", () => {
  it("keeps its champion when an edit of an earlier match reverses the rating tiebreak", () => {
    const earlierMatches = [1, 2, 3].map(() => buildMatch({ A: 1, B: 2 }));
    const seasonMatch = buildRoundMatch(1, { A: 1, B: 1 });
    const season = buildSeason([...earlierMatches, seasonMatch]);
    const editedMatches = earlierMatches.map(({ id, playedAt }) =>
      buildMatch({ B: 1, A: 2 }, { id, playedAt }),
    );
    const matches = [...editedMatches, seasonMatch];

    const { standings } = getTable({ matches }, season);

    expect(getTable({ matches }).standings[0]?.playerId).toBe("B");
    expect(standings).toMatchObject(season.finalStandings ?? []);
    expect(standings[0]).toMatchObject({ playerId: "A", tiebreak: "rating" });
  });

  it("keeps separate rows and round points for two players merged after the finish", () => {
    const matches = [buildRoundMatch(1, { A: 1, C: 2 }), buildRoundMatch(2, { C: 1, B: 2 })];
    const players = [buildPlayer("A"), buildPlayer("B", { mergedIntoId: "A" }), buildPlayer("C")];

    const { standings } = getTable({ players, matches }, buildSeason(matches));

    expect(standings.slice(1)).toMatchObject([
      { playerId: "A", roundScores: [{ points: 10 }, null, null, null] },
      { playerId: "B", roundScores: [null, { points: 7 }, null, null] },
    ]);
  });

  it("keeps a merged guest's round points when their target is merged after the finish", () => {
    const matches = [buildRoundMatch(1, { A: 1, C: 2 })];
    const season = buildSeason([buildRoundMatch(1, { B: 1, C: 2 })]);
    const players = [
      buildPlayer("A", { mergedIntoId: "B" }),
      buildPlayer("B", { mergedIntoId: "Member" }),
      buildPlayer("C"),
      buildPlayer("Member"),
    ];

    const { standings } = getTable({ players, matches }, season);

    expect(standings[0]).toMatchObject({
      playerId: "B",
      roundScores: [{ points: 10 }, null, null, null],
    });
  });
});

describe("getSeasons", () => {
  it("lists finished championships, the latest first", () => {
    const older = buildSeason([], { id: "older", finishedAt: "2025-03-01T00:00:00.000Z" });
    const newer = buildSeason([], { id: "newer", finishedAt: "2025-09-01T00:00:00.000Z" });

    expect(getSeasons([older, buildFourRoundChampionship(), newer])).toEqual([newer, older]);
  });
});

describe("getTitles", () => {
  const matches = [buildRoundMatch(1, { A: 1, B: 1, C: 2 })];
  const championships = [buildSeason(matches)];

  it("gives the title to everyone ranked first", () => {
    const replay = replayLeague(buildRecords({ matches, championships }));

    expect(["A", "B", "C"].map((id) => getTitles(replay, id).length)).toEqual([1, 1, 0]);
  });

  it("moves a guest's title to the member who claims the guest", () => {
    const players = [buildPlayer("A", { mergedIntoId: "Member" }), buildPlayer("Member")];
    const replay = replayLeague(buildRecords({ players, matches, championships }));

    expect(getTitles(replay, "Member")).toEqual(championships);
  });
});

describe("getSeasonRecap", () => {
  const matches = [
    buildRoundMatch(1, { A: 1, B: 2 }, { gameId: "Azul", durationMin: 40 }),
    buildRoundMatch(1, { A: 1, C: 2 }, { durationMin: 90 }),
    buildRoundMatch(2, { B: 1, A: 2 }),
    buildRoundMatch(3, { C: 1, A: 2 }, { gameId: "Azul", durationMin: 15, isRated: false }),
  ];
  const recap = getSeasonRecap(getTable({ matches }).rounds);

  it("totals the rated matches", () => {
    expect(recap).toMatchObject({ playedRoundCount: 2, matchCount: 3, durationMin: 130 });
  });

  it("finds the win over the largest rating gap", () => {
    expect(recap.biggestUpset).toMatchObject({
      winner: { playerId: "B" },
      opponentId: "A",
      ratingGap: 47,
    });
  });

  it("finds the most played game", () => {
    expect(recap.mostPlayedGame).toEqual({ gameId: "Catan", matchCount: 2 });
  });

  it("finds the largest rating gain", () => {
    expect(recap.largestRatingGain).toEqual({ playerId: "A", ratingGain: 13 });
  });

  it("has no upset and no gain when equal players only tied", () => {
    const { rounds } = getTable({ matches: [buildRoundMatch(1, { A: 1, B: 1 })] });

    expect(getSeasonRecap(rounds)).toMatchObject({ biggestUpset: null, largestRatingGain: null });
  });
});
