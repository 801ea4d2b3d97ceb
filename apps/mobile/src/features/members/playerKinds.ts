import type { Player } from "@palmares/api-schema";

/** A player with no account who can be renamed, archived, claimed or merged. */
export function isGuest(player: Player): boolean {
  return player.userId === null && player.mergedIntoId === null && !player.isFormerMember;
}
