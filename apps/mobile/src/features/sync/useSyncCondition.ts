import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Smartphone from "lucide-react-native/icons/smartphone";

import { type SyncPhase, useAccount, useSyncStatus } from "@/sync";
import type { LucideIcon } from "@/ui/Icon";

/** The one thing about sync that the user most needs to know. */
export type SyncCondition = SyncPhase | "local" | "expired" | "rejected";

export const CONDITION_ICONS: Record<SyncCondition, LucideIcon> = {
  synced: CloudCheck,
  syncing: RefreshCw,
  offline: CloudOff,
  error: CloudAlert,
  updateRequired: CloudAlert,
  rejected: CloudAlert,
  expired: CloudOff,
  local: Smartphone,
};

export function useSyncCondition(): SyncCondition {
  const { status } = useAccount();
  const { phase, rejectedCount } = useSyncStatus();
  if (status === "expired") return "expired";
  if (status !== "signedIn") return "local";
  return phase === "synced" && rejectedCount > 0 ? "rejected" : phase;
}
