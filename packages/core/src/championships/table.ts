import type { Championship, FinalStanding } from "@palmares/api-schema";

import { compareStrings } from "../names";
import { getRoundResults, type RoundResult } from "./roundResults";
import { getRating } from "../ratings/ratingHistory";
import type { LeagueReplay } from "../ratings/types";

export interface RoundScore {
  points: number;
  isWin: boolean;
  /** False when the round is outside the player's best `countedRoundLimit` rounds. */
  isCounted: boolean;
}

type Tiebreak = "roundWins" | "rating";

export interface ChampionshipStanding extends FinalStanding {
  /** In round order; null where the player has no rated match. */
  roundScores: (RoundScore | null)[];
  /** What ranks this row above the next one, when both have the same points. */
  tiebreak: Tiebreak | null;
}

export interface ChampionshipTable {
  standings: ChampionshipStanding[];
  rounds: RoundResult[];
}

type Totals = Omit<FinalStanding, "rank">;

/** The live table, or the stored final standings once the championship has finished. */
export function getChampionshipTable(
  replay: LeagueReplay,
  championship: Championship,
): ChampionshipTable {
  const rounds = getRoundResults(replay, championship);
  const getScores = (playerId: string): (RoundScore | null)[] =>
    getRoundScores(rounds, playerId, championship.countedRoundLimit);

  const rows = championship.finalStandings
    ? championship.finalStandings
        .map((standing) => ({ ...standing, roundScores: getScores(standing.playerId) }))
        .sort((first, second) => first.rank - second.rank)
    : rankTotals(
        getParticipantIds(rounds).map((playerId) => {
          const roundScores = getScores(playerId);
          const rating = getRating(replay, playerId);
          return { playerId, rating, roundScores, ...sumRoundScores(roundScores) };
        }),
      );
  const standings = rows.map((row, index) => ({
    ...row,
    tiebreak: getTiebreak(row, rows[index + 1]),
  }));
  return { standings, rounds };
}

function getParticipantIds(rounds: readonly RoundResult[]): string[] {
  return [...new Set(rounds.flatMap((round) => [...round.pointsByPlayerId.keys()]))];
}

function getRoundScores(
  rounds: readonly RoundResult[],
  playerId: string,
  countedRoundLimit: number | null,
): (RoundScore | null)[] {
  const scores = rounds.map(({ pointsByPlayerId, winnerIds }): RoundScore | null => {
    const points = pointsByPlayerId.get(playerId);
    if (points === undefined) return null;
    return { points, isWin: winnerIds.includes(playerId), isCounted: true };
  });
  if (countedRoundLimit === null) return scores;
  const droppedScores = scores
    .filter((score) => score !== null)
    .sort((first, second) => second.points - first.points)
    .slice(countedRoundLimit);
  for (const score of droppedScores) score.isCounted = false;
  return scores;
}

function sumRoundScores(
  scores: readonly (RoundScore | null)[],
): Pick<Totals, "points" | "roundWinCount"> {
  let points = 0;
  let roundWinCount = 0;
  for (const score of scores) {
    if (score?.isCounted) points += score.points;
    if (score?.isWin) roundWinCount += 1;
  }
  return { points, roundWinCount };
}

function compareTotals(first: Totals, second: Totals): number {
  return (
    second.points - first.points ||
    second.roundWinCount - first.roundWinCount ||
    second.rating - first.rating
  );
}

/** Rows that no tiebreak separates share a rank, and the next rank skips: 1, 1, 3. */
function rankTotals<Row extends Totals>(rows: Row[]): (Row & { rank: number })[] {
  rows.sort(
    (first, second) =>
      compareTotals(first, second) || compareStrings(first.playerId, second.playerId),
  );
  let rank = 1;
  return rows.map((row, index) => {
    const previous = rows[index - 1];
    if (previous && compareTotals(previous, row) !== 0) rank = index + 1;
    return { ...row, rank };
  });
}

function getTiebreak(row: Totals, next: Totals | undefined): Tiebreak | null {
  if (next?.points !== row.points) return null;
  if (row.roundWinCount !== next.roundWinCount) return "roundWins";
  return row.rating === next.rating ? null : "rating";
}
