import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ChampionshipScreen } from "@/features/championships/ChampionshipScreen";

export default function ChampionshipRoute(): ReactElement {
  const { championshipId } = useLocalSearchParams<{ championshipId: string }>();
  return <ChampionshipScreen championshipId={championshipId} />;
}
