import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Smartphone from "lucide-react-native/icons/smartphone";

import { getUnsentPhotos, type SyncPhase, useAccount, useLeagues, useSyncStatus } from "@/sync";
import type { LucideIcon } from "@/ui/Icon";

/** The one thing about sync that the user most needs to know. */
export type SyncCondition =
  SyncPhase | "local" | "expired" | "rejected" | "uploadFailed" | "readOnly";

export const CONDITION_ICONS: Record<SyncCondition, LucideIcon> = {
  synced: CloudCheck,
  syncing: RefreshCw,
  offline: CloudOff,
  error: CloudAlert,
  updateRequired: CloudAlert,
  rejected: CloudAlert,
  uploadFailed: CloudAlert,
  readOnly: CloudAlert,
  expired: CloudOff,
  local: Smartphone,
};

export function useSyncCondition(): SyncCondition {
  const { status } = useAccount();
  const { phase, rejectedCount } = useSyncStatus();
  const views = useLeagues();
  if (status === "expired") return "expired";
  if (status !== "signedIn") return "local";
  if (phase !== "synced") return phase;
  if (rejectedCount > 0) return "rejected";
  if (views.some((view) => view.readOnlyReason)) return "readOnly";
  const photos = views.flatMap(getUnsentPhotos);
  return photos.some((photo) => photo.uploadState === "failed") ? "uploadFailed" : "synced";
}
