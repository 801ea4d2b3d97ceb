import { canToggleRank, canToggleTie, type Side } from "@palmares/core";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { PlayerAvatar } from "@/features/members/PlayerAvatar";
import { useFormatter } from "@/i18n/format";
import { createThemedStyles, getSpace, MIN_TOUCH_SIZE, RADIUS } from "@/theme";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

import { PositionBadge } from "./PositionBadge";

// Below this width the avatar gives its space to the name.
const MIN_AVATAR_WINDOW_WIDTH = 360;

interface SideRowProps {
  side: Side;
  sides: readonly Side[];
  name: string;
  /** The members of a team. */
  description?: string;
  scoreInput: ReactNode;
  onToggleRank(): void;
  onToggleTie(): void;
}

export function SideRow(props: SideRowProps): ReactElement {
  const { side, sides, name, description, scoreInput, onToggleRank, onToggleTie } = props;
  const { t } = useTranslation();
  const { formatOrdinal } = useFormatter();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const [playerId] = side.playerIds;
  const hasAvatar = description === undefined && width / fontScale >= MIN_AVATAR_WINDOW_WIDTH;
  const label = [name, description, side.position !== null && formatOrdinal(side.position)];
  const canRank = canToggleRank(sides, side);
  return (
    <Row wrap style={[styles.row, side.position === 1 && styles.winner]}>
      <Touchable
        aria-label={label.filter(Boolean).join(", ")}
        aria-disabled={!canRank}
        onPress={canRank ? onToggleRank : undefined}
        style={[styles.side, fontScale > 1.3 && styles.fullWidth]}
      >
        <PositionBadge position={side.position} isRanked={side.isRanked} />
        {hasAvatar && playerId !== undefined && <PlayerAvatar playerId={playerId} />}
        <Column fill>
          <Text variant="itemTitle">{name}</Text>
          {description !== undefined && (
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          )}
        </Column>
      </Touchable>
      <Row gap={1} style={styles.controls}>
        {canToggleTie(sides, side) && (
          <Touchable
            role="checkbox"
            aria-label={t("matches.editor.tieFor", { name })}
            aria-checked={side.isTied}
            onPress={onToggleTie}
            style={[styles.tie, side.isTied && styles.tied]}
          >
            <Text variant="caption" color={side.isTied ? "accentText" : "textMuted"}>
              {t("matches.editor.tie")}
            </Text>
          </Touchable>
        )}
        {scoreInput}
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  winner: { borderColor: colors.accent },
  side: {
    flexGrow: 1,
    flexBasis: 110,
    minHeight: 62,
    flexDirection: "row",
    alignItems: "center",
    gap: getSpace(2.5),
    paddingLeft: getSpace(3),
    paddingRight: getSpace(1),
    paddingVertical: getSpace(2),
  },
  fullWidth: { flexBasis: "100%" },
  controls: { marginLeft: "auto", paddingRight: getSpace(2.5), paddingVertical: getSpace(2) },
  tie: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: getSpace(1),
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  tied: { borderColor: colors.accent, backgroundColor: colors.accentBackground },
}));
