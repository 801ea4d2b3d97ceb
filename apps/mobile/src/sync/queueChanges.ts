import type { Change } from "@palmares/api-schema";

import type { Services } from "@/services/types";
import type { LeagueStorage } from "@/storage/LeagueStorage";
import type { QueuedChange } from "@/storage/Outbox";

import { findBlockedChanges } from "./blockedChanges";
import { type ChangeInput, getChangeTarget } from "./changes";

export type ChangeServices = Pick<Services, "createId" | "getTime">;

/** Changes with equal keys do the same thing to the same record, so the later replaces the other. */
export function getReplacementKey(change: ChangeInput): string {
  return `${change.type}/${"roundId" in change ? change.roundId : getChangeTarget(change).id}`;
}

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

/**
 * Appends one user action to the outbox. A blocked change that the action repeats is replaced, and
 * its dependants move behind the action, to be pushed again.
 */
export function queueChanges(
  league: LeagueStorage,
  inputs: readonly ChangeInput[],
  services: ChangeServices,
): QueuedChange[] {
  const queue = league.outbox.getAll();
  const isConfirmed = (id: string): boolean => league.hasRecord(id);
  const blocked = findBlockedChanges(queue, isConfirmed);
  const inputKeys = new Set(inputs.map(getReplacementKey));
  const replaced = new Set(
    [...blocked.all].filter(({ change }) => inputKeys.has(getReplacementKey(change))),
  );
  const remaining = queue.filter((item) => !replaced.has(item));
  const stillBlocked = findBlockedChanges(remaining, isConfirmed).all;
  const dependants = [...blocked.all].filter(
    (item) => !replaced.has(item) && !stillBlocked.has(item),
  );

  const lastChangeIdByRecordId = new Map<string, string>();
  for (const item of queue) {
    if ("record" in item.change && !blocked.all.has(item)) {
      lastChangeIdByRecordId.set(item.change.record.id, item.change.changeId);
    }
  }
  const replacedBaseIds = new Map(
    [...replaced].map(({ change }) => [change.changeId, change.baseChangeId]),
  );

  function getBaseChangeId(input: ChangeInput): string | null {
    if (input.baseChangeId === undefined) {
      const { table, id } = getChangeTarget(input);
      return lastChangeIdByRecordId.get(id) ?? league.getTable(table).get(id)?.lastChangeId ?? null;
    }
    // The server never accepted a replaced change, so an edit of one takes that change's base.
    let baseId = input.baseChangeId;
    while (baseId !== null && replacedBaseIds.has(baseId)) {
      baseId = replacedBaseIds.get(baseId) ?? null;
    }
    return baseId;
  }

  const changes = inputs.map((input) => {
    const baseChangeId = getBaseChangeId(input);
    const change = completeChange({ ...input, baseChangeId }, league.leagueId, services);
    if ("record" in change) lastChangeIdByRecordId.set(change.record.id, change.changeId);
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
  for (const item of findBlockedChanges(queue, (id) => league.hasRecord(id)).all) {
    const { change } = item;
    const { id } = getChangeTarget(change);
    const parentId = change.type === "photo.add" ? change.record.matchId : id;
    if (change.changeId !== changeId && !discardedIds.has(parentId)) continue;
    discarded.push(item);
    if (!league.hasRecord(id)) discardedIds.add(id);
  }
  return discarded;
}
