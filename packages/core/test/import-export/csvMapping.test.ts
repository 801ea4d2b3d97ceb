import { describe, expect, it } from "vitest";

import {
  getMappingProblem,
  getScoreRankedGames,
  proposeColumnMapping,
  setColumnRole,
} from "../../src/import-export";
import { buildGame } from "../support";
import { CLEAN_FILE } from "./support/cleanFile";
import { describePlays, readCsv, readTable } from "./support/importFile";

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
