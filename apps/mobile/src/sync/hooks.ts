import { useCallback, useMemo, useSyncExternalStore } from "react";
import { useStore } from "zustand";

import type { KeyValueStorage } from "@/services/types";

import type { Account, AccountManager } from "./AccountManager";
import { useAccountManager, useSession } from "./AccountProvider";
import type { Session } from "./Session";
import type { SyncStatus } from "./syncStatus";
import type { LeagueView } from "./viewTypes";

export function useAccount(): Account {
  return useStore(useAccountManager().state, (state) => state.account);
}

/** The id in this user's `ownerId`, `loggedBy` and `userId` fields, in local-only mode too. */
export function useUserId(): string {
  return useSession().options.userId;
}

export function useAccountActions(): Omit<AccountManager, "state" | "getSession"> {
  return useAccountManager();
}

export function useLocalLeagueName(): string | null {
  return useStore(useAccountManager().state, (state) => state.localLeagueName);
}

/** The active account's storage. docs/sync.md lists the keys that are taken. */
export function useAccountStorage(): KeyValueStorage {
  return useSession().storage;
}

/** Oldest league first. */
export function useLeagues(): readonly LeagueView[] {
  return useStore(useSession().store.views);
}

export function useLeagueView(leagueId: string | undefined): LeagueView | undefined {
  return useStore(useSession().store.views, (views) =>
    views.find((view) => view.records.league.id === leagueId),
  );
}

/** For event handlers that need the view as it is right after a save. */
export function useGetLeagueView(): (leagueId: string) => LeagueView | undefined {
  const { store } = useSession();
  return useCallback((leagueId) => store.getView(leagueId), [store]);
}

export function useSaveChanges(): Session["saveChanges"] {
  return useSession().saveChanges;
}

export function usePhotoActions(): Pick<
  Session,
  "storePhotos" | "discardPhotos" | "getPhotoUri" | "addPhotos" | "removePhoto"
> {
  return useSession();
}

export function useSyncStatus(): SyncStatus {
  const { engine } = useSession();
  const subscribe = useCallback(
    (listener: () => void) => {
      engine.on("status", listener);
      return () => void engine.off("status", listener);
    },
    [engine],
  );
  return useSyncExternalStore(subscribe, () => engine.getStatus());
}

interface SyncActions {
  /** Never rejects: `useSyncStatus` holds the outcome. */
  syncNow(): Promise<void>;
  /** Sends every rejected change and failed photo again. */
  retry(): Promise<void>;
  discardChange(leagueId: string, changeId: string): void;
  dismissWarning(leagueId: string, matchId: string): void;
}

export function useSyncActions(): SyncActions {
  const { engine, store } = useSession();
  return useMemo(
    () => ({
      syncNow: () => engine.syncNow(),
      retry: () => engine.retry(),
      discardChange(leagueId, changeId) {
        store.discardChange(leagueId, changeId);
        engine.requestSync();
      },
      dismissWarning: (leagueId, matchId) => store.dismissWarning(leagueId, matchId),
    }),
    [engine, store],
  );
}
