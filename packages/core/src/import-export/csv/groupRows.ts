import { createIssue, type IssueLog, type PlayLocation } from "../history";
import { parsePosition } from "./cells";
import { type Columns, getCell, isLongLayout, type Layout } from "./layout";
import type { CsvRow } from "./table";

/** The cells that tell one match from another. */
const IDENTITY_ROLES = ["matchId", "date", "time", "game"] as const;
const TOTAL_PATTERN = /^((sub|grand )?total(s|es)?|suma?|average|media|promedio):?$/i;

type Identity = Record<(typeof IDENTITY_ROLES)[number], string>;

/** The rows of one match. */
export interface RowGroup {
  identity: Identity;
  rows: [CsvRow, ...CsvRow[]];
}

export interface GroupingContext extends IssueLog {
  layout: Layout;
  getNameKey(cell: string): string;
}

export function getLineLocation(lineNumber: number): PlayLocation {
  return { lineNumber, gameName: null, localTimeMs: null };
}

function getIdentity(row: CsvRow, columns: Columns): Identity {
  return {
    matchId: getCell(row, columns.matchId),
    date: getCell(row, columns.date),
    time: getCell(row, columns.time),
    game: getCell(row, columns.game),
  };
}

/** Merged cells are saved with their value in the first row only. */
function continuesMatch(identity: Identity, previous: Identity): boolean {
  return IDENTITY_ROLES.every((role) => identity[role] === "" || identity[role] === previous[role]);
}

export function getPlayerKey(nameKey: string, sourcePlayerId: string): string {
  return `csv:${nameKey}#${sourcePlayerId}`;
}

/** The rows that name a player. A row with a player id is never a total, whatever its name. */
function getPlayerRows(rows: readonly CsvRow[], context: GroupingContext): CsvRow[] {
  const { layout, skipped } = context;
  return rows.filter((row) => {
    const name = getCell(row, layout.columns.player ?? layout.columns.finisher);
    const isTotal = TOTAL_PATTERN.test(name) && getCell(row, layout.columns.playerId) === "";
    if (name !== "" && !isTotal) return true;
    const reason = isTotal ? "total_row" : "missing_player";
    skipped.push(createIssue(reason, getLineLocation(row.lineNumber)));
    return false;
  });
}

/** Without a match id, a player's second row for one date and game starts a rematch. */
function groupLongRows(rows: readonly CsvRow[], context: GroupingContext): RowGroup[] {
  const { layout, warnings, getNameKey } = context;
  const { columns } = layout;
  const groups: RowGroup[] = [];
  const latestByKey = new Map<string, { group: RowGroup; playerKeys: Set<string> }>();
  let previous: { identity: Identity; key: string } | null = null;
  for (const row of getPlayerRows(rows, context)) {
    const identity = getIdentity(row, columns);
    if (!previous || !continuesMatch(identity, previous.identity)) {
      const { matchId, date, time, game } = identity;
      previous = { identity, key: [matchId, date, time, getNameKey(game)].join("\n") };
    }
    const name = getCell(row, columns.player ?? columns.finisher);
    const playerKey = getPlayerKey(getNameKey(name), getCell(row, columns.playerId));
    const latest = latestByKey.get(previous.key);
    const isRematch = previous.identity.matchId === "" && latest?.playerKeys.has(playerKey);
    if (latest && !isRematch) {
      latest.group.rows.push(row);
      latest.playerKeys.add(playerKey);
      continue;
    }
    if (isRematch) {
      warnings.push(createIssue("split_rematch", getLineLocation(row.lineNumber), name));
    }
    const group: RowGroup = { identity: previous.identity, rows: [row] };
    groups.push(group);
    latestByKey.set(previous.key, { group, playerKeys: new Set([playerKey]) });
  }
  return groups;
}

/** Positions 1, 2, 1, 2 with no match id or team may be a tie, or two tables playing one game. */
function findRestartedRow({ identity, rows }: RowGroup, columns: Columns): CsvRow | undefined {
  if (identity.matchId !== "" || getCell(rows[0], columns.team) !== "") return undefined;
  const positions = rows.map((row) => parsePosition(getCell(row, columns.position)));
  if (positions[0] !== 1) return undefined;
  return rows.find((_, index) => index > 0 && positions[index] === 1 && positions[index - 1] !== 1);
}

export function groupRows(rows: readonly CsvRow[], context: GroupingContext): RowGroup[] {
  const { layout, warnings } = context;
  if (!isLongLayout(layout)) {
    return rows.map((row) => ({ identity: getIdentity(row, layout.columns), rows: [row] }));
  }
  const groups = groupLongRows(rows, context);
  for (const group of groups) {
    const row = findRestartedRow(group, layout.columns);
    if (row) warnings.push(createIssue("restarted_positions", getLineLocation(row.lineNumber)));
  }
  return groups;
}
