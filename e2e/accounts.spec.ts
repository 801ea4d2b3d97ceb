import { createAccount, createEmail } from "./support/accounts";
import { expect, restoreSession, test } from "./support/fixtures";
import { completeSignIn } from "./support/signIn";
import { seedSmallLeague } from "./support/smallLeague";

test(
  "a fresh install signs in to an empty league list with a create button",
  { tag: "@acceptance-1" },
  async ({ page }) => {
    await page.goto("/");

    await page.getByRole("button", { name: "Sign in with email" }).click();
    await completeSignIn(page, createEmail("Marta"), "Marta");

    await expect(page.getByRole("heading", { name: "Create your first league" })).toBeVisible();
    await expect(page.getByRole("button", { name: "Create", exact: true })).toBeVisible();
  },
);

test("a returning user gets their leagues without being asked for a name", async ({ page }) => {
  const { diego } = await seedSmallLeague();
  await page.goto("/sign-in");

  await completeSignIn(page, diego.email);

  await expect(page.getByRole("button", { name: /Friday Crew/ })).toBeVisible();
});

test("a league made without an account moves into the account", async ({ page, openDevice }) => {
  const marta = await createAccount("Marta");
  await page.goto("/");
  await page.getByRole("button", { name: "Continue without account" }).click();
  await page.getByRole("button", { name: "Create", exact: true }).click();
  await page.getByLabel("League name").fill("Basement League");
  await page.getByLabel("Your name").fill("Me");
  await page.getByRole("button", { name: "Create league" }).click();
  await page.getByRole("button", { name: "Leagues" }).click();

  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await completeSignIn(page, marta.email);
  await page.getByRole("button", { name: "Move into my account" }).click();

  const secondPhone = await openDevice(marta);
  await secondPhone.goto("/");
  await expect(secondPhone.getByRole("button", { name: /Basement League/ })).toBeVisible();
});

test("signing out returns to Welcome", async ({ page }) => {
  await restoreSession(page, await createAccount("Marta"));
  await page.goto("/settings");

  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();

  await expect(page.getByRole("button", { name: "Sign in with email" })).toBeVisible();
});

test("a new display name reaches the other members", async ({ page, openDevice }) => {
  const { leagueId, marta, diego } = await seedSmallLeague();
  await restoreSession(page, marta);
  await page.goto("/settings");

  await page.getByRole("button", { name: "Change name" }).click();
  await page.getByLabel("Name", { exact: true }).fill("Martita");
  await page.getByRole("button", { name: "Save" }).click();

  const diegoPage = await openDevice(diego);
  await diegoPage.goto(`/league/${leagueId}/members`);
  await expect(diegoPage.getByRole("button", { name: /Martita/ })).toBeVisible();
});

test("a profile photo reaches the other members", async ({ page, openDevice }) => {
  const { leagueId, marta, diego } = await seedSmallLeague();
  await restoreSession(page, marta);
  await page.goto("/settings");

  await page.getByRole("button", { name: "Profile photo" }).click();
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose from library" }).click();
  await (await fileChooser).setFiles("apps/mobile/assets/icon.png");

  const diegoPage = await openDevice(diego);
  await diegoPage.goto(`/league/${leagueId}/members`);
  await expect(diegoPage.getByRole("button", { name: /Marta/ }).locator("img")).toBeVisible();
});

test("a deleted account shows as a former member with the same rating", async ({
  page,
  openDevice,
}) => {
  const { leagueId, marta, diego } = await seedSmallLeague();
  await restoreSession(page, marta);
  await page.goto("/settings");

  await page.getByRole("button", { name: "Delete account" }).click();
  await page.getByRole("button", { name: "Delete my account" }).click();
  await expect(page.getByRole("button", { name: "Sign in with email" })).toBeVisible();

  const diegoPage = await openDevice(diego);
  await diegoPage.goto(`/league/${leagueId}/standings`);
  await expect(
    diegoPage.getByRole("button", { name: /Former member.*1016/ }).first(),
  ).toBeVisible();
});
