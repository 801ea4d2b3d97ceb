import { randomUUID } from "node:crypto";

import { getChampionIds } from "@palmares/core";

import { pullLeague, pushChanges } from "../../apps/mobile/dev/demo/apiClient";
import { seedDemoLeague } from "../../apps/mobile/dev/demo/seedDemoLeague";
import { buildLeagueScenario } from "../../apps/mobile/test/support/buildLeagueScenario";
import { createAccount } from "../support/accounts";
import { restoreSession } from "../support/fixtures";
import { expect, test } from "../support/screenshots";
import { API_URL } from "../support/settings";

const LONG_NAME = "María de los Ángeles Fernández Valdivias";
const LONG_GAME_NAME = "Through the Ages: A New Story of Civilization";
const FULL_TABLE = [LONG_NAME, "Bartholomew", "Marta", ..."ABCDEFGHI"];

async function scrollToHeading(page, name) {
  await page
    .getByRole("heading", { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

async function signInWithScenario(page, scenario) {
  const marta = await createAccount("Marta");
  await pushChanges(marta, scenario.changes);
  await restoreSession(page, marta);
  return scenario;
}

function getLabelPrefix(text) {
  return new RegExp(`^${text}[:,]`);
}

test("a year of play", async ({ page, t, capture }) => {
  const seed = await seedDemoLeague(API_URL, `-${randomUUID().slice(0, 8)}`);
  await restoreSession(page, seed.sessions.Marta);
  await page.goto(`/league/${seed.leagueId}/standings`);
  const gameFilter = page.getByLabel(getLabelPrefix(t("standings.gameFilter")));
  await expect(gameFilter).toBeVisible();
  await capture("standings");

  await gameFilter.click();
  await capture("standings-game-picker");
  await page.getByLabel("Wingspan", { exact: true }).click();
  await page.getByLabel(getLabelPrefix(t("standings.periodFilter"))).click();
  await page.getByLabel(t("standings.periods.last30Days"), { exact: true }).click();
  await capture("standings-filtered");

  await page.getByRole("button", { name: t("standings.openGame") }).click();
  await capture("game");
  await scrollToHeading(page, t("players.game.matches"));
  await capture("game-matches");

  await page.goto(`/league/${seed.leagueId}/player/${seed.playerIds.Marta}`);
  await page.getByRole("slider").click();
  await capture("profile");
  await scrollToHeading(page, t("players.profile.positions"));
  await capture("profile-badges");
  await page.getByRole("button", { name: t("players.badges.names.beat_top_rated") }).click();
  await capture("profile-badge-earned");
  await page.getByRole("button", { name: t("common.close") }).click();

  await page.getByRole("button", { name: t("players.rivalry.title") }).click();
  await capture("rivalry");
  await scrollToHeading(page, t("players.rivalry.sharedMatches"));
  await capture("rivalry-matches");

  const { championships } = await pullLeague(seed.sessions.Marta, seed.leagueId);
  const [championId] = championships.flatMap(getChampionIds);
  await page.goto(`/league/${seed.leagueId}/player/${championId}`);
  await scrollToHeading(page, t("players.profile.titles"));
  await capture("profile-titles");
});

test("long names and twelve players", async ({ page, t, capture }) => {
  const match = { order: FULL_TABLE, game: LONG_GAME_NAME, durationMin: 215 };
  const scores = FULL_TABLE.map((_, index) => 1240.5 - index * 10);
  const { leagueUrl, playerIds, gameIds } = await signInWithScenario(
    page,
    buildLeagueScenario([{ ...match, scores }, match], ["Tom"]),
  );
  await page.goto(`${leagueUrl}/standings`);
  const podiumLabel = t("standings.podiumLabel", {
    rank: t("common.position", { count: 1, ordinal: true }),
    name: LONG_NAME,
  });
  await expect(page.getByRole("button", { name: podiumLabel })).toBeVisible();
  await capture("standings-long-names");

  await page.getByRole("button", { name: podiumLabel }).click();
  await capture("profile-long-names");
  await page.getByRole("button", { name: t("players.badges.names.win_streak_5") }).click();
  await capture("profile-badge-locked");

  await page.goto(
    `${leagueUrl}/rivalry?playerId=${playerIds[LONG_NAME]}&opponentId=${playerIds.Bartholomew}`,
  );
  await expect(page.getByText(t("players.rivalry.byGame"))).toBeVisible();
  await capture("rivalry-long-names");

  await page.goto(`${leagueUrl}/game/${gameIds[LONG_GAME_NAME]}`);
  await expect(page.getByText(t("players.game.record"))).toBeVisible();
  await capture("game-long-names");
});

test("no matches", async ({ page, t, capture }) => {
  const { leagueUrl, playerIds, gameIds } = await signInWithScenario(
    page,
    buildLeagueScenario([], ["Diego"]),
  );
  const screens = [
    { name: "standings-empty", path: "standings", title: t("standings.empty.title") },
    {
      name: "profile-empty",
      path: `player/${playerIds.Diego}`,
      title: t("players.profile.empty.title"),
    },
    { name: "rivalry-empty", path: "rivalry", title: t("players.rivalry.noDuels.title") },
    { name: "game-empty", path: `game/${gameIds.Catan}`, title: t("players.game.empty.title") },
  ];
  for (const { name, path, title } of screens) {
    await page.goto(`${leagueUrl}/${path}`);
    await expect(page.getByRole("heading", { name: title })).toBeVisible();
    await capture(name);
  }
});
