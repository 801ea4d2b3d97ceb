import type { League } from "@palmares/api-schema";

import { AccountFiles } from "@/storage/AccountFiles";
import { getLeagueTable, getStoredLeagueIds } from "@/storage/LeagueStorage";
import { LOCAL_SCOPE, openScope } from "@/storage/scopes";

import { createLeagueChanges } from "./leagueChanges";
import { RecordStore } from "./RecordStore";
import type { SyncServices } from "./services";
import type { Session } from "./Session";

/** The id that local-only mode uses for `ownerId`, `loggedBy` and the owner's `userId`. */
export const LOCAL_USER_ID = "00000000-0000-4000-8000-000000000000";

/** Holds the target's scope during a move. It is erased together with the local copy. */
const MOVE_TARGET_KEY = "moveTarget";
const CHANGES_PER_ENTRY = 200;

export function findLocalLeague(services: SyncServices): League | undefined {
  const storage = services.openStorage(LOCAL_SCOPE);
  return getStoredLeagueIds(storage).flatMap((id) => getLeagueTable(storage, id).getAll())[0];
}

/**
 * Queues the local league in the outbox of `target`, then erases the local copy. It is synchronous,
 * so nothing is pushed before it ends and a run that a crash interrupted can start over.
 */
export function moveLocalLeague(services: SyncServices, target: Session): void {
  const storage = openScope(services, LOCAL_SCOPE);
  const files = new AccountFiles(storage, services.files, LOCAL_SCOPE);
  const local = new RecordStore({ storage, files, services, userId: LOCAL_USER_ID, isLocal: true });
  const moves = local.views.getState().map((view) => ({
    outbox: target.store.openLeague(view.records.league.id).outbox,
    changes: createLeagueChanges(view, services),
  }));
  storage.set(MOVE_TARGET_KEY, target.options.scope);
  try {
    for (const { outbox, changes } of moves) {
      outbox.clear();
      for (let index = 0; index < changes.length; index += CHANGES_PER_ENTRY) {
        outbox.append(changes.slice(index, index + CHANGES_PER_ENTRY));
      }
    }
    for (const path of files.getPaths()) target.files.add(path);
    storage.clearAll();
  } catch (error) {
    for (const { outbox } of moves) outbox.clear();
    storage.remove(MOVE_TARGET_KEY);
    throw error;
  }
  target.store.publish();
}

export function resumeInterruptedMove(services: SyncServices, target: Session): void {
  if (services.openStorage(LOCAL_SCOPE).getString(MOVE_TARGET_KEY) !== target.options.scope) return;
  try {
    moveLocalLeague(services, target);
  } catch {
    // Full storage must not stop the app from starting. The local league is intact.
  }
}
