import { updatePreferences } from "@/storage/preferences";
import { subscribeToNews } from "@/sync/newsNotifications";

import { createSignedInDevice, createSyncedLeague, type TestDevice } from "./testDevice";
import {
  buildChampionshipFinish,
  buildChampionshipSave,
  buildResults,
} from "../../dev/demo/changeBuilders";

function recordMessages({ services, session }: TestDevice) {
  subscribeToNews(services, session);
  return () => services.pushSender.sentMessages.map(({ message }) => message);
}

/** Marta's `device` logs matches; Diego's `member` is notified. */
async function createLeagueWithListener() {
  const setup = await createSyncedLeague();
  const { device, league } = setup;
  const { member, memberAccount, playerId } = await setup.addMember();
  const results = buildResults([league.playerIds[0]!, playerId]);
  async function syncBoth() {
    await device.sync();
    await member.sync();
  }
  return {
    ...setup,
    member,
    memberAccount,
    results,
    syncBoth,
    getMessages: recordMessages(member),
  };
}

test("a match that someone else logged notifies those who played in it", async () => {
  const { device, league, results, syncBoth, getMessages } = await createLeagueWithListener();
  const matchId = device.logMatch({ results });

  await syncBoth();

  expect(getMessages()).toEqual([
    {
      title: "Friday Crew",
      body: "Your Catan match has been logged. See how your rating moved.",
      url: `/league/${league.leagueId}/match/${matchId}`,
    },
  ]);
});

test("several matches give one notification, in the user's language", async () => {
  const { device, member, results, syncBoth, getMessages } = await createLeagueWithListener();
  updatePreferences(member.services, { language: "es" });
  device.logMatch({ results });
  device.logMatch({ results });

  await syncBoth();

  expect(getMessages()).toMatchObject([{ body: "Se han anotado 2 partidas que jugaste." }]);
});

test("own, imported and other people's matches are not news", async () => {
  const { device, member, results, syncBoth, getMessages } = await createLeagueWithListener();
  member.logMatch({ results });
  device.logMatch({ results, importId: device.services.createId() });
  device.logMatch();

  await syncBoth();

  expect(member.view.records.matches).toHaveLength(3);
  expect(getMessages()).toEqual([]);
});

test("a first pull is not news", async () => {
  const { device, server, league, memberAccount, results } = await createLeagueWithListener();
  device.logMatch({ results });
  await device.sync();
  const newPhone = await createSignedInDevice(server, league, memberAccount);
  const getMessages = recordMessages(newPhone);

  await newPhone.sync();

  expect(newPhone.view.records.matches).toHaveLength(1);
  expect(getMessages()).toEqual([]);
});

test("nothing is sent while notifications are switched off", async () => {
  const { device, member, results, syncBoth, getMessages } = await createLeagueWithListener();
  updatePreferences(member.services, { isNotificationsEnabled: false });
  device.logMatch({ results });

  await syncBoth();

  expect(getMessages()).toEqual([]);
});

test("a conflict notifies the match's logger once", async () => {
  const { device, member, syncBoth, getMessages } = await createLeagueWithListener();
  const matchId = member.logMatch();
  await member.sync();
  await device.sync();
  device.editMatch(matchId, { note: "Marta's" });
  member.editMatch(matchId, { note: "Diego's" });

  await syncBoth();

  expect(getMessages()).toMatchObject([{ body: expect.stringContaining("edited on two phones") }]);
});

test("a finished season notifies the other members", async () => {
  const { device, league, syncBoth, getMessages } = await createLeagueWithListener();
  const getOwnerMessages = recordMessages(device);
  const cup = buildChampionshipSave(league.leagueId, { name: "Cup", rounds: [{ name: "Final" }] });
  const finish = { championshipId: cup.record.id, finalStandings: [], countedMatches: [] };
  device.save(cup, buildChampionshipFinish(league.leagueId, finish));

  await syncBoth();

  expect(getMessages()).toMatchObject([{ body: "Cup has finished. See the final podium." }]);
  expect(getOwnerMessages()).toEqual([]);
});
