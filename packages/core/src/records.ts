import type { Championship, Game, League, Match, Photo, Player } from "@palmares/api-schema";

/** Every record of one league, soft-deleted ones included, in no particular order. */
export interface LeagueRecords {
  league: League;
  players: readonly Player[];
  games: readonly Game[];
  matches: readonly Match[];
  photos: readonly Photo[];
  championships: readonly Championship[];
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}
