import type { Match } from "@palmares/api-schema";

import { compareMatches } from "../matches";
import { getMergedIds, resolvePlayerId, type MergedIds } from "../players";
import { indexById, type LeagueRecords } from "../records";
import { EMPTY_HISTORY, extendHistory } from "./ratingHistory";
import type { LeagueReplay, MatchOutcome, PlayerResult, RatingHistory } from "./types";

type RecordIndexes = Pick<LeagueReplay, "records" | "playersById" | "gamesById" | "mergedIds">;

export function replayLeague(records: LeagueRecords): LeagueReplay {
  return replayAllMatches(indexRecords(records));
}

/**
 * Equals `replayLeague(records)` and leaves `previous` unchanged. Unchanged records must keep their
 * object identity; unchanged outcomes then keep theirs, and appended matches cost no full replay.
 */
export function updateReplay(previous: LeagueReplay, records: LeagueRecords): LeagueReplay {
  if (records === previous.records) return previous;
  const indexes = indexRecords(records, previous);
  const appendedMatches = areMergedIdsEqual(previous.mergedIds, indexes.mergedIds)
    ? findAppendedMatches(previous, records.matches)
    : null;
  if (appendedMatches === null) return replayAllMatches(indexes, previous.outcomesByMatchId);
  if (appendedMatches.length === 0) return { ...previous, ...indexes };

  const history = extendHistory(previous, appendedMatches, indexes.mergedIds);
  const outcomesByMatchId = new Map(previous.outcomesByMatchId);
  for (const outcome of history.outcomes.slice(previous.outcomes.length)) {
    outcomesByMatchId.set(outcome.match.id, outcome);
  }
  const matches = previous.matches.concat(appendedMatches);
  return { ...indexes, ...history, matches, outcomesByMatchId };
}

/** Replays the matches of `gameId` alone, from the initial rating. */
export function replayGame(replay: LeagueReplay, gameId: string): RatingHistory {
  const matches = replay.matches.filter((match) => match.gameId === gameId);
  return extendHistory(EMPTY_HISTORY, matches, replay.mergedIds);
}

/** Every result of `playerId`, which may be a merged id, oldest first. */
export function getPlayerResults(replay: LeagueReplay, playerId: string): readonly PlayerResult[] {
  return replay.resultsByPlayerId.get(resolvePlayerId(replay.mergedIds, playerId)) ?? [];
}

function replayAllMatches(
  indexes: RecordIndexes,
  reusableOutcomes?: ReadonlyMap<string, MatchOutcome>,
): LeagueReplay {
  const matches = indexes.records.matches
    .filter((match) => match.deletedAt === null)
    .sort(compareMatches);
  const history = extendHistory(EMPTY_HISTORY, matches, indexes.mergedIds, reusableOutcomes);
  const outcomesByMatchId = new Map<string, MatchOutcome>();
  for (const outcome of history.outcomes) outcomesByMatchId.set(outcome.match.id, outcome);
  return { ...indexes, ...history, matches, outcomesByMatchId };
}

/** Returns the new matches in order, or null when the history changed in any other way. */
function findAppendedMatches(previous: LeagueReplay, matches: readonly Match[]): Match[] | null {
  if (matches === previous.records.matches) return [];
  const lastMatch = previous.matches.at(-1);
  const appendedMatches: Match[] = [];
  let retainedCount = 0;
  const previousMatches = previous.records.matches;
  for (let index = 0; index < matches.length; index += 1) {
    const match = matches[index]!;
    if (match.deletedAt !== null) continue;
    // A match usually keeps its index, which saves a lookup in a map of the whole history.
    const isRetained =
      match === previousMatches[index] || previous.outcomesByMatchId.get(match.id)?.match === match;
    if (isRetained) retainedCount += 1;
    else if (lastMatch && compareMatches(match, lastMatch) <= 0) return null;
    else appendedMatches.push(match);
  }
  return retainedCount === previous.matches.length ? appendedMatches.sort(compareMatches) : null;
}

function indexRecords(records: LeagueRecords, previous?: LeagueReplay): RecordIndexes {
  const hasSamePlayers = previous?.records.players === records.players;
  const hasSameGames = previous?.records.games === records.games;
  return {
    records,
    playersById: hasSamePlayers ? previous.playersById : indexById(records.players),
    mergedIds: hasSamePlayers ? previous.mergedIds : getMergedIds(records.players),
    gamesById: hasSameGames ? previous.gamesById : indexById(records.games),
  };
}

function areMergedIdsEqual(first: MergedIds, second: MergedIds): boolean {
  return (
    first.size === second.size && [...first].every(([id, target]) => second.get(id) === target)
  );
}
