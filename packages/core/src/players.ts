import type { Player } from "@palmares/api-schema";

/** Maps each merged player's id to the id that holds its results. Other ids are absent. */
export type MergedIds = ReadonlyMap<string, string>;

export function isActiveMember(player: Player): boolean {
  return player.userId !== null && player.mergedIntoId === null && player.archivedAt === null;
}

/** Whether an import or a merge may add someone's results to this player. */
export function canReceiveResults(player: Player): boolean {
  return player.mergedIntoId === null && !player.isFormerMember;
}

export function getMergedIds(players: readonly Player[]): MergedIds {
  const directTargetIds = new Map<string, string>();
  for (const { id, mergedIntoId } of players) {
    if (mergedIntoId !== null) directTargetIds.set(id, mergedIntoId);
  }
  return new Map([...directTargetIds.keys()].map((id) => [id, findFinalId(directTargetIds, id)]));
}

export function resolvePlayerId(mergedIds: MergedIds, playerId: string): string {
  return mergedIds.get(playerId) ?? playerId;
}

// A partly received pull can hold a cycle (a merge, its undo and the reverse merge).
function findFinalId(directTargetIds: MergedIds, playerId: string): string {
  const visitedIds = new Set<string>();
  let currentId = playerId;
  while (directTargetIds.has(currentId) && !visitedIds.has(currentId)) {
    visitedIds.add(currentId);
    currentId = resolvePlayerId(directTargetIds, currentId);
  }
  return currentId;
}
