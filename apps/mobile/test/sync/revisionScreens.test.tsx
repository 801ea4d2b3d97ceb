import { screen } from "@testing-library/react-native";

import { renderDevice } from "./renderDevice";
import { createLocalLeague, createSyncedLeague } from "./testDevice";
import { advanceTime } from "../support/renderApp";

const getButton = (name: string) => screen.getByRole("button", { name });

/** Diego logged the match. Marta, the owner, edited its note after he did. */
async function createConflict() {
  const setup = await createSyncedLeague();
  const { device } = setup;
  const { member } = await setup.addMember();
  const matchId = member.logMatch();
  await member.sync();
  await device.sync();
  member.editMatch(matchId, { note: "Diego's note" });
  device.services.clock.advance(1000);
  device.editMatch(matchId, { note: "Marta's note" });
  await member.sync();
  await device.sync();
  return { ...setup, member, matchId };
}

describe("the conflict banner", () => {
  test.each([
    ["Use the other", "Diego's note"],
    ["Keep this one", "Marta's note"],
  ])("%s leaves %s and ends the conflict", async (action, note) => {
    const { member, matchId, getServerMatches } = await createConflict();
    const { user, services } = await renderDevice(member, `match/${matchId}`);
    expect(await screen.findByText("Note: Diego's note")).toBeOnTheScreen();

    await user.press(getButton(action));
    await advanceTime(services, 0);

    expect(getServerMatches()).toMatchObject([{ note, hasConflict: false }]);
    expect(screen.queryByText("Edited on two phones")).not.toBeOnTheScreen();
  });

  test("offline it says that the other version needs a connection", async () => {
    const { device, server, matchId } = await createConflict();
    server.isOffline = true;

    await renderDevice(device, `match/${matchId}`);

    expect(await screen.findByText(/Connect to the internet to see/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Use the other" })).not.toBeOnTheScreen();
  });

  test("a member who cannot edit the match gets no choice", async () => {
    const { addMember, matchId } = await createConflict();
    const { member } = await addMember("Priya");

    await renderDevice(member, `match/${matchId}`);

    expect(await screen.findByText("Note: Diego's note")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Keep this one" })).not.toBeOnTheScreen();
  });
});

describe("the audit", () => {
  async function createSwappedResult() {
    const setup = await createSyncedLeague();
    const { device } = setup;
    const matchId = device.logMatch();
    const { results } = device.getMatch(matchId);
    device.editMatch(matchId, {
      results: results.map((result) => ({ ...result, position: 3 - result.position })),
    });
    await device.sync();
    return { ...setup, results };
  }

  test("shows a member who changed what, with no restore", async () => {
    const { member } = await (await createSwappedResult()).addMember();

    await renderDevice(member, "audit");

    expect(await screen.findByText(/^Marta edited it · Jun 12/)).toBeOnTheScreen();
    expect(screen.getByText("Result: 1st Tom · 2nd Marta")).toBeOnTheScreen();
    expect(screen.getByText("was: 1st Marta · 2nd Tom")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Restore/ })).not.toBeOnTheScreen();
  });

  test("the owner restores the version before an edit", async () => {
    const { device, results, getServerMatches } = await createSwappedResult();
    const { user, services } = await renderDevice(device, "audit");

    await user.press(await screen.findByRole("button", { name: "Restore earlier version" }));
    await user.press(getButton("Restore"));
    await advanceTime(services, 0);

    expect(getServerMatches()).toMatchObject([{ results, hasConflict: false }]);
  });

  test("the owner restores a deleted match, and the restore is listed", async () => {
    const { device } = await createSyncedLeague();
    device.save({ type: "match.delete", matchId: device.logMatch() });
    await device.sync();
    const { user } = await renderDevice(device, "audit");

    await user.press(await screen.findByRole("button", { name: "Restore match" }));
    await user.press(getButton("Restore"));

    expect(await screen.findByText(/^Marta restored it/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Restore match" })).not.toBeOnTheScreen();
  });

  test("after a failed load, Try again loads it", async () => {
    const { device, server } = await createSyncedLeague();
    server.isOffline = true;
    const { user } = await renderDevice(device, "audit");
    const retryButton = await screen.findByRole("button", { name: "Try again" });
    server.isOffline = false;

    await user.press(retryButton);

    expect(await screen.findByText("No changes")).toBeOnTheScreen();
  });

  test("a local-only league explains that it has none", async () => {
    await renderDevice(createLocalLeague().device, "audit");

    expect(screen.getByText("For shared leagues")).toBeOnTheScreen();
  });
});
