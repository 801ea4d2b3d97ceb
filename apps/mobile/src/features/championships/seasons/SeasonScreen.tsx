import { getChampionshipTable } from "@palmares/core";
import Clock from "lucide-react-native/icons/clock";
import Share2 from "lucide-react-native/icons/share-2";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { useGoBack } from "@/features/navigation/useGoBack";
import { SeasonCard } from "@/features/share-cards/SeasonCard";
import { SeasonShareSheet } from "@/features/share-cards/SeasonShareSheet";
import type { DeviceChampionship } from "@/sync";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { TopBar } from "@/ui/TopBar";

import { RoundList } from "../detail/RoundList";
import { RoundPointsGrid } from "../detail/RoundPointsGrid";
import { StandingsTable } from "../detail/StandingsTable";

export function SeasonScreen({ season }: { season: DeviceChampionship }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack(`/league/${season.leagueId}/seasons`);
  const table = getChampionshipTable(useCurrentLeague().replay, season);
  const [isSharing, setIsSharing] = useState(false);
  return (
    <Screen
      header={<TopBar backLabel={t("common.back")} onBack={goBack} />}
      footer={
        <Button
          icon={Share2}
          label={t("shareCards.season.title")}
          onPress={() => setIsSharing(true)}
        />
      }
    >
      {season.syncState === "pending" && (
        <Notice icon={Clock} message={t("championships.finish.pending")} />
      )}
      <SeasonCard championship={season} />
      <StandingsTable title={t("championships.table.final")} standings={table.standings} />
      <RoundList championship={season} rounds={table.rounds} />
      <RoundPointsGrid table={table} />
      <SeasonShareSheet
        championship={season}
        isOpen={isSharing}
        onClose={() => setIsSharing(false)}
      />
    </Screen>
  );
}
