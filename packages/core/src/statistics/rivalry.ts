import type { Match } from "@palmares/api-schema";

import { compareStrings } from "../names";
import { resolvePlayerId } from "../players";
import { groupByGame } from "./tally";
import { areOpponents, calculateExpectedScore } from "../ratings/elo";
import { getRating } from "../ratings/ratingHistory";
import { getPlayerResults } from "../ratings/replay";
import type { LeagueReplay, PlayerResult } from "../ratings/types";

// Added to every record when opponents are compared, so that one lucky match does not decide.
const PRIOR_TIE_COUNT = 10;

/** From one player's side: how often they finished ahead of, behind or tied with the other. */
export interface HeadToHead {
  aheadCount: number;
  behindCount: number;
  tiedCount: number;
}

export interface Duel {
  match: Match;
  result: PlayerResult;
  opponentResult: PlayerResult;
}

export interface Rivalry extends HeadToHead {
  /** Most played first. */
  games: (HeadToHead & { gameId: string })[];
  /** The rated matches with both players as opponents, newest first. */
  duels: Duel[];
  /** From 0 to 1: the chance that the player finishes ahead next time, from the current ratings. */
  expectedScore: number;
}

export interface OpponentRecord extends HeadToHead {
  opponentId: string;
}

export function getRivalry(replay: LeagueReplay, playerId: string, opponentId: string): Rivalry {
  const resolvedId = resolvePlayerId(replay.mergedIds, playerId);
  const resolvedOpponentId = resolvePlayerId(replay.mergedIds, opponentId);
  const opponentResults = new Map<Match, PlayerResult>();
  for (const result of getPlayerResults(replay, opponentId))
    opponentResults.set(result.match, result);

  const duels: Duel[] = [];
  for (const result of getPlayerResults(replay, playerId)) {
    const opponentResult = opponentResults.get(result.match);
    if (opponentResult && isDuel(result, opponentResult)) {
      duels.push({ match: result.match, result, opponentResult });
    }
  }
  return {
    ...tallyDuels(duels),
    games: groupByGame(duels).map(([gameId, gameDuels]) => ({ gameId, ...tallyDuels(gameDuels) })),
    duels: duels.reverse(),
    expectedScore: calculateExpectedScore(
      getRating(replay, resolvedId),
      getRating(replay, resolvedOpponentId),
    ),
  };
}

/** The record of `playerId` against each opponent, the most frequent one first. */
export function getOpponentRecords(replay: LeagueReplay, playerId: string): OpponentRecord[] {
  const recordsByOpponentId = new Map<string, OpponentRecord>();
  for (const result of getPlayerResults(replay, playerId)) {
    for (const other of replay.outcomesByMatchId.get(result.match.id)?.results ?? []) {
      if (!isDuel(result, other)) continue;
      let record = recordsByOpponentId.get(other.playerId);
      if (!record) {
        record = { opponentId: other.playerId, aheadCount: 0, behindCount: 0, tiedCount: 0 };
        recordsByOpponentId.set(other.playerId, record);
      }
      countDuel(record, result, other);
    }
  }
  return [...recordsByOpponentId.values()].sort(
    (first, second) =>
      getDuelCount(second) - getDuelCount(first) ||
      compareStrings(first.opponentId, second.opponentId),
  );
}

/**
 * Among `records` whose opponent has finished ahead at least once, the one with the largest share
 * of the duels. A tie goes to the earlier record.
 */
export function findToughestOpponent(records: readonly OpponentRecord[]): OpponentRecord | null {
  let toughest: OpponentRecord | null = null;
  for (const record of records) {
    if (record.behindCount === 0) continue;
    if (!toughest || getOpponentShare(record) > getOpponentShare(toughest)) toughest = record;
  }
  return toughest;
}

export function getDuelCount({ aheadCount, behindCount, tiedCount }: HeadToHead): number {
  return aheadCount + behindCount + tiedCount;
}

function getOpponentShare(record: HeadToHead): number {
  const tiedCount = record.tiedCount + PRIOR_TIE_COUNT;
  return (record.behindCount + tiedCount / 2) / (getDuelCount(record) + PRIOR_TIE_COUNT);
}

function isDuel(result: PlayerResult, other: PlayerResult): boolean {
  return result.isRated && other !== result && areOpponents(result, other);
}

function tallyDuels(duels: readonly Duel[]): HeadToHead {
  const record = { aheadCount: 0, behindCount: 0, tiedCount: 0 };
  for (const { result, opponentResult } of duels) countDuel(record, result, opponentResult);
  return record;
}

function countDuel(record: HeadToHead, result: PlayerResult, opponentResult: PlayerResult): void {
  if (result.position < opponentResult.position) record.aheadCount += 1;
  else if (result.position > opponentResult.position) record.behindCount += 1;
  else record.tiedCount += 1;
}
