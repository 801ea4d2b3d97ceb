import { expect, test } from "@playwright/test";

import { NodeDevice } from "./NodeDevice";
import { createSharedLeague, editNote, getRatings, logMatch, syncAll } from "./sharedLeague";
import { joinLeague, pushChanges } from "../../apps/mobile/dev/demo/apiClient";
import {
  buildChampionshipSave,
  buildChampionshipStart,
  buildLeagueCreate,
  buildMatchSave,
  buildResults,
  buildRoundClose,
} from "../../apps/mobile/dev/demo/changeBuilders";
import { createAccount } from "../support/accounts";
import { API_URL } from "../support/settings";

async function createLeagueOfTwo() {
  const league = await createSharedLeague(API_URL, ["Marta", "Diego"]);
  const [owner, member] = [league.devices[0]!, league.devices[1]!];
  return { ...league, owner, member, ownerAccount: league.accounts[0]! };
}

test("joining an older league brings all of it, across pull pages", async () => {
  const { leagueId, gameId, playerIds, owner, ownerAccount } = await createLeagueOfTwo();
  const newcomer = await createAccount("Priya");
  const device = await NodeDevice.signIn(API_URL, newcomer);
  const results = buildResults(playerIds);
  owner.save(
    leagueId,
    Array.from({ length: 2100 }, () => buildMatchSave(leagueId, { gameId, results })),
  );
  await owner.sync();
  await device.sync();

  await joinLeague(newcomer, { owner: ownerAccount, leagueId });
  await syncAll([device, owner]);

  expect(device.getView(leagueId).records.matches).toHaveLength(2100);
  expect(getRatings(device.getView(leagueId))).toEqual(getRatings(owner.getView(leagueId)));
});

test("a stale note edit does not restore a deleted match", async () => {
  const league = await createLeagueOfTwo();
  const { leagueId, owner, member } = league;
  const matchId = logMatch(member, league);
  await syncAll([member, owner]);
  owner.save(leagueId, [{ type: "match.delete", matchId }]);
  await owner.sync();

  editNote(member, leagueId, matchId, "Close game");
  await member.sync();

  expect(member.getView(leagueId).matchesById.get(matchId)?.deletedAt).toEqual(expect.any(String));
});

test("a stale note edit keeps another phone's uploaded photo", async () => {
  const league = await createLeagueOfTwo();
  const { leagueId, owner, member } = league;
  const matchId = logMatch(member, league);
  await syncAll([member, owner]);
  await owner.addPhoto(leagueId, matchId);
  await owner.sync();
  await expect.poll(() => owner.getView(leagueId).records.photos[0]?.uploadState).toBe("done");

  editNote(member, leagueId, matchId, "Close game");
  await member.sync();

  expect(member.getView(leagueId).records.photos).toMatchObject([
    { matchId, deletedAt: null, storageKey: expect.any(String) },
  ]);
});

test("a removed member keeps an unsynced match, and their other league keeps syncing", async () => {
  const league = await createLeagueOfTwo();
  const { leagueId, member, ownerAccount, playerIds } = league;
  const matchId = logMatch(member, league);
  const otherLeague = buildLeagueCreate({ name: "Office Lunch" });
  member.save(otherLeague.leagueId, [otherLeague]);
  await ownerAccount.client.DELETE("/leagues/{league_id}/members/{player_id}", {
    params: { path: { league_id: leagueId, player_id: playerIds[1]! } },
  });

  await member.sync();

  expect(member.getView(leagueId).readOnlyReason).toBe("removed");
  expect(member.getView(leagueId).records.matches).toMatchObject([{ id: matchId }]);
  expect(member.getView(otherLeague.leagueId).records.league.syncState).toBe("synced");
  expect(member.session.engine.getStatus()).toMatchObject({ phase: "synced", pendingCount: 0 });
});

test("an offline match that reaches a closed round is saved without it, with a warning", async () => {
  const league = await createLeagueOfTwo();
  const { leagueId, member, ownerAccount } = league;
  const cup = buildChampionshipSave(leagueId, { name: "Cup", rounds: [{ name: "Final" }] });
  const [championshipId, roundId] = [cup.record.id, cup.record.rounds[0]!.id];
  await pushChanges(ownerAccount, [cup, buildChampionshipStart(leagueId, championshipId)]);
  await member.sync();
  const matchId = logMatch(member, league, { roundId });
  await pushChanges(ownerAccount, [buildRoundClose(leagueId, { championshipId, roundId })]);

  await member.sync();

  const view = member.getView(leagueId);
  expect(view.matchesById.get(matchId)).toMatchObject({ roundId: null, syncState: "synced" });
  expect(view.warnings).toEqual([{ matchId, code: "round_closed" }]);
});

test("correcting the oldest match pushes one record and pulls one", async () => {
  const league = await createLeagueOfTwo();
  const { leagueId, owner, member } = league;
  const [oldestId] = Array.from({ length: 20 }, () => logMatch(owner, league));
  await syncAll([owner, member]);
  const pulledRecords: unknown[] = [];
  member.sendRequest = async (request) => {
    const response = await fetch(request);
    pulledRecords.push(...Object.values((await response.clone().json()).records).flat());
    return response;
  };

  editNote(owner, leagueId, oldestId!, "Corrected");
  const pushedCount = owner.getView(leagueId).pendingCount;
  await syncAll([owner, member]);

  expect(pushedCount).toBe(1);
  expect(pulledRecords).toMatchObject([{ id: oldestId, note: "Corrected" }]);
});

test("a league deleted between its push and its first pull leaves the device", async () => {
  const account = await createAccount("Marta");
  const device = await NodeDevice.signIn(API_URL, account);
  const creation = buildLeagueCreate({ name: "Friday Crew" });
  device.save(creation.leagueId, [creation]);
  device.sendRequest = async (request) => {
    if (request.url.includes("/sync/pull")) {
      const path = { league_id: creation.leagueId };
      await account.client.DELETE("/leagues/{league_id}", { params: { path } });
    }
    return fetch(request);
  };

  await device.sync();

  expect(device.session.store.getLeagues()).toEqual([]);
});
