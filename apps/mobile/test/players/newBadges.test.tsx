import { screen } from "@testing-library/react-native";

import { buildLeagueScenario, repeatMatch } from "../support/buildLeagueScenario";
import { advanceTime } from "../support/renderApp";
import { renderScenario } from "../support/renderScenario";

const scenario = buildLeagueScenario(repeatMatch(2, { order: ["Marta", "Diego"] }));

test("a badge earned by several players is announced once, with their names", async () => {
  await renderScenario(scenario, `saved/${scenario.matchIds[0]}`);

  expect(screen.getByLabelText("New badge: First match, Marta and Diego")).toBeOnTheScreen();
});

test("a new badge plays one haptic", async () => {
  const { services } = await renderScenario(scenario, `saved/${scenario.matchIds[0]}`);

  await advanceTime(services, 2000);

  expect(services.haptics.playedPatterns.filter((pattern) => pattern === "impact")).toHaveLength(1);
});

test("a match that earned nothing announces nothing", async () => {
  await renderScenario(scenario, `saved/${scenario.matchIds[1]}`);

  expect(screen.getByRole("button", { name: "Done" })).toBeOnTheScreen();
  expect(screen.queryByText("New badge")).toBeNull();
});
