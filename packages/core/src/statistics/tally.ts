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

export function tallyResults(results: readonly PlayerResult[]): ResultTally {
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
