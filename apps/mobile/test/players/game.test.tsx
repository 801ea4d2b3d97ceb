import { screen } from "@testing-library/react-native";

import { buildLeagueScenario } from "../support/buildLeagueScenario";
import { renderScenario } from "../support/renderScenario";

const scenario = buildLeagueScenario([
  { order: ["Marta", "Diego"] },
  { order: ["Diego", "Marta"], game: "Azul", scores: [71, 60], durationMin: 30 },
  { order: ["Diego", "Marta"], game: "Azul", scores: [64, 55], durationMin: 50 },
]);
const azulPath = `game/${scenario.gameIds.Azul}`;

test("the game page gives plays, averages and the record", async () => {
  await renderScenario(scenario, azulPath);

  expect(screen.getByLabelText("Plays: 2")).toBeVisible();
  expect(screen.getByLabelText("Average score: 62.5")).toBeVisible();
  expect(screen.getByLabelText("Average time: 40 min")).toBeVisible();
  expect(screen.getByRole("button", { name: /^Record score: 71, Diego/ })).toBeVisible();
});

test("the game page ranks players on that game alone", async () => {
  await renderScenario(scenario, azulPath);

  expect(screen.getByRole("button", { name: /^1st, Diego, rating 1031/ })).toBeVisible();
});

test("a game with no scores shows no record", async () => {
  await renderScenario(scenario, `game/${scenario.gameIds.Catan}`);

  expect(screen.getByLabelText("Plays: 1")).toBeVisible();
  expect(screen.queryByText("Record score")).toBeNull();
});

test("a game with no match says what to do next", async () => {
  const emptyScenario = buildLeagueScenario([]);

  await renderScenario(emptyScenario, `game/${emptyScenario.gameIds.Catan}`);

  expect(screen.getByRole("heading", { name: "Not played yet" })).toBeVisible();
});
