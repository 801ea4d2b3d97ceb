import { createStore } from "zustand/vanilla";

import type { KeyValueStorage } from "@/services/types";
import { type AccountFiles, getPhotoPath } from "@/storage/AccountFiles";
import { getStoredLeagueIds, LeagueStorage } from "@/storage/LeagueStorage";
import { type DeviceRecord, TABLE_NAMES } from "@/storage/records";

import type { ChangeInput } from "./changes";
import { LeagueViewBuilder } from "./LeagueViewBuilder";
import { Overlay } from "./Overlay";
import { type ChangeServices, findDiscardedChanges, queueChanges } from "./queueChanges";
import type { DevicePhoto, LeagueView } from "./viewTypes";

interface RecordStoreOptions {
  storage: KeyValueStorage;
  files: AccountFiles;
  services: ChangeServices;
  userId: string;
  isLocal: boolean;
}

/** The leagues of one storage scope, and the only write path to their records. */
export class RecordStore {
  readonly views = createStore<readonly LeagueView[]>(() => []);
  /** Upload attempts since launch. After a restart every unsent photo is queued again. */
  readonly uploadStateByPhotoId = new Map<string, "uploading" | "failed">();
  private readonly leagues = new Map<string, LeagueStorage>();
  private readonly builders = new Map<string, LeagueViewBuilder>();
  private readonly viewByLeagueId = new Map<string, LeagueView>();

  constructor(private readonly options: RecordStoreOptions) {
    for (const leagueId of getStoredLeagueIds(options.storage)) this.openLeague(leagueId);
    this.publish();
  }

  getLeagues(): LeagueStorage[] {
    return [...this.leagues.values()];
  }

  findLeague(leagueId: string): LeagueStorage | undefined {
    return this.leagues.get(leagueId);
  }

  getView(leagueId: string): LeagueView | undefined {
    return this.viewByLeagueId.get(leagueId);
  }

  openLeague(leagueId: string): LeagueStorage {
    const existing = this.leagues.get(leagueId);
    if (existing) return existing;
    const { storage, userId, isLocal } = this.options;
    const league = new LeagueStorage(storage, leagueId);
    const getPhotoFields = this.getPhotoFields.bind(this);
    this.leagues.set(leagueId, league);
    this.builders.set(leagueId, new LeagueViewBuilder(league, { userId, isLocal, getPhotoFields }));
    return league;
  }

  /** Saves one user action. If it throws, nothing has changed. */
  saveChanges(leagueId: string, inputs: readonly ChangeInput[]): void {
    if (inputs.length === 0) return;
    const view = this.getView(leagueId);
    if (!view && inputs[0]?.type !== "league.create") {
      throw new Error(`League ${leagueId} is not on this device`);
    }
    if (view?.readOnlyReason) {
      throw new Error(`League ${leagueId} is read-only: ${view.readOnlyReason}`);
    }
    const league = this.openLeague(leagueId);
    const obsolete = queueChanges(
      league,
      inputs,
      this.options.services,
      (key) => this.builders.get(leagueId)?.getLastChangeId(key) ?? null,
    );
    try {
      league.outbox.remove(obsolete);
      this.discardDeletedRejections(league, inputs);
      if (this.options.isLocal) this.commitLocally(league);
    } catch {
      // The action is durable in the outbox, and the next save or push repeats this compaction.
    }
    this.publish([leagueId]);
  }

  /** Queues every rejected change of the league again. */
  retryRejected(leagueId: string): void {
    this.findLeague(leagueId)?.outbox.clearRejections();
    this.publish([leagueId]);
  }

  discardChange(leagueId: string, changeId: string): void {
    const league = this.findLeague(leagueId);
    if (!league) return;
    this.discardBlocked(league, changeId);
    this.publish([leagueId]);
    // With its creation discarded, the league's other changes could be neither shown nor pushed.
    if (!this.getView(leagueId)) this.discardLeague(leagueId);
  }

  dismissWarning(leagueId: string, matchId: string): void {
    const league = this.findLeague(leagueId);
    league?.updateState({
      warnings: league.getState().warnings.filter((warning) => warning.matchId !== matchId),
    });
    this.publish([leagueId]);
  }

  /**
   * Drops the league's unsynced changes and photos. While the pull cursor still holds the league it
   * is only hidden, since a rejoin would bring just the records after the cursor.
   */
  discardLeague(leagueId: string): void {
    const league = this.findLeague(leagueId);
    if (!league) return;
    league.updateState({ isDiscarded: true });
    for (const { change } of league.outbox.getAll()) this.removePhotoFile(change);
    league.outbox.clear();
    if (this.options.isLocal || league.getState().readOnlyReason) this.eraseLeague(league);
    this.publish([leagueId]);
  }

  eraseLeague(league: LeagueStorage): void {
    for (const photo of league.getTable("photos").getAll()) this.options.files.removePhoto(photo);
    league.erase();
    this.leagues.delete(league.leagueId);
    this.builders.delete(league.leagueId);
    this.viewByLeagueId.delete(league.leagueId);
  }

  /** Rebuilds the views of `leagueIds` and notifies subscribers if any view changed. */
  publish(leagueIds: Iterable<string> = this.leagues.keys()): void {
    for (const leagueId of leagueIds) {
      const view = this.builders.get(leagueId)?.build();
      if (view) this.viewByLeagueId.set(leagueId, view);
      else this.viewByLeagueId.delete(leagueId);
    }
    const views = [...this.viewByLeagueId.values()].sort(({ records: left }, { records: right }) =>
      left.league.createdAt < right.league.createdAt ? -1 : 1,
    );
    const previous = this.views.getState();
    if (views.length !== previous.length || views.some((view, index) => view !== previous[index])) {
      this.views.setState(views, true);
    }
  }

  private getPhotoFields(
    photo: DeviceRecord<"photos">,
  ): Pick<DevicePhoto, "localUri" | "uploadState"> {
    const isDone = photo.storageKey !== null || this.options.isLocal;
    return {
      localUri: this.options.files.getUri(getPhotoPath(photo.id)),
      uploadState: isDone ? "done" : (this.uploadStateByPhotoId.get(photo.id) ?? "queued"),
    };
  }

  private discardBlocked(league: LeagueStorage, changeId: string): void {
    const discarded = findDiscardedChanges(league, changeId);
    league.outbox.remove(discarded);
    for (const { change } of discarded) this.removePhotoFile(change);
  }

  private removePhotoFile(change: ChangeInput): void {
    if (change.type === "photo.add") this.options.files.remove(getPhotoPath(change.record.id));
  }

  /** Deleting a match or photo that the server refused has nothing to tell the server. */
  private discardDeletedRejections(league: LeagueStorage, inputs: readonly ChangeInput[]): void {
    const deletedIds = new Set(
      inputs.flatMap((input) => {
        if (input.type === "match.delete") return input.matchId;
        return input.type === "photo.remove" ? input.photoId : [];
      }),
    );
    if (deletedIds.size === 0) return;
    for (const { change, state } of this.getView(league.leagueId)?.unsyncedChanges ?? []) {
      if (state !== "pending" && "record" in change && deletedIds.has(change.record.id)) {
        this.discardBlocked(league, change.changeId);
      }
    }
  }

  /** With no server to accept them, changes go straight from the outbox into the tables. */
  private commitLocally(league: LeagueStorage): void {
    const overlay = new Overlay(league, this.options.userId);
    for (const { change } of league.outbox.getAll()) overlay.apply(change, "local");
    for (const name of TABLE_NAMES) league.getTable(name).put([...overlay.tables[name].values()]);
    league.outbox.clear();
  }
}
