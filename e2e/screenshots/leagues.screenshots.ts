import { randomUUID } from "node:crypto";

import { seedDemoLeague } from "../../apps/mobile/dev/demo/seedDemoLeague";
import { restoreSession } from "../support/fixtures";
import { expect, test } from "../support/screenshots";
import { API_URL } from "../support/settings";

test("leagues and members", async ({ page, t, capture }) => {
  const { sessions } = await seedDemoLeague(API_URL, `-${randomUUID().slice(0, 8)}`);
  const pressButton = (name) => page.getByRole("button", { name }).last().click();
  await restoreSession(page, sessions.Marta);
  await page.goto("/");
  await expect(page.getByText(t("sync.status.synced"))).toBeVisible();
  await capture("leagues");

  await pressButton(t("leagues.list.join"));
  await page.getByLabel(t("leagues.invite.code")).fill("K7M2QX");
  await pressButton(t("leagues.join.submit"));
  await expect(page.getByRole("alert")).toBeVisible();
  await capture("join-invalid-code");

  await pressButton(t("common.back"));
  await pressButton("Friday Crew");
  await pressButton(t("leagues.invite.action"));
  await capture("invite");

  await pressButton("Friday Crew");
  await page.getByRole("tab", { name: t("leagues.tabs.members") }).click();
  await capture("members");

  await pressButton(t("members.add.action"));
  await page.getByLabel(t("members.name.label"), { exact: true }).fill("lucia");
  await capture("members-duplicate-guest");

  await pressButton(t("common.close"));
  await pressButton(/^Lucía/);
  await capture("members-guest-actions");

  await pressButton(t("members.merge.action"));
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Diego/ })
    .click();
  await page.getByRole("button", { name: t("members.merge.confirm"), exact: true }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await capture("members-merge-refused");

  await pressButton(t("common.cancel"));
  await pressButton(/^Diego/);
  await pressButton(t("members.remove.action"));
  await expect(page.getByRole("switch")).toBeVisible();
  await capture("members-remove");

  await pressButton(t("common.cancel"));
  await pressButton(t("leagues.manage.title"));
  await capture("league-options");

  await pressButton(t("members.claim.action"));
  await capture("claim");
});
