import type { Player } from "@palmares/api-schema";

import { compareStrings, normalizeName } from "../names";
import { tallyResults, type ResultTally } from "./tally";
import { getRating } from "../ratings/ratingHistory";
import { replayGame } from "../ratings/replay";
import type { LeagueReplay, PlayerResult, RatingHistory } from "../ratings/types";

// A duration and not a calendar day, because a game night can run past midnight.
const GAME_NIGHT_DURATION_MS = 12 * 60 * 60 * 1000;

interface StandingsFilter {
  /** Rates the matches of this game alone, and lists only those who have played it. */
  gameId?: string | null;
  /** An instant. Limits the counts and `ratingChange`; ratings and ranks stay the current ones. */
  since?: string | null;
}

export interface Standing extends ResultTally {
  player: Player;
  /** Null for an archived player and for one with no rated match. */
  rank: number | null;
  rating: number;
  /** From `since`, or else over the last game night. Null when the player had no rated match then. */
  ratingChange: number | null;
}

interface SortableStanding {
  standing: Standing;
  isRanked: boolean;
  totalMatchCount: number;
  sortName: string;
}

/** One row for each player that is not merged: the ranked ones first, then the others. */
export function getStandings(replay: LeagueReplay, filter: StandingsFilter = {}): Standing[] {
  const { gameId, since } = filter;
  const history = gameId ? replayGame(replay, gameId) : replay;
  const changeStart = since ?? findLastGameNightStart(history);

  const rows = replay.records.players
    .filter((player) => player.mergedIntoId === null)
    .filter((player) => !gameId || history.resultsByPlayerId.has(player.id))
    .map((player): SortableStanding => {
      const results = history.resultsByPlayerId.get(player.id) ?? [];
      const recentResults = changeStart === null ? [] : sliceResultsSince(results, changeStart);
      const totalTally = tallyResults(results);
      const rating = getRating(history, player.id);
      const firstRecentResult = recentResults.find((result) => result.isRated);
      return {
        standing: {
          player,
          rank: null,
          rating,
          ratingChange: firstRecentResult ? rating - firstRecentResult.ratingBefore : null,
          ...(since ? tallyResults(recentResults) : totalTally),
        },
        isRanked: totalTally.matchesPlayed > 0 && player.archivedAt === null,
        totalMatchCount: totalTally.matchesPlayed,
        sortName: normalizeName(player.name),
      };
    });

  return rows
    .sort(compareStandings)
    .map(({ standing, isRanked }, index) =>
      isRanked ? { ...standing, rank: index + 1 } : standing,
    );
}

function compareStandings(first: SortableStanding, second: SortableStanding): number {
  return (
    Number(second.isRanked) - Number(first.isRanked) ||
    second.standing.rating - first.standing.rating ||
    second.totalMatchCount - first.totalMatchCount ||
    compareStrings(first.sortName, second.sortName) ||
    compareStrings(first.standing.player.id, second.standing.player.id)
  );
}

function findLastGameNightStart({ outcomes }: RatingHistory): string | null {
  const lastRatedOutcome = outcomes.findLast((outcome) => outcome.isRated);
  if (!lastRatedOutcome) return null;
  const endMs = Date.parse(lastRatedOutcome.match.playedAt);
  return new Date(endMs - GAME_NIGHT_DURATION_MS).toISOString();
}

function sliceResultsSince(results: readonly PlayerResult[], since: string): PlayerResult[] {
  return results.slice(results.findLastIndex((result) => result.match.playedAt < since) + 1);
}
