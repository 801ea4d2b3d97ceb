import { compareMatches, getMatchDay, resolvePlayerId } from "@palmares/core";

import type { DeviceMatch, LeagueView } from "@/sync";

export type MatchListItem =
  { type: "day"; key: string; day: string } | { type: "match"; key: string; match: DeviceMatch };

export interface MatchFilter {
  gameId: string | null;
  playerId: string | null;
}

/** Newest first. A rejected match is listed as it was typed, so that it can be found and fixed. */
export function getListedMatches(league: LeagueView, filter: MatchFilter): DeviceMatch[] {
  const { gameId, playerId } = filter;
  const { mergedIds } = league.replay;
  const hasPlayer = (match: DeviceMatch): boolean =>
    match.results.some((result) => resolvePlayerId(mergedIds, result.playerId) === playerId);
  return [...league.matchesById.values()]
    .filter((match) => match.deletedAt === null)
    .filter((match) => gameId === null || match.gameId === gameId)
    .filter((match) => playerId === null || hasPlayer(match))
    .sort((first, second) => compareMatches(second, first));
}

/** Each day appears once, although matches logged in different time zones can interleave. */
export function groupMatchesByDay(matches: readonly DeviceMatch[]): MatchListItem[] {
  const itemsByDay = new Map<string, MatchListItem[]>();
  for (const match of matches) {
    const day = getMatchDay(match);
    const items = itemsByDay.get(day) ?? [{ type: "day", key: day, day }];
    items.push({ type: "match", key: match.id, match });
    itemsByDay.set(day, items);
  }
  return [...itemsByDay.values()].flat();
}
