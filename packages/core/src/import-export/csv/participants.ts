import { MAX_PARTICIPANT_COUNT } from "../../limits";
import type { SkipReason, SourcePlayer } from "../history";
import type { Participant } from "../outcome";
import { cleanName } from "../text";
import {
  type DecimalMark,
  getNameKey,
  isBlank,
  parseFlag,
  parseNumber,
  parsePosition,
} from "./cells";
import { getPlayerKey, type RowGroup } from "./groupRows";
import { getCell, isLongLayout, type Layout, type ParticipantSlot } from "./layout";
import type { CsvRow } from "./table";

const WINNER_SEPARATOR_PATTERN = /[,;/&+]| (?:and|y|e) /i;
const DRAW_PATTERN = /^(tie|tied|draw|empate|tablas)$/i;

export interface CellFault<Reason> {
  reason: Reason;
  lineNumber: number;
  value: string | null;
}

export interface ParticipantContext {
  layout: Layout;
  decimalMark: DecimalMark;
  /** Filled as the rows are read. */
  playersByKey: Map<string, SourcePlayer>;
}

interface ParticipantList {
  participants: Participant[];
  /** A fault that leaves the finishing order unknown. */
  fault: CellFault<SkipReason> | null;
  invalidScores: CellFault<"invalid_score">[];
}

function getPlayer(row: CsvRow, slot: ParticipantSlot, context: ParticipantContext) {
  const { columns, playerName } = slot;
  const presenceCell = getCell(row, columns.player ?? columns.score ?? columns.position);
  // In a row for a whole match, a blank cell stands for someone who did not play.
  if (!isLongLayout(context.layout) && isBlank(presenceCell)) return null;
  const name = playerName ?? presenceCell;
  const key = getPlayerKey(name, getCell(row, columns.playerId));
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
function findNamedWinners(cell: string, participants: readonly Participant[]) {
  const findByName = (name: string) =>
    participants.find(({ player }) => getNameKey(player.name) === getNameKey(name));
  const winner = findByName(cell);
  if (winner) return [winner];
  const winners = cell.split(WINNER_SEPARATOR_PATTERN).map(findByName);
  return winners.every((participant) => participant !== undefined) ? winners : null;
}

/** A winner cell is a flag for its own player, or the names of the winners. */
function markWinners(list: ParticipantList, row: CsvRow, cell: string, owner?: Participant): void {
  if (isBlank(cell) || DRAW_PATTERN.test(cell)) return;
  const flag = owner ? parseFlag(cell) : null;
  const winners = flag === null ? findNamedWinners(cell, list.participants) : flag ? [owner] : [];
  if (!winners)
    list.fault ??= { reason: "unknown_winner", lineNumber: row.lineNumber, value: cell };
  for (const winner of winners ?? []) if (winner) winner.isWinner = true;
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
  const winnerCells: { row: CsvRow; cell: string; owner?: Participant }[] = [];
  for (const row of rows) {
    const { lineNumber } = row;
    for (const slot of slots) {
      const player = getPlayer(row, slot, context);
      if (!player) continue;
      const positionCell = getCell(row, slot.columns.position);
      const scoreCell = getCell(row, slot.columns.score);
      const teamCell = getCell(row, slot.columns.team);
      const rank = isBlank(positionCell) ? slot.position : parsePosition(positionCell);
      const score = isBlank(scoreCell) ? null : parseNumber(scoreCell, context.decimalMark);
      if (rank === null && !isBlank(positionCell)) {
        list.fault ??= { reason: "invalid_position", lineNumber, value: positionCell };
      }
      if (score === null && !isBlank(scoreCell)) {
        list.invalidScores.push({ reason: "invalid_score", lineNumber, value: scoreCell });
      }
      const team = teamCell === "" ? null : getNameKey(teamCell);
      const owner = { player, isWinner: false, rank: rank || null, score, team };
      list.participants.push(owner);
      winnerCells.push({ row, cell: getCell(row, slot.columns.winner), owner });
    }
    if (slots.every(({ columns }) => columns.winner === undefined)) {
      winnerCells.push({ row, cell: getCell(row, matchColumns.winner) });
    }
  }
  // Such a match is skipped, and looking up its winners by name would take quadratic time.
  if (list.participants.length > MAX_PARTICIPANT_COUNT) return list;
  for (const { row, cell, owner } of winnerCells) markWinners(list, row, cell, owner);
  rankUnranked(list.participants);
  return list;
}
