import { screen } from "@testing-library/react-native";

import { openTool } from "./openTool";
import { buildGuestSave, buildLeagueCreate } from "../../dev/demo/changeBuilders";
import { createFakeServices } from "../fakes/createFakeServices";
import { advanceTime } from "../support/renderApp";

const league = buildLeagueCreate({ name: "Friday Crew" });
const lucia = buildGuestSave(league.leagueId, { name: "Lucía" });
const diego = buildGuestSave(league.leagueId, { name: "Diego" });

/** A random source that always returns 0 reverses the order. */
function openTurnOrder(options = {}) {
  return openTool("Turn order", {
    services: createFakeServices({ getRandomUint32: () => 0 }),
    ...options,
  });
}

async function timeMatch(playerNames, changes = [league, lucia, diego]) {
  const view = await openTurnOrder({ url: "/tools", account: "signedIn", changes });
  await view.addPlayers(...playerNames);
  await view.pressButton("Shuffle");
  await view.pressButton("Start timer");
  view.services.clock.advance(45 * 60_000);
  await advanceTime(view.services, 250);
  await view.pressButton("Pause");
  await view.pressButton("Log match");
  return view;
}

test("reveals the shuffled order", async () => {
  const { addPlayers, pressButton } = await openTurnOrder();
  await addPlayers("Marta", "Diego", "Priya");

  await pressButton("Shuffle");

  const labels = screen.getAllByLabelText(/^\d\w\w: /).map((row) => row.props["aria-label"]);
  expect(labels).toEqual(["1st: Priya", "2nd: Diego", "3rd: Marta"]);
});

test("cannot shuffle a single player", async () => {
  const { addPlayers } = await openTurnOrder();

  await addPlayers("Marta");

  expect(screen.getByRole("button", { name: "Shuffle" })).toBeDisabled();
});

test.each([
  ["   ", "Enter a name."],
  [" lucia ", "That name is already at the table."],
])("refuses the name %j", async (name, expectedError) => {
  const { addPlayers } = await openTurnOrder();

  await addPlayers("Lucía", name);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByText("1 player")).toBeOnTheScreen();
});

test("refuses a thirteenth player", async () => {
  const { addPlayers } = await openTurnOrder();

  await addPlayers(..."ABCDEFGHIJKLM");

  expect(screen.getByText("The table is full at 12 players.")).toBeOnTheScreen();
});

test("adds a player picked from a league", async () => {
  const { user, pressButton } = await openTurnOrder({ account: "local", changes: [league, lucia] });
  await pressButton("Pick from a league");

  await user.press(screen.getByRole("checkbox", { name: "Lucía" }));
  await pressButton("Done");

  expect(screen.getByRole("button", { name: "Remove Lucía" })).toBeOnTheScreen();
});

test("starts the per-turn timer with the first player", async () => {
  const { addPlayers, pressButton } = await openTurnOrder();
  await addPlayers("Marta", "Diego");
  await pressButton("Shuffle");

  await pressButton("Start timer");

  expect(screen.getByText("Diego’s turn")).toBeOnTheScreen();
});

test("opens Log match with the league's players of those names and the duration", async () => {
  const { app } = await timeMatch(["lucia", "Diego"]);

  expect(app.getPathname()).toBe(`/league/${league.leagueId}/log`);
  expect(app.getSearchParams()).toMatchObject({
    playerIds: `${diego.record.id},${lucia.record.id}`,
    durationMin: "45",
  });
});

test("offers to add a name that the league lacks as a guest", async () => {
  await timeMatch(["Noor", "Diego"]);

  expect(screen.getByText("Noor is not in Friday Crew yet.")).toBeOnTheScreen();
});

test.each([
  ["Add and continue", 2],
  ["Continue without adding", 1],
])("%j opens Log match with %d of the two players", async (label, expectedCount) => {
  const { app, pressButton } = await timeMatch(["Noor", "Diego"]);

  await pressButton(label);

  expect(app.getSearchParams().playerIds.split(",")).toHaveLength(expectedCount);
});

test("asks which league when typed names leave it open", async () => {
  const otherLeague = buildLeagueCreate({ name: "Office" });

  await timeMatch(["Lucía", "Diego"], [league, lucia, diego, otherLeague]);

  expect(screen.getByRole("heading", { name: "Which league?" })).toBeOnTheScreen();
});
