import { getMatchDay, getPlayerProfile, type LeagueReplay } from "@palmares/core";
import { useRouter } from "expo-router";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Share from "lucide-react-native/icons/share-2";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { PlayerAvatar } from "@/features/members/PlayerAvatar";
import { NotFoundScreen } from "@/features/navigation/NotFoundScreen";
import { useGoBack } from "@/features/navigation/useGoBack";
import { NewBadges } from "@/features/players/NewBadges";
import { MatchShareSheet } from "@/features/share-cards/MatchShareSheet";
import { SyncNotice } from "@/features/sync/SyncNotice";
import { useFormatter } from "@/i18n/format";
import { useSyncStatus } from "@/sync";
import { getSpace } from "@/theme";
import { Button } from "@/ui/Button";
import { ButtonRow } from "@/ui/ButtonRow";
import { GameTile } from "@/ui/GameTile";
import { Laurel } from "@/ui/Laurel";
import { Column } from "@/ui/Layout";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";

import { MatchResults } from "./MatchResults";
import { useIsCompact } from "./useIsCompact";
import { getWinners, useMatchText } from "./useMatchText";

/** The winner's current streak when `matchId` is its latest match, otherwise 0. */
function getExtendedStreak(replay: LeagueReplay, playerId: string, matchId: string): number {
  const { ratingPoints, currentStreak } = getPlayerProfile(replay, playerId);
  return ratingPoints.at(-1)?.matchId === matchId ? currentStreak : 0;
}

export function SavedMatchScreen({ matchId }: { matchId: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDay } = useFormatter();
  const { describeOutcome, getGameLabel } = useMatchText();
  const { records, replay, matchesById, gamesById, readOnlyReason } = useCurrentLeague();
  const { phase } = useSyncStatus();
  const leagueId = records.league.id;
  const goBack = useGoBack(`/league/${leagueId}/standings`);
  const isCompact = useIsCompact();
  const [isSharing, setIsSharing] = useState(false);
  const match = matchesById.get(matchId);
  if (!match || match.deletedAt !== null) return <NotFoundScreen />;

  const game = getGameLabel(gamesById.get(match.gameId));
  const winners = getWinners(match);
  const soleWinnerId = winners.length === 1 ? winners[0]?.playerId : undefined;
  const streak = soleWinnerId ? getExtendedStreak(replay, soleWinnerId, matchId) : 0;
  const caption =
    streak > 1 ? t("matches.saved.streak", { count: streak }) : t("matches.saved.logged");

  const footer = (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          icon={isCompact ? undefined : RotateCcw}
          label={t("matches.saved.rematch")}
          isDisabled={readOnlyReason !== null}
          onPress={() => router.replace(`/league/${leagueId}/log?rematchOf=${matchId}`)}
        />
        <Button
          variant="secondary"
          icon={isCompact ? undefined : Share}
          label={t("common.share")}
          isDisabled={match.syncState === "rejected"}
          onPress={() => setIsSharing(true)}
        />
      </ButtonRow>
      <Button label={t("common.done")} onPress={goBack} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Column gap={1} align="center" style={styles.hero}>
        <Text variant="label" color="accentText" align="center">
          {game.name} · {formatDay(getMatchDay(match), "long")}
        </Text>
        <Animated.View entering={ZoomIn}>
          <Laurel size={144} color={winners.length === 0 ? "border" : "accent"}>
            {soleWinnerId ? (
              <PlayerAvatar playerId={soleWinnerId} size={80} />
            ) : (
              <GameTile game={game} size={62} />
            )}
          </Laurel>
        </Animated.View>
        <Text variant="screenTitle" role="heading" align="center">
          {describeOutcome(match, "wins")}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {match.isRated ? caption : t("matches.saved.unrated")}
        </Text>
      </Column>
      <MatchResults match={match} isAnimated />
      <NewBadges matchId={matchId} />
      {phase !== "syncing" && <SyncNotice leagueId={leagueId} />}
      <MatchShareSheet matchId={matchId} isOpen={isSharing} onClose={() => setIsSharing(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { paddingTop: getSpace(2.5) } });
