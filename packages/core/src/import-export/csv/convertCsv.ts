import { CUSTOM_CATALOGUE_ID } from "../../ids";
import {
  createIssue,
  type ImportHistory,
  type PlayLocation,
  type PlayOutcome,
  type SkipReason,
  type SourceGame,
  type SourcePlay,
} from "../history";
import {
  getCompetitiveOutcome,
  getCooperativeOutcome,
  getParticipantSkipReason,
  type Participant,
} from "../outcome";
import { cleanName } from "../text";
import { DAY_MS } from "../time";
import { createNameKeyGetter, isBlank, parseDuration, parseFlag } from "./cells";
import { type ParsedDate, parseDate, parseTime, parseUtcOffset } from "./dates";
import { getLineLocation, groupRows, type RowGroup } from "./groupRows";
import type { ColumnRole } from "./headers";
import { getCell, getLayout } from "./layout";
import type { ColumnMapping } from "./mapping";
import { type CellFault, type ParticipantContext, readParticipants } from "./participants";
import type { CsvTable } from "./table";

const STEP_PLAY_COUNT = 500;

interface Conversion extends ParticipantContext {
  table: CsvTable;
  /** One object for each game, as the import plan expects. */
  gamesByKey: Map<string, SourceGame>;
  occurrenceCounts: Map<string, number>;
}

/** The first filled cell of a column that describes the whole match. */
function getMatchCell({ rows }: RowGroup, { layout }: Conversion, role: ColumnRole): string {
  for (const row of rows) {
    const cell = getCell(row, layout.columns[role]);
    if (cell !== "") return cell;
  }
  return "";
}

function getPlayTime(group: RowGroup, conversion: Conversion): ParsedDate | null {
  const { date: dateCell, time: timeCell } = group.identity;
  const date = parseDate(dateCell, conversion.mapping.dateOrder ?? "dayFirst");
  const time = isBlank(timeCell) ? date : parseTime(timeCell);
  if (!date || !time) return null;
  const dayStartMs = Math.floor(date.localTimeMs / DAY_MS) * DAY_MS;
  const utcOffsetMin = parseUtcOffset(getMatchCell(group, conversion, "utcOffset"));
  return {
    // A time column replaces the time of day that the date cell may carry too.
    localTimeMs: time === date ? date.localTimeMs : dayStartMs + time.localTimeMs,
    utcOffsetMin: utcOffsetMin ?? time.utcOffsetMin ?? date.utcOffsetMin,
  };
}

function getGame(name: string, group: RowGroup, conversion: Conversion): SourceGame {
  const idCell = getMatchCell(group, conversion, "catalogueId");
  const catalogueId = /^\d{1,9}$/.test(idCell) ? Number(idCell) : CUSTOM_CATALOGUE_ID;
  const nameKey = conversion.getNameKey(name);
  const key = `${catalogueId}:${nameKey}`;
  const game = conversion.gamesByKey.get(key) ?? {
    catalogueId,
    name,
    year: null,
    thumbnailUrl: null,
    isLowestScoreBest: conversion.mapping.lowestScoreGames.includes(nameKey),
  };
  conversion.gamesByKey.set(key, game);
  return game;
}

function getOutcome(
  participants: readonly Participant[],
  game: SourceGame,
  group: RowGroup,
  conversion: Conversion,
  location: PlayLocation,
): PlayOutcome {
  const isCooperativeWin = parseFlag(getMatchCell(group, conversion, "cooperativeResult"));
  if (isCooperativeWin !== null) return getCooperativeOutcome(participants, isCooperativeWin);
  const outcome = getCompetitiveOutcome(participants, game.isLowestScoreBest);
  const isRated = parseFlag(getMatchCell(group, conversion, "rated"));
  if (isRated !== null) return { ...outcome, isRated };
  if (!outcome.isRated) conversion.warnings.push(createIssue("no_result", location));
  return outcome;
}

/** The match's content as the file has it, plus its occurrence number among identical matches. */
function createPlayKey(
  localTimeMs: number,
  game: SourceGame,
  participants: readonly Participant[],
  { occurrenceCounts, getNameKey }: Conversion,
): string {
  const results = participants.map(
    ({ player, rank, score, isWinner }) => `${player.key}|${rank}|${score}|${isWinner}`,
  );
  const content = [localTimeMs, getNameKey(game.name), ...results.sort()].join("\n");
  const occurrenceNumber = (occurrenceCounts.get(content) ?? 0) + 1;
  occurrenceCounts.set(content, occurrenceNumber);
  return `csv:${content}\n${occurrenceNumber}`;
}

function getDurationMin(
  group: RowGroup,
  conversion: Conversion,
  location: PlayLocation,
): number | null {
  const cell = getMatchCell(group, conversion, "duration");
  if (isBlank(cell)) return null;
  const durationMin = parseDuration(cell, conversion.mapping.decimalMark);
  if (durationMin === null) {
    conversion.warnings.push(createIssue("invalid_duration", location, cell));
  }
  return durationMin || null;
}

/** A malformed row skips its whole match, which would have other positions without it. */
function findMalformedRow({ rows }: RowGroup, table: CsvTable): CellFault<SkipReason> | null {
  for (const row of rows) {
    const { cells, lineNumber } = row;
    if (row === table.truncatedRow) return { reason: "truncated_row", lineNumber, value: null };
    // An unquoted separator shifts every cell after it into the wrong column.
    const extraCell = cells.slice(table.headers.length).find(Boolean);
    if (extraCell) return { reason: "extra_cells", lineNumber, value: extraCell };
  }
  return null;
}

function convertGroup(group: RowGroup, conversion: Conversion): SourcePlay | null {
  const { identity, rows } = group;
  const hasGameColumn = conversion.layout.columns.game !== undefined;
  const gameName = cleanName(hasGameColumn ? identity.game : conversion.mapping.gameName);
  const time = getPlayTime(group, conversion);
  const location = {
    lineNumber: rows[0].lineNumber,
    gameName: gameName || null,
    localTimeMs: time?.localTimeMs ?? null,
  };
  const skipPlay = (reason: SkipReason, value?: string | null, lineNumber?: number): null => {
    const faultLocation = { ...location, lineNumber: lineNumber ?? location.lineNumber };
    conversion.skipped.push(createIssue(reason, faultLocation, value));
    return null;
  };
  const rowFault = findMalformedRow(group, conversion.table);
  if (rowFault) return skipPlay(rowFault.reason, rowFault.value, rowFault.lineNumber);
  if (identity.date === "") return skipPlay("missing_date");
  if (!time) return skipPlay("invalid_date", `${identity.date} ${identity.time}`.trim());
  if (gameName === "") return skipPlay("missing_game");

  const { participants, fault, invalidScores } = readParticipants(group, conversion);
  const skipReason = getParticipantSkipReason(participants);
  if (skipReason) return skipPlay(skipReason);
  if (fault) return skipPlay(fault.reason, fault.value, fault.lineNumber);
  for (const { reason, lineNumber, value } of invalidScores) {
    conversion.warnings.push(createIssue(reason, { ...location, lineNumber }, value));
  }

  const game = getGame(gameName, group, conversion);
  return {
    key: createPlayKey(time.localTimeMs, game, participants, conversion),
    sourceMatchId: identity.matchId || null,
    lineNumber: location.lineNumber,
    game,
    localTimeMs: time.localTimeMs,
    localEntryTimeMs: time.localTimeMs,
    utcOffsetMin: time.utcOffsetMin,
    durationMin: getDurationMin(group, conversion, location),
    note: getMatchCell(group, conversion, "note") || null,
    ...getOutcome(participants, game, group, conversion, location),
  };
}

/** `convertCsv`, yielding every `STEP_PLAY_COUNT` plays so that a screen can draw in between. */
export function* convertCsvInSteps(
  table: CsvTable,
  mapping: ColumnMapping,
): Generator<void, ImportHistory> {
  const conversion: Conversion = {
    table,
    mapping,
    layout: getLayout(table.headers, mapping.roles),
    getNameKey: createNameKeyGetter(),
    playersByKey: new Map(),
    gamesByKey: new Map(),
    occurrenceCounts: new Map(),
    skipped: table.misquotedLineNumbers.map((lineNumber) =>
      createIssue("invalid_quotes", getLineLocation(lineNumber)),
    ),
    warnings: [],
  };
  const plays: SourcePlay[] = [];
  for (const [index, group] of groupRows(table.rows, conversion).entries()) {
    if (index % STEP_PLAY_COUNT === 0) yield;
    const play = convertGroup(group, conversion);
    if (play) plays.push(play);
  }
  return { plays, skipped: conversion.skipped, warnings: conversion.warnings };
}

/** Plays that share a time keep the file's order. `mapping` must have no `MappingProblem`. */
export function convertCsv(table: CsvTable, mapping: ColumnMapping): ImportHistory {
  const steps = convertCsvInSteps(table, mapping);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
