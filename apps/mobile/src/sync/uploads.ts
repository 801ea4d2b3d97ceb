import { ApiError } from "@/api/ApiError";
import { type ApiClient, unwrapResponse } from "@/api/client";
import { createMultipartOptions } from "@/api/multipart";
import type { FileStore } from "@/services/types";
import { getPhotoPath } from "@/storage/AccountFiles";

import type { RecordStore } from "./RecordStore";
import type { DevicePhoto, LeagueView } from "./viewTypes";

/** The photos whose bytes only this device holds. */
export function getUnsentPhotos(view: LeagueView): DevicePhoto[] {
  return view.records.photos.filter(
    (photo) => photo.uploadState !== "done" && photo.localUri !== null && photo.deletedAt === null,
  );
}

/** Whether the same request may succeed later. Any other failure is the photo's own. */
function isTransient(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.status === null || error.status >= 500 || [401, 426, 429].includes(error.status);
}

/** Uploads the bytes of photos whose records have synced, one at a time. */
export class UploadQueue {
  /** Uploaded or refused since launch. They are not sent again unless the user retries. */
  private readonly settledIds = new Set<string>();

  constructor(
    private readonly api: ApiClient,
    private readonly store: RecordStore,
    private readonly files: FileStore,
  ) {}

  reset(): void {
    this.settledIds.clear();
  }

  findNext(): DevicePhoto | undefined {
    const photos = this.store.views
      .getState()
      .filter((view) => view.readOnlyReason === null)
      .flatMap(getUnsentPhotos)
      .filter((photo) => photo.syncState === "synced" && !this.settledIds.has(photo.id));
    // A photo that keeps timing out must not hold back the others.
    return photos.find((photo) => photo.uploadState === "queued") ?? photos[0];
  }

  /** Rejects only on a transient failure. The next pull brings the photo's `storageKey`. */
  async upload(photo: DevicePhoto): Promise<void> {
    this.setUploadState(photo, "uploading");
    try {
      const file = await this.files.getBlob(getPhotoPath(photo.id));
      const options = createMultipartOptions(file, { photoId: photo.id });
      await unwrapResponse(this.api.POST("/media", options));
    } catch (error) {
      this.setUploadState(photo, "failed");
      if (isTransient(error)) throw error;
    }
    this.settledIds.add(photo.id);
  }

  private setUploadState(photo: DevicePhoto, state: "uploading" | "failed"): void {
    this.store.uploadStateByPhotoId.set(photo.id, state);
    this.store.publish([photo.leagueId]);
  }
}
