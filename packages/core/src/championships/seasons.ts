import type { Championship } from "@palmares/api-schema";

import { compareStrings } from "../names";
import { resolvePlayerId } from "../players";
import type { LeagueReplay } from "../ratings/types";

/** Finished championships, the latest first. */
export function getSeasons(championships: readonly Championship[]): Championship[] {
  return championships
    .filter(({ status, deletedAt }) => status === "finished" && deletedAt === null)
    .sort((first, second) => compareStrings(second.finishedAt ?? "", first.finishedAt ?? ""));
}

/** The ids stored at the finish; a player may have been merged since. */
export function getChampionIds(season: Championship): string[] {
  return (season.finalStandings ?? []).filter(({ rank }) => rank === 1).map((row) => row.playerId);
}

/** The seasons that `playerId`, or a player merged with them, won or shared; the latest first. */
export function getPlayerTitles(replay: LeagueReplay, playerId: string): Championship[] {
  const resolvedId = resolvePlayerId(replay.mergedIds, playerId);
  return getSeasons(replay.records.championships).filter((season) =>
    getChampionIds(season).some((id) => resolvePlayerId(replay.mergedIds, id) === resolvedId),
  );
}
