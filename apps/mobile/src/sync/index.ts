export type { ReadOnlyReason } from "@/storage/LeagueStorage";
export type { SyncState } from "@/storage/records";

export { AccountProvider } from "./AccountProvider";
export { type ChangeInput, getChangeTarget } from "./changes";
export * from "./hooks";
export * from "./recordFields";
export { createPhotoChanges, type StoredPhoto } from "./Session";
export type { SyncPhase } from "./syncStatus";
export { getPendingUploads, getUnsentPhotos } from "./uploads";
export { useMediaUri } from "./useMediaUri";
export type * from "./viewTypes";
