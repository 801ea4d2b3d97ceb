import type {
  Championship,
  ChampionshipFields,
  GameFields,
  MatchFields,
  PhotoFields,
  PlayerFields,
} from "@palmares/api-schema";

// Each function keeps the fields that a save carries, without those that the server sets.

export function getPlayerFields({ id, name, createdAt }: PlayerFields): PlayerFields {
  return { id, name, createdAt };
}

export function getGameFields(game: GameFields): GameFields {
  const { id, catalogueId, name, year, thumbnailUrl, minPlayers, maxPlayers } = game;
  const { isLowestScoreBest } = game;
  return { id, catalogueId, name, year, thumbnailUrl, minPlayers, maxPlayers, isLowestScoreBest };
}

export function getMatchFields(match: MatchFields): MatchFields {
  return {
    id: match.id,
    gameId: match.gameId,
    playedAt: match.playedAt,
    utcOffsetMin: match.utcOffsetMin,
    durationMin: match.durationMin,
    note: match.note,
    roundId: match.roundId,
    format: match.format,
    isRated: match.isRated,
    isCooperativeWin: match.isCooperativeWin,
    importId: match.importId,
    createdAt: match.createdAt,
    results: match.results,
  };
}

export function getPhotoFields(photo: PhotoFields): PhotoFields {
  const { id, matchId, width, height, createdAt } = photo;
  return { id, matchId, width, height, createdAt };
}

export function getChampionshipFields(championship: Championship): ChampionshipFields {
  const { id, name, startDate, pointsTable, countedRoundLimit, createdAt } = championship;
  const rounds = championship.rounds.map((round) => ({
    id: round.id,
    index: round.index,
    name: round.name,
    gameId: round.gameId,
  }));
  return { id, name, startDate, pointsTable, countedRoundLimit, createdAt, rounds };
}
