import type { LeagueRemoval, PullResponse, RecordSet } from "@palmares/api-schema";

import type { KeyValueStorage } from "@/services/types";
import type { AccountFiles } from "@/storage/AccountFiles";
import type { LeagueStorage } from "@/storage/LeagueStorage";

import { confirmRecords, groupByLeague } from "./confirmRecords";
import type { ChangeServices } from "./queueChanges";
import type { RecordStore } from "./RecordStore";
import { queueLostRecords } from "./recovery";
import { getUnsentPhotos } from "./uploads";

const CURSOR_KEY = "cursor";

export interface PullContext {
  storage: KeyValueStorage;
  store: RecordStore;
  files: AccountFiles;
  services: ChangeServices;
  userId: string;
}

export function readCursor(storage: KeyValueStorage): string | undefined {
  return storage.getString(CURSOR_KEY);
}

/** The cursor lacks a league that was pushed and never pulled, so a pull names these as well. */
export function getHeldLeagueIds(store: RecordStore): string[] {
  return store
    .getLeagues()
    .filter(isHeld)
    .map(({ leagueId }) => leagueId);
}

/** Whether the server has confirmed the league and has not yet reported its removal. */
function isHeld(league: LeagueStorage): boolean {
  return league.getState().readOnlyReason === null && league.hasRecord(league.leagueId);
}

function applyRecords(
  league: LeagueStorage,
  records: RecordSet,
  isReset: boolean,
  context: PullContext,
): void {
  const { readOnlyReason, isDiscarded } = league.getState();
  // A restored server's versions cannot be compared with the stored ones, so its records win.
  const isRestored = isReset || readOnlyReason === "unknown";
  if (isRestored) {
    if (!isDiscarded) queueLostRecords(league, records, context);
    league.clearTables();
  }
  for (const photo of records.photos) {
    // The stored record still has the `storageKey` under which the photo was downloaded.
    if (photo.deletedAt)
      context.files.removePhoto(league.getTable("photos").get(photo.id) ?? photo);
  }
  confirmRecords(league, records);
  if (isRestored || readOnlyReason) league.outbox.clearRejections();
  if (readOnlyReason || isDiscarded) {
    league.updateState({ readOnlyReason: null, isDiscarded: false });
  }
}

function applyRemoval({ leagueId, reason }: LeagueRemoval, { store }: PullContext): void {
  const league = store.findLeague(leagueId);
  if (!league) return;
  const view = store.getView(leagueId);
  const hasUnsyncedData =
    league.outbox.getAll().length > 0 || (view !== undefined && getUnsentPhotos(view).length > 0);
  const isDiscarded = league.getState().isDiscarded || (reason !== "unknown" && !hasUnsyncedData);
  league.updateState({ readOnlyReason: reason, isDiscarded });
}

/** After a restore, a confirmed league that the server did not send is one that it has lost. */
function findLostLeagues(store: RecordStore, sentIds: ReadonlySet<string>): LeagueRemoval[] {
  return store
    .getLeagues()
    .filter((league) => !sentIds.has(league.leagueId) && league.hasRecord(league.leagueId))
    .map(({ leagueId }) => ({ leagueId, reason: "unknown" }));
}

/** A user who was removed and rejoined between two pages is still a member. */
function getFinalRemovals(pages: readonly PullResponse[]): LeagueRemoval[] {
  return pages.flatMap((page, index) =>
    page.removals.filter(({ leagueId }) =>
      pages
        .slice(index + 1)
        .every(({ records }) => records.leagues.every(({ id }) => id !== leagueId)),
    ),
  );
}

/**
 * Applies all pages of one pull together, so that no screen sees a match before its players. The
 * cursor is written after the records, and applying the same pages again is harmless.
 */
export function applyPull(pages: readonly PullResponse[], context: PullContext): void {
  const { store, storage } = context;
  const isReset = pages.some((page) => page.isReset);
  const recordsByLeagueId = groupByLeague(pages.map((page) => page.records));
  for (const [leagueId, records] of recordsByLeagueId) {
    applyRecords(store.openLeague(leagueId), records, isReset, context);
  }
  const removals = isReset
    ? findLostLeagues(store, new Set(recordsByLeagueId.keys()))
    : getFinalRemovals(pages);
  for (const removal of removals) applyRemoval(removal, context);

  const cursor = pages[pages.length - 1]?.cursor;
  if (cursor !== undefined && cursor !== readCursor(storage)) storage.set(CURSOR_KEY, cursor);

  for (const league of store.getLeagues()) {
    if (league.getState().isDiscarded && !isHeld(league)) store.eraseLeague(league);
  }
  store.publish([...recordsByLeagueId.keys(), ...removals.map(({ leagueId }) => leagueId)]);
}
