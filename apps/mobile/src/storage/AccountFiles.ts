import type { FileStore, KeyValueStorage } from "@/services/types";

import { getKeySuffixes } from "./json";

const KEY_PREFIX = "file/";

export function getPhotoPath(photoId: string): string {
  return `photos/${photoId}.jpg`;
}

/**
 * The files that belong to one storage scope. All scopes share the document directory, so this
 * index keeps an account from uploading or erasing another account's files.
 */
export class AccountFiles {
  private readonly paths: Set<string>;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly files: FileStore,
    private readonly scope: string,
  ) {
    this.paths = new Set(getKeySuffixes(storage, KEY_PREFIX));
  }

  getDownloadPath(storageKey: string): string {
    return `media/${this.scope}/${storageKey}`;
  }

  getPaths(): string[] {
    return [...this.paths];
  }

  getUri(path: string): string | null {
    return this.paths.has(path) ? this.files.getUri(path) : null;
  }

  /** Call once the file at `path` is complete. */
  add(path: string): void {
    this.storage.set(KEY_PREFIX + path, "");
    this.paths.add(path);
  }

  remove(path: string): void {
    if (!this.paths.has(path)) return;
    if (this.files.exists(path)) this.files.remove(path);
    this.storage.remove(KEY_PREFIX + path);
    this.paths.delete(path);
  }
}
