import type { Match } from "@palmares/api-schema";

import type { PlayerResult } from "../ratings/types";

/** Counts over rated matches. */
export interface ResultTally {
  matchesPlayed: number;
  winCount: number;
  /** From 0 to 1; 0 when `matchesPlayed` is 0. */
  winRate: number;
  /** How often the player finished in positions 1, 2 and 3. */
  podiumCounts: [number, number, number];
}

// A new match leaves the result lists of all other players identical, so their counts are reused.
const tallyByResults = new WeakMap<readonly PlayerResult[], ResultTally>();

export function tallyResults(results: readonly PlayerResult[]): ResultTally {
  const tally = tallyByResults.get(results) ?? countResults(results);
  tallyByResults.set(results, tally);
  return tally;
}

function countResults(results: readonly PlayerResult[]): ResultTally {
  let matchesPlayed = 0;
  let winCount = 0;
  let secondCount = 0;
  let thirdCount = 0;
  for (const { isRated, position } of results) {
    if (!isRated) continue;
    matchesPlayed += 1;
    if (position === 1) winCount += 1;
    else if (position === 2) secondCount += 1;
    else if (position === 3) thirdCount += 1;
  }
  return {
    matchesPlayed,
    winCount,
    winRate: matchesPlayed === 0 ? 0 : winCount / matchesPlayed,
    podiumCounts: [winCount, secondCount, thirdCount],
  };
}

/** The run of first positions after the rated `result`, given the run before it. */
export function advanceStreak(streak: number, result: PlayerResult): number {
  return result.position === 1 ? streak + 1 : 0;
}

/** Groups `items`, which are oldest first, by game: most played first, then most recently played. */
export function groupByGame<T extends { match: Match }>(items: readonly T[]): [string, T[]][] {
  const itemsByGameId = new Map<string, T[]>();
  // Reading newest first makes insertion order the tiebreak of the stable sort.
  for (const item of [...items].reverse()) {
    const gameItems = itemsByGameId.get(item.match.gameId);
    if (gameItems) gameItems.push(item);
    else itemsByGameId.set(item.match.gameId, [item]);
  }
  return [...itemsByGameId].sort((first, second) => second[1].length - first[1].length);
}
