import type { RoundResult } from "./roundResults";
import type { MatchOutcome, PlayerResult } from "../ratings/types";

interface Upset {
  winner: PlayerResult;
  opponentId: string;
  /** How far the winner's rating was below the opponent's before the match. */
  ratingGap: number;
}

export interface SeasonRecap {
  playedRoundCount: number;
  matchCount: number;
  /** The sum over the matches that have a duration. */
  durationMin: number;
  biggestUpset: Upset | null;
  mostPlayedGame: { gameId: string; matchCount: number } | null;
  /** The sum of the player's rating changes in the season's matches. */
  largestRatingGain: { playerId: string; ratingGain: number } | null;
}

/** Covers the rated matches of `rounds`. A tie goes to the entry that appeared first. */
export function getSeasonRecap(rounds: readonly RoundResult[]): SeasonRecap {
  const outcomes = rounds.flatMap((round) => round.outcomes).filter(({ isRated }) => isRated);
  const topGame = findLargestTotal(outcomes.map(({ match }) => [match.gameId, 1]));
  const topPlayer = findLargestTotal(
    outcomes
      .flatMap((outcome) => outcome.results)
      .map((result) => [result.playerId, result.ratingAfter - result.ratingBefore]),
  );
  return {
    playedRoundCount: rounds.filter((round) => round.winnerIds.length > 0).length,
    matchCount: outcomes.length,
    durationMin: outcomes.reduce((sum, { match }) => sum + (match.durationMin ?? 0), 0),
    biggestUpset: findBiggestUpset(outcomes),
    mostPlayedGame: topGame && { gameId: topGame.id, matchCount: topGame.total },
    largestRatingGain: topPlayer && { playerId: topPlayer.id, ratingGain: topPlayer.total },
  };
}

/** Null when no id has a positive total. */
function findLargestTotal(
  entries: readonly (readonly [id: string, amount: number])[],
): { id: string; total: number } | null {
  const totals = new Map<string, number>();
  for (const [id, amount] of entries) totals.set(id, (totals.get(id) ?? 0) + amount);
  let largest: { id: string; total: number } | null = null;
  for (const [id, total] of totals) {
    if (total > (largest?.total ?? 0)) largest = { id, total };
  }
  return largest;
}

function findBiggestUpset(outcomes: readonly MatchOutcome[]): Upset | null {
  let biggest: Upset | null = null;
  for (const { results } of outcomes) {
    for (const winner of results.filter(({ position }) => position === 1)) {
      for (const opponent of results.filter(({ position }) => position > 1)) {
        const ratingGap = opponent.ratingBefore - winner.ratingBefore;
        if (ratingGap > (biggest?.ratingGap ?? 0)) {
          biggest = { winner, opponentId: opponent.playerId, ratingGap };
        }
      }
    }
  }
  return biggest;
}
