import type { Championship, Round } from "@palmares/api-schema";

import { getMergedIds, type MergedIds, resolvePlayerId } from "../players";
import type { LeagueReplay, MatchOutcome } from "../ratings/types";

export interface RoundResult {
  round: Round;
  /** Every match of the round that is not deleted, unrated ones included, oldest first. */
  outcomes: MatchOutcome[];
  /** Has an entry for each player with a rated match in the round. */
  pointsByPlayerId: Map<string, number>;
  winnerIds: string[];
}

/** One result for each round, in round order. */
export function getRoundResults(replay: LeagueReplay, championship: Championship): RoundResult[] {
  const outcomesByRoundId = new Map<string | null, MatchOutcome[]>(
    championship.rounds.map((round) => [round.id, []]),
  );
  for (const outcome of replay.outcomes) {
    outcomesByRoundId.get(outcome.match.roundId)?.push(outcome);
  }
  const frozenPlayerIds = new Set(championship.finalStandings?.map(({ playerId }) => playerId));
  // A player in the final standings keeps their own points even if they were merged since.
  const mergedIds = getMergedIds(
    replay.records.players.filter(({ id }) => !frozenPlayerIds.has(id)),
  );

  return [...championship.rounds]
    .sort((first, second) => first.index - second.index)
    .map((round) => {
      const outcomes = outcomesByRoundId.get(round.id) ?? [];
      const pointsByPlayerId = sumPoints(outcomes, championship.pointsTable, mergedIds);
      const topPoints = Math.max(...pointsByPlayerId.values());
      const winnerIds = [...pointsByPlayerId.keys()].filter(
        (playerId) => pointsByPlayerId.get(playerId) === topPoints,
      );
      return { round, outcomes, pointsByPlayerId, winnerIds };
    });
}

function sumPoints(
  outcomes: readonly MatchOutcome[],
  pointsTable: readonly number[],
  mergedIds: MergedIds,
): Map<string, number> {
  const pointsByPlayerId = new Map<string, number>();
  for (const { match, isRated } of outcomes) {
    if (!isRated) continue;
    for (const result of match.results) {
      const playerId = resolvePlayerId(mergedIds, result.playerId);
      const points = pointsTable[result.position - 1] ?? 0;
      pointsByPlayerId.set(playerId, (pointsByPlayerId.get(playerId) ?? 0) + points);
    }
  }
  return pointsByPlayerId;
}
