import type { Championship } from "@palmares/api-schema";

import { compareStrings } from "../names";

/** Finished championships, the latest first. */
export function getSeasons(championships: readonly Championship[]): Championship[] {
  return championships
    .filter(({ status, deletedAt }) => status === "finished" && deletedAt === null)
    .sort(
      (first, second) =>
        compareStrings(second.finishedAt ?? "", first.finishedAt ?? "") ||
        compareStrings(second.id, first.id),
    );
}

/** The ids stored at the finish; a player may have been merged since. */
export function getChampionIds(season: Championship): string[] {
  return (season.finalStandings ?? []).filter(({ rank }) => rank === 1).map((row) => row.playerId);
}
