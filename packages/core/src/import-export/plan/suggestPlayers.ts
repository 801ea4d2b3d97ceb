import type { Player } from "@palmares/api-schema";

import { getImportedId } from "../../ids";
import { normalizeName } from "../../names";
import { canReceiveResults, getMergedIds, resolvePlayerId } from "../../players";
import type { LeagueRecords } from "../../records";
import type { SourcePlayer } from "../history";
import type { ImportPreview } from "./preview";

/**
 * The league player that each source player becomes. An id that the league does not have yet is a
 * new guest, and is the `getSourcePlayerId` of the source player who gives it its name.
 */
export type PlayerMapping = ReadonlyMap<SourcePlayer, string>;

/** The id of the guest made for `player`, and of that player's result in every imported match. */
export function getSourcePlayerId(leagueId: string, player: SourcePlayer): string {
  return getImportedId(leagueId, "player", player.key);
}

function getFirstName(name: string): string {
  return normalizeName(name).split(" ")[0] ?? "";
}

/** Keys that several items share are left out: a guess between namesakes would be silent. */
function indexUniquely<Item>(items: readonly Item[], getKey: (item: Item) => string) {
  const itemsByKey = new Map<string, Item | null>();
  for (const item of items)
    itemsByKey.set(getKey(item), itemsByKey.has(getKey(item)) ? null : item);
  return itemsByKey;
}

function* pairByName(
  sourcePlayers: readonly SourcePlayer[],
  leaguePlayers: readonly Player[],
  getKey: (name: string) => string,
): Generator<[SourcePlayer, Player]> {
  const leaguePlayersByKey = indexUniquely(leaguePlayers, ({ name }) => getKey(name));
  for (const [key, sourcePlayer] of indexUniquely(sourcePlayers, ({ name }) => getKey(name))) {
    const leaguePlayer = leaguePlayersByKey.get(key);
    if (sourcePlayer && leaguePlayer) yield [sourcePlayer, leaguePlayer];
  }
}

/**
 * In order of trust: the choice of an earlier import, the same name, the file's own player for the
 * importing one, a lone first name for a full name, and otherwise a new guest.
 */
export function suggestPlayers(
  preview: ImportPreview,
  { league, players }: LeagueRecords,
  ownPlayerId: string | null,
): PlayerMapping {
  const sourcePlayers = preview.players.map(({ player }) => player);
  const mergedIds = getMergedIds(players);
  const mapping = new Map<SourcePlayer, string>();
  const takenIds = new Set<string>();
  const assign = (player: SourcePlayer, playerId: string) => {
    mapping.set(player, resolvePlayerId(mergedIds, playerId));
    takenIds.add(resolvePlayerId(mergedIds, playerId));
  };
  const assignIfFree = (player: SourcePlayer, playerId: string) => {
    if (!mapping.has(player) && !takenIds.has(playerId)) assign(player, playerId);
  };

  const earlierChoices = new Map(players.map(({ id }) => [id, id]));
  for (const { results } of preview.existingMatches) {
    for (const { id, playerId } of results) earlierChoices.set(id, playerId);
  }
  for (const player of sourcePlayers) {
    const playerId = earlierChoices.get(getSourcePlayerId(league.id, player));
    if (playerId) assign(player, playerId);
  }

  const candidates = players.filter(canReceiveResults);
  for (const [player, { id }] of pairByName(sourcePlayers, candidates, normalizeName)) {
    assignIfFree(player, id);
  }
  const exporter = sourcePlayers.find(({ isExporter }) => isExporter);
  if (exporter && ownPlayerId) assignIfFree(exporter, ownPlayerId);
  for (const [player, { id, name }] of pairByName(sourcePlayers, candidates, getFirstName)) {
    if (!player.name.includes(" ") || !name.includes(" ")) assignIfFree(player, id);
  }

  for (const player of sourcePlayers) {
    if (!mapping.has(player)) assign(player, getSourcePlayerId(league.id, player));
  }
  return mapping;
}

/** The source players who were mapped to the new guest of `player` follow it to `playerId`. */
export function remapPlayer(
  mapping: PlayerMapping,
  player: SourcePlayer,
  playerId: string,
  { league, players }: LeagueRecords,
): PlayerMapping {
  const guestId = getSourcePlayerId(league.id, player);
  const isNewGuest = !players.some(({ id }) => id === guestId);
  return new Map(
    [...mapping].map(([source, currentId]) => {
      const isMoved = source === player || (isNewGuest && currentId === guestId);
      return [source, isMoved ? playerId : currentId];
    }),
  );
}
