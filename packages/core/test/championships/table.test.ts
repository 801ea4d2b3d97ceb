import { describe, expect, it } from "vitest";

import type { ChampionshipTable } from "../../src";
import { buildMatch, buildPlayer } from "../support";
import { buildFourRoundChampionship, buildRound, buildRoundMatch, getTable } from "./fixtures";

function getPoints({ standings }: ChampionshipTable) {
  return Object.fromEntries(standings.map(({ playerId, points }) => [playerId, points]));
}

describe("points", () => {
  it("follow the points table by position", () => {
    const table = getTable({ matches: [buildRoundMatch(1, { A: 1, B: 2, C: 3 })] });

    expect(getPoints(table)).toEqual({ A: 10, B: 7, C: 5 });
  });

  it("give tied players the higher position's points", () => {
    const table = getTable({ matches: [buildRoundMatch(1, { A: 1, B: 1, C: 2 })] });

    expect(getPoints(table)).toEqual({ A: 10, B: 10, C: 7 });
  });

  it("are zero past the end of the points table", () => {
    const championship = buildFourRoundChampionship({ pointsTable: [3] });

    const table = getTable({ matches: [buildRoundMatch(1, { A: 1, B: 2 })] }, championship);

    expect(getPoints(table)).toEqual({ A: 3, B: 0 });
  });

  it("go to every member of a team", () => {
    const winner = { position: 1, teamIndex: 0 };
    const loser = { position: 2, teamIndex: 1 };

    const table = getTable({ matches: [buildRoundMatch(1, { A: winner, B: winner, C: loser })] });

    expect(getPoints(table)).toEqual({ A: 10, B: 10, C: 7 });
  });

  it("keep counting after the round closes", () => {
    const championship = buildFourRoundChampionship({
      rounds: [buildRound(1, { status: "closed" })],
    });

    const table = getTable({ matches: [buildRoundMatch(1, { A: 1, B: 2 })] }, championship);

    expect(getPoints(table)).toEqual({ A: 10, B: 7 });
  });

  it.each([
    ["an unrated match", { isRated: false }],
    ["a deleted match", { deletedAt: "2026-01-01T00:00:00.000Z" }],
    ["a match without a round", { roundId: null }],
    ["a match of another championship", { roundId: "other-round" }],
  ])("exclude %s", (_, overrides) => {
    const table = getTable({ matches: [buildRoundMatch(1, { A: 1, B: 2 }, overrides)] });

    expect(table.standings).toEqual([]);
  });

  it("of a merged guest go to the member's row", () => {
    const players = [
      buildPlayer("Member"),
      buildPlayer("Guest", { mergedIntoId: "Member" }),
      buildPlayer("B"),
    ];
    const matches = [
      buildRoundMatch(1, { Guest: 1, B: 2 }),
      buildRoundMatch(2, { Member: 1, B: 2 }),
    ];

    expect(getPoints(getTable({ players, matches }))).toEqual({ Member: 20, B: 14 });
  });

  it("are listed round by round, with null for a missed round", () => {
    const matches = [buildRoundMatch(1, { A: 1, B: 2 }), buildRoundMatch(3, { C: 1, A: 2 })];

    const [leader] = getTable({ matches }).standings;

    expect(leader?.roundScores).toEqual([
      { points: 10, isWin: true, isCounted: true },
      null,
      { points: 7, isWin: false, isCounted: true },
      null,
    ]);
  });
});

describe("rounds", () => {
  it("are won by the largest sum over their matches", () => {
    const matches = [buildRoundMatch(1, { A: 1, B: 2 }), buildRoundMatch(1, { C: 1, B: 2 })];

    const table = getTable({ matches });

    expect(getPoints(table)).toEqual({ A: 10, B: 14, C: 10 });
    expect(table.rounds[0]?.winnerIds).toEqual(["B"]);
  });

  it("are won by each player who ties for the most points", () => {
    const matches = [buildRoundMatch(1, { A: 1, B: 2 }), buildRoundMatch(1, { B: 1, A: 2 })];

    const { standings } = getTable({ matches });

    expect(standings.map((row) => row.roundWinCount)).toEqual([1, 1]);
  });

  it("list an unrated match without a winner", () => {
    const match = buildRoundMatch(1, { A: 1, B: 2 }, { isRated: false });

    const [round] = getTable({ matches: [match] }).rounds;

    expect(round).toMatchObject({ outcomes: [{ match }], winnerIds: [] });
  });

  it("are ordered by index", () => {
    const championship = buildFourRoundChampionship({ rounds: [buildRound(2), buildRound(1)] });

    const { rounds } = getTable({}, championship);

    expect(rounds.map(({ round }) => round.id)).toEqual(["round-1", "round-2"]);
  });
});

describe("best two rounds", () => {
  const championship = buildFourRoundChampionship({ countedRoundLimit: 2 });
  const matches = [
    buildRoundMatch(1, { A: 1, B: 2 }),
    buildRoundMatch(2, { A: 1, B: 2 }),
    buildRoundMatch(3, { C: 1, B: 2 }),
    buildRoundMatch(4, { D: 1, E: 2, F: 3, B: 4 }),
  ];

  it("give 20 for 10, 10 and 14 for 7, 7, 7, 3", () => {
    expect(getPoints(getTable({ matches }, championship))).toMatchObject({ A: 20, B: 14 });
  });

  it("mark the dropped rounds, the later of equal ones first", () => {
    const row = getTable({ matches }, championship).standings.find((row) => row.playerId === "B");

    expect(row?.roundScores.map((score) => score?.isCounted)).toEqual([true, true, false, false]);
  });
});

describe("equal points", () => {
  it("are decided by round wins before rating", () => {
    const championship = buildFourRoundChampionship({ pointsTable: [10, 5] });
    const matches = [
      ...[1, 2, 3, 4].map(() => buildMatch({ A: 1, B: 2 })),
      buildRoundMatch(1, { B: 1, A: 2 }),
      buildRoundMatch(2, { C: 1, A: 2 }),
      buildRoundMatch(3, { C: 1, D: 2 }),
    ];

    const [, second, third] = getTable({ matches }, championship).standings;

    expect(second).toMatchObject({ playerId: "B", rank: 2, points: 10, tiebreak: "roundWins" });
    expect(third).toMatchObject({ playerId: "A", rank: 3, points: 10, tiebreak: null });
    expect(third?.rating).toBeGreaterThan(second?.rating ?? Infinity);
  });

  it("are decided by rating when round wins are equal too", () => {
    const matches = [buildRoundMatch(1, { A: 1, B: 2 }), buildRoundMatch(2, { B: 1, A: 2 })];

    expect(getTable({ matches }).standings).toMatchObject([
      { playerId: "B", rank: 1, rating: 1001, tiebreak: "rating" },
      { playerId: "A", rank: 2, rating: 999, tiebreak: null },
    ]);
  });

  it("share a rank when neither tiebreak decides", () => {
    const { standings } = getTable({ matches: [buildRoundMatch(1, { A: 1, B: 1, C: 2 })] });

    expect(standings.map(({ rank, tiebreak }) => [rank, tiebreak])).toEqual([
      [1, null],
      [1, null],
      [3, null],
    ]);
  });
});
