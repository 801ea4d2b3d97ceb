import { isAbsent, isBlank, isZero, parseNumber, parsePosition } from "./cells";
import { isWrittenDate, parseTime } from "./dates";
import { type ColumnRole, getHeaderRole } from "./headers";
import { type CsvRow, type CsvTable, getColumnCells } from "./table";
import { MIN_PARTICIPANT_COUNT } from "../../limits";

const SAMPLE_ROW_COUNT = 200;

function isMostly<Item>(items: readonly Item[], predicate: (item: Item) => boolean): boolean {
  return items.filter(predicate).length * 2 > items.length;
}

function isNumber(cell: string): boolean {
  return (parseNumber(cell, ".") ?? parseNumber(cell, ",") ?? parsePosition(cell)) !== null;
}

/** "Place" may be a venue, "Time" a duration, "Game" a counter and "Player 1" a name over scores. */
function checkRoleAgainstCells(role: ColumnRole | null, cells: string[]): ColumnRole | null {
  if (cells.length === 0) return role;
  if (role === null) return isMostly(cells, isWrittenDate) ? "date" : null;
  if (role === "position" && !cells.some((cell) => parsePosition(cell) !== null)) return "ignored";
  if (role === "time" && !cells.some(parseTime)) return "duration";
  if (role === "game" && cells.includes("1") && cells.every(isNumber)) return "matchId";
  if ((role === "player" || role === "finisher") && cells.every(isNumber)) return null;
  return role;
}

/** Whether the cells rank their players from 1, or from an averaged tie, to at most their number. */
function isRanking(cells: readonly string[]): boolean {
  const positions = cells
    .filter((cell) => !isAbsent(cell) && !isZero(cell))
    .map((cell) => parsePosition(cell) ?? 0);
  return (
    positions.length >= MIN_PARTICIPANT_COUNT &&
    Math.floor(Math.min(...positions)) === 1 &&
    Math.max(...positions) <= positions.length
  );
}

/** Reads past the sampled rows, because a player may have joined late. */
function hasMostlyNumbers(rows: readonly CsvRow[], columnIndex: number): boolean {
  const cells = getColumnCells(rows, columnIndex).filter((cell) => !isAbsent(cell));
  return isMostly(cells.slice(0, SAMPLE_ROW_COUNT), isNumber);
}

/** One role for each column, from its header and its cells. */
export function proposeRoles({ headers, rows }: CsvTable): ColumnRole[] {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const roles = headers.map((header, index) => {
    const cells = getColumnCells(sampleRows, index).filter((cell) => !isBlank(cell));
    return checkRoleAgainstCells(getHeaderRole(header), cells);
  });
  const namedDateIndex = headers.findIndex((header) => getHeaderRole(header) === "date");
  const dateIndex = namedDateIndex === -1 ? roles.indexOf("date") : namedDateIndex;
  const hasPlayerRole = roles.includes("player");
  const hasFinishingOrder = !hasPlayerRole && roles.includes("finisher");

  // With no column of names, the unknown headers above numbers are the players' names.
  const playerIndexes =
    hasPlayerRole || hasFinishingOrder
      ? []
      : [...roles.keys()].filter(
          (index) =>
            roles[index] === null && headers[index] !== "" && hasMostlyNumbers(rows, index),
        );
  const hasPositions = isMostly(sampleRows, ({ cells }) =>
    isRanking(playerIndexes.map((index) => cells[index] ?? "")),
  );

  return roles.map((role, index) => {
    if (playerIndexes.includes(index)) return hasPositions ? "playerPosition" : "playerScore";
    if (role === "date" && index !== dateIndex) return "ignored";
    if (role === "finisher" && hasPlayerRole) return "ignored";
    if (role === "winner" && hasFinishingOrder) return "finisher";
    return role ?? "ignored";
  });
}
