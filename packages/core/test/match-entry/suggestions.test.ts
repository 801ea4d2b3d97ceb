import { describe, expect, it } from "vitest";

import {
  createCustomGame,
  getFrequentPlayers,
  getLastParticipantIds,
  getRecentGames,
  replayLeague,
  resolveLeagueGame,
  searchGames,
} from "../../src";
import { buildGame, buildMatch, buildPlayer, buildRecords } from "../support";

const ARCHIVED = { archivedAt: "2026-01-01T00:00:00.000Z" };

describe("suggestions", () => {
  it("lists games by their latest match, with play counts", () => {
    const matches = ["Azul", "Catan", "Azul", "Root"].map((gameId) =>
      buildMatch({ Ana: 1, Ben: 2 }, { gameId }),
    );

    const games = getRecentGames(replayLeague(buildRecords({ matches })));

    expect(games.map(({ game, playCount }) => [game.name, playCount])).toEqual([
      ["Root", 1],
      ["Azul", 2],
      ["Catan", 1],
    ]);
  });

  it("lists frequent players first and leaves archived ones out", () => {
    const players = [
      ...["Ana", "Ben", "Zoe"].map((id) => buildPlayer(id)),
      buildPlayer("Old", ARCHIVED),
    ];
    const matches = [buildMatch({ Zoe: 1, Old: 2 })];

    const frequentPlayers = getFrequentPlayers(replayLeague(buildRecords({ players, matches })));

    expect(frequentPlayers.map(({ id }) => id)).toEqual(["Zoe", "Ana", "Ben"]);
  });

  it("preselects the last participants under their current identity", () => {
    const players = [
      buildPlayer("Ana"),
      buildPlayer("Ben"),
      buildPlayer("Guest", { mergedIntoId: "Ben" }),
      buildPlayer("Old", ARCHIVED),
    ];
    const matches = [buildMatch({ Ana: 1, Guest: 2, Old: 3 })];

    const playerIds = getLastParticipantIds(replayLeague(buildRecords({ players, matches })));

    expect(playerIds).toEqual(["Ana", "Ben"]);
  });
});

describe("searchGames", () => {
  const games = ["Catan: Seafarers", "Catan", "Orléans", "Can't Stop", "7 Wonders", "将棋"].map(
    (name) => ({ name }),
  );

  it.each([
    ["orleans", ["Orléans"]],
    ["CATAN", ["Catan", "Catan: Seafarers"]],
    ["catan - seafarers", ["Catan: Seafarers"]],
    ["cant stop", ["Can't Stop"]],
    ["将棋", ["将棋"]],
    ["%_%", []],
    ["🎲🎲", []],
  ])("finds %s", (query, expectedNames) => {
    expect(searchGames(games, query).map(({ name }) => name)).toEqual(expectedNames);
  });
});

describe("resolveLeagueGame", () => {
  const emptyReplay = replayLeague(buildRecords());

  it('makes "Prototype A" and "Prototype B" two games', () => {
    const first = resolveLeagueGame(emptyReplay, createCustomGame("Prototype A"));
    const second = resolveLeagueGame(emptyReplay, createCustomGame("Prototype B"));

    expect(first.id).not.toBe(second.id);
  });

  it("reuses the league's game, and how it is scored, for another spelling", () => {
    const { id } = resolveLeagueGame(emptyReplay, createCustomGame("Dominó"));
    const game = buildGame("Dominó", { id, isLowestScoreBest: true });
    const replay = replayLeague(buildRecords({ games: [game] }));

    expect(resolveLeagueGame(replay, createCustomGame(" domino "))).toBe(game);
  });
});
