import type { Photo } from "@palmares/api-schema";

import type { FileStore, KeyValueStorage } from "@/services/types";

import { getKeySuffixes } from "./json";

const KEY_PREFIX = "file/";
const DOWNLOAD_DIRECTORY = "media/";
const MAX_DOWNLOAD_COUNT = 500;

export function getPhotoPath(photoId: string): string {
  return `photos/${photoId}.jpg`;
}

/**
 * The files that belong to one storage scope. All scopes share the document directory, so this
 * index keeps an account from uploading or erasing another account's files.
 */
export class AccountFiles {
  private readonly paths: Set<string>;
  private isErased = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly files: FileStore,
    private readonly scope: string,
  ) {
    this.paths = new Set(getKeySuffixes(storage, KEY_PREFIX));
  }

  getDownloadPath(storageKey: string): string {
    return `${DOWNLOAD_DIRECTORY}${this.scope}/${storageKey}`;
  }

  getPaths(): string[] {
    return [...this.paths];
  }

  getUri(path: string): string | null {
    return this.paths.has(path) ? this.files.getUri(path) : null;
  }

  /** Call once the file at `path` is complete. */
  add(path: string): void {
    this.register(path, "");
  }

  /** Like `add`, and evicts the oldest downloads beyond `MAX_DOWNLOAD_COUNT`. */
  addDownload(path: string, timeMs: number): void {
    const others = this.getPaths().filter((other) => other.startsWith(DOWNLOAD_DIRECTORY));
    if (others.length >= MAX_DOWNLOAD_COUNT) {
      const newestFirst = others
        .map((other) => ({ other, timeMs: Number(this.storage.getString(KEY_PREFIX + other)) }))
        .sort((left, right) => right.timeMs - left.timeMs);
      for (const { other } of newestFirst.slice(MAX_DOWNLOAD_COUNT - 1)) {
        if (other !== path) this.remove(other);
      }
    }
    this.register(path, String(timeMs));
  }

  remove(path: string): void {
    if (!this.paths.has(path)) return;
    this.files.remove(path);
    this.storage.remove(KEY_PREFIX + path);
    this.paths.delete(path);
  }

  /** Removes the picked file and the downloaded one. */
  removePhoto({ id, storageKey }: Photo): void {
    this.remove(getPhotoPath(id));
    if (storageKey !== null) this.remove(this.getDownloadPath(storageKey));
  }

  /** Removes every file, and any that a copy or download in progress completes later. */
  erase(): void {
    this.isErased = true;
    for (const path of this.getPaths()) this.remove(path);
  }

  private register(path: string, value: string): void {
    if (this.isErased) {
      this.files.remove(path);
      throw new Error(`Cannot add ${path}: scope ${this.scope} is erased`);
    }
    this.storage.set(KEY_PREFIX + path, value);
    this.paths.add(path);
  }
}
