import type { BadgeCode } from "@palmares/core";
import Compass from "lucide-react-native/icons/compass";
import Crown from "lucide-react-native/icons/crown";
import Flag from "lucide-react-native/icons/flag";
import Flame from "lucide-react-native/icons/flame";
import Swords from "lucide-react-native/icons/swords";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type LucideIcon } from "@/ui/Icon";
import { Laurel } from "@/ui/Laurel";
import { Text } from "@/ui/Text";

/** An icon, or the Roman numeral of a match count. */
const SYMBOLS: Record<BadgeCode, LucideIcon | string> = {
  first_match: Flag,
  matches_10: "X",
  matches_50: "L",
  matches_100: "C",
  win_streak_5: Flame,
  beat_top_rated: Swords,
  distinct_games_10: Compass,
  first_title: Crown,
};

interface BadgeArtworkProps {
  code: BadgeCode;
  size: number;
  isLocked?: boolean;
}

export function BadgeArtwork({ code, size, isLocked = false }: BadgeArtworkProps): ReactElement {
  const symbol = SYMBOLS[code];
  const symbolColor = isLocked ? "textMuted" : "accentText";
  const numeralSize = { fontSize: size * 0.38, lineHeight: size * 0.5 };
  return (
    <View style={isLocked && styles.locked}>
      <Laurel size={size} color={isLocked ? "textMuted" : "accent"}>
        {typeof symbol === "string" ? (
          <Text
            variant="statValue"
            color={symbolColor}
            allowFontScaling={false}
            style={numeralSize}
          >
            {symbol}
          </Text>
        ) : (
          <Icon icon={symbol} size={size * 0.34} color={symbolColor} />
        )}
      </Laurel>
    </View>
  );
}

const styles = StyleSheet.create({ locked: { opacity: 0.4 } });
