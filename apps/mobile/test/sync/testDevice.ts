import type { VerifyResponse } from "@palmares/api-schema";

import { getMatchFields } from "@/sync";
import { AccountManager } from "@/sync/AccountManager";

import {
  buildGameSave,
  buildGuestSave,
  buildLeagueCreate,
  buildMatchSave,
  buildResults,
  type MatchInput,
} from "../../dev/demo/changeBuilders";
import { InMemorySyncServer } from "../../dev/inMemorySyncServer";
import { createFakeServices, type FakeServices } from "../fakes/createFakeServices";

export const PLAYED_AT = "2026-06-05T19:00:00.000Z";
const PICKED_IMAGE = { uri: "file:///cache/photo.jpg", width: 2048, height: 1536 };

/** The changes that create a league with the owner "Marta", the guest "Tom" and the game "Catan". */
export function buildTestLeague(name = "Friday Crew") {
  const league = buildLeagueCreate({ name });
  league.ownerPlayer.name = "Marta";
  const { leagueId } = league;
  const guest = buildGuestSave(leagueId, { name: "Tom" });
  const game = buildGameSave(leagueId, { name: "Catan" });
  const playerIds = [league.ownerPlayer.id, guest.record.id];
  const buildMatch = (fields: Partial<MatchInput> = {}) =>
    buildMatchSave(leagueId, {
      gameId: game.record.id,
      playedAt: PLAYED_AT,
      results: buildResults(playerIds),
      ...fields,
    });
  return { leagueId, playerIds, buildMatch, changes: [league, guest, game] };
}

export type TestLeague = ReturnType<typeof buildTestLeague>;

/** One phone's accounts and sync for one league, with no screen. Its engine is not started. */
export class TestDevice {
  manager: AccountManager;

  constructor(
    readonly league: TestLeague,
    readonly services: FakeServices = createFakeServices(),
  ) {
    this.manager = new AccountManager(services);
  }

  get session() {
    return this.manager.getSession();
  }

  get engine() {
    return this.session.engine;
  }

  get account() {
    return this.manager.state.getState().account;
  }

  get view() {
    return this.session.store.getView(this.league.leagueId)!;
  }

  restart() {
    this.engine.close();
    this.manager = new AccountManager(this.services);
  }

  save(...changes) {
    this.session.saveChanges(this.league.leagueId, changes);
  }

  logMatch(fields: Partial<MatchInput> = {}) {
    const match = this.league.buildMatch(fields);
    this.save(match);
    return match.record.id;
  }

  editMatch(matchId: string, fields: object) {
    const record = { ...getMatchFields(this.getMatch(matchId)), ...fields };
    this.save({ type: "match.save", record });
  }

  addPhoto(matchId: string) {
    return this.session.addPhotos(this.league.leagueId, matchId, [PICKED_IMAGE]);
  }

  getMatch(matchId: string) {
    return this.view.matchesById.get(matchId)!;
  }

  sync() {
    return this.engine.syncNow();
  }

  /** Makes every write to `storage` throw after `writeCount` more. Returns the undo function. */
  failWritesAfter(writeCount: number, storages = [...this.services.storages.values()]) {
    let remainingCount = writeCount;
    const originals = storages.map((storage) => ({ ...storage }));
    storages.forEach((storage, index) => {
      for (const method of ["set", "remove", "clearAll"]) {
        storage[method] = (...parameters) => {
          if (remainingCount-- <= 0) throw new Error("Storage is full");
          originals[index]![method](...parameters);
        };
      }
    });
    return () => storages.forEach((storage, index) => Object.assign(storage, originals[index]));
  }
}

export async function createSignedInDevice(
  server: InMemorySyncServer,
  league: TestLeague,
  account: VerifyResponse,
) {
  const services = createFakeServices({ fetch: (...parameters) => server.fetch(...parameters) });
  const device = new TestDevice(league, services);
  await device.manager.signIn(account);
  return device;
}

/** Marta's device, with a synced league that she owns. */
export async function createSyncedLeague() {
  const server = new InMemorySyncServer();
  const league = buildTestLeague();
  const account = server.createAccount("Marta");
  const device = await createSignedInDevice(server, league, account);
  device.save(...league.changes);
  await device.sync();

  async function addMember(name = "Diego") {
    const memberAccount = server.createAccount(name);
    const playerId = server.addMember(league.leagueId, memberAccount.user);
    const member = await createSignedInDevice(server, league, memberAccount);
    await member.sync();
    await device.sync();
    return { member, memberAccount, playerId };
  }

  const getServerMatches = () => server.getRecords(league.leagueId).matches;
  return { server, league, account, device, addMember, getServerMatches };
}

export function createLocalLeague() {
  const league = buildTestLeague();
  const device = new TestDevice(league);
  device.manager.startLocalMode();
  device.save(...league.changes);
  return { league, device };
}

/** Runs `intercept` in place of the server's next answer. `send` reaches the real server. */
export function interceptNextRequest(
  server: InMemorySyncServer,
  intercept: (send: () => Promise<Response>) => Promise<Response>,
) {
  const { fetch } = server;
  server.fetch = (request) => {
    server.fetch = fetch;
    return intercept(() => fetch(request));
  };
}

export async function loseResponse(send: () => Promise<Response>): Promise<Response> {
  await send();
  throw new TypeError("Network request failed");
}

export function createErrorResponse(status: number, code: string) {
  return new Response(JSON.stringify({ code, message: code }), { status });
}
