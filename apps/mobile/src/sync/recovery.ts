import type { Change, Championship, Match, RecordSet } from "@palmares/api-schema";

import { getPhotoPath } from "@/storage/AccountFiles";
import type { LeagueStorage } from "@/storage/LeagueStorage";
import { TABLE_NAMES } from "@/storage/records";
import { readUserIds } from "@/storage/scopes";

import type { AnyRecord } from "./applyChange";
import { createCloseInputs, createFinishInputs, createStartInputs } from "./championshipChanges";
import { type ChangeInput, getReplacementKey, getRequiredIds } from "./changes";
import type { PullContext } from "./pull";
import { completeChange } from "./queueChanges";
import {
  getChampionshipFields,
  getGameFields,
  getMatchFields,
  getPhotoFields,
  getPlayerFields,
} from "./recordFields";

type SaveInput = Extract<ChangeInput, { record: unknown }>;

/** Compares a league's confirmed records with all that a restored server holds of it. */
class Recovery {
  private readonly serverRecordById = new Map<string, AnyRecord>();
  private readonly ownUserIds: ReadonlySet<string | null>;
  private readonly isOwner: boolean;

  constructor(
    private readonly league: LeagueStorage,
    snapshot: RecordSet,
    private readonly context: PullContext,
  ) {
    for (const name of TABLE_NAMES) {
      for (const record of snapshot[name]) this.serverRecordById.set(record.id, record);
    }
    this.ownUserIds = new Set([context.userId, ...readUserIds(context.storage)]);
    this.isOwner = snapshot.leagues.at(-1)?.ownerId === context.userId;
  }

  /** In an order that the server accepts. `queue` is the outbox, which is pushed afterwards. */
  createChanges(queue: readonly Change[]): Change[] {
    const championships = this.findUnfinishedOnServer();
    const openings = championships.flatMap((championship) => this.createOpening(championship));
    const matches = this.league.getTable("matches").getAll();
    const matchChanges = matches.flatMap((match) => this.createMatchChanges(match));
    const saveIdByMatchId = new Map(
      matchChanges.flatMap((change) =>
        change.type === "match.save" ? [[change.record.id, change.changeId] as const] : [],
      ),
    );
    return [
      ...this.createRequiredRecords([...openings, ...matchChanges, ...queue]),
      ...openings,
      ...matchChanges,
      ...this.createPhotoChanges(saveIdByMatchId),
      ...championships.flatMap((championship) => this.createClosing(championship, saveIdByMatchId)),
    ];
  }

  private findServerCopy<Row extends AnyRecord>(record: Row): Row | undefined {
    return this.serverRecordById.get(record.id) as Row | undefined;
  }

  private complete(input: ChangeInput): Change {
    return completeChange(input, this.league.leagueId, this.context.services);
  }

  /**
   * Repeats the latest save of `record`, unless the server holds that save or a later one. Its id
   * is kept, so it is applied once if two devices repeat it, and a pending edit is no conflict.
   */
  private repeatSave(record: AnyRecord, input: SaveInput): Change[] {
    const serverCopy = this.findServerCopy(record);
    const isHeld =
      serverCopy &&
      (serverCopy.lastChangeId === record.lastChangeId || serverCopy.updatedAt > record.updatedAt);
    if (isHeld) return [];
    const change = this.complete({
      ...input,
      changeId: record.lastChangeId ?? undefined,
      baseChangeId: serverCopy?.lastChangeId ?? null,
    });
    return [{ ...change, updatedAt: record.updatedAt }];
  }

  private createMatchChanges(match: Match): Change[] {
    const serverCopy = this.findServerCopy(match);
    const isLogger = this.ownUserIds.has(match.loggedBy);
    const save = { type: "match.save", record: getMatchFields(match) } as const;
    // Only its logger creates a lost match, since the server takes `loggedBy` from the sender.
    if (!serverCopy) return isLogger && !match.deletedAt ? this.repeatSave(match, save) : [];
    if (serverCopy.loggedBy !== this.context.userId && !this.isOwner) return [];

    const changes = this.repeatSave(match, save);
    // Its logger repeated the save before the owner had created the round again.
    const hasLostRound =
      serverCopy.lastChangeId === match.lastChangeId && !serverCopy.roundId && !!match.roundId;
    if (hasLostRound && this.isOwner && !match.deletedAt) {
      changes.push(this.complete({ ...save, baseChangeId: serverCopy.lastChangeId }));
    }
    if (match.version > serverCopy.version && !match.deletedAt !== !serverCopy.deletedAt) {
      const type = match.deletedAt ? "match.delete" : "match.restore";
      changes.push(this.complete({ type, matchId: match.id }));
    }
    return changes;
  }

  private createPhotoChanges(saveIdByMatchId: ReadonlyMap<string, string>): Change[] {
    return this.league
      .getTable("photos")
      .getAll()
      .filter(
        (photo) =>
          !this.findServerCopy(photo) &&
          photo.deletedAt === null &&
          this.context.files.getUri(getPhotoPath(photo.id)) !== null &&
          (this.serverRecordById.has(photo.matchId) || saveIdByMatchId.has(photo.matchId)),
      )
      .map((photo) => this.complete({ type: "photo.add", record: getPhotoFields(photo) }));
  }

  /** The lost players and games that `changes` refer to. */
  private createRequiredRecords(changes: readonly Change[]): Change[] {
    const requiredIds = new Set(changes.flatMap(getRequiredIds));
    const isMissing = (record: AnyRecord): boolean =>
      requiredIds.has(record.id) && !this.findServerCopy(record);
    const players = this.league.getTable("players").getAll().filter(isMissing);
    const games = this.league.getTable("games").getAll().filter(isMissing);
    return [
      ...players.map((row) => this.complete({ type: "player.save", record: getPlayerFields(row) })),
      ...games.map((row) => this.complete({ type: "game.save", record: getGameFields(row) })),
    ];
  }

  /** The championships that this user can still create or change on the server. */
  private findUnfinishedOnServer(): Championship[] {
    if (!this.isOwner) return [];
    return this.league
      .getTable("championships")
      .getAll()
      .filter((championship) => {
        const serverCopy = this.findServerCopy(championship);
        return !championship.deletedAt && !serverCopy?.deletedAt && !serverCopy?.finishedAt;
      });
  }

  private createOpening(championship: Championship): Change[] {
    const record = getChampionshipFields(championship);
    const isStarted = this.findServerCopy(championship)?.status === "active";
    return [
      ...this.repeatSave(championship, { type: "championship.save", record }),
      ...(isStarted ? [] : createStartInputs(championship)).map((input) => this.complete(input)),
    ];
  }

  /**
   * A round stays open while it lacks another member's match. The server then rejects the finish,
   * which waits in the outbox with its standings until the owner tries again.
   */
  private createClosing(
    championship: Championship,
    saveIdByMatchId: ReadonlyMap<string, string>,
  ): Change[] {
    const serverCopy = this.findServerCopy(championship);
    const matches = this.league
      .getTable("matches")
      .getAll()
      .filter((match) => match.roundId !== null && match.deletedAt === null);
    const incompleteRoundIds = new Set(
      matches
        .filter((match) => !this.findServerCopy(match) && !saveIdByMatchId.has(match.id))
        .map((match) => match.roundId),
    );
    const isAhead = championship.version > (serverCopy?.version ?? 0);
    const rounds = championship.rounds.filter(({ id }) => isAhead && !incompleteRoundIds.has(id));
    const savedMatches = matches.map(({ id, roundId, lastChangeId }) => ({
      id,
      roundId,
      lastChangeId: saveIdByMatchId.get(id) ?? lastChangeId,
    }));
    return [...createCloseInputs(rounds), ...createFinishInputs(championship, savedMatches)].map(
      (input) => this.complete(input),
    );
  }
}

/** Queues again what this user may send and a restored server lacks. */
export function queueLostRecords(
  league: LeagueStorage,
  snapshot: RecordSet,
  context: PullContext,
): void {
  const queue = league.outbox.getAll().map(({ change }) => change);
  // An interrupted run of this function may have queued some of the changes already.
  const queuedIds = new Set(queue.map(({ changeId }) => changeId));
  const isEdit = (change: Change): boolean => "record" in change && change.baseChangeId !== null;
  const queuedKeys = new Set(queue.filter((change) => !isEdit(change)).map(getReplacementKey));
  const changes = new Recovery(league, snapshot, context)
    .createChanges(queue)
    .filter(
      (change) => !queuedIds.has(change.changeId) && !queuedKeys.has(getReplacementKey(change)),
    );
  if (changes.length > 0) league.outbox.prepend(changes);
}
