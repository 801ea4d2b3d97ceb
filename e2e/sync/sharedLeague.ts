import { getMatchFields } from "@/sync/recordFields";
import type { LeagueView } from "@/sync/viewTypes";
import { getStandings } from "@palmares/core";

import { NodeDevice } from "./NodeDevice";
import {
  type ApiSession,
  joinLeague,
  pushChanges,
  signIn,
} from "../../apps/mobile/dev/demo/apiClient";
import {
  buildGameSave,
  buildLeagueCreate,
  buildMatchSave,
  buildResults,
  type MatchInput,
} from "../../apps/mobile/dev/demo/changeBuilders";
import { createEmail } from "../support/accounts";

export interface SharedLeague {
  leagueId: string;
  gameId: string;
  /** The owner comes first in each of these three lists. */
  accounts: ApiSession[];
  devices: NodeDevice[];
  playerIds: string[];
}

/** A league with one game and a member for each of `names`, each on a synced device. */
export async function createSharedLeague(apiUrl: string, names: string[]): Promise<SharedLeague> {
  const accounts: ApiSession[] = [];
  for (const displayName of names) {
    accounts.push(await signIn(apiUrl, { email: createEmail(displayName), displayName }));
  }
  const [owner, ...members] = accounts as [ApiSession, ...ApiSession[]];
  const league = buildLeagueCreate({ name: "Friday Crew" });
  const { leagueId } = league;
  const game = buildGameSave(leagueId, { name: "Catan" });
  await pushChanges(owner, [league, game]);
  const playerIds = [league.ownerPlayer.id];
  for (const member of members) {
    playerIds.push((await joinLeague(member, { owner, leagueId })).playerId);
  }
  const devices = await Promise.all(accounts.map((account) => NodeDevice.signIn(apiUrl, account)));
  await Promise.all(devices.map((device) => device.sync()));
  return { leagueId, gameId: game.record.id, accounts, devices, playerIds };
}

/** Saves a match that the league's first player wins, and returns its id. */
export function logMatch(
  device: NodeDevice,
  { leagueId, gameId, playerIds }: Pick<SharedLeague, "leagueId" | "gameId" | "playerIds">,
  fields: Partial<MatchInput> = {},
): string {
  const match = buildMatchSave(leagueId, { gameId, results: buildResults(playerIds), ...fields });
  device.save(leagueId, [match]);
  return match.record.id;
}

export function editNote(
  device: NodeDevice,
  leagueId: string,
  matchId: string,
  note: string,
): void {
  const match = device.getView(leagueId).matchesById.get(matchId);
  if (!match) throw new Error(`Match ${matchId} is not on the device`);
  device.save(leagueId, [{ type: "match.save", record: { ...getMatchFields(match), note } }]);
}

/** Two rounds: the second brings each device what later devices pushed in the first. */
export async function syncAll(devices: readonly NodeDevice[]): Promise<void> {
  for (const device of [...devices, ...devices.slice(0, -1)]) await device.sync();
}

export function getRatings(view: Pick<LeagueView, "replay">): [string, number, number][] {
  return getStandings(view.replay).map((row) => [row.player.id, row.rating, row.matchesPlayed]);
}
