import { expect, restoreSession, test } from "./support/fixtures";
import { seedSmallLeague } from "./support/smallLeague";
import { pullLeague } from "../apps/mobile/dev/demo/apiClient";

const ROLL_LABEL_PATTERN = /^3d6: ([1-6]), ([1-6]), ([1-6])\. Total (\d+)$/;

test(
  "tools without an account: 3d6 adds three values and their total to the history",
  { tag: "@acceptance-12" },
  async ({ page }) => {
    await page.goto("/");
    await page.getByRole("button", { name: "Timer, dice and turn order" }).click();
    await page.getByRole("radio", { name: "Dice" }).click();
    await page.getByRole("button", { name: "One more die" }).click();

    await page.getByRole("button", { name: "Roll" }).click();

    const row = page.getByLabel(ROLL_LABEL_PATTERN);
    const [, first, second, third] = ROLL_LABEL_PATTERN.exec(
      await row.getAttribute("aria-label"),
    ).map(Number);
    await expect(row).toHaveText(`3d6${first} · ${second} · ${third}${first + second + third}`);
  },
);

test("a turn order starts the per-turn timer, which fills in Log match", async ({ page }) => {
  const startMs = Date.now();
  const { marta, leagueId } = await seedSmallLeague();
  await restoreSession(page, marta);
  await page.clock.setFixedTime(startMs);
  await page.goto("/tools");

  await page.getByRole("radio", { name: "Turn order" }).click();
  await page.getByRole("button", { name: "Pick from a league" }).click();
  await page.getByRole("checkbox", { name: "Diego" }).click();
  await page.getByRole("button", { name: "Done" }).click();
  await page.getByLabel("Name", { exact: true }).fill("Noor");
  await page.getByRole("button", { name: "Add player" }).click();
  await page.getByRole("button", { name: "Shuffle" }).click();
  await page.getByRole("button", { name: "Start timer" }).click();
  await page.getByRole("button", { name: "Next turn" }).click();
  await page.clock.setFixedTime(startMs + 45 * 60_000);
  await page.getByRole("button", { name: "Pause" }).click();
  await page.getByRole("button", { name: "Log match" }).click();
  for (const name of ["Add and continue", /^Azul/, "Continue", /^Noor/, "Save match"]) {
    await page.getByRole("button", { name }).click();
  }

  await expect(async () => {
    const { matches, players } = await pullLeague(marta, leagueId);
    const match = matches.find(({ durationMin }) => durationMin === 45);
    const names = match.results.map(
      ({ playerId }) => players.find(({ id }) => id === playerId).name,
    );
    expect(names.sort()).toEqual(["Diego", "Noor"]);
  }).toPass({ timeout: 30_000 });
});
