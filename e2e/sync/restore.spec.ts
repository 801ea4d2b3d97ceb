import { expect, test } from "@playwright/test";

import { buildFinishPayload, replayLeague } from "@palmares/core";

import { NodeDevice } from "./NodeDevice";
import { RestorableServer } from "./RestorableServer";
import { createSharedLeague, editNote, getRatings, logMatch, syncAll } from "./sharedLeague";
import { joinLeague, pullLeague, signIn } from "../../apps/mobile/dev/demo/apiClient";
import {
  buildChampionshipFinish,
  buildChampionshipSave,
  buildChampionshipStart,
  buildGameSave,
  buildGuestSave,
  buildLeagueCreate,
  buildResults,
  buildRoundClose,
} from "../../apps/mobile/dev/demo/changeBuilders";
import { createEmail } from "../support/accounts";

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
  await server.createBackup();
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

  await server.restoreBackup();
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
  await server.createBackup();
  const lostIds = Array.from({ length: 30 }, () => logMatch(device, league));
  await device.sync();
  await server.restoreBackup();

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
  await server.createBackup();
  const lostLeague = buildLeagueCreate({ name: "Office Lunch" });
  device.save(lostLeague.leagueId, [lostLeague]);
  await device.sync();

  await server.restoreBackup();
  await device.sync();

  expect(device.getView(lostLeague.leagueId).readOnlyReason).toBe("unknown");
});

/** Diego's match, which the backup holds. */
async function createBackedUpMatch() {
  const league = await createSharedLeague(server.url, ["Marta", "Diego"]);
  const [owner, member] = [league.devices[0]!, league.devices[1]!];
  const matchId = logMatch(member, league);
  await syncAll([member, owner]);
  await server.createBackup();
  const readMatch = async () =>
    (await pullLeague(league.accounts[0]!, league.leagueId)).matches[0]!;
  return { leagueId: league.leagueId, owner, member, matchId, readMatch };
}

test("an edit made since the backup is sent again, with no conflict", async () => {
  const { leagueId, owner, member, matchId, readMatch } = await createBackedUpMatch();
  editNote(member, leagueId, matchId, "Corrected");
  await syncAll([member, owner]);

  await server.restoreBackup();
  await syncAll([member, owner]);

  expect(await readMatch()).toMatchObject({ note: "Corrected", hasConflict: false });
});

test("a deletion made since the backup is sent again", async () => {
  const { leagueId, member, matchId, readMatch } = await createBackedUpMatch();
  member.save(leagueId, [{ type: "match.delete", matchId }]);
  await member.sync();

  await server.restoreBackup();
  await member.sync();

  expect((await readMatch()).deletedAt).toEqual(expect.any(String));
});

test("recovery does not undo a deletion that was pending during the restore", async () => {
  const { leagueId, member, matchId, readMatch } = await createBackedUpMatch();
  for (const note of ["First", "Second", "Third"]) {
    editNote(member, leagueId, matchId, note);
    await member.sync();
  }
  member.save(leagueId, [{ type: "match.delete", matchId }]);

  await server.restoreBackup();
  await member.sync();

  expect(await readMatch()).toMatchObject({ note: "Third", deletedAt: expect.any(String) });
});

/** A finished season with a match of each member, all of it lost in a restore. */
async function createLostSeason() {
  const league = await createSharedLeague(server.url, ["Marta", "Diego"]);
  const { leagueId, devices } = league;
  const [owner, member] = [devices[0]!, devices[1]!];
  await server.createBackup();
  const cup = buildChampionshipSave(leagueId, { name: "Cup", rounds: [{ name: "Final" }] });
  const [championshipId, roundId] = [cup.record.id, cup.record.rounds[0]!.id];
  owner.save(leagueId, [cup, buildChampionshipStart(leagueId, championshipId)]);
  await syncAll(devices);
  for (const device of devices) logMatch(device, league, { roundId });
  await syncAll(devices);
  owner.save(leagueId, [buildRoundClose(leagueId, { championshipId, roundId })]);
  const { replay, records } = owner.getView(leagueId);
  const finish = buildFinishPayload(replay, records.championships[0]!);
  owner.save(leagueId, [buildChampionshipFinish(leagueId, finish)]);
  await syncAll(devices);
  await server.restoreBackup();
  const expectedRecords = {
    championships: [{ status: "finished", finalStandings: finish.finalStandings }],
    matches: [{ roundId }, { roundId }],
  };
  const readRecords = () => pullLeague(league.accounts[0]!, leagueId);
  return { owner, member, expectedRecords, readRecords };
}

test("a lost season returns whole when its owner syncs last", async () => {
  const { owner, member, expectedRecords, readRecords } = await createLostSeason();

  await member.sync();
  await owner.sync();

  expect(await readRecords()).toMatchObject(expectedRecords);
});

test("a lost season returns whole when its owner syncs first and then tries again", async () => {
  const { owner, member, expectedRecords, readRecords } = await createLostSeason();

  await owner.sync();
  await member.sync();
  await owner.session.engine.retry();

  expect(await readRecords()).toMatchObject(expectedRecords);
});

test("a member whose account was lost signs in, rejoins and sends their matches again", async () => {
  const league = await createSharedLeague(server.url, ["Marta"]);
  const { leagueId } = league;
  const owner = league.accounts[0]!;
  await server.createBackup();
  const profile = { email: createEmail("Diego"), displayName: "Diego" };
  const lostAccount = await signIn(server.url, profile);
  const { playerId } = await joinLeague(lostAccount, { owner, leagueId });
  const device = await NodeDevice.signIn(server.url, lostAccount);
  await device.sync();
  const matchId = logMatch(device, { ...league, playerIds: [...league.playerIds, playerId] });
  await device.sync();
  await server.restoreBackup();

  const newAccount = await signIn(server.url, profile);
  await device.manager.signIn(newAccount);
  await device.sync();
  await joinLeague(newAccount, { owner, leagueId });
  await device.sync();

  expect((await pullLeague(owner, leagueId)).matches).toMatchObject([{ id: matchId }]);
});
