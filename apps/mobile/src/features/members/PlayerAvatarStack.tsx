import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles, getSpace } from "@/theme";
import { Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";

import { PlayerAvatar } from "./PlayerAvatar";

const AVATAR_SIZE = 24;
const MAX_AVATAR_COUNT = 4;

/** Overlapping avatars. Beyond four, the rest are counted. */
export function PlayerAvatarStack({ playerIds }: { playerIds: readonly string[] }): ReactElement {
  const styles = useStyles();
  const visibleCount =
    playerIds.length > MAX_AVATAR_COUNT ? MAX_AVATAR_COUNT - 1 : playerIds.length;
  const hiddenCount = playerIds.length - visibleCount;
  return (
    <Row aria-hidden style={styles.stack}>
      {playerIds.slice(0, visibleCount).map((playerId, index) => (
        <View key={index} style={styles.ring}>
          <PlayerAvatar playerId={playerId} size={AVATAR_SIZE} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" color="textMuted" allowFontScaling={false} style={styles.count}>
          +{hiddenCount}
        </Text>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stack: { paddingLeft: getSpace(2) },
  ring: {
    marginLeft: -getSpace(2),
    padding: 2,
    borderRadius: AVATAR_SIZE,
    backgroundColor: colors.background,
  },
  count: { marginLeft: getSpace(0.5) },
}));
