import type { ChampionshipSaveChange, MatchSaveChange } from "@palmares/api-schema";
import { buildFinishPayload, replayLeague } from "@palmares/core";
import { createSeededRandom } from "@palmares/core/test-support";

import { type ApiSession, joinLeague, pullLeague, pushChanges } from "./apiClient";
import {
  buildChampionshipFinish,
  buildChampionshipSave,
  buildChampionshipStart,
  buildGameSave,
  buildGuestSave,
  buildLeagueCreate,
  buildMatchSave,
  buildRoundClose,
} from "./changeBuilders";
import { DEMO_GAMES } from "./demoGames";
import type { DemoChampionship, DemoLeague, MemberName } from "./demoLeagues";
import { type DemoIds, generateNight, getNightStart, type PlannedMatch } from "./generateMatches";

const NIGHT_DURATION_MS = 4 * 60 * 60 * 1000;
const DRAFT_START_NIGHTS_AGO = -10;

export type DemoSessions = Record<MemberName, ApiSession>;

/** Each record maps a name to its id. */
export interface SeededLeague extends DemoIds {
  leagueId: string;
  championshipIds: Record<string, string>;
}

interface SeedContext extends DemoIds {
  league: DemoLeague;
  leagueId: string;
  sessions: DemoSessions;
  now: Date;
}

interface SavedChampionship {
  plan: DemoChampionship;
  change: ChampionshipSaveChange;
}

function getIdsByName(changes: { record: { id: string; name: string } }[]): Record<string, string> {
  return Object.fromEntries(changes.map(({ record }) => [record.name, record.id]));
}

async function createLeague(
  league: DemoLeague,
  sessions: DemoSessions,
  now: Date,
): Promise<SeedContext> {
  const owner = sessions[league.owner];
  const { name, description } = league;
  const createdAt = getNightStart(league, league.nightCount, now).toISOString();
  const creation = buildLeagueCreate({ name, description, createdAt });
  const { leagueId } = creation;
  await pushChanges(owner, [creation]);

  const playerIds = { [league.owner]: creation.ownerPlayer.id };
  for (const member of league.otherMembers) {
    playerIds[member] = (await joinLeague(sessions[member], { owner, leagueId })).playerId;
  }
  // Distinct creation times keep the guests' order, and so their colours, the same in every copy.
  const guests = league.guests.map((name, index) =>
    buildGuestSave(leagueId, { name, createdAt: new Date(Date.now() + index * 10).toISOString() }),
  );
  const games = league.games.map((name) => {
    const { catalogueId, year, minPlayers, maxPlayers, scoreRange } = DEMO_GAMES[name];
    const isLowestScoreBest = scoreRange !== null && scoreRange[1] < scoreRange[0];
    const fields = { name, catalogueId, year, minPlayers, maxPlayers, isLowestScoreBest };
    return buildGameSave(leagueId, fields);
  });
  await pushChanges(owner, [...guests, ...games]);
  Object.assign(playerIds, getIdsByName(guests));
  return { league, leagueId, sessions, now, playerIds, gameIds: getIdsByName(games) };
}

async function startChampionships(context: SeedContext): Promise<SavedChampionship[]> {
  const { league, leagueId, sessions, gameIds, now } = context;
  const championships = league.championships.map((plan) => {
    const start = getNightStart(league, plan.rounds[0]?.nightsAgo ?? DRAFT_START_NIGHTS_AGO, now);
    const change = buildChampionshipSave(leagueId, {
      name: plan.name,
      startDate: start.toISOString().slice(0, 10),
      countedRoundLimit: plan.countedRoundLimit ?? null,
      rounds: plan.rounds.map(({ name, game }) => ({ name, gameId: game ? gameIds[game] : null })),
    });
    return { plan, change };
  });
  await pushChanges(
    sessions[league.owner],
    championships.flatMap(({ plan, change }) =>
      plan.status === "draft"
        ? [change]
        : [change, buildChampionshipStart(leagueId, change.record.id)],
    ),
  );
  return championships;
}

function getPlannedMatches(championships: SavedChampionship[], nightsAgo: number): PlannedMatch[] {
  return championships.flatMap(({ plan, change }) =>
    plan.rounds.flatMap((round, index) =>
      round.game && round.nightsAgo === nightsAgo
        ? [{ gameName: round.game, roundId: change.record.rounds[index]?.id ?? null }]
        : [],
    ),
  );
}

async function logMatches(context: SeedContext, championships: SavedChampionship[]): Promise<void> {
  const { league, leagueId, sessions, now } = context;
  const random = createSeededRandom(league.randomSeed).nextFloat;
  const nights = Array.from({ length: league.nightCount }, (_, nightsAgo): MatchSaveChange[] =>
    generateNight({
      league,
      ids: context,
      start: getNightStart(league, nightsAgo, now),
      plannedMatches: getPlannedMatches(championships, nightsAgo),
      random,
    }).map((match) => buildMatchSave(leagueId, match)),
  );
  // Members take turns to log a night.
  const loggers = [league.owner, ...league.otherMembers];
  for (const [loggerIndex, logger] of loggers.entries()) {
    const loggedNights = nights.filter((_, index) => index % loggers.length === loggerIndex);
    await pushChanges(sessions[logger], loggedNights.flat());
  }
}

async function closeRounds(context: SeedContext, saved: SavedChampionship): Promise<void> {
  const { id: championshipId, rounds } = saved.change.record;
  await pushChanges(
    context.sessions[context.league.owner],
    rounds
      .filter(({ index }) => saved.plan.rounds[index]?.isClosed)
      .map(({ id }) => buildRoundClose(context.leagueId, { championshipId, roundId: id })),
  );
}

async function finishChampionship(context: SeedContext, saved: SavedChampionship): Promise<void> {
  const { league, leagueId, sessions, now } = context;
  const lastNight = getNightStart(league, saved.plan.rounds.at(-1)?.nightsAgo ?? 0, now);
  const finishedAt = new Date(lastNight.getTime() + NIGHT_DURATION_MS).toISOString();
  const records = await pullLeague(sessions[league.owner], leagueId);
  const matches = records.matches.filter(({ playedAt }) => playedAt <= finishedAt);
  const replay = replayLeague({ ...records, matches });
  await pushChanges(
    sessions[league.owner],
    records.championships
      .filter(({ id }) => id === saved.change.record.id)
      .map((championship) =>
        buildChampionshipFinish(leagueId, {
          ...buildFinishPayload(replay, championship),
          finishedAt,
        }),
      ),
  );
}

/** Loads `league` through the routes that the app uses. Its history ends in the week before `now`. */
export async function seedLeague(
  league: DemoLeague,
  sessions: DemoSessions,
  now: Date,
): Promise<SeededLeague> {
  const context = await createLeague(league, sessions, now);
  const championships = await startChampionships(context);
  await logMatches(context, championships);
  for (const championship of championships) {
    await closeRounds(context, championship);
    if (championship.plan.status === "finished") await finishChampionship(context, championship);
  }
  const { leagueId, playerIds, gameIds } = context;
  const championshipIds = getIdsByName(championships.map(({ change }) => change));
  return { leagueId, playerIds, gameIds, championshipIds };
}
