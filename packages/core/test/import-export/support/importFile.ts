import { applyChanges } from "./applyChanges";
import { getStandings, type LeagueRecords, replayLeague } from "../../../src";
import {
  type ColumnMapping,
  convertCsv,
  createImportChanges,
  type CsvTable,
  type ImportChoices,
  type ImportHistory,
  planImport,
  previewImport,
  proposeColumnMapping,
  readImportFile,
  suggestPlayers,
} from "../../../src/import-export";
import { buildRecords, createSeededRandom } from "../../support";

declare const TextEncoder: new () => { encode(text: string): Uint8Array };

const nowMs = Date.parse("2026-01-01T12:00:00.000Z");

export const CLOCK = { nowMs, getUtcOffsetMin: () => 60 };
export const CONTEXT = { nowMs, createId: createSeededRandom(1).nextUuid };

export function readText(text: string) {
  return readImportFile(new TextEncoder().encode(text));
}

export function readTable(text: string): CsvTable {
  const file = readText(text);
  if (file.kind !== "csv") throw new Error(`expected a CSV file, got ${file.kind}`);
  return file.table;
}

export function readCsv(text: string, overrides: Partial<ColumnMapping> = {}): ImportHistory {
  const table = readTable(text);
  return convertCsv(table, { ...proposeColumnMapping(table), ...overrides });
}

export function readBgStats(json: unknown): ImportHistory {
  const file = readText(JSON.stringify(json));
  if (file.kind !== "bgStats") throw new Error(`expected a BG Stats file, got ${file.kind}`);
  return file.history;
}

/** One line for each play: "2024-03-15 Catan: Ana 1 (10), Bea 2 (8)". */
export function describePlays({ plays }: ImportHistory): string[] {
  return plays.map(({ localTimeMs, game, results }) => {
    const day = new Date(localTimeMs).toISOString().slice(0, 10);
    const rows = results.map(
      ({ player, position, score }) =>
        `${player.name} ${position}${score === null ? "" : ` (${score})`}`,
    );
    return `${day} ${game.name}: ${rows.join(", ")}`;
  });
}

export function importHistory(
  history: ImportHistory,
  records: LeagueRecords = buildRecords(),
  choices: Partial<ImportChoices> = {},
) {
  const preview = previewImport(history, records, CLOCK);
  const plan = planImport(preview, records, {
    playerMapping: suggestPlayers(preview, records, null),
    groupPlayers: null,
    shouldArchiveVisitors: false,
    ...choices,
  });
  const changes = [...createImportChanges(plan, records, CONTEXT)];
  return { preview, plan, changes, records: applyChanges(records, changes) };
}

/** The standings without ids, which differ between leagues. */
export function describeStandings(records: LeagueRecords) {
  return getStandings(replayLeague(records)).map(
    ({ player, rank, rating, matchesPlayed, podiumCounts }) => ({
      name: player.name,
      rank,
      rating,
      matchesPlayed,
      podiumCounts,
    }),
  );
}
