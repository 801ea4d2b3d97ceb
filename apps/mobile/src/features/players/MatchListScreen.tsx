import type { Match } from "@palmares/api-schema";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { getSpace, GUTTER } from "@/theme";
import { Column } from "@/ui/Layout";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";

import { useCurrentLeague } from "../league-home/useCurrentLeague";
import { MatchRow } from "../matches/MatchRow";
import { SyncNotice } from "../sync/SyncNotice";

interface MatchListScreenProps<Item> {
  topBar: ReactNode;
  /** Scrolls with the list, above it. */
  children: ReactNode;
  listTitle: string;
  items: readonly Item[];
  getSubtitle(item: Item): string;
}

/** A summary followed by the matches that it covers, of which there can be thousands. */
export function MatchListScreen<Item extends { match: Match }>({
  topBar,
  children,
  listTitle,
  items,
  getSubtitle,
}: MatchListScreenProps<Item>): ReactElement {
  const { records, gamesById, matchesById } = useCurrentLeague();
  const header = (
    <Column gap={5} style={styles.header}>
      <SyncNotice leagueId={records.league.id} />
      {children}
      {items.length > 0 && (
        <Text variant="label" color="textMuted" role="heading">
          {listTitle}
        </Text>
      )}
    </Column>
  );
  return (
    <Screen header={topBar} isScrollable={false}>
      <FlashList
        data={items}
        keyExtractor={({ match }) => match.id}
        renderItem={({ item }) => (
          <MatchRow
            match={item.match}
            game={gamesById.get(item.match.gameId)}
            subtitle={getSubtitle(item)}
            syncState={matchesById.get(item.match.id)?.syncState}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: getSpace(5) },
  header: { paddingVertical: getSpace(1) },
});
