import { createAccount } from "./support/accounts";
import { expect, restoreSession, test } from "./support/fixtures";
import { joinLeague, pullLeague, pushChanges } from "../apps/mobile/dev/demo/apiClient";
import {
  buildGameSave,
  buildGuestSave,
  buildLeagueCreate,
  buildMatchSave,
  buildResults,
} from "../apps/mobile/dev/demo/changeBuilders";

const HOUR_MS = 60 * 60 * 1000;

/** Marta's league with the member Diego. Each entry of `history` is a finishing order at Azul. */
async function seedLeague(history: string[][] = []) {
  const [marta, diego] = [await createAccount("Marta"), await createAccount("Diego")];
  const league = buildLeagueCreate({ name: "Friday Crew" });
  const { leagueId } = league;
  await pushChanges(marta, [league]);
  const { playerId: diegoId } = await joinLeague(diego, { owner: marta, leagueId });
  const playerIds = { Marta: league.ownerPlayer.id, Diego: diegoId };
  const guests = [...new Set(history.flat())]
    .filter((name) => !(name in playerIds))
    .map((name) => buildGuestSave(leagueId, { name }));
  for (const { record } of guests) playerIds[record.name] = record.id;
  const azul = buildGameSave(leagueId, { name: "Azul" });
  const matches = history.map((order, index) =>
    buildMatchSave(leagueId, {
      gameId: azul.record.id,
      playedAt: new Date(Date.now() - (history.length - index) * HOUR_MS).toISOString(),
      results: buildResults(order.map((name) => playerIds[name])),
    }),
  );
  await pushChanges(marta, [...guests, azul, ...matches]);
  const matchIds = matches.map(({ record }) => record.id);
  return { marta, diego, leagueId, leagueUrl: `/league/${leagueId}`, matchIds };
}

function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

async function pressButtons(page, names) {
  for (const name of names) await getButton(page, name).click();
}

async function expectRating(page, name, rating) {
  await expect(getButton(page, new RegExp(`, ${name}, rating ${rating}\\b`))).toBeVisible();
}

test(
  "a win between equals gives 1016 and 984 on both phones",
  { tag: "@acceptance-4" },
  async ({ page, openDevice }) => {
    const { marta, diego, leagueUrl } = await seedLeague();
    const diegoPage = await openDevice(diego);
    await diegoPage.goto(`${leagueUrl}/standings`);
    await expect(getButton(diegoPage, "Log match")).toBeVisible();
    await restoreSession(page, marta);
    await page.goto(`${leagueUrl}/standings`);

    await getButton(page, "Log match").click();
    await page.getByLabel("Search games").fill("catan");
    await getButton(page, "Catan 1995").click();
    await page.getByRole("checkbox", { name: "Diego" }).click();
    await pressButtons(page, ["Continue", "Marta", "Save match"]);

    await expect(getButton(page, "1st, Marta, rating 1000 to 1016, +16")).toBeVisible();
    await expect(getButton(page, "2nd, Diego, rating 1000 to 984, −16")).toBeVisible();
    await getButton(page, "Done").click();
    for (const device of [page, diegoPage]) {
      await expectRating(device, "Marta", 1016);
      await expectRating(device, "Diego", 984);
    }
  },
);

test(
  "beating a player rated 200 higher earns 24",
  { tag: "@acceptance-5" },
  async ({ page, openDevice }) => {
    // Twenty wins over three guests in turn take Marta to exactly 1200, and leave Diego at 1000.
    const history = Array.from({ length: 20 }, (_, index) => [
      "Marta",
      ["Sam", "Tom", "Noor"][index % 3],
    ]);
    const { marta, diego, leagueUrl } = await seedLeague(history);
    const martaPage = await openDevice(marta);
    await martaPage.goto(`${leagueUrl}/standings`);
    await expectRating(martaPage, "Marta", 1200);
    await restoreSession(page, diego);
    await page.goto(`${leagueUrl}/standings`);

    await pressButtons(page, ["Log match", /^Azul/]);
    await page.getByRole("checkbox", { name: "Tom" }).click();
    await page.getByRole("checkbox", { name: "Diego" }).click();
    await pressButtons(page, ["Continue", "Diego", "Save match"]);

    await expect(getButton(page, "1st, Diego, rating 1000 to 1024, +24")).toBeVisible();
    await expectRating(martaPage, "Diego", 1024);
    await expectRating(martaPage, "Marta", 1176);
  },
);

test(
  "editing a match changes the next one's ratingBefore on both phones",
  { tag: "@acceptance-6" },
  async ({ page, openDevice }) => {
    const order = ["Marta", "Diego"];
    const { marta, diego, leagueUrl, matchIds } = await seedLeague([order, order]);
    const diegoPage = await openDevice(diego);
    await diegoPage.goto(`${leagueUrl}/match/${matchIds[1]}`);
    await expectRating(diegoPage, "Marta", "1016 to 1031");
    await restoreSession(page, marta);
    await page.goto(`${leagueUrl}/match/${matchIds[0]}`);

    await pressButtons(page, ["Edit", "Marta, 1st", "Save match"]);
    await expect(getButton(page, "1st, Diego, rating 1000 to 1016, +16")).toBeVisible();
    await page.goto(`${leagueUrl}/match/${matchIds[1]}`);

    for (const device of [page, diegoPage]) {
      await expectRating(device, "Marta", "984 to 1001");
      await expectRating(device, "Diego", "1016 to 999");
    }
  },
);

test(
  "a match logged offline with a photo syncs on reconnect",
  { tag: "@acceptance-8" },
  async ({ page, openDevice }) => {
    const { marta, diego, leagueId, leagueUrl } = await seedLeague([["Marta", "Diego"]]);
    await restoreSession(page, marta);
    await page.goto(`${leagueUrl}/matches`);
    await expect(getButton(page, /^Azul/)).toBeVisible();
    await page.context().setOffline(true);

    await pressButtons(page, ["Log match", /^Azul.*last on/, "Continue", "Diego", "Photos"]);
    const chooser = page.waitForEvent("filechooser");
    await getButton(page, "Choose from library").click();
    await (await chooser).setFiles("apps/mobile/assets/icon.png");
    await expect(getButton(page, "1 photo")).toBeVisible();
    await pressButtons(page, ["Save match", "Done", /^Azul Diego won Pending/]);
    await expect(getButton(page, "Photo 1 of 1, Waiting")).toBeVisible();
    await page.context().setOffline(false);

    await expect(getButton(page, "Photo 1 of 1")).toBeVisible();
    await expect(getButton(page, /Pending/)).toBeHidden();
    const { photos } = await pullLeague(diego, leagueId);
    expect(photos).toEqual([expect.objectContaining({ storageKey: expect.any(String) })]);
    const diegoPage = await openDevice(diego);
    await diegoPage.goto(`${leagueUrl}/match/${photos[0].matchId}`);
    await expect(getButton(diegoPage, "Photo 1 of 1").locator("img")).toHaveJSProperty(
      "naturalWidth",
      photos[0].width,
    );
  },
);

test(
  "an offline search says so and offers a custom game",
  { tag: "@acceptance-9" },
  async ({ page }) => {
    const { marta, leagueUrl } = await seedLeague();
    await restoreSession(page, marta);
    await page.goto(`${leagueUrl}/standings`);
    await getButton(page, "Log match").click();
    await page.context().setOffline(true);

    await page.getByLabel("Search games").fill("Catan");

    await expect(page.getByText("Catalogue search needs a connection")).toBeVisible();
    await getButton(page, /^Add “Catan”/).click();
    await expect(page.getByText("Catan · 1 player")).toBeVisible();
  },
);

test("scores 12, −4, 0 and none reach another phone as typed", async ({ page, openDevice }) => {
  const { marta, diego, leagueUrl } = await seedLeague([["Marta", "Diego", "Priya", "Tom"]]);
  await restoreSession(page, marta);
  await page.goto(`${leagueUrl}/standings`);
  await pressButtons(page, ["Log match", /^Azul/, "Continue", "Marta"]);

  await page.getByLabel("Score: Marta").fill("12");
  await pressButtons(page, ["Next", "Minus"]);
  await page.keyboard.type("4");
  await getButton(page, "Next").click();
  await page.keyboard.type("0");
  await getButton(page, "Save match").click();

  const diegoPage = await openDevice(diego);
  await diegoPage.goto(`${leagueUrl}/matches`);
  await getButton(diegoPage, /12\spts/).click();
  for (const text of ["Marta, 12.pts", "Diego, −4.pts", "Priya, 0.pts", "Tom"]) {
    await expect(getButton(diegoPage, new RegExp(`${text}, rating`))).toBeVisible();
  }
});

test("four regulars take at most 7 taps, and their rematch at most 5", async ({ page }) => {
  const { marta, leagueUrl } = await seedLeague([["Marta", "Diego", "Priya", "Tom"]]);
  await restoreSession(page, marta);
  await page.goto(`${leagueUrl}/standings`);
  let tapCount = 0;
  await page.exposeFunction("countTap", () => (tapCount += 1));
  await page.evaluate(() => addEventListener("pointerdown", () => globalThis.countTap(), true));

  await pressButtons(page, [
    "Log match",
    /^Azul/,
    "Continue",
    /^Tom/,
    /^Priya/,
    /^Diego/,
    "Save match",
  ]);
  await expect(getButton(page, /^4th, Marta, rating \d+ to/)).toBeVisible();
  const matchTapCount = tapCount;
  await pressButtons(page, ["Rematch", /^Diego/, /^Marta/, /^Tom/, "Save match"]);
  await expect(getButton(page, /^4th, Priya, rating \d+ to/)).toBeVisible();

  expect(matchTapCount).toBeLessThanOrEqual(7);
  expect(tapCount - matchTapCount).toBeLessThanOrEqual(5);
});

test("the focused score stays in view when the keyboard takes its space", async ({ page }) => {
  const { marta, leagueId } = await seedLeague([["Marta", "Diego", "Priya", "Tom"]]);
  await restoreSession(page, marta);
  await page.goto(`/league/${leagueId}/log`);
  await page.getByRole("button", { name: /^Azul/ }).click();
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByLabel("Score: Tom").focus();

  await page.setViewportSize({ width: 390, height: 500 });

  await expect(page.getByLabel("Score: Tom")).toBeInViewport({ ratio: 1 });
});
