import { v5 as createNameUuid } from "uuid";

import type { KeyValueStorage, Services } from "@/services/types";

import { readJson, writeJson } from "./json";

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = "formatVersion";
const USER_IDS_KEY = "userIds";

/** Holds which account is active. */
export const DEVICE_SCOPE = "device";
/** Holds the league of local-only mode. */
export const LOCAL_SCOPE = "local";
/** Active while nobody is signed in. It holds no league. */
export const SIGNED_OUT_SCOPE = "signedOut";

/** The scope names a file on the device, so it holds a hash of `email` and not the address. */
export function getAccountScope(email: string): string {
  return `account-${createNameUuid(`mailto:${email}`, createNameUuid.URL)}`;
}

/** An email gets a new user id when its account was deleted, or was lost in a server restore. */
export function readUserIds(storage: KeyValueStorage): string[] {
  return readJson<string[]>(storage, USER_IDS_KEY) ?? [];
}

export function addUserId(storage: KeyValueStorage, userId: string): void {
  const userIds = readUserIds(storage);
  if (!userIds.includes(userId)) writeJson(storage, USER_IDS_KEY, [...userIds, userId]);
}

export function openScope(services: Pick<Services, "openStorage">, scope: string): KeyValueStorage {
  const storage = services.openStorage(scope);
  const version = storage.getString(FORMAT_VERSION_KEY);
  if (version === undefined) {
    storage.set(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
  } else if (Number(version) > FORMAT_VERSION) {
    throw new Error(`Storage format must be at most ${FORMAT_VERSION}, got ${version} in ${scope}`);
  }
  return storage;
}
