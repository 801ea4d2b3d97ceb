import { fireEvent, screen } from "@testing-library/react-native";

import { buildGuestSave, buildLeagueCreate } from "../../dev/demo/changeBuilders";
import { renderApp } from "../support/renderApp";

const creation = buildLeagueCreate({ name: "Friday Crew" });
const changes = [creation, buildGuestSave(creation.leagueId, { name: "Lucía" })];

function renderMembers() {
  return renderApp({ account: "local", changes, url: `/league/${creation.leagueId}/members` });
}

async function typeGuestName(user, name) {
  await user.press(screen.getByRole("button", { name: "Add guest" }));
  fireEvent.changeText(screen.getByLabelText("Name"), name);
}

test("an added guest is listed", async () => {
  const { user } = await renderMembers();

  await typeGuestName(user, "  Tom ");
  await user.press(screen.getByRole("button", { name: "Add" }));

  expect(await screen.findByText("Tom")).toBeOnTheScreen();
});

test("a name that differs only in case, accents and outer spaces offers the existing player", async () => {
  const { user } = await renderMembers();

  await typeGuestName(user, " LUCIA ");

  expect(screen.getByText(/Lucía already plays in this league/)).toBeOnTheScreen();
});

test("a second person with the same name can still be added", async () => {
  const { user } = await renderMembers();

  await typeGuestName(user, "Lucía");
  await user.press(screen.getByRole("button", { name: "No, add another" }));

  expect(await screen.findByText("Guests · 2")).toBeOnTheScreen();
});

test("a guest name of 41 characters is refused", async () => {
  const { user } = await renderMembers();

  await typeGuestName(user, "a".repeat(41));
  await user.press(screen.getByRole("button", { name: "Add" }));

  expect(await screen.findByText("Use at most 40 characters.")).toBeOnTheScreen();
});

test("the owner renames a guest", async () => {
  const { user } = await renderMembers();
  await user.press(screen.getByText("Lucía"));
  await user.press(screen.getByRole("button", { name: "Rename" }));

  fireEvent.changeText(await screen.findByLabelText("Name"), "Lu");
  await user.press(screen.getByRole("button", { name: "Save" }));

  expect(await screen.findByText("Lu")).toBeOnTheScreen();
});

test("the owner archives a guest", async () => {
  const { user } = await renderMembers();
  await user.press(screen.getByText("Lucía"));

  await user.press(screen.getByText("Archive"));

  expect(screen.getByText("Archived · 1")).toBeOnTheScreen();
});
