import type { KeyValueStorage, Services } from "@/services/types";

// MMKV's web version uses localStorage, whose 5 MB quota is too small for a large league.

const STORE_NAME = "entries";

interface Entry {
  scope: string;
  key: string;
  value: string;
}

function awaitRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function createScopeStorage(
  database: IDBDatabase,
  scope: string,
  entries: Entry[],
): KeyValueStorage {
  const values = new Map(entries.map(({ key, value }) => [key, value]));

  function commitWrite(write: (store: IDBObjectStore) => void): void {
    const transaction = database.transaction(STORE_NAME, "readwrite");
    write(transaction.objectStore(STORE_NAME));
    transaction.commit();
  }

  function removeKey(key: string): void {
    if (values.delete(key)) commitWrite((store) => store.delete([scope, key]));
  }

  return {
    getString: (key) => values.get(key),
    getAllKeys: () => [...values.keys()],
    set(key, value) {
      commitWrite((store) => store.put({ scope, key, value }));
      values.set(key, value);
    },
    remove: removeKey,
    clearAll: () => [...values.keys()].forEach(removeKey),
  };
}

/** Reads from memory, and writes through to IndexedDB. */
export async function loadBrowserStorage(): Promise<Services["openStorage"]> {
  const request = indexedDB.open("palmares");
  request.onupgradeneeded = () =>
    request.result.createObjectStore(STORE_NAME, { keyPath: ["scope", "key"] });
  const database = await awaitRequest(request);
  const entries = await awaitRequest<Entry[]>(
    database.transaction(STORE_NAME).objectStore(STORE_NAME).getAll(),
  );
  const storageByScope = new Map<string, KeyValueStorage>();

  return (scope) => {
    const storage =
      storageByScope.get(scope) ??
      createScopeStorage(
        database,
        scope,
        entries.filter((entry) => entry.scope === scope),
      );
    storageByScope.set(scope, storage);
    return storage;
  };
}
