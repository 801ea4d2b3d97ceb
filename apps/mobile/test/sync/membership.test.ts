import { createSyncedLeague } from "./testDevice";

async function createLeagueWithMember() {
  const setup = await createSyncedLeague();
  const { member, memberAccount } = await setup.addMember();
  const { leagueId } = setup.league;
  return {
    ...setup,
    member,
    removeMember: () => setup.server.removeMember(leagueId, memberAccount.user),
    rejoin: () => setup.server.addMember(leagueId, memberAccount.user),
    getLeagueKeys: () =>
      member.session.storage.getAllKeys().filter((key) => key.includes(leagueId)),
  };
}

test("a league with nothing unsynced leaves the phone of a removed member", async () => {
  const { member, removeMember, getLeagueKeys } = await createLeagueWithMember();
  removeMember();

  await member.sync();

  expect(member.view).toBeUndefined();
  expect(getLeagueKeys()).toEqual([]);
});

test("a league's downloaded photos leave the phone with it", async () => {
  const { device, member, removeMember } = await createLeagueWithMember();
  await device.addPhoto(device.logMatch());
  await device.sync();
  await new Promise((resolve) => device.engine.once("status", resolve));
  await member.sync();
  await member.session.media.download(`/media/${member.view.records.photos[0]!.storageKey}`);
  removeMember();

  await member.sync();

  expect(member.services.files.contents.size).toBe(0);
});

test("a league with an unsynced match stays, read-only, with that match in its records", async () => {
  const { member, removeMember } = await createLeagueWithMember();
  const matchId = member.logMatch();
  removeMember();

  await member.sync();

  expect(member.view.readOnlyReason).toBe("removed");
  expect(member.view.records.matches).toMatchObject([{ id: matchId }]);
  expect(() => member.logMatch()).toThrow("read-only");
});

test("rejoining sends the match that was kept", async () => {
  const { member, removeMember, rejoin, getServerMatches } = await createLeagueWithMember();
  const matchId = member.logMatch();
  removeMember();
  await member.sync();

  rejoin();
  await member.sync();

  expect(member.view.readOnlyReason).toBeNull();
  expect(getServerMatches()).toMatchObject([{ id: matchId }]);
});

test("discarding a read-only league erases it at once, offline too", async () => {
  const { member, league, removeMember, getLeagueKeys } = await createLeagueWithMember();
  member.logMatch();
  removeMember();
  await member.sync();

  member.manager.discardLeague(league.leagueId);

  expect(member.view).toBeUndefined();
  expect(getLeagueKeys()).toEqual([]);
});

test("leaving and rejoining between two pulls brings the whole league back", async () => {
  const { device, member, league, removeMember, rejoin } = await createLeagueWithMember();
  device.logMatch();
  await device.sync();
  await member.sync();
  removeMember();
  member.manager.discardLeague(league.leagueId);

  rejoin();
  await member.sync();

  expect(member.view.records.matches).toHaveLength(1);
});
