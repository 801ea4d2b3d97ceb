import { randomUUID } from "node:crypto";

import { pullLeague, pushChanges } from "../../apps/mobile/dev/demo/apiClient";
import { buildLeagueCreate } from "../../apps/mobile/dev/demo/changeBuilders";
import { seedDemoLeague } from "../../apps/mobile/dev/demo/seedDemoLeague";
import { createAccount } from "../support/accounts";
import { seedCrowdedLeague } from "../support/crowdedLeague";
import { configureDevice, restoreSession } from "../support/fixtures";
import { pressButton } from "../support/pressButton";
import { expect, test } from "../support/screenshots";
import { API_URL } from "../support/settings";
import { seedSmallLeague } from "../support/smallLeague";

const DAY_MS = 24 * 60 * 60 * 1000;
const PHOTO_PATHS = ["apps/mobile/assets/icon.png", "apps/mobile/assets/splash-icon.png"];

async function pickPhotos(page, t) {
  const chooser = page.waitForEvent("filechooser");
  await pressButton(page, t("photos.library"));
  await (await chooser).setFiles(PHOTO_PATHS);
}

async function openDemoLeague(page, path) {
  const seed = await seedDemoLeague(API_URL, `-${randomUUID().slice(0, 8)}`);
  await restoreSession(page, seed.sessions.Marta);
  const playerIds = ["Marta", "Diego", "Priya", "Tom"].map((name) => seed.playerIds[name]);
  await page.goto(`/league/${seed.leagueId}/${path}?playerIds=${playerIds}`);
  return seed;
}

test("logging a match", async ({ page, t, capture }) => {
  await openDemoLeague(page, "log");
  await expect(page.getByText(t("games.recent"))).toBeVisible();
  await capture("log-game");
  await page.getByLabel(t("games.search")).fill("cat");
  await expect(page.getByText(t("games.searching"))).toBeHidden();
  await capture("log-game-search");
  await page.getByLabel(t("games.search")).fill("");
  await page.getByRole("button", { name: /^Wingspan/ }).click();
  await capture("log-players");

  await pressButton(page, t("common.continue"));
  await pressButton(page, t("matches.editor.save"));
  await capture("log-result-missing");
  for (const [name, score] of Object.entries({ Marta: "94", Diego: "88", Priya: "81" })) {
    await page.getByRole("button", { name: new RegExp(`^${name}`) }).click();
    await page.getByLabel(t("matches.editor.scoreFor", { name })).fill(score);
  }
  await pressButton(page, t("matches.editor.round"));
  await capture("log-round");
  await page.getByRole("checkbox", { name: /Birds/ }).click();
  await page
    .getByRole("heading", { name: t("matches.editor.resultTitle") })
    .scrollIntoViewIfNeeded();
  await capture("log-result");
  await page.getByLabel(t("matches.editor.scoreFor", { name: "Tom" })).fill("60+24-3");
  await capture("log-result-sum");
  await pressButton(page, t("common.done"));

  await pressButton(page, t("matches.editor.duration"));
  await capture("log-duration");
  await pressButton(page, "45 min");
  await pressButton(page, t("matches.editor.now"));
  await capture("log-time");
  await pressButton(page, t("common.done"));
  await pressButton(page, t("matches.editor.note"));
  await page.getByRole("textbox", { name: t("matches.editor.note") }).fill("Ravens on turn two.");
  await capture("log-note");
  await pressButton(page, t("common.done"));
  await pressButton(page, t("photos.title"));
  await capture("log-photo-source");
  await pickPhotos(page, t);
  const firstPhoto = page.getByRole("button", { name: t("photos.photo", { number: 1, total: 2 }) });
  await firstPhoto.scrollIntoViewIfNeeded();
  await capture("log-optional");

  await pressButton(page, t("matches.editor.save"));
  await expect(page.getByRole("button", { name: t("matches.saved.rematch") })).toBeVisible();
  await expect(page.getByText(t("sync.notice.provisional"))).toBeHidden();
  await capture("match-saved");
  await pressButton(page, t("common.done"));
  await page.getByRole("tab", { name: t("leagues.tabs.matches") }).click();
  await capture("matches");
  await page
    .getByRole("button", { name: /^Wingspan/ })
    .first()
    .click();
  await capture("match-detail");
  await firstPhoto.scrollIntoViewIfNeeded();
  await capture("match-detail-photos");
  await firstPhoto.click();
  await capture("photo-viewer");
  await pressButton(page, t("common.close"));
  await pressButton(page, t("matches.detail.delete"));
  await capture("match-delete");
});

test("teams, cooperative play and a restored draft", async ({ page, t, capture }) => {
  await configureDevice(page, { deniedPermissions: ["camera"] });
  await openDemoLeague(page, "log");
  await page.getByRole("button", { name: /^Wingspan/ }).click();
  await pressButton(page, t("common.continue"));
  await page.getByRole("checkbox", { name: t("matches.editor.teams") }).click();
  await capture("log-teams-sheet");
  await pressButton(page, t("common.done"));
  await page
    .getByRole("button", { name: new RegExp(`^${t("matches.editor.team", { letter: "B" })}`) })
    .click();
  await page.reload();
  await expect(page.getByText(t("matches.editor.restored"))).toBeVisible();
  await capture("log-teams-restored");

  await page.getByRole("checkbox", { name: t("matches.editor.cooperative") }).click();
  await page.getByRole("radio", { name: t("matches.editor.weLost") }).click();
  await capture("log-cooperative");
  await pressButton(page, t("photos.title"));
  await pressButton(page, t("photos.camera"));
  await page.getByRole("button", { name: t("common.openSettings") }).scrollIntoViewIfNeeded();
  await capture("log-camera-denied");
  await pressButton(page, t("matches.editor.save"));
  await expect(page.getByRole("button", { name: t("matches.saved.rematch") })).toBeVisible();
  await capture("match-saved-cooperative");
});

test("a match that earns a badge", async ({ page, t, capture }) => {
  const { leagueId, marta } = await seedSmallLeague();
  await restoreSession(page, marta);
  await page.goto(`/league/${leagueId}/log`);
  await page.getByRole("button", { name: /^Azul/ }).click();
  await pressButton(page, t("common.continue"));
  await pressButton(page, "Tom");
  await pressButton(page, t("matches.editor.save"));
  await page.getByText(t("players.badges.newBadge")).scrollIntoViewIfNeeded();
  await capture("match-saved-badge");
});

test("offline", async ({ page, t, capture }) => {
  const { leagueId, marta } = await seedSmallLeague();
  await restoreSession(page, marta);
  await page.goto(`/league/${leagueId}/matches`);
  await pressButton(page, t("common.logMatch"));
  await page.context().setOffline(true);
  await page.getByLabel(t("games.search")).fill("Catan");
  await expect(page.getByText(t("games.offline"))).toBeVisible();
  await capture("log-game-offline");

  await page.getByLabel(t("games.search")).fill("");
  await page.getByRole("button", { name: /^Azul/ }).click();
  await pressButton(page, t("common.continue"));
  await pressButton(page, "Marta");
  await pressButton(page, t("photos.title"));
  await pickPhotos(page, t);
  await pressButton(page, t("matches.editor.save"));
  await capture("log-duplicate");
  await pressButton(page, t("matches.editor.duplicateConfirm"));
  await capture("match-saved-offline");
  await pressButton(page, t("common.done"));
  await capture("matches-pending");
  await page.getByRole("button", { name: /^Azul/ }).first().click();
  await capture("match-detail-pending");
});

test("a refused match and a failed upload", async ({ page, t, capture }) => {
  const { leagueId, marta } = await seedSmallLeague();
  await page.route(`${API_URL}/media`, (route) => route.abort());
  await page.clock.setSystemTime(Date.now() + 3 * DAY_MS);
  await restoreSession(page, marta);
  await page.goto(`/league/${leagueId}/matches`);
  await page.getByRole("button", { name: /^Azul/ }).click();
  await pressButton(page, t("photos.add"));
  await pickPhotos(page, t);
  await page.getByText(t("photos.uploadFailed")).scrollIntoViewIfNeeded();
  await capture("match-detail-upload-failed");

  await page.unrouteAll();
  await pressButton(page, t("common.retry"));
  await pressButton(page, t("matches.saved.rematch"));
  await pressButton(page, "Tom");
  await pressButton(page, t("matches.editor.save"));
  await pressButton(page, t("common.done"));
  await pressButton(page, "Friday Crew");
  const refusedRow = page.getByRole("button", { name: t("matches.syncState.rejected") });
  await expect(refusedRow).toBeVisible();
  await capture("matches-refused");
  await refusedRow.click();
  await capture("match-detail-refused");
});

test("an empty league", async ({ page, t, capture }) => {
  const marta = await createAccount("Marta");
  const league = buildLeagueCreate({ name: "Friday Crew" });
  await pushChanges(marta, [league]);
  await restoreSession(page, marta);
  await page.goto(`/league/${league.leagueId}/matches`);
  await expect(page.getByText(t("matches.list.emptyTitle"))).toBeVisible();
  await capture("matches-empty");
  await pressButton(page, t("common.logMatch"));
  await capture("log-game-empty");
});

test("a match that cannot be changed", async ({ page, t, capture }) => {
  const { leagueId, marta, diego } = await seedSmallLeague();
  const [match] = (await pullLeague(marta, leagueId)).matches;
  await restoreSession(page, diego);
  await page.goto(`/league/${leagueId}/log?matchId=${match.id}`);
  await expect(page.getByText(t("matches.editor.lockedTitle"))).toBeVisible();
  await capture("log-locked");
});

test("twelve players with long names", async ({ page, t, capture }) => {
  const { owner, leagueId, matchId } = await seedCrowdedLeague();
  await restoreSession(page, owner);
  await page.goto(`/league/${leagueId}/matches`);
  const row = page.getByRole("button", { name: /^Through the Ages/ }).first();
  await expect(row).toBeVisible();
  await capture("crowded-matches");
  await row.click();
  await capture("crowded-match-detail");
  await pressButton(page, t("common.edit"));
  await page.getByRole("button", { name: /^Maximilian/ }).scrollIntoViewIfNeeded();
  await capture("crowded-log-result");
  await pressButton(page, t("matches.editor.previousStep"));
  await capture("crowded-log-players");
  await page.goto(`/league/${leagueId}/saved/${matchId}`);
  await expect(page.getByRole("button", { name: t("matches.saved.rematch") })).toBeVisible();
  await capture("crowded-match-saved");
});
