import { getRating } from "@palmares/core";

import { createLocalLeague, createSyncedLeague } from "./testDevice";

test("a match logged, edited and deleted offline is still pending after a restart", async () => {
  const { device } = await createSyncedLeague();
  const matchId = device.logMatch();
  device.editMatch(matchId, { note: "Close game" });
  device.save({ type: "match.delete", matchId });

  device.restart();

  expect(device.view.pendingCount).toBe(3);
  expect(device.getMatch(matchId)).toMatchObject({
    note: "Close game",
    deletedAt: expect.any(String),
    syncState: "pending",
  });
});

test("a pending match counts in the ratings", async () => {
  const { device, league } = await createSyncedLeague();

  device.logMatch();

  expect(league.playerIds.map((id) => getRating(device.view.replay, id))).toEqual([1016, 984]);
});

test("an action with several changes is one storage write", async () => {
  const { device, league } = await createSyncedLeague();
  const set = jest.spyOn(device.session.storage, "set");

  device.save(league.buildMatch(), league.buildMatch());

  expect(set).toHaveBeenCalledTimes(1);
});

test("an edit is based on the pending change before it", async () => {
  const { device } = await createSyncedLeague();
  const matchId = device.logMatch();

  device.editMatch(matchId, { note: "Close game" });

  const [creation, edit] = device.view.unsyncedChanges.map(({ change }) => change);
  expect(edit!.baseChangeId).toBe(creation!.changeId);
});

test("a failed write throws and changes nothing", async () => {
  const { device } = await createSyncedLeague();
  const viewBefore = device.view;
  const repairStorage = device.failWritesAfter(0);

  expect(() => device.logMatch()).toThrow("Storage is full");

  expect(device.view).toBe(viewBefore);
  repairStorage();
  device.restart();
  expect(device.view.records.matches).toEqual([]);
});

test("saving a match keeps the identity of every other record", async () => {
  const { device } = await createSyncedLeague();
  device.logMatch();
  await device.sync();
  device.logMatch();
  const before = device.view;

  device.logMatch();

  const { records, playersById, gamesById } = device.view;
  expect(records.matches[0]).toBe(before.records.matches[0]);
  expect(records.matches[1]).toBe(before.records.matches[1]);
  expect(records.players).toBe(before.records.players);
  expect(playersById).toBe(before.playersById);
  expect(gamesById).toBe(before.gamesById);
});

test("a sync with nothing new keeps the view and writes nothing", async () => {
  const { device } = await createSyncedLeague();
  const viewBefore = device.view;
  const set = jest.spyOn(device.session.storage, "set");

  await device.sync();

  expect(device.view).toBe(viewBefore);
  expect(set).not.toHaveBeenCalled();
});

test("local-only mode keeps no outbox", () => {
  const { device } = createLocalLeague();

  const matchId = device.logMatch();

  expect(device.session.storage.getAllKeys().filter((key) => key.includes("outbox"))).toEqual([]);
  device.restart();
  expect(device.getMatch(matchId).syncState).toBe("local");
});

test.each([1, 2])("a local-only save survives a storage failure after write %i", (writeCount) => {
  const { device } = createLocalLeague();
  const repairStorage = device.failWritesAfter(writeCount);
  const matchId = device.logMatch();
  repairStorage();

  device.restart();

  expect(device.view.records.matches).toMatchObject([{ id: matchId, syncState: "local" }]);
});

test("a view does not find a match that was saved after it", async () => {
  const { device } = await createSyncedLeague();
  const { matchesById } = device.view;

  const matchId = device.logMatch();
  await device.sync();

  expect(matchesById.has(matchId)).toBe(false);
});
