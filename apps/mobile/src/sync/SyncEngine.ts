import type { PullResponse } from "@palmares/api-schema";
import { EventEmitter } from "eventemitter3";

import { type ApiClient, type Credentials, unwrapResponse } from "@/api/client";
import type { Unsubscribe } from "@/services/types";

import { Backoff } from "./Backoff";
import { LiveConnection } from "./LiveConnection";
import { findNews, type News } from "./news";
import { applyPull, getHeldLeagueIds, type PullContext, readCursor } from "./pull";
import { applyPushResponse, selectBatch, sendBatch } from "./push";
import type { SyncServices } from "./services";
import { countUnsynced, getFailurePhase, type SyncStatus } from "./syncStatus";
import { UploadQueue } from "./uploads";

interface SyncEngineOptions extends PullContext {
  services: SyncServices;
  api: ApiClient;
  credentials: Credentials;
  /** False with no valid session: the engine then only reports status. */
  isEnabled: boolean;
}

/** Pushes, pulls and uploads for one account. A push and a pull never overlap. */
export class SyncEngine extends EventEmitter<{ status: [SyncStatus]; news: [News] }> {
  private status: SyncStatus;
  private readonly backoff: Backoff;
  private readonly uploads: UploadQueue;
  private readonly connection: LiveConnection;
  private readonly unsubscribeFromViews: Unsubscribe;
  private subscriptions: Unsubscribe[] = [];
  private isStarted = false;
  private isClosed = false;
  private isUploading = false;
  private currentRun: Promise<void> = Promise.resolve();
  private nextRun: Promise<void> | null = null;
  /** The pages of an unfinished pull, kept so that a retry continues after them. */
  private pages: PullResponse[] = [];

  constructor(private readonly options: SyncEngineOptions) {
    super();
    const { services, store, api, credentials, storage, isEnabled } = options;
    this.backoff = new Backoff(() => services.getRandomUint32());
    this.uploads = new UploadQueue({ api, store, services });
    this.connection = new LiveConnection(services, credentials, {
      onLeagueChanged: () => void this.syncNow(),
      onLiveChange: (isLive) => this.updateStatus({ isLive }),
      // The pull tells an outage from a network that blocks WebSockets, where it serves as polling.
      onFailure: () => this.requestSync(),
    });
    this.status = {
      phase: isEnabled ? "syncing" : "synced",
      isLive: false,
      hasPulled: !isEnabled || readCursor(storage) !== undefined,
      ...countUnsynced(store.views.getState()),
    };
    this.unsubscribeFromViews = store.views.subscribe((views) =>
      this.updateStatus(countUnsynced(views)),
    );
  }

  getStatus(): SyncStatus {
    return this.status;
  }

  /** Syncs now, and from then on by itself: after a save, an event, a reconnect or a failure. */
  start(): void {
    if (!this.options.isEnabled || this.isStarted || this.isClosed) return;
    this.isStarted = true;
    const { network, lifecycle } = this.options.services;
    this.subscriptions = [
      network.subscribe((isConnected) => {
        this.connection.disconnect();
        if (isConnected) this.resume();
        else this.updateStatus({ phase: "offline" });
      }),
      lifecycle.subscribe((isForeground) => {
        if (isForeground) this.resume();
        else this.connection.disconnect();
      }),
    ];
    this.resume();
  }

  stop(): void {
    this.isStarted = false;
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    this.backoff.reset();
    this.uploads.resetBackoff();
    this.connection.disconnect();
  }

  /** Stops permanently. A response that arrives later is not stored. */
  close(): void {
    this.isClosed = true;
    this.unsubscribeFromViews();
    this.stop();
  }

  /** Syncs, unless a retry is already scheduled. */
  requestSync(): void {
    if (this.isStarted && !this.backoff.isWaiting) void this.syncNow();
  }

  /**
   * Resolves when a push and pull that began after this call have ended. It never rejects: the
   * status holds the outcome. Photos upload afterwards.
   */
  syncNow(): Promise<void> {
    if (!this.options.isEnabled) return Promise.resolve();
    this.nextRun ??= this.currentRun.then(() => {
      this.nextRun = null;
      this.currentRun = this.run();
      return this.currentRun;
    });
    return this.nextRun;
  }

  /** Sends rejected changes and failed photos again. */
  retry(): Promise<void> {
    const { store } = this.options;
    for (const { leagueId } of store.getLeagues()) store.retryRejected(leagueId);
    this.uploads.reset();
    return this.syncNow();
  }

  private resume(): void {
    this.backoff.reset();
    this.uploads.resetBackoff();
    this.connection.connect();
    void this.syncNow();
  }

  private async run(): Promise<void> {
    if (this.isClosed) return;
    this.backoff.cancel();
    // A pull with nothing to push, or a retry after a failure, leaves the phase as it is.
    if (this.status.phase === "synced" && this.hasPushableChanges()) {
      this.updateStatus({ phase: "syncing" });
    }
    try {
      do {
        await this.push();
        await this.pull();
      } while (!this.isClosed && this.hasPushableChanges());
    } catch (error) {
      this.handleFailure(error);
      return;
    }
    if (this.isClosed) return;
    const hasUploads = this.isUploading || this.uploads.findNext() !== undefined;
    this.backoff.reset();
    this.updateStatus({ phase: hasUploads ? "syncing" : "synced", hasPulled: true });
    void this.uploadPhotos();
  }

  private hasPushableChanges(): boolean {
    return this.options.store.getLeagues().some((league) => selectBatch(league).length > 0);
  }

  private async push(): Promise<void> {
    const { store, api } = this.options;
    for (const league of store.getLeagues()) {
      let batch = selectBatch(league);
      if (batch.length === 0) continue;
      try {
        while (batch.length > 0) {
          const response = await sendBatch(api, batch);
          if (this.isClosed) return;
          applyPushResponse(league, response);
          batch = selectBatch(league);
        }
      } finally {
        // Once for all batches: each new view of a large import would replay its ratings.
        this.reportNews(() => store.publish([league.leagueId]));
      }
    }
  }

  private async pull(): Promise<void> {
    const { api, storage, store } = this.options;
    while (!this.isClosed) {
      const since = this.pages[this.pages.length - 1]?.cursor ?? readCursor(storage);
      const query = { since, leagueId: getHeldLeagueIds(store) };
      const page = await unwrapResponse(api.GET("/sync/pull", { params: { query } }));
      if (this.isClosed) return;
      this.pages = page.isReset ? [page] : [...this.pages, page];
      if (page.hasMore) continue;
      const pages = this.pages.splice(0);
      if (pages[0]?.isReset) this.uploads.reset();
      this.reportNews(() => applyPull(pages, this.options));
      return;
    }
  }

  private async uploadPhotos(): Promise<void> {
    let photo = this.uploads.findNext();
    if (this.isUploading || !photo) return;
    this.isUploading = true;
    for (; photo && !this.isClosed; photo = this.uploads.findNext()) {
      await this.uploads.upload(photo);
    }
    this.isUploading = false;
    if (this.isStarted) this.uploads.scheduleRetry(() => this.requestSync());
    void this.syncNow();
  }

  private handleFailure(error: unknown): void {
    if (this.isClosed) return;
    const phase = getFailurePhase(error);
    this.updateStatus({ phase });
    if (this.isStarted && phase !== "updateRequired") {
      this.backoff.schedule(() => void this.syncNow());
    }
  }

  private reportNews(applyResponse: () => void): void {
    const { store, userId } = this.options;
    const viewsBefore = store.views.getState();
    applyResponse();
    for (const news of findNews(viewsBefore, store.views.getState(), userId)) {
      this.emit("news", news);
    }
  }

  private updateStatus(fields: Partial<SyncStatus>): void {
    const keys = Object.keys(fields) as (keyof SyncStatus)[];
    if (keys.every((key) => fields[key] === this.status[key])) return;
    this.status = { ...this.status, ...fields };
    this.emit("status", this.status);
  }
}
