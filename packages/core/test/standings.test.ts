import { describe, expect, test } from "vitest";

import { getStandings } from "../src";
import { buildMatch, buildPlayer, replayMatches } from "./support";

function getRanks(...parameters: Parameters<typeof getStandings>) {
  return getStandings(...parameters).map(({ player, rank }) => [player.name, rank]);
}

describe("order", () => {
  test("the higher rating ranks first", () => {
    const replay = replayMatches([buildMatch({ A: 2, B: 1 })]);

    expect(getRanks(replay)).toEqual([
      ["B", 1],
      ["A", 2],
    ]);
  });

  test("equal ratings rank by matches played, then by name ignoring accents", () => {
    const replay = replayMatches([
      buildMatch({ Zoe: 1, Ben: 1 }),
      buildMatch({ Zoe: 1, Álvaro: 1 }),
    ]);

    expect(getRanks(replay)).toEqual([
      ["Zoe", 1],
      ["Álvaro", 2],
      ["Ben", 3],
    ]);
  });

  test("archived players and players with no rated match follow without a rank", () => {
    const archived = buildPlayer("A", { archivedAt: "2026-01-01T00:00:00.000Z" });
    const players = [archived, buildPlayer("B"), buildPlayer("New")];

    const replay = replayMatches([buildMatch({ A: 1, B: 2 })], { players });

    expect(getRanks(replay)).toEqual([
      ["B", 1],
      ["A", null],
      ["New", null],
    ]);
  });
});

describe("counts", () => {
  test("podium counts are positions 1, 2 and 3", () => {
    const replay = replayMatches([
      buildMatch({ A: 1, B: 2 }),
      buildMatch({ A: 3, B: 2, C: 1 }),
      buildMatch({ A: 4, B: 2, C: 1, D: 3 }),
      buildMatch({ A: 3, B: 2, C: 1 }),
    ]);

    const standing = getStandings(replay).find(({ player }) => player.id === "A");

    expect(standing).toMatchObject({ matchesPlayed: 4, winRate: 0.25, podiumCounts: [1, 0, 2] });
  });

  test("a shared first position is a win for each player", () => {
    const standings = getStandings(replayMatches([buildMatch({ A: 1, B: 1, C: 2 })]));

    expect(standings.map((standing) => standing.winCount)).toEqual([1, 1, 0]);
  });

  test("a claimed guest and the member share one row", () => {
    const guestMatches = Array.from({ length: 4 }, () => buildMatch({ Guest: 1, B: 2 }));
    const players = [buildPlayer("Guest", { mergedIntoId: "A" }), buildPlayer("A")];

    const replay = replayMatches([...guestMatches, buildMatch({ A: 1, B: 2 })], { players });

    expect(getStandings(replay)).toMatchObject([{ player: { id: "A" }, matchesPlayed: 5 }]);
  });
});

describe("ratingChange", () => {
  test("covers the last game night, past midnight too", () => {
    const replay = replayMatches([
      buildMatch({ C: 1, D: 2 }, { playedAt: "2026-06-05T20:00:00.000Z" }),
      buildMatch({ A: 1, B: 2 }, { playedAt: "2026-06-12T21:00:00.000Z" }),
      buildMatch({ A: 1, B: 2 }, { playedAt: "2026-06-13T00:30:00.000Z" }),
    ]);

    const changes = getStandings(replay).map(({ player, ratingChange }) => [
      player.id,
      ratingChange,
    ]);

    expect(changes).toEqual([
      ["A", 31],
      ["C", null],
      ["D", null],
      ["B", -31],
    ]);
  });

  test("ignores a later night of unrated matches", () => {
    const replay = replayMatches([
      buildMatch({ A: 1, B: 2 }),
      buildMatch({ A: 2, B: 1 }, { isRated: false }),
    ]);

    expect(getStandings(replay)[0]?.ratingChange).toBe(16);
  });
});

describe("filters", () => {
  test("a game filter rates that game's matches alone, from 1000", () => {
    const replay = replayMatches([
      buildMatch({ A: 1, B: 2 }),
      buildMatch({ A: 2, B: 1 }, { gameId: "Azul" }),
    ]);

    expect(getStandings(replay, { gameId: "Azul" })).toMatchObject([
      { player: { id: "B" }, rating: 1016, matchesPlayed: 1 },
      { player: { id: "A" }, rating: 984, matchesPlayed: 1 },
    ]);
  });

  test("a game filter leaves out those who have not played the game", () => {
    const replay = replayMatches([
      buildMatch({ A: 1, C: 2 }),
      buildMatch({ A: 1, B: 2 }, { gameId: "Azul" }),
    ]);

    expect(getRanks(replay, { gameId: "Azul" })).toEqual([
      ["A", 1],
      ["B", 2],
    ]);
  });

  test("a period limits the counts and the change, and keeps the current rating", () => {
    const since = "2026-01-01T00:00:00.000Z";
    const replay = replayMatches([
      buildMatch({ A: 1, B: 2 }, { playedAt: "2025-12-31T23:59:59.999Z" }),
      buildMatch({ A: 2, B: 1 }, { playedAt: since }),
    ]);

    expect(getStandings(replay, { since })).toMatchObject([
      { player: { id: "B" }, rating: 1001, ratingChange: 17, matchesPlayed: 1, winCount: 1 },
      { player: { id: "A" }, rating: 999, ratingChange: -17, matchesPlayed: 1, winCount: 0 },
    ]);
  });
});
