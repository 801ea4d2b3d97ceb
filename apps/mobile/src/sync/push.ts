import type { Change, ChangeResult, PushResponse } from "@palmares/api-schema";

import { ApiError } from "@/api/ApiError";
import { type ApiClient, unwrapResponse } from "@/api/client";
import type { LeagueStorage } from "@/storage/LeagueStorage";
import type { QueuedChange } from "@/storage/Outbox";

import { findBlockedChanges } from "./blockedChanges";
import { getReplacementKey } from "./changes";
import { confirmRecords, createRecordSet } from "./confirmRecords";

const MAX_CHANGE_COUNT = 200;
/** The server's limit is 2 MB. This leaves room for the envelope. */
const MAX_BATCH_BYTES = 1_900_000;
/** A UTF-16 code unit takes at most three bytes in UTF-8. */
const MAX_BYTES_PER_CODE_UNIT = 3;

/** The next changes to push, in order. Empty when the league has nothing that can be pushed. */
export function selectBatch(league: LeagueStorage): Change[] {
  const { readOnlyReason, isDiscarded } = league.getState();
  if (readOnlyReason || isDiscarded) return [];
  const queue = league.outbox.getAll();
  const blocked = findBlockedChanges(queue, league);
  const batch: Change[] = [];
  let byteCount = 0;
  for (const item of queue) {
    if (blocked.all.has(item)) continue;
    byteCount += JSON.stringify(item.change).length * MAX_BYTES_PER_CODE_UNIT;
    if (batch.length > 0 && byteCount > MAX_BATCH_BYTES) break;
    if (batch.push(item.change) === MAX_CHANGE_COUNT) break;
  }
  return batch;
}

/**
 * Pushes a prefix of `changes`. When the server refuses the request as a whole, the batch is halved
 * until the change at fault is alone, and that change is reported as rejected.
 */
export async function sendBatch(api: ApiClient, changes: Change[]): Promise<PushResponse> {
  try {
    const response = await unwrapResponse(api.POST("/sync/push", { body: { changes } }));
    // A change with no result would be pushed again at once, without end.
    if (changes.some(({ changeId }, index) => response.results[index]?.changeId !== changeId)) {
      throw new Error(`Push results do not match the ${changes.length} changes sent`);
    }
    return response;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const { code } = error;
    if (code !== "invalid_request" && code !== "body_too_large") throw error;
    if (changes.length > 1) return sendBatch(api, changes.slice(0, Math.floor(changes.length / 2)));
    return {
      results: changes.map(({ changeId }) => ({
        changeId,
        status: "rejected",
        code,
        warningCode: null,
      })),
      records: createRecordSet(),
    };
  }
}

/** The head of the outbox, up to the last change that has a result. Nothing after it is affected. */
function getAnsweredHead(
  league: LeagueStorage,
  resultById: ReadonlyMap<string, ChangeResult>,
): QueuedChange[] {
  const queue = league.outbox.getAll();
  const blocked = findBlockedChanges(queue, league).all;
  const unseenIds = new Set(resultById.keys());
  const head: QueuedChange[] = [];
  for (const item of queue) {
    if (unseenIds.size === 0) break;
    // A blocked copy of a change may precede the copy that was sent.
    if (!blocked.has(item)) unseenIds.delete(item.change.changeId);
    head.push(item);
  }
  return head;
}

function storeWarnings(
  league: LeagueStorage,
  queue: readonly QueuedChange[],
  resultById: ReadonlyMap<string, ChangeResult>,
): void {
  const added = queue.flatMap(({ change }) => {
    const code = resultById.get(change.changeId)?.warningCode;
    return code && change.type === "match.save" ? { matchId: change.record.id, code } : [];
  });
  if (added.length === 0) return;
  const kept = league
    .getState()
    .warnings.filter((warning) => !added.some(({ matchId }) => matchId === warning.matchId));
  league.updateState({ warnings: [...kept, ...added] });
}

/**
 * A restored server answers with versions that `confirmRecords` ignores. Without its `deletedAt`,
 * the recovery that follows would undo a deletion or restore that this push has just made.
 */
function confirmDeletions(
  league: LeagueStorage,
  queue: readonly QueuedChange[],
  { records }: PushResponse,
): void {
  const table = league.getTable("matches");
  const matchIds = new Set(
    queue.flatMap(({ change }) =>
      change.type === "match.delete" || change.type === "match.restore" ? change.matchId : [],
    ),
  );
  table.put(
    records.matches.flatMap(({ id, deletedAt }) => {
      const stored = matchIds.has(id) ? table.get(id) : undefined;
      return stored && stored.deletedAt !== deletedAt ? { ...stored, deletedAt } : [];
    }),
  );
}

/** Stores the confirmed records first, so that a crash before the outbox changes loses nothing. */
export function applyPushResponse(league: LeagueStorage, response: PushResponse): void {
  const resultById = new Map(response.results.map((result) => [result.changeId, result]));
  const queue = getAnsweredHead(league, resultById);
  const marked = queue.map((item): QueuedChange => {
    const result = resultById.get(item.change.changeId);
    if (result?.status !== "rejected") return item;
    return { change: item.change, rejectionCode: result.code ?? "invalid_record" };
  });
  const blocked = findBlockedChanges(marked, league);

  const replacements = new Map<QueuedChange, QueuedChange | null>();
  const blockedByKey = new Map<string, QueuedChange[]>();
  queue.forEach((item, index) => {
    const markedItem = marked[index] ?? item;
    if (blocked.all.has(markedItem)) {
      // A dependant carries no rejection of its own, so it is pushed again once it is unblocked.
      if (markedItem !== item && !blocked.dependants.has(markedItem))
        replacements.set(item, markedItem);
      const key = getReplacementKey(item.change);
      blockedByKey.set(key, [...(blockedByKey.get(key) ?? []), item]);
    } else if (resultById.has(item.change.changeId)) {
      const superseded = blockedByKey.get(getReplacementKey(item.change)) ?? [];
      for (const settled of [...superseded, item]) replacements.set(settled, null);
    }
  });

  confirmRecords(league, response.records);
  confirmDeletions(league, queue, response);
  storeWarnings(league, queue, resultById);
  league.outbox.replace(replacements);
}
