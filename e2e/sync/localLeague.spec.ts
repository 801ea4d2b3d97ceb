import { expect, test } from "@playwright/test";

import { buildFinishPayload } from "@palmares/core";

import { NodeDevice } from "./NodeDevice";
import { editNote, getRatings, logMatch } from "./sharedLeague";
import { pullLeague } from "../../apps/mobile/dev/demo/apiClient";
import {
  buildChampionshipFinish,
  buildChampionshipSave,
  buildChampionshipStart,
  buildGameSave,
  buildGuestSave,
  buildLeagueCreate,
  buildRoundClose,
} from "../../apps/mobile/dev/demo/changeBuilders";
import { createAccount } from "../support/accounts";
import { API_URL } from "../support/settings";

/** A finished season with an edited, an unrated and a deleted match, a photo and an archived guest. */
async function playLocalSeason(device: NodeDevice): Promise<string> {
  const league = buildLeagueCreate({ name: "Familia" });
  const { leagueId } = league;
  const guest = buildGuestSave(leagueId, { name: "Tom" });
  const game = buildGameSave(leagueId, { name: "Azul" });
  const cup = buildChampionshipSave(leagueId, {
    name: "Cup",
    rounds: [{ name: "A" }, { name: "B" }],
  });
  const championshipId = cup.record.id;
  const [firstRoundId, secondRoundId] = cup.record.rounds.map(({ id }) => id) as [string, string];
  const table = {
    leagueId,
    gameId: game.record.id,
    playerIds: [league.ownerPlayer.id, guest.record.id],
  };
  device.manager.startLocalMode();
  device.save(leagueId, [
    league,
    guest,
    game,
    cup,
    buildChampionshipStart(leagueId, championshipId),
  ]);

  const matchId = logMatch(device, table, { roundId: firstRoundId });
  await device.addPhoto(leagueId, matchId);
  device.save(leagueId, [buildRoundClose(leagueId, { championshipId, roundId: firstRoundId })]);
  editNote(device, leagueId, matchId, "Edited after the round closed");
  logMatch(device, table, { roundId: secondRoundId, isRated: false });
  const deletedId = logMatch(device, table, { roundId: secondRoundId });
  device.save(leagueId, [{ type: "match.delete", matchId: deletedId }]);

  const { replay, records } = device.getView(leagueId);
  device.save(leagueId, [
    buildChampionshipFinish(leagueId, buildFinishPayload(replay, records.championships[0]!)),
    { type: "player.archive", playerId: guest.record.id },
  ]);
  return leagueId;
}

test("a whole local-only season moves into an account", async () => {
  const device = new NodeDevice(API_URL);
  const leagueId = await playLocalSeason(device);
  const local = device.getView(leagueId);
  const account = await createAccount("Lucía");
  await device.manager.signIn(account);

  device.manager.moveLocalLeague();
  await device.sync();

  await expect.poll(() => device.session.engine.getStatus().pendingCount).toBe(0);
  const stored = await pullLeague(account, leagueId);
  const { id, rounds, finalStandings, finishedAt } = local.records.championships[0]!;
  expect(stored.championships).toMatchObject([
    { id, status: "finished", rounds, finalStandings, finishedAt },
  ]);
  expect(stored.photos).toMatchObject([
    { id: local.records.photos[0]!.id, storageKey: expect.any(String) },
  ]);
  const moved = device.getView(leagueId);
  expect(moved.unsyncedChanges).toEqual([]);
  expect(moved.currentPlayer).toMatchObject({ id: local.currentPlayer!.id, name: "Lucía" });
  expect(getRatings(moved)).toEqual(getRatings(local));
});
