import { createIssue, type IssueLog, type PlayLocation } from "../history";
import { getNameKey } from "./cells";
import { type Columns, getCell, isLongLayout, type Layout } from "./layout";
import type { CsvRow, CsvTable } from "./table";

/** The cells that tell one match from another. */
const IDENTITY_ROLES = ["matchId", "date", "time", "game"] as const;

type Identity = Record<(typeof IDENTITY_ROLES)[number], string>;

/** The rows of one match. */
export interface RowGroup {
  identity: Identity;
  rows: [CsvRow, ...CsvRow[]];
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

export function getPlayerKey(name: string, sourcePlayerId: string): string {
  return `csv:${getNameKey(name)}#${sourcePlayerId}`;
}

/** Without a match id, a player's second row for one date and game starts a rematch. */
function groupLongRows(rows: readonly CsvRow[], columns: Columns, log: IssueLog): RowGroup[] {
  const groups: RowGroup[] = [];
  const latestByKey = new Map<string, { group: RowGroup; playerKeys: Set<string> }>();
  let previous: { identity: Identity; key: string } | null = null;
  for (const row of rows) {
    const name = getCell(row, columns.player ?? columns.finisher);
    if (name === "") {
      log.skipped.push(createIssue("missing_player", getLineLocation(row.lineNumber)));
      continue;
    }
    const identity = getIdentity(row, columns);
    if (!previous || !continuesMatch(identity, previous.identity)) {
      const { matchId, date, time, game } = identity;
      previous = {
        identity,
        key: [matchId, date, time, getNameKey(game)].join("\n"),
      };
    }
    const playerKey = getPlayerKey(name, getCell(row, columns.playerId));
    const latest = latestByKey.get(previous.key);
    const isRematch = previous.identity.matchId === "" && latest?.playerKeys.has(playerKey);
    if (latest && !isRematch) {
      latest.group.rows.push(row);
      latest.playerKeys.add(playerKey);
      continue;
    }
    if (isRematch) {
      log.warnings.push(createIssue("split_rematch", getLineLocation(row.lineNumber), name));
    }
    const group: RowGroup = { identity: previous.identity, rows: [row] };
    groups.push(group);
    latestByKey.set(previous.key, { group, playerKeys: new Set([playerKey]) });
  }
  return groups;
}

export function groupRows(table: CsvTable, layout: Layout, log: IssueLog): RowGroup[] {
  const rows = table.rows.filter(({ cells, lineNumber }) => {
    // An unquoted separator shifts every cell after it into the wrong column.
    const extraCell = cells.slice(table.headers.length).find(Boolean);
    if (extraCell) {
      log.skipped.push(createIssue("extra_cells", getLineLocation(lineNumber), extraCell));
    }
    return !extraCell;
  });
  if (isLongLayout(layout)) return groupLongRows(rows, layout.columns, log);
  return rows.map((row) => ({ identity: getIdentity(row, layout.columns), rows: [row] }));
}
