import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { NotFoundScreen } from "@/features/navigation/NotFoundScreen";
import { useGoBack } from "@/features/navigation/useGoBack";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import { TopBar } from "@/ui/TopBar";

import { useChampionship, useManageRefusalCode } from "../useChampionship";
import { ChampionshipEditor } from "./ChampionshipEditor";

/** Edits `championshipId`, or creates a championship without one. */
export function ChampionshipFormScreen({
  championshipId,
}: {
  championshipId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const leagueId = useCurrentLeague().records.league.id;
  const championship = useChampionship(championshipId);
  const manageRefusalCode = useManageRefusalCode();
  const goBack = useGoBack(
    championshipId
      ? `/league/${leagueId}/championship/${championshipId}`
      : `/league/${leagueId}/championships`,
  );
  if (championshipId !== undefined && !championship) return <NotFoundScreen />;

  const refusalCode = championship?.status === "finished" ? "season_finished" : manageRefusalCode;
  if (refusalCode === null) {
    return <ChampionshipEditor championship={championship} onClose={goBack} />;
  }
  return (
    <Screen header={<TopBar backLabel={t("common.back")} onBack={goBack} />}>
      <EmptyState
        icon={Lock}
        title={t("championships.form.refusedTitle")}
        message={t(`errors.${refusalCode}`)}
      />
    </Screen>
  );
}
