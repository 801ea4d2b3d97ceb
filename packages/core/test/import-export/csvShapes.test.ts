import { describe, expect, it } from "vitest";

import { CLEAN_FILE } from "./support/cleanFile";
import { describePlays, readCsv, readTable } from "./support/importFile";
import { proposeColumnMapping } from "../../src/import-export";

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
    ["a loser before the winner", "date,game,loser,winner\n2024-03-15,Go,Ana,Bea", "Ana 2, Bea 1"],
    [
      "a winner and a loser beside the players",
      "date,game,player 1,player 2,winner,loser\n2024-03-15,Go,Ana,Bea,Bea,Ana",
      "Ana 2, Bea 1",
    ],
    [
      "Spanish ordinals",
      "fecha;juego;1º;2.º;3er puesto\n15/3/24;Go;Ana;Bea;Tom",
      "Ana 1, Bea 2, Tom 3",
    ],
    [
      "lettered column groups",
      "date,game,player A,score A,player B,score B\n2024-03-15,Go,Ana,3,Bea,4",
      "Ana 2 (3), Bea 1 (4)",
    ],
    [
      "a name inside each score header",
      "date,game,Ana score,Puntos de Bea\n2024-03-15,Go,30,45",
      "Ana 2 (30), Bea 1 (45)",
    ],
    [
      "numeric columns that are not players",
      "Nº;Fecha;Juego;Ana;Bea;Temporada;Total puntos;Media grupo\n1;15/3/24;Go;30;45;2024;75;37",
      "Ana 2 (30), Bea 1 (45)",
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

  it("groups the rows of one day and game by round", () => {
    const text =
      "date,game,round,player,rank\n2024-03-15,Go,1,Ana,1\n2024-03-15,Go,1,Bea,2\n2024-03-15,Go,2,Tom,1\n2024-03-15,Go,2,Ana,2";

    expect(describePlays(readCsv(text))).toEqual([
      "2024-03-15 Go: Ana 1, Bea 2",
      "2024-03-15 Go: Tom 1, Ana 2",
    ]);
  });

  it("warns where positions start again within one match", () => {
    const history = readCsv(`${CLEAN_FILE}2024-03-22,Azul,Tom,1,9\n2024-03-22,Azul,Eva,2,7`);

    expect(history.warnings).toMatchObject([{ reason: "restarted_positions", lineNumber: 6 }]);
  });

  it("does not add a time column to the time in the date cell", () => {
    const { plays } = readCsv("date,time,game,Ana,Bea\n2024-03-15 20:00,20:00,Go,30,20");

    expect(plays[0]?.localTimeMs).toBe(Date.parse("2024-03-15T20:00Z"));
  });

  it("does not take a counter for the game", () => {
    const table = readTable("game,date,Ana,Bea\n1,2024-03-15,30,20\n2,2024-03-15,30,20");

    expect(proposeColumnMapping(table).roles[0]).toBe("matchId");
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

describe("a player who did not play", () => {
  const createFile = (...cells: string[]) => `date,game,Ana,Bea,Tom\n2024-03-15,Go,${cells.join()}`;

  it.each(["", "-", "x", "X", "DNP", "no jugó"])("has the score %j", (cell) => {
    const history = readCsv(`${createFile("30", "20", cell)}\n2024-03-22,Go,${cell},25,40`);

    expect(describePlays(history)).toEqual([
      "2024-03-15 Go: Ana 1 (30), Bea 2 (20)",
      "2024-03-22 Go: Bea 2 (25), Tom 1 (40)",
    ]);
  });

  it("has the position 0", () => {
    expect(describePlays(readCsv(createFile("1", "2", "0")))).toEqual([
      "2024-03-15 Go: Ana 1, Bea 2",
    ]);
  });

  it.each([
    [true, "Ana 1 (30), Bea 2 (20)"],
    [false, "Ana 1 (30), Bea 2 (20), Tom 3 (0)"],
  ])("is read from the score 0 only if the user says so (%s)", (isZeroAbsent, expectedResults) => {
    const history = readCsv(createFile("30", "20", "0"), { isZeroAbsent });

    expect(describePlays(history)).toEqual([`2024-03-15 Go: ${expectedResults}`]);
  });
});
