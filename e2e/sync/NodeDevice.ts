import { randomInt, randomUUID } from "node:crypto";
import { openAsBlob } from "node:fs";
import path from "node:path";

import type { KeyValueStorage } from "@/services/types";
import { AccountManager } from "@/sync/AccountManager";
import type { ChangeInput } from "@/sync/changes";
import type { SyncServices } from "@/sync/services";
import type { Session } from "@/sync/Session";
import type { LeagueView } from "@/sync/viewTypes";
import type { VerifyResponse } from "@palmares/api-schema";

import {
  createFakeFileStore,
  createFakeStorage,
  createFakeTokenStore,
} from "../../apps/mobile/test/fakes/fakeStorage";
import { ROOT_DIRECTORY } from "../support/settings";

export class SimulatedCrash extends Error {}

/** The bytes of every photo. */
const PHOTO_FILE = path.join(ROOT_DIRECTORY, "apps/mobile/assets/icon.png");
const NO_EVENTS = { subscribe: () => () => undefined };

/** The app's accounts, storage and sync under Node. It syncs only when a test calls `sync`. */
export class NodeDevice {
  manager: AccountManager;
  clockOffsetMs = 0;
  /** The process dies at the storage write after this many. */
  remainingWriteCount = Infinity;
  sendRequest: (request: Request) => Promise<Response> = (request) => fetch(request);
  private readonly storageByScope = new Map<string, KeyValueStorage>();
  private readonly services: SyncServices;

  constructor(apiUrl: string) {
    this.services = {
      config: { apiUrl, publicUrl: apiUrl, version: "1.0.0" },
      openStorage: (scope) => this.openStorage(scope),
      tokenStore: createFakeTokenStore(),
      fetch: (request) => this.sendRequest(request as Request),
      openSocket: () => {
        throw new Error("NodeDevice never starts its engine, so it opens no socket");
      },
      network: NO_EVENTS,
      lifecycle: NO_EVENTS,
      getTime: () => Date.now() + this.clockOffsetMs,
      createId: randomUUID,
      getRandomUint32: () => randomInt(2 ** 32),
      files: { ...createFakeFileStore(), getBlob: () => openAsBlob(PHOTO_FILE) },
    };
    this.manager = new AccountManager(this.services);
  }

  static async signIn(apiUrl: string, { token, user }: VerifyResponse): Promise<NodeDevice> {
    const device = new NodeDevice(apiUrl);
    await device.manager.signIn({ token, user });
    return device;
  }

  get session(): Session {
    return this.manager.getSession();
  }

  get hasCrashed(): boolean {
    return this.remainingWriteCount < 0;
  }

  /** Drops everything in memory and starts again from storage. */
  restart(): void {
    this.session.engine.close();
    this.remainingWriteCount = Infinity;
    this.manager = new AccountManager(this.services);
  }

  save(leagueId: string, changes: readonly ChangeInput[]): void {
    this.session.saveChanges(leagueId, changes);
  }

  addPhoto(leagueId: string, matchId: string): Promise<void> {
    return this.session.addPhotos(leagueId, matchId, [
      { uri: PHOTO_FILE, width: 1024, height: 1024 },
    ]);
  }

  sync(): Promise<void> {
    return this.session.engine.syncNow();
  }

  getView(leagueId: string): LeagueView {
    const view = this.session.store.getView(leagueId);
    if (!view) throw new Error(`League ${leagueId} is not on the device`);
    return view;
  }

  private openStorage(scope: string): KeyValueStorage {
    const storage = this.storageByScope.get(scope) ?? createFakeStorage();
    this.storageByScope.set(scope, storage);
    const runWrite = (write: () => void): void => {
      this.remainingWriteCount -= 1;
      if (this.hasCrashed) throw new SimulatedCrash();
      write();
    };
    return {
      ...storage,
      set: (key, value) => runWrite(() => storage.set(key, value)),
      remove: (key) => runWrite(() => storage.remove(key)),
      clearAll: () => runWrite(() => storage.clearAll()),
    };
  }
}
