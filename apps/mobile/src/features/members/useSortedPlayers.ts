import type { Player } from "@palmares/api-schema";
import { compareStrings, normalizeName } from "@palmares/core";

import { useCurrentLeague } from "../league-home/useCurrentLeague";

/** Every player record of the current league, by name. */
export function useSortedPlayers(): Player[] {
  return useCurrentLeague()
    .records.players.map((player) => ({ player, sortName: normalizeName(player.name) }))
    .sort((first, second) => compareStrings(first.sortName, second.sortName))
    .map(({ player }) => player);
}
