import { screen } from "@testing-library/react-native";

import { buildLeagueScenario } from "../support/buildLeagueScenario";
import { renderScenario, selectOption } from "../support/renderScenario";

const scenario = buildLeagueScenario(
  [
    { order: ["Marta", "Diego"] },
    { order: ["Priya", "Marta", "Diego"] },
    { order: ["Diego", "Marta"], game: "Azul" },
  ],
  ["Tom"],
);
const martaPath = `rivalry?playerId=${scenario.playerIds.Marta}`;

test("the opponent defaults to the most frequent one", async () => {
  await renderScenario(scenario, martaPath);

  expect(screen.getByLabelText("Marta 2, Diego 1, tied 0")).toBeVisible();
});

test("the record is broken down by game and by match", async () => {
  await renderScenario(scenario, martaPath);

  expect(screen.getByRole("button", { name: "Azul: Marta 0, Diego 1, tied 0" })).toBeVisible();
  expect(screen.getAllByText(/· Marta ahead$/)).toHaveLength(2);
});

test("the odds for the next match come from the ratings", async () => {
  await renderScenario(buildLeagueScenario([{ order: ["Marta", "Diego"] }]), "rivalry");

  expect(screen.getByText("Next match: Marta 55% · Diego 45%")).toBeVisible();
});

test("choosing the player as their own opponent swaps the sides", async () => {
  const { user } = await renderScenario(scenario, martaPath);

  await selectOption(user, "Opponent: Diego", "Marta");

  expect(screen.getByLabelText("Diego 1, Marta 2, tied 0")).toBeVisible();
});

test("two players with no shared match get an explanation", async () => {
  await renderScenario(scenario, `${martaPath}&opponentId=${scenario.playerIds.Tom}`);

  expect(screen.getByRole("heading", { name: "They have not met yet" })).toBeVisible();
});

test("an unknown opponent id falls back to the default opponent", async () => {
  await renderScenario(scenario, `${martaPath}&opponentId=unknown`);

  expect(screen.getByLabelText("Opponent: Diego")).toBeVisible();
});

test("a league of one player says how to get an opponent", async () => {
  await renderScenario(buildLeagueScenario([]), "rivalry");

  expect(screen.getByRole("heading", { name: "It takes two" })).toBeVisible();
});
