import { describe, expect, test } from "vitest";

import { getPlayerResults, getRating, updateReplay, type LeagueReplay } from "../src";
import { buildMatch, buildPlayer, replayMatches } from "./support";

const DELETED_AT = "2026-01-01T00:00:00.000Z";

function getRatings(replay: LeagueReplay) {
  return { A: getRating(replay, "A"), B: getRating(replay, "B") };
}

describe("replayLeague", () => {
  test("a win between new players gives 1016 and 984", () => {
    const replay = replayMatches([buildMatch({ A: 1, B: 2 })]);

    expect(getRatings(replay)).toEqual({ A: 1016, B: 984 });
  });

  test("a back-dated match is rated before a later one", () => {
    const july = buildMatch({ A: 1, B: 2 }, { playedAt: "2026-07-10T18:00:00.000Z" });
    const june = buildMatch({ B: 1, A: 2 }, { playedAt: "2026-06-10T18:00:00.000Z" });

    expect(getRatings(replayMatches([july, june]))).toEqual({ A: 1001, B: 999 });
  });

  test("matches with the same playedAt are rated in creation order", () => {
    const playedAt = "2026-06-10T18:00:00.000Z";
    const first = buildMatch({ A: 1, B: 2 }, { playedAt, id: "z" });
    const second = buildMatch({ B: 1, A: 2 }, { playedAt, id: "a" });

    expect(getRatings(replayMatches([second, first]))).toEqual({ A: 999, B: 1001 });
  });

  test("a deleted match is left out", () => {
    const replay = replayMatches([buildMatch({ A: 1, B: 2 }, { deletedAt: DELETED_AT })]);

    expect(replay.matches).toEqual([]);
    expect(getRatings(replay)).toEqual({ A: 1000, B: 1000 });
  });

  test("an unrated match stays in the history and moves no rating", () => {
    const match = buildMatch({ A: 1, B: 2 }, { isRated: false });

    const replay = replayMatches([match]);

    expect(replay.matches).toEqual([match]);
    expect(getRatings(replay)).toEqual({ A: 1000, B: 1000 });
  });

  test("results follow a chain of merges", () => {
    const players = [
      buildPlayer("Guest", { mergedIntoId: "Alias" }),
      buildPlayer("Alias", { mergedIntoId: "A" }),
      buildPlayer("A"),
    ];

    const replay = replayMatches([buildMatch({ Guest: 1, B: 2 })], { players });

    expect(getPlayerResults(replay, "Guest")).toMatchObject([{ playerId: "A", ratingAfter: 1016 }]);
  });

  test("a match whose participants resolve to one player is unrated", () => {
    const players = [buildPlayer("Guest", { mergedIntoId: "A" }), buildPlayer("A")];

    const replay = replayMatches([buildMatch({ A: 1, Guest: 2, B: 3 })], { players });

    expect(getRatings(replay)).toEqual({ A: 1000, B: 1000 });
  });

  test("a cycle of merges terminates", () => {
    const players = [
      buildPlayer("A", { mergedIntoId: "C" }),
      buildPlayer("C", { mergedIntoId: "A" }),
    ];

    const replay = replayMatches([buildMatch({ A: 1, B: 2 })], { players });

    expect(getRating(replay, "B")).toBe(984);
  });

  test("a match is rated before its players and game have arrived", () => {
    const replay = replayMatches([buildMatch({ A: 1, B: 2 })], { players: [], games: [] });

    expect(getRatings(replay)).toEqual({ A: 1016, B: 984 });
  });
});

describe("updateReplay", () => {
  const first = buildMatch({ A: 1, B: 2 });
  const second = buildMatch({ A: 1, B: 2 });

  test("editing a result changes the next match's ratingBefore", () => {
    const previous = replayMatches([first, second]);
    const edited = { ...first, results: buildMatch({ A: 2, B: 1 }).results };

    const replay = updateReplay(previous, { ...previous.records, matches: [edited, second] });

    expect(replay.outcomesByMatchId.get(second.id)?.results).toMatchObject([
      { playerId: "A", ratingBefore: 984 },
      { playerId: "B", ratingBefore: 1016 },
    ]);
  });

  test("editing only a note keeps the identity of every other outcome", () => {
    const previous = replayMatches([first, second]);
    const edited = { ...first, note: "Close finish" };

    const replay = updateReplay(previous, { ...previous.records, matches: [edited, second] });

    expect(replay.outcomes[0]?.match).toBe(edited);
    expect(replay.outcomes[1]).toBe(previous.outcomes[1]);
  });

  test("appending a match reuses the results of players outside it", () => {
    const previous = replayMatches([first]);
    const matches = [first, buildMatch({ A: 1, C: 2 })];

    const replay = updateReplay(previous, { ...previous.records, matches });

    expect(replay.resultsByPlayerId.get("B")).toBe(previous.resultsByPlayerId.get("B"));
  });

  test("appending a match leaves the previous replay unchanged", () => {
    const previous = replayMatches([first]);

    updateReplay(previous, { ...previous.records, matches: [first, second] });

    expect(previous).toEqual(replayMatches([first]));
  });

  test("renaming a player keeps the outcomes", () => {
    const previous = replayMatches([first]);
    const players = [buildPlayer("A", { name: "Ana" }), buildPlayer("B")];

    const replay = updateReplay(previous, { ...previous.records, players });

    expect(replay.playersById.get("A")?.name).toBe("Ana");
    expect(replay.outcomes).toBe(previous.outcomes);
  });
});
