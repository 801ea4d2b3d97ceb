import { expect, test } from "vitest";

import { getRivalry } from "../src";
import { buildMatch, buildPlayer, replayMatches } from "./support";

test("a rivalry counts who finished ahead, overall and by game", () => {
  const replay = replayMatches([
    buildMatch({ C: 1, A: 2, B: 3 }),
    buildMatch({ A: 1, B: 1 }),
    buildMatch({ B: 1, A: 2 }, { gameId: "Azul" }),
    buildMatch({ A: 1, C: 2 }),
  ]);

  expect(getRivalry(replay, "A", "B")).toMatchObject({
    aheadCount: 1,
    behindCount: 1,
    tiedCount: 1,
    games: [
      { gameId: "Catan", aheadCount: 1, behindCount: 0, tiedCount: 1 },
      { gameId: "Azul", aheadCount: 0, behindCount: 1, tiedCount: 0 },
    ],
  });
});

test("shared matches are listed newest first", () => {
  const older = buildMatch({ A: 1, B: 2 });
  const newer = buildMatch({ A: 2, B: 1 });

  const { duels } = getRivalry(replayMatches([older, newer]), "A", "B");

  expect(duels.map((duel) => duel.match)).toEqual([newer, older]);
});

test("teammates have no rivalry", () => {
  const winner = { position: 1, teamIndex: 0 };
  const replay = replayMatches([
    buildMatch({ A: winner, B: winner, C: { position: 2, teamIndex: 1 } }),
  ]);

  expect(getRivalry(replay, "A", "B").duels).toEqual([]);
});

test("an unrated match is not part of a rivalry", () => {
  const replay = replayMatches([buildMatch({ A: 1, B: 2 }, { isRated: false })]);

  expect(getRivalry(replay, "A", "B").duels).toEqual([]);
});

test("a claimed guest's matches count for the member", () => {
  const players = [buildPlayer("Guest", { mergedIntoId: "A" })];

  const replay = replayMatches([buildMatch({ Guest: 1, B: 2 })], { players });

  expect(getRivalry(replay, "A", "B").aheadCount).toBe(1);
});

test("the odds come from the current ratings", () => {
  const replay = replayMatches([buildMatch({ A: 1, B: 2 })]);

  expect(getRivalry(replay, "A", "B").expectedScore).toBeCloseTo(0.546, 3);
});
