import type { Page } from "@playwright/test";

import { pushChanges } from "../../apps/mobile/dev/demo/apiClient";
import { buildGuestSave, buildLeagueCreate } from "../../apps/mobile/dev/demo/changeBuilders";
import { createAccount } from "../support/accounts";
import { restoreSession } from "../support/fixtures";
import { BACKUP_PATH, BG_STATS_PATH, chooseFile } from "../support/importFiles";
import { expect, test } from "../support/screenshots";

const NAMES = ["Marta", "Diego", "Priya", "Lucía", "Maximiliana de la Santísima Trinidad Ruiz"];
const GAMES = ["Wingspan", "Azul", "Brass: Birmingham", "Catan"];
const ROW_COUNT = 3000;

/** A wide sheet with dates that could be either order, and a few bad rows. */
function createSpreadsheet() {
  const rows = Array.from({ length: ROW_COUNT }, (_, index) => {
    const date = `${(index % 12) + 1}/${((index + 2) % 7) + 1}/${2020 + (index % 5)}`;
    const scores = NAMES.map((_, column) => 30 + ((index * (column + 3) + column * 11) % 61));
    return [date, GAMES[index % GAMES.length], ...scores].join(",");
  });
  const badRows = [
    "soon,Azul,30,20",
    "1/2/2024,Catan,10",
    "1/2/2024,,3,0",
    "1/2/2099,Azul,30,20",
    "1/2/2024,Azul,lots,20",
  ];
  return {
    name: "game-nights.csv",
    text: [["Date", "Game", ...NAMES].join(","), ...rows, ...badRows].join("\n"),
  };
}

async function openLeague(page: Page, route: string) {
  const marta = await createAccount("Marta");
  const league = buildLeagueCreate({ name: "Friday Crew" });
  const guests = ["Diego García", "Sam"].map((name) => buildGuestSave(league.leagueId, { name }));
  await pushChanges(marta, [league, ...guests]);
  await restoreSession(page, marta);
  await page.goto(`/league/${league.leagueId}/${route}`);
  return (name: string | RegExp) => page.getByRole("button", { name, exact: true });
}

test("import a spreadsheet", async ({ page, t, capture }) => {
  const getButton = await openLeague(page, "import");
  await expect(getButton(t("importExport.pick.action"))).toBeVisible();
  await capture("import-pick");

  await chooseFile(getButton(t("importExport.pick.action")), {
    name: "cut.json",
    text: '{"games": [',
  });
  await expect(page.getByRole("alert")).toBeVisible();
  await capture("import-bad-file");

  await chooseFile(getButton(t("importExport.pick.action")), createSpreadsheet());
  await expect(page.getByRole("radio").first()).toBeVisible();
  await capture("import-columns");

  await page.getByRole("radio").first().click();
  await getButton(new RegExp(t("importExport.columns.lowestScore"))).click();
  await page.getByRole("checkbox", { name: "Azul" }).click();
  await capture("import-lowest-score");

  await getButton(t("common.done")).click();
  await capture("import-columns-end");
  await getButton(t("common.continue")).click();
  await expect(page.getByText(t("importExport.preview.title"))).toBeVisible();
  await capture("import-preview");

  await getButton(t("importExport.issues.showAll", { count: 4 })).click();
  await capture("import-skipped");

  await getButton(t("common.close")).click();
  await getButton(t("common.continue")).click();
  await expect(page.getByText(t("importExport.players.title"))).toBeVisible();
  await capture("import-players");

  // Slowed down to catch the import under way; its storage fills up shortly before the end.
  await page.context().setOffline(true);
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    let remainingWriteCount = 13;
    IDBObjectStore.prototype.put = function (value) {
      if (--remainingWriteCount < 0) throw new Error("storage is full");
      return put.call(this, value);
    };
  });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Emulation.setCPUThrottlingRate", { rate: 12 });
  await getButton(t("importExport.players.action", { count: ROW_COUNT + 1 })).click();
  await expect(page.getByText(t("importExport.progress.importing"), { exact: true })).toBeVisible();
  await capture("import-progress");

  await devTools.send("Emulation.setCPUThrottlingRate", { rate: 1 });
  await expect(getButton(t("common.retry"))).toBeVisible();
  await capture("import-failed");
});

test("import BG Stats, then undo and export", async ({ page, t, capture }) => {
  const getButton = await openLeague(page, "import");
  const leagueUrl = page.url().replace(/\/import$/, "");
  await chooseFile(getButton(t("importExport.pick.action")), BG_STATS_PATH);
  await getButton(t("common.continue")).click();
  await getButton(/^Lucía, /).click();
  await capture("import-player-target");

  await getButton(t("common.close")).click();
  await page.getByRole("switch", { name: t("importExport.players.onlyGroup") }).click();
  await capture("import-players-group");

  await getButton(t("importExport.players.action", { count: 3 })).click();
  await expect(getButton(t("importExport.done.action"))).toBeVisible();
  await capture("import-done");

  await page.goto(`${leagueUrl}/import`);
  await page.getByText(t("importExport.earlier.undo"), { exact: true }).scrollIntoViewIfNeeded();
  await capture("import-earlier");
  await page.getByText(t("importExport.earlier.undo"), { exact: true }).click();
  await capture("import-undo");

  await page.goto(`${leagueUrl}/export`);
  await expect(page.getByRole("radio").first()).toBeVisible();
  await capture("export");
});

test("import a spreadsheet with no usable row", async ({ page, t, capture }) => {
  const getButton = await openLeague(page, "import");
  await chooseFile(getButton(t("importExport.pick.action")), {
    name: "solo.csv",
    text: "date,player,score\n2024-03-15,Marta,1.200",
  });
  await page.getByLabel(t("importExport.columns.gameName")).fill("Azul");
  await capture("import-columns-questions");

  await getButton(t("common.continue")).click();
  await expect(getButton(t("importExport.preview.otherFile"))).toBeVisible();
  await capture("import-nothing-usable");
});

test("restore", async ({ page, t, capture }) => {
  await restoreSession(page, await createAccount("Marta"));
  await page.goto("/restore");
  const pickButton = page.getByRole("button", { name: t("importExport.pick.action") });
  await expect(pickButton).toBeVisible();
  await capture("restore-pick");

  await chooseFile(pickButton, BACKUP_PATH);
  await expect(page.getByRole("button", { name: t("importExport.restore.action") })).toBeVisible();
  await capture("restore-form");
});
