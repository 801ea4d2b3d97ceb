import type { Championship, ChampionshipFields, GameFields } from "@palmares/api-schema";
import { DEFAULT_POINTS_TABLE, MAX_POSITION_POINTS, MAX_TITLE_LENGTH } from "@palmares/core";
import type { TFunction } from "i18next";
import { z } from "zod";

import { type ChangeInput, getGameFields, type LeagueView } from "@/sync";

const DEFAULT_ROUND_COUNT = 5;

export interface RoundValues {
  /** Not `id`, which `useFieldArray` overwrites. */
  roundId: string;
  /** Empty for the default name, which follows the round's number. */
  name: string;
  game: GameFields | null;
}

export interface ChampionshipFormValues {
  name: string;
  startDate: string;
  rounds: RoundValues[];
  positions: { points: string }[];
  countedRoundLimit: number | null;
}

export function createChampionshipSchema(
  t: TFunction,
): z.ZodType<ChampionshipFormValues, ChampionshipFormValues> {
  const title = z
    .string()
    .trim()
    .max(MAX_TITLE_LENGTH, t("championships.form.nameTooLong", { max: MAX_TITLE_LENGTH }));
  const points = z
    .string()
    .trim()
    .refine(
      (text) => /^\d+$/.test(text) && Number(text) <= MAX_POSITION_POINTS,
      t("championships.form.invalidPoints", { max: MAX_POSITION_POINTS }),
    );
  return z.object({
    name: title.min(1, t("championships.form.nameRequired")),
    startDate: z.string(),
    rounds: z.array(
      z.object({ roundId: z.string(), name: title, game: z.custom<GameFields | null>() }),
    ),
    positions: z.array(z.object({ points })),
    countedRoundLimit: z.number().nullable(),
  });
}

export function getDefaultRoundName(t: TFunction, index: number): string {
  return t("championships.round.defaultName", { number: index + 1 });
}

export function createRoundValues(roundId: string): RoundValues {
  return { roundId, name: "", game: null };
}

function getPositionValues(pointsTable: readonly number[]): ChampionshipFormValues["positions"] {
  return pointsTable.map((points) => ({ points: String(points) }));
}

export function createDefaultValues(today: string, createId: () => string): ChampionshipFormValues {
  return {
    name: "",
    startDate: today,
    rounds: Array.from({ length: DEFAULT_ROUND_COUNT }, () => createRoundValues(createId())),
    positions: getPositionValues(DEFAULT_POINTS_TABLE),
    countedRoundLimit: null,
  };
}

export function getStoredValues(
  t: TFunction,
  { name, startDate, rounds, pointsTable, countedRoundLimit }: Championship,
  gamesById: LeagueView["gamesById"],
): ChampionshipFormValues {
  return {
    name,
    startDate,
    rounds: rounds.map((round) => {
      const game = round.gameId === null ? undefined : gamesById.get(round.gameId);
      return {
        roundId: round.id,
        name: round.name === getDefaultRoundName(t, round.index) ? "" : round.name,
        game: game ? getGameFields(game) : null,
      };
    }),
    positions: getPositionValues(pointsTable),
    countedRoundLimit,
  };
}

export function buildChampionshipFields(
  t: TFunction,
  { name, startDate, rounds, positions, countedRoundLimit }: ChampionshipFormValues,
  { id, createdAt }: Pick<Championship, "id" | "createdAt">,
): ChampionshipFields {
  return {
    id,
    createdAt,
    name,
    startDate,
    pointsTable: positions.map(({ points }) => Number(points)),
    countedRoundLimit: countedRoundLimit && Math.min(countedRoundLimit, rounds.length),
    rounds: rounds.map((round, index) => ({
      id: round.roundId,
      index,
      name: round.name || getDefaultRoundName(t, index),
      gameId: round.game?.id ?? null,
    })),
  };
}

/** One save for each game of `rounds` that the league does not have yet. */
export function buildNewGameChanges(
  rounds: readonly RoundValues[],
  gamesById: LeagueView["gamesById"],
): ChangeInput[] {
  const newGamesById = new Map(
    rounds.flatMap(({ game }) => (game && !gamesById.has(game.id) ? [[game.id, game]] : [])),
  );
  return [...newGamesById.values()].map((record) => ({ type: "game.save", record }));
}
