import type { HeadToHead } from "@palmares/core";
import type { ReactElement } from "react";
import { interpolateColor } from "react-native-reanimated";

import { useColors, useThemeName } from "@/theme";

import type { PlayerPair } from "./playerPair";
import { ProportionBar } from "./ProportionBar";
import { usePlayerDirectory } from "../members/playerDirectory";

/** Player colours are made to sit behind light text, and are too dim as bars on the dark theme. */
const DARK_THEME_TINT = 0.12;

interface HeadToHeadBarProps {
  pair: PlayerPair;
  record: HeadToHead;
  height: number;
}

export function HeadToHeadBar({ pair, record, height }: HeadToHeadBarProps): ReactElement {
  const colors = useColors();
  const getPlayer = usePlayerDirectory();
  const tint = useThemeName() === "dark" ? DARK_THEME_TINT : 0;
  const getBarColor = (playerId: string): string =>
    interpolateColor(tint, [0, 1], [getPlayer(playerId).color, colors.text]);
  const playerColor = getBarColor(pair.playerId);
  const opponentColor = getBarColor(pair.opponentId);
  return (
    <ProportionBar
      height={height}
      segments={[
        { count: record.aheadCount, color: playerColor },
        { count: record.tiedCount, color: colors.border },
        // Player colours repeat from a league's tenth player on.
        {
          count: record.behindCount,
          color: opponentColor === playerColor ? colors.accent : opponentColor,
        },
      ]}
    />
  );
}
