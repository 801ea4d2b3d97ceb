import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import GitCompareArrows from "lucide-react-native/icons/git-compare-arrows";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { SyncState } from "@/sync";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";

const MARKERS = {
  pending: { icon: Clock, color: "textMuted" },
  conflict: { icon: GitCompareArrows, color: "accentText" },
  rejected: { icon: CircleAlert, color: "negative" },
} as const;

/** Shows nothing for a match that needs no attention. */
export function SyncMarker({ syncState }: { syncState?: SyncState }): ReactElement | null {
  const { t } = useTranslation();
  if (syncState === undefined || syncState === "local" || syncState === "synced") return null;
  const { icon, color } = MARKERS[syncState];
  return (
    <Row gap={1}>
      <Icon icon={icon} size={14} color={color} />
      <Text variant="caption" color={color}>
        {t(`matches.syncState.${syncState}`)}
      </Text>
    </Row>
  );
}
