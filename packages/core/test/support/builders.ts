import type { Championship, Game, League, Match, Player } from "@palmares/api-schema";

import type { LeagueRecords } from "../../src";

export const LEAGUE_ID = "11111111-1111-4111-8111-111111111111";
export const OWNER_USER_ID = "22222222-2222-4222-8222-222222222222";
const START_INSTANT = "2025-01-01T19:00:00.000Z";
const DAY_MS = 24 * 60 * 60 * 1000;
const SYNC_FIELDS = { updatedAt: START_INSTANT, version: 1, lastChangeId: null };

let builtMatchCount = 0;

export function buildLeague(overrides: Partial<League> = {}): League {
  return {
    id: LEAGUE_ID,
    name: "Friday Crew",
    description: null,
    createdAt: START_INSTANT,
    ownerId: OWNER_USER_ID,
    joinCode: "K7M2QX",
    deletedAt: null,
    ...SYNC_FIELDS,
    ...overrides,
  };
}

/** A guest whose id is `name`, unless `overrides` says otherwise. */
export function buildPlayer(name: string, overrides: Partial<Player> = {}): Player {
  return {
    id: name,
    name,
    leagueId: LEAGUE_ID,
    createdAt: START_INSTANT,
    userId: null,
    avatarUrl: null,
    mergedIntoId: null,
    archivedAt: null,
    isFormerMember: false,
    ...SYNC_FIELDS,
    ...overrides,
  };
}

/** A custom game whose id is `name`, unless `overrides` says otherwise. */
export function buildGame(name: string, overrides: Partial<Game> = {}): Game {
  return {
    id: name,
    name,
    leagueId: LEAGUE_ID,
    catalogueId: 0,
    year: null,
    thumbnailUrl: null,
    minPlayers: null,
    maxPlayers: null,
    isLowestScoreBest: false,
    ...SYNC_FIELDS,
    ...overrides,
  };
}

export type ResultInput = number | { position: number; score?: number | null; teamIndex?: number };

/**
 * A rated match of the game "Catan" from results by player id: `buildMatch({ Ana: 1, Ben: 2 })`.
 * By default each match is one day later than the one built before it.
 */
export function buildMatch(
  resultsByPlayerId: Record<string, ResultInput>,
  overrides: Partial<Match> = {},
): Match {
  builtMatchCount += 1;
  const id = overrides.id ?? `match-${builtMatchCount}`;
  const playedAt = new Date(Date.parse(START_INSTANT) + builtMatchCount * DAY_MS).toISOString();
  const results = Object.entries(resultsByPlayerId).map(([playerId, input]) => ({
    id: `${id}-${playerId}`,
    matchId: id,
    playerId,
    score: null,
    teamIndex: null,
    ...(typeof input === "number" ? { position: input } : input),
  }));
  return {
    id,
    leagueId: LEAGUE_ID,
    gameId: "Catan",
    playedAt,
    utcOffsetMin: 0,
    durationMin: null,
    note: null,
    roundId: null,
    format: results.some((result) => result.teamIndex !== null) ? "teams" : "individual",
    isRated: true,
    isCooperativeWin: null,
    importId: null,
    createdAt: playedAt,
    results,
    loggedBy: OWNER_USER_ID,
    deletedAt: null,
    hasConflict: false,
    ...SYNC_FIELDS,
    ...overrides,
  };
}

/** An active championship with the default points table and no rounds. */
export function buildChampionship(overrides: Partial<Championship> = {}): Championship {
  return {
    id: "championship",
    leagueId: LEAGUE_ID,
    name: "Spring Cup",
    startDate: "2025-01-01",
    pointsTable: [10, 7, 5, 3, 1],
    countedRoundLimit: null,
    createdAt: START_INSTANT,
    rounds: [],
    status: "active",
    finishedAt: null,
    finalStandings: null,
    deletedAt: null,
    ...SYNC_FIELDS,
    ...overrides,
  };
}

/** `players` and `games` default to one record for each id that `matches` refers to. */
export function buildRecords(overrides: Partial<LeagueRecords> = {}): LeagueRecords {
  const { matches = [] } = overrides;
  const playerIds = matches.flatMap((match) => match.results.map((result) => result.playerId));
  return {
    league: buildLeague(),
    players: [...new Set(playerIds)].map((id) => buildPlayer(id)),
    games: [...new Set(matches.map((match) => match.gameId))].map((id) => buildGame(id)),
    matches,
    photos: [],
    championships: [],
    ...overrides,
  };
}
