import type { User } from "@palmares/api-schema";

/** What Playwright may set on `globalThis.palmaresSettings` before the bundle runs. */
export interface BrowserSettings {
  apiUrl?: string;
  /** The system text size that the app is told, where 1 is the default. */
  fontScale?: number;
  deniedPermissions?: ("camera" | "library" | "notifications")[];
  /** Stored on the first load only, so that a sign-out survives a reload. */
  session?: { token: string; user: User };
}

declare global {
  var palmaresSettings: BrowserSettings | undefined;
}
