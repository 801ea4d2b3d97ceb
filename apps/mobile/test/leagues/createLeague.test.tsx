import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildLeagueCreate } from "../../dev/demo/changeBuilders";
import { advanceTime, renderApp } from "../support/renderApp";

async function openForm(leagueName, account = "signedIn") {
  const context = await renderApp({ account });
  await context.user.press(screen.getByRole("button", { name: "Create" }));
  fireEvent.changeText(screen.getByLabelText("League name"), leagueName);
  return context;
}

test.each([
  ["one letter", " F "],
  ["one emoji", "🎲"],
  ["41 letters", "a".repeat(41)],
])("a name of %s is refused", async (_title, leagueName) => {
  const { user } = await openForm(leagueName);

  await user.press(screen.getByRole("button", { name: "Create league" }));

  expect(await screen.findByText("Use 2 to 40 characters.")).toBeOnTheScreen();
});

test("a league created offline waits for its join code", async () => {
  const { user } = await openForm("Friday Crew");

  await user.press(screen.getByRole("button", { name: "Create league" }));

  expect(await screen.findByText("The code is on its way")).toBeOnTheScreen();
});

test("a double tap creates one league", async () => {
  const { services } = await openForm("Friday Crew");
  const button = screen.getByRole("button", { name: "Create league" });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(services, 0);

  act(() => router.dismissTo("/leagues"));
  expect(screen.getAllByText("Friday Crew")).toHaveLength(1);
});

test("local-only mode asks for the owner's name", async () => {
  const { user } = await openForm("Friday Crew", "local");

  await user.press(screen.getByRole("button", { name: "Create league" }));

  expect(await screen.findByText("Enter a name.")).toBeOnTheScreen();
});

test("going back from a half-filled form asks first", async () => {
  const { app } = await openForm("Friday Crew");

  act(() => router.back());

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  expect(app.getPathname()).toBe("/create-league");
});

test("discarding a half-filled form leaves it", async () => {
  const { app, user } = await openForm("Friday Crew");
  await user.press(screen.getByRole("button", { name: "Cancel" }));

  await user.press(screen.getByRole("button", { name: "Discard" }));

  expect(app.getPathname()).toBe("/leagues");
});

test("a link to the form creates no second league in local-only mode", async () => {
  const changes = [buildLeagueCreate({ name: "Friday Crew" })];

  const { app } = await renderApp({ account: "local", changes, url: "/create-league" });

  expect(app.getPathname()).toBe("/leagues");
});
