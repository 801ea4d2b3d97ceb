import { screen } from "@testing-library/react-native";

import { getButton, pressButtons } from "./matchScreens";
import { buildLeagueScenario, repeatMatch } from "../support/buildLeagueScenario";
import { advanceTime } from "../support/renderApp";
import { renderScenario, selectOption } from "../support/renderScenario";

const HISTORY = [
  { order: ["Marta", "Diego"], scores: [10, 8] },
  { order: ["Tom", "Marta"], game: "Azul" },
];

test("groups matches under the logger's calendar day, newest first", async () => {
  const afterMidnightInMadrid = { playedAt: "2026-06-11T22:30:00.000Z", utcOffsetMin: 120 };
  const scenario = buildLeagueScenario([HISTORY[0], { ...HISTORY[1], ...afterMidnightInMadrid }]);

  await renderScenario(scenario, "matches");

  const headings = screen.getAllByRole("heading", { name: /June/ });
  expect(headings.map(({ props }) => props.children)).toEqual([
    "Friday, June 12",
    "Monday, June 1",
  ]);
  expect(screen.getByText("Marta won · 10 pts")).toBeOnTheScreen();
});

test("filters by game", async () => {
  const { user } = await renderScenario(buildLeagueScenario(HISTORY), "matches");

  await selectOption(user, "Game: All games", "Azul");

  expect(screen.getByText("Tom won")).toBeOnTheScreen();
  expect(screen.queryByText(/Marta won/)).toBeNull();
});

test("offers a way back when a game and a player have no match in common", async () => {
  const { user } = await renderScenario(buildLeagueScenario(HISTORY), "matches");
  await selectOption(user, "Game: All games", "Azul");
  await selectOption(user, "Player: All players", "Diego");

  await pressButtons(user, ["Show all matches"]);

  expect(screen.getByText("2 matches")).toBeOnTheScreen();
});

test("marks matches that wait for a connection", async () => {
  await renderScenario(buildLeagueScenario(HISTORY), "matches", { account: "signedIn" });

  expect(screen.getAllByText("Pending")).toHaveLength(2);
});

test("offers the owner of an empty league the import", async () => {
  await renderScenario(buildLeagueScenario([]), "matches");

  expect(getButton("Import past matches")).toBeOnTheScreen();
});

test("renders only the visible rows of a long history", async () => {
  await renderScenario(buildLeagueScenario(repeatMatch(500, HISTORY[1])), "matches");

  expect(screen.getByText("500 matches")).toBeOnTheScreen();
  expect(screen.getAllByText("Tom won").length).toBeLessThan(50);
});

test("leaves the other rows unrendered when a match is saved", async () => {
  const { user, services } = await renderScenario(buildLeagueScenario(HISTORY), "matches");
  // A host element's props object is replaced whenever its component renders.
  const { props } = screen.getByText("Marta won · 10 pts");

  await pressButtons(user, [
    "Log match",
    /last on Jun 2/,
    "Continue",
    "Marta",
    "Save match",
    "Done",
  ]);
  await advanceTime(services, 0);

  expect(screen.getByText("Marta won")).toBeOnTheScreen();
  expect(screen.getByText("Marta won · 10 pts").props === props).toBe(true);
});
