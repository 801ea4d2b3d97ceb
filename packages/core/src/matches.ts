import type { Match } from "@palmares/api-schema";

import { compareStrings } from "./names";

type MatchOrder = Pick<Match, "playedAt" | "createdAt" | "id">;

/** Rating order, oldest first. */
export function compareMatches(first: MatchOrder, second: MatchOrder): number {
  if (first.playedAt !== second.playedAt) return first.playedAt < second.playedAt ? -1 : 1;
  return compareStrings(first.createdAt, second.createdAt) || compareStrings(first.id, second.id);
}

/** The calendar day (YYYY-MM-DD) at the logger's UTC offset, so every device shows the same. */
export function getMatchDay(match: Pick<Match, "playedAt" | "utcOffsetMin">): string {
  return new Date(Date.parse(match.playedAt) + match.utcOffsetMin * 60_000)
    .toISOString()
    .slice(0, 10);
}

/** Turns sort keys (lowest first) into positions without gaps: [4, 1, 1] becomes [2, 1, 1]. */
export function renumberPositions(sortKeys: readonly number[]): number[] {
  const distinctKeys = [...new Set(sortKeys)].sort((first, second) => first - second);
  return sortKeys.map((sortKey) => distinctKeys.indexOf(sortKey) + 1);
}
