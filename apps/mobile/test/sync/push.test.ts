import { createRecordSet } from "@/sync/confirmRecords";
import { selectBatch } from "@/sync/push";

import {
  createErrorResponse,
  createSyncedLeague,
  interceptNextRequest,
  loseResponse,
} from "./testDevice";

test("a pushed match becomes synced and leaves the outbox", async () => {
  const { device, getServerMatches } = await createSyncedLeague();
  const matchId = device.logMatch();

  await device.sync();

  expect(getServerMatches()).toMatchObject([{ id: matchId }]);
  expect(device.getMatch(matchId).syncState).toBe("synced");
  expect(device.engine.getStatus()).toMatchObject({ phase: "synced", pendingCount: 0 });
});

test("an edit made during a push stays pending", async () => {
  const { device, server } = await createSyncedLeague();
  const matchId = device.logMatch();
  interceptNextRequest(server, async (send) => {
    const response = await send();
    device.editMatch(matchId, { note: "Edited meanwhile" });
    server.isOffline = true;
    return response;
  });

  await device.sync();

  expect(device.getMatch(matchId)).toMatchObject({
    note: "Edited meanwhile",
    syncState: "pending",
  });
  expect(device.view.pendingCount).toBe(1);
});

test("a retried push never brings back an older version", async () => {
  const { device, server, addMember } = await createSyncedLeague();
  const { member } = await addMember();
  const matchId = member.logMatch({ note: "First" });
  interceptNextRequest(server, loseResponse);
  await member.sync();
  await device.sync();
  device.editMatch(matchId, { note: "Second" });
  await device.sync();

  await member.sync();

  expect(member.view.records.matches).toMatchObject([{ note: "Second", syncState: "synced" }]);
});

test("the later of two concurrent edits wins, and the match is marked on both phones", async () => {
  const { device, addMember } = await createSyncedLeague();
  const { member } = await addMember();
  const matchId = member.logMatch();
  await member.sync();
  await device.sync();
  member.editMatch(matchId, { note: "Earlier" });
  device.services.clock.advance(1000);
  device.editMatch(matchId, { note: "Later" });

  for (const phone of [device, member, device]) await phone.sync();

  for (const phone of [device, member]) {
    expect(phone.getMatch(matchId)).toMatchObject({ note: "Later", syncState: "conflict" });
  }
});

test("a batch holds at most 200 changes", async () => {
  const { device, league } = await createSyncedLeague();
  device.save(...Array.from({ length: 450 }, () => league.buildMatch()));

  const batch = selectBatch(device.session.store.openLeague(league.leagueId));

  expect(batch).toHaveLength(200);
});

test("a batch stays under 2 MB", async () => {
  const { device, league } = await createSyncedLeague();
  const note = "勝".repeat(20_000);
  device.save(...Array.from({ length: 50 }, () => league.buildMatch({ note })));

  const changes = selectBatch(device.session.store.openLeague(league.leagueId));

  expect(changes.length).toBeGreaterThan(1);
  expect(Buffer.byteLength(JSON.stringify({ changes }))).toBeLessThan(2_000_000);
});

test("a change that makes the whole request fail is rejected alone", async () => {
  const { device, server, getServerMatches } = await createSyncedLeague();
  const [firstId, badId, lastId] = ["a", "too large", "b"].map((note) => device.logMatch({ note }));
  const { fetch } = server;
  server.fetch = async (request) =>
    (await (request as Request).clone().text()).includes("too large")
      ? createErrorResponse(413, "body_too_large")
      : fetch(request);

  await device.sync();

  expect(getServerMatches()).toMatchObject([{ id: firstId }, { id: lastId }]);
  expect(device.view.unsyncedChanges).toMatchObject([
    { change: { record: { id: badId } }, rejectionCode: "body_too_large" },
  ]);
});

test("a push answered with no result for its change fails and is not repeated at once", async () => {
  const { device, server } = await createSyncedLeague();
  device.logMatch();
  const records = createRecordSet();
  server.fetch = jest.fn(async () => new Response(JSON.stringify({ results: [], records })));

  await device.sync();

  expect(server.fetch).toHaveBeenCalledTimes(1);
  expect(device.engine.getStatus()).toMatchObject({ phase: "error", pendingCount: 1 });
});
