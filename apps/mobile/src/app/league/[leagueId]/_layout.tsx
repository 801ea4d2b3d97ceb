import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { LeagueLayout } from "@/features/league-home/LeagueLayout";

export default function LeagueRoute(): ReactElement {
  const { leagueId } = useLocalSearchParams<{ leagueId: string }>();
  return <LeagueLayout leagueId={leagueId} />;
}
