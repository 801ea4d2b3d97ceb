import type { Game } from "@palmares/api-schema";
import { v5 as createUuidV5 } from "uuid";

import { normalizeName } from "./names";

export const CUSTOM_CATALOGUE_ID = 0;

/** Deterministic, so that two offline devices that add the same game create one record. */
export function getGameId(leagueId: string, game: Pick<Game, "catalogueId" | "name">): string {
  const key =
    game.catalogueId === CUSTOM_CATALOGUE_ID
      ? `game:custom:${normalizeName(game.name)}`
      : `game:catalogue:${game.catalogueId}`;
  return createUuidV5(key, leagueId);
}

/** Deterministic, so that importing a file twice creates each record once. */
export function getImportedId(leagueId: string, kind: string, sourceKey: string): string {
  return createUuidV5(`import:${kind}:${sourceKey}`, leagueId);
}
