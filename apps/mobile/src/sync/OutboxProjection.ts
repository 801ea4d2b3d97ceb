import type { LeagueStorage } from "@/storage/LeagueStorage";
import type { QueuedChange } from "@/storage/Outbox";
import { TABLE_NAMES } from "@/storage/records";

import { findBlockedChanges } from "./blockedChanges";
import { getChangeTarget } from "./changes";
import { Overlay } from "./Overlay";
import type { DeviceMatch, UnsyncedChange } from "./viewTypes";

/**
 * A league's outbox applied to its confirmed records. Appended changes are applied on their own, so
 * that each batch of a large import does not apply all the batches before it again.
 */
export class OutboxProjection {
  readonly overlay: Overlay;
  readonly rejectedMatchById = new Map<string, DeviceMatch>();
  readonly countByState = { pending: 0, rejected: 0, blocked: 0 };
  unsyncedChanges: readonly UnsyncedChange[] = [];
  private queue: readonly QueuedChange[] = [];
  private readonly inputs: unknown[];

  constructor(
    private readonly league: LeagueStorage,
    private readonly account: { userId: string; isLocal: boolean },
  ) {
    this.overlay = new Overlay(league, account.userId);
    this.inputs = this.getInputs();
  }

  /** Whether nothing has changed since `extend`, other than changes being appended. */
  canExtend(): boolean {
    const queue = this.league.outbox.getAll();
    return (
      this.getInputs().every((input, index) => input === this.inputs[index]) &&
      this.queue.every((item, index) => item === queue[index])
    );
  }

  extend(): void {
    const queue = this.league.outbox.getAll();
    if (queue.length === this.queue.length) return;
    const blocked = findBlockedChanges(queue, this.league).all;
    const appended = queue.slice(this.queue.length).map((item): UnsyncedChange => {
      const { change, rejectionCode = null } = item;
      const blockedState = rejectionCode ? "rejected" : "blocked";
      return { change, rejectionCode, state: blocked.has(item) ? blockedState : "pending" };
    });
    for (const item of appended) this.apply(item);
    this.unsyncedChanges = this.unsyncedChanges.concat(appended);
    this.queue = queue;
  }

  private apply({ change, state }: UnsyncedChange): void {
    const { overlay, rejectedMatchById } = this;
    this.countByState[state] += 1;
    if (state === "pending") {
      overlay.apply(change, this.account.isLocal ? "local" : "pending");
      if (change.type === "match.save") rejectedMatchById.delete(change.record.id);
    } else if (this.league.getState().readOnlyReason) {
      // A read-only league shows every unsynced change, so that an export includes them.
      overlay.apply(change, "rejected");
    } else if (change.type === "match.save") {
      rejectedMatchById.set(change.record.id, overlay.preview(change, "rejected") as DeviceMatch);
    } else if (!overlay.get(getChangeTarget(change))) {
      // A rejected new guest, game or photo stays visible, since a kept match refers to it.
      overlay.apply(change, "rejected");
    }
  }

  private getInputs(): unknown[] {
    const tables = TABLE_NAMES.map((name) => this.league.getTable(name).getAll());
    return [this.league.getState().readOnlyReason, ...tables];
  }
}
