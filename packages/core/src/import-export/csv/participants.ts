import { MAX_PARTICIPANT_COUNT } from "../../limits";
import type { SkipReason, SourcePlayer } from "../history";
import type { Participant } from "../outcome";
import { cleanName } from "../text";
import { isAbsent, isBlank, isZero, parseFlag, parseNumber, parsePosition } from "./cells";
import { getPlayerKey, type GroupingContext, type RowGroup } from "./groupRows";
import { getCell, isLongLayout, type ParticipantSlot } from "./layout";
import type { ColumnMapping } from "./mapping";
import type { CsvRow } from "./table";

const WINNER_SEPARATOR_PATTERN = /[,;/&+]| (?:and|y|e) /i;
const DRAW_PATTERN = /^(tie|tied|draw|empate|tablas)$/i;

export interface CellFault<Reason> {
  reason: Reason;
  lineNumber: number;
  value: string | null;
}

export interface ParticipantContext extends GroupingContext {
  mapping: ColumnMapping;
  /** Filled as the rows are read. */
  playersByKey: Map<string, SourcePlayer>;
}

interface WinnerCell {
  lineNumber: number;
  cell: string;
  /** Absent when the cell belongs to the whole row. */
  participant?: Participant;
}

interface ParticipantList {
  participants: Participant[];
  /** A fault that leaves the finishing order unknown. */
  fault: CellFault<SkipReason> | null;
  invalidScores: CellFault<"invalid_score">[];
}

/** In a row for a whole match, a slot may stand for someone who did not play. */
function isSlotUnused(
  row: CsvRow,
  { columns }: ParticipantSlot,
  { layout, mapping }: ParticipantContext,
): boolean {
  if (isLongLayout(layout)) return false;
  if (columns.player !== undefined) return isBlank(getCell(row, columns.player));
  const cell = getCell(row, columns.score ?? columns.position);
  const isZeroAbsent = mapping.isZeroAbsent || columns.position !== undefined;
  return isAbsent(cell) || (isZeroAbsent && isZero(cell));
}

function getPlayer(
  row: CsvRow,
  { columns, playerName }: ParticipantSlot,
  context: ParticipantContext,
): SourcePlayer {
  const name = playerName ?? getCell(row, columns.player);
  const key = getPlayerKey(context.getNameKey(name), getCell(row, columns.playerId));
  const player = context.playersByKey.get(key) ?? {
    key,
    name: cleanName(name),
    isExporter: false,
    isArchived: parseFlag(getCell(row, columns.archived)) === true,
  };
  context.playersByKey.set(key, player);
  return player;
}

/** The participants that `cell` names, or null when it names someone else. */
function findNamedWinners(
  cell: string,
  participants: readonly Participant[],
  { getNameKey }: ParticipantContext,
): Participant[] | null {
  const findByName = (name: string) =>
    participants.find(({ player }) => getNameKey(player.name) === getNameKey(name));
  const winner = findByName(cell);
  if (winner) return [winner];
  const winners = cell.split(WINNER_SEPARATOR_PATTERN).map(findByName);
  return winners.every((participant) => participant !== undefined) ? winners : null;
}

/** A winner cell is a flag for its own player, or the names of the winners. */
function markWinners(
  list: ParticipantList,
  { lineNumber, cell, participant }: WinnerCell,
  context: ParticipantContext,
): void {
  if (isBlank(cell) || DRAW_PATTERN.test(cell)) return;
  const flag = parseFlag(cell);
  if (participant && flag !== null) {
    participant.isWinner ||= flag;
    return;
  }
  const winners = findNamedWinners(cell, list.participants, context);
  if (!winners) list.fault ??= { reason: "unknown_winner", lineNumber, value: cell };
  for (const winner of winners ?? []) winner.isWinner = true;
}

/** Players left unranked share the next position. */
function rankUnranked(participants: Participant[]): void {
  const hasRank = participants.some(({ rank }) => rank !== null);
  if (!hasRank) return;
  for (const participant of participants) participant.rank ??= Number.MAX_VALUE;
}

export function readParticipants({ rows }: RowGroup, context: ParticipantContext): ParticipantList {
  const { slots, columns: matchColumns } = context.layout;
  const list: ParticipantList = { participants: [], fault: null, invalidScores: [] };
  const winnerCells: WinnerCell[] = [];
  for (const row of rows) {
    const { lineNumber } = row;
    for (const slot of slots) {
      if (isSlotUnused(row, slot, context)) continue;
      const player = getPlayer(row, slot, context);
      const positionCell = getCell(row, slot.columns.position);
      const scoreCell = getCell(row, slot.columns.score);
      const teamCell = getCell(row, slot.columns.team);
      const rank = isBlank(positionCell) ? slot.position : parsePosition(positionCell);
      const score = isBlank(scoreCell) ? null : parseNumber(scoreCell, context.mapping.decimalMark);
      if (rank === null && !isBlank(positionCell)) {
        list.fault ??= { reason: "invalid_position", lineNumber, value: positionCell };
      }
      if (score === null && !isBlank(scoreCell)) {
        list.invalidScores.push({ reason: "invalid_score", lineNumber, value: scoreCell });
      }
      const team = teamCell === "" ? null : context.getNameKey(teamCell);
      const participant = { player, isWinner: false, rank: rank || null, score, team };
      list.participants.push(participant);
      winnerCells.push({ lineNumber, cell: getCell(row, slot.columns.winner), participant });
    }
    if (slots.every(({ columns }) => columns.winner === undefined)) {
      winnerCells.push({ lineNumber, cell: getCell(row, matchColumns.winner) });
    }
  }
  // Such a match is skipped, and looking up its winners by name would take quadratic time.
  if (list.participants.length > MAX_PARTICIPANT_COUNT) return list;
  for (const winnerCell of winnerCells) markWinners(list, winnerCell, context);
  rankUnranked(list.participants);
  return list;
}
