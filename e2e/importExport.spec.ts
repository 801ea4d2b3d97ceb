import type { Page } from "@playwright/test";

import { createAccount } from "./support/accounts";
import { expect, restoreSession, test } from "./support/fixtures";
import { BACKUP_PATH, BG_STATS_PATH, chooseFile } from "./support/importFiles";
import { joinLeague, pullLeagues, pushChanges } from "../apps/mobile/dev/demo/apiClient";
import { buildLeagueCreate } from "../apps/mobile/dev/demo/changeBuilders";

const LEADER_LABEL = /^1st, Marta, rating 1026/;

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

async function createLeague(page: Page) {
  const marta = await createAccount("Marta");
  const league = buildLeagueCreate({ name: "Friday Crew" });
  await pushChanges(marta, [league]);
  await restoreSession(page, marta);
  return { marta, leagueId: league.leagueId, url: `/league/${league.leagueId}` };
}

async function confirmImport(page: Page) {
  await expect(page.getByRole("heading", { name: "What we found" })).toBeVisible();
  await getButton(page, "Continue").click();
  await getButton(page, "Import 4 matches").click();
  await getButton(page, "See the standings").click();
}

async function importBgStats(page: Page) {
  await chooseFile(getButton(page, "Choose a file"), BG_STATS_PATH);
  await confirmImport(page);
}

async function exportFile(page: Page, url: string, format: string) {
  await page.goto(`${url}/export`);
  await page.getByRole("radio", { name: format }).click();
  const download = page.waitForEvent("download");
  await getButton(page, "Export").click();
  return (await download).path();
}

async function restoreBackup(page: Page, path: string) {
  await page.goto("/create-league");
  await getButton(page, "Restore from a backup file").click();
  await chooseFile(getButton(page, "Choose a file"), path);
  await page.getByLabel("League name").fill("Restored");
  await getButton(page, "Restore league").click();
}

test("an import made offline reaches a second device, with no notification", async ({
  page,
  openDevice,
}) => {
  const { marta, leagueId, url } = await createLeague(page);
  const diego = await createAccount("Diego");
  await joinLeague(diego, { owner: marta, leagueId });
  const diegoPage = await openDevice(diego);
  await diegoPage.goto(`${url}/standings`);
  await page.goto(`${url}/matches`);
  await getButton(page, /^Import/).click();

  await page.context().setOffline(true);
  await importBgStats(page);
  await expect(getButton(page, LEADER_LABEL)).toBeVisible();
  await page.context().setOffline(false);

  await expect(getButton(diegoPage, LEADER_LABEL)).toBeVisible();
  expect(await diegoPage.evaluate("palmaresPushSender.sentMessages")).toEqual([]);
});

test("an undo removes the matches from the server, and importing again restores them", async ({
  page,
}) => {
  const { marta, url } = await createLeague(page);
  const countMatches = async () =>
    (await pullLeagues(marta))[0]?.matches.filter(
      ({ deletedAt, hasConflict }) => !deletedAt && !hasConflict,
    ).length;
  await page.goto(`${url}/import`);
  await importBgStats(page);
  await expect.poll(countMatches).toBe(4);

  await page.goto(`${url}/import`);
  await getButton(page, /^Undo the import of 4 matches/).click();
  await getButton(page, "Undo import").click();
  await expect.poll(countMatches).toBe(0);

  await importBgStats(page);
  await expect.poll(countMatches).toBe(4);
  await expect(getButton(page, LEADER_LABEL)).toBeVisible();
});

test("an exported backup restores to the same standings", async ({ page }) => {
  const { url } = await createLeague(page);
  await page.goto(`${url}/import`);
  await importBgStats(page);

  await restoreBackup(page, await exportFile(page, url, "Full backup"));

  await expect(page.getByRole("heading", { name: "Restored" })).toBeVisible();
  await expect(getButton(page, LEADER_LABEL)).toBeVisible();
});

test("an exported spreadsheet imports into another league with the same standings", async ({
  page,
}) => {
  const { marta, url } = await createLeague(page);
  const otherLeague = buildLeagueCreate({ name: "Office Lunch" });
  await pushChanges(marta, [otherLeague]);
  await page.goto(`${url}/import`);
  await importBgStats(page);
  const path = await exportFile(page, url, "Spreadsheet");

  await page.goto(`/league/${otherLeague.leagueId}/import`);
  await chooseFile(getButton(page, "Choose a file"), path);
  await getButton(page, "Continue").click();
  await confirmImport(page);

  await expect(getButton(page, LEADER_LABEL)).toBeVisible();
});

test("the server accepts a restored league's finished season", async ({ page }) => {
  const marta = await createAccount("Marta");
  await restoreSession(page, marta);

  await restoreBackup(page, BACKUP_PATH);

  const getStatuses = async () =>
    (await pullLeagues(marta))[0]?.championships.map(({ status }) => status).sort();
  await expect.poll(getStatuses).toEqual(["draft", "finished"]);
});

test("the server ends with the restored league's own name", async ({ page }) => {
  const marta = await createAccount("Marta");
  await restoreSession(page, marta);

  await restoreBackup(page, BACKUP_PATH);

  await expect.poll(async () => (await pullLeagues(marta))[0]?.league?.name).toBe("Restored");
});
