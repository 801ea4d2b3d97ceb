import { groupByGame } from "./tally";
import type { LeagueReplay, MatchOutcome, PlayerResult } from "../ratings/types";

export type ScoredResult = PlayerResult & { score: number };

/** Every figure includes unrated matches. */
export interface GameSummary {
  /** Newest first. */
  outcomes: MatchOutcome[];
  /** The best score in the game's direction; a tie goes to whoever reached it first. */
  recordResult: ScoredResult | null;
  averageScore: number | null;
  averageDurationMin: number | null;
  cooperativeCount: number;
  cooperativeWinCount: number;
}

export function getGameSummary(replay: LeagueReplay, gameId: string): GameSummary {
  const outcomes = replay.outcomes.filter((outcome) => outcome.match.gameId === gameId);
  const matches = outcomes.map((outcome) => outcome.match);
  const scoredResults = outcomes.flatMap(getScoredResults);
  const isLowestScoreBest = replay.gamesById.get(gameId)?.isLowestScoreBest ?? false;
  return {
    outcomes: outcomes.reverse(),
    recordResult: findRecordResult(scoredResults, isLowestScoreBest),
    averageScore: calculateAverage(scoredResults.map((result) => result.score)),
    averageDurationMin: calculateAverage(matches.flatMap((match) => match.durationMin ?? [])),
    cooperativeCount: matches.filter((match) => match.format === "cooperative").length,
    cooperativeWinCount: matches.filter((match) => match.isCooperativeWin).length,
  };
}

/** The ids of the games with a match: most played first, then most recently played. */
export function getPlayedGameIds(replay: LeagueReplay): string[] {
  return groupByGame(replay.outcomes).map(([gameId]) => gameId);
}

function getScoredResults({ results }: MatchOutcome): ScoredResult[] {
  return results.filter((result): result is ScoredResult => result.score !== null);
}

function findRecordResult(
  results: ScoredResult[],
  isLowestScoreBest: boolean,
): ScoredResult | null {
  const sign = isLowestScoreBest ? -1 : 1;
  return results.reduce<ScoredResult | null>(
    (best, result) => (!best || sign * result.score > sign * best.score ? result : best),
    null,
  );
}

function calculateAverage(values: readonly number[]): number | null {
  return values.length === 0 ? null : values.reduce((sum, value) => sum + value, 0) / values.length;
}
