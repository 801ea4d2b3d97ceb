import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { GameScreen } from "@/features/players/GameScreen";

export default function GameRoute(): ReactElement {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  return <GameScreen gameId={gameId} />;
}
