import { ApiError } from "@/api/ApiError";
import { type ApiClient, unwrapResponse } from "@/api/client";
import { createMultipartOptions } from "@/api/multipart";
import { getPhotoPath } from "@/storage/AccountFiles";

import { Backoff } from "./Backoff";
import type { RecordStore } from "./RecordStore";
import type { SyncServices } from "./services";
import type { DevicePhoto, LeagueView } from "./viewTypes";

/** The photos whose bytes only this device holds. */
export function getUnsentPhotos(view: LeagueView): DevicePhoto[] {
  return view.records.photos.filter(
    (photo) => photo.uploadState !== "done" && photo.localUri !== null && photo.deletedAt === null,
  );
}

/** The unsent photos whose records the server has accepted. */
export function getPendingUploads(view: LeagueView): DevicePhoto[] {
  return getUnsentPhotos(view).filter((photo) => photo.syncState === "synced");
}

/** Whether the same request may succeed later. Any other failure is the photo's own. */
function isTransient(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.status === null || error.status >= 500 || [401, 426, 429].includes(error.status);
}

interface UploadQueueOptions {
  api: ApiClient;
  store: RecordStore;
  services: Pick<SyncServices, "files" | "getRandomUint32">;
}

/**
 * Uploads the bytes of photos whose records have synced, one at a time. It has a backoff of its
 * own, so that a failing photo delays neither a match nor another photo.
 */
export class UploadQueue {
  /** Uploaded or refused since launch. They are not sent again unless the user retries. */
  private readonly settledIds = new Set<string>();
  /** Failed for a transient reason. They are sent again after the backoff. */
  private readonly deferredIds = new Set<string>();
  private readonly backoff: Backoff;

  constructor(private readonly options: UploadQueueOptions) {
    this.backoff = new Backoff(() => options.services.getRandomUint32());
  }

  /** Makes every unsent photo due, refused ones included. */
  reset(): void {
    this.settledIds.clear();
    this.resetBackoff();
  }

  resetBackoff(): void {
    this.deferredIds.clear();
    this.backoff.reset();
  }

  /** If photos are deferred, makes them due after the backoff and then calls `onDue`. */
  scheduleRetry(onDue: () => void): void {
    if (this.deferredIds.size === 0) {
      this.backoff.reset();
    } else if (!this.backoff.isWaiting) {
      this.backoff.schedule(() => {
        this.deferredIds.clear();
        onDue();
      });
    }
  }

  findNext(): DevicePhoto | undefined {
    const photos = this.options.store.views
      .getState()
      .filter((view) => view.readOnlyReason === null)
      .flatMap(getPendingUploads)
      .filter(({ id }) => !this.settledIds.has(id) && !this.deferredIds.has(id));
    return photos.find((photo) => photo.uploadState === "queued") ?? photos[0];
  }

  /** Never rejects. The next pull brings the photo's `storageKey`. */
  async upload(photo: DevicePhoto): Promise<void> {
    const { api, services } = this.options;
    this.setUploadState(photo, "uploading");
    try {
      const file = await services.files.getBlob(getPhotoPath(photo.id));
      await unwrapResponse(api.POST("/media", createMultipartOptions(file, { photoId: photo.id })));
      this.settledIds.add(photo.id);
    } catch (error) {
      (isTransient(error) ? this.deferredIds : this.settledIds).add(photo.id);
      this.setUploadState(photo, "failed");
    }
  }

  private setUploadState(photo: DevicePhoto, state: "uploading" | "failed"): void {
    this.options.store.uploadStateByPhotoId.set(photo.id, state);
    this.options.store.publish([photo.leagueId]);
  }
}
