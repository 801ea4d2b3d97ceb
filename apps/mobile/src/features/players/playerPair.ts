import { getOpponentRecords, type LeagueReplay, resolvePlayerId } from "@palmares/core";

export interface PlayerPair {
  playerId: string;
  opponentId: string;
}

/**
 * Completes `requested` with two different ids from `candidateIds`: by default the first candidate
 * against their most frequent opponent. Null when there are fewer than two candidates.
 */
export function resolvePlayerPair(
  replay: LeagueReplay,
  candidateIds: readonly string[],
  requested: Partial<PlayerPair>,
): PlayerPair | null {
  const findCandidate = (
    preferredIds: (string | undefined)[],
    excludedId?: string,
  ): string | undefined =>
    [...preferredIds, ...candidateIds]
      .map((id) => id && resolvePlayerId(replay.mergedIds, id))
      .find((id) => id && id !== excludedId && candidateIds.includes(id));

  const playerId = findCandidate([requested.playerId]);
  if (!playerId) return null;
  const frequentIds = getOpponentRecords(replay, playerId).map((record) => record.opponentId);
  const opponentId = findCandidate([requested.opponentId, ...frequentIds], playerId);
  return opponentId ? { playerId, opponentId } : null;
}
