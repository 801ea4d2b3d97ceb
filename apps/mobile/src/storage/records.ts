import type { RecordSet } from "@palmares/api-schema";

export type SyncState = "local" | "pending" | "synced" | "conflict" | "rejected";

type WithSyncState<Fields> = Fields & { syncState: SyncState };

export type TableName = keyof RecordSet;

export type DeviceRecord<Name extends TableName = TableName> = WithSyncState<
  RecordSet[Name][number]
>;

/**
 * The order in which tables are written: a record follows those that it refers to, and the league
 * record, which makes a league visible, comes last.
 */
export const TABLE_NAMES = [
  "players",
  "games",
  "championships",
  "matches",
  "photos",
  "leagues",
] as const satisfies readonly TableName[];

export function mapTables<Value>(getValue: (name: TableName) => Value): Record<TableName, Value> {
  return Object.fromEntries(TABLE_NAMES.map((name) => [name, getValue(name)])) as Record<
    TableName,
    Value
  >;
}
