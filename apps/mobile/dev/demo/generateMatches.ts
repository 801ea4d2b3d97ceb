import { renumberPositions } from "@palmares/core";
import type { SeededRandom } from "@palmares/core/test-support";

import type { MatchInput, ResultInput } from "./changeBuilders";
import { DEMO_GAMES, type DemoGame, type DemoGameName } from "./demoGames";
import { type DemoLeague, PLAYER_PROFILES } from "./demoLeagues";

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const UTC_OFFSET_MIN = 60;
const MIN_ATTENDEE_COUNT = 4;
const DEFAULT_PROFILE = { skill: 0, attendance: 0.7 };
const NOTES = [
  "Decided on the very last turn.",
  "We had one rule wrong for the first half. The result stands.",
  "Rematch demanded before the box was closed.",
  "The pizza arrived mid-game and nobody noticed.",
  "Scores counted three times, just to be sure.",
  "First time with the expansion.",
];

type Random = SeededRandom["nextFloat"];

export interface DemoIds {
  playerIds: Record<string, string>;
  gameIds: Record<string, string>;
}

export interface PlannedMatch {
  gameName: DemoGameName;
  roundId: string | null;
}

/** The start of a game night; night 0 is the latest, on or before the Friday of last week. */
export function getNightStart(league: DemoLeague, nightsAgo: number, now: Date): Date {
  const daysSinceMonday = (now.getUTCDay() + 6) % 7;
  const daysAgo =
    daysSinceMonday + 3 + league.lastNightOffsetDays + nightsAgo * league.nightIntervalDays;
  const start = new Date(now.getTime() - daysAgo * DAY_MS);
  start.setUTCHours(league.startHour, -UTC_OFFSET_MIN, 0, 0);
  return start;
}

function pickItem<T>(items: readonly T[], random: Random): T {
  return items[Math.floor(random() * items.length)] as T;
}

function sortByDescending<T>(items: readonly T[], getKey: (item: T) => number): T[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => second.key - first.key)
    .map(({ item }) => item);
}

/** Approximately normal, with mean 0 and standard deviation 1. */
function drawLuck(random: Random): number {
  return (random() + random() + random() - 1.5) * 2;
}

function drawAttendees(names: readonly string[], random: Random): string[] {
  const margins = names.map((name) => ({
    name,
    margin: (PLAYER_PROFILES[name] ?? DEFAULT_PROFILE).attendance - random(),
  }));
  return sortByDescending(margins, ({ margin }) => margin)
    .filter(({ margin }, index) => margin > 0 || index < MIN_ATTENDEE_COUNT)
    .map(({ name }) => name);
}

function drawScoredResults(
  rankedIds: readonly string[],
  [worst, best]: readonly [number, number],
  random: Random,
): ResultInput[] {
  const scores = rankedIds
    .map((_, index) => (index === 0 ? 0.85 + 0.15 * random() : 0.9 * random()))
    .sort((first, second) => second - first)
    .map((fraction) => Math.round(worst + fraction * (best - worst)));
  const positions = renumberPositions(scores.map((score) => Math.abs(best - score)));
  return rankedIds.map((playerId, index) => ({
    playerId,
    score: scores[index],
    position: positions[index] as number,
  }));
}

function drawOutcome(
  game: DemoGame,
  rankedIds: readonly string[],
  random: Random,
): Pick<MatchInput, "results" | "isRated" | "isCooperativeWin"> {
  if (game.scoreRange) return { results: drawScoredResults(rankedIds, game.scoreRange, random) };
  if (game.format === "cooperative") {
    const results = rankedIds.map((playerId) => ({ playerId, position: 1 }));
    return { results, isRated: false, isCooperativeWin: random() < 0.6 };
  }
  const results = rankedIds.map((playerId, index) => {
    const teamIndex = index < rankedIds.length / 2 ? 0 : 1;
    return { playerId, teamIndex, position: teamIndex + 1 };
  });
  return { results };
}

/** One night's matches, played one after another: `plannedMatches` first, then other games. */
export function generateNight(options: {
  league: DemoLeague;
  ids: DemoIds;
  start: Date;
  plannedMatches: readonly PlannedMatch[];
  random: Random;
}): MatchInput[] {
  const { league, ids, start, plannedMatches, random } = options;
  const attendees = drawAttendees(Object.keys(ids.playerIds), random);
  const matchCount = 1 + Math.floor(random() * league.maxMatchesPerNight);
  const otherMatches = sortByDescending(league.games, random)
    .filter((name) => plannedMatches.every(({ gameName }) => gameName !== name))
    .slice(0, Math.max(matchCount - plannedMatches.length, 0))
    .map((gameName) => ({ gameName, roundId: null }));
  let elapsedMin = 0;
  return [...plannedMatches, ...otherMatches].map(({ gameName, roundId }) => {
    const game = DEMO_GAMES[gameName];
    const rankedIds = sortByDescending(
      attendees.slice(0, game.maxPlayers),
      (name) => (PLAYER_PROFILES[name] ?? DEFAULT_PROFILE).skill + drawLuck(random),
    ).map((name) => ids.playerIds[name] as string);
    const durationMin = 5 * Math.round((game.durationMin * (0.8 + 0.4 * random())) / 5);
    const playedAt = new Date(start.getTime() + elapsedMin * MINUTE_MS).toISOString();
    elapsedMin += Math.min(durationMin, 100) + 10;
    return {
      gameId: ids.gameIds[gameName] as string,
      roundId,
      playedAt,
      utcOffsetMin: UTC_OFFSET_MIN,
      durationMin,
      format: game.format,
      note: random() < 0.15 ? pickItem(NOTES, random) : null,
      ...drawOutcome(game, rankedIds, random),
    };
  });
}
