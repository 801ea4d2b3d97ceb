import { expect, restoreSession, test } from "./support/fixtures";
import { seedSmallLeague, type SmallLeague } from "./support/smallLeague";
import { pullLeague } from "../apps/mobile/dev/demo/apiClient";

let league: SmallLeague;

test.beforeEach(async ({ page }) => {
  league = await seedSmallLeague();
  await restoreSession(page, league.marta);
  await page.goto(`/league/${league.leagueId}/members`);
});

async function mergeTomInto(page, targetName) {
  await page.getByRole("button", { name: /^Tom/ }).click();
  await page.getByRole("button", { name: /Merge with another player/ }).click();
  await page.getByRole("dialog").getByRole("button", { name: targetName }).click();
  await page.getByRole("button", { name: "Merge", exact: true }).click();
}

async function removeDiego(page) {
  await page.getByRole("button", { name: /^Diego/ }).click();
  await page.getByRole("button", { name: "Remove from league" }).click();
  await expect(page.getByText("Remove Diego?")).toBeVisible();
  await page.getByRole("button", { name: "Remove from league" }).click();
}

test("a merged guest's matches count for the member", async ({ page }) => {
  await mergeTomInto(page, "Diego");

  await expect(page.getByRole("button", { name: "Diego 1 match" })).toBeVisible();
});

for (const [screenName, pathPrefix, expectedLabel] of [
  ["profile", "player/", "Rating 984"],
  ["rivalry", "rivalry?playerId=", "Diego 0, Marta 1, tied 0"],
]) {
  test(`a link to a merged guest's ${screenName} shows the member`, async ({ page }) => {
    const { players } = await pullLeague(league.marta, league.leagueId);
    const guestId = players.find(({ name }) => name === "Tom").id;
    await mergeTomInto(page, "Diego");
    await expect(page.getByRole("dialog")).toBeHidden();

    await page.goto(`/league/${league.leagueId}/${pathPrefix}${guestId}`);

    await expect(page.getByText("Diego", { exact: true }).first()).toBeVisible();
    await expect(page.getByLabel(expectedLabel, { exact: true })).toBeVisible();
  });
}

test("undoing a merge gives the guest their matches back", async ({ page }) => {
  await mergeTomInto(page, "Diego");

  await page.getByRole("button", { name: "Tom Counts as Diego" }).click();
  await page.getByRole("button", { name: "Undo merge" }).click();
  await expect(page.getByText("Make Tom a separate guest again?")).toBeVisible();
  await page.getByRole("button", { name: "Undo merge" }).click();

  await expect(page.getByRole("button", { name: "Tom 1 match" })).toBeVisible();
});

test("a merge of two opponents is refused, naming their match", async ({ page }) => {
  await mergeTomInto(page, "Marta");

  await expect(page.getByRole("alert")).toContainText("They both played Azul on");
});

test("a merge while offline asks for a connection", async ({ page }) => {
  await expect(page.getByRole("button", { name: /^Tom/ })).toBeVisible();
  await page.context().setOffline(true);

  await mergeTomInto(page, "Diego");

  await expect(page.getByRole("alert")).toContainText("No connection");
});

test("removing a member archives them and replaces the join code", async ({ page }) => {
  await removeDiego(page);
  await expect(page.getByRole("dialog")).toBeHidden();

  await expect(page.getByRole("heading", { name: "Archived · 1" })).toBeVisible();
  const { joinCode } = (await pullLeague(league.marta, league.leagueId)).league;
  expect(joinCode).not.toBe(league.joinCode);
});

test("a removal whose new join code failed can be completed", async ({ page }) => {
  await page.route("**/join-code", (route) => route.abort(), { times: 1 });
  await removeDiego(page);
  await expect(page.getByRole("alert")).toContainText("the old join code still works");

  await page.getByRole("button", { name: "Remove from league" }).click();

  await expect(page.getByRole("dialog")).toBeHidden();
  const { joinCode } = (await pullLeague(league.marta, league.leagueId)).league;
  expect(joinCode).not.toBe(league.joinCode);
});

test("a league that is deleted under an open sheet says so and leads to the list", async ({
  page,
}) => {
  await page.getByRole("button", { name: "Add guest" }).click();

  await league.marta.client.DELETE("/leagues/{league_id}", {
    params: { path: { league_id: league.leagueId } },
  });

  await expect(page.getByText("This league is not on this phone")).toBeVisible();
  await page.getByRole("button", { name: "Go to my leagues" }).click();
  await expect(page.getByRole("heading", { name: "Create your first league" })).toBeVisible();
});

test("ownership passes to another member", async ({ page }) => {
  await page.getByRole("button", { name: /^Diego/ }).click();
  await page.getByRole("button", { name: "Make owner" }).click();
  await expect(page.getByText("Make Diego the owner?")).toBeVisible();
  await page.getByRole("button", { name: "Make owner" }).click();

  await expect(page.getByRole("button", { name: /^Diego Owner/ })).toBeVisible();
});
