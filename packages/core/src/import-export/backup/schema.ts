import { z } from "zod";

import { MAX_POSITION_POINTS, MAX_ROUND_COUNT, MAX_TITLE_LENGTH } from "../../championships";
import {
  MAX_DURATION_MIN,
  MAX_GAME_NAME_LENGTH,
  MAX_LEAGUE_DESCRIPTION_LENGTH,
  MAX_LEAGUE_NAME_LENGTH,
  MAX_MATCHES_PER_LEAGUE,
  MAX_NOTE_LENGTH,
  MAX_PARTICIPANT_COUNT,
  MAX_PLAYER_NAME_LENGTH,
  MAX_PLAYERS_PER_LEAGUE,
} from "../../limits";
import { MAX_UTC_OFFSET_MIN } from "../time";

export const BACKUP_FORMAT = "palmares-league";
/** Raise it when an older app could misread a newer file, and keep reading every earlier version. */
export const BACKUP_VERSION = 1;

/** The server counts code points, so an emoji is one character. */
function createTextSchema(maxLength: number) {
  return z
    .string()
    .refine(
      (text) => text.length <= maxLength || [...text].length <= maxLength,
      `expected at most ${maxLength} characters`,
    );
}

function createNameSchema(maxLength: number) {
  return createTextSchema(maxLength).regex(/\S/, "expected a name");
}

/** Ids only link records within the file. A restore replaces them all. */
const id = z.string().min(1);
const instant = z.iso.datetime({ precision: 3 });
const count = z.int32().min(0);

const playerSchema = z.object({
  id,
  name: createNameSchema(MAX_PLAYER_NAME_LENGTH),
  createdAt: instant,
  isArchived: z.boolean(),
});

const gameSchema = z.object({
  id,
  catalogueId: count,
  name: createNameSchema(MAX_GAME_NAME_LENGTH),
  year: z.int().min(-9999).max(9999).nullable(),
  thumbnailUrl: z.string().max(1000).nullable(),
  minPlayers: count.max(9999).nullable(),
  maxPlayers: count.max(9999).nullable(),
  isLowestScoreBest: z.boolean(),
});

const matchSchema = z.object({
  gameId: id,
  playedAt: instant,
  utcOffsetMin: z.int().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN),
  durationMin: z.int().min(1).max(MAX_DURATION_MIN).nullable(),
  note: createTextSchema(MAX_NOTE_LENGTH).nullable(),
  roundId: id.nullable(),
  format: z.enum(["individual", "teams", "cooperative"]),
  isRated: z.boolean(),
  isCooperativeWin: z.boolean().nullable(),
  createdAt: instant,
  results: z.array(
    z.object({
      playerId: id,
      position: z.int(),
      score: z.number().nullable(),
      teamIndex: count.lt(MAX_PARTICIPANT_COUNT).nullable(),
    }),
  ),
});

const championshipSchema = z.object({
  name: createNameSchema(MAX_TITLE_LENGTH),
  startDate: z.iso.date(),
  pointsTable: z.array(count.max(MAX_POSITION_POINTS)).min(1).max(MAX_PARTICIPANT_COUNT),
  countedRoundLimit: count.min(1).max(MAX_ROUND_COUNT).nullable(),
  createdAt: instant,
  status: z.enum(["draft", "active", "finished"]),
  rounds: z
    .array(
      z.object({
        id,
        name: createNameSchema(MAX_TITLE_LENGTH),
        gameId: id.nullable(),
        status: z.enum(["open", "closed"]),
      }),
    )
    .min(1)
    .max(MAX_ROUND_COUNT),
  finishedAt: instant.nullable(),
  finalStandings: z
    .array(
      z.object({
        playerId: id,
        rank: count.min(1).max(MAX_PLAYERS_PER_LEAGUE),
        points: count,
        roundWinCount: count.max(MAX_ROUND_COUNT),
        rating: count,
      }),
    )
    .nullable(),
});

export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  exportedAt: instant,
  /** The player of the member who exported the file. */
  exporterPlayerId: id.nullable(),
  league: z.object({
    name: createNameSchema(MAX_LEAGUE_NAME_LENGTH),
    description: createTextSchema(MAX_LEAGUE_DESCRIPTION_LENGTH).nullable(),
  }),
  players: z.array(playerSchema).max(MAX_PLAYERS_PER_LEAGUE),
  games: z.array(gameSchema),
  /** In rating order. */
  matches: z.array(matchSchema).max(MAX_MATCHES_PER_LEAGUE),
  championships: z.array(championshipSchema),
});

export type Backup = z.infer<typeof backupSchema>;
export type BackupMatch = z.infer<typeof matchSchema>;
export type BackupChampionship = z.infer<typeof championshipSchema>;
