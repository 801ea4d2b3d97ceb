import { DIE_TYPES, MAX_DICE_COUNT } from "@palmares/core";

import { pushChanges } from "../../apps/mobile/dev/demo/apiClient";
import { buildGuestSave, buildLeagueCreate } from "../../apps/mobile/dev/demo/changeBuilders";
import { createAccount } from "../support/accounts";
import { configureDevice, restoreSession } from "../support/fixtures";
import { pressButton } from "../support/pressButton";
import { expect, test } from "../support/screenshots";

const GUEST_NAMES = ["Diego", "Priya", "Tom", "Lucía", "Sam"];
const FULL_TABLE_NAMES = [
  "María de los Ángeles Fernández Valdivias",
  ...GUEST_NAMES,
  ...["Marta", "Noor", "Íñigo", "Wei", "Bartholomew", "Ana"],
];

async function selectChip(page, name) {
  await page.getByRole("radio", { name, exact: true }).click();
}

async function addPlayer(page, t, name) {
  await page.getByLabel(t("members.name.label"), { exact: true }).fill(name);
  await pressButton(page, t("tools.players.add"));
}

async function advanceClock(page, seconds) {
  await page.clock.setFixedTime((await page.evaluate(() => Date.now())) + seconds * 1000);
}

async function openToolsTab(page) {
  const marta = await createAccount("Marta");
  const league = buildLeagueCreate({ name: "Friday Crew" });
  const guests = GUEST_NAMES.map((name) => buildGuestSave(league.leagueId, { name }));
  await pushChanges(marta, [league, ...guests]);
  await restoreSession(page, marta);
  await page.goto("/tools");
}

test.beforeEach(({ page }) => page.clock.setFixedTime(Date.now()));

test("dice", async ({ page, t, capture }) => {
  await openToolsTab(page);
  await selectChip(page, t("tools.dice.title"));
  await capture("tools-dice-empty");

  await pressButton(page, t("tools.dice.roll"));
  await pressButton(page, t("tools.dice.more"));
  await pressButton(page, t("tools.dice.roll"));
  await pressButton(page, t("tools.dice.roll"));
  await capture("tools-dice");

  for (let diceCount = 3; diceCount < MAX_DICE_COUNT; diceCount++) {
    await pressButton(page, t("tools.dice.more"));
  }
  for (const dieType of DIE_TYPES) {
    await page.getByLabel(t("tools.dice.type")).click();
    await page.getByLabel(dieType, { exact: true }).click();
    await pressButton(page, t("tools.dice.roll"));
    await capture(`tools-dice-ten-${dieType}`);
  }
});

test("countdown and stopwatch, signed out", async ({ page, t, capture }) => {
  await configureDevice(page, { deniedPermissions: ["notifications"] });
  await page.goto("/game-tools");
  await selectChip(page, "5:00");
  await capture("tools-countdown-ready");

  await pressButton(page, t("tools.timer.duration.custom"));
  await page.getByLabel(t("tools.timer.duration.minutes")).fill("0");
  await pressButton(page, t("common.save"));
  await capture("tools-duration-zero");

  await pressButton(page, t("common.close"));
  await pressButton(page, t("tools.timer.start"));
  await advanceClock(page, 100);
  await capture("tools-countdown-notifications-denied");

  await advanceClock(page, 300);
  await capture("tools-countdown-finished");

  await selectChip(page, t("tools.timer.modes.stopwatch"));
  await pressButton(page, t("tools.timer.start"));
  await advanceClock(page, 4365);
  await expect(page.getByRole("timer")).toHaveText(/^1:12:/);
  await capture("tools-stopwatch");
});

test("turn order and per-turn timer", async ({ page, t, capture }) => {
  await openToolsTab(page);
  await selectChip(page, t("tools.turnOrder.title"));
  await capture("tools-turn-order-empty");

  await pressButton(page, t("tools.players.pickFromLeague"));
  for (const name of ["Marta", "Diego", "Priya"])
    await page.getByRole("checkbox", { name }).click();
  await capture("tools-turn-order-league");

  await pressButton(page, t("common.done"));
  await addPlayer(page, t, "Noor");
  await addPlayer(page, t, "diego");
  await capture("tools-turn-order-duplicate");

  await selectChip(page, t("tools.timer.title"));
  await selectChip(page, t("tools.timer.modes.perTurn"));
  await capture("tools-per-turn-ready");

  await selectChip(page, t("tools.turnOrder.title"));
  await pressButton(page, t("tools.turnOrder.shuffle"));
  await capture("tools-turn-order");

  await pressButton(page, t("tools.turnOrder.startTimer"));
  await advanceClock(page, 47);
  await pressButton(page, t("tools.timer.nextTurn"));
  await advanceClock(page, 18);
  await capture("tools-per-turn");

  await advanceClock(page, 54);
  await capture("tools-per-turn-overrun");

  await pressButton(page, t("tools.timer.pause"));
  await capture("tools-per-turn-paused");

  await pressButton(page, t("common.logMatch"));
  await capture("tools-log-match-guests");
});

test("twelve players", async ({ page, t, capture }) => {
  await page.goto("/game-tools");
  await selectChip(page, t("tools.turnOrder.title"));
  for (const name of FULL_TABLE_NAMES) await addPlayer(page, t, name);
  await capture("tools-twelve-players");

  await pressButton(page, t("tools.turnOrder.shuffle"));
  await capture("tools-twelve-players-order");

  await pressButton(page, t("tools.turnOrder.startTimer"));
  await page.getByRole("radio", { name: FULL_TABLE_NAMES[0] }).click();
  await capture("tools-twelve-players-timer");
});
