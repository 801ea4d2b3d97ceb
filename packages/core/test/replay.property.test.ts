import fc from "fast-check";
import { expect, test } from "vitest";

import {
  getPlayerProfile,
  getStandings,
  replayLeague,
  updateReplay,
  type LeagueRecords,
  type LeagueReplay,
} from "../src";
import { generateLeague } from "./support";

const RUN_OPTIONS = { seed: 20260612, numRuns: 30 };
const MATCH_COUNT = 24;
const PLAYER_COUNT = 7;

const leagues = fc
  .integer()
  .map((seed) =>
    generateLeague({ seed, matchCount: MATCH_COUNT, playerCount: PLAYER_COUNT, gameCount: 12 }),
  );

function shuffleAll<T>(items: readonly T[]) {
  return fc.shuffledSubarray([...items], { minLength: items.length });
}

function deriveFigures(replay: LeagueReplay) {
  const standings = getStandings(replay);
  const profiles = standings.map(({ player }) => getPlayerProfile(replay, player.id));
  return { standings, profiles, outcomes: replay.outcomes, topRating: replay.topRating };
}

/** Merges the last player into the first, or undoes that merge. */
function toggleMerge(records: LeagueRecords): LeagueRecords {
  const players = records.players.map((player, index) =>
    index === PLAYER_COUNT - 1
      ? { ...player, mergedIntoId: player.mergedIntoId ? null : records.players[0]!.id }
      : player,
  );
  return { ...records, players };
}

test("the order in which records arrive changes no rating, statistic or badge", () => {
  const arrivals = leagues.chain((records) =>
    fc.tuple(fc.constant(records), shuffleAll(records.matches), shuffleAll(records.players)),
  );
  fc.assert(
    fc.property(arrivals, ([records, matches, players]) => {
      let replay = replayLeague({ ...records, matches: [], players: [] });

      for (let count = 1; count <= MATCH_COUNT; count += 1) {
        replay = updateReplay(replay, {
          ...records,
          matches: matches.slice(0, count),
          players: players.slice(0, count),
        });
      }

      expect(deriveFigures(replay)).toEqual(deriveFigures(replayLeague(records)));
    }),
    RUN_OPTIONS,
  );
});

test("a merge followed by its undo restores every figure", () => {
  fc.assert(
    fc.property(leagues, (records) => {
      const original = replayLeague(records);
      const merged = updateReplay(original, toggleMerge(records));

      const restored = updateReplay(merged, toggleMerge(merged.records));

      expect(deriveFigures(restored)).toEqual(deriveFigures(original));
    }),
    RUN_OPTIONS,
  );
});

test("updateReplay equals replayLeague after any sequence of changes", () => {
  const changes = fc.record({
    kind: fc.constantFrom("append", "append", "toggleDeletion", "toggleRated", "drop", "merge"),
    index: fc.nat(MATCH_COUNT / 2),
  });
  fc.assert(
    fc.property(leagues, fc.array(changes, { maxLength: 8 }), (league, sequence) => {
      const laterMatches = league.matches.slice(MATCH_COUNT / 2);
      let replay = replayLeague({ ...league, matches: league.matches.slice(0, MATCH_COUNT / 2) });

      for (const { kind, index } of sequence) {
        const matches = replay.records.matches.flatMap((match, matchIndex) => {
          if (matchIndex !== index) return match;
          if (kind === "toggleDeletion")
            return { ...match, deletedAt: match.deletedAt ? null : match.createdAt };
          if (kind === "toggleRated") return { ...match, isRated: !match.isRated };
          return kind === "drop" ? [] : match;
        });
        if (kind === "append") matches.push(...laterMatches.splice(0, 2));
        const records = { ...replay.records, matches };
        replay = updateReplay(replay, kind === "merge" ? toggleMerge(records) : records);
      }

      expect(replay).toEqual(replayLeague(replay.records));
    }),
    RUN_OPTIONS,
  );
});

test("the tracked top rating equals the highest rating in the standings", () => {
  fc.assert(
    fc.property(leagues, (records) => {
      const replay = replayLeague(records);

      const ratings = getStandings(replay).map((standing) => standing.rating);

      expect(replay.topRating).toBe(Math.max(...ratings));
    }),
    RUN_OPTIONS,
  );
});
