import type { Championship } from "@palmares/api-schema";

import { resolvePlayerId } from "../players";
import { getBadgeProgress, type BadgeProgress } from "./badges";
import { findToughestOpponent, getOpponentRecords, type OpponentRecord } from "./rivalry";
import { advanceStreak, groupByGame, tallyResults, type ResultTally } from "./tally";
import { getTitles } from "./titles";
import { INITIAL_RATING } from "../ratings/elo";
import { getRating } from "../ratings/ratingHistory";
import { getPlayerResults } from "../ratings/replay";
import type { LeagueReplay, PlayerResult } from "../ratings/types";

export interface RatingPoint {
  playerId: string;
  matchId: string;
  rating: number;
  at: string;
}

export interface PlayerGameRecord extends ResultTally {
  gameId: string;
  /** Unrated matches included. */
  playCount: number;
}

export interface PlayerProfile extends ResultTally {
  /** Resolved. */
  playerId: string;
  rating: number;
  /** The initial rating counts. */
  peakRating: number;
  /** One for each rated match, oldest first. */
  ratingPoints: RatingPoint[];
  bestStreak: number;
  currentStreak: number;
  /** Index 0 counts first positions; the last index is the player's lowest finish. */
  positionCounts: number[];
  /** Most played first, then most recently played. */
  games: PlayerGameRecord[];
  favouriteGame: PlayerGameRecord | null;
  toughestOpponent: OpponentRecord | null;
  titles: Championship[];
  badges: BadgeProgress[];
}

export function getPlayerProfile(replay: LeagueReplay, playerId: string): PlayerProfile {
  const resolvedId = resolvePlayerId(replay.mergedIds, playerId);
  const results = getPlayerResults(replay, resolvedId);
  const ratedResults = results.filter((result) => result.isRated);
  const games = groupByGame(results).map(([gameId, gameResults]) => ({
    gameId,
    playCount: gameResults.length,
    ...tallyResults(gameResults),
  }));
  return {
    playerId: resolvedId,
    rating: getRating(replay, resolvedId),
    ...tallyResults(ratedResults),
    ...summarizeProgression(ratedResults),
    ratingPoints: ratedResults.map(({ match, ratingAfter }) => ({
      playerId: resolvedId,
      matchId: match.id,
      rating: ratingAfter,
      at: match.playedAt,
    })),
    games,
    favouriteGame: games[0] ?? null,
    toughestOpponent: findToughestOpponent(getOpponentRecords(replay, resolvedId)),
    titles: getTitles(replay, resolvedId),
    badges: getBadgeProgress(replay, resolvedId),
  };
}

function summarizeProgression(
  ratedResults: readonly PlayerResult[],
): Pick<PlayerProfile, "peakRating" | "bestStreak" | "currentStreak" | "positionCounts"> {
  let peakRating = INITIAL_RATING;
  let bestStreak = 0;
  let currentStreak = 0;
  const sparseCounts: number[] = [];
  for (const result of ratedResults) {
    currentStreak = advanceStreak(currentStreak, result);
    if (currentStreak > bestStreak) bestStreak = currentStreak;
    if (result.ratingAfter > peakRating) peakRating = result.ratingAfter;
    sparseCounts[result.position - 1] = (sparseCounts[result.position - 1] ?? 0) + 1;
  }
  const positionCounts = Array.from(sparseCounts, (count: number | undefined) => count ?? 0);
  return { peakRating, bestStreak, currentStreak, positionCounts };
}
