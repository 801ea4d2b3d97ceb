import type { FileStore, KeyValueStorage, TokenStore } from "@/services/types";

export function createFakeStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getString: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
    getAllKeys: () => [...values.keys()],
    clearAll: () => values.clear(),
  };
}

export function createFakeTokenStore(): TokenStore {
  let storedToken: string | null = null;
  return {
    read: async () => storedToken,
    async write(token) {
      storedToken = token;
    },
    async clear() {
      storedToken = null;
    },
  };
}

/** A file's content is the URI or URL that it came from. */
export function createFakeFileStore() {
  const contents = new Map<string, string>();
  return {
    contents,
    importFile: async (sourceUri, path) => void contents.set(path, sourceUri),
    download: async (url, _headers, path) => void contents.set(path, url),
    getUri: (path) => `file:///documents/${path}`,
    async getBlob(path) {
      const content = contents.get(path);
      if (content === undefined) throw new Error(`No file at path ${path}`);
      return new Blob([content], { type: "image/jpeg" });
    },
    remove: (path) => void contents.delete(path),
  } satisfies FileStore & { contents: unknown };
}
