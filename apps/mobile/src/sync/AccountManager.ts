import type { User, VerifyResponse } from "@palmares/api-schema";
import { createStore, type StoreApi } from "zustand/vanilla";

import { unwrapResponse } from "@/api/client";
import type { KeyValueStorage } from "@/services/types";
import { readJson, writeJson } from "@/storage/json";
import {
  addUserId,
  DEVICE_SCOPE,
  getAccountScope,
  LOCAL_SCOPE,
  openScope,
  SIGNED_OUT_SCOPE,
} from "@/storage/scopes";

import {
  findLocalLeague,
  LOCAL_USER_ID,
  moveLocalLeague,
  resumeInterruptedMove,
} from "./localLeague";
import type { SyncServices } from "./services";
import { Session, type SessionOptions } from "./Session";

/** `expired`: the server refused the token. The account's data stays usable on the device. */
export type Account =
  { status: "signedOut" | "local"; user: null } | { status: "signedIn" | "expired"; user: User };

interface AccountState {
  account: Account;
  session: Session;
  /** The name of the local-only league, while another scope is active. */
  localLeagueName: string | null;
}

const ACCOUNT_KEY = "account";
const SIGNED_OUT: Account = { status: "signedOut", user: null };

/** Owns which account is active, and that account's session. */
export class AccountManager {
  readonly state: StoreApi<AccountState>;
  private readonly storage: KeyValueStorage;

  constructor(private readonly services: SyncServices) {
    this.storage = openScope(services, DEVICE_SCOPE);
    const account = readJson<Account>(this.storage, ACCOUNT_KEY) ?? SIGNED_OUT;
    this.state = createStore(() => this.openAccount(account));
  }

  getSession(): Session {
    return this.state.getState().session;
  }

  startLocalMode = (): void => this.switchAccount({ status: "local", user: null });

  signIn = async ({ token, user }: VerifyResponse): Promise<void> => {
    // The stored account must never be `signedIn` while the keychain holds another user's token.
    this.expireSession(this.getSession());
    await this.services.tokenStore.write(token);
    addUserId(openScope(this.services, getAccountScope(user.authId)), user.id);
    this.switchAccount({ status: "signedIn", user });
  };

  updateUser = (user: User): void => {
    const { account } = this.state.getState();
    if (account.user?.id !== user.id) return;
    const updated = { status: account.status, user } as Account;
    writeJson(this.storage, ACCOUNT_KEY, updated);
    this.state.setState({ account: updated });
  };

  /** The account's records and pending changes stay on the device for its next sign-in. */
  signOut = async (): Promise<void> => {
    const { account, session } = this.state.getState();
    // The session reads its token now, before the keychain is cleared.
    await session.options.credentials.getToken().catch(() => null);
    this.switchAccount(SIGNED_OUT);
    if (account.status === "signedIn") {
      // With no connection the server's session is left to expire.
      session.api.POST("/auth/sign-out").catch(() => undefined);
    }
    await this.services.tokenStore.clear();
  };

  /** Deletes the account on the server, and then the device's copy of it. */
  deleteAccount = async (): Promise<void> => {
    const { api, files, storage, engine } = this.getSession();
    // Matches in the outbox belong to the leagues, which outlive the account.
    await engine.syncNow();
    // A running engine would take the revoked token for an expired session.
    engine.stop();
    try {
      await unwrapResponse(api.DELETE("/me"));
    } catch (error) {
      engine.start();
      throw error;
    }
    engine.close();
    files.erase();
    storage.clearAll();
    this.switchAccount(SIGNED_OUT);
    await this.services.tokenStore.clear();
  };

  moveLocalLeague = (): void => {
    const { account, session } = this.state.getState();
    if (!account.user) throw new Error(`moveLocalLeague needs a user, got ${account.status}`);
    moveLocalLeague(this.services, session);
    this.state.setState({ localLeagueName: null });
    session.engine.requestSync();
  };

  discardLeague = (leagueId: string): void => {
    const { store, engine } = this.getSession();
    store.discardLeague(leagueId);
    engine.requestSync();
  };

  private switchAccount(account: Account): void {
    writeJson(this.storage, ACCOUNT_KEY, account);
    const previous = this.getSession();
    previous.engine.close();
    this.state.setState(this.openAccount(account, previous));
  }

  private expireSession(session: Session): void {
    const { account } = this.state.getState();
    if (session !== this.getSession() || account.status !== "signedIn") return;
    this.switchAccount({ status: "expired", user: account.user });
  }

  private openAccount(account: Account, previous?: Session): AccountState {
    const isLocal = account.status === "local";
    const isSignedIn = account.status === "signedIn";
    const anonymousScope = isLocal ? LOCAL_SCOPE : SIGNED_OUT_SCOPE;
    // The keychain outlives an uninstall, so its token counts only while storage says `signedIn`.
    let token: string | null = null;
    const getToken = async (): Promise<string | null> => {
      if (!isSignedIn || token !== null || session !== this.getSession()) return token;
      const storedToken = await this.services.tokenStore.read();
      // A sign-in during the read may have stored another user's token.
      if (session !== this.getSession()) return token;
      token = storedToken;
      if (token === null) this.expireSession(session);
      return token;
    };
    const options: SessionOptions = {
      scope: account.user ? getAccountScope(account.user.authId) : anonymousScope,
      userId: account.user?.id ?? LOCAL_USER_ID,
      isLocal,
      isSyncEnabled: isSignedIn,
      credentials: { getToken, onUnauthorized: () => this.expireSession(session) },
    };
    const session: Session = new Session(this.services, options, previous);
    resumeInterruptedMove(this.services, session);
    const localLeagueName = isLocal ? null : (findLocalLeague(this.services)?.name ?? null);
    return { account, session, localLeagueName };
  }
}
