import { randomUUID } from "node:crypto";
import path from "node:path";

import { pullLeague } from "../../apps/mobile/dev/demo/apiClient";
import { seedDemoLeague } from "../../apps/mobile/dev/demo/seedDemoLeague";
import { seedCrowdedLeague } from "../support/crowdedLeague";
import { restoreSession } from "../support/fixtures";
import { pressButton } from "../support/pressButton";
import { test as screenshotTest } from "../support/screenshots";
import { API_URL, ROOT_DIRECTORY } from "../support/settings";

interface Fixtures {
  /** Writes the preview as share-<name>.png, and the image that it shares as share-<name>-image.png. */
  captureCard(name: string, url: string, buttonName: string): Promise<void>;
}

const test = screenshotTest.extend<Fixtures>({
  captureCard: async ({ page, t, capture }, use, { project }) => {
    await use(async (name, url, buttonName) => {
      await page.goto(url);
      await pressButton(page, buttonName);
      await capture(`share-${name}`);
      const download = page.waitForEvent("download");
      await pressButton(page, t("shareCards.shareImage"));
      const fileName = `share-${name}-image.png`;
      await (
        await download
      ).saveAs(path.join(ROOT_DIRECTORY, "screenshots", project.name, fileName));
    });
  },
});

test("share cards", async ({ page, t, captureCard }) => {
  const demo = await seedDemoLeague(API_URL, `-${randomUUID().slice(0, 8)}`);
  const { matches } = await pullLeague(demo.sessions.Marta, demo.leagueId);
  const url = `/league/${demo.leagueId}`;
  await restoreSession(page, demo.sessions.Marta);

  for (const format of ["individual", "teams", "cooperative"]) {
    const match = matches.find((candidate) => candidate.format === format);
    await captureCard(`match-${format}`, `${url}/match/${match.id}`, t("common.share"));
  }
  await captureCard("standings", `${url}/standings`, t("standings.share"));
  await captureCard("invitation", `${url}/invite`, t("leagues.invite.shareCard"));
  const seasonUrl = `${url}/championship/${demo.championshipIds["Autumn Cup"]}`;
  await captureCard("season", seasonUrl, t("shareCards.season.title"));
});

test("share cards of 12 players with long names", async ({ page, t, captureCard }) => {
  const { owner, leagueId, championshipId, matchId } = await seedCrowdedLeague();
  const url = `/league/${leagueId}`;
  await restoreSession(page, owner);

  await captureCard("crowded-match", `${url}/match/${matchId}`, t("common.share"));
  await captureCard("crowded-standings", `${url}/standings`, t("standings.share"));
  const tableUrl = `${url}/championship/${championshipId}`;
  await captureCard("crowded-table", tableUrl, t("shareCards.season.liveTitle"));
});
