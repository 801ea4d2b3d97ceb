import type { ErrorCode, Match } from "@palmares/api-schema";
import { isMatchInFinishedSeason } from "@palmares/core";

import type { LeagueView } from "@/sync";

type EditRefusalCode = Extract<ErrorCode, "not_member" | "not_logger_or_owner" | "season_finished">;

/** Why `userId` cannot edit or delete `match` or change its photos, or null when they can. */
export function getEditRefusalCode(
  league: LeagueView,
  match: Match,
  userId: string,
): EditRefusalCode | null {
  if (league.readOnlyReason !== null) return "not_member";
  // A rejected version may name a finished season that the match never joined.
  const acceptedMatch = league.replay.outcomesByMatchId.get(match.id)?.match;
  if (acceptedMatch && isMatchInFinishedSeason(league.records.championships, acceptedMatch)) {
    return "season_finished";
  }
  return league.isOwner || match.loggedBy === userId ? null : "not_logger_or_owner";
}
