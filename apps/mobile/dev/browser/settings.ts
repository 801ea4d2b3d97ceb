import type { VerifyResponse } from "@palmares/api-schema";

/** What Playwright may set on `globalThis.palmaresSettings` before the bundle runs. */
export interface BrowserSettings {
  apiUrl?: string;
  /** The system text size that the app is told, where 1 is the default. */
  fontScale?: number;
  deniedPermissions?: ("camera" | "library" | "notifications")[];
  session?: VerifyResponse;
}

declare global {
  var palmaresSettings: BrowserSettings | undefined;
}
