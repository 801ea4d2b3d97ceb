import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MatchDetailScreen } from "@/features/matches/MatchDetailScreen";

export default function MatchDetailRoute(): ReactElement {
  const { matchId } = useLocalSearchParams<{ matchId: string }>();
  return <MatchDetailScreen matchId={matchId} />;
}
