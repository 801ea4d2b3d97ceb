import { pushChanges } from "../apps/mobile/dev/demo/apiClient";
import { buildGuestSave, buildLeagueCreate } from "../apps/mobile/dev/demo/changeBuilders";
import { createAccount } from "./support/accounts";
import { expect, restoreSession, test } from "./support/fixtures";

const ROLL_LABEL_PATTERN = /^3d6: ([1-6]), ([1-6]), ([1-6])\. Total (\d+)$/;

test(
  "tools without an account: 3d6 adds three values and their total to the history",
  { tag: "@acceptance-12" },
  async ({ page }) => {
    await page.goto("/");
    await page.getByRole("button", { name: /tools|dice/i }).click();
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
  const marta = await createAccount("Marta");
  const league = buildLeagueCreate({ name: "Friday Crew" });
  const guests = ["Diego", "Priya"].map((name) => buildGuestSave(league.leagueId, { name }));
  await pushChanges(marta, [league, ...guests]);
  await restoreSession(page, marta);
  await page.goto("/tools");

  await page.getByRole("radio", { name: "Turn order" }).click();
  await page.getByRole("button", { name: "Pick from a league" }).click();
  await page.getByRole("checkbox", { name: "Marta" }).click();
  await page.getByRole("checkbox", { name: "Diego" }).click();
  await page.getByRole("button", { name: "Done" }).click();
  await page.getByRole("button", { name: "Shuffle" }).click();
  await page.getByRole("button", { name: "Start timer" }).click();
  await page.getByRole("button", { name: "Next turn" }).click();
  await page.clock.setSystemTime(Date.now() + 45 * 60_000);
  await page.getByRole("button", { name: "Pause" }).click();
  await page.getByRole("button", { name: "Log match" }).click();

  await expect(page).toHaveURL(/\/log\?/);
});
