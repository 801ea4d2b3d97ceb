import type { KeyValueStorage } from "@/services/types";

import { readJson, writeJson } from "./json";

const PAGE_SIZE = 25;

/**
 * Records in insertion order, stored as JSON pages so that a write does not grow with the table.
 * Pages are written in ascending and removed in descending order, so a crash leaves no gap.
 */
export class PagedTable<Row extends { id: string }> {
  private rows: Row[] = [];
  private indexById = new Map<string, number>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {
    for (let pageIndex = 0; ; pageIndex++) {
      const page = readJson<Row[]>(storage, keyPrefix + pageIndex);
      if (!page) break;
      for (const row of page) this.indexById.set(row.id, this.rows.push(row) - 1);
    }
  }

  /** The array is replaced, never mutated, when a row changes. */
  getAll(): readonly Row[] {
    return this.rows;
  }

  get(id: string): Row | undefined {
    const index = this.indexById.get(id);
    return index === undefined ? undefined : this.rows[index];
  }

  /** The row's index in `getAll()`. */
  getIndex(id: string): number | undefined {
    return this.indexById.get(id);
  }

  /** A lookup that later writes do not affect. It copies nothing, since a row keeps its index. */
  createLookup(): (id: string) => Row | undefined {
    const { rows, indexById } = this;
    return (id) => rows[indexById.get(id) ?? rows.length];
  }

  /** Inserts or replaces `changedRows`. If a write throws, memory is left as it was. */
  put(changedRows: readonly Row[]): void {
    if (changedRows.length === 0) return;
    const rows = this.rows.slice();
    const addedIndexById = new Map<string, number>();
    const pageIndexes = new Set<number>();
    for (const row of changedRows) {
      const index = this.indexById.get(row.id) ?? addedIndexById.get(row.id) ?? rows.length;
      if (index === rows.length) addedIndexById.set(row.id, index);
      rows[index] = row;
      pageIndexes.add(Math.floor(index / PAGE_SIZE));
    }
    for (const pageIndex of [...pageIndexes].sort((left, right) => left - right)) {
      const page = rows.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE);
      writeJson(this.storage, this.keyPrefix + pageIndex, page);
    }
    this.rows = rows;
    addedIndexById.forEach((index, id) => this.indexById.set(id, index));
  }

  clear(): void {
    const pageCount = Math.ceil(this.rows.length / PAGE_SIZE);
    for (let pageIndex = pageCount - 1; pageIndex >= 0; pageIndex--) {
      this.storage.remove(this.keyPrefix + pageIndex);
    }
    this.rows = [];
    this.indexById = new Map();
  }
}
