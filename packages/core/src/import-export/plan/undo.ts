import type { Match, Player } from "@palmares/api-schema";

import { isMatchInFinishedSeason } from "../../championships";
import type { ChangeInput } from "../../changeInput";
import { compareStrings } from "../../names";
import { getMergedIds, resolvePlayerId } from "../../players";
import type { LeagueRecords } from "../../records";

export interface EarlierImport {
  importId: string;
  importedAt: string;
  matchCount: number;
}

/** A finished season's matches cannot be deleted, so an undo leaves them. */
function getUndoableMatches({ matches, championships }: LeagueRecords): Match[] {
  return matches.filter(
    (match) =>
      match.importId !== null &&
      match.deletedAt === null &&
      (match.roundId === null || !isMatchInFinishedSeason(championships, match)),
  );
}

/** The imports that an undo would change, the latest first. */
export function getEarlierImports(records: LeagueRecords): EarlierImport[] {
  const importsById = new Map<string, EarlierImport>();
  for (const { importId, updatedAt } of getUndoableMatches(records)) {
    if (importId === null) continue;
    const entry = importsById.get(importId) ?? { importId, importedAt: updatedAt, matchCount: 0 };
    entry.matchCount += 1;
    // An edit moves `updatedAt` forward, so the earliest one dates the import.
    if (updatedAt < entry.importedAt) entry.importedAt = updatedAt;
    importsById.set(importId, entry);
  }
  return [...importsById.values()].sort((first, second) =>
    compareStrings(second.importedAt, first.importedAt),
  );
}

export function getParticipantIds(
  players: readonly Player[],
  matches: readonly Match[],
): Set<string> {
  const mergedIds = getMergedIds(players);
  const playerIds = new Set<string>();
  for (const { results } of matches) {
    for (const { playerId } of results) playerIds.add(resolvePlayerId(mergedIds, playerId));
  }
  return playerIds;
}

/** An import gives its guests version 5 UUIDs; every other player has a random one. */
export function isImportedGuest({ id, userId, mergedIntoId }: Player): boolean {
  return id[14] === "5" && userId === null && mergedIntoId === null;
}

/** Deletes the import's matches, and archives the imported guests that are left with none. */
export function* createUndoChanges(
  records: LeagueRecords,
  importId: string,
): Generator<ChangeInput> {
  const undoneMatches = new Set(
    getUndoableMatches(records).filter((match) => match.importId === importId),
  );
  for (const { id } of undoneMatches) {
    yield { type: "match.delete", matchId: id };
  }

  const keptMatches = records.matches.filter(
    (match) => match.deletedAt === null && !undoneMatches.has(match),
  );
  const undonePlayerIds = getParticipantIds(records.players, [...undoneMatches]);
  const keptPlayerIds = getParticipantIds(records.players, keptMatches);
  for (const player of records.players) {
    const isLeftOver = undonePlayerIds.has(player.id) && !keptPlayerIds.has(player.id);
    if (isLeftOver && isImportedGuest(player) && player.archivedAt === null) {
      yield { type: "player.archive", playerId: player.id };
    }
  }
}
