import type { Championship } from "@palmares/api-schema";
import { getDuelCount, type PlayerGameRecord, type PlayerProfile } from "@palmares/core";
import { useRouter } from "expo-router";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getLocalDay, useFormatter } from "@/i18n/format";
import { Card } from "@/ui/Card";
import { Divider } from "@/ui/Divider";
import { GameTile } from "@/ui/GameTile";
import { Icon } from "@/ui/Icon";
import { Laurel } from "@/ui/Laurel";
import { Column } from "@/ui/Layout";
import { ListRow } from "@/ui/ListRow";
import { StatRow } from "@/ui/StatRow";
import { Text } from "@/ui/Text";

import { HighlightRow } from "./HighlightRow";
import { useGameDirectory } from "./useGameDirectory";
import { useCurrentLeague } from "../league-home/useCurrentLeague";
import { PlayerAvatar } from "../members/PlayerAvatar";
import { usePlayerDirectory } from "../members/playerDirectory";

const LEADING_SIZE = 40;

export function ProfileStatistics({ profile }: { profile: PlayerProfile }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  return (
    <Card>
      <StatRow
        stats={[
          { label: t("players.profile.winRate"), value: formatPercent(profile.winRate) },
          { label: t("players.profile.bestStreak"), value: String(profile.bestStreak) },
          { label: t("players.profile.currentStreak"), value: String(profile.currentStreak) },
        ]}
      />
      <Divider />
      <StatRow
        stats={[
          { label: t("players.profile.peakRating"), value: String(profile.peakRating) },
          { label: t("players.profile.wins"), value: String(profile.winCount) },
          { label: t("players.profile.games"), value: String(profile.games.length) },
        ]}
      />
    </Card>
  );
}

export function ProfileHighlights({ profile }: { profile: PlayerProfile }): ReactElement | null {
  const { playerId, favouriteGame, toughestOpponent } = profile;
  const { t } = useTranslation();
  const router = useRouter();
  const leagueId = useCurrentLeague().records.league.id;
  const getGame = useGameDirectory();
  const getPlayer = usePlayerDirectory();
  if (!favouriteGame) return null;
  return (
    <Column>
      <HighlightRow
        label={t("players.profile.favouriteGame")}
        title={getGame(favouriteGame.gameId).name}
        detail={t("players.playCount", { count: favouriteGame.playCount })}
        leading={<GameTile game={getGame(favouriteGame.gameId)} size={LEADING_SIZE} />}
        onPress={() => router.navigate(`/league/${leagueId}/game/${favouriteGame.gameId}`)}
      />
      {toughestOpponent && (
        <HighlightRow
          label={t("players.profile.toughestOpponent")}
          title={getPlayer(toughestOpponent.opponentId).name}
          detail={t("players.profile.opponentRecord", {
            // The row names the opponent, so it counts from their side.
            ahead: toughestOpponent.behindCount,
            total: getDuelCount(toughestOpponent),
          })}
          leading={<PlayerAvatar playerId={toughestOpponent.opponentId} size={LEADING_SIZE} />}
          onPress={() =>
            router.navigate(
              `/league/${leagueId}/rivalry?playerId=${playerId}&opponentId=${toughestOpponent.opponentId}`,
            )
          }
        />
      )}
    </Column>
  );
}

export function TitleRow({ season }: { season: Championship }): ReactElement {
  const { formatDay } = useFormatter();
  const router = useRouter();
  const finishDay = season.finishedAt ? getLocalDay(new Date(season.finishedAt)) : season.startDate;
  return (
    <ListRow
      title={season.name}
      subtitle={formatDay(finishDay, "long", true)}
      leading={
        <Laurel size={LEADING_SIZE}>
          <Icon icon={Trophy} size={15} />
        </Laurel>
      }
      onPress={() => router.navigate(`/league/${season.leagueId}/championship/${season.id}`)}
    />
  );
}

export function GameRecordRow({ record }: { record: PlayerGameRecord }): ReactElement {
  const { gameId, playCount, matchesPlayed, winCount, winRate } = record;
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const router = useRouter();
  const leagueId = useCurrentLeague().records.league.id;
  const game = useGameDirectory()(gameId);
  const plays = t("players.playCount", { count: playCount });
  const isRated = matchesPlayed > 0;
  return (
    <ListRow
      title={game.name}
      subtitle={isRated ? t("players.profile.gameRecord", { plays, count: winCount }) : plays}
      leading={<GameTile game={game} size={LEADING_SIZE} />}
      trailing={isRated && <Text variant="smallValue">{formatPercent(winRate)}</Text>}
      onPress={() => router.navigate(`/league/${leagueId}/game/${gameId}`)}
    />
  );
}
