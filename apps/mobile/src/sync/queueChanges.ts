import type { Change } from "@palmares/api-schema";

import type { Services } from "@/services/types";
import type { LeagueStorage } from "@/storage/LeagueStorage";
import type { QueuedChange } from "@/storage/Outbox";

import { findBlockedChanges } from "./blockedChanges";
import { type ChangeInput, getChangeTarget, getReplacementKey, type RecordKey } from "./changes";

export type ChangeServices = Pick<Services, "createId" | "getTime">;

export function completeChange(
  input: ChangeInput,
  leagueId: string,
  services: ChangeServices,
): Change {
  return {
    ...input,
    changeId: input.changeId ?? services.createId(),
    baseChangeId: input.baseChangeId ?? null,
    leagueId,
    updatedAt: new Date(services.getTime()).toISOString(),
  };
}

/** The blocked changes that `inputs` repeat, and the dependants that only those were blocking. */
function findReplacedChanges(
  league: LeagueStorage,
  inputs: readonly ChangeInput[],
): { replaced: QueuedChange[]; dependants: QueuedChange[] } {
  const queue = league.outbox.getAll();
  const blocked = [...findBlockedChanges(queue, league).all];
  if (blocked.length === 0) return { replaced: [], dependants: [] };
  const inputKeys = new Set(inputs.map(getReplacementKey));
  const replaced = new Set(
    blocked.filter(({ change }) => inputKeys.has(getReplacementKey(change))),
  );
  const remaining = queue.filter((item) => !replaced.has(item));
  const stillBlocked = findBlockedChanges(remaining, league).all;
  const dependants = blocked.filter((item) => !replaced.has(item) && !stillBlocked.has(item));
  return { replaced: [...replaced], dependants };
}

/**
 * Appends one user action to the outbox in one write. A blocked change that the action repeats is
 * replaced, and its dependants move behind the action. Returns the items that are now obsolete.
 */
export function queueChanges(
  league: LeagueStorage,
  inputs: readonly ChangeInput[],
  services: ChangeServices,
  getLastChangeId: (key: RecordKey) => string | null,
): QueuedChange[] {
  const { replaced, dependants } = findReplacedChanges(league, inputs);
  const replacedBaseIds = new Map(
    replaced.map(({ change }) => [change.changeId, change.baseChangeId]),
  );
  const changeIdByRecordId = new Map<string, string>();

  const changes = inputs.map((input) => {
    const target = getChangeTarget(input);
    let { baseChangeId = changeIdByRecordId.get(target.id) ?? getLastChangeId(target) } = input;
    // The server never accepted a replaced change, so an edit of one takes that change's base.
    while (baseChangeId !== null && replacedBaseIds.has(baseChangeId)) {
      baseChangeId = replacedBaseIds.get(baseChangeId) ?? null;
    }
    const change = completeChange({ ...input, baseChangeId }, league.leagueId, services);
    if ("record" in change) changeIdByRecordId.set(target.id, change.changeId);
    return change;
  });
  league.outbox.append([...changes, ...dependants.map(({ change }) => change)]);
  return [...replaced, ...dependants];
}

/**
 * The blocked change `changeId` and the dependants that mean nothing without it. A dependent match
 * is never among them: it stays until the user fixes or discards that match itself.
 */
export function findDiscardedChanges(league: LeagueStorage, changeId: string): QueuedChange[] {
  const queue = league.outbox.getAll();
  const discarded: QueuedChange[] = [];
  const discardedIds = new Set<string>();
  for (const item of findBlockedChanges(queue, league).all) {
    const { change } = item;
    const { id } = getChangeTarget(change);
    const parentId = change.type === "photo.add" ? change.record.matchId : id;
    if (change.changeId !== changeId && !discardedIds.has(parentId)) continue;
    discarded.push(item);
    if (!league.hasRecord(id)) discardedIds.add(id);
  }
  return discarded;
}
