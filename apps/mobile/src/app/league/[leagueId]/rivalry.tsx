import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RivalryScreen } from "@/features/players/RivalryScreen";

export default function RivalryRoute(): ReactElement {
  const { playerId, opponentId } = useLocalSearchParams<{
    playerId?: string;
    opponentId?: string;
  }>();
  return <RivalryScreen playerId={playerId} opponentId={opponentId} />;
}
