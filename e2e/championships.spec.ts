import type { Page } from "@playwright/test";

import { expect, restoreSession, test } from "./support/fixtures";
import { pressButton } from "./support/pressButton";
import { seedSmallLeague } from "./support/smallLeague";
import { pullLeague, pushChanges } from "../apps/mobile/dev/demo/apiClient";
import {
  buildChampionshipSave,
  buildChampionshipStart,
  buildMatchSave,
  buildResults,
  buildRoundClose,
} from "../apps/mobile/dev/demo/changeBuilders";

async function enterResult(page: Page, finishingOrder: string[]) {
  for (const name of ["Marta", "Diego", "Tom"]) {
    await page.getByRole("checkbox", { name }).setChecked(finishingOrder.includes(name));
  }
  await pressButton(page, "Continue");
  for (const name of finishingOrder.slice(0, -1)) await pressButton(page, new RegExp(`^${name}`));
}

async function logRoundMatch(page: Page, roundNumber: number, finishingOrder: string[]) {
  await pressButton(page, `Log match in round ${roundNumber}`);
  await enterResult(page, finishingOrder);
  await pressButton(page, "Save match");
  await pressButton(page, "Done");
}

async function closeRound(page: Page, roundName: string) {
  await pressButton(page, new RegExp(`^${roundName}`));
  await pressButton(page, "Close round");
}

async function finishChampionship(page: Page) {
  await pressButton(page, "More options");
  await pressButton(page, "Finish championship");
  await pressButton(page, "Finish and crown");
}

/** Each row is given as "Marta, 10". */
async function expectStandings(page: Page, expectedRows: string[]) {
  const rows = page.getByLabel(/ points?, \d+ rounds? won$/).filter({ visible: true });
  await expect
    .poll(async () => {
      const labels = await rows.evaluateAll((elements) => elements.map((row) => row.ariaLabel));
      return labels.map((label) => /: (.*) points?,/.exec(label)?.[1]);
    })
    .toEqual(expectedRows);
}

function getVisibleText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true });
}

/** An active "Winter Cup" of two Azul rounds, in a league where Marta has already beaten Tom. */
async function seedChampionship() {
  const league = await seedSmallLeague();
  const { leagueId, marta } = league;
  const { games, players, matches } = await pullLeague(marta, leagueId);
  const gameId = games[0].id;
  const save = buildChampionshipSave(leagueId, {
    name: "Winter Cup",
    rounds: [
      { name: "Opening night", gameId },
      { name: "Grand final", gameId },
    ],
  });
  const { id: championshipId, rounds } = save.record;
  await pushChanges(marta, [save, buildChampionshipStart(leagueId, championshipId)]);
  return {
    ...league,
    championshipId,
    rounds,
    url: `/league/${leagueId}/championship/${championshipId}`,
    earlierMatch: matches[0],
    buildRoundMatch: (roundIndex: number, finishingOrder: string[]) =>
      buildMatchSave(leagueId, {
        gameId,
        roundId: rounds[roundIndex].id,
        results: buildResults(
          finishingOrder.map((name) => players.find((player) => player.name === name).id),
        ),
      }),
  };
}

test(
  "a round awards 10, 7 and 5 points, and takes no match once it is closed",
  { tag: "@acceptance-7" },
  async ({ page, openDevice }) => {
    const { leagueId, marta, diego } = await seedSmallLeague();
    await restoreSession(page, marta);
    await page.goto(`/league/${leagueId}/championships`);
    await pressButton(page, "New championship");
    await page.getByLabel("Name", { exact: true }).fill("Winter Cup");
    await pressButton(page, /^Game of round 1/);
    await pressButton(page, /^Azul/);
    await pressButton(page, "Fewer positions");
    await pressButton(page, "Fewer positions");
    await pressButton(page, "Create championship");
    await pressButton(page, "Start championship");
    await expect(getVisibleText(page, "Round 1 of 5 · points 10/7/5")).toBeVisible();

    await logRoundMatch(page, 1, ["Marta", "Diego", "Tom"]);
    await expectStandings(page, ["Marta, 10", "Diego, 7", "Tom, 5"]);

    const diegoPage = await openDevice(diego);
    await diegoPage.goto(page.url());
    await pressButton(diegoPage, "Log match in round 1");
    await enterResult(diegoPage, ["Diego", "Tom"]);
    await closeRound(page, "Round 1");
    await expect(diegoPage.getByText("Round 2 of 5")).toBeAttached();
    await pressButton(diegoPage, "Save match");

    await expect(getVisibleText(diegoPage, "That round is closed.")).toBeVisible();
    await expect(page.getByRole("button", { name: "Log match", exact: true })).toBeHidden();
    await expectStandings(page, ["Marta, 10", "Diego, 7", "Tom, 5"]);
  },
);

test("two members play a season to its title", async ({ page, openDevice }) => {
  const { url, leagueId, marta, diego } = await seedChampionship();
  await restoreSession(page, marta);
  const diegoPage = await openDevice(diego);
  await Promise.all([page.goto(url), diegoPage.goto(url)]);

  await logRoundMatch(page, 1, ["Diego", "Marta", "Tom"]);
  await closeRound(page, "Opening night");
  await logRoundMatch(diegoPage, 2, ["Tom", "Diego", "Marta"]);
  await expectStandings(page, ["Diego, 17", "Tom, 15", "Marta, 12"]);
  await finishChampionship(page);

  for (const device of [page, diegoPage]) {
    await expect(device.getByRole("heading", { name: "Diego takes the title" })).toBeVisible();
  }
  await expect
    .poll(() => diegoPage.evaluate(() => JSON.stringify(palmaresPushSender.sentMessages)))
    .toContain("Winter Cup");

  await pressButton(diegoPage, "See the season");
  await pressButton(diegoPage, "Share season");
  const download = diegoPage.waitForEvent("download");
  await pressButton(diegoPage, "Share image");
  expect((await download).suggestedFilename()).toBe("Winter Cup.png");

  await diegoPage.goto(`/league/${leagueId}/standings`);
  await pressButton(diegoPage, /Diego/);
  await expect(diegoPage.getByRole("heading", { name: "Titles" })).toBeVisible();
  await expect(getVisibleText(diegoPage, "Winter Cup")).toBeVisible();
});

test("a match logged offline to a round that has closed is kept without it", async ({ page }) => {
  const { url, leagueId, championshipId, rounds, marta, diego } = await seedChampionship();
  await restoreSession(page, diego);
  await page.goto(url);
  await expect(getVisibleText(page, "Round 1 of 2")).toBeVisible();
  await page.context().setOffline(true);
  await logRoundMatch(page, 1, ["Diego", "Tom"]);
  await expectStandings(page, ["Diego, 10", "Tom, 7"]);
  await pushChanges(marta, [buildRoundClose(leagueId, { championshipId, roundId: rounds[0].id })]);

  await page.context().setOffline(false);

  await expect(
    getVisibleText(page, "Your Azul match was saved without its round. That round is closed."),
  ).toBeVisible();
  await expectStandings(page, []);
  const { matches } = await pullLeague(marta, leagueId);
  expect(matches.filter(({ loggedBy }) => loggedBy === diego.user.id)).toMatchObject([
    { roundId: null, deletedAt: null },
  ]);
});

test("a finish that missed a late match is reviewed and made again", async ({ page }) => {
  const { url, leagueId, marta, diego, buildRoundMatch } = await seedChampionship();
  await pushChanges(marta, [buildRoundMatch(0, ["Marta", "Diego"])]);
  await restoreSession(page, marta);
  await page.goto(url);
  await expectStandings(page, ["Marta, 10", "Diego, 7"]);
  await page.context().setOffline(true);
  await finishChampionship(page);
  await expect(page.getByRole("heading", { name: "Marta takes the title" })).toBeVisible();
  await pushChanges(diego, [buildRoundMatch(1, ["Diego", "Tom"])]);

  await page.context().setOffline(false);
  await expect(page.getByRole("alert")).toContainText("The matches changed in the meantime.");
  await expectStandings(page, ["Diego, 17", "Marta, 10", "Tom, 7"]);
  await pressButton(page, "Review and finish");
  await pressButton(page, "Finish and crown");

  await expect(page.getByRole("heading", { name: "Diego takes the title" })).toBeVisible();
  await expect
    .poll(async () => (await pullLeague(diego, leagueId)).championships[0].finalStandings)
    .toMatchObject([{ points: 17 }, { points: 10 }, { points: 7 }]);
});

test("a title won on rating survives an edit of an earlier match", async ({ page }) => {
  const { url, leagueId, marta, earlierMatch, buildRoundMatch } = await seedChampionship();
  const tiedMatch = buildRoundMatch(0, ["Marta", "Tom"]);
  tiedMatch.record.results[1].position = 1;
  await pushChanges(marta, [tiedMatch]);
  await restoreSession(page, marta);
  await page.goto(url);
  await finishChampionship(page);
  await expect
    .poll(async () => (await pullLeague(marta, leagueId)).championships[0].status)
    .toBe("finished");
  const results = earlierMatch.results.map((row) => ({ ...row, position: 3 - row.position }));
  const edit = buildMatchSave(leagueId, { ...earlierMatch, results });

  await pushChanges(marta, [{ ...edit, baseChangeId: earlierMatch.lastChangeId }]);

  await page.goto(`/league/${leagueId}/standings`);
  await expect(page.getByRole("button", { name: /^1st.*Tom/ }).first()).toBeVisible();
  await page.goto(url);
  await expectStandings(page, ["Marta, 10", "Tom, 10"]);
  await expect(getVisibleText(page, "Marta has the higher rating.")).toBeVisible();
});
