import {
  indexById,
  isActiveMember,
  type LeagueReplay,
  replayLeague,
  updateReplay,
} from "@palmares/core";

import type { LeagueStorage } from "@/storage/LeagueStorage";
import type { DeviceRecord } from "@/storage/records";

import type { RecordKey } from "./changes";
import { OutboxProjection } from "./OutboxProjection";
import type { Overlay } from "./Overlay";
import type { DeviceMatch, DevicePhoto, DeviceRecords, LeagueView } from "./viewTypes";

interface ViewContext {
  userId: string;
  isLocal: boolean;
  getPhotoFields(photo: DeviceRecord<"photos">): Pick<DevicePhoto, "localUri" | "uploadState">;
}

function reuseArray<Item>(next: readonly Item[], previous?: readonly Item[]): readonly Item[] {
  if (next === previous || next.length !== previous?.length) return next;
  return next.every((item, index) => item === previous[index]) ? previous : next;
}

function reuseObject<Value extends object>(next: Value, previous: Value | undefined): Value {
  const keys = Object.keys(next) as (keyof Value)[];
  return previous && keys.every((key) => next[key] === previous[key]) ? previous : next;
}

/** Builds one league's successive views. Whatever did not change keeps its identity. */
export class LeagueViewBuilder {
  private projection: OutboxProjection;
  private view: LeagueView | undefined;
  private fields: Omit<LeagueView, "replay"> | undefined;
  private replay: LeagueReplay | undefined;
  private readonly photoByRecord = new WeakMap<object, DevicePhoto>();

  constructor(
    private readonly league: LeagueStorage,
    private readonly context: ViewContext,
  ) {
    this.projection = new OutboxProjection(league, context);
  }

  /** The latest save that the user has been shown of a record. */
  getLastChangeId(key: RecordKey): string | null {
    return this.projection.overlay.get(key)?.lastChangeId ?? null;
  }

  /** Returns undefined for a league that is discarded or has no league record yet. */
  build(): LeagueView | undefined {
    const { isDiscarded, readOnlyReason, warnings } = this.league.getState();
    if (isDiscarded) return undefined;
    if (!this.projection.canExtend()) {
      this.projection = new OutboxProjection(this.league, this.context);
    }
    this.projection.extend();
    const { overlay, unsyncedChanges, rejectedMatchById, countByState } = this.projection;
    const records = this.getRecords(overlay);
    if (!records) return undefined;

    const { userId, isLocal } = this.context;
    const previous = this.fields;
    const rejectedMatches = reuseArray([...rejectedMatchById.values()], previous?.rejectedMatches);
    const fields = {
      records,
      playersById:
        records.players === previous?.records.players
          ? previous.playersById
          : indexById(records.players),
      gamesById:
        records.games === previous?.records.games ? previous.gamesById : indexById(records.games),
      matchesById:
        records.matches === previous?.records.matches &&
        rejectedMatches === previous.rejectedMatches
          ? previous.matchesById
          : this.createMatchLookup(records.matches, rejectedMatches),
      rejectedMatches,
      currentPlayer: records.players.find(
        (player) => player.userId === userId && isActiveMember(player),
      ),
      isOwner: records.league.ownerId === userId,
      isLocal,
      readOnlyReason,
      unsyncedChanges: reuseArray(unsyncedChanges, previous?.unsyncedChanges),
      pendingCount: countByState.pending,
      rejectedCount: countByState.rejected,
      warnings,
    };
    this.fields = reuseObject(fields, previous);
    if (this.fields !== previous) this.view = this.addReplay(fields);
    return this.view;
  }

  private getRecords(overlay: Overlay): DeviceRecords | undefined {
    const [league] = overlay.getAll("leagues");
    if (!league) return undefined;
    const previous = this.fields?.records;
    const photos = overlay.getAll("photos").map((record) => this.getPhoto(record));
    const records = {
      league,
      players: reuseArray(overlay.getAll("players"), previous?.players),
      games: reuseArray(overlay.getAll("games"), previous?.games),
      matches: reuseArray(overlay.getAll("matches"), previous?.matches),
      photos: reuseArray(photos, previous?.photos),
      championships: reuseArray(overlay.getAll("championships"), previous?.championships),
    };
    return reuseObject(records, previous);
  }

  /** Indexes the unsynced matches alone, so that a save does not index the whole history. */
  private createMatchLookup(
    matches: readonly DeviceMatch[],
    rejectedMatches: readonly DeviceMatch[],
  ): LeagueView["matchesById"] {
    const { overlay } = this.projection;
    const unsyncedById = new Map(overlay.tables.matches as Map<string, DeviceMatch>);
    for (const match of rejectedMatches) unsyncedById.set(match.id, match);
    const findConfirmed = this.league.getTable("matches").createLookup();
    return {
      get: (id) => unsyncedById.get(id) ?? findConfirmed(id),
      has: (id) => unsyncedById.has(id) || findConfirmed(id) !== undefined,
      values: () => indexById(matches.concat(rejectedMatches)).values(),
    };
  }

  private getPhoto(record: DeviceRecord<"photos">): DevicePhoto {
    const photo = reuseObject(
      { ...record, ...this.context.getPhotoFields(record) },
      this.photoByRecord.get(record),
    );
    this.photoByRecord.set(record, photo);
    return photo;
  }

  /** The replay is lazy: the league list and a sync in the background never need it. */
  private addReplay(fields: Omit<LeagueView, "replay">): LeagueView {
    let replay: LeagueReplay | undefined;
    const getReplay = (): LeagueReplay => {
      replay ??= this.replay
        ? updateReplay(this.replay, fields.records)
        : replayLeague(fields.records);
      this.replay = replay;
      return replay;
    };
    return {
      ...fields,
      get replay() {
        return getReplay();
      },
    };
  }
}
