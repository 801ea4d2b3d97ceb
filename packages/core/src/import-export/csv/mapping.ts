import type { Game } from "@palmares/api-schema";

import { cleanName } from "../text";
import {
  type DecimalMark,
  type DecimalMarkEvidence,
  detectDecimalMark,
  getNameKey,
  isBlank,
  parseNumber,
  parsePosition,
} from "./cells";
import {
  type DateOrder,
  type DateOrderEvidence,
  detectDateOrder,
  isWrittenDate,
  parseTime,
} from "./dates";
import { type ColumnRole, getHeaderRole } from "./headers";
import { type CsvRow, type CsvTable, getColumnCells } from "./table";

export interface ColumnMapping {
  /** One role for each header. */
  roles: readonly ColumnRole[];
  /** The game of every match, when no column has the `game` role. */
  gameName: string;
  /** Null while the file's dates could be either and the user has not said. */
  dateOrder: DateOrder | null;
  decimalMark: DecimalMark;
  /** The games in which the lowest score wins, as keys of `getScoreRankedGames`. */
  lowestScoreGames: readonly string[];
}

export type MappingProblem =
  "missing_date" | "missing_players" | "missing_result" | "missing_game" | "missing_date_order";

const SAMPLE_ROW_COUNT = 200;
const NAME_ROLES: readonly ColumnRole[] = ["player", "finisher"];
const PLAYER_COLUMN_ROLES: readonly ColumnRole[] = ["playerScore", "playerPosition"];
const ORDER_ROLES: readonly ColumnRole[] = ["position", "playerPosition", "finisher"];
const SCORE_ROLES: readonly ColumnRole[] = ["score", "playerScore"];

function hasRole(
  roles: readonly (ColumnRole | null)[],
  candidates: readonly ColumnRole[],
): boolean {
  return candidates.some((role) => roles.includes(role));
}

function isMostly(cells: readonly string[], predicate: (cell: string) => boolean): boolean {
  return cells.filter(predicate).length * 2 > cells.length;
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
  if (role === "player" && cells.every(isNumber)) return null;
  if (role === "finisher" && cells.every(isNumber)) return null;
  return role;
}

/** Every row ranks its players from 1, or from an averaged tie, to at most their number. */
function holdsPositions(rows: readonly CsvRow[], columnIndexes: readonly number[]): boolean {
  return isMostly(
    rows.map(({ cells }) => {
      const values = columnIndexes.map((index) => cells[index] ?? "").filter((c) => !isBlank(c));
      const positions = values.map((cell) => parsePosition(cell) ?? 0);
      const bestPosition = Math.min(...positions);
      const isRanking = bestPosition >= 1 && bestPosition < 2;
      return isRanking && Math.max(...positions) <= positions.length ? "ranking" : "";
    }),
    Boolean,
  );
}

function proposeRoles({ headers, rows }: CsvTable): ColumnRole[] {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const getSample = (index: number) => getColumnCells(sampleRows, index).filter((c) => !isBlank(c));
  const roles = headers.map((header, index) =>
    checkRoleAgainstCells(getHeaderRole(header), getSample(index)),
  );
  const namedDateIndex = headers.findIndex((header) => getHeaderRole(header) === "date");
  const dateIndex = namedDateIndex === -1 ? roles.indexOf("date") : namedDateIndex;

  // With no column of names, the unknown headers above numbers are the players' names.
  const playerIndexes = hasRole(roles, NAME_ROLES)
    ? []
    : [...roles.keys()].filter((index) => {
        const cells = getColumnCells(rows, index).filter((cell) => !isBlank(cell));
        const isNumeric = isMostly(cells.slice(0, SAMPLE_ROW_COUNT), isNumber);
        return roles[index] === null && headers[index] !== "" && isNumeric;
      });
  const playerRole = holdsPositions(sampleRows, playerIndexes) ? "playerPosition" : "playerScore";

  return roles.map((role, index) => {
    if (playerIndexes.includes(index)) return playerRole;
    if (role === "date" && index !== dateIndex) return "ignored";
    if (role === "winner" && roles.includes("finisher")) return "finisher";
    return role ?? "ignored";
  });
}

function getRoleCells(
  { rows }: CsvTable,
  roles: readonly ColumnRole[],
  selectedRoles: readonly ColumnRole[],
): string[] {
  return roles.flatMap((role, index) =>
    selectedRoles.includes(role) ? getColumnCells(rows, index) : [],
  );
}

export function getDateOrderEvidence(
  table: CsvTable,
  roles: readonly ColumnRole[],
): DateOrderEvidence {
  return detectDateOrder(getRoleCells(table, roles, ["date"]));
}

/** Spreadsheets separate with semicolons where the comma is the decimal mark. */
export function getDecimalMarkEvidence(
  table: CsvTable,
  roles: readonly ColumnRole[],
): DecimalMarkEvidence {
  const defaultMark = table.delimiter === ";" ? "," : ".";
  return detectDecimalMark(getRoleCells(table, roles, SCORE_ROLES), defaultMark);
}

/** `games` are the league's, which already know whether their lowest score wins. */
export function proposeColumnMapping(table: CsvTable, games: readonly Game[] = []): ColumnMapping {
  const roles = proposeRoles(table);
  return {
    roles,
    gameName: "",
    dateOrder: getDateOrderEvidence(table, roles).order,
    decimalMark: getDecimalMarkEvidence(table, roles).decimalMark,
    lowestScoreGames: games
      .filter((game) => game.isLowestScoreBest)
      .map(({ name }) => getNameKey(name)),
  };
}

/** What depends on the cells of the column's old or new role is detected again. */
export function setColumnRole(
  table: CsvTable,
  mapping: ColumnMapping,
  columnIndex: number,
  role: ColumnRole,
): ColumnMapping {
  const roles = mapping.roles.map((current, index) => (index === columnIndex ? role : current));
  const changedRoles = [role, mapping.roles[columnIndex] ?? null];
  const result = { ...mapping, roles };
  if (changedRoles.includes("date")) result.dateOrder = getDateOrderEvidence(table, roles).order;
  if (hasRole(changedRoles, SCORE_ROLES)) {
    result.decimalMark = getDecimalMarkEvidence(table, roles).decimalMark;
  }
  return result;
}

/** The first thing that the user must settle before the file can be converted. */
export function getMappingProblem(mapping: ColumnMapping): MappingProblem | null {
  const { roles } = mapping;
  if (!roles.includes("date")) return "missing_date";
  if (!hasRole(roles, [...NAME_ROLES, ...PLAYER_COLUMN_ROLES])) return "missing_players";
  if (!hasRole(roles, [...ORDER_ROLES, ...SCORE_ROLES, "winner"])) return "missing_result";
  if (!roles.includes("game") && cleanName(mapping.gameName) === "") return "missing_game";
  return mapping.dateOrder === null ? "missing_date_order" : null;
}

/** The games whose finishing order comes from scores: their names, by key. */
export function getScoreRankedGames(
  table: CsvTable,
  { roles, gameName }: Pick<ColumnMapping, "roles" | "gameName">,
): Map<string, string> {
  if (hasRole(roles, ORDER_ROLES) || !hasRole(roles, SCORE_ROLES)) return new Map();
  const cells = roles.includes("game") ? getRoleCells(table, roles, ["game"]) : [gameName];
  const names = [...new Set(cells)].map(cleanName).filter(Boolean);
  return new Map(names.map((name) => [getNameKey(name), name]));
}
