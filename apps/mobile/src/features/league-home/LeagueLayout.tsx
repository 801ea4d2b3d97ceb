import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLeagueView, useSyncStatus } from "@/sync";
import { LoadingState } from "@/ui/LoadingState";
import { Screen } from "@/ui/Screen";

import { CurrentLeagueContext } from "./useCurrentLeague";
import { PlayerDirectoryProvider } from "../members/playerDirectory";
import { AppStack } from "../navigation/AppStack";
import { NotFoundScreen } from "../navigation/NotFoundScreen";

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

function MissingLeagueScreen(): ReactElement {
  const { t } = useTranslation();
  const { phase } = useSyncStatus();
  if (phase !== "syncing") return <NotFoundScreen />;
  return (
    <Screen>
      <LoadingState message={t("leagues.list.loading")} />
    </Screen>
  );
}
