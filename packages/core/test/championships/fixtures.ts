import type { Championship, Match, Round } from "@palmares/api-schema";

import {
  buildFinishPayload,
  getChampionshipTable,
  type LeagueRecords,
  replayLeague,
} from "../../src";
import { buildChampionship, buildMatch, buildRecords, type ResultInput } from "../support";

/** An open round whose id is `round-<number>`. */
export function buildRound(roundNumber: number, overrides: Partial<Round> = {}): Round {
  return {
    id: `round-${roundNumber}`,
    championshipId: "championship",
    index: roundNumber - 1,
    name: `Round ${roundNumber}`,
    gameId: null,
    status: "open",
    ...overrides,
  };
}

export function buildFourRoundChampionship(overrides: Partial<Championship> = {}): Championship {
  const rounds = [1, 2, 3, 4].map((roundNumber) => buildRound(roundNumber));
  return buildChampionship({ rounds, ...overrides });
}

export function buildRoundMatch(
  roundNumber: number,
  results: Record<string, ResultInput>,
  overrides: Partial<Match> = {},
): Match {
  return buildMatch(results, { roundId: `round-${roundNumber}`, ...overrides });
}

export function getTable(
  records: Partial<LeagueRecords>,
  championship = buildFourRoundChampionship(),
) {
  return getChampionshipTable(replayLeague(buildRecords(records)), championship);
}

export function buildSeason(matches: Match[], overrides: Partial<Championship> = {}): Championship {
  const championship = buildFourRoundChampionship();
  const replay = replayLeague(buildRecords({ matches }));
  const { finalStandings } = buildFinishPayload(replay, championship);
  const finishedAt = "2026-01-01T00:00:00.000Z";
  return { ...championship, status: "finished", finishedAt, finalStandings, ...overrides };
}
