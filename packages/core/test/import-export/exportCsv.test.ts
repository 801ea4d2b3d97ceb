import fc from "fast-check";
import { expect, it } from "vitest";

import { type LeagueRecords, replayLeague } from "../../src";
import { exportCsv } from "../../src/import-export";
import { buildMatch, buildPlayer, buildRecords } from "../support";
import { arbitraryLeague, ROUND_TRIP_TEST_OPTIONS } from "./support/arbitraryLeague";
import { describeStandings, importHistory, readCsv } from "./support/importFile";

const ENGLISH = { language: "en", decimalMark: "." } as const;
const arbitraryOptions = fc.record({
  language: fc.constantFrom("en", "es"),
  decimalMark: fc.constantFrom(".", ","),
});
const league = buildRecords({
  matches: [
    buildMatch(
      { "=Bea": { position: 2, score: -4.5 }, Ana: { position: 1, score: 12 } },
      { id: "m1", playedAt: "2025-06-11T22:30:00.000Z", utcOffsetMin: 120, note: "@all\n+1" },
    ),
  ],
});

function describeMatches(records: LeagueRecords) {
  const { outcomes, playersById, gamesById } = replayLeague(records);
  return outcomes.map(({ match, results }) => ({
    second: match.playedAt.slice(0, 19),
    game: gamesById.get(match.gameId)?.name,
    details: [
      match.utcOffsetMin,
      match.durationMin,
      match.note,
      match.isRated,
      match.isCooperativeWin,
    ],
    results: results
      .map((row) => `${playersById.get(row.playerId)?.name} ${row.position} ${row.score}`)
      .sort(),
  }));
}

it("writes a row for each result, with formulas as text and negative scores as numbers", () => {
  expect(exportCsv(replayLeague(league), ENGLISH).split("\r\n")).toEqual([
    "\ufeffDate,Time,Game,Player,Position,Score,Team,Rating before,Rating after,Rated,Co-op result,Minutes,Note,Time zone,Archived,BGG ID,Match ID,Player ID",
    `2025-06-12,00:30:00,Catan,Ana,1,12,,1000,1016,yes,,,"'@all\n+1",UTC+02:00,,,m1,Ana`,
    `2025-06-12,00:30:00,Catan,'=Bea,2,-4.5,,1000,984,yes,,,"'@all\n+1",UTC+02:00,,,m1,'=Bea`,
    "",
  ]);
});

it("separates with semicolons where the decimal mark is a comma", () => {
  expect(exportCsv(replayLeague(league), { language: "es", decimalMark: "," })).toContain(
    ";2;-4,5;",
  );
});

it("writes a merged guest's results under the player that holds them", () => {
  const players = [
    buildPlayer("Ana"),
    buildPlayer("=Bea", { mergedIntoId: "Beatriz" }),
    buildPlayer("Beatriz"),
  ];

  expect(exportCsv(replayLeague({ ...league, players }), ENGLISH)).toContain(",Beatriz,2,");
});

it("adds nothing when imported into the league that wrote it", () => {
  expect(importHistory(readCsv(exportCsv(replayLeague(league), ENGLISH)), league).changes).toEqual(
    [],
  );
});

it("imports back to the same matches and standings", ROUND_TRIP_TEST_OPTIONS, () => {
  fc.assert(
    fc.property(arbitraryLeague, arbitraryOptions, (original, options) => {
      const { records } = importHistory(readCsv(exportCsv(replayLeague(original), options)));

      // A file of results has no row for a player who never played.
      const getRanked = (source: LeagueRecords) =>
        describeStandings(source).filter((row) => row.matchesPlayed > 0);
      expect(getRanked(records)).toEqual(getRanked(original));
      expect(describeMatches(records)).toEqual(describeMatches(original));
    }),
    { seed: 8, numRuns: 60 },
  );
});
