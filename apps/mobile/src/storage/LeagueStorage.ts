import type { ErrorCode, LeagueRemoval } from "@palmares/api-schema";

import type { KeyValueStorage } from "@/services/types";

import { getKeySuffixes, readJson, writeJson } from "./json";
import { Outbox } from "./Outbox";
import { PagedTable } from "./PagedTable";
import { type DeviceRecord, mapTables, TABLE_NAMES, type TableName } from "./records";

export type ReadOnlyReason = LeagueRemoval["reason"];

/** The server saved the match, but not exactly as it was logged. */
export interface MatchWarning {
  matchId: string;
  code: ErrorCode;
}

interface LeagueState {
  readOnlyReason: ReadOnlyReason | null;
  /** Hidden. Its records are erased once the pull cursor no longer counts on them. */
  isDiscarded: boolean;
  warnings: readonly MatchWarning[];
}

const KEY_PREFIX = "league/";
const INITIAL_STATE: LeagueState = { readOnlyReason: null, isDiscarded: false, warnings: [] };

export function getStoredLeagueIds(storage: KeyValueStorage): string[] {
  return [...new Set(getKeySuffixes(storage, KEY_PREFIX).map((key) => key.replace(/\/.*/, "")))];
}

/** Opens the league record alone, without loading the league's other tables. */
export function getLeagueTable(
  storage: KeyValueStorage,
  leagueId: string,
): PagedTable<DeviceRecord<"leagues">> {
  return new PagedTable(storage, `${KEY_PREFIX}${leagueId}/leagues/`);
}

/** What the device stores for one league: confirmed records, the outbox and its state. */
export class LeagueStorage {
  readonly outbox: Outbox;
  private readonly tables: Record<TableName, PagedTable<DeviceRecord>>;
  private readonly stateKey: string;
  private state: LeagueState;

  constructor(
    private readonly storage: KeyValueStorage,
    readonly leagueId: string,
  ) {
    const prefix = `${KEY_PREFIX}${leagueId}/`;
    this.outbox = new Outbox(storage, `${prefix}outbox/`);
    this.tables = mapTables((name) => new PagedTable(storage, `${prefix}${name}/`));
    this.stateKey = `${prefix}state`;
    this.state = readJson<LeagueState>(storage, this.stateKey) ?? INITIAL_STATE;
  }

  getTable<Name extends TableName>(name: Name): PagedTable<DeviceRecord<Name>> {
    return this.tables[name] as PagedTable<DeviceRecord<Name>>;
  }

  hasRecord(id: string): boolean {
    return TABLE_NAMES.some((name) => this.tables[name].get(id) !== undefined);
  }

  getState(): LeagueState {
    return this.state;
  }

  updateState(fields: Partial<LeagueState>): void {
    const state = { ...this.state, ...fields };
    writeJson(this.storage, this.stateKey, state);
    this.state = state;
  }

  clearTables(): void {
    for (const name of [...TABLE_NAMES].reverse()) this.tables[name].clear();
  }

  erase(): void {
    this.outbox.clear();
    this.clearTables();
    this.storage.remove(this.stateKey);
  }
}
