import type { Services } from "@/services/types";

/** Settings of this device, shared by every account on it. */
export interface Preferences {
  language: "system" | "en" | "es";
  isNotificationsEnabled: boolean;
}

type StorageServices = Pick<Services, "openStorage">;

const SCOPE = "preferences";
const KEY = "values";
const DEFAULT_PREFERENCES: Preferences = { language: "system", isNotificationsEnabled: true };

export function readPreferences(services: StorageServices): Preferences {
  const stored = services.openStorage(SCOPE).getString(KEY) ?? "{}";
  return { ...DEFAULT_PREFERENCES, ...(JSON.parse(stored) as Partial<Preferences>) };
}

export function updatePreferences(services: StorageServices, update: Partial<Preferences>): void {
  const preferences = { ...readPreferences(services), ...update };
  services.openStorage(SCOPE).set(KEY, JSON.stringify(preferences));
}
