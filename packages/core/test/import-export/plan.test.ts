import { describe, expect, it } from "vitest";

import {
  type LeagueRecords,
  MAX_MATCHES_PER_LEAGUE,
  MAX_PLAYERS_PER_LEAGUE,
  replayLeague,
} from "../../src";
import {
  createUndoChanges,
  getEarlierImports,
  getSourcePlayerId,
  type ImportHistory,
  previewImport,
  remapPlayer,
  suggestPlayers,
} from "../../src/import-export";
import {
  buildChampionship,
  buildGame,
  buildMatch,
  buildPlayer,
  buildRecords,
  LEAGUE_ID,
} from "../support";
import fixture from "./fixtures/bgstats.json";
import { applyChanges } from "./support/applyChanges";
import {
  CLOCK,
  describeStandings,
  importHistory,
  readBgStats,
  readCsv,
} from "./support/importFile";

const history = readBgStats(fixture);
const olderHistory = readBgStats({ ...fixture, plays: fixture.plays.slice(0, 3) });

function findPlayer({ plays }: ImportHistory, name: string) {
  return plays.flatMap(({ results }) => results).find(({ player }) => player.name === name)!.player;
}

/** Maps the players of `source` to new guests, except those in `playerIdsByName`. */
function mapPlayers(source: ImportHistory, playerIdsByName: Record<string, string>) {
  const players = source.plays.flatMap(({ results }) => results.map(({ player }) => player));
  const playerMapping = new Map(
    players.map((player) => [
      player,
      playerIdsByName[player.name] ?? getSourcePlayerId(LEAGUE_ID, player),
    ]),
  );
  return { playerMapping };
}

function undoLatestImport(records: LeagueRecords) {
  return applyChanges(records, createUndoChanges(records, getEarlierImports(records)[0]!.importId));
}

function getArchivedNames({ players }: LeagueRecords) {
  return players.filter(({ archivedAt }) => archivedAt).map(({ name }) => name);
}

describe("preview", () => {
  it("counts the plays, their games and players, and gives their date range", () => {
    expect(previewImport(history, buildRecords(), CLOCK)).toMatchObject({
      newPlays: { length: 4 },
      ratedCount: 3,
      gameCount: 3,
      players: { length: 4 },
      dayRange: { first: "2024-03-15", last: "2024-05-03" },
      skipped: [{ reason: "too_few_players", gameName: "Azul" }],
    });
  });

  it("skips a play in the future", () => {
    const { preview } = importHistory(
      readCsv("date,game,Ana,Bea\n2026-01-01,Go,30,20\n2026-01-02,Go,30,20"),
    );

    expect(preview.skipped).toMatchObject([{ reason: "future_date", lineNumber: 3 }]);
  });
});

describe("records", () => {
  it("reads a local time in the device's zone", () => {
    const { records } = importHistory(history);

    expect(records.matches[0]).toMatchObject({
      playedAt: "2024-03-15T19:00:00.000Z",
      utcOffsetMin: 60,
    });
  });

  it("keeps the file's order for the matches of one day", () => {
    const rows = Array.from({ length: 20 }, (_, index) => `2024-03-15,Go,30,20,${index}`);

    const { records } = importHistory(readCsv(["date,game,Ana,Bea,note", ...rows].join("\n")));

    expect(replayLeague(records).matches.map(({ note }) => Number(note))).toEqual([...rows.keys()]);
  });

  it("fits over-long text and durations to the limits, with warnings", () => {
    const text = `date,game,a${"🎲".repeat(30)},Bea,note,minutes\n2024-03-15,${"g".repeat(300)},30,20,${"n".repeat(3000)},99999`;

    const { preview, records } = importHistory(readCsv(text));

    expect(records.players[0]?.name).toBe(`a${"🎲".repeat(19)}…`);
    expect(records.games[0]?.name).toHaveLength(255);
    expect(records.matches[0]).toMatchObject({ note: `${"n".repeat(1999)}…`, durationMin: null });
    expect(preview.warnings).toHaveLength(4);
  });

  it("joins a game known by name alone to the league's catalogue game", () => {
    const league = buildRecords({
      games: [buildGame("Orléans", { id: "orleans", catalogueId: 164928 })],
    });

    const { records } = importHistory(
      readCsv("date,game,Ana,Bea\n2024-03-15,orleans,30,20"),
      league,
    );

    expect(records.matches[0]?.gameId).toBe("orleans");
  });
});

describe("suggestions", () => {
  function suggestFor(
    sourceName: string,
    records: LeagueRecords,
    ownPlayerId: string | null = null,
  ) {
    const mapping = suggestPlayers(previewImport(history, records, CLOCK), records, ownPlayerId);
    const playerId = mapping.get(findPlayer(history, sourceName));
    return records.players.find(({ id }) => id === playerId)?.name ?? "new guest";
  }

  it.each([
    ["the same name without case or accents", ["LUCIA"], "LUCIA"],
    ["the only full name with that first name", ["Lucía Gómez"], "Lucía Gómez"],
    ["a new guest among namesakes", ["Lucía Gómez", "Lucía Pérez"], "new guest"],
  ])("suggests %s", (_, names, expected) => {
    expect(
      suggestFor("Lucía", buildRecords({ players: names.map((name) => buildPlayer(name)) })),
    ).toBe(expected);
  });

  it("suggests the importing player for the file's own player", () => {
    expect(suggestFor("Marta", buildRecords({ players: [buildPlayer("Me")] }), "Me")).toBe("Me");
  });

  it("repeats the choice of an earlier import", () => {
    const league = buildRecords({ players: [buildPlayer("Dee")] });
    const { records } = importHistory(
      olderHistory,
      league,
      mapPlayers(olderHistory, { Diego: "Dee" }),
    );

    expect(suggestFor("Diego", records)).toBe("Dee");
  });
});

describe("choices", () => {
  it("leaves out the plays with fewer than two of the chosen players", () => {
    const { plan } = importHistory(history, buildRecords(), {
      groupPlayers: new Set(["Marta", "Lucía"].map((name) => findPlayer(history, name))),
    });

    expect(plan).toMatchObject({ plays: { length: 2 }, leftOutCount: 2 });
  });

  it("archives the new guests who played on one day only", () => {
    const { records } = importHistory(history, buildRecords(), { shouldArchiveVisitors: true });

    expect(getArchivedNames(records)).toEqual(["Tom"]);
  });

  it("skips the plays in which two players are mapped to one person", () => {
    const martaId = getSourcePlayerId(LEAGUE_ID, findPlayer(history, "Marta"));

    const { plan } = importHistory(history, buildRecords(), mapPlayers(history, { Tom: martaId }));

    expect(plan.skipped).toMatchObject([{ reason: "duplicate_player", gameName: "Codenames" }]);
  });

  it("moves the players mapped to a new guest along with that guest", () => {
    const [marta, tom] = [findPlayer(history, "Marta"), findPlayer(history, "Tom")];
    const { playerMapping } = mapPlayers(history, { Tom: getSourcePlayerId(LEAGUE_ID, marta) });

    expect(remapPlayer(playerMapping, marta, "Me", buildRecords()).get(tom)).toBe("Me");
  });

  it("reports a league with no room for the matches", () => {
    const matches = Array(MAX_MATCHES_PER_LEAGUE - 3).fill(buildMatch({ Ana: 1, Ben: 2 }));

    expect(importHistory(history, buildRecords({ matches })).plan.exceededLimit).toBe("matches");
  });

  it("reports a league with no room for the players", () => {
    const players = Array.from({ length: MAX_PLAYERS_PER_LEAGUE - 3 }, (_, index) =>
      buildPlayer(`Guest${index}`),
    );

    expect(importHistory(history, buildRecords({ players })).plan.exceededLimit).toBe("players");
  });
});

describe("importing again", () => {
  it("changes nothing for the same file", () => {
    expect(importHistory(history, importHistory(history).records).changes).toEqual([]);
  });

  it("adds only the new plays of a newer file", () => {
    const { changes, records } = importHistory(history, importHistory(olderHistory).records);

    expect(changes).toHaveLength(1);
    expect(describeStandings(records)).toEqual(describeStandings(importHistory(history).records));
  });

  it("adds a spreadsheet's identical rematch once", () => {
    const row = "\n2024-03-15,Go,30,20";
    const { records } = importHistory(readCsv(`date,game,Ana,Bea${row}`));

    expect(importHistory(readCsv(`date,game,Ana,Bea${row}${row}`), records).changes).toHaveLength(
      1,
    );
  });

  it("does not bring back a match that was deleted by hand", () => {
    const { records } = importHistory(history);
    const edited = applyChanges(records, [
      { type: "match.delete", matchId: records.matches[0]!.id },
    ]);

    expect(importHistory(history, edited).changes).toEqual([]);
  });
});

describe("undo", () => {
  it("deletes the import's matches and no others", () => {
    const ownMatch = buildMatch({ Ana: 1, Ben: 2 });
    const { records } = importHistory(history, buildRecords({ matches: [ownMatch] }));

    expect(replayLeague(undoLatestImport(records)).matches).toEqual([ownMatch]);
  });

  it("archives the guests that the import made, and no other player", () => {
    const { records } = importHistory(history, buildRecords({ players: [buildPlayer("Marta")] }));

    expect(getArchivedNames(undoLatestImport(records)).sort()).toEqual(["Diego", "Lucía", "Tom"]);
  });

  it("leaves the matches of a finished season", () => {
    const round = {
      id: "round",
      championshipId: "championship",
      index: 0,
      name: "Final",
      gameId: null,
      status: "closed",
    } as const;
    const records = buildRecords({
      matches: [buildMatch({ Ana: 1, Ben: 2 }, { importId: "import", roundId: round.id })],
      championships: [buildChampionship({ status: "finished", rounds: [round] })],
    });

    expect([...createUndoChanges(records, "import")]).toEqual([]);
  });

  it("is reversed by importing the file again", () => {
    const { records } = importHistory(history);

    const again = importHistory(history, undoLatestImport(records)).records;

    expect(again.matches).toHaveLength(records.matches.length);
    expect(describeStandings(again)).toEqual(describeStandings(records));
  });

  it("lets the next import map the players differently", () => {
    const { records } = importHistory(history, buildRecords({ players: [buildPlayer("Dee")] }));

    const again = importHistory(
      history,
      undoLatestImport(records),
      mapPlayers(history, { Diego: "Dee" }),
    ).records;

    expect(describeStandings(again).find(({ name }) => name === "Dee")?.matchesPlayed).toBe(3);
  });
});
