import {
  type ColumnRole,
  getFinisherPosition,
  getHeaderNumber,
  getHeaderPlayerName,
} from "./headers";
import type { CsvRow } from "./table";

/** Column indexes by role. */
export type Columns = Partial<Record<ColumnRole, number>>;

/** The columns that describe one participant within a row. */
export interface ParticipantSlot {
  columns: Columns;
  /** From the header, when the column belongs to one player. */
  playerName: string | null;
  /** The position that a `finisher` column stands for. */
  position: number | null;
}

export interface Layout {
  /** The columns that describe the whole match. */
  columns: Columns;
  slots: ParticipantSlot[];
}

const SLOT_ROLES: readonly ColumnRole[] = [
  "position",
  "score",
  "winner",
  "team",
  "playerId",
  "archived",
];

/** A long layout has a row for each player; a wide one has a row for each match. */
export function isLongLayout({ slots }: Layout): boolean {
  return slots.length === 1 && slots[0]?.playerName === null;
}

export function getCell({ cells }: CsvRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? "" : (cells[columnIndex] ?? "");
}

/** A column joins the group that its header's number names, or else the nth for the nth of its role. */
function getColumnsByGroup(
  headers: readonly string[],
  roles: readonly ColumnRole[],
  role: ColumnRole,
): Map<number, number> {
  const indexes = [...roles.keys()].filter((index) => roles[index] === role);
  const groupNumbers = indexes.map((index) => getHeaderNumber(headers[index] ?? ""));
  const isNumbered = !groupNumbers.includes(null) && new Set(groupNumbers).size === indexes.length;
  return new Map(
    indexes.map((columnIndex, order) => [
      (isNumbered ? groupNumbers[order] : null) ?? order + 1,
      columnIndex,
    ]),
  );
}

function getNameSlots(
  headers: readonly string[],
  roles: readonly ColumnRole[],
  nameRole: "player" | "finisher",
): ParticipantSlot[] {
  const nameColumns = getColumnsByGroup(headers, roles, nameRole);
  return [...nameColumns].map(([groupNumber, nameIndex]) => {
    const columns: Columns = { player: nameIndex };
    for (const role of SLOT_ROLES) {
      const roleColumns = getColumnsByGroup(headers, roles, role);
      // A lone winner column beside several players names the winner of the whole row.
      const isRowWinner = role === "winner" && roleColumns.size === 1 && nameColumns.size > 1;
      if (!isRowWinner) columns[role] = roleColumns.get(groupNumber);
    }
    const position =
      nameRole === "finisher"
        ? (getFinisherPosition(headers[nameIndex] ?? "") ?? groupNumber)
        : null;
    return { columns, playerName: null, position };
  });
}

function getPlayerColumnSlots(
  headers: readonly string[],
  roles: readonly ColumnRole[],
): ParticipantSlot[] {
  return roles.flatMap((role, index) => {
    if (role !== "playerScore" && role !== "playerPosition") return [];
    const columns = role === "playerScore" ? { score: index } : { position: index };
    return [{ columns, playerName: getHeaderPlayerName(headers[index] ?? ""), position: null }];
  });
}

export function getLayout(headers: readonly string[], roles: readonly ColumnRole[]): Layout {
  const columns: Columns = {};
  roles.forEach((role, index) => (columns[role] ??= index));
  const slots = [
    ...getNameSlots(headers, roles, roles.includes("player") ? "player" : "finisher"),
    ...getPlayerColumnSlots(headers, roles),
  ];
  return { columns, slots };
}
