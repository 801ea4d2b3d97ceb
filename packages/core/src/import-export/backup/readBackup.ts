import { z } from "zod";

import { validateMatch } from "../../validateMatch";
import { ImportError } from "../errors";
import { createDamagedFileError, parseWithSchema } from "../parseWithSchema";
import { type Backup, BACKUP_VERSION, type BackupChampionship, backupSchema } from "./schema";

const versionSchema = z.object({ version: z.int() });

function requireReference(ids: ReadonlySet<string>, id: string | null, path: string): void {
  if (id !== null && !ids.has(id)) throw createDamagedFileError(path, `unknown id ${id}`);
}

function getUniqueIds(records: readonly { id: string }[], path: string): Set<string> {
  const ids = new Set(records.map(({ id }) => id));
  if (ids.size < records.length) throw createDamagedFileError(path, "an id appears twice");
  return ids;
}

function isFinishConsistent({ status, finishedAt, finalStandings }: BackupChampionship): boolean {
  return [finishedAt, finalStandings].every(
    (value) => (value !== null) === (status === "finished"),
  );
}

function checkConsistency(backup: Backup): void {
  const playerIds = getUniqueIds(backup.players, "players");
  const gameIds = getUniqueIds(backup.games, "games");
  const rounds = backup.championships.flatMap((championship) => championship.rounds);
  const roundIds = getUniqueIds(rounds, "championships");
  requireReference(playerIds, backup.exporterPlayerId, "exporterPlayerId");

  backup.matches.forEach((match, index) => {
    const path = `matches.${index}`;
    requireReference(gameIds, match.gameId, `${path}.gameId`);
    requireReference(roundIds, match.roundId, `${path}.roundId`);
    for (const { playerId } of match.results) {
      requireReference(playerIds, playerId, `${path}.results`);
    }
    const results = match.results.map((result) => ({ ...result, id: "", matchId: "" }));
    const fields = { ...match, id: "", importId: null, results };
    const errorCode = validateMatch(fields, Date.parse(backup.exportedAt));
    if (errorCode) throw createDamagedFileError(path, errorCode);
  });

  backup.championships.forEach((championship, index) => {
    const path = `championships.${index}`;
    if (!isFinishConsistent(championship)) {
      throw createDamagedFileError(path, "status disagrees with finishedAt or finalStandings");
    }
    for (const { gameId } of championship.rounds) {
      requireReference(gameIds, gameId, `${path}.rounds`);
    }
    for (const { playerId } of championship.finalStandings ?? []) {
      requireReference(playerIds, playerId, `${path}.finalStandings`);
    }
  });
}

/** A backup restores whole or not at all, so any fault in it is an `ImportError`. */
export function readBackup(json: unknown): Backup {
  const { version } = parseWithSchema(versionSchema, json);
  if (version > BACKUP_VERSION) {
    const message = `export version must be at most ${BACKUP_VERSION}, got ${version}; update the app`;
    throw new ImportError("newer_version", message);
  }
  const backup = parseWithSchema(backupSchema, json);
  checkConsistency(backup);
  return backup;
}
