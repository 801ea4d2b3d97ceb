import { randomUUID } from "node:crypto";

import type {
  ChampionshipFields,
  ChampionshipFinishChange,
  ChampionshipSaveChange,
  ChampionshipStatusChange,
  GameFields,
  GameSaveChange,
  LeagueCreateChange,
  LeagueFields,
  MatchFields,
  MatchResult,
  MatchSaveChange,
  PlayerFields,
  PlayerSaveChange,
  RoundFields,
  RoundStatusChange,
} from "@palmares/api-schema";
import { DEFAULT_POINTS_TABLE, type FinishPayload, getGameId } from "@palmares/core";

type WithRequired<Fields, Key extends keyof Fields> = Pick<Fields, Key> & Partial<Fields>;

export type ResultInput = WithRequired<MatchResult, "playerId" | "position">;
export type MatchInput = WithRequired<Omit<MatchFields, "results">, "gameId"> & {
  results: ResultInput[];
};
export type ChampionshipInput = WithRequired<Omit<ChampionshipFields, "rounds">, "name"> & {
  rounds: WithRequired<RoundFields, "name">[];
};

function getCurrentInstant(): string {
  return new Date().toISOString();
}

/** The fields that every change has. */
export function buildBaseChange(
  leagueId: string,
): Pick<MatchSaveChange, "changeId" | "baseChangeId" | "leagueId" | "updatedAt"> {
  return { changeId: randomUUID(), baseChangeId: null, leagueId, updatedAt: getCurrentInstant() };
}

export function buildLeagueCreate(fields: WithRequired<LeagueFields, "name">): LeagueCreateChange {
  const record = { id: randomUUID(), description: null, createdAt: getCurrentInstant(), ...fields };
  // The server names the owner's player after the account's display name.
  const ownerPlayer = { id: randomUUID(), name: "Owner", createdAt: record.createdAt };
  return { ...buildBaseChange(record.id), type: "league.create", record, ownerPlayer };
}

export function buildGuestSave(
  leagueId: string,
  fields: WithRequired<PlayerFields, "name">,
): PlayerSaveChange {
  const record = { id: randomUUID(), createdAt: getCurrentInstant(), ...fields };
  return { ...buildBaseChange(leagueId), type: "player.save", record };
}

export function buildGameSave(
  leagueId: string,
  fields: WithRequired<GameFields, "name">,
): GameSaveChange {
  const game = {
    catalogueId: 0,
    year: null,
    thumbnailUrl: null,
    minPlayers: null,
    maxPlayers: null,
    isLowestScoreBest: false,
    ...fields,
  };
  const record = { id: getGameId(leagueId, game), ...game };
  return { ...buildBaseChange(leagueId), type: "game.save", record };
}

export function buildMatchSave(leagueId: string, fields: MatchInput): MatchSaveChange {
  const id = fields.id ?? randomUUID();
  const playedAt = fields.playedAt ?? getCurrentInstant();
  const record: MatchFields = {
    id,
    playedAt,
    createdAt: playedAt,
    utcOffsetMin: 0,
    durationMin: null,
    note: null,
    roundId: null,
    format: "individual",
    isRated: true,
    isCooperativeWin: null,
    importId: null,
    ...fields,
    results: fields.results.map((result) => ({
      id: randomUUID(),
      matchId: id,
      score: null,
      teamIndex: null,
      ...result,
    })),
  };
  return { ...buildBaseChange(leagueId), type: "match.save", record };
}

/** Results with positions 1, 2, 3… in the order of `playerIds`. */
export function buildResults(playerIds: readonly string[]): ResultInput[] {
  return playerIds.map((playerId, index) => ({ playerId, position: index + 1 }));
}

export function buildChampionshipSave(
  leagueId: string,
  fields: ChampionshipInput,
): ChampionshipSaveChange {
  const createdAt = getCurrentInstant();
  const record: ChampionshipFields = {
    id: randomUUID(),
    startDate: createdAt.slice(0, 10),
    pointsTable: [...DEFAULT_POINTS_TABLE],
    countedRoundLimit: null,
    createdAt,
    ...fields,
    rounds: fields.rounds.map((round, index) => ({
      id: randomUUID(),
      index,
      gameId: null,
      ...round,
    })),
  };
  return { ...buildBaseChange(leagueId), type: "championship.save", record };
}

export function buildChampionshipStart(
  leagueId: string,
  championshipId: string,
): ChampionshipStatusChange {
  return { ...buildBaseChange(leagueId), type: "championship.start", championshipId };
}

export function buildRoundClose(
  leagueId: string,
  target: { championshipId: string; roundId: string },
): RoundStatusChange {
  return { ...buildBaseChange(leagueId), type: "round.close", ...target };
}

export function buildChampionshipFinish(
  leagueId: string,
  payload: FinishPayload & { finishedAt?: string },
): ChampionshipFinishChange {
  const finishedAt = getCurrentInstant();
  return { ...buildBaseChange(leagueId), type: "championship.finish", finishedAt, ...payload };
}
