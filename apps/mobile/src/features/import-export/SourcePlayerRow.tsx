import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE } from "@/theme";
import { CheckMark } from "@/ui/CheckMark";
import { Icon } from "@/ui/Icon";
import { Column, Row } from "@/ui/Layout";
import { ListRow } from "@/ui/ListRow";
import { Touchable } from "@/ui/Touchable";

import { TargetAvatar } from "./TargetAvatar";

interface SourcePlayerRowProps {
  name: string;
  playCount: number;
  targetId: string;
  /** Null when the player becomes a new guest of their own. */
  targetName: string | null;
  /** Null while every play is imported. */
  isInGroup: boolean | null;
  onToggleGroup(): void;
  onPress(): void;
}

export function SourcePlayerRow({
  name,
  playCount,
  targetId,
  targetName,
  isInGroup,
  onToggleGroup,
  onPress,
}: SourcePlayerRowProps): ReactElement {
  const { t } = useTranslation();
  const matches = t("common.matchCount", { count: playCount });
  const targetKey = targetName === null ? "newGuest" : targetName === name ? "sameName" : "sameAs";
  const target = t(`importExport.players.${targetKey}`, { name: targetName ?? name });
  return (
    <Row>
      {isInGroup !== null && (
        <Touchable
          role="checkbox"
          aria-label={t("importExport.players.inGroup", { name })}
          aria-checked={isInGroup}
          onPress={onToggleGroup}
          style={styles.checkbox}
        >
          <CheckMark isChecked={isInGroup} />
        </Touchable>
      )}
      <Column fill>
        <ListRow
          title={name}
          subtitle={`${matches} · ${target}`}
          accessibilityLabel={`${name}, ${matches}: ${target}`}
          leading={<TargetAvatar playerId={targetId} />}
          trailing={<Icon icon={ChevronRight} size={18} color="textMuted" />}
          onPress={onPress}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  checkbox: { width: MIN_TOUCH_SIZE, alignSelf: "stretch", justifyContent: "center" },
});
