import { getPlayedGameIds, getStandings, INITIAL_RATING, type Standing } from "@palmares/core";
import { FlashList } from "@shopify/flash-list";
import { useRouter } from "expo-router";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Crown from "lucide-react-native/icons/crown";
import Share2 from "lucide-react-native/icons/share-2";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useStartOfToday } from "@/services/useStartOfToday";
import { GUTTER } from "@/theme";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { IconButton } from "@/ui/IconButton";
import { Column, Row } from "@/ui/Layout";
import { Select } from "@/ui/Select";
import { Text } from "@/ui/Text";

import { getPeriodStart, type Period, PERIODS } from "./periods";
import { StandingRow } from "./StandingRow";
import { StandingsPodium } from "./StandingsPodium";
import { LeagueTabScreen, LOG_BUTTON_CLEARANCE } from "../league-home/LeagueTabScreen";
import { useCurrentLeague } from "../league-home/useCurrentLeague";
import { StandingsShareSheet } from "../share-cards/StandingsShareSheet";

const ALL_GAMES = "all";

export function StandingsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const todayMs = useStartOfToday();
  const { replay, records } = useCurrentLeague();
  const [selectedGameId, setSelectedGameId] = useState(ALL_GAMES);
  const [period, setPeriod] = useState<Period>("allTime");
  const [isSharing, setIsSharing] = useState(false);

  const games = getPlayedGameIds(replay).flatMap((id) => replay.gamesById.get(id) ?? []);
  // The selected game's last match can be deleted while the filter is on.
  const gameId = games.find((game) => game.id === selectedGameId)?.id;
  const standings = getStandings(replay, { gameId, since: getPeriodStart(period, todayMs) });
  const hasRanks = standings.some((standing) => standing.rank !== null);
  const emptyKey = gameId ? "emptyGame" : "empty";

  const shareButton = hasRanks && (
    <IconButton icon={Share2} label={t("standings.share")} onPress={() => setIsSharing(true)} />
  );

  const gameFilter = games.length > 0 && (
    <Select
      variant="pill"
      label={t("standings.gameFilter")}
      options={[
        { value: ALL_GAMES, label: t("standings.allGames") },
        ...games.map((game) => ({ value: game.id, label: game.name })),
      ]}
      value={gameId ?? ALL_GAMES}
      onChange={setSelectedGameId}
    />
  );

  const gameLink = gameId !== undefined && (
    <Button
      variant="link"
      icon={ChartColumn}
      label={t("standings.openGame")}
      onPress={() => router.navigate(`/league/${records.league.id}/game/${gameId}`)}
    />
  );

  const header = (
    <Column>
      {hasRanks ? (
        <StandingsPodium standings={standings} />
      ) : (
        <EmptyState
          icon={Crown}
          title={t(`standings.${emptyKey}.title`)}
          message={t(`standings.${emptyKey}.message`, { rating: INITIAL_RATING })}
        />
      )}
      {gameLink}
      {hasRanks && <PeriodFilter period={period} onChange={setPeriod} />}
    </Column>
  );

  return (
    <LeagueTabScreen actions={shareButton} accessory={gameFilter} hasLogButton isScrollable={false}>
      <FlashList
        data={standings}
        keyExtractor={getStandingKey}
        renderItem={renderStanding}
        // Rows reorder as ratings change; the list must not scroll to follow one.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
      />
      <StandingsShareSheet gameId={gameId} isOpen={isSharing} onClose={() => setIsSharing(false)} />
    </LeagueTabScreen>
  );
}

function PeriodFilter({
  period,
  onChange,
}: {
  period: Period;
  onChange(period: Period): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Row justify="space-between" wrap>
      <Select
        variant="pill"
        label={t("standings.periodFilter")}
        options={PERIODS.map((value) => ({ value, label: t(`standings.periods.${value}`) }))}
        value={period}
        onChange={onChange}
        style={styles.periodSelect}
      />
      <Text variant="caption" color="textMuted">
        {t(`standings.changeLegend.${period}`)}
      </Text>
    </Row>
  );
}

function getStandingKey({ player }: Standing): string {
  return player.id;
}

function renderStanding({ item }: { item: Standing }): ReactElement {
  return <StandingRow standing={item} />;
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: LOG_BUTTON_CLEARANCE },
  periodSelect: { maxWidth: "100%", paddingLeft: 0, borderWidth: 0 },
});
