import type { Change, ErrorCode } from "@palmares/api-schema";

import type { KeyValueStorage } from "@/services/types";

import { getKeySuffixes, readJson, writeJson } from "./json";

export interface QueuedChange {
  change: Change;
  rejectionCode?: ErrorCode;
}

interface Entry {
  sequence: number;
  items: readonly QueuedChange[];
}

/** The durable queue of one league. One user action is one entry, stored under one key. */
export class Outbox {
  private entries: Entry[];
  private items: readonly QueuedChange[] | null = null;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {
    this.entries = getKeySuffixes(storage, keyPrefix)
      .map(Number)
      .sort((left, right) => left - right)
      .map((sequence) => ({
        sequence,
        items: readJson<QueuedChange[]>(storage, keyPrefix + sequence) ?? [],
      }));
  }

  /** In push order. The array is replaced, never mutated, when the queue changes. */
  getAll(): readonly QueuedChange[] {
    this.items ??= this.entries.flatMap((entry) => entry.items);
    return this.items;
  }

  append(changes: readonly Change[]): void {
    const sequence = (this.entries[this.entries.length - 1]?.sequence ?? 0) + 1;
    this.entries.push(this.createEntry(sequence, changes));
  }

  prepend(changes: readonly Change[]): void {
    const sequence = (this.entries[0]?.sequence ?? 0) - 1;
    this.entries.unshift(this.createEntry(sequence, changes));
  }

  /** Replaces each key of `replacements` with its value, or removes it if the value is null. */
  replace(replacements: ReadonlyMap<QueuedChange, QueuedChange | null>): void {
    let remainingCount = replacements.size;
    for (const entry of this.entries) {
      // A push settles the head of the queue, so it need not visit the rest.
      if (remainingCount === 0) break;
      const replacedCount = entry.items.filter((item) => replacements.has(item)).length;
      if (replacedCount === 0) continue;
      remainingCount -= replacedCount;
      const items = entry.items.flatMap((item) =>
        replacements.has(item) ? (replacements.get(item) ?? []) : item,
      );
      const key = this.keyPrefix + entry.sequence;
      if (items.length === 0) this.storage.remove(key);
      else writeJson(this.storage, key, items);
      entry.items = items;
      this.items = null;
    }
    this.entries = this.entries.filter((entry) => entry.items.length > 0);
  }

  remove(items: readonly QueuedChange[]): void {
    this.replace(new Map(items.map((item) => [item, null])));
  }

  clearRejections(): void {
    const rejected = this.getAll().filter((item) => item.rejectionCode);
    this.replace(new Map(rejected.map((item) => [item, { change: item.change }])));
  }

  clear(): void {
    this.remove(this.getAll());
  }

  private createEntry(sequence: number, changes: readonly Change[]): Entry {
    const items = changes.map((change) => ({ change }));
    writeJson(this.storage, this.keyPrefix + sequence, items);
    this.items = null;
    return { sequence, items };
  }
}
