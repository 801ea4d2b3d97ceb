import { fireEvent, screen } from "@testing-library/react-native";

import { buildLeagueCreate } from "../../dev/demo/changeBuilders";
import { renderApp } from "../support/renderApp";

const creation = buildLeagueCreate({ name: "Friday Crew" });
const options = { changes: [creation], url: `/league/${creation.leagueId}/manage` };

test("the owner renames the league", async () => {
  const { user } = await renderApp({ ...options, account: "local" });
  await user.press(screen.getByRole("button", { name: "Edit league" }));

  fireEvent.changeText(screen.getByLabelText("League name"), "Sunday Crew");
  await user.press(screen.getByRole("button", { name: "Save" }));

  expect(await screen.findByRole("button", { name: "Sunday Crew" })).toBeOnTheScreen();
});

test("a local-only league is removed without a connection", async () => {
  const { user } = await renderApp({ ...options, account: "local" });

  await user.press(screen.getByRole("button", { name: "Remove from this phone" }));
  await user.press(screen.getByLabelText("Remove from this phone"));

  expect(await screen.findByText("Create your first league")).toBeOnTheScreen();
});

test("deleting a shared league while offline asks for a connection", async () => {
  const { user } = await renderApp({ ...options, account: "signedIn" });

  await user.press(screen.getByRole("button", { name: "Delete league" }));
  await user.press(screen.getByLabelText("Delete league"));

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
});
