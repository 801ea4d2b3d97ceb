import type {
  Change,
  Championship,
  ChampionshipSaveChange,
  League,
  LeagueCreateChange,
  Match,
  Photo,
  Player,
  RecordSet,
} from "@palmares/api-schema";

import type { TableName } from "@/storage/records";

export type AnyRecord = RecordSet[TableName][number];

const NEW_PLAYER = {
  userId: null,
  avatarUrl: null,
  mergedIntoId: null,
  archivedAt: null,
  isFormerMember: false,
};

/** The fields that every save sets. A record that the server has not confirmed has version 0. */
function getSaveFields(
  change: Change,
  current: AnyRecord | undefined,
): Pick<Player, "version" | "updatedAt" | "lastChangeId"> {
  return {
    version: current?.version ?? 0,
    updatedAt: change.updatedAt,
    lastChangeId: change.changeId,
  };
}

export function createOwnerPlayer(change: LeagueCreateChange, userId: string): Player {
  return {
    ...NEW_PLAYER,
    ...change.ownerPlayer,
    ...getSaveFields(change, undefined),
    leagueId: change.leagueId,
    userId,
  };
}

function saveChampionship(
  change: ChampionshipSaveChange,
  current: Championship | undefined,
): Championship {
  return {
    leagueId: change.leagueId,
    status: "draft",
    finishedAt: null,
    finalStandings: null,
    deletedAt: null,
    ...current,
    ...change.record,
    ...getSaveFields(change, current),
    rounds: change.record.rounds.map((round) => ({
      ...round,
      championshipId: change.record.id,
      status: current?.rounds.find(({ id }) => id === round.id)?.status ?? "open",
    })),
  };
}

function applySave(
  change: Extract<Change, { record: unknown }>,
  current: AnyRecord | undefined,
  userId: string,
): AnyRecord {
  const { leagueId } = change;
  const saveFields = getSaveFields(change, current);
  switch (change.type) {
    case "league.create":
    case "league.save": {
      const league = current ?? { ownerId: userId, joinCode: null, deletedAt: null };
      return { ...(league as League), ...change.record, ...saveFields };
    }
    case "player.save":
    case "game.save": {
      // Game and imported player ids are deterministic, so two devices may both create one.
      if (current && change.baseChangeId === null) return current;
      const defaults = change.type === "player.save" ? NEW_PLAYER : {};
      return { ...defaults, ...current, ...change.record, ...saveFields, leagueId } as AnyRecord;
    }
    case "match.save": {
      const match = current ?? { leagueId, loggedBy: userId, deletedAt: null, hasConflict: false };
      return { ...(match as Match), ...change.record, ...saveFields };
    }
    case "photo.add":
      return (
        current ?? { ...change.record, ...saveFields, leagueId, storageKey: null, deletedAt: null }
      );
    case "championship.save":
      return saveChampionship(change, current as Championship | undefined);
  }
}

function getStatusFields(
  change: Exclude<Change, { record: unknown }>,
  current: AnyRecord,
): Partial<Player> | Partial<Match> | Partial<Photo> | Partial<Championship> {
  switch (change.type) {
    case "player.archive":
      return { archivedAt: change.updatedAt };
    case "player.unarchive":
      return { archivedAt: null };
    case "match.delete":
    case "photo.remove":
    case "championship.delete":
      return { deletedAt: change.updatedAt };
    case "match.restore":
      return { deletedAt: null };
    case "match.dismissConflict":
      return { hasConflict: false };
    case "championship.start":
      return (current as Championship).status === "draft" ? { status: "active" } : {};
    case "championship.finish": {
      const { finishedAt, finalStandings } = change;
      return { status: "finished", finishedAt, finalStandings };
    }
    case "round.open":
    case "round.close": {
      const status = change.type === "round.open" ? "open" : "closed";
      const { rounds } = current as Championship;
      return {
        rounds: rounds.map((round) => (round.id === change.roundId ? { ...round, status } : round)),
      };
    }
  }
}

/**
 * Returns the target of `change` as it is after the change, given its `current` state. Applying a
 * change twice gives the same record. A status change to a missing record gives undefined.
 */
export function applyChange(
  change: Change,
  current: AnyRecord | undefined,
  userId: string,
): AnyRecord | undefined {
  if ("record" in change) return applySave(change, current, userId);
  return current && ({ ...current, ...getStatusFields(change, current) } as AnyRecord);
}
