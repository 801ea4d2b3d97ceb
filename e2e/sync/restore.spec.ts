import { expect, test } from "@playwright/test";

import { replayLeague } from "@palmares/core";

import { RestorableServer } from "./RestorableServer";
import { createSharedLeague, editNote, getRatings, logMatch, syncAll } from "./sharedLeague";
import { pullLeague } from "../../apps/mobile/dev/demo/apiClient";
import {
  buildGameSave,
  buildGuestSave,
  buildLeagueCreate,
  buildResults,
} from "../../apps/mobile/dev/demo/changeBuilders";

const server = new RestorableServer();

test.describe.configure({ mode: "serial" });
test.beforeAll(() => server.start());
test.afterAll(() => server.stop());

test("devices that are ahead of a restored server converge, each sending its own lost matches", async () => {
  const league = await createSharedLeague(server.url, ["Marta", "Diego", "Priya"]);
  const { leagueId, devices, accounts, playerIds } = league;
  const [marta, diego] = [devices[0]!, devices[1]!];
  const backedUpId = logMatch(marta, league);
  await syncAll(devices);
  server.createBackup();
  const guest = buildGuestSave(leagueId, { name: "Tom" });
  const game = buildGameSave(leagueId, { name: "Azul" });
  marta.save(leagueId, [guest, game]);
  await syncAll(devices);
  const withGuest = {
    gameId: game.record.id,
    results: buildResults([guest.record.id, ...playerIds]),
  };
  const lostIds = devices.map((device) => logMatch(device, league, withGuest));
  await syncAll(devices);
  const pendingId = logMatch(diego, league, withGuest);
  editNote(diego, leagueId, lostIds[1]!, "Edited while the server was down");

  server.restoreBackup();
  await syncAll([...devices].reverse());

  const stored = await pullLeague(accounts[0]!, leagueId);
  const loggerIds = Object.fromEntries(stored.matches.map(({ id, loggedBy }) => [id, loggedBy]));
  expect(loggerIds).toEqual({
    [backedUpId]: accounts[0]!.user.id,
    [pendingId]: accounts[1]!.user.id,
    ...Object.fromEntries(lostIds.map((id, index) => [id, accounts[index]!.user.id])),
  });
  expect(stored.matches.find(({ id }) => id === lostIds[1])).toMatchObject({
    note: "Edited while the server was down",
    hasConflict: false,
  });
  for (const device of devices) {
    expect(device.getView(leagueId).unsyncedChanges).toEqual([]);
    expect(getRatings(device.getView(leagueId))).toEqual(
      getRatings({ replay: replayLeague(stored) }),
    );
  }
});

test("a crash at any write while recovering from a restore loses no match", async () => {
  const league = await createSharedLeague(server.url, ["Marta", "Diego"]);
  const { leagueId, accounts } = league;
  const device = league.devices[0]!;
  server.createBackup();
  const lostIds = Array.from({ length: 30 }, () => logMatch(device, league));
  await device.sync();
  server.restoreBackup();

  for (let writeCount = 0; writeCount < 12; writeCount++) {
    device.remainingWriteCount = writeCount;
    await device.sync();
    device.restart();
  }
  await device.sync();

  const stored = await pullLeague(accounts[0]!, leagueId);
  expect(stored.matches.map(({ id }) => id).sort()).toEqual(lostIds.sort());
  expect(device.getView(leagueId).records.matches).toHaveLength(30);
});

test("a league that the restored server lacks stays on the device, read-only", async () => {
  const device = (await createSharedLeague(server.url, ["Marta"])).devices[0]!;
  server.createBackup();
  const lostLeague = buildLeagueCreate({ name: "Office Lunch" });
  device.save(lostLeague.leagueId, [lostLeague]);
  await device.sync();

  server.restoreBackup();
  await device.sync();

  expect(device.getView(lostLeague.leagueId).readOnlyReason).toBe("unknown");
});
