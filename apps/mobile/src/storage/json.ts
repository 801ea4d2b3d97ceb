import type { KeyValueStorage } from "@/services/types";

export function readJson<Value>(storage: KeyValueStorage, key: string): Value | undefined {
  const text = storage.getString(key);
  return text === undefined ? undefined : (JSON.parse(text) as Value);
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): void {
  storage.set(key, JSON.stringify(value));
}

/** Returns what follows `prefix` in each key that starts with it. */
export function getKeySuffixes(storage: KeyValueStorage, prefix: string): string[] {
  return storage
    .getAllKeys()
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length));
}
