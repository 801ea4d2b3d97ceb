import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles, medalColors, themeColors } from "@/theme";
import { Text } from "@/ui/Text";

const SIZE = 32;

interface PositionBadgeProps {
  position: number | null;
  /** False for the position that the unranked share, which is drawn as an outline. */
  isRanked: boolean;
}

export function PositionBadge({ position, isRanked }: PositionBadgeProps): ReactElement {
  const styles = useStyles();
  const medalColor = isRanked && position !== null ? medalColors[position - 1] : undefined;
  return (
    <View
      style={[
        styles.badge,
        position === null && styles.empty,
        isRanked && styles.ranked,
        medalColor && { backgroundColor: medalColor, borderColor: medalColor },
      ]}
    >
      <Text
        variant="smallValue"
        color={isRanked ? "text" : "textMuted"}
        allowFontScaling={false}
        style={medalColor && styles.medalText}
      >
        {position}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    width: SIZE,
    height: SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
  },
  empty: { borderStyle: "dashed", borderColor: colors.accent },
  ranked: { backgroundColor: colors.accentBackground },
  medalText: { color: themeColors.light.primary },
}));
