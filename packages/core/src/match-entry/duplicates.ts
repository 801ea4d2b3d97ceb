import type { Match, MatchFields } from "@palmares/api-schema";

import { type MergedIds, resolvePlayerId } from "../players";
import type { LeagueReplay } from "../ratings/types";

const DUPLICATE_WINDOW_MS = 30 * 60_000;

/** Another match with the same game, players and result, played within 30 minutes of `match`. */
export function findDuplicateMatch(replay: LeagueReplay, match: MatchFields): Match | undefined {
  const playedAtMs = Date.parse(match.playedAt);
  const resultKey = getResultKey(match, replay.mergedIds);
  return replay.matches.find(
    (other) =>
      other.gameId === match.gameId &&
      other.id !== match.id &&
      Math.abs(Date.parse(other.playedAt) - playedAtMs) <= DUPLICATE_WINDOW_MS &&
      getResultKey(other, replay.mergedIds) === resultKey,
  );
}

function getResultKey(match: MatchFields, mergedIds: MergedIds): string {
  const positions = match.results.map(
    ({ playerId, position }) => `${resolvePlayerId(mergedIds, playerId)}:${position}`,
  );
  return [match.isCooperativeWin, ...positions.sort()].join();
}
