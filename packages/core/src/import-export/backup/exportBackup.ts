import type { Championship } from "@palmares/api-schema";

import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupChampionship,
  type BackupMatch,
} from "./schema";
import { resolvePlayerId } from "../../players";
import type { LeagueReplay, MatchOutcome } from "../../ratings/types";

interface BackupOptions {
  nowMs: number;
  exporterPlayerId: string | null;
}

function toBackupMatch(
  { match, results }: MatchOutcome,
  roundIds: ReadonlySet<string>,
): BackupMatch {
  return {
    gameId: match.gameId,
    playedAt: match.playedAt,
    utcOffsetMin: match.utcOffsetMin,
    durationMin: match.durationMin,
    note: match.note,
    roundId: match.roundId !== null && roundIds.has(match.roundId) ? match.roundId : null,
    format: match.format,
    isRated: match.isRated,
    isCooperativeWin: match.isCooperativeWin,
    createdAt: match.createdAt,
    results: results.map(({ playerId, position, score, teamIndex }) => ({
      playerId,
      position,
      score,
      teamIndex,
    })),
  };
}

function toBackupChampionship(
  championship: Championship,
  replay: LeagueReplay,
): BackupChampionship {
  const { name, startDate, pointsTable, countedRoundLimit, createdAt, status } = championship;
  const rounds = [...championship.rounds].sort((first, second) => first.index - second.index);
  return {
    name,
    startDate,
    pointsTable,
    countedRoundLimit,
    createdAt,
    status,
    rounds: rounds.map(({ id, name, gameId, status }) => ({ id, name, gameId, status })),
    finishedAt: championship.finishedAt,
    finalStandings:
      championship.finalStandings?.map((standing) => ({
        ...standing,
        playerId: resolvePlayerId(replay.mergedIds, standing.playerId),
      })) ?? null,
  };
}

/**
 * The league as a JSON file. Merged players are folded into one, and nothing of the accounts, the
 * join code, photos or deleted records is written.
 */
export function exportBackup(replay: LeagueReplay, options: BackupOptions): string {
  const { league, players, games } = replay.records;
  const championships = replay.records.championships.filter(({ deletedAt }) => deletedAt === null);
  const roundIds = new Set(championships.flatMap(({ rounds }) => rounds.map(({ id }) => id)));
  const backup: Backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: new Date(options.nowMs).toISOString(),
    exporterPlayerId: options.exporterPlayerId,
    league: { name: league.name, description: league.description },
    players: players
      .filter(({ mergedIntoId }) => mergedIntoId === null)
      .map(({ id, name, createdAt, archivedAt }) => ({
        id,
        name,
        createdAt,
        isArchived: archivedAt !== null,
      })),
    games: games.map((game) => ({
      id: game.id,
      catalogueId: game.catalogueId,
      name: game.name,
      year: game.year,
      thumbnailUrl: game.thumbnailUrl,
      minPlayers: game.minPlayers,
      maxPlayers: game.maxPlayers,
      isLowestScoreBest: game.isLowestScoreBest,
    })),
    matches: replay.outcomes.map((outcome) => toBackupMatch(outcome, roundIds)),
    championships: championships.map((championship) => toBackupChampionship(championship, replay)),
  };
  return JSON.stringify(backup);
}
