import type { CatalogueGame } from "@palmares/api-schema";

import type { KeyValueStorage } from "@/services/types";
import { readJson, writeJson } from "@/storage/json";

interface CachedGame extends CatalogueGame {
  cachedAt: string;
}

const STORAGE_KEY = "catalogue/games";
const MAX_CACHED_GAME_COUNT = 1000;

/** The catalogue games that earlier searches returned, the latest first. */
export function readCachedGames(storage: KeyValueStorage): CachedGame[] {
  return readJson<CachedGame[]>(storage, STORAGE_KEY) ?? [];
}

export function cacheGames(storage: KeyValueStorage, games: CatalogueGame[], nowMs: number): void {
  const cachedAt = new Date(nowMs).toISOString();
  const catalogueIds = new Set(games.map((game) => game.catalogueId));
  const olderGames = readCachedGames(storage).filter((game) => !catalogueIds.has(game.catalogueId));
  const cachedGames = [...games.map((game) => ({ ...game, cachedAt })), ...olderGames];
  writeJson(storage, STORAGE_KEY, cachedGames.slice(0, MAX_CACHED_GAME_COUNT));
}
