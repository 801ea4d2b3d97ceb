import { screen } from "@testing-library/react-native";

import { renderDevice } from "./renderDevice";
import { createErrorResponse, createLocalLeague, createSyncedLeague } from "./testDevice";
import { advanceTime } from "../support/renderApp";

const getButton = (name: string | RegExp) => screen.getAllByRole("button", { name }).at(-1)!;

async function createRejectedMatch() {
  const setup = await createSyncedLeague();
  setup.server.getRejectionCode = () => "duplicate_player";
  const matchId = setup.device.logMatch();
  await setup.device.sync();
  return { ...setup, matchId };
}

test("the league list's indicator opens the sync screen", async () => {
  const { device } = await createSyncedLeague();
  const { user } = await renderDevice(device, "/leagues");

  await user.press(await screen.findByRole("button", { name: "Sync: Synced" }));

  expect(screen.getByText("Everything on this phone is in your account.")).toBeOnTheScreen();
});

test("offline, a league says how many matches wait and that ratings are provisional", async () => {
  const { device, server } = await createSyncedLeague();
  device.logMatch();
  server.isOffline = true;

  await renderDevice(device, "matches");

  expect(
    await screen.findByText("Offline. 1 match is saved on this phone. Ratings are provisional."),
  ).toBeOnTheScreen();
});

test("a local-only league shows no sync notice", async () => {
  const { device } = createLocalLeague();
  device.logMatch();

  await renderDevice(device, "matches");

  expect(screen.getByText("Catan")).toBeOnTheScreen();
  expect(screen.queryByText(/provisional/)).not.toBeOnTheScreen();
});

test("waiting changes are listed in the user's language", async () => {
  const { device, server } = await createSyncedLeague();
  await device.addPhoto(device.logMatch());
  server.isOffline = true;

  await renderDevice(device, "/sync", "es");

  expect(await screen.findByText("Sin conexión")).toBeOnTheScreen();
  expect(screen.getByText("Catan, 5 jun")).toBeOnTheScreen();
  expect(screen.getByText("Foto de Catan, 5 jun")).toBeOnTheScreen();
});

test("a long queue lists its first changes and counts the rest", async () => {
  const { device, server, league } = await createSyncedLeague();
  device.save(...Array.from({ length: 1500 }, () => league.buildMatch()));
  server.isOffline = true;

  await renderDevice(device, "/sync");

  expect(screen.getByText("and 1,480 more")).toBeOnTheScreen();
});

test("a refused match leads from the league to its reason and on to the editor", async () => {
  const { device, league, matchId } = await createRejectedMatch();
  const { app, user } = await renderDevice(device, "standings");

  await user.press(getButton("Review"));
  expect(screen.getByText("The same person appears twice in this match.")).toBeOnTheScreen();
  await user.press(getButton("Fix"));

  expect(app.getPathnameWithParams()).toContain(
    `/league/${league.leagueId}/log?matchId=${matchId}`,
  );
});

test("a refused change is discarded only after a confirmation", async () => {
  const { device } = await createRejectedMatch();
  const { user } = await renderDevice(device, "/sync");

  await user.press(getButton("Discard"));
  expect(screen.getByText(/“Catan, Jun 5” is only on this phone/)).toBeOnTheScreen();
  await user.press(getButton("Discard"));

  expect(await screen.findByRole("heading", { name: "Synced" })).toBeOnTheScreen();
});

test("Try again sends a refused change again", async () => {
  const { device, server, getServerMatches } = await createRejectedMatch();
  const { user, services } = await renderDevice(device, "/sync");
  server.getRejectionCode = () => null;

  await user.press(getButton("Try again"));
  await advanceTime(services, 0);

  expect(getServerMatches()).toHaveLength(1);
});

test("a photo that the server refuses is shown, and leads to its match", async () => {
  const { device, server, league } = await createSyncedLeague();
  const matchId = device.logMatch();
  await device.addPhoto(matchId);
  const { fetch } = server;
  server.fetch = async (request) =>
    (request as Request).url.endsWith("/media")
      ? createErrorResponse(422, "invalid_image")
      : fetch(request);
  const { app, user } = await renderDevice(device, "/sync");
  expect(await screen.findByText("Photo not sent")).toBeOnTheScreen();

  await user.press(screen.getByText("Friday Crew · Upload failed"));

  expect(app.getPathname()).toBe(`/league/${league.leagueId}/match/${matchId}`);
});

test("a removed member can take the read-only league off the phone", async () => {
  const { server, league, addMember } = await createSyncedLeague();
  const { member, memberAccount } = await addMember();
  member.logMatch();
  server.removeMember(league.leagueId, memberAccount.user);
  const { user } = await renderDevice(member, "standings");

  await user.press(await screen.findByRole("button", { name: "Export or remove" }));
  await user.press(getButton("Remove"));
  await user.press(getButton("Remove"));

  expect(await screen.findByText("Create your first league")).toBeOnTheScreen();
});

test("a logger is told once that a match was saved without its round", async () => {
  const { device, league } = await createSyncedLeague();
  const matchId = device.logMatch();
  const warnings = [{ matchId, code: "round_closed" } as const];
  device.session.store.openLeague(league.leagueId).updateState({ warnings });
  const { user } = await renderDevice(device, "standings");
  const message = "Your Catan match was saved without its round. That round is closed.";
  expect(screen.getByText(message)).toBeOnTheScreen();

  await user.press(getButton("Got it"));

  expect(screen.queryByText(message)).not.toBeOnTheScreen();
});
