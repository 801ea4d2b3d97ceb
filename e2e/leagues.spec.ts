import { createAccount, createEmail } from "./support/accounts";
import { expect, restoreSession, test } from "./support/fixtures";
import { completeSignIn } from "./support/signIn";
import { seedSmallLeague } from "./support/smallLeague";

test(
  "a new league has one member and a 6-character code",
  { tag: "@acceptance-2" },
  async ({ page }) => {
    await restoreSession(page, await createAccount("Marta"));
    await page.goto("/");

    await page.getByRole("button", { name: "Create", exact: true }).click();
    await page.getByLabel("League name").fill("Friday Crew");
    await page.getByRole("button", { name: "Create league" }).click();

    await expect(page.getByLabel(/^Join code: /)).toHaveText(/^[A-Z0-9]{6}$/);
    await page.getByRole("button", { name: "Friday Crew", exact: true }).click();
    await page.getByRole("button", { name: "Leagues" }).click();
    await expect(page.getByRole("button", { name: /Friday Crew 1 member / })).toBeVisible();
  },
);

test(
  "a second account joins with the new code, and the old code is invalid",
  { tag: "@acceptance-3" },
  async ({ page, openDevice }) => {
    const { leagueId, joinCode: oldCode, marta } = await seedSmallLeague();
    await restoreSession(page, marta);
    await page.goto(`/league/${leagueId}/invite`);
    await page.getByRole("button", { name: "Get a new code" }).click();
    await page.getByRole("button", { name: "Replace code" }).click();
    await expect(page.getByLabel(/^Join code: /)).not.toHaveText(oldCode);
    const newCode = await page.getByLabel(/^Join code: /).innerText();
    const priyaPage = await openDevice(await createAccount("Priya"));
    await priyaPage.goto("/");
    await priyaPage.getByRole("button", { name: "Join by code" }).click();

    await priyaPage.getByLabel("Join code").fill(oldCode);
    await priyaPage.getByRole("button", { name: "Join league" }).click();
    await expect(priyaPage.getByText("Invalid code")).toBeVisible();
    await priyaPage.getByLabel("Join code").fill(newCode.toLowerCase());
    await priyaPage.getByRole("button", { name: "Join league" }).click();

    await page.getByRole("button", { name: "Friday Crew", exact: true }).click();
    await page.getByRole("tab", { name: "Members" }).click();
    await expect(page.getByRole("button", { name: "Priya 0 matches" })).toBeVisible();
  },
);

test("an invitation link leads a new user through sign-in to the guest they played as", async ({
  page,
}) => {
  const { joinCode } = await seedSmallLeague();
  await page.goto(`/join/${joinCode}`);

  await page.getByRole("button", { name: "Sign in with email" }).click();
  await completeSignIn(page, createEmail("Thomas"), "Thomas");
  await page.getByRole("button", { name: "Join league" }).click();
  await page.getByRole("button", { name: /Tom/ }).click();
  await page.getByRole("button", { name: "Yes, that is me" }).click();

  await expect(page.getByRole("button", { name: /Thomas.*984/ }).first()).toBeVisible();
});

test("a member who leaves no longer has the league", async ({ page }) => {
  const { leagueId, diego } = await seedSmallLeague();
  await restoreSession(page, diego);
  await page.goto(`/league/${leagueId}/manage`);

  await page.getByRole("button", { name: "Leave league" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Leave league" }).click();

  await expect(page.getByRole("heading", { name: "Create your first league" })).toBeVisible();
});

test("a deleted league leaves the other member's phone", async ({ page, openDevice }) => {
  const { leagueId, marta, diego } = await seedSmallLeague();
  const diegoPage = await openDevice(diego);
  await diegoPage.goto("/");
  await expect(diegoPage.getByRole("button", { name: /Friday Crew/ })).toBeVisible();
  await restoreSession(page, marta);
  await page.goto(`/league/${leagueId}/manage`);

  await page.getByRole("button", { name: "Delete league" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete league" }).click();

  await expect(diegoPage.getByRole("heading", { name: "Create your first league" })).toBeVisible();
});
