import { randomUUID } from "node:crypto";

import type { Locator } from "@playwright/test";

import { pullLeague, pushChanges } from "../../apps/mobile/dev/demo/apiClient";
import { buildMatchSave, buildResults } from "../../apps/mobile/dev/demo/changeBuilders";
import { seedDemoLeague } from "../../apps/mobile/dev/demo/seedDemoLeague";
import { seedCrowdedLeague } from "../support/crowdedLeague";
import { restoreSession } from "../support/fixtures";
import { pressButton } from "../support/pressButton";
import { expect, test } from "../support/screenshots";
import { API_URL } from "../support/settings";
import { seedSmallLeague } from "../support/smallLeague";

function scrollToTop(locator: Locator) {
  return locator.last().evaluate((element) => element.scrollIntoView({ block: "start" }));
}

test("a league with seasons", async ({ page, t, capture }) => {
  const demo = await seedDemoLeague(API_URL, `-${randomUUID().slice(0, 8)}`);
  await restoreSession(page, demo.sessions.Marta);
  await page.goto(`/league/${demo.leagueId}/championships`);
  await expect(page.getByText("Winter Cup")).toBeVisible();
  await capture("championships");

  await pressButton(page, new RegExp(t("championships.seasons.history")));
  await capture("championships-seasons");

  await pressButton(page, /Autumn Cup/);
  await capture("championships-season");

  await scrollToTop(page.getByRole("heading", { name: t("championships.table.final") }));
  await capture("championships-season-table");

  await page.goto(`/league/${demo.leagueId}/championship/${demo.championshipIds["Winter Cup"]}`);
  await expect(page.getByText("Opening night")).toBeVisible();
  await capture("championships-detail");

  await pressButton(page, /Birds/);
  await scrollToTop(page.getByRole("button", { name: "Heavy week" }));
  await capture("championships-round");

  await pressButton(page, t("common.more"));
  await capture("championships-menu");

  await page.context().setOffline(true);
  await pressButton(page, t("championships.finish.action"));
  await expect(page.getByText(t("championships.finish.message"))).toBeVisible();
  await capture("championships-finish");

  await pressButton(page, t("championships.finish.confirm"));
  await capture("championships-celebration");

  const { championships } = await pullLeague(demo.sessions.Diego, demo.leagueId);
  const lateMatch = buildMatchSave(demo.leagueId, {
    gameId: demo.gameIds.Azul,
    roundId: championships.find(({ name }) => name === "Winter Cup").rounds[3].id,
    results: buildResults([demo.playerIds.Diego, demo.playerIds.Tom]),
  });
  await pushChanges(demo.sessions.Diego, [lateMatch]);
  await page.context().setOffline(false);
  await expect(page.getByText(t("errors.standings_outdated"))).toBeVisible();
  await capture("championships-finish-outdated");
});

test("a first championship", async ({ page, t, capture, openDevice }) => {
  const { leagueId, marta, diego } = await seedSmallLeague();
  await restoreSession(page, marta);
  await page.goto(`/league/${leagueId}/championships`);
  await expect(page.getByText(t("championships.list.emptyTitle"))).toBeVisible();
  await capture("championships-empty");

  await pressButton(page, t("championships.create"));
  await pressButton(page, t("championships.form.submit"));
  await expect(page.getByRole("alert")).toBeVisible();
  await capture("championships-form-error");

  await page.getByLabel(t("championships.form.name"), { exact: true }).fill("Winter Cup");
  const anyGame = t("championships.round.anyGame");
  await pressButton(page, t("championships.form.roundGame", { number: 5, game: anyGame }));
  await capture("championships-form-game");

  await pressButton(page, /Azul/);
  await page.getByRole("switch").click();
  await page.getByRole("button", { name: t("championships.form.moreCountedRounds") }).hover();
  await capture("championships-form-points");

  await pressButton(page, t("championships.form.submit"));
  await expect(page.getByText(t("championships.draft.note"))).toBeVisible();
  await capture("championships-draft");

  const memberPage = await openDevice(diego);
  await memberPage.goto(`${page.url()}/edit`);
  await expect(memberPage.getByText(t("errors.not_owner"))).toBeVisible();
  await capture("championships-form-refused", memberPage);

  await memberPage.goto(page.url());
  await expect(memberPage.getByText(t("championships.draft.member"))).toBeVisible();
  await capture("championships-draft-member", memberPage);

  await memberPage.goto(`/league/${leagueId}/seasons`);
  await expect(memberPage.getByText(t("championships.seasons.emptyTitle"))).toBeVisible();
  await capture("championships-seasons-empty", memberPage);
});

test("12 players with long names in 20 rounds", async ({ page, t, capture }) => {
  const { owner, leagueId } = await seedCrowdedLeague();
  await restoreSession(page, owner);
  await page.goto(`/league/${leagueId}/championships`);
  await expect(page.getByText("Gran Campeonato")).toBeVisible();
  await capture("championships-crowded-list");

  await pressButton(page, /Gran Campeonato/);
  await capture("championships-crowded-detail");

  await page.getByRole("button", { name: "Una larguísima" }).first().click();
  await capture("championships-crowded-rounds");

  await scrollToTop(page.getByRole("heading", { name: t("championships.grid.title") }));
  await capture("championships-crowded-grid");

  await pressButton(page, t("common.more"));
  await pressButton(page, t("championships.finish.action"));
  await pressButton(page, t("championships.finish.confirm"));
  await capture("championships-crowded-celebration");

  await pressButton(page, t("championships.celebration.open"));
  await capture("championships-crowded-season");
});
