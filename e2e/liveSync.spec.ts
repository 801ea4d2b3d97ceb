import { expect, restoreSession, test } from "./support/fixtures";
import { pressButton } from "./support/pressButton";
import { pushDeletion, pushEdit, seedLeagueWithMatch } from "./support/revisedLeague";
import { API_URL } from "./support/settings";
import { completeSignIn } from "./support/signIn";
import { pullLeague, pushChanges, signIn } from "../apps/mobile/dev/demo/apiClient";
import { buildMatchSave } from "../apps/mobile/dev/demo/changeBuilders";

test("another member's match appears without a refresh", async ({ page }) => {
  const { leagueId, marta, diego, match } = await seedLeagueWithMatch();
  await restoreSession(page, diego);
  await page.goto("/sync");
  await expect(page.getByText(/matches appear as they are logged/)).toBeVisible();
  await pressButton(page, "Back");
  await page.getByRole("button", { name: /Friday Crew/ }).click();
  await page.getByRole("tab", { name: "Matches" }).click();
  const results = match.results.map(({ playerId, position }) => ({
    playerId,
    position: 3 - position,
  }));

  await pushChanges(marta, [buildMatchSave(leagueId, { gameId: match.gameId, results })]);

  await expect(page.getByText("Tom won")).toBeVisible();
});

test("a conflict shows the other version, which can be used instead", async ({ page }) => {
  const { leagueId, marta, match } = await seedLeagueWithMatch();
  await restoreSession(page, marta);
  await page.goto(`/league/${leagueId}/match/${match.id}`);
  await pushEdit(marta, match, { note: "From the tablet" });
  await pushEdit(marta, match, { note: "From the phone" });
  await expect(page.getByText("Note: From the tablet")).toBeVisible();

  await pressButton(page, "Use the other");

  await expect(page.getByText("Edited on two phones")).toBeHidden();
  await expect
    .poll(async () => (await pullLeague(marta, leagueId)).matches)
    .toMatchObject([{ note: "From the tablet", hasConflict: false }]);
});

test("a match restored from the audit returns to another phone", async ({ page, openDevice }) => {
  const { leagueId, marta, diego, match } = await seedLeagueWithMatch();
  await pushDeletion(marta, match);
  const diegoPage = await openDevice(diego);
  await diegoPage.goto(`/league/${leagueId}/matches`);
  await expect(diegoPage.getByText("No matches yet")).toBeVisible();
  await restoreSession(page, marta);
  await page.goto(`/league/${leagueId}/audit`);

  await pressButton(page, "Restore match");
  await pressButton(page, "Restore");

  await expect(page.getByText(/^Marta restored it/)).toBeVisible();
  await expect(diegoPage.getByText("Marta won")).toBeVisible();
});

test("a revoked session leads to sign-in, and the offline change then syncs", async ({ page }) => {
  const { leagueId, marta, match } = await seedLeagueWithMatch();
  const secondSession = await signIn(API_URL, { email: marta.email, displayName: "Marta" });
  await restoreSession(page, marta);
  await page.goto(`/league/${leagueId}/match/${match.id}`);
  await pressButton(page, "Delete match");
  await page.context().setOffline(true);
  await pressButton(page, "Delete");
  await marta.client.POST("/auth/sign-out");

  await page.context().setOffline(false);
  await expect(page.getByText(/^Your session has ended/)).toBeVisible();
  await completeSignIn(page, marta.email);

  await expect
    .poll(async () => (await pullLeague(secondSession, leagueId)).matches)
    .toMatchObject([{ deletedAt: expect.any(String) }]);
});
