import { compareStrings } from "../names";
import { resolvePlayerId } from "../players";
import { advanceStreak } from "./tally";
import { getTitles } from "./titles";
import { areOpponents } from "../ratings/elo";
import { getPlayerResults } from "../ratings/replay";
import type { LeagueReplay, PlayerResult } from "../ratings/types";

export const BADGE_CODES = [
  "first_match",
  "matches_10",
  "matches_50",
  "matches_100",
  "win_streak_5",
  "beat_top_rated",
  "distinct_games_10",
  "first_title",
] as const;

export type BadgeCode = (typeof BADGE_CODES)[number];

export interface Badge {
  id: string;
  playerId: string;
  code: BadgeCode;
  earnedAt: string;
  /** Null for `first_title`, which a championship awards. */
  matchId: string | null;
}

export interface BadgeProgress {
  code: BadgeCode;
  /** Null while the badge is locked. */
  badge: Badge | null;
  /** At most `targetCount`. For a locked streak badge, the current streak. */
  currentCount: number;
  targetCount: number;
}

type Counter = "matches" | "streak" | "topRatedWins" | "games";

const MATCH_BADGE_RULES: readonly { code: BadgeCode; counter: Counter; targetCount: number }[] = [
  { code: "first_match", counter: "matches", targetCount: 1 },
  { code: "matches_10", counter: "matches", targetCount: 10 },
  { code: "matches_50", counter: "matches", targetCount: 50 },
  { code: "matches_100", counter: "matches", targetCount: 100 },
  { code: "win_streak_5", counter: "streak", targetCount: 5 },
  { code: "beat_top_rated", counter: "topRatedWins", targetCount: 1 },
  { code: "distinct_games_10", counter: "games", targetCount: 10 },
];

/** Every badge, earned or locked, in the order of `BADGE_CODES`. */
export function getBadgeProgress(replay: LeagueReplay, playerId: string): BadgeProgress[] {
  const resolvedId = resolvePlayerId(replay.mergedIds, playerId);
  const results = getPlayerResults(replay, resolvedId).filter((result) => result.isRated);

  const matchBadges = MATCH_BADGE_RULES.map(({ code, counter, targetCount }): BadgeProgress => {
    const advanceCount = createCounter(counter, replay);
    let currentCount = 0;
    for (const result of results) {
      currentCount = advanceCount(currentCount, result);
      if (currentCount === targetCount) {
        const badge = createBadge(resolvedId, code, result.match.playedAt, result.match.id);
        return { code, badge, currentCount, targetCount };
      }
    }
    return { code, badge: null, currentCount, targetCount };
  });
  return [...matchBadges, getTitleProgress(replay, resolvedId)];
}

export function getBadges(replay: LeagueReplay, playerId: string): Badge[] {
  return getBadgeProgress(replay, playerId).flatMap(({ badge }) => badge ?? []);
}

/** The badges that `matchId` earned, by finishing position and then in the order of `BADGE_CODES`. */
export function getMatchBadges(replay: LeagueReplay, matchId: string): Badge[] {
  const outcome = replay.outcomesByMatchId.get(matchId);
  if (!outcome?.isRated) return [];
  return [...outcome.results]
    .sort(
      (first, second) =>
        first.position - second.position || compareStrings(first.playerId, second.playerId),
    )
    .flatMap((result) => getBadges(replay, result.playerId))
    .filter((badge) => badge.matchId === matchId);
}

function createCounter(
  counter: Counter,
  replay: LeagueReplay,
): (count: number, result: PlayerResult) => number {
  switch (counter) {
    case "matches":
      return (count) => count + 1;
    case "streak":
      return advanceStreak;
    case "topRatedWins":
      return (count, result) => count + Number(hasBeatenTopRated(replay, result));
    case "games": {
      const gameIds = new Set<string>();
      return (_count, result) => gameIds.add(result.match.gameId).size;
    }
  }
}

function hasBeatenTopRated(replay: LeagueReplay, result: PlayerResult): boolean {
  const participants = replay.outcomesByMatchId.get(result.match.id)?.results ?? [];
  return participants.some(
    (other) =>
      other.wasTopRated &&
      other.ratingBefore > result.ratingBefore &&
      other.position > result.position &&
      areOpponents(result, other),
  );
}

function getTitleProgress(replay: LeagueReplay, playerId: string): BadgeProgress {
  const code = "first_title";
  const earnedAt = getTitles(replay, playerId).at(-1)?.finishedAt;
  const badge = earnedAt ? createBadge(playerId, code, earnedAt, null) : null;
  return { code, badge, currentCount: badge ? 1 : 0, targetCount: 1 };
}

function createBadge(
  playerId: string,
  code: BadgeCode,
  earnedAt: string,
  matchId: string | null,
): Badge {
  return { id: `${playerId}:${code}`, playerId, code, earnedAt, matchId };
}
