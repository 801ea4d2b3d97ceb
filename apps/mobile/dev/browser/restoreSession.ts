import type { VerifyResponse } from "@palmares/api-schema";

import type { Services } from "@/services/types";
import { AccountManager } from "@/sync/AccountManager";

const RESTORED_TOKEN_KEY = "restoredToken";

/** Signs in once for each token, so that a later sign-out survives a reload. */
export async function restoreSession(services: Services, session: VerifyResponse): Promise<void> {
  if (localStorage.getItem(RESTORED_TOKEN_KEY) === session.token) return;
  const manager = new AccountManager(services);
  await manager.signIn(session);
  manager.getSession().engine.close();
  localStorage.setItem(RESTORED_TOKEN_KEY, session.token);
}
