import type { Change } from "@palmares/api-schema";
import type { ChangeInput } from "@palmares/core";

import type { TableName } from "@/storage/records";

export type { ChangeInput };

export interface RecordKey {
  table: TableName;
  id: string;
}

/** The record that `change` creates or modifies. */
export function getChangeTarget(change: ChangeInput): RecordKey {
  switch (change.type) {
    case "league.create":
    case "league.save":
      return { table: "leagues", id: change.record.id };
    case "player.save":
      return { table: "players", id: change.record.id };
    case "player.archive":
    case "player.unarchive":
      return { table: "players", id: change.playerId };
    case "game.save":
      return { table: "games", id: change.record.id };
    case "match.save":
      return { table: "matches", id: change.record.id };
    case "match.delete":
    case "match.restore":
    case "match.dismissConflict":
      return { table: "matches", id: change.matchId };
    case "photo.add":
      return { table: "photos", id: change.record.id };
    case "photo.remove":
      return { table: "photos", id: change.photoId };
    case "championship.save":
      return { table: "championships", id: change.record.id };
    case "championship.start":
    case "championship.delete":
    case "championship.finish":
    case "round.open":
    case "round.close":
      return { table: "championships", id: change.championshipId };
  }
}

/** Changes with equal keys do the same thing to the same record, so the later replaces the other. */
export function getReplacementKey(change: ChangeInput): string {
  return `${change.type}/${"roundId" in change ? change.roundId : getChangeTarget(change).id}`;
}

/** The ids of the records that the server must hold before it can accept `change`. */
export function getRequiredIds(change: Change): string[] {
  switch (change.type) {
    case "league.create":
      return [];
    case "league.save":
    case "player.save":
    case "game.save":
      return [change.leagueId];
    case "match.save":
      return [
        change.leagueId,
        change.record.gameId,
        ...change.record.results.map((result) => result.playerId),
      ];
    case "photo.add":
      return [change.record.matchId];
    case "championship.save":
      return [change.leagueId, ...change.record.rounds.flatMap((round) => round.gameId ?? [])];
    default:
      return [getChangeTarget(change).id];
  }
}
