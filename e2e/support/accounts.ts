import { randomUUID } from "node:crypto";

import { API_URL } from "./settings";
import { type ApiSession, signIn } from "../../apps/mobile/dev/demo/apiClient";

/** An address that no other test uses. */
export function createEmail(displayName: string): string {
  const localPart = displayName.toLowerCase().replace(/[^a-z]/g, "");
  return `${localPart}.${randomUUID().slice(0, 8)}@example.com`;
}

export function createAccount(displayName: string): Promise<ApiSession> {
  return signIn(API_URL, { email: createEmail(displayName), displayName });
}
