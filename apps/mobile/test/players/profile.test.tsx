import { fireEvent, screen } from "@testing-library/react-native";

import {
  buildLeagueScenario,
  repeatMatch,
  type ScenarioMatch,
} from "../support/buildLeagueScenario";
import { renderScenario } from "../support/renderScenario";

const WIN = { order: ["Marta", "Diego"] };
const LOSS = { order: ["Diego", "Marta"], game: "Azul" };

async function renderProfile(matches: ScenarioMatch[], options = {}) {
  const scenario = buildLeagueScenario(matches);
  return {
    scenario,
    ...(await renderScenario(scenario, `player/${scenario.playerIds.Marta}`, options)),
  };
}

test("the profile gives the win rate, the streaks and the favourite game", async () => {
  await renderProfile([WIN, WIN, LOSS, WIN]);

  expect(screen.getByLabelText("Win rate: 75%")).toBeVisible();
  expect(screen.getByLabelText("Best streak: 2")).toBeVisible();
  expect(screen.getByLabelText("Current streak: 1")).toBeVisible();
  expect(screen.getByRole("button", { name: "Favourite game: Catan, 3 played" })).toBeVisible();
});

test("both charts have a text equivalent", async () => {
  await renderProfile([WIN, LOSS]);

  const name = "Rating curve: from 1000 to 999 over 2 matches, with a peak of 1016";
  expect(screen.getByRole("adjustable", { name })).toBeVisible();
  expect(screen.getByLabelText("2nd: 1 match")).toBeVisible();
});

test("stepping back along the curve selects the earlier match", async () => {
  const { app, user, scenario } = await renderProfile([WIN, LOSS]);

  fireEvent(screen.getByRole("adjustable"), "accessibilityAction", {
    nativeEvent: { actionName: "decrement" },
  });
  await user.press(screen.getByRole("button", { name: /^Open this match: .* 1st · Catan$/ }));

  expect(app.getPathname()).toBe(`${scenario.leagueUrl}/match/${scenario.matchIds[0]}`);
});

test("a locked badge explains itself and shows its progress", async () => {
  const { user } = await renderProfile(repeatMatch(3, WIN));

  await user.press(screen.getByRole("button", { name: "Five in a row, locked, 3 of 5" }));

  expect(screen.getByText("Win five rated matches in a row.")).toBeOnTheScreen();
});

test("an earned badge leads to the match that earned it", async () => {
  const { app, user, scenario } = await renderProfile(repeatMatch(6, WIN));

  await user.press(screen.getByRole("button", { name: "Five in a row, earned" }));
  await user.press(screen.getByRole("button", { name: "See the match" }));

  expect(app.getPathname()).toBe(`${scenario.leagueUrl}/match/${scenario.matchIds[4]}`);
});

test("the table by game shows five games until more are requested", async () => {
  const { user } = await renderProfile(
    ["Ra", "B", "C", "D", "E", "F"].map((game) => ({ ...WIN, game })),
  );
  expect(screen.getAllByText("1 played · 1 win")).toHaveLength(5);

  await user.press(screen.getByRole("button", { name: "Show more" }));

  expect(screen.getAllByText("1 played · 1 win")).toHaveLength(6);
});

test("a player with no rated match gets an explanation in place of the charts", async () => {
  await renderProfile([{ ...WIN, isRated: false }]);

  expect(screen.getByRole("heading", { name: "No rated matches yet" })).toBeVisible();
  expect(screen.queryByRole("adjustable")).toBeNull();
});

test("ratings are labelled provisional while a shared league is offline", async () => {
  await renderProfile([WIN], { account: "signedIn" });

  expect(screen.getByText(/Ratings are provisional/)).toBeVisible();
});

test("an unknown player id shows the not-found screen", async () => {
  await renderScenario(buildLeagueScenario([]), "player/unknown");

  expect(screen.getByRole("heading", { name: "Nothing here" })).toBeVisible();
});
