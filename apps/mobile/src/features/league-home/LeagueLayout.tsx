import type { ReactElement } from "react";

import { useLeagueView } from "@/sync";

import { MissingLeagueScreen } from "./MissingLeagueScreen";
import { CurrentLeagueContext } from "./useCurrentLeague";
import { PlayerDirectoryProvider } from "../members/playerDirectory";
import { AppStack } from "../navigation/AppStack";

export function LeagueLayout({ leagueId }: { leagueId: string }): ReactElement {
  const league = useLeagueView(leagueId);
  if (!league) return <MissingLeagueScreen />;
  return (
    <CurrentLeagueContext value={league}>
      <PlayerDirectoryProvider players={league.records.players}>
        <AppStack />
      </PlayerDirectoryProvider>
    </CurrentLeagueContext>
  );
}
