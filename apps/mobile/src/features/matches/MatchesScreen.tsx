import { getRecentGames } from "@palmares/core";
import { FlashList } from "@shopify/flash-list";
import { useRouter } from "expo-router";
import ScrollText from "lucide-react-native/icons/scroll-text";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { LeagueTabScreen, LOG_BUTTON_CLEARANCE } from "@/features/league-home/LeagueTabScreen";
import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { usePlayerDirectory } from "@/features/members/playerDirectory";
import { useFormatter } from "@/i18n/format";
import { getSpace, GUTTER } from "@/theme";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Row } from "@/ui/Layout";
import { Select } from "@/ui/Select";
import { Text } from "@/ui/Text";

import {
  getListedMatches,
  groupMatchesByDay,
  type MatchFilter,
  type MatchListItem,
} from "./matchListItems";
import { MatchRow } from "./MatchRow";

const ALL = "all";
const NO_FILTER: MatchFilter = { gameId: null, playerId: null };
// A new match belongs in view at the top, not above the scroll position.
const SCROLL_ANCHORING = { disabled: true };

export function MatchesScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const getPlayer = usePlayerDirectory();
  const league = useCurrentLeague();
  const [selection, setSelection] = useState(NO_FILTER);
  if (league.replay.matches.length + league.rejectedMatches.length === 0)
    return <NoMatchesScreen />;

  const gameOptions = getRecentGames(league.replay).map(({ game }) => ({
    value: game.id,
    label: game.name,
  }));
  const playerOptions = [...league.replay.resultsByPlayerId]
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([playerId]) => ({ value: playerId, label: getPlayer(playerId).name }));
  // A selection stops applying when its last match is deleted or its player is merged.
  const filter = {
    gameId: gameOptions.find(({ value }) => value === selection.gameId)?.value ?? null,
    playerId: playerOptions.find(({ value }) => value === selection.playerId)?.value ?? null,
  };
  const matches = getListedMatches(league, filter);

  function renderItem({ item }: { item: MatchListItem }): ReactElement {
    if (item.type === "day") {
      return (
        <Text variant="label" color="textMuted" role="heading" style={styles.day}>
          {formatDay(item.day, "weekday")}
        </Text>
      );
    }
    const { match } = item;
    return (
      <MatchRow
        match={match}
        game={league.gamesById.get(match.gameId)}
        syncState={match.syncState}
      />
    );
  }

  const gameFilter = (
    <Select
      variant="pill"
      label={t("matches.list.gameFilter")}
      options={[{ value: ALL, label: t("matches.list.allGames") }, ...gameOptions]}
      value={filter.gameId ?? ALL}
      onChange={(gameId) => setSelection({ ...filter, gameId })}
    />
  );
  const listHeader = (
    <Row gap={2} justify="space-between" wrap>
      <Text variant="caption" color="textMuted" aria-live="polite">
        {t("common.matchCount", { count: matches.length })}
      </Text>
      <Select
        variant="pill"
        label={t("matches.list.playerFilter")}
        options={[{ value: ALL, label: t("matches.list.allPlayers") }, ...playerOptions]}
        value={filter.playerId ?? ALL}
        onChange={(playerId) => setSelection({ ...filter, playerId })}
        style={styles.playerFilter}
      />
    </Row>
  );
  const noResults = (
    <EmptyState
      icon={SearchX}
      title={t("matches.list.noResultsTitle")}
      message={t("matches.list.noResultsMessage")}
    >
      <Button
        variant="secondary"
        label={t("matches.list.clearFilters")}
        onPress={() => setSelection(NO_FILTER)}
      />
    </EmptyState>
  );
  return (
    <LeagueTabScreen accessory={gameFilter} hasLogButton isScrollable={false}>
      <FlashList
        key={`${filter.gameId}/${filter.playerId}`}
        data={groupMatchesByDay(matches)}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={noResults}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={styles.list}
      />
    </LeagueTabScreen>
  );
}

function NoMatchesScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { records, isOwner, readOnlyReason } = useCurrentLeague();
  return (
    <LeagueTabScreen hasLogButton>
      <EmptyState
        icon={ScrollText}
        title={t("matches.list.emptyTitle")}
        message={t("matches.list.emptyMessage")}
      >
        {isOwner && readOnlyReason === null && (
          <Button
            variant="secondary"
            label={t("matches.list.import")}
            onPress={() => router.navigate(`/league/${records.league.id}/import`)}
          />
        )}
      </EmptyState>
    </LeagueTabScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: LOG_BUTTON_CLEARANCE },
  playerFilter: { maxWidth: "100%" },
  day: { paddingTop: getSpace(4) },
});
