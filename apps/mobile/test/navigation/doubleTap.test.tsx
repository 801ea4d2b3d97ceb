import { act } from "@testing-library/react-native";

import { getButton, pressButtons } from "../matches/matchScreens";
import { buildLeagueScenario } from "../support/buildLeagueScenario";
import { renderScenario } from "../support/renderScenario";

const scenario = buildLeagueScenario([{ order: ["Marta", "Diego"] }]);

/** Calls the handler itself, because a screen takes taps during its transition on a phone. */
async function pressTwice(name: string) {
  let element = getButton(name);
  while (!element.props.onPress) element = element.parent!;
  const { onPress } = element.props;
  await act(async () => onPress());
  await act(async () => onPress());
}

test("a double tap on Log match opens one editor", async () => {
  const { app, user } = await renderScenario(scenario, "matches");

  await pressTwice("Log match");
  await pressButtons(user, ["Cancel"]);

  expect(app.getPathname()).toBe(`${scenario.leagueUrl}/matches`);
});

test("a double tap on Cancel goes back one screen", async () => {
  const { app, user } = await renderScenario(scenario, "matches");
  await pressButtons(user, [/Marta won/, "Edit"]);

  await pressTwice("Cancel");

  expect(app.getPathname()).toBe(`${scenario.leagueUrl}/match/${scenario.matchIds[0]}`);
});
