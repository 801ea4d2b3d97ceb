import { expect, it } from "vitest";

import bgStats from "./fixtures/bgstats.json";
import { readText } from "./support/importFile";
import { checkImportFileSize, readImportFile } from "../../src/import-export";

it.each([
  ["empty_file", " \n"],
  ["invalid_json", JSON.stringify(bgStats).slice(0, 500)],
  ["unknown_json", '{"name": "package"}'],
  ["unknown_json", "[1, 2]"],
  ["damaged_file", JSON.stringify({ ...bgStats, players: null })],
  ["no_plays", JSON.stringify({ ...bgStats, plays: [] })],
  ["no_plays", "date,game,player,score\n"],
  ["too_many_columns", `date${",Ana".repeat(250)}\n2024-03-15,1`],
  ["no_header", "Shopping list\nEggs\n"],
  ["no_header", "2024-03-15,Go,Ana,3\n"],
  ["second_header", "date,game,Ana,Bea\n2024-03-15,Go,3,4\ndate,game,Tom,Ana\n2024-03-22,Go,3,4"],
  ["invalid_quotes", `date,game,Ana,Bea\n${'2024-03-15,"Go" on,3,4\n'.repeat(30)}`],
])("refuses a file with %s", (code, text) => {
  expect(() => readText(text)).toThrow(expect.objectContaining({ code }));
});

it("refuses a file that is not UTF-8", () => {
  const latin1Name = Uint8Array.of(0x4a, 0x6f, 0x73, 0xe9, 0x2c);

  expect(() => readImportFile(latin1Name)).toThrow(expect.objectContaining({ code: "not_utf8" }));
});

it("refuses a file over 64 MB by its size alone", () => {
  expect(() => checkImportFileSize(64 * 2 ** 20 + 1)).toThrow(
    expect.objectContaining({ code: "file_too_large" }),
  );
});

it("reads JSON that starts with a byte order mark", () => {
  expect(readText(`\ufeff${JSON.stringify(bgStats)}`).kind).toBe("bgStats");
});
