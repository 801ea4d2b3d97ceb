import type { LeagueStorage } from "@/storage/LeagueStorage";
import type { QueuedChange } from "@/storage/Outbox";

import { getChangeTarget, getRequiredIds } from "./changes";

/**
 * The changes that cannot be pushed: those that the server rejected, and their dependants, which
 * need a record that only a blocked change creates.
 */
interface BlockedChanges {
  all: ReadonlySet<QueuedChange>;
  dependants: ReadonlySet<QueuedChange>;
}

export function findBlockedChanges(
  queue: readonly QueuedChange[],
  league: LeagueStorage,
): BlockedChanges {
  const all = new Set<QueuedChange>();
  const dependants = new Set<QueuedChange>();
  if (!queue.some((item) => item.rejectionCode)) return { all, dependants };

  const isCreatedById = new Map<string, boolean>();
  for (const item of queue) {
    if (getRequiredIds(item.change).some((id) => isCreatedById.get(id) === false)) {
      dependants.add(item);
    }
    if (item.rejectionCode || dependants.has(item)) all.add(item);
    const { id } = getChangeTarget(item.change);
    if ("record" in item.change && !league.hasRecord(id) && !isCreatedById.get(id)) {
      isCreatedById.set(id, !all.has(item));
    }
  }
  return { all, dependants };
}
