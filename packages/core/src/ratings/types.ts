import type { Game, Match, Player } from "@palmares/api-schema";

import type { MergedIds } from "../players";
import type { LeagueRecords } from "../records";

/** One participant's result in one match, with the ratings that the replay derived. */
export interface PlayerResult {
  match: Match;
  /** Resolved: a merged guest's result carries the id of the player it was merged into. */
  playerId: string;
  position: number;
  score: number | null;
  teamIndex: number | null;
  isRated: boolean;
  ratingBefore: number;
  /** Equals `ratingBefore` when `isRated` is false. */
  ratingAfter: number;
  /** Whether `ratingBefore` was the league's highest rating. */
  wasTopRated: boolean;
}

export interface MatchOutcome {
  match: Match;
  /** Unlike `match.isRated`, also false while two participants resolve to one player. */
  isRated: boolean;
  /** In the order of `match.results`. */
  results: readonly PlayerResult[];
}

/** The fold of an ordered list of matches. */
export interface RatingHistory {
  /** Oldest first. */
  outcomes: readonly MatchOutcome[];
  /** Oldest first, unrated matches included. A player with no match is absent. */
  resultsByPlayerId: ReadonlyMap<string, readonly PlayerResult[]>;
  topRating: number;
}

export interface LeagueReplay extends RatingHistory {
  records: LeagueRecords;
  /** The matches that are not deleted, oldest first. */
  matches: readonly Match[];
  outcomesByMatchId: ReadonlyMap<string, MatchOutcome>;
  /** A match can arrive before its players or its game, so a lookup may find nothing. */
  playersById: ReadonlyMap<string, Player>;
  gamesById: ReadonlyMap<string, Game>;
  mergedIds: MergedIds;
}
