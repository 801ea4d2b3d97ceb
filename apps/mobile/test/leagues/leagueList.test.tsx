import { act, screen } from "@testing-library/react-native";

import {
  buildGameSave,
  buildGuestSave,
  buildLeagueCreate,
  buildMatchSave,
  buildResults,
} from "../../dev/demo/changeBuilders";
import { renderApp, TEST_SESSION } from "../support/renderApp";
import { renderDevice } from "../sync/renderDevice";
import { createLocalLeague } from "../sync/testDevice";

const creation = buildLeagueCreate({ name: "Friday Crew" });
const tom = buildGuestSave(creation.leagueId, { name: "Tom" });
const azul = buildGameSave(creation.leagueId, { name: "Azul" });
const match = buildMatchSave(creation.leagueId, {
  gameId: azul.record.id,
  playedAt: "2026-06-11T19:00:00.000Z",
  results: buildResults([tom.record.id, creation.ownerPlayer.id]),
});
const changes = [creation, tom, azul, match];

test("a card shows the member count and the last match date", async () => {
  await renderApp({ account: "signedIn", changes });

  expect(screen.getByText("1 member · played yesterday")).toBeOnTheScreen();
});

test("a card updates the last match date when the app returns on a later day", async () => {
  const { services } = await renderApp({ account: "local", changes });
  services.clock.advance(24 * 60 * 60 * 1000);

  await act(async () => services.lifecycle.emit(true));

  expect(screen.queryByText(/played yesterday/)).toBeNull();
  expect(screen.getByText(/1 member · .*Jun/)).toBeOnTheScreen();
});

test("a card shows the leader's margin", async () => {
  await renderApp({ account: "signedIn", changes });

  expect(screen.getByText("Tom leads by 32")).toBeOnTheScreen();
});

test("a card shows the user's own rank and rating", async () => {
  await renderApp({ account: "signedIn", changes });

  expect(screen.getByLabelText("You are 2nd with 984")).toBeOnTheScreen();
});

test("local-only mode offers no second league", async () => {
  await renderApp({ account: "local", changes });

  expect(screen.queryByRole("button", { name: "Create" })).toBeNull();
});

test("local-only mode offers no invitation", async () => {
  await renderApp({ account: "local", changes, url: `/league/${creation.leagueId}/members` });

  expect(screen.queryByRole("button", { name: "Invite friends" })).toBeNull();
});

test("an account that has never reached the server is not told that it has no leagues", async () => {
  await renderApp({ account: "signedIn" });

  expect(await screen.findByText("Your leagues have not arrived yet")).toBeOnTheScreen();
});

test("a link to an unknown league explains itself", async () => {
  await renderApp({ account: "local", url: `/league/${creation.leagueId}/members` });

  expect(screen.getByText("This league is not on this phone")).toBeOnTheScreen();
});

test("the offer to move a local-only league replaces the empty list", async () => {
  const { device } = createLocalLeague();
  await device.manager.signIn(TEST_SESSION);

  await renderDevice(device, "/leagues");

  expect(screen.getByRole("button", { name: "Move into my account" })).toBeOnTheScreen();
  expect(screen.queryByText(/Create your first league|have not arrived yet/)).toBeNull();
});
