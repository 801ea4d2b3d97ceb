import type { Game } from "@palmares/api-schema";

import { cleanName } from "../text";
import {
  type DecimalMark,
  type DecimalMarkEvidence,
  detectDecimalMark,
  getNameKey,
  isZero,
} from "./cells";
import { type DateOrder, type DateOrderEvidence, detectDateOrder } from "./dates";
import type { ColumnRole } from "./headers";
import { proposeRoles } from "./proposeRoles";
import { type CsvTable, getColumnCells } from "./table";

export interface ColumnMapping {
  /** One role for each header. */
  roles: readonly ColumnRole[];
  /** The game of every match, when no column has the `game` role. */
  gameName: string;
  /** Null while the file's dates could be either and the user has not said. */
  dateOrder: DateOrder | null;
  decimalMark: DecimalMark;
  /** Whether a 0 in a `playerScore` column means that the player did not play. */
  isZeroAbsent: boolean;
  /** The games in which the lowest score wins, as keys of `getScoreRankedGames`. */
  lowestScoreGames: readonly string[];
}

export type MappingProblem =
  "missing_date" | "missing_players" | "missing_result" | "missing_game" | "missing_date_order";

const NAME_ROLES: readonly ColumnRole[] = ["player", "finisher"];
const PLAYER_COLUMN_ROLES: readonly ColumnRole[] = ["playerScore", "playerPosition"];
const ORDER_ROLES: readonly ColumnRole[] = ["position", "playerPosition", "finisher"];
const SCORE_ROLES: readonly ColumnRole[] = ["score", "playerScore"];

function hasRole(roles: readonly ColumnRole[], candidates: readonly ColumnRole[]): boolean {
  return candidates.some((role) => roles.includes(role));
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

/** A 0 in a player's own column may be a score or an absence, and only the user knows which. */
export function hasAmbiguousZero(table: CsvTable, roles: readonly ColumnRole[]): boolean {
  return getRoleCells(table, roles, ["playerScore"]).some(isZero);
}

/** `games` are the league's, which already know whether their lowest score wins. */
export function proposeColumnMapping(table: CsvTable, games: readonly Game[] = []): ColumnMapping {
  const roles = proposeRoles(table);
  return {
    roles,
    gameName: "",
    dateOrder: getDateOrderEvidence(table, roles).order,
    decimalMark: getDecimalMarkEvidence(table, roles).decimalMark,
    isZeroAbsent: false,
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
  const changedRoles = [role, mapping.roles[columnIndex] ?? "ignored"];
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
