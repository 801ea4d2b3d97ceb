import { createLocalLeague } from "./testDevice";
import { InMemorySyncServer } from "../../dev/inMemorySyncServer";

async function signInWithLocalLeague() {
  const { device, league } = createLocalLeague();
  const matchId = device.logMatch();
  await device.addPhoto(matchId);
  const server = new InMemorySyncServer();
  device.services.fetch = server.fetch;
  const account = server.createAccount("Marta");
  await device.manager.signIn(account);
  const getLocalLeagueName = () => device.manager.state.getState().localLeagueName;
  return { device, league, server, account, matchId, getLocalLeagueName };
}

test("after sign-in the local league waits outside the account", async () => {
  const { device, getLocalLeagueName } = await signInWithLocalLeague();

  expect(getLocalLeagueName()).toBe("Friday Crew");
  expect(device.view).toBeUndefined();
});

test("moving keeps the ids and photos, and makes the owner's player the user's", async () => {
  const { device, league, account, matchId } = await signInWithLocalLeague();

  device.manager.moveLocalLeague();

  expect(device.view.currentPlayer).toMatchObject({ id: league.playerIds[0] });
  expect(device.view.records).toMatchObject({
    league: { ownerId: account.user.id },
    matches: [{ id: matchId, loggedBy: account.user.id }],
    photos: [{ matchId, uploadState: "queued", localUri: expect.any(String) }],
  });
});

test("moving erases the local copy", async () => {
  const { device, getLocalLeagueName } = await signInWithLocalLeague();

  device.manager.moveLocalLeague();
  device.restart();

  expect(getLocalLeagueName()).toBeNull();
});

test.each([1, 2, 3])("a move that crashed after write %i ends at the next start", async (count) => {
  const { device, league, server, matchId, getLocalLeagueName } = await signInWithLocalLeague();
  const repairStorage = device.failWritesAfter(count);
  expect(device.manager.moveLocalLeague).toThrow("Storage is full");
  repairStorage();

  device.restart();
  const { pendingCount } = device.view;
  await device.sync();

  expect(pendingCount).toBe(5);
  expect(server.getRecords(league.leagueId).matches).toMatchObject([{ id: matchId }]);
  expect(getLocalLeagueName()).toBeNull();
});

test("the app still starts when an interrupted move cannot be finished", async () => {
  const { device, getLocalLeagueName } = await signInWithLocalLeague();
  device.failWritesAfter(1);
  expect(device.manager.moveLocalLeague).toThrow("Storage is full");

  device.restart();

  expect(getLocalLeagueName()).toBe("Friday Crew");
});
