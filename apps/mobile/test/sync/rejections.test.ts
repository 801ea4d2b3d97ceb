import { getRating } from "@palmares/core";

import { buildTestLeague, createSyncedLeague, PLAYED_AT } from "./testDevice";
import { buildGuestSave, buildResults } from "../../dev/demo/changeBuilders";

const FUTURE = { playedAt: "2999-01-01T00:00:00.000Z" };

async function createRejectedMatchWithPhoto() {
  const setup = await createSyncedLeague();
  const matchId = setup.device.logMatch(FUTURE);
  await setup.device.addPhoto(matchId);
  await setup.device.sync();
  return { ...setup, matchId };
}

async function createMatchWithRejectedGuest() {
  const setup = await createSyncedLeague();
  const { device, league, server } = setup;
  const guest = buildGuestSave(league.leagueId, { name: "Sam" });
  server.getRejectionCode = ({ type }) => (type === "player.save" ? "player_limit" : null);
  device.save(guest);
  const matchId = device.logMatch({
    results: buildResults([guest.record.id, league.playerIds[0]!]),
  });
  await device.sync();
  return { ...setup, matchId };
}

test("of three queued matches the rejected one is kept with its reason and the others sync", async () => {
  const { device, getServerMatches } = await createSyncedLeague();
  const ids = [device.logMatch(), device.logMatch(FUTURE), device.logMatch()];

  await device.sync();
  device.restart();

  expect(getServerMatches()).toMatchObject([{ id: ids[0] }, { id: ids[2] }]);
  expect(device.view.unsyncedChanges).toMatchObject([
    { change: { record: { id: ids[1] } }, state: "rejected", rejectionCode: "future_date" },
  ]);
});

test("a rejected match can be opened but counts in no rating", async () => {
  const { device, league, matchId } = await createRejectedMatchWithPhoto();

  expect(device.getMatch(matchId).syncState).toBe("rejected");
  expect(getRating(device.view.replay, league.playerIds[0]!)).toBe(1000);
});

test("a rejected change is not pushed again by itself", async () => {
  const { device, server } = await createRejectedMatchWithPhoto();
  const receivedCount = server.receivedChanges.length;

  await device.sync();

  expect(server.receivedChanges).toHaveLength(receivedCount);
});

test("saving a rejected match again replaces it and sends its photo", async () => {
  const { device, server, league, matchId } = await createRejectedMatchWithPhoto();

  device.editMatch(matchId, { playedAt: PLAYED_AT });
  await device.sync();

  expect(device.view.unsyncedChanges).toEqual([]);
  expect(server.getRecords(league.leagueId)).toMatchObject({
    matches: [{ id: matchId, playedAt: PLAYED_AT }],
    photos: [{ matchId }],
  });
});

test("a fix interrupted before the rejected change is removed still ends with an empty outbox", async () => {
  const { device, matchId } = await createRejectedMatchWithPhoto();
  const repairStorage = device.failWritesAfter(1);
  device.editMatch(matchId, { playedAt: PLAYED_AT });
  repairStorage();

  device.restart();
  await device.sync();

  expect(device.view.unsyncedChanges).toEqual([]);
  expect(device.getMatch(matchId)).toMatchObject({ playedAt: PLAYED_AT, syncState: "synced" });
});

test("a correction queued before the rejection arrived replaces the rejected save", async () => {
  const { device, server, league } = await createSyncedLeague();
  const matchId = device.logMatch(FUTURE);
  await device.addPhoto(matchId);
  device.editMatch(matchId, { playedAt: PLAYED_AT });

  await device.sync();

  expect(device.view.unsyncedChanges).toEqual([]);
  expect(server.getRecords(league.leagueId).photos).toMatchObject([{ matchId }]);
});

test("fixing a rejected edit is not a conflict", async () => {
  const { device } = await createSyncedLeague();
  const matchId = device.logMatch();
  device.editMatch(matchId, FUTURE);
  await device.sync();
  const { lastChangeId: baseChangeId, ...record } = device.getMatch(matchId);

  device.save({ type: "match.save", baseChangeId, record: { ...record, playedAt: PLAYED_AT } });
  await device.sync();

  expect(device.getMatch(matchId).syncState).toBe("synced");
});

test("discarding a rejected match discards its photo and the photo's file", async () => {
  const { device, league } = await createRejectedMatchWithPhoto();

  device.session.store.discardChange(
    league.leagueId,
    device.view.unsyncedChanges[0]!.change.changeId,
  );

  expect(device.view).toMatchObject({ unsyncedChanges: [], rejectedMatches: [] });
  expect(device.services.files.contents.size).toBe(0);
});

test("deleting a rejected match leaves nothing to push", async () => {
  const { device, matchId } = await createRejectedMatchWithPhoto();

  device.save({ type: "match.delete", matchId });

  expect(device.view).toMatchObject({ unsyncedChanges: [], rejectedMatches: [] });
});

test("a match waits for its rejected guest, and both sync on a retry", async () => {
  const { device, server, matchId, getServerMatches } = await createMatchWithRejectedGuest();
  const statesBefore = device.view.unsyncedChanges.map(({ state }) => state);
  server.getRejectionCode = () => null;

  await device.engine.retry();

  expect(statesBefore).toEqual(["rejected", "blocked"]);
  expect(getServerMatches()).toMatchObject([{ id: matchId }]);
});

test("discarding a rejected guest keeps the match that needs them", async () => {
  const { device, league, matchId } = await createMatchWithRejectedGuest();

  device.session.store.discardChange(
    league.leagueId,
    device.view.unsyncedChanges[0]!.change.changeId,
  );
  await device.sync();

  expect(device.view.rejectedMatches).toMatchObject([{ id: matchId }]);
});

test("discarding a rejected new league leaves none of its changes behind", async () => {
  const { device, server } = await createSyncedLeague();
  const { leagueId, changes } = buildTestLeague("Office Lunch");
  const { store, storage } = device.session;
  server.getRejectionCode = () => "invalid_record";
  store.saveChanges(leagueId, changes);
  await device.sync();

  store.discardChange(leagueId, store.getView(leagueId)!.unsyncedChanges[0]!.change.changeId);
  await device.sync();

  expect(storage.getAllKeys().filter((key) => key.includes(leagueId))).toEqual([]);
});
