import type { Game, Match, Player } from "@palmares/api-schema";

import { buildGame, buildLeague, buildMatch, buildPlayer, OWNER_USER_ID } from "./builders";
import { createSeededRandom, type SeededRandom } from "./random";
import { renumberPositions, type LeagueRecords } from "../../src";

export interface LeagueSize {
  matchCount: number;
  playerCount: number;
  gameCount: number;
}

/** Twice the largest real history found. */
export const LARGE_LEAGUE_SIZE: LeagueSize = { matchCount: 5000, playerCount: 200, gameCount: 500 };

const HISTORY_START_MS = Date.parse("2020-01-01T19:00:00.000Z");
const HISTORY_DURATION_MS = 5 * 365 * 24 * 60 * 60 * 1000;

export function scaleLeagueSize(size: LeagueSize, factor: number): LeagueSize {
  return {
    matchCount: size.matchCount * factor,
    playerCount: size.playerCount * factor,
    gameCount: size.gameCount * factor,
  };
}

/**
 * A valid league with UUIDs, played from 2020 to 2024. As in real histories, the first players and
 * games are the most frequent, 10% of matches are cooperative, 5% use teams, a third have no
 * scores and a third share `playedAt` with the previous one. The first player is the owner.
 */
export function generateLeague(options: { seed: number } & Partial<LeagueSize>): LeagueRecords {
  const { seed, matchCount, playerCount, gameCount } = { ...LARGE_LEAGUE_SIZE, ...options };
  const random = createSeededRandom(seed);
  const league = buildLeague({ id: random.nextUuid() });
  const createIdentity = () => ({
    id: random.nextUuid(),
    leagueId: league.id,
    lastChangeId: random.nextUuid(),
  });
  const players = Array.from({ length: playerCount }, (_, index) =>
    buildPlayer(`Player ${index + 1}`, {
      ...createIdentity(),
      userId: index === 0 ? OWNER_USER_ID : null,
    }),
  );
  const games = Array.from({ length: gameCount }, (_, index) =>
    buildGame(`Game ${index + 1}`, { ...createIdentity(), catalogueId: index + 1 }),
  );

  let playedAt = new Date(HISTORY_START_MS).toISOString();
  const matches = Array.from({ length: matchCount }, (_, index): Match => {
    const createdAtMs = HISTORY_START_MS + (index / matchCount) * HISTORY_DURATION_MS;
    const createdAt = new Date(createdAtMs).toISOString();
    if (random.nextFloat() > 0.35) playedAt = createdAt;
    const identity = createIdentity();
    const content = generateMatchContent(random, identity.id, players, games);
    return buildMatch({}, { ...identity, ...content, playedAt, createdAt, updatedAt: createdAt });
  });
  return { league, players, games, matches, photos: [], championships: [] };
}

function generateMatchContent(
  random: SeededRandom,
  matchId: string,
  players: readonly Player[],
  games: readonly Game[],
): Partial<Match> {
  const participantCount = random.nextInteger(2, Math.min(6, players.length));
  const participants = new Set<Player>();
  while (participants.size < participantCount) participants.add(pickSkewed(random, players));

  const formatRoll = random.nextFloat();
  const format = formatRoll < 0.1 ? "cooperative" : formatRoll < 0.15 ? "teams" : "individual";
  const hasScores = format === "individual" && random.nextFloat() > 0.32;
  const scores = [...participants].map(() => random.nextInteger(20, 80));
  const positions = {
    cooperative: scores.map(() => 1),
    teams: scores.map((_, index) => (index % 2) + 1),
    individual: renumberPositions(scores.map((score) => -score)),
  }[format];
  return {
    gameId: pickSkewed(random, games).id,
    durationMin: random.nextInteger(15, 180),
    format,
    isRated: format !== "cooperative",
    isCooperativeWin: format === "cooperative" ? random.nextFloat() < 0.5 : null,
    results: [...participants].map((player, index) => ({
      id: random.nextUuid(),
      matchId,
      playerId: player.id,
      position: positions[index]!,
      score: hasScores ? scores[index]! : null,
      teamIndex: format === "teams" ? index % 2 : null,
    })),
  };
}

function pickSkewed<T>(random: SeededRandom, items: readonly T[]): T {
  return items[Math.floor(random.nextFloat() ** 2 * items.length)]!;
}
