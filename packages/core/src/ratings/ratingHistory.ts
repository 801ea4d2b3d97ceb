import type { Match } from "@palmares/api-schema";
import type { MergedIds } from "../players";
import { calculateRatingAfter, INITIAL_RATING } from "./elo";
import type { MatchOutcome, PlayerResult, RatingHistory } from "./types";

export const EMPTY_HISTORY: RatingHistory = {
  outcomes: [],
  resultsByPlayerId: new Map(),
  topRating: INITIAL_RATING,
};

interface PlayerState {
  rating: number;
  addedResults: PlayerResult[];
}

interface FoldState {
  players: Map<string, PlayerState>;
  topRating: number;
  mergedIds: MergedIds;
}

export function getRating(history: RatingHistory, playerId: string): number {
  return history.resultsByPlayerId.get(playerId)?.at(-1)?.ratingAfter ?? INITIAL_RATING;
}

/**
 * Applies `matches`, which are ordered and later than those of `history`, without changing `history`.
 * An outcome equal to its entry in `reusableOutcomes` keeps that entry's identity.
 */
export function extendHistory(
  history: RatingHistory,
  matches: readonly Match[],
  mergedIds: MergedIds,
  reusableOutcomes?: ReadonlyMap<string, MatchOutcome>,
): RatingHistory {
  const state: FoldState = { players: new Map(), topRating: history.topRating, mergedIds };
  for (const playerId of history.resultsByPlayerId.keys()) {
    state.players.set(playerId, { rating: getRating(history, playerId), addedResults: [] });
  }

  const outcomes = matches.map((match) =>
    applyMatch(state, match, reusableOutcomes?.get(match.id)),
  );

  const resultsByPlayerId = new Map(history.resultsByPlayerId);
  for (const [playerId, { addedResults }] of state.players) {
    if (addedResults.length === 0) continue;
    resultsByPlayerId.set(
      playerId,
      resultsByPlayerId.get(playerId)?.concat(addedResults) ?? addedResults,
    );
  }
  return {
    outcomes: history.outcomes.concat(outcomes),
    resultsByPlayerId,
    topRating: state.topRating,
  };
}

function applyMatch(state: FoldState, match: Match, reusable?: MatchOutcome): MatchOutcome {
  const calculated = calculateOutcome(state, match);
  const outcome = reusable && areOutcomesEqual(reusable, calculated) ? reusable : calculated;

  let hasTopRatingFallen = false;
  for (const result of outcome.results) {
    const { playerId, ratingAfter } = result;
    const player = state.players.get(playerId);
    if (player) {
      player.rating = ratingAfter;
      player.addedResults.push(result);
    } else {
      state.players.set(playerId, { rating: ratingAfter, addedResults: [result] });
    }
    if (ratingAfter > state.topRating) state.topRating = ratingAfter;
    if (result.wasTopRated && ratingAfter < result.ratingBefore) hasTopRatingFallen = true;
  }
  // Scanning every player after every match would dominate the replay of a large league.
  if (hasTopRatingFallen) state.topRating = findTopRating(state.players);
  return outcome;
}

function calculateOutcome(state: FoldState, match: Match): MatchOutcome {
  const { players, mergedIds, topRating } = state;
  const isRated = match.isRated && !hasDuplicatePlayer(match, mergedIds);
  const results = match.results.map((result): PlayerResult => {
    const playerId = mergedIds.get(result.playerId) ?? result.playerId;
    const rating = players.get(playerId)?.rating ?? INITIAL_RATING;
    return {
      match,
      playerId,
      position: result.position,
      score: result.score,
      teamIndex: result.teamIndex,
      isRated,
      ratingBefore: rating,
      ratingAfter: rating,
      wasTopRated: rating === topRating,
    };
  });
  if (isRated) {
    for (const result of results) result.ratingAfter = calculateRatingAfter(result, results);
  }
  return { match, isRated, results };
}

// A match logged offline can name two records that were merged meanwhile. The server rejects it.
function hasDuplicatePlayer({ results }: Match, mergedIds: MergedIds): boolean {
  if (mergedIds.size === 0) return false;
  const playerIds = results.map(({ playerId }) => mergedIds.get(playerId) ?? playerId);
  return new Set(playerIds).size < playerIds.length;
}

function findTopRating(players: ReadonlyMap<string, PlayerState>): number {
  let topRating = INITIAL_RATING;
  for (const { rating } of players.values()) {
    if (rating > topRating) topRating = rating;
  }
  return topRating;
}

function areOutcomesEqual(first: MatchOutcome, second: MatchOutcome): boolean {
  return (
    first.match === second.match &&
    first.results.every((result, index) => {
      const other = second.results[index];
      return (
        result.playerId === other?.playerId &&
        result.ratingBefore === other.ratingBefore &&
        result.wasTopRated === other.wasTopRated
      );
    })
  );
}
