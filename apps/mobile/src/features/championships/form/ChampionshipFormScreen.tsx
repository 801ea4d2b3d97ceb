import type { Championship, ErrorCode } from "@palmares/api-schema";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { NotFoundScreen } from "@/features/navigation/NotFoundScreen";
import { useGoBack } from "@/features/navigation/useGoBack";
import type { LeagueView } from "@/sync";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import { TopBar } from "@/ui/TopBar";

import { useChampionship } from "../useChampionship";
import { ChampionshipEditor } from "./ChampionshipEditor";

function getRefusalCode(
  { isOwner, readOnlyReason }: LeagueView,
  championship?: Championship,
): ErrorCode | null {
  if (championship?.status === "finished") return "season_finished";
  if (readOnlyReason !== null) return "not_member";
  return isOwner ? null : "not_owner";
}

/** Edits `championshipId`, or creates a championship without one. */
export function ChampionshipFormScreen({
  championshipId,
}: {
  championshipId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const league = useCurrentLeague();
  const leagueId = league.records.league.id;
  const championship = useChampionship(championshipId);
  const goBack = useGoBack(
    championshipId
      ? `/league/${leagueId}/championship/${championshipId}`
      : `/league/${leagueId}/championships`,
  );
  if (championshipId !== undefined && !championship) return <NotFoundScreen />;

  const refusalCode = getRefusalCode(league, championship);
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
