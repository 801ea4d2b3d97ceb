import type { DeviceChampionship, DeviceMatch, LeagueView } from "./viewTypes";

export type News =
  | { kind: "matches"; view: LeagueView; matches: DeviceMatch[] }
  | { kind: "conflict"; view: LeagueView; match: DeviceMatch }
  | { kind: "seasonFinished"; view: LeagueView; championship: DeviceChampionship };

function findMatchNews(before: LeagueView, view: LeagueView, userId: string): News[] {
  if (before.records.matches === view.records.matches) return [];
  const ownPlayerIds = new Set(
    view.records.players.filter((player) => player.userId === userId).map(({ id }) => id),
  );
  const news: News[] = [];
  const matches: DeviceMatch[] = [];
  for (const match of view.records.matches) {
    const previous = before.matchesById.get(match.id);
    if (previous === match || match.deletedAt !== null) continue;
    if (previous) {
      // Only the logger and the owner can edit a match, so a conflict is between those two.
      const isEditor = match.loggedBy === userId || view.isOwner;
      if (isEditor && match.hasConflict && !previous.hasConflict) {
        news.push({ kind: "conflict", view, match });
      }
    } else if (
      match.loggedBy !== userId &&
      match.importId === null &&
      match.results.some(({ playerId }) => ownPlayerIds.has(playerId))
    ) {
      matches.push(match);
    }
  }
  return matches.length > 0 ? [{ kind: "matches", view, matches }, ...news] : news;
}

function findSeasonNews(before: LeagueView, view: LeagueView): News[] {
  return view.records.championships
    .filter(
      ({ id, status }) =>
        status === "finished" &&
        before.records.championships.find((previous) => previous.id === id)?.status !== "finished",
    )
    .map((championship) => ({ kind: "seasonFinished", view, championship }));
}

/** What a sync brought for `userId`. A league that is new to the device brings no news. */
export function findNews(
  viewsBefore: readonly LeagueView[],
  viewsAfter: readonly LeagueView[],
  userId: string,
): News[] {
  return viewsAfter.flatMap((view) => {
    const before = viewsBefore.find(({ records }) => records.league.id === view.records.league.id);
    if (!before) return [];
    return [...findMatchNews(before, view, userId), ...findSeasonNews(before, view)];
  });
}
