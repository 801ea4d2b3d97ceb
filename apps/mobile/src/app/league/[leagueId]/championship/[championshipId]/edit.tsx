import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ChampionshipFormScreen } from "@/features/championships/form/ChampionshipFormScreen";

export default function EditChampionshipRoute(): ReactElement {
  const { championshipId } = useLocalSearchParams<{ championshipId: string }>();
  return <ChampionshipFormScreen championshipId={championshipId} />;
}
