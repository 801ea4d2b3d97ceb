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

  /** Replaces each item with the result of `transform`, and removes those for which it is null. */
  update(transform: (item: QueuedChange) => QueuedChange | null): void {
    for (const entry of this.entries) {
      const results = entry.items.map(transform);
      if (results.every((result, index) => result === entry.items[index])) continue;
      const items = results.filter((result) => result !== null);
      const key = this.keyPrefix + entry.sequence;
      if (items.length === 0) this.storage.remove(key);
      else writeJson(this.storage, key, items);
      entry.items = items;
      this.items = null;
    }
    this.entries = this.entries.filter((entry) => entry.items.length > 0);
  }

  clear(): void {
    this.update(() => null);
  }

  private createEntry(sequence: number, changes: readonly Change[]): Entry {
    const items = changes.map((change) => ({ change }));
    writeJson(this.storage, this.keyPrefix + sequence, items);
    this.items = null;
    return { sequence, items };
  }
}
