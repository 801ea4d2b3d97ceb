import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getSpace, MIN_TOUCH_SIZE } from "@/theme";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

import { CONDITION_ICONS, type SyncCondition, useSyncCondition } from "./useSyncCondition";

const CONDITIONS_NEEDING_ACTION: SyncCondition[] = [
  "rejected",
  "uploadFailed",
  "readOnly",
  "expired",
  "updateRequired",
];

export function SyncIndicator(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const condition = useSyncCondition();
  const status = t(`sync.status.${condition}`);
  const color = CONDITIONS_NEEDING_ACTION.includes(condition) ? "negative" : "textMuted";
  return (
    <Touchable
      aria-label={`${t("sync.title")}: ${status}`}
      onPress={() => router.navigate("/sync")}
      style={styles.indicator}
    >
      <Icon icon={CONDITION_ICONS[condition]} size={16} color={color} />
      <Text variant="caption" color={color}>
        {status}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: getSpace(1.5),
  },
});
