import { describe, expect, it } from "vitest";

import {
  getMappingProblem,
  getScoreRankedGames,
  proposeColumnMapping,
  setColumnRole,
} from "../../src/import-export";
import { buildGame } from "../support";
import { describePlays, readCsv, readTable } from "./support/importFile";

const HEADER = "Date,Game,Player,Position,Score";
const CLEAN_FILE = `${HEADER}
2024-03-15,Catan,José,1,10.5
2024-03-15,Catan,Bea,2,8
2024-03-22,Azul,Bea,1,1200
2024-03-22,Azul,José,2,-4
`;
const CLEAN_PLAYS = [
  "2024-03-15 Catan: José 1 (10.5), Bea 2 (8)",
  "2024-03-22 Azul: Bea 1 (1200), José 2 (-4)",
];
const SEMICOLON_FILE = CLEAN_FILE.replaceAll(",", ";").replace("10.5", "10,5");

describe("spellings of one file", () => {
  it.each([
    ["a clean file", CLEAN_FILE],
    ["semicolons and decimal commas", SEMICOLON_FILE],
    ["tabs", CLEAN_FILE.replaceAll(",", "\t")],
    ["a byte order mark", `\ufeff${CLEAN_FILE}`],
    ["CRLF", CLEAN_FILE.replaceAll("\n", "\r\n")],
    ["mixed line ends", CLEAN_FILE.replace("\n", "\r\n").replace("8\n", "8\r")],
    ["a title above the header", `Friday Crew, results\n\n${SEMICOLON_FILE}`],
    ["Excel's sep line", `sep=;\n${SEMICOLON_FILE}`],
    ["empty rows", CLEAN_FILE.replace("8\n", "8\n\n,,,,\n")],
    ["empty columns after the last", CLEAN_FILE.replaceAll("\n", `${",".repeat(300)}\n`)],
    ["upper-case headers", CLEAN_FILE.replace(HEADER, HEADER.toUpperCase())],
    ["Spanish headers", CLEAN_FILE.replace(HEADER, "Fecha,Juego,Jugador,Posición,Puntuación")],
    ["spaces after separators", CLEAN_FILE.replaceAll(",", ", ")],
    ["a name in another case and without its accent", CLEAN_FILE.replace("José,2", "JOSE,2")],
    ["a full stop after a name", CLEAN_FILE.replace("Catan,Bea", "Catan.,Bea")],
    ["full-width letters", CLEAN_FILE.replace("Bea,1", "Ｂｅａ,1")],
    ["positions with a decimal point", CLEAN_FILE.replace(/,([12]),/g, ",$1.0,")],
    ["ordinal positions", CLEAN_FILE.replaceAll(",1,", ",1st,").replaceAll(",2,", ",2.º,")],
    ["thousands commas", CLEAN_FILE.replace("1200", '"1,200"')],
    ["thousands points", SEMICOLON_FILE.replace("1200", "1.200")],
    ["a typographic minus", CLEAN_FILE.replace("-4", "−4")],
    ["a negative in brackets", CLEAN_FILE.replace("-4", "(4)")],
    ["merged date and game cells", CLEAN_FILE.replace("2024-03-15,Catan,Bea", ",,Bea")],
    ["day-first dates", CLEAN_FILE.replace(/2024-03-(\d\d)/g, "$1/3/2024")],
    ["month-first dates", CLEAN_FILE.replace(/2024-03-(\d\d)/g, "03/$1/24")],
    ["English month names", CLEAN_FILE.replace(/2024-03-(\d\d)/g, '"March $1, 2024 9:40 PM"')],
    ["Spanish month names", CLEAN_FILE.replace(/2024-03-(\d\d)/g, "viernes $1 de marzo de 2024")],
    [
      "serial dates",
      CLEAN_FILE.replaceAll("2024-03-15", "45366").replaceAll("2024-03-22", "45373"),
    ],
  ])("reads %s", (_, text) => {
    const history = readCsv(text);

    expect(describePlays(history)).toEqual(CLEAN_PLAYS);
    expect([...history.skipped, ...history.warnings]).toEqual([]);
  });
});

describe("shapes", () => {
  it.each([
    [
      "a winner flag",
      "date,game,name,winner\n2024-03-15,Go,Ana,no\n2024-03-15,Go,Bea,sí",
      "Ana 2, Bea 1",
    ],
    [
      "a winner's name",
      "date,game,name,winner\n2024-03-15,Go,Ana,Bea\n2024-03-15,Go,Bea,Bea",
      "Ana 2, Bea 1",
    ],
    [
      "averaged positions",
      "date,game,player,rank\n2024-03-15,Go,Ana,1.5\n2024-03-15,Go,Bea,1.5\n2024-03-15,Go,Tom,3",
      "Ana 1, Bea 1, Tom 2",
    ],
    [
      "unranked players",
      "date,game,player,rank\n2024-03-15,Go,Ana,\n2024-03-15,Go,Bea,1\n2024-03-15,Go,Tom,",
      "Ana 2, Bea 1, Tom 2",
    ],
    [
      "column groups",
      "date,game,player 1 name,player 1 score,player 1 win,player 2 name,player 2 score,player 2 win,player 3 name\n2024-03-15,Go,Ana,7,0,Bea,7,1,",
      "Ana 2 (7), Bea 1 (7)",
    ],
    [
      "column groups out of order",
      "fecha,juego,puntos 2,jugador 1,jugador 2,puntos 1\n2024-03-15,Go,9,Ana,Bea,3",
      "Ana 2 (3), Bea 1 (9)",
    ],
    [
      "one winner column for a row of players",
      "date,game,player 1,player 2,player 3,winners\n2024-03-15,Go,Ana,Bea,Tom,Ana & Tom",
      "Ana 1, Bea 2, Tom 1",
    ],
    [
      "a score column for each player",
      "date,game,Ana,Bea,Tom,Total\n2024-03-15,Go,30,45,,75",
      "Ana 2 (30), Bea 1 (45)",
    ],
    [
      "a position column for each player",
      "date,game,Ana,Bea,Tom\n2024-03-15,Go,2,1,3",
      "Ana 2, Bea 1, Tom 3",
    ],
    [
      "names in finishing order",
      "date,game,1st,2nd,3rd\n2024-03-15,Go,Ana,Bea,Tom",
      "Ana 1, Bea 2, Tom 3",
    ],
    ["a winner and a loser", "date,game,winner,loser\n2024-03-15,Go,Ana,Bea", "Ana 1, Bea 2"],
  ])("reads %s", (_, text, expectedResults) => {
    expect(describePlays(readCsv(text))).toEqual([`2024-03-15 Go: ${expectedResults}`]);
  });

  it("groups interleaved rows by match id", () => {
    const text =
      "match,date,game,player,rank\n1,2024-03-15,Go,Ana,1\n2,2024-03-15,Go,Ana,2\n1,2024-03-15,Go,Bea,2\n2,2024-03-15,Go,Bea,1";

    expect(describePlays(readCsv(text))).toEqual([
      "2024-03-15 Go: Ana 1, Bea 2",
      "2024-03-15 Go: Ana 2, Bea 1",
    ]);
  });

  it("starts a rematch where a player repeats, and says so", () => {
    const history = readCsv(`${CLEAN_FILE}2024-03-22,Azul,Bea,1,1200\n2024-03-22,Azul,José,2,-4`);

    expect(new Set(history.plays.map(({ key }) => key)).size).toBe(3);
    expect(history.warnings).toMatchObject([{ reason: "split_rematch", lineNumber: 6 }]);
  });

  it("does not take a venue for a position", () => {
    const table = readTable("date,place,game,player,score\n2024-03-15,Home,Go,Ana,3");

    expect(proposeColumnMapping(table).roles).toEqual([
      "date",
      "ignored",
      "game",
      "player",
      "score",
    ]);
  });

  it("ranks the chosen games by lowest score", () => {
    const text = "date,game,Ana,Bea\n2024-03-15,Golf,31,8\n2024-03-15,Azul,31,8";

    expect(describePlays(readCsv(text, { lowestScoreGames: ["golf"] }))).toEqual([
      "2024-03-15 Golf: Ana 2 (31), Bea 1 (8)",
      "2024-03-15 Azul: Ana 1 (31), Bea 2 (8)",
    ]);
  });
});

describe("questions for the user", () => {
  it.each([
    ["missing_date", "game,player,score\nGo,Ana,3"],
    ["missing_players", "date,game,score\n2024-03-15,Go,3"],
    ["missing_result", "date,game,player\n2024-03-15,Go,Ana"],
    ["missing_game", "date,player,score\n2024-03-15,Ana,3"],
    ["missing_date_order", "date,game,player,score\n01/02/2024,Go,Ana,3"],
    ["missing_date_order", "date,game,player,score\n13/02/2024,Go,Ana,3\n02/13/2024,Go,Bea,3"],
  ])("reports %s", (problem, text) => {
    expect(getMappingProblem(proposeColumnMapping(readTable(text)))).toBe(problem);
  });

  it("settles the date order for the whole file from one date", () => {
    const history = readCsv("date,game,Ana,Bea\n01/02/2024,Go,30,20\n02/13/2024,Go,30,20");

    expect(describePlays(history)[0]).toContain("2024-01-02");
  });

  it("asks for the date order again when another column becomes the date", () => {
    const table = readTable("game,Ana,Bea,jour\nGo,30,20,01/02/2024");
    const mapping = setColumnRole(table, proposeColumnMapping(table), 3, "ignored");

    expect(setColumnRole(table, mapping, 3, "date").dateOrder).toBeNull();
  });

  it("takes the score direction from the league's games", () => {
    const games = [buildGame("Golf", { isLowestScoreBest: true }), buildGame("Azul")];

    expect(proposeColumnMapping(readTable(CLEAN_FILE), games).lowestScoreGames).toEqual(["golf"]);
  });

  it("asks for the score direction only where scores decide the order", () => {
    const tables = [CLEAN_FILE, "date,game,Ana,Bea\n2024-03-15,Golf,31,8"].map(readTable);

    const games = tables.map((table) => [
      ...getScoreRankedGames(table, proposeColumnMapping(table)).values(),
    ]);

    expect(games).toEqual([[], ["Golf"]]);
  });
});

describe("bad rows", () => {
  it.each([
    ["invalid_date", "2024-02-30,Go,Ana,1,3"],
    ["missing_date", ",Go,Ana,1,3"],
    ["missing_game", "2024-03-29,,Ana,1,3"],
    ["missing_player", "Total,,,6,1214"],
    ["too_few_players", "2024-03-29,Go,Ana,1,3"],
    ["extra_cells", "2024-03-29,Go, Go, Go,Ana,1,3"],
    ["invalid_quotes", '2024-03-29,"Go,Ana,1,3'],
    ["invalid_position", "2024-03-29,Go,Ana,last,3\n2024-03-29,Go,Bea,1,4"],
  ])("reports %s with its line number and reads the rest", (reason, row) => {
    const history = readCsv(CLEAN_FILE.replace("8\n", `8\n${row}\n`));

    expect(describePlays(history)).toEqual(CLEAN_PLAYS);
    expect(history.skipped).toMatchObject([{ reason, lineNumber: 4 }]);
  });

  it("counts title rows and quoted line breaks in line numbers", () => {
    const history = readCsv(
      'Results\n\ndate,game,Ana,Bea,note\n2024-03-15,Go,30,20,"a\r\nb"\nsoon,Go,30,20,',
    );

    expect(history.skipped).toMatchObject([
      { reason: "invalid_date", lineNumber: 6, value: "soon" },
    ]);
  });

  it("skips a match whose winner did not play", () => {
    const history = readCsv("date,game,player 1,player 2,winner\n2024-03-15,Go,Ana,Bea,Tom");

    expect(history.skipped).toMatchObject([{ reason: "unknown_winner", value: "Tom" }]);
  });

  it("warns about an unreadable score and the order that it leaves unknown", () => {
    const history = readCsv("date,game,player,score\n2024-03-15,Go,Ana,3\n2024-03-15,Go,Bea,#REF!");

    expect(history.warnings).toMatchObject([
      { reason: "invalid_score", lineNumber: 3, value: "#REF!" },
      { reason: "no_result", lineNumber: 2 },
    ]);
  });
});
