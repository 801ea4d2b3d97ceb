import { randomUUID } from "node:crypto";

import { en } from "@/i18n/en";
import { es } from "@/i18n/es";

import { expect, restoreSession, test } from "./support/fixtures";
import { API_URL } from "./support/settings";
import { seedDemoLeague } from "../apps/mobile/dev/demo/seedDemoLeague";

// User data in the demo league, which the English forms also use as placeholders.
const DEMO_NAMES = ["Friday Crew", "Winter Cup"];

function listTexts(section) {
  return Object.values(section).flatMap((value) =>
    typeof value === "string" ? value : listTexts(value),
  );
}

test(
  "switching to Spanish shows Spanish on every screen",
  { tag: "@acceptance-11" },
  async ({ page }) => {
    test.slow();
    const demo = await seedDemoLeague(API_URL, `-${randomUUID().slice(0, 8)}`);
    const spanishTexts = new Set(listTexts(es));
    const englishOnlyTexts = new Set(
      listTexts(en)
        .filter((text) => !spanishTexts.has(text) && !DEMO_NAMES.includes(text))
        .map((text) => text.toLowerCase()),
    );
    const leaguePaths = {
      standings: es.leagues.tabs.standings,
      matches: es.common.logMatch,
      championships: "Winter Cup",
      members: es.members.add.action,
      invite: es.leagues.invite.title,
      manage: es.leagues.manage.title,
      claim: es.members.claim.title,
      log: es.common.cancel,
      rivalry: "Marta",
      seasons: "Autumn Cup",
      audit: es.sync.audit.title,
      edit: es.leagues.form.editTitle,
      "championship/new": es.championships.create,
      import: "BG Stats",
      export: "Exportar",
      [`player/${demo.playerIds.Marta}`]: "Marta",
      [`game/${demo.gameIds.Azul}`]: "Azul",
      [`championship/${demo.championshipIds["Winter Cup"]}`]: "Winter Cup",
    };
    const expectedTextByPath = {
      "/leagues": es.leagues.list.title,
      "/tools": es.leagues.tabs.tools,
      "/create-league": es.leagues.form.createTitle,
      "/join": es.leagues.join.title,
      "/sync": es.sync.title,
      ...Object.fromEntries(
        Object.entries(leaguePaths).map(([path, text]) => [
          `/league/${demo.leagueId}/${path}`,
          text,
        ]),
      ),
    };
    await restoreSession(page, demo.sessions.Marta);
    await page.goto("/settings");

    await page.getByRole("radio", { name: "Español" }).click();

    await expect(page.getByRole("heading", { name: "Ajustes" })).toBeVisible();
    for (const [path, expectedText] of Object.entries(expectedTextByPath)) {
      await page.goto(path);
      await expect(page.getByText(expectedText).first()).toBeVisible();
      const lines = (await page.locator("body").innerText()).toLowerCase().split("\n");
      expect(
        lines.filter((line) => englishOnlyTexts.has(line)),
        path,
      ).toEqual([]);
    }
  },
);
