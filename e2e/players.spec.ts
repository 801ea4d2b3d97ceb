import { createAccount } from "./support/accounts";
import { expect, restoreSession, test } from "./support/fixtures";
import { pushChanges } from "../apps/mobile/dev/demo/apiClient";
import { buildLeagueScenario, repeatMatch } from "../apps/mobile/test/support/buildLeagueScenario";

const MARTA_WINS = { order: ["Marta", "Diego"] };

async function openStandings(page, matches) {
  const marta = await createAccount("Marta");
  const scenario = buildLeagueScenario(matches);
  await pushChanges(marta, scenario.changes);
  await restoreSession(page, marta);
  await page.goto(`${scenario.leagueUrl}/standings`);
  return scenario;
}

function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

test(
  "a fifth win in a row sets the best streak and earns its badge once",
  { tag: "@acceptance-10" },
  async ({ page }) => {
    const { leagueUrl, matchIds } = await openStandings(page, repeatMatch(4, MARTA_WINS));
    await page.goto(`${leagueUrl}/log?rematchOf=${matchIds[3]}`);

    await getButton(page, "Marta").click();
    await getButton(page, "Save match").click();

    await expect(page.getByLabel("New badge: Five in a row, Marta")).toBeVisible();
    await getButton(page, "Done").click();
    await getButton(page, "Podium, 1st: Marta").click();
    await expect(page.getByLabel("Best streak: 5")).toBeVisible();
    await expect(getButton(page, "Five in a row, earned")).toHaveCount(1);
  },
);

test("a sixth win in a row does not earn the streak badge again", async ({ page }) => {
  const { leagueUrl, matchIds } = await openStandings(page, repeatMatch(5, MARTA_WINS));
  await page.goto(`${leagueUrl}/log?rematchOf=${matchIds[4]}`);

  await getButton(page, "Marta").click();
  await getButton(page, "Save match").click();

  await expect(page.getByText("6 wins in a row")).toBeVisible();
  await expect(page.getByText("New badge")).toHaveCount(0);
});

test("the standings lead to a profile, its toughest rivalry and a game's page", async ({
  page,
}) => {
  await openStandings(page, [
    ...repeatMatch(2, MARTA_WINS),
    { order: ["Priya", "Marta", "Diego"], game: "Azul", scores: [71, 60, 43] },
  ]);

  await page.getByRole("button", { name: /Marta, rating/ }).click();
  await expect(page.getByLabel("Win rate: 67%")).toBeVisible();
  await page.getByRole("button", { name: "Toughest opponent: Priya, ahead in 1 of 1" }).click();
  await expect(page.getByLabel("Marta 0, Priya 1, tied 0", { exact: true })).toBeVisible();
  await page.getByLabel("Opponent: Priya", { exact: true }).click();
  await page.getByLabel("Diego", { exact: true }).click();
  await getButton(page, "Azul: Marta 1, Diego 0, tied 0").click();

  await expect(page.getByRole("button", { name: /^Record score: 71, Priya/ })).toBeVisible();
});

test("dragging along the rating curve selects the match under the pointer", async ({ page }) => {
  await openStandings(page, [{ ...MARTA_WINS, game: "Azul" }, ...repeatMatch(3, MARTA_WINS)]);
  await getButton(page, "Podium, 1st: Marta").click();
  const curve = page.getByRole("slider");
  await expect(curve).toHaveAttribute("aria-valuenow", "4");
  const { x, y, width, height } = await curve.boundingBox();

  await page.mouse.move(x + width * 0.9, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.3, y + height / 2, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole("button", { name: /^Open this match: .* Azul$/ })).toBeVisible();
});
