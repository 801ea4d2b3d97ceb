import type { Championship, ChampionshipFinishChange } from "@palmares/api-schema";

import { getChampionshipTable } from "./table";
import type { LeagueReplay } from "../ratings/types";

export type FinishPayload = Pick<
  ChampionshipFinishChange,
  "championshipId" | "finalStandings" | "countedMatches"
>;

/**
 * The server accepts a finish only while `countedMatches` equals its own set. Unrated matches are
 * in that set because an edit can make them rated.
 */
export function buildFinishPayload(
  replay: LeagueReplay,
  championship: Championship,
): FinishPayload {
  const { standings, rounds } = getChampionshipTable(replay, championship);
  return {
    championshipId: championship.id,
    finalStandings: standings.map(({ playerId, rank, points, roundWinCount, rating }) => ({
      playerId,
      rank,
      points,
      roundWinCount,
      rating,
    })),
    countedMatches: rounds
      .flatMap((round) => round.outcomes)
      .map(({ match }) => ({ matchId: match.id, lastChangeId: match.lastChangeId })),
  };
}
