import { describe, expect, it } from "vitest";

import { CLEAN_FILE, CLEAN_PLAYS, HEADER } from "./support/cleanFile";
import { describePlays, readCsv } from "./support/importFile";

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

describe("bad rows", () => {
  it.each([
    ["invalid_date", "2024-02-30,Go,Ana,1,3"],
    ["missing_date", ",Go,Ana,1,3"],
    ["missing_game", "2024-03-29,,Ana,1,3"],
    ["missing_player", "Total,,,6,1214"],
    ["total_row", ",,Total,,18.5"],
    ["too_few_players", "2024-03-29,Go,Ana,1,3"],
    ["extra_cells", "2024-03-29,Go, Go, Go,Ana,1,3"],
    ["invalid_quotes", '2024-03-29,"Go,Ana,1,3'],
    ["invalid_position", "2024-03-29,Go,Ana,last,3\n2024-03-29,Go,Bea,1,4"],
  ])("reports %s with its line number and reads the rest", (reason, row) => {
    const history = readCsv(CLEAN_FILE.replace("8\n", `8\n${row}\n`));

    expect(describePlays(history)).toEqual(CLEAN_PLAYS);
    expect(history.skipped).toMatchObject([{ reason, lineNumber: 4 }]);
  });

  it.each([
    ["extra_cells", "2024-03-22,Azul,Tom,3,1,5\n"],
    ["truncated_row", "2024-03-22,Azul,Tom,3"],
  ])("skips the whole match of a row with %s", (reason, row) => {
    const history = readCsv(CLEAN_FILE + row);

    expect(describePlays(history)).toEqual([CLEAN_PLAYS[0]]);
    expect(history.skipped).toMatchObject([{ reason, lineNumber: 6 }]);
  });

  it("does not subtract a scoreline", () => {
    const history = readCsv("date,game,winner,loser,score\n2024-03-15,Go,Ana,Bea,3-1");

    expect(describePlays(history)).toEqual(["2024-03-15 Go: Ana 1, Bea 2"]);
    expect(history.warnings).toMatchObject([{ reason: "invalid_score", value: "3-1" }]);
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
