import { canToggleRank, canToggleTie, type Side } from "@palmares/core";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { PlayerAvatar } from "@/features/members/PlayerAvatar";
import { useFormatter } from "@/i18n/format";
import { createThemedStyles, getSpace, MIN_TOUCH_SIZE, RADIUS, textStyles } from "@/theme";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { estimateLongestWordWidth } from "@/ui/textWidth";
import { Touchable } from "@/ui/Touchable";

import { useMatchText } from "../useMatchText";
import { PositionBadge } from "./PositionBadge";

const TIE_WIDTH = 56;
const AVATAR_WIDTH = 46;
/** The gutters, the position, the tie toggle and the score field. */
const RESERVED_WIDTH = 190 + TIE_WIDTH;
const NAME_FONT_SIZE = textStyles.itemTitle.fontSize;
const MAX_INLINE_FONT_SCALE = 1.15;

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
  const { formatPlayerNames } = useMatchText();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const [playerId] = side.playerIds;
  // Estimated, since a layout that depended on measuring would move under the user's finger.
  const nameWidth = (width - RESERVED_WIDTH) / fontScale;
  const isStacked =
    fontScale > MAX_INLINE_FONT_SCALE ||
    estimateLongestWordWidth(`${name} ${description ?? ""}`, NAME_FONT_SIZE) > nameWidth;
  const allNames = formatPlayerNames(sides.flatMap(({ playerIds }) => playerIds));
  const hasAvatar =
    description === undefined &&
    estimateLongestWordWidth(allNames, NAME_FONT_SIZE) + AVATAR_WIDTH <= nameWidth;
  const canTie = canToggleTie(sides, side);
  const label = [name, description, side.position !== null && formatOrdinal(side.position)];
  const canRank = canToggleRank(sides, side);
  return (
    <Row wrap style={[styles.row, side.position === 1 && styles.winner]}>
      <Touchable
        aria-label={label.filter(Boolean).join(", ")}
        aria-disabled={!canRank}
        onPress={canRank ? onToggleRank : undefined}
        style={[styles.side, isStacked ? styles.stacked : !canTie && styles.tieSpace]}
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
        {canTie && (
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
    flexBasis: 0,
    minHeight: 62,
    flexDirection: "row",
    alignItems: "center",
    gap: getSpace(2.5),
    paddingLeft: getSpace(3),
    paddingRight: getSpace(1),
    paddingVertical: getSpace(2),
  },
  stacked: { flexBasis: "100%", minHeight: MIN_TOUCH_SIZE, paddingBottom: 0 },
  // Keeps the name from wrapping differently when the tie toggle appears.
  tieSpace: { paddingRight: TIE_WIDTH + getSpace(2) },
  controls: { marginLeft: "auto", paddingRight: getSpace(2.5), paddingVertical: getSpace(2) },
  tie: {
    minWidth: TIE_WIDTH,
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
