import type { Championship } from "@palmares/api-schema";

import { getChampionIds, getSeasons } from "../championships/seasons";
import { resolvePlayerId } from "../players";
import type { LeagueReplay } from "../ratings/types";

/** The finished championships in which the resolved `playerId` ranked first, the latest first. */
export function getTitles(replay: LeagueReplay, playerId: string): Championship[] {
  return getSeasons(replay.records.championships).filter((season) =>
    getChampionIds(season).some((id) => resolvePlayerId(replay.mergedIds, id) === playerId),
  );
}
