import type { PhotoFields } from "@palmares/api-schema";

import { type ApiClient, createApiClient, type Credentials } from "@/api/client";
import type { KeyValueStorage, PickedImage } from "@/services/types";
import { AccountFiles, getPhotoPath } from "@/storage/AccountFiles";
import { openScope } from "@/storage/scopes";

import type { ChangeInput } from "./changes";
import { MediaCache } from "./MediaCache";
import { RecordStore } from "./RecordStore";
import type { SyncServices } from "./services";
import { SyncEngine } from "./SyncEngine";

/** A picked image that is safe in the document directory and belongs to no match yet. */
export type StoredPhoto = Omit<PhotoFields, "matchId">;

export interface SessionOptions {
  scope: string;
  userId: string;
  isLocal: boolean;
  isSyncEnabled: boolean;
  credentials: Credentials;
}

export function createPhotoChanges(matchId: string, photos: readonly StoredPhoto[]): ChangeInput[] {
  return photos.map(({ id, width, height, createdAt }) => ({
    type: "photo.add",
    record: { id, matchId, width, height, createdAt },
  }));
}

/** Everything that belongs to the active account: its storage, records, API client and sync. */
export class Session {
  readonly storage: KeyValueStorage;
  readonly files: AccountFiles;
  readonly store: RecordStore;
  readonly api: ApiClient;
  readonly engine: SyncEngine;
  readonly media: MediaCache;

  constructor(
    private readonly services: SyncServices,
    readonly options: SessionOptions,
    previous?: Session,
  ) {
    const { scope, userId, isLocal, isSyncEnabled: isEnabled, credentials } = options;
    // A save may outlive an expiry or a sign-in, and two stores must never write to one scope.
    const isSameAccount = previous?.options.scope === scope && previous.options.userId === userId;
    const reused = isSameAccount ? previous : undefined;
    const storage = openScope(services, scope);
    const files = reused?.files ?? new AccountFiles(storage, services.files, scope);
    const context = { storage, files, services, userId };
    this.storage = storage;
    this.files = files;
    this.store = reused?.store ?? new RecordStore({ ...context, isLocal });
    this.api = createApiClient(services, credentials);
    this.media = new MediaCache(services, files, credentials);
    const { store, api } = this;
    this.engine = new SyncEngine({ ...context, store, api, credentials, isEnabled });
  }

  saveChanges = (leagueId: string, changes: readonly ChangeInput[]): void => {
    this.store.saveChanges(leagueId, changes);
    this.engine.requestSync();
  };

  /** Copies picked images out of the cache directory, which the system may clear. */
  storePhotos = (images: readonly PickedImage[]): Promise<StoredPhoto[]> => {
    const nowMs = this.services.getTime();
    return Promise.all(
      images.map(async ({ uri, width, height }, index) => {
        const id = this.services.createId();
        await this.services.files.importFile(uri, getPhotoPath(id));
        this.files.add(getPhotoPath(id));
        // Photos are shown in `createdAt` order, which must be the order in which they were picked.
        return { id, width, height, createdAt: new Date(nowMs + index).toISOString() };
      }),
    );
  };

  discardPhotos = (photos: readonly { id: string }[]): void => {
    for (const { id } of photos) this.files.remove(getPhotoPath(id));
  };

  getPhotoUri = (photoId: string): string | null => this.files.getUri(getPhotoPath(photoId));

  addPhotos = async (
    leagueId: string,
    matchId: string,
    images: readonly PickedImage[],
  ): Promise<void> => {
    this.saveChanges(leagueId, createPhotoChanges(matchId, await this.storePhotos(images)));
  };

  removePhoto = (leagueId: string, photoId: string): void => {
    this.saveChanges(leagueId, [{ type: "photo.remove", photoId }]);
    const confirmed = this.store.findLeague(leagueId)?.getTable("photos").get(photoId);
    if (confirmed) this.files.removePhoto(confirmed);
    this.discardPhotos([{ id: photoId }]);
  };
}
