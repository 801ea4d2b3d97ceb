import { randomUUID } from "node:crypto";
import { readFileSync, statSync } from "node:fs";
import { parseArgs } from "node:util";

import { type ChangeInput, getStandings, type LeagueRecords, replayLeague } from "@palmares/core";
import {
  checkImportFileSize,
  convertCsv,
  createImportChanges,
  createRestoreChanges,
  type CsvTable,
  type DateOrder,
  formatLocalDay,
  getDateOrderEvidence,
  getDecimalMarkEvidence,
  getMappingProblem,
  hasAmbiguousZero,
  type ImportHistory,
  type ImportIssue,
  planImport,
  previewImport,
  proposeColumnMapping,
  readImportFile,
  suggestPlayers,
} from "@palmares/core/import-export";

import { ScratchLeague } from "./ScratchLeague";
import { getDeviceClock } from "../../src/features/import-export/deviceClock";

const USAGE = "usage: npm run --silent inspect-import -- [--date-order day-first|month-first] FILE";
const DATE_ORDERS: Partial<Record<string, DateOrder>> = {
  "day-first": "dayFirst",
  "month-first": "monthFirst",
};

interface Conversion {
  changes: Iterable<ChangeInput>;
  skippedMatchCount: number;
}

const context = { nowMs: Date.now(), createId: () => randomUUID() };

function formatIssue(issue: ImportIssue<string>): string {
  const day = issue.localTimeMs === null ? null : formatLocalDay(issue.localTimeMs);
  const location = [issue.lineNumber && `line ${issue.lineNumber}`, day, issue.gameName];
  const value = issue.value === null ? "" : ` ${JSON.stringify(issue.value)}`;
  return `${issue.reason}${value} (${location.filter(Boolean).join(", ")})`;
}

function convertTable(table: CsvTable, dateOrder: DateOrder | undefined): ImportHistory {
  const proposal = proposeColumnMapping(table);
  // The standings do not depend on the game, so a file with no game column needs no name for it.
  const mapping = { ...proposal, gameName: "Game", dateOrder: dateOrder ?? proposal.dateOrder };
  const problem = getMappingProblem(mapping);
  if (problem === "missing_date_order") {
    const cell = getDateOrderEvidence(table, mapping.roles).ambiguousCell ?? "a date";
    throw new Error(`${cell} may be day-first or month-first; pass --date-order`);
  }
  if (problem) {
    const column = problem.replace("missing_", "");
    throw new Error(`no ${column} column was recognized among ${JSON.stringify(table.headers)}`);
  }
  const { ambiguousCell } = getDecimalMarkEvidence(table, mapping.roles);
  if (ambiguousCell) {
    console.error(
      `warning: ${ambiguousCell} is read with the decimal mark "${mapping.decimalMark}"`,
    );
  }
  if (hasAmbiguousZero(table, mapping.roles)) {
    console.error("warning: 0 in a player's column is read as a score, not as an absence");
  }
  return convertCsv(table, mapping);
}

function convertHistory(history: ImportHistory, records: LeagueRecords): Conversion {
  const preview = previewImport(history, records, getDeviceClock(context.nowMs));
  const skippedLines = preview.skipped.map(formatIssue);
  if (preview.newPlays.length === 0) {
    throw new Error(`every play was skipped, the first for ${skippedLines[0]}`);
  }
  for (const line of skippedLines) console.error(`skipped: ${line}`);
  for (const issue of preview.warnings) console.error(`warning: ${formatIssue(issue)}`);
  const plan = planImport(preview, records, {
    playerMapping: suggestPlayers(preview, records, null),
    groupPlayers: null,
    shouldArchiveVisitors: false,
  });
  if (plan.exceededLimit)
    throw new Error(`file has more ${plan.exceededLimit} than a league holds`);
  const changes = createImportChanges(plan, records, context);
  return { changes, skippedMatchCount: preview.skipped.length };
}

function convertFile(path: string, records: LeagueRecords, dateOrder?: DateOrder): Conversion {
  checkImportFileSize(statSync(path).size);
  const file = readImportFile(readFileSync(path));
  if (file.kind === "bgStats") return convertHistory(file.history, records);
  if (file.kind === "csv") return convertHistory(convertTable(file.table, dateOrder), records);
  const { league, players, exporterPlayerId } = file.backup;
  const owner = players.find(({ id }) => id === exporterPlayerId) ?? players[0];
  const options = {
    league: { ...league, id: records.league.id },
    ownerName: owner?.name ?? "Owner",
    ownerSourceId: owner?.id ?? null,
  };
  return { changes: createRestoreChanges(file.backup, options, context), skippedMatchCount: 0 };
}

function inspectImport(): void {
  const { values, positionals } = parseArgs({
    options: { "date-order": { type: "string" } },
    allowPositionals: true,
  });
  const [path] = positionals;
  const dateOrder = DATE_ORDERS[values["date-order"] ?? ""];
  if (!path || positionals.length > 1 || (values["date-order"] && !dateOrder))
    throw new Error(USAGE);

  const league = new ScratchLeague();
  const { changes, skippedMatchCount } = convertFile(path, league.getRecords(), dateOrder);
  league.saveChanges(changes);
  const replay = replayLeague(league.getRecords());
  const ratedMatchCount = replay.outcomes.filter(({ isRated }) => isRated).length;
  const standings = getStandings(replay).map(({ player, rating, matchesPlayed, winCount }) => ({
    name: player.name,
    rating,
    matchesPlayed,
    winCount,
  }));
  const unratedMatchCount = replay.outcomes.length - ratedMatchCount;
  const report = { ratedMatchCount, unratedMatchCount, skippedMatchCount, standings };
  console.log(JSON.stringify(report, null, 2));
}

try {
  inspectImport();
} catch (error) {
  console.error(`error: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}
