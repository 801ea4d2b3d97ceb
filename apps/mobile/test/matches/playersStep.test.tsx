import { screen } from "@testing-library/react-native";

import { getButton, pressButtons } from "./matchScreens";
import { buildLeagueScenario } from "../support/buildLeagueScenario";
import { renderScenario } from "../support/renderScenario";

const GUEST_NAMES = Array.from({ length: 40 }, (_, index) => `Guest ${index + 10}`);

function getCheckedNames() {
  return screen
    .getAllByRole("checkbox", { checked: true })
    .map(({ props }) => props.accessibilityLabel);
}

async function renderPlayersStep(scenario, query = "") {
  const rendered = await renderScenario(scenario, `log?${query}`);
  await pressButtons(rendered.user, [/Catan/]);
  return rendered;
}

test("preselects the participants of the last match", async () => {
  await renderPlayersStep(
    buildLeagueScenario([{ order: ["Marta", "Tom"] }, { order: ["Diego", "Priya"] }]),
  );

  expect(getCheckedNames()).toEqual(["Diego", "Priya"]);
});

test("takes the players and duration of a link, ignoring unknown and repeated ids", async () => {
  const scenario = buildLeagueScenario([{ order: ["Marta", "Diego"] }], ["Tom"]);
  const { Tom, Marta } = scenario.playerIds;

  const { user } = await renderPlayersStep(
    scenario,
    `playerIds=${Tom},x,${Tom},${Marta}&durationMin=75`,
  );

  expect(getCheckedNames()).toEqual(["Tom", "Marta"]);
  await pressButtons(user, ["Continue"]);
  expect(getButton("1 h 15 min")).toBeOnTheScreen();
});

test("needs two players to continue", async () => {
  const { user } = await renderPlayersStep(buildLeagueScenario([{ order: ["Marta", "Diego"] }]));

  await user.press(screen.getByRole("checkbox", { name: "Diego" }));

  expect(screen.getByText("Pick at least 2 players.")).toBeOnTheScreen();
  expect(getButton("Continue")).toBeDisabled();
});

test("takes no thirteenth player", async () => {
  await renderPlayersStep(buildLeagueScenario([{ order: GUEST_NAMES.slice(0, 12) }]));

  expect(screen.getByRole("checkbox", { name: "Marta" })).toBeDisabled();
  expect(getButton("Add guest")).toBeDisabled();
});

test("selects a guest added inline", async () => {
  const { user } = await renderPlayersStep(buildLeagueScenario([{ order: ["Marta", "Diego"] }]));

  await pressButtons(user, ["Add guest"]);
  await user.paste(screen.getByLabelText("Name"), "Noor");
  await pressButtons(user, ["Add"]);

  expect(getCheckedNames()).toEqual(["Marta", "Diego", "Noor"]);
});

test("keeps a player found by search in view", async () => {
  const { user } = await renderPlayersStep(
    buildLeagueScenario([{ order: ["Marta", "Diego"] }], GUEST_NAMES),
  );

  await user.paste(screen.getByLabelText("Find a player"), "guest 49");
  await user.press(screen.getByRole("checkbox", { name: "Guest 49" }));

  expect(getCheckedNames()).toEqual(["Marta", "Diego", "Guest 49"]);
});
