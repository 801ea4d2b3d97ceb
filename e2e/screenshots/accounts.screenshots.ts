import { readSignInCode } from "../../apps/mobile/dev/demo/apiClient";
import { createAccount, createEmail } from "../support/accounts";
import { configureDevice, restoreSession } from "../support/fixtures";
import { pressButton } from "../support/pressButton";
import { expect, test } from "../support/screenshots";
import { API_URL } from "../support/settings";
import { seedSmallLeague } from "../support/smallLeague";

async function requestCode(page, t, email) {
  await page.getByLabel(t("auth.email.label"), { exact: true }).fill(email);
  await pressButton(page, t("auth.email.submit"));
}

test("sign-in", async ({ page, t, capture }) => {
  const email = createEmail("Marta");
  await page.goto("/");
  await expect(page.getByRole("button", { name: t("auth.welcome.signIn") })).toBeVisible();
  await capture("welcome");

  await page.getByRole("button", { name: t("auth.welcome.signIn") }).click();
  await page.getByLabel(t("auth.email.label"), { exact: true }).fill(email);
  await capture("sign-in-email");

  await page.getByRole("button", { name: t("auth.email.submit") }).click();
  await page.getByLabel(t("auth.code.label")).fill("000000");
  await expect(page.getByRole("alert")).toBeVisible();
  await capture("sign-in-invalid-code");

  await page.getByLabel(t("auth.code.label")).fill(await readSignInCode(API_URL, email));
  await page.getByLabel(t("members.name.ownLabel")).fill("Marta");
  await capture("sign-in-name");

  await page.getByRole("button", { name: t("common.continue"), exact: true }).click();
  await expect(page.getByText(t("leagues.list.emptyTitle"))).toBeVisible();
  await capture("leagues-empty");
});

test("settings", async ({ page, t, capture }) => {
  await restoreSession(page, (await seedSmallLeague()).marta);
  await configureDevice(page, { deniedPermissions: ["camera"] });
  await page.goto("/settings");
  await expect(page.getByText(t("members.claim.action"))).toBeVisible();
  await capture("settings");

  await page.getByRole("button", { name: t("settings.photo.action") }).click();
  await page.getByRole("button", { name: t("settings.photo.camera") }).click();
  await expect(page.getByText(t("settings.photo.denied"))).toBeVisible();
  await capture("settings-photo-denied");

  await page.getByRole("button", { name: t("settings.deleteAccount.action") }).click();
  await capture("settings-delete-account");

  await page.getByRole("button", { name: t("common.cancel") }).click();
  await page.getByRole("button", { name: t("settings.licences") }).click();
  await capture("settings-licences");
});

test("local-only mode", async ({ page, t, capture }) => {
  await page.goto("/");
  await page.getByRole("button", { name: t("auth.welcome.continueLocally") }).click();
  await page.getByRole("button", { name: t("leagues.list.create"), exact: true }).click();
  await page.getByRole("button", { name: t("leagues.form.submit") }).click();
  await capture("create-league-errors");

  await page.getByLabel(t("leagues.form.name")).fill("The Extraordinarily Competitive Meeples!");
  await page.getByLabel(t("members.name.ownLabel")).fill("Marta");
  await page.getByRole("button", { name: t("common.cancel") }).click();
  await capture("create-league-discard");

  await page.getByRole("button", { name: t("common.discard.cancel") }).click();
  await page.getByRole("button", { name: t("leagues.form.submit") }).click();
  await page.waitForURL("**/standings");
  const inviteUrl = page.url().replace("standings", "invite");
  await page.getByRole("button", { name: t("leagues.tabs.leagues"), exact: true }).click();
  await capture("leagues-local");

  await page.getByRole("tab", { name: t("leagues.tabs.settings") }).click();
  await capture("settings-local");

  await page.goto(inviteUrl);
  await expect(page.getByText(t("leagues.unshared.localTitle"))).toBeVisible();
  await capture("invite-local");

  const { email } = await createAccount("Marta");
  await pressButton(page, t("auth.welcome.signIn"));
  await requestCode(page, t, email);
  await expect(page.getByLabel(t("auth.code.label"))).toBeVisible();
  await page.getByLabel(t("auth.code.label")).fill(await readSignInCode(API_URL, email));
  await expect(page.getByText(t("leagues.move.confirm"))).toBeVisible();
  await capture("leagues-move-offer");
});

test("sign-in timeout", async ({ page, t, capture }) => {
  await page.route("**/auth/code", () => undefined);
  await page.goto("/sign-in");
  await requestCode(page, t, "marta@example.com");
  await expect(page.getByText(t("errors.timeout"))).toBeVisible({ timeout: 30_000 });
  await capture("sign-in-timeout");
});

test("expired session", async ({ page, t, capture }) => {
  const marta = await createAccount("Marta");
  await marta.client.POST("/auth/sign-out");
  await restoreSession(page, marta);
  await page.goto("/settings");
  await expect(page.getByRole("heading", { name: t("auth.email.title") })).toBeVisible();
  await capture("sign-in-expired");

  await pressButton(page, t("common.back"));
  await expect(page.getByText(t("settings.expiredTitle"))).toBeVisible();
  await capture("settings-expired");
});

test("links", async ({ page, t, capture }) => {
  await page.goto("/join/K7M2QX");
  await expect(page.getByText(t("leagues.join.signInTitle"))).toBeVisible();
  await capture("join-signed-out");

  await page.goto("/no-such-page");
  await expect(page.getByText(t("common.notFound.title"))).toBeVisible();
  await capture("not-found");
});

test("crash", async ({ page, t, capture, pageErrors }) => {
  const { leagueId, marta } = await seedSmallLeague();
  await restoreSession(page, marta);
  await page.addInitScript(() => {
    Object.defineProperty(Intl.DateTimeFormat.prototype, "format", { value: undefined });
  });
  await page.goto(`/league/${leagueId}/rivalry`);
  await expect(page.getByText(t("common.crash.title"))).toBeVisible();
  await capture("crash");

  expect(pageErrors.splice(0).join()).toContain("format is not a function");
});
