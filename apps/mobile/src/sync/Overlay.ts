import type { Change } from "@palmares/api-schema";

import type { LeagueStorage } from "@/storage/LeagueStorage";
import { type DeviceRecord, mapTables, type SyncState, type TableName } from "@/storage/records";

import { applyChange, createOwnerPlayer } from "./applyChange";
import { getChangeTarget, type RecordKey } from "./changes";

interface Application {
  input: DeviceRecord | undefined;
  output: DeviceRecord;
}

/** Keeps a pending record's identity while the change and the record beneath it are the same. */
const applicationByChange = new WeakMap<Change, Application>();

/** The records that queued changes create or modify, on top of a league's confirmed records. */
export class Overlay {
  readonly tables = mapTables(() => new Map<string, DeviceRecord>());

  constructor(
    private readonly league: LeagueStorage,
    private readonly userId: string,
  ) {}

  get({ table, id }: RecordKey): DeviceRecord | undefined {
    return this.tables[table].get(id) ?? this.league.getTable(table).get(id);
  }

  /** Returns the target of `change` after the change, and leaves the overlay as it is. */
  preview(change: Change, syncState: SyncState): DeviceRecord | undefined {
    const input = this.get(getChangeTarget(change));
    const previous = applicationByChange.get(change);
    if (previous && previous.input === input && previous.output.syncState === syncState) {
      return previous.output;
    }
    const record = applyChange(change, input, this.userId);
    if (!record) return undefined;
    const output = { ...record, syncState };
    applicationByChange.set(change, { input, output });
    return output;
  }

  apply(change: Change, syncState: SyncState): void {
    const record = this.preview(change, syncState);
    if (record) this.tables[getChangeTarget(change).table].set(record.id, record);
    if (change.type === "league.create") {
      const { id } = change.ownerPlayer;
      if (this.get({ table: "players", id })) return;
      this.tables.players.set(id, { ...createOwnerPlayer(change, this.userId), syncState });
    }
  }

  /** The confirmed records of a table with the overlay applied, new records last. */
  getAll<Name extends TableName>(name: Name): readonly DeviceRecord<Name>[] {
    const confirmed = this.league.getTable(name);
    const changedById = this.tables[name] as Map<string, DeviceRecord<Name>>;
    if (changedById.size === 0) return confirmed.getAll();
    const records = confirmed.getAll().slice();
    changedById.forEach((record, id) => {
      records[confirmed.getIndex(id) ?? records.length] = record;
    });
    return records;
  }
}
