import { expect, test } from "vitest";

import { getGameSummary, getPlayedGameIds } from "../src";
import { buildGame, buildMatch, replayMatches } from "./support";

const scoredMatches = [
  buildMatch({ A: { position: 1, score: 12 }, B: { position: 2, score: 0 } }, { durationMin: 30 }),
  buildMatch({ C: { position: 1, score: 12 }, B: { position: 2, score: -4 } }, { durationMin: 60 }),
  buildMatch({ A: 1, B: 2 }),
];

test("averages skip missing values and include a score of zero", () => {
  const summary = getGameSummary(replayMatches(scoredMatches), "Catan");

  expect(summary).toMatchObject({ averageScore: 5, averageDurationMin: 45 });
});

test("the record belongs to whoever reached the highest score first", () => {
  const { recordResult } = getGameSummary(replayMatches(scoredMatches), "Catan");

  expect(recordResult).toMatchObject({ playerId: "A", score: 12 });
});

test("the record is the lowest score where the lowest wins", () => {
  const games = [buildGame("Catan", { isLowestScoreBest: true })];

  const { recordResult } = getGameSummary(replayMatches(scoredMatches, { games }), "Catan");

  expect(recordResult).toMatchObject({ playerId: "B", score: -4 });
});

test("a game with no match has no record and no averages", () => {
  expect(getGameSummary(replayMatches(scoredMatches), "Azul")).toMatchObject({
    outcomes: [],
    recordResult: null,
    averageScore: null,
    averageDurationMin: null,
  });
});

test("cooperative matches are counted with their wins", () => {
  const matches = [true, false, false].map((isCooperativeWin) =>
    buildMatch({ A: 1, B: 1 }, { format: "cooperative", isRated: false, isCooperativeWin }),
  );

  expect(getGameSummary(replayMatches(matches), "Catan")).toMatchObject({
    cooperativeCount: 3,
    cooperativeWinCount: 1,
  });
});

test("played games are listed most played first", () => {
  const replay = replayMatches([...scoredMatches, buildMatch({ A: 1, B: 2 }, { gameId: "Azul" })]);

  expect(getPlayedGameIds(replay)).toEqual(["Catan", "Azul"]);
});
