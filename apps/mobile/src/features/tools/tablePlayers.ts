import type { Player } from "@palmares/api-schema";
import { isSelectablePlayer, normalizeName } from "@palmares/core";

import type { LeagueView } from "@/sync";
import { getIdentityColor, identityColors } from "@/theme";

import type { TablePlayer } from "./toolsState";

export function hasSameName(first: { name: string }, second: { name: string }): boolean {
  return normalizeName(first.name) === normalizeName(second.name);
}

export function getUnusedColor(players: readonly TablePlayer[]): string {
  const usedColors = new Set(players.map((player) => player.color));
  return identityColors.find((color) => !usedColors.has(color)) ?? getIdentityColor(players.length);
}

/** The league's record of someone at the table: by id if they were picked from it, or by name. */
export function findLeaguePlayer(league: LeagueView, player: TablePlayer): Player | undefined {
  const candidates = league.records.players.filter(isSelectablePlayer);
  return (
    candidates.find((candidate) => candidate.id === player.id) ??
    candidates.find((candidate) => hasSameName(candidate, player))
  );
}
