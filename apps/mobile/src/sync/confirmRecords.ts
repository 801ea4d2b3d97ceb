import type { RecordSet } from "@palmares/api-schema";

import type { LeagueStorage } from "@/storage/LeagueStorage";
import { type DeviceRecord, mapTables, TABLE_NAMES } from "@/storage/records";

import type { AnyRecord } from "./applyChange";

export function createRecordSet(): RecordSet {
  return mapTables(() => []);
}

function getRecordLeagueId(record: AnyRecord): string {
  return "leagueId" in record ? record.leagueId : record.id;
}

export function groupByLeague(recordSets: readonly RecordSet[]): Map<string, RecordSet> {
  const recordsByLeagueId = new Map<string, RecordSet>();
  for (const recordSet of recordSets) {
    for (const name of TABLE_NAMES) {
      for (const record of recordSet[name]) {
        const leagueId = getRecordLeagueId(record);
        const records = recordsByLeagueId.get(leagueId) ?? createRecordSet();
        recordsByLeagueId.set(leagueId, records);
        (records[name] as AnyRecord[]).push(record);
      }
    }
  }
  return recordsByLeagueId;
}

/** Stores records from the server. One that is no newer than the stored record is ignored. */
export function confirmRecords(league: LeagueStorage, records: RecordSet): void {
  for (const name of TABLE_NAMES) {
    const table = league.getTable(name);
    table.put(
      records[name]
        .filter((record) => record.version > (table.get(record.id)?.version ?? -1))
        .map((record): DeviceRecord => {
          const hasConflict = "hasConflict" in record && record.hasConflict;
          return { ...record, syncState: hasConflict ? "conflict" : "synced" };
        }),
    );
  }
}
