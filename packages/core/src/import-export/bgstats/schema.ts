import { z } from "zod";

// An optional key may be absent, null or "". A flag is set when it is truthy.
const flag = z.unknown().optional();
const optionalText = z.string().nullish();
const optionalNumber = z.union([z.number(), z.literal("")]).nullish();

const gameSchema = z.object({
  id: z.number(),
  name: optionalText,
  bggId: z.coerce
    .number()
    .int()
    .min(0)
    .max(2 ** 31 - 1)
    .catch(0),
  bggYear: z.coerce.number().int().min(-9999).max(9999).catch(0),
  urlThumb: z.string().max(1000).startsWith("https://").nullish().catch(null),
  cooperative: flag,
  highestWins: flag,
  noPoints: flag,
});

const playerSchema = z.object({
  id: z.number(),
  uuid: optionalText,
  name: optionalText,
  isAnonymous: flag,
});

/** Plays are validated one at a time, so that a damaged play does not stop the rest. */
export const bgStatsFileSchema = z.object({
  games: z.array(z.compile(gameSchema)),
  players: z.array(playerSchema),
  plays: z.array(z.unknown()),
  userInfo: z.object({ meRefId: z.number() }).nullish().catch(null),
});

const playSchema = z.object({
  uuid: z.string().min(1),
  gameRefId: z.number(),
  playDate: z.string(),
  entryDate: optionalText,
  durationMin: optionalNumber,
  ignored: flag,
  usesTeams: flag,
  scoringSetting: optionalNumber,
  comments: optionalText,
  playerScores: z
    .array(
      z.object({
        playerRefId: z.number(),
        winner: flag,
        rank: optionalNumber,
        score: z.union([z.string(), z.number()]).nullish(),
        team: z.union([z.string(), z.number()]).nullish(),
      }),
    )
    .default([]),
});

/**
 * Compiled, because interpreting the schema would take most of the conversion's time. Where the
 * engine refuses `new Function`, zod returns the interpreted schema.
 */
export const bgStatsPlaySchema = z.compile(playSchema);

export type BgStatsFile = z.infer<typeof bgStatsFileSchema>;
export type BgStatsGame = z.infer<typeof gameSchema>;
export type BgStatsPlay = z.infer<typeof bgStatsPlaySchema>;
