import type { Match } from "@palmares/api-schema";

import { resolvePlayerId, type MergedIds } from "../players";
import { assignRatingsAfter, INITIAL_RATING } from "./elo";
import type { MatchOutcome, PlayerResult, RatingHistory } from "./types";

export const EMPTY_HISTORY: RatingHistory = {
  outcomes: [],
  resultsByPlayerId: new Map(),
  topRating: INITIAL_RATING,
};

interface PlayerState {
  id: string;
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
    state.players.set(playerId, {
      id: playerId,
      rating: getRating(history, playerId),
      addedResults: [],
    });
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
  const participants = match.results.map(
    ({ playerId }) => state.players.get(playerId) ?? resolvePlayerState(state, playerId),
  );
  const calculated = calculateOutcome(state, match, participants);
  const outcome = reusable && areOutcomesEqual(reusable, calculated) ? reusable : calculated;

  let hasTopRatingFallen = false;
  for (let index = 0; index < participants.length; index += 1) {
    const participant = participants[index]!;
    const result = outcome.results[index]!;
    const { ratingAfter } = result;
    participant.rating = ratingAfter;
    participant.addedResults.push(result);
    if (ratingAfter > state.topRating) state.topRating = ratingAfter;
    if (result.wasTopRated && ratingAfter < result.ratingBefore) hasTopRatingFallen = true;
  }
  // Scanning every player after every match would dominate the replay of a large league.
  if (hasTopRatingFallen) state.topRating = findTopRating(state.players);
  return outcome;
}

/** For a `playerId` that `players` lacks: a merged id, or a player's first match. */
function resolvePlayerState({ players, mergedIds }: FoldState, playerId: string): PlayerState {
  const id = resolvePlayerId(mergedIds, playerId);
  const player = players.get(id) ?? { id, rating: INITIAL_RATING, addedResults: [] };
  players.set(id, player);
  return player;
}

function calculateOutcome(
  { mergedIds, topRating }: FoldState,
  match: Match,
  participants: readonly PlayerState[],
): MatchOutcome {
  // A match logged offline can name two records that were merged meanwhile. The server rejects it.
  const hasDuplicatePlayer = mergedIds.size > 0 && new Set(participants).size < participants.length;
  const isRated = match.isRated && !hasDuplicatePlayer;
  const results = match.results.map(({ position, score, teamIndex }, index): PlayerResult => {
    const { id, rating } = participants[index]!;
    return {
      match,
      playerId: id,
      position,
      score,
      teamIndex,
      isRated,
      ratingBefore: rating,
      ratingAfter: rating,
      wasTopRated: rating === topRating,
    };
  });
  if (isRated) assignRatingsAfter(results);
  return { match, isRated, results };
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
