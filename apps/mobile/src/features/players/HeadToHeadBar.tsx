import type { HeadToHead } from "@palmares/core";
import type { ReactElement } from "react";

import { useColors } from "@/theme";

import { usePlayerDirectory } from "../members/playerDirectory";
import { ProportionBar } from "./ProportionBar";
import type { PlayerPair } from "./playerPair";

interface HeadToHeadBarProps {
  pair: PlayerPair;
  record: HeadToHead;
  height: number;
}

export function HeadToHeadBar({ pair, record, height }: HeadToHeadBarProps): ReactElement {
  const colors = useColors();
  const getPlayer = usePlayerDirectory();
  const playerColor = getPlayer(pair.playerId).color;
  const opponentColor = getPlayer(pair.opponentId).color;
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
