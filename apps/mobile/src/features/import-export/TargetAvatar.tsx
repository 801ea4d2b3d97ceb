import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles } from "@/theme";
import { Icon } from "@/ui/Icon";

import { useCurrentLeague } from "../league-home/useCurrentLeague";
import { PlayerAvatar } from "../members/PlayerAvatar";

const SIZE = 36;

/** The league player's avatar, or a mark for a guest that the import will create. */
export function TargetAvatar({ playerId }: { playerId: string }): ReactElement {
  const styles = useStyles();
  const isInLeague = useCurrentLeague().playersById.has(playerId);
  if (isInLeague) return <PlayerAvatar playerId={playerId} size={SIZE} />;
  return (
    <View style={styles.newGuest}>
      <Icon icon={UserPlus} size={18} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  newGuest: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.accentBackground,
  },
}));
