import fc from "fast-check";

import type { LeagueRecords } from "../../../src";
import { generateLeague } from "../../support";

const AWKWARD_NAMES = [
  "=SUM(A1)",
  "-4",
  "+34",
  "@ana",
  "'=x",
  'Ana "La Jefa"',
  "Ruiz, J; 2",
  "🎲 Ñ",
  "007",
  "-",
  "n/a",
  "Total",
  "Ana",
  "Ana",
];
/** A round trip of 60 leagues can outlast the default timeout on a busy machine. */
export const ROUND_TRIP_TEST_OPTIONS = { timeout: 60_000 };

const PLAYER_COUNT = 7;
const MATCH_COUNT = 30;

const matchEdit = fc.record({
  utcOffsetMin: fc.constantFrom(0, 60, -360, 345),
  note: fc.option(fc.constantFrom("=1+1", "line one\nline two", 'a "quote", a comma')),
  score: fc.option(fc.constantFrom(-4.5, 0, 1.234, 1200, 1e21)),
  variant: fc.constantFrom("plain", "plain", "plain", "unrated", "draw", "deleted"),
});

/** A league with awkward text, namesakes, draws, an archived player and several time zones. */
export const arbitraryLeague: fc.Arbitrary<LeagueRecords> = fc
  .record({
    seed: fc.integer(),
    names: fc.shuffledSubarray(AWKWARD_NAMES, { minLength: PLAYER_COUNT }),
    edits: fc.array(matchEdit, { minLength: MATCH_COUNT, maxLength: MATCH_COUNT }),
  })
  .map(({ seed, names, edits }) => {
    const records = generateLeague({
      seed,
      matchCount: MATCH_COUNT,
      playerCount: PLAYER_COUNT,
      gameCount: 3,
    });
    const { createdAt } = records.league;
    return {
      ...records,
      players: records.players.map((player, index) => ({
        ...player,
        name: names[index]!,
        archivedAt: index === 2 ? createdAt : null,
      })),
      games: records.games.map((game, index) => ({ ...game, name: names[index]! })),
      matches: records.matches.map((match, index) => {
        const { utcOffsetMin, note, score, variant } = edits[index]!;
        return {
          ...match,
          utcOffsetMin,
          note,
          // With equal instants the random ids decide the order, which a round trip must keep.
          createdAt: match.playedAt,
          isRated: match.isRated && variant !== "unrated",
          deletedAt: variant === "deleted" ? createdAt : null,
          results: match.results.map((result, resultIndex) => ({
            ...result,
            position: variant === "draw" ? 1 : result.position,
            score: resultIndex === 0 ? score : result.score,
          })),
        };
      }),
    };
  });
