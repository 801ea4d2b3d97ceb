import { ApiError } from "@/api/ApiError";

import { getPendingUploads } from "./uploads";
import type { LeagueView } from "./viewTypes";

export type SyncPhase = "synced" | "syncing" | "offline" | "error" | "updateRequired";

export interface SyncStatus {
  phase: SyncPhase;
  /** Changes and photos that wait to be sent. */
  pendingCount: number;
  rejectedCount: number;
  /** Whether the WebSocket is connected. */
  isLive: boolean;
  /** Whether this account has completed a pull on this device. */
  hasPulled: boolean;
}

export function getFailurePhase(error: unknown): SyncPhase {
  const code = error instanceof ApiError ? error.code : null;
  if (code === "network" || code === "timeout") return "offline";
  return code === "update_required" ? "updateRequired" : "error";
}

/** A read-only league is left out: nothing of it can be sent. */
export function countUnsynced(
  views: readonly LeagueView[],
): Pick<SyncStatus, "pendingCount" | "rejectedCount"> {
  const counts = { pendingCount: 0, rejectedCount: 0 };
  for (const view of views.filter(({ readOnlyReason }) => readOnlyReason === null)) {
    counts.pendingCount += view.pendingCount + getPendingUploads(view).length;
    counts.rejectedCount += view.rejectedCount;
  }
  return counts;
}
