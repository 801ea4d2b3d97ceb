import type { CatalogueGame, GameFields } from "@palmares/api-schema";

import { CUSTOM_CATALOGUE_ID, getGameId } from "../ids";
import { normalizeName } from "../names";
import type { LeagueReplay } from "../ratings/types";

export const MIN_SEARCH_LENGTH = 3;

const PUNCTUATION_AND_SPACES = /[\p{P}\s]/gu;

function stripPunctuation(text: string): string {
  return normalizeName(text).replace(PUNCTUATION_AND_SPACES, "");
}

// A text made only of punctuation would otherwise match everything.
function getSearchKey(text: string): string {
  return stripPunctuation(text) || text.trim();
}

/**
 * The games whose name has every word of `query`, ignoring case, accents and punctuation. Exact
 * titles come first; the rest keep their order.
 */
export function searchGames<T extends { name: string }>(games: readonly T[], query: string): T[] {
  const words = query.split(/\s+/).map(stripPunctuation).filter(Boolean);
  const terms = words.length > 0 ? words : [getSearchKey(query)];
  const matchingGames = games.filter((game) => {
    const nameKey = getSearchKey(game.name);
    return terms.every((term) => nameKey.includes(term));
  });
  return sortExactTitlesFirst(matchingGames, query);
}

export function sortExactTitlesFirst<T extends { name: string }>(
  games: readonly T[],
  query: string,
): T[] {
  const queryKey = getSearchKey(query);
  const getOrder = (game: T): number => (getSearchKey(game.name) === queryKey ? 0 : 1);
  return [...games].sort((first, second) => getOrder(first) - getOrder(second));
}

export function createCustomGame(name: string): CatalogueGame {
  return {
    catalogueId: CUSTOM_CATALOGUE_ID,
    name: name.trim(),
    year: null,
    thumbnailUrl: null,
    minPlayers: null,
    maxPlayers: null,
  };
}

/** The league's record of `game`, which remembers how it is scored, or the fields of a new one. */
export function resolveLeagueGame(replay: LeagueReplay, game: CatalogueGame): GameFields {
  const id = getGameId(replay.records.league.id, game);
  const { catalogueId, name, year, thumbnailUrl, minPlayers, maxPlayers } = game;
  const fields = { catalogueId, name, year, thumbnailUrl, minPlayers, maxPlayers };
  return replay.gamesById.get(id) ?? { id, ...fields, isLowestScoreBest: false };
}
