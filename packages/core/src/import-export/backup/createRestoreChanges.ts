import type {
  ChampionshipFields,
  CountedMatch,
  LeagueFields,
  MatchFields,
} from "@palmares/api-schema";

import type { ChangeInput } from "../../changeInput";
import { getGameId } from "../../ids";
import { MAX_PLAYERS_PER_LEAGUE } from "../../limits";
import type { ChangeContext } from "../changeContext";
import { createOrderPreserver } from "../time";
import type { Backup, BackupChampionship, BackupMatch } from "./schema";

export interface RestoreOptions {
  league: Omit<LeagueFields, "createdAt">;
  ownerName: string;
  /** The backup's player who becomes the new league's owner, or null to join as a new player. */
  ownerSourceId: string | null;
}

interface Restore {
  createId(): string;
  /** The new id of a backup's player, game or round. */
  getNewId(sourceId: string): string;
  /** Filled as the matches are saved, by the backup's round id. */
  countedMatchesByRound: Map<string, CountedMatch[]>;
}

/** A backup at the player limit has no room for an owner who is not one of its players. */
export function canRestoreAsNewPlayer({ players }: Backup): boolean {
  return players.length < MAX_PLAYERS_PER_LEAGUE;
}

function createRestore(backup: Backup, leagueId: string, context: ChangeContext): Restore {
  const newIds = new Map(backup.games.map((game) => [game.id, getGameId(leagueId, game)]));
  return {
    createId: context.createId,
    getNewId(sourceId) {
      const newId = newIds.get(sourceId) ?? context.createId();
      newIds.set(sourceId, newId);
      return newId;
    },
    countedMatchesByRound: new Map(),
  };
}

function toChampionshipFields(source: BackupChampionship, restore: Restore): ChampionshipFields {
  const { name, startDate, pointsTable, countedRoundLimit, createdAt } = source;
  const rounds = source.rounds.map((round, index) => ({
    id: restore.getNewId(round.id),
    index,
    name: round.name,
    gameId: round.gameId && restore.getNewId(round.gameId),
  }));
  const id = restore.createId();
  return { id, name, startDate, pointsTable, countedRoundLimit, createdAt, rounds };
}

function toMatchFields(source: BackupMatch, createdAtMs: number, restore: Restore): MatchFields {
  const matchId = restore.createId();
  return {
    ...source,
    id: matchId,
    gameId: restore.getNewId(source.gameId),
    roundId: source.roundId && restore.getNewId(source.roundId),
    importId: null,
    createdAt: new Date(createdAtMs).toISOString(),
    results: source.results.map((result) => {
      const playerId = restore.getNewId(result.playerId);
      return { ...result, id: playerId, matchId, playerId };
    }),
  };
}

function* saveMatches(matches: readonly BackupMatch[], restore: Restore): Generator<ChangeInput> {
  const preserveOrder = createOrderPreserver();
  for (const source of matches) {
    const createdAtMs = preserveOrder(Date.parse(source.playedAt), Date.parse(source.createdAt));
    const record = toMatchFields(source, createdAtMs, restore);
    const changeId = restore.createId();
    if (source.roundId !== null) {
      const countedMatches = restore.countedMatchesByRound.get(source.roundId) ?? [];
      countedMatches.push({ matchId: record.id, lastChangeId: changeId });
      restore.countedMatchesByRound.set(source.roundId, countedMatches);
    }
    yield { type: "match.save", changeId, record };
  }
}

function* closeChampionship(
  { rounds, finishedAt, finalStandings }: BackupChampionship,
  championshipId: string,
  { getNewId, countedMatchesByRound }: Restore,
): Generator<ChangeInput> {
  for (const { id, status } of rounds) {
    if (status !== "closed") continue;
    yield { type: "round.close", championshipId, roundId: getNewId(id) };
  }
  if (finishedAt === null || finalStandings === null) return;
  yield {
    type: "championship.finish",
    championshipId,
    finishedAt,
    finalStandings: finalStandings.map((row) => ({ ...row, playerId: getNewId(row.playerId) })),
    countedMatches: rounds.flatMap(({ id }) => countedMatchesByRound.get(id) ?? []),
  };
}

/**
 * The changes that build a new league from `backup`, with fresh ids. Seasons load in the order in
 * which they were played: start, matches, closes, finish. Everyone but the owner becomes a guest.
 */
export function* createRestoreChanges(
  backup: Backup,
  options: RestoreOptions,
  context: ChangeContext,
): Generator<ChangeInput> {
  const restore = createRestore(backup, options.league.id, context);
  const { getNewId } = restore;
  const createdAt = new Date(context.nowMs).toISOString();
  const owner = backup.players.find(({ id }) => id === options.ownerSourceId);
  const guests = backup.players.filter((player) => player !== owner);

  yield {
    type: "league.create",
    record: { ...options.league, createdAt },
    ownerPlayer: {
      id: owner ? getNewId(owner.id) : context.createId(),
      name: options.ownerName,
      createdAt: owner?.createdAt ?? createdAt,
    },
  };
  for (const guest of guests) {
    const record = { id: getNewId(guest.id), name: guest.name, createdAt: guest.createdAt };
    yield { type: "player.save", record };
  }
  for (const game of backup.games) {
    yield { type: "game.save", record: { ...game, id: getNewId(game.id) } };
  }

  const startedIds = new Map<BackupChampionship, string>();
  for (const championship of backup.championships) {
    const record = toChampionshipFields(championship, restore);
    yield { type: "championship.save", record };
    if (championship.status === "draft") continue;
    yield { type: "championship.start", championshipId: record.id };
    startedIds.set(championship, record.id);
  }
  yield* saveMatches(backup.matches, restore);
  for (const [championship, id] of startedIds) yield* closeChampionship(championship, id, restore);

  for (const { id, isArchived } of guests) {
    if (isArchived) yield { type: "player.archive", playerId: getNewId(id) };
  }
}
