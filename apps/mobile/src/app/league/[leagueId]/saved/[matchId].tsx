import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SavedMatchScreen } from "@/features/matches/SavedMatchScreen";

export default function SavedMatchRoute(): ReactElement {
  const { matchId } = useLocalSearchParams<{ matchId: string }>();
  return <SavedMatchScreen matchId={matchId} />;
}
