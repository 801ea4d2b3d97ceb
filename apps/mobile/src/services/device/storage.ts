import { createMMKV } from "react-native-mmkv";

import type { KeyValueStorage } from "../types";

// Each `createMMKV` call adds AppState listeners, which Hermes may never release.
const storageByScope = new Map<string, KeyValueStorage>();

export function openStorage(scope: string): KeyValueStorage {
  // By default MMKV discards a whole file that fails its checksum, and the outbox with it.
  const storage =
    storageByScope.get(scope) ?? createMMKV({ id: scope, recoveryStrategy: "recover-on-error" });
  storageByScope.set(scope, storage);
  return storage;
}
