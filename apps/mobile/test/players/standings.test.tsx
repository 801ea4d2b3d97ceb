import { screen } from "@testing-library/react-native";

import { getPeriodStart } from "@/features/standings/periods";

import { buildLeagueScenario } from "../support/buildLeagueScenario";
import { renderScenario, selectOption } from "../support/renderScenario";

const MARTA_WINS = { order: ["Marta", "Diego"] };

test("a league with no match says how to start the standings", async () => {
  await renderScenario(buildLeagueScenario([]), "standings");

  expect(screen.getByRole("heading", { name: "The podium is waiting" })).toBeVisible();
  expect(screen.getByRole("button", { name: "Log match" })).toBeVisible();
});

test("a row gives the rank, rating, change, record and medals", async () => {
  await renderScenario(buildLeagueScenario([MARTA_WINS]), "standings");

  const name =
    "1st, Marta, rating 1016, change +16, 1 played · 100% won, gold 1, silver 0, bronze 0";
  expect(screen.getByRole("button", { name })).toBeVisible();
});

test("a player with no rated match is listed without a rank or a podium step", async () => {
  await renderScenario(buildLeagueScenario([MARTA_WINS], ["Tom"]), "standings");

  expect(screen.getByRole("button", { name: /^Not ranked, Tom/ })).toBeVisible();
  expect(screen.getAllByRole("button", { name: /^Podium/ })).toHaveLength(2);
});

test("the game filter shows that game's own ratings", async () => {
  const scenario = buildLeagueScenario([MARTA_WINS, { order: ["Diego", "Marta"], game: "Azul" }]);
  const { user } = await renderScenario(scenario, "standings");

  await selectOption(user, "Game: All games", "Azul");

  expect(screen.getByRole("button", { name: /^1st, Diego, rating 1016/ })).toBeVisible();
});

test("the period filter counts only the matches within it", async () => {
  const scenario = buildLeagueScenario([
    { ...MARTA_WINS, playedAt: "2025-06-01T18:00:00.000Z" },
    { order: ["Diego", "Marta"] },
  ]);
  const { user } = await renderScenario(scenario, "standings");

  await selectOption(user, "Period: All time", "This year");

  expect(
    screen.getByRole("button", { name: /Marta, rating 999, change −17, 1 played · 0% won/ }),
  ).toBeVisible();
});

test("a row opens the player's profile", async () => {
  const scenario = buildLeagueScenario([MARTA_WINS]);
  const { app, user } = await renderScenario(scenario, "standings");

  await user.press(screen.getByRole("button", { name: /^2nd, Diego/ }));

  expect(app.getPathname()).toBe(`${scenario.leagueUrl}/player/${scenario.playerIds.Diego}`);
});

test("the standings are shown in Spanish", async () => {
  await renderScenario(buildLeagueScenario([MARTA_WINS]), "standings", { language: "es" });

  expect(screen.getByRole("button", { name: /^1\.º, Marta, puntuación 1016/ })).toBeVisible();
});

test("the last 30 days start at local midnight and include today", () => {
  const start = getPeriodStart("last30Days", new Date(2026, 5, 30, 21).getTime());

  expect(start).toBe(new Date(2026, 5, 1).toISOString());
});
