import { describe, expect, it } from "vitest";

import { replayLeague } from "../../src";
import fixture from "./fixtures/bgstats.json";
import { describePlays, importHistory, readBgStats } from "./support/importFile";

const ANONYMOUS_ID = 99;
const PLAYERS = [
  ...Array.from({ length: 13 }, (_, index) => ({ id: index + 1, name: `Player ${index + 1}` })),
  { id: ANONYMOUS_ID, name: "Anonymous player", isAnonymous: true },
];
const WIN_AND_LOSS = [{ winner: true }, { winner: false }];

function buildPlay(rows: object[], overrides: object = {}) {
  const playerScores = rows.map((row, index) => ({ playerRefId: index + 1, ...row }));
  return {
    uuid: "play",
    gameRefId: 1,
    playDate: "2024-03-15 20:00:00",
    playerScores,
    ...overrides,
  };
}

function convertPlays(plays: unknown[], game: object = {}) {
  const games = [{ id: 1, name: "Catan", bggId: 13, highestWins: true, ...game }];
  return readBgStats({ games, players: PLAYERS, plays });
}

function convertPlay(rows: object[], play: object = {}, game: object = {}) {
  const converted = convertPlays([buildPlay(rows, play)], game).plays[0]!;
  return { ...converted, positions: converted.results.map(({ position }) => position) };
}

const toScores = (...scores: unknown[]) => scores.map((score) => ({ score }));

it("converts a whole export", () => {
  expect(describePlays(readBgStats(fixture))).toEqual([
    "2024-03-15 Azul: Marta 1 (71), Diego 2 (52), Lucía 3 (38)",
    "2024-03-22 Pandemic: Marta 1, Diego 1",
    "2024-04-05 Codenames: Marta 1, Tom 1, Diego 2, Lucía 2",
    "2024-05-03 Azul: Diego 1 (80), Lucía 2 (-4)",
  ]);
});

it("skips only the plays of a game that has no name", () => {
  const history = convertPlays([buildPlay(WIN_AND_LOSS)], { name: undefined });

  expect(history.skipped).toMatchObject([{ reason: "missing_game" }]);
});

describe("positions", () => {
  it.each([
    [
      "a flagged winner leads a higher score",
      [{ score: "9" }, { score: "1", winner: true }],
      [2, 1],
    ],
    ["ranks lose their gaps", [{ rank: 1 }, { rank: 1 }, { rank: 3 }], [1, 1, 2]],
    [
      "ranks outweigh scores",
      [
        { rank: 2, score: "9" },
        { rank: 1, score: "1" },
      ],
      [2, 1],
    ],
    [
      "scores decide when a rank is missing",
      [
        { rank: 1, score: "1" },
        { rank: 0, score: "9" },
      ],
      [2, 1],
    ],
    [
      "the losers tie when a score is missing",
      [{ winner: true }, { score: "9" }, { score: null }],
      [1, 2, 2],
    ],
  ])("%s", (_, rows, expected) => {
    expect(convertPlay(rows).positions).toEqual(expected);
  });

  it.each([
    ["the game's flags", {}, { highestWins: false }, [3, 1, 2]],
    ["the play's setting", { scoringSetting: 2 }, {}, [3, 1, 2]],
    ["the play's setting modulo 8", { scoringSetting: 10 }, {}, [3, 1, 2]],
    [
      "the play's setting before the game's",
      { scoringSetting: 1 },
      { highestWins: false },
      [1, 3, 2],
    ],
    ["the default for an empty flag", {}, { highestWins: "" }, [1, 3, 2]],
    ["the default for a null flag", {}, { highestWins: null }, [1, 3, 2]],
    ["a game without points", {}, { highestWins: false, noPoints: true }, [1, 3, 2]],
  ])("takes the score direction from %s", (_, play, game, expected) => {
    expect(convertPlay(toScores("31", "8", "19"), play, game).positions).toEqual(expected);
  });
});

describe("scores", () => {
  it("reads negatives, decimal commas, sums and numbers", () => {
    const { results } = convertPlay(toScores("-4", "21,7", "12+7-3", "86+84+", 0));

    expect(results.map(({ score }) => score)).toEqual([-4, 21.7, 16, 170, 0]);
  });

  it("counts an unreadable score as none, with a warning", () => {
    const history = convertPlays([buildPlay(toScores("many", "3"))]);

    expect(history.plays[0]?.results[0]?.score).toBeNull();
    expect(history.warnings).toMatchObject([{ reason: "invalid_score", value: "many" }]);
  });
});

describe("format", () => {
  it.each([true, false])("is cooperative when every row's winner flag is %s", (winner) => {
    expect(convertPlay([{ winner }, { winner }], {}, { cooperative: true })).toMatchObject({
      format: "cooperative",
      isCooperativeWin: winner,
      isRated: false,
    });
  });

  it("is cooperative by the play's setting", () => {
    expect(convertPlay([{}, {}], { scoringSetting: 4 }).format).toBe("cooperative");
  });

  it("is not cooperative when an anonymous traitor lost", () => {
    const rows = [{ winner: true }, { winner: true }, { playerRefId: ANONYMOUS_ID }];

    expect(convertPlay(rows, {}, { cooperative: true }).format).toBe("individual");
  });

  it("gives each team its best member's position, team 0 included", () => {
    const rows = [
      { team: "0", score: "1" },
      { team: "1", score: "5" },
      { team: "0", score: "9" },
    ];

    expect(convertPlay(rows, { usesTeams: true })).toMatchObject({
      format: "teams",
      positions: [1, 2, 1],
    });
  });

  it.each([
    ["usesTeams is off", ["0", "0", "1"], false],
    ["a row has no team", ["0", "0", "1", ""], true],
    ["there is one team", ["0", "0"], true],
    ["every team has one player", ["0", "1"], true],
  ])("is individual when %s", (_, teams, usesTeams) => {
    expect(
      convertPlay(
        teams.map((team) => ({ team })),
        { usesTeams },
      ).format,
    ).toBe("individual");
  });
});

it.each([
  ["it is ignored", WIN_AND_LOSS, { ignored: true }],
  ["everyone ties", toScores("5", "5"), {}],
  [
    "only an anonymous row won",
    [...toScores("5", "3"), { playerRefId: ANONYMOUS_ID, winner: true }],
    {},
  ],
])("leaves a play unrated when %s", (_, rows, play) => {
  expect(convertPlay(rows, play).isRated).toBe(false);
});

it.each([
  ["too_few_players", buildPlay([{}, { playerRefId: ANONYMOUS_ID }])],
  ["too_many_players", buildPlay(Array(13).fill({}))],
  ["duplicate_player", buildPlay([{}, { playerRefId: 1 }])],
  ["duplicate_play", buildPlay(WIN_AND_LOSS, { uuid: "FIRST" })],
  ["missing_game", buildPlay(WIN_AND_LOSS, { gameRefId: 7 })],
  ["invalid_date", buildPlay(WIN_AND_LOSS, { playDate: "2024-02-30 20:00:00" })],
  ["invalid_play", null],
])("skips a play for %s and keeps the rest", (reason, play) => {
  const history = convertPlays([buildPlay(WIN_AND_LOSS, { uuid: "first" }), play]);

  expect(history.plays).toHaveLength(1);
  expect(history.skipped).toMatchObject([{ reason }]);
});

it("accepts an empty string for each optional key", () => {
  const play = { entryDate: "", durationMin: "", ignored: "", scoringSetting: "", comments: "" };
  const rows = [{ winner: true, rank: "", score: "", team: "" }, { winner: "" }];

  expect(convertPlay(rows, play, { bggId: "", bggYear: "", urlThumb: "" })).toMatchObject({
    positions: [1, 2],
    durationMin: null,
    game: { catalogueId: 0, year: null, thumbnailUrl: null },
  });
});

it("rates in the order of playDate, entryDate, then lower-case uuid", () => {
  const plays = [
    ["Z", "2024-03-16 00:00:00", "2024-01-01 00:00:00"],
    ["B", "2024-03-15 20:00:00", "2024-03-20 10:00:00"],
    ["a", "2024-03-15 20:00:00", "2024-03-20 10:00:00"],
    ["c", "2024-03-15 20:00:00", "2024-03-19 10:00:00"],
  ].map(([uuid, playDate, entryDate]) =>
    buildPlay(WIN_AND_LOSS, { uuid, playDate, entryDate, comments: uuid }),
  );

  const { records } = importHistory(convertPlays(plays));

  expect(replayLeague(records).matches.map(({ note }) => note)).toEqual(["c", "a", "B", "Z"]);
});

it("makes one game of two that share a bggId", () => {
  const games = [
    { id: 1, name: "Catan", bggId: 13 },
    { id: 2, name: "Los Colonos de Catán", bggId: 13 },
  ];
  const plays = [buildPlay(WIN_AND_LOSS), buildPlay(WIN_AND_LOSS, { uuid: "other", gameRefId: 2 })];

  const { records } = importHistory(readBgStats({ games, players: PLAYERS, plays }));

  expect(records.games).toHaveLength(1);
});

it("keeps two players with the same name apart", () => {
  const players = [
    { id: 1, name: "Ana" },
    { id: 2, name: " Ana " },
  ];

  const { records } = importHistory(
    readBgStats({ games: fixture.games, players, plays: [buildPlay(WIN_AND_LOSS)] }),
  );

  expect(records.players.map(({ name }) => name)).toEqual(["Ana", "Ana"]);
});
