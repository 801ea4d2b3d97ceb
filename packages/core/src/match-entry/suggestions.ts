import type { Game, Match, Player } from "@palmares/api-schema";

import { compareStrings, normalizeName } from "../names";
import { resolvePlayerId } from "../players";
import { getPlayerResults } from "../ratings/replay";
import type { LeagueReplay } from "../ratings/types";

export interface PlayedGame {
  game: Game;
  playCount: number;
  lastMatch: Match;
}

/** Every game with a match, the most recently played first. */
export function getRecentGames(replay: LeagueReplay): PlayedGame[] {
  const playedGames = new Map<string, PlayedGame>();
  for (const match of [...replay.matches].reverse()) {
    const playedGame = playedGames.get(match.gameId);
    const game = replay.gamesById.get(match.gameId);
    if (playedGame) playedGame.playCount += 1;
    else if (game) playedGames.set(game.id, { game, playCount: 1, lastMatch: match });
  }
  return [...playedGames.values()];
}

/** The players who can join a new match: those with most matches first, then by name. */
export function getFrequentPlayers(replay: LeagueReplay): Player[] {
  const countMatches = (player: Player): number => getPlayerResults(replay, player.id).length;
  return replay.records.players
    .filter(isSelectablePlayer)
    .sort(
      (first, second) =>
        countMatches(second) - countMatches(first) ||
        compareStrings(normalizeName(first.name), normalizeName(second.name)),
    );
}

/** Resolves merges, and drops repeated, unknown and archived players. */
export function filterSelectablePlayerIds(
  replay: LeagueReplay,
  playerIds: readonly string[],
): string[] {
  const resolvedIds = new Set(playerIds.map((id) => resolvePlayerId(replay.mergedIds, id)));
  return [...resolvedIds].filter((id) => {
    const player = replay.playersById.get(id);
    return player !== undefined && isSelectablePlayer(player);
  });
}

export function getLastParticipantIds(replay: LeagueReplay): string[] {
  const playerIds = replay.matches.at(-1)?.results.map((result) => result.playerId) ?? [];
  return filterSelectablePlayerIds(replay, playerIds);
}

export function isSelectablePlayer(player: Player): boolean {
  return player.mergedIntoId === null && player.archivedAt === null && !player.isFormerMember;
}
