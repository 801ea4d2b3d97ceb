import type { Championship } from "@palmares/api-schema";
import { getSeasons } from "@palmares/core";
import { useRouter } from "expo-router";
import Landmark from "lucide-react-native/icons/landmark";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { useGoBack } from "@/features/navigation/useGoBack";
import { CardPodium } from "@/features/share-cards/CardRows";
import { useSeasonSummary } from "@/features/share-cards/useSeasonSummary";
import { Card } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { Heading } from "@/ui/Heading";
import { Column } from "@/ui/Layout";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { TopBar } from "@/ui/TopBar";
import { Touchable } from "@/ui/Touchable";

import { useChampionshipText } from "../useChampionshipText";

export function SeasonsScreen(): ReactElement {
  const { t } = useTranslation();
  const { league, championships } = useCurrentLeague().records;
  const goBack = useGoBack(`/league/${league.id}/championships`);
  const seasons = getSeasons(championships);
  return (
    <Screen header={<TopBar backLabel={t("championships.title")} onBack={goBack} />}>
      <Heading title={t("championships.seasons.title")} subtitle={league.name} />
      {seasons.length === 0 && (
        <EmptyState
          icon={Landmark}
          title={t("championships.seasons.emptyTitle")}
          message={t("championships.seasons.emptyMessage")}
        />
      )}
      {seasons.map((season, index) => (
        <SeasonPodium key={season.id} season={season} isFramed={index === 0} />
      ))}
    </Screen>
  );
}

interface SeasonPodiumProps {
  season: Championship;
  isFramed: boolean;
}

function SeasonPodium({ season, isFramed }: SeasonPodiumProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { period, rows } = useSeasonSummary(season, season.finalStandings ?? []);
  const champions = useChampionshipText().formatChampions(season);
  return (
    <Touchable
      aria-label={t("championships.seasons.open", { name: season.name, period, champions })}
      onPress={() => router.navigate(`/league/${season.leagueId}/championship/${season.id}`)}
    >
      <Card isFramed={isFramed}>
        <Column>
          <Text variant="sheetTitle" align="center">
            {season.name}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {period}
          </Text>
        </Column>
        <CardPodium rows={rows} />
      </Card>
    </Touchable>
  );
}
