import type { Championship } from "@palmares/api-schema";
import { compareStrings } from "../names";
import { resolvePlayerId } from "../players";
import type { LeagueReplay } from "../ratings/types";

/** The finished championships in which the resolved `playerId` ranked first, oldest first. */
export function getTitles(replay: LeagueReplay, playerId: string): Championship[] {
  return replay.records.championships
    .filter(
      ({ status, deletedAt, finalStandings }) =>
        status === "finished" &&
        deletedAt === null &&
        finalStandings?.some(
          (standing) =>
            standing.rank === 1 &&
            resolvePlayerId(replay.mergedIds, standing.playerId) === playerId,
        ),
    )
    .sort(
      (first, second) =>
        compareStrings(first.finishedAt ?? "", second.finishedAt ?? "") ||
        compareStrings(first.id, second.id),
    );
}
