import { getPlayerProfile } from "@palmares/core";
import { useRouter } from "expo-router";
import ChartLine from "lucide-react-native/icons/chart-line";
import Swords from "lucide-react-native/icons/swords";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/ui/EmptyState";
import { IconButton } from "@/ui/IconButton";
import { Column } from "@/ui/Layout";
import { Screen } from "@/ui/Screen";

import { BadgeGrid } from "./BadgeGrid";
import { ExpandableSection } from "./ExpandableSection";
import { PositionsChart } from "./PositionsChart";
import { ProfileHeader } from "./ProfileHeader";
import { GameRecordRow, ProfileHighlights, ProfileStatistics, TitleRow } from "./ProfileSections";
import { RatingCurve } from "./RatingCurve";
import { LeagueTopBar } from "../league-home/LeagueTopBar";
import { useCurrentLeague } from "../league-home/useCurrentLeague";
import { usePlayerDirectory } from "../members/playerDirectory";
import { NotFoundScreen } from "../navigation/NotFoundScreen";
import { SyncNotice } from "../sync/SyncNotice";

export function ProfileScreen({ playerId }: { playerId: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const league = useCurrentLeague();
  const leagueId = league.records.league.id;
  const { name } = usePlayerDirectory()(playerId);
  if (!league.playersById.has(playerId)) return <NotFoundScreen />;

  const profile = getPlayerProfile(league.replay, playerId);
  const hasRatedMatches = profile.matchesPlayed > 0;
  const topBar = (
    <LeagueTopBar>
      <IconButton
        icon={Swords}
        label={t("players.rivalry.title")}
        onPress={() => router.navigate(`/league/${leagueId}/rivalry?playerId=${profile.playerId}`)}
      />
    </LeagueTopBar>
  );

  return (
    <Screen header={topBar}>
      <ProfileHeader profile={profile} />
      <SyncNotice leagueId={leagueId} />
      <Column gap={1}>
        {hasRatedMatches ? (
          <>
            <RatingCurve points={profile.ratingPoints} peakRating={profile.peakRating} />
            <ProfileStatistics profile={profile} />
          </>
        ) : (
          <EmptyState
            icon={ChartLine}
            title={t("players.profile.empty.title")}
            message={t("players.profile.empty.message", { name })}
          />
        )}
        <ProfileHighlights profile={profile} />
      </Column>
      {hasRatedMatches && <PositionsChart positionCounts={profile.positionCounts} />}
      <BadgeGrid badges={profile.badges} />
      <ExpandableSection
        title={t("players.profile.titles")}
        items={profile.titles}
        renderItem={(season) => <TitleRow key={season.id} season={season} />}
      />
      <ExpandableSection
        title={t("players.profile.byGame")}
        items={profile.games}
        renderItem={(record) => <GameRecordRow key={record.gameId} record={record} />}
      />
    </Screen>
  );
}
