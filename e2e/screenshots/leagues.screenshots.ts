import { randomUUID } from "node:crypto";

import type { Route } from "@playwright/test";

import { seedDemoLeague } from "../../apps/mobile/dev/demo/seedDemoLeague";
import { createAccount } from "../support/accounts";
import { restoreSession } from "../support/fixtures";
import { pressButton } from "../support/pressButton";
import { expect, test } from "../support/screenshots";
import { API_URL } from "../support/settings";

test("leagues and members", async ({ page, t, capture }) => {
  const { sessions } = await seedDemoLeague(API_URL, `-${randomUUID().slice(0, 8)}`);
  await restoreSession(page, sessions.Marta);
  await page.goto("/");
  await expect(page.getByText(t("sync.status.synced"))).toBeVisible();
  await capture("leagues");

  await pressButton(page, t("leagues.list.join"));
  await page.getByLabel(t("leagues.invite.code")).fill("K7M2QX");
  await pressButton(page, t("leagues.join.submit"));
  await expect(page.getByRole("alert")).toBeVisible();
  await capture("join-invalid-code");

  await pressButton(page, t("common.back"));
  await pressButton(page, /Friday Crew/);
  await pressButton(page, t("leagues.invite.action"));
  await capture("invite");

  await pressButton(page, /Friday Crew/);
  await page.getByRole("tab", { name: t("leagues.tabs.members") }).click();
  await capture("members");

  await pressButton(page, t("members.add.action"));
  await page.getByLabel(t("members.name.label"), { exact: true }).fill("lucia");
  await capture("members-duplicate-guest");

  await pressButton(page, t("common.close"));
  await pressButton(page, /^Lucía/);
  await capture("members-guest-actions");

  await pressButton(page, new RegExp(t("members.merge.action")));
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Diego/ })
    .click();
  await page.getByRole("button", { name: t("members.merge.confirm"), exact: true }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await capture("members-merge-refused");

  await pressButton(page, t("common.cancel"));
  await pressButton(page, /^Diego/);
  await pressButton(page, t("members.remove.action"));
  await expect(page.getByRole("switch")).toBeVisible();
  await capture("members-remove");

  await pressButton(page, t("common.cancel"));
  await pressButton(page, t("leagues.manage.title"));
  await capture("league-options");

  await pressButton(page, t("members.claim.action"));
  await capture("claim");
});

test("league list before the first pull", async ({ page, t, capture }) => {
  await restoreSession(page, await createAccount("Marta"));
  const pendingPulls: Route[] = [];
  await page.route("**/sync/pull*", (route) => void pendingPulls.push(route));
  await page.goto("/");
  await expect(page.getByText(t("leagues.list.loading"))).toBeVisible();
  await capture("leagues-loading");

  await page.route("**/sync/*", (route) => route.abort());
  await Promise.all(pendingPulls.map((route) => route.abort()));
  await expect(page.getByText(t("leagues.list.unreachableTitle"))).toBeVisible();
  await capture("leagues-unreachable");

  await pressButton(page, t("leagues.list.create"));
  await page.getByLabel(t("leagues.form.name")).fill("Friday Crew");
  await pressButton(page, t("leagues.form.submit"));
  await expect(page.getByText(t("leagues.invite.pendingTitle"))).toBeVisible();
  await capture("invite-pending");
});

test("a league that is not on the phone", async ({ page, t, capture }) => {
  await restoreSession(page, await createAccount("Marta"));
  await page.goto(`/league/${randomUUID()}/standings`);
  await expect(page.getByText(t("leagues.missing.title"))).toBeVisible();
  await capture("league-missing");
});
