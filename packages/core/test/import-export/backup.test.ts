import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { buildFinishPayload, type LeagueRecords, replayLeague } from "../../src";
import { createRestoreChanges, exportBackup } from "../../src/import-export";
import { buildMatch, buildPlayer, buildRecords, OWNER_USER_ID } from "../support";
import version1 from "./fixtures/league-v1.json";
import { applyChanges } from "./support/applyChanges";
import { arbitraryLeague, ROUND_TRIP_TEST_OPTIONS } from "./support/arbitraryLeague";
import { CONTEXT, describeStandings, readText } from "./support/importFile";

function exportLeague(records: LeagueRecords) {
  const exporterPlayerId = records.players[0]!.id;
  return exportBackup(replayLeague(records), {
    nowMs: Date.parse(version1.exportedAt),
    exporterPlayerId,
  });
}

function restoreLeague(text: string) {
  const file = readText(text);
  if (file.kind !== "backup") throw new Error(`expected a backup, got ${file.kind}`);
  const { league, players, exporterPlayerId } = file.backup;
  const options = {
    league: { ...league, id: CONTEXT.createId() },
    ownerName: players[0]!.name,
    ownerSourceId: exporterPlayerId,
  };
  const changes = [...createRestoreChanges(file.backup, options, CONTEXT)];
  return { changes, records: applyChanges(buildRecords(), changes) };
}

/** The file with each id replaced by its order of first appearance. */
function normalizeIds(text: string): unknown {
  const ids: unknown[] = [];
  return JSON.parse(text, (key, value) => {
    if (!/^id$|(player|game|round)Id$/i.test(key) || value === null) return value;
    return ids.includes(value) ? ids.indexOf(value) : ids.push(value) - 1;
  });
}

describe("a version 1 export", () => {
  const text = JSON.stringify(version1);

  it("restores to its standings", () => {
    expect(describeStandings(restoreLeague(text).records)).toMatchObject([
      { name: "Marta", rank: 1, rating: 1016 },
      { name: "Diego", rank: 2, rating: 984 },
      { name: "Tom", rank: null },
    ]);
  });

  it("exports again to the same content", () => {
    expect(normalizeIds(exportLeague(restoreLeague(text).records))).toEqual(normalizeIds(text));
  });

  it("loads a season in the order start, matches, closes, finish", () => {
    const types = restoreLeague(text).changes.map(({ type }) => type);

    expect(types.filter((type) => /start|match|close|finish/.test(type))).toEqual([
      "championship.start",
      "match.save",
      "match.save",
      "round.close",
      "championship.finish",
    ]);
  });

  it("finishes a season with the matches that it restored", () => {
    const { changes, records } = restoreLeague(text);

    expect(changes.find(({ type }) => type === "championship.finish")).toMatchObject(
      buildFinishPayload(replayLeague(records), records.championships[0]!),
    );
  });

  it("shares no id between two restores", () => {
    const [first, second] = [text, text].map((source) => {
      const { players, games, matches, championships } = restoreLeague(source).records;
      const rounds = championships.flatMap((championship) => championship.rounds);
      return [...players, ...games, ...matches, ...championships, ...rounds].map(({ id }) => id);
    });

    expect(first!.filter((id) => second!.includes(id))).toEqual([]);
  });

  it.each([
    ["a newer version", '"version":1', '"version":2', { code: "newer_version" }],
    [
      "a wrong type",
      '"durationMin":45',
      '"durationMin":"45"',
      { location: "matches.0.durationMin" },
    ],
    ["an unknown game", '"gameId":"prototype"', '"gameId":"x"', { location: "matches.1.gameId" }],
    ["a gap in positions", '"position":2', '"position":3', { location: "matches.0" }],
    ["a repeated id", '"id":"tom"', '"id":"diego"', { location: "players" }],
    [
      "a half-finished season",
      '"status":"finished"',
      '"status":"active"',
      { location: "championships.0" },
    ],
  ])("is refused with %s", (_, original, replacement, expected) => {
    expect(() => readText(text.replace(original, replacement))).toThrow(
      expect.objectContaining(expected),
    );
  });
});

it("exports no account id or join code", () => {
  const records = buildRecords({
    players: [buildPlayer("Ana", { userId: OWNER_USER_ID }), buildPlayer("Ben")],
    matches: [buildMatch({ Ana: 1, Ben: 2 })],
  });

  expect(exportLeague(records)).not.toMatch(
    new RegExp(`${OWNER_USER_ID}|${records.league.joinCode}`),
  );
});

it("folds a merged guest into the player that holds the results", () => {
  const records = buildRecords({
    players: [
      buildPlayer("Ana"),
      buildPlayer("Ben"),
      buildPlayer("Benny", { mergedIntoId: "Ben" }),
    ],
    matches: [buildMatch({ Ana: 1, Ben: 2 }), buildMatch({ Ana: 2, Benny: 1 })],
  });

  expect(describeStandings(restoreLeague(exportLeague(records)).records)).toEqual(
    describeStandings(records),
  );
});

it("restores any league to the same standings", ROUND_TRIP_TEST_OPTIONS, () => {
  fc.assert(
    fc.property(arbitraryLeague, (original) => {
      const { records } = restoreLeague(exportLeague(original));

      expect(describeStandings(records)).toEqual(describeStandings(original));
    }),
    { seed: 8, numRuns: 60 },
  );
});
