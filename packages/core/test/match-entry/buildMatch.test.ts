import type { Match } from "@palmares/api-schema";
import { describe, expect, it } from "vitest";

import {
  buildMatchFromDraft,
  createEditDraft,
  createRematchDraft,
  findDuplicateMatch,
  getMatchDay,
  replayLeague,
  setFormat,
  setGame,
  setTeam,
} from "../../src";
import { buildChampionship, buildGame, buildMatch, buildPlayer, buildRecords } from "../support";
import {
  buildContext,
  buildDraft,
  buildValidMatch,
  enterScores,
  getPositions,
  NOW_MS,
  rankInOrder,
} from "./fixtures";

const FOUR = ["Ana", "Ben", "Cai", "Dev"];
const CATAN = buildGame("Catan");
const rankedDraft = rankInOrder(buildDraft(["Ana", "Ben"]), ["Ana"]);

function buildCup(status: "open" | "closed") {
  const round = { id: "round", championshipId: "championship", index: 0, name: "Opening" };
  return buildChampionship({ rounds: [{ ...round, gameId: "Catan", status }] });
}

describe("buildMatchFromDraft", () => {
  it("keeps scores 12, −4, 0 and none apart", () => {
    const draft = rankInOrder(enterScores(buildDraft(FOUR), ["12", "−4", "0", ""]), ["Ana"]);

    expect(buildValidMatch(draft).results.map(({ score }) => score)).toEqual([12, -4, 0, null]);
  });

  it("dates a match logged at 00:30 in Madrid on that day", () => {
    expect(getMatchDay(buildValidMatch(rankedDraft, { utcOffsetMin: 120 }))).toBe("2026-06-12");
  });

  it("gives teammates their team's position", () => {
    const draft = rankInOrder(setFormat(buildDraft(FOUR), "teams"), ["team-1"]);

    const { results } = buildValidMatch(draft);

    expect(results.map(({ position }) => position)).toEqual([2, 1, 2, 1]);
    expect(results.map(({ teamIndex }) => teamIndex)).toEqual([0, 1, 0, 1]);
  });

  it("makes a lost cooperative match unrated, with everyone in one position", () => {
    const draft = { ...setFormat(buildDraft(FOUR), "cooperative"), isCooperativeWin: false };

    const match = buildValidMatch(draft);

    expect(match).toMatchObject({ isRated: false, isCooperativeWin: false });
    expect(match.results.map(({ position }) => position)).toEqual([1, 1, 1, 1]);
  });

  it("stores a blank note as no note", () => {
    expect(buildValidMatch({ ...rankedDraft, note: " \n" }).note).toBeNull();
  });

  it.each([
    ["missing_game", { ...rankedDraft, game: null }],
    ["missing_result", buildDraft(FOUR)],
    ["missing_result", setFormat(buildDraft(FOUR), "cooperative")],
    ["unreadable_score", enterScores(rankedDraft, ["1.2.3", "4"])],
    ["invalid_player_count", rankInOrder(buildDraft(["Ana"]), ["Ana"])],
    ["invalid_teams", setTeam(setFormat(rankedDraft, "teams"), "Ben", 0)],
    [
      "future_date",
      { ...rankedDraft, time: { playedAt: new Date(NOW_MS + 1).toISOString(), utcOffsetMin: 0 } },
    ],
  ])("reports %s", (code, draft) => {
    expect(buildMatchFromDraft(draft, buildContext())).toMatchObject({ code });
  });

  it("refuses two participants who were merged into one person", () => {
    const players = [buildPlayer("Ana"), buildPlayer("Ben", { mergedIntoId: "Ana" })];
    const replay = replayLeague(buildRecords({ players }));

    const result = buildMatchFromDraft(rankedDraft, buildContext({ replay }));

    expect(result).toEqual({ status: "invalid", code: "duplicate_player" });
  });

  it("refuses a closed round", () => {
    const replay = replayLeague(buildRecords({ championships: [buildCup("closed")] }));

    const result = buildMatchFromDraft(
      { ...rankedDraft, roundId: "round" },
      buildContext({ replay }),
    );

    expect(result).toEqual({ status: "invalid", code: "round_closed" });
  });
});

describe("editing", () => {
  const details = { utcOffsetMin: -360, durationMin: 45, importId: "import", roundId: "round" };

  it.each<[string, Match]>([
    ["a tie", buildMatch({ Ana: 1, Ben: 1, Cai: 2 }, details)],
    ["an unrated match", buildMatch({ Ana: 2, Ben: 1 }, { isRated: false })],
    [
      "positions that contradict the scores",
      buildMatch({ Ana: { position: 1, score: 1 / 3 }, Ben: { position: 2, score: 1e21 } }),
    ],
    [
      "teammates with their own scores",
      buildMatch({
        Ana: { position: 2, score: 4, teamIndex: 3 },
        Ben: { position: 2, score: 9, teamIndex: 3 },
        Cai: { position: 1, teamIndex: 0 },
      }),
    ],
    [
      "a cooperative loss",
      buildMatch(
        { Ana: 1, Ben: 1 },
        { format: "cooperative", isRated: false, isCooperativeWin: false },
      ),
    ],
    [
      "a date from a clock that runs ahead",
      buildMatch({ Ana: 1, Ben: 2 }, { playedAt: new Date(NOW_MS + 60_000).toISOString() }),
    ],
  ])("changes nothing but the note of %s", (_name, original) => {
    const replay = replayLeague(buildRecords({ championships: [buildCup("closed")] }));
    const draft = { ...createEditDraft(original, CATAN), note: "Close one" };

    const match = buildValidMatch(draft, { original, replay });

    expect({ ...original, ...match }).toEqual({ ...original, note: "Close one" });
  });

  it("drops a round that is for the previous game", () => {
    const draft = { ...rankedDraft, roundId: "round" };

    expect(setGame(draft, buildGame("Azul"), [buildCup("open")]).roundId).toBeNull();
  });
});

describe("createRematchDraft", () => {
  const match = buildMatch({ Ana: { position: 1, score: 9 }, Ben: 2 }, { roundId: "round" });

  it("keeps the game, the players and an open round, but not the result", () => {
    const records = { games: [CATAN], championships: [buildCup("open")] };

    const draft = createRematchDraft("next", match, records);

    expect(draft).toMatchObject({ id: "next", game: CATAN, roundId: "round", time: null });
    expect(getPositions(draft)).toEqual([null, null]);
  });

  it("drops a round that has closed", () => {
    const records = { games: [CATAN], championships: [buildCup("closed")] };

    expect(createRematchDraft("next", match, records).roundId).toBeNull();
  });
});

describe("findDuplicateMatch", () => {
  const existing = buildMatch({ Ana: 1, Ben: 2 }, { playedAt: "2026-06-12T19:00:00.000Z" });
  const replay = replayLeague(buildRecords({ matches: [existing] }));

  it.each(["2026-06-12T18:30:00.000Z", "2026-06-12T19:30:00.000Z"])(
    "finds the same result at %s, in any player order",
    (playedAt) => {
      expect(findDuplicateMatch(replay, buildMatch({ Ben: 2, Ana: 1 }, { playedAt }))).toBe(
        existing,
      );
    },
  );

  it.each<[string, Match]>([
    ["the match itself", existing],
    ["a later match", { ...existing, id: "other", playedAt: "2026-06-12T19:30:00.001Z" }],
    ["another game", { ...existing, id: "other", gameId: "Azul" }],
    ["another winner", buildMatch({ Ana: 2, Ben: 1 }, { playedAt: existing.playedAt })],
  ])("ignores %s", (_name, match) => {
    expect(findDuplicateMatch(replay, match)).toBeUndefined();
  });
});
