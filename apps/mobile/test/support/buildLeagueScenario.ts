import type { MatchSaveChange } from "@palmares/api-schema";

import {
  buildGameSave,
  buildGuestSave,
  buildLeagueCreate,
  buildMatchSave,
  buildResults,
  type MatchInput,
} from "../../dev/demo/changeBuilders";

const FIRST_MATCH_MS = Date.parse("2026-06-01T18:00:00.000Z");
const DAY_MS = 24 * 60 * 60 * 1000;

export interface ScenarioMatch extends Partial<Omit<MatchInput, "gameId" | "results">> {
  /** Player names in finishing order. */
  order: string[];
  scores?: number[];
  game?: string;
}

/**
 * The changes of a league owned by "Marta", with a guest for each other name in `matches`.
 * By default a match is of Catan, and the matches are a day apart from 1 June 2026.
 */
export function buildLeagueScenario(matches: ScenarioMatch[], extraGuestNames: string[] = []) {
  const league = buildLeagueCreate({ name: "Friday Crew", createdAt: "2025-01-01T00:00:00.000Z" });
  league.ownerPlayer.name = "Marta";
  const { leagueId } = league;
  const names = new Set([...matches.flatMap(({ order }) => order), ...extraGuestNames]);
  const guests = [...names]
    .filter((name) => name !== "Marta")
    .map((name) => buildGuestSave(leagueId, { name }));
  const games = [...new Set(["Catan", ...matches.flatMap(({ game }) => game ?? [])])].map((name) =>
    buildGameSave(leagueId, { name }),
  );
  const playerIds = getIdsByName([league.ownerPlayer, ...guests.map(({ record }) => record)]);
  const gameIds = getIdsByName(games.map(({ record }) => record));

  const matchSaves = matches.map(
    ({ order, scores, game = "Catan", ...fields }, matchIndex): MatchSaveChange =>
      buildMatchSave(leagueId, {
        gameId: gameIds[game],
        playedAt: new Date(FIRST_MATCH_MS + matchIndex * DAY_MS).toISOString(),
        results: buildResults(order.map((name) => playerIds[name])).map((result, index) => ({
          ...result,
          score: scores?.[index] ?? null,
        })),
        ...fields,
      }),
  );
  return {
    leagueUrl: `/league/${leagueId}`,
    playerIds,
    gameIds,
    matchIds: matchSaves.map(({ record }) => record.id),
    changes: [league, ...guests, ...games, ...matchSaves],
  };
}

export function repeatMatch(count: number, match: ScenarioMatch): ScenarioMatch[] {
  return Array.from({ length: count }, () => match);
}

function getIdsByName(records: { id: string; name: string }[]): Record<string, string> {
  return Object.fromEntries(records.map(({ id, name }) => [name, id]));
}
