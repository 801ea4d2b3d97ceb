import type { Championship } from "@palmares/api-schema";
import { compareStrings, getSeasons } from "@palmares/core";
import { useRouter } from "expo-router";
import Landmark from "lucide-react-native/icons/landmark";
import Plus from "lucide-react-native/icons/plus";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCanManage } from "@/features/league-home/leagueAccess";
import { LeagueTabScreen } from "@/features/league-home/LeagueTabScreen";
import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Column } from "@/ui/Layout";
import { MenuRow } from "@/ui/MenuRow";

import { ChampionshipPreview } from "./ChampionshipPreview";
import { SeasonRow } from "./seasons/SeasonRow";

/** Active championships, then drafts; each by start date. */
function getUnfinished(championships: readonly Championship[]): Championship[] {
  return championships
    .filter(({ status, deletedAt }) => status !== "finished" && deletedAt === null)
    .sort(
      (first, second) =>
        Number(first.status === "draft") - Number(second.status === "draft") ||
        compareStrings(first.startDate, second.startDate) ||
        compareStrings(first.createdAt, second.createdAt),
    );
}

export function ChampionshipsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { league, championships } = useCurrentLeague().records;
  const canManage = useCanManage();
  const unfinished = getUnfinished(championships);
  const seasons = getSeasons(championships);
  const [latestSeason] = seasons;

  const createButton = canManage && (
    <Button
      icon={Plus}
      label={t("championships.create")}
      onPress={() => router.navigate(`/league/${league.id}/championship/new`)}
    />
  );

  return (
    <LeagueTabScreen footer={createButton}>
      {unfinished.length === 0 && !latestSeason && (
        <EmptyState
          icon={Trophy}
          title={t("championships.list.emptyTitle")}
          message={t(`championships.list.${canManage ? "emptyOwner" : "emptyMember"}`)}
        />
      )}
      {unfinished.map((championship, index) => (
        <ChampionshipPreview
          key={championship.id}
          championship={championship}
          isFramed={index === 0 && championship.status === "active"}
        />
      ))}
      {latestSeason && (
        <Column>
          <SeasonRow season={latestSeason} />
          <MenuRow
            icon={Landmark}
            label={t("championships.seasons.history")}
            description={t("championships.seasons.count", { count: seasons.length })}
            onPress={() => router.navigate(`/league/${league.id}/seasons`)}
          />
        </Column>
      )}
    </LeagueTabScreen>
  );
}
