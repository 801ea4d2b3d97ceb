import type { Change, ErrorCode } from "@palmares/api-schema";
import type { LeagueRecords, LeagueReplay } from "@palmares/core";

import type { MatchWarning, ReadOnlyReason } from "@/storage/LeagueStorage";
import type { DeviceRecord } from "@/storage/records";

type UploadState = "queued" | "uploading" | "done" | "failed";

type DevicePlayer = DeviceRecord<"players">;
type DeviceGame = DeviceRecord<"games">;
export type DeviceMatch = DeviceRecord<"matches">;
export type DeviceChampionship = DeviceRecord<"championships">;
export type DevicePhoto = DeviceRecord<"photos"> & {
  /** Null unless the photo was picked on this device. */
  localUri: string | null;
  uploadState: UploadState;
};

export interface DeviceRecords extends LeagueRecords {
  league: DeviceRecord<"leagues">;
  players: readonly DevicePlayer[];
  games: readonly DeviceGame[];
  matches: readonly DeviceMatch[];
  photos: readonly DevicePhoto[];
  championships: readonly DeviceChampionship[];
}

export interface UnsyncedChange {
  change: Change;
  /** `blocked`: it needs a record whose own change was rejected. */
  state: "pending" | "rejected" | "blocked";
  rejectionCode: ErrorCode | null;
}

/** A league as screens see it: its confirmed records with the outbox applied on top. */
export interface LeagueView {
  /** Rejected match changes are left out, so that they count in no rating. */
  records: DeviceRecords;
  /** Computed on first use. */
  readonly replay: LeagueReplay;
  playersById: ReadonlyMap<string, DevicePlayer>;
  gamesById: ReadonlyMap<string, DeviceGame>;
  /** Every match, a rejected one as it was typed. */
  matchesById: Pick<ReadonlyMap<string, DeviceMatch>, "get" | "has" | "values">;
  rejectedMatches: readonly DeviceMatch[];
  currentPlayer: DevicePlayer | undefined;
  isOwner: boolean;
  isLocal: boolean;
  readOnlyReason: ReadOnlyReason | null;
  unsyncedChanges: readonly UnsyncedChange[];
  pendingCount: number;
  rejectedCount: number;
  warnings: readonly MatchWarning[];
}
