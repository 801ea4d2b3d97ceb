import type { GameFields, MatchFields } from "@palmares/api-schema";

import type { ChangeInput } from "../../changeInput";
import { CUSTOM_CATALOGUE_ID, getGameId, getImportedId } from "../../ids";
import { MAX_GAME_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_PLAYER_NAME_LENGTH } from "../../limits";
import { normalizeName } from "../../names";
import type { LeagueRecords } from "../../records";
import type { ChangeContext } from "../changeContext";
import type { SourceGame, SourcePlayer } from "../history";
import { cleanText, shortenText } from "../text";
import type { ImportPlan } from "./planImport";
import { isValidDuration, type NewPlay } from "./preview";
import { getSourcePlayerId } from "./suggestPlayers";

interface MatchReferences {
  leagueId: string;
  importId: string;
  gameIds: Map<SourceGame, string>;
  resultIds: Map<SourcePlayer, { id: string; playerId: string }>;
}

/** A game known by name alone joins the league's game of that name, even a catalogue one. */
function resolveGames(plays: readonly NewPlay[], { league, games }: LeagueRecords) {
  const idsByName = new Map(games.map(({ id, name }) => [normalizeName(name), id]));
  const knownIds = new Set(games.map(({ id }) => id));
  const gameIds = new Map<SourceGame, string>();
  const newGames: GameFields[] = [];
  for (const source of new Set(plays.map(({ play }) => play.game))) {
    const game = { ...source, name: shortenText(source.name, MAX_GAME_NAME_LENGTH) };
    const isCustom = game.catalogueId === CUSTOM_CATALOGUE_ID;
    const id = (isCustom && idsByName.get(normalizeName(game.name))) || getGameId(league.id, game);
    gameIds.set(source, id);
    if (!knownIds.has(id)) newGames.push({ ...game, id, minPlayers: null, maxPlayers: null });
    knownIds.add(id);
  }
  return { gameIds, newGames };
}

function getRequired<Key, Value>(map: ReadonlyMap<Key, Value>, key: Key): Value {
  const value = map.get(key);
  if (value === undefined) throw new Error(`import plan has no entry for ${JSON.stringify(key)}`);
  return value;
}

function createMatch(newPlay: NewPlay, references: MatchReferences): MatchFields {
  const { play, playedAtMs, createdAtMs, utcOffsetMin, undoneMatch } = newPlay;
  const matchId = undoneMatch?.id ?? getImportedId(references.leagueId, "match", play.key);
  const { durationMin, note } = play;
  return {
    id: matchId,
    gameId: getRequired(references.gameIds, play.game),
    playedAt: new Date(playedAtMs).toISOString(),
    utcOffsetMin,
    durationMin:
      durationMin !== null && isValidDuration(durationMin) ? Math.round(durationMin) : null,
    note: shortenText(cleanText(note ?? ""), MAX_NOTE_LENGTH) || null,
    roundId: null,
    format: play.format,
    isRated: play.isRated,
    isCooperativeWin: play.isCooperativeWin,
    importId: references.importId,
    createdAt: new Date(createdAtMs).toISOString(),
    results: play.results.map(({ player, position, score, teamIndex }) => {
      const { id, playerId } = getRequired(references.resultIds, player);
      return { id, matchId, playerId, position, score, teamIndex };
    }),
  };
}

/** Lazy, so that a screen can spread the work over several frames. */
export function* createImportChanges(
  plan: ImportPlan,
  records: LeagueRecords,
  context: ChangeContext,
): Generator<ChangeInput> {
  const leagueId = records.league.id;

  for (const [index, { id, name, isNew, isArchived }] of plan.guests.entries()) {
    if (isNew) {
      // Players take their colours in order of creation.
      const createdAt = new Date(context.nowMs + index).toISOString();
      const record = { id, name: shortenText(name, MAX_PLAYER_NAME_LENGTH), createdAt };
      yield { type: "player.save", record };
    } else if (!isArchived) {
      yield { type: "player.unarchive", playerId: id };
    }
  }

  const { gameIds, newGames } = resolveGames(plan.plays, records);
  for (const record of newGames) yield { type: "game.save", record };

  const resultIds = new Map(
    [...plan.playerMapping].map(([player, playerId]) => [
      player,
      { id: getSourcePlayerId(leagueId, player), playerId },
    ]),
  );
  const references = { leagueId, importId: context.createId(), gameIds, resultIds };
  for (const newPlay of plan.plays) {
    const record = createMatch(newPlay, references);
    // The save follows the restore because the players may be mapped differently this time.
    if (newPlay.undoneMatch) {
      yield { type: "match.restore", matchId: record.id };
    }
    yield { type: "match.save", record };
  }

  for (const { id, isNew, isArchived } of plan.guests) {
    if (isNew && isArchived) yield { type: "player.archive", playerId: id };
  }
}
