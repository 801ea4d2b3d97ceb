import type { Rivalry } from "@palmares/core";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { GameTile } from "@/ui/GameTile";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { TouchableRow } from "@/ui/TouchableRow";

import { HeadToHeadBar } from "./HeadToHeadBar";
import type { PlayerPair } from "./playerPair";
import { useGameDirectory } from "./useGameDirectory";
import { useCurrentLeague } from "../league-home/useCurrentLeague";
import { usePlayerDirectory } from "../members/playerDirectory";

interface RivalryGameRowProps {
  pair: PlayerPair;
  record: Rivalry["games"][number];
}

export function RivalryGameRow({ pair, record }: RivalryGameRowProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const leagueId = useCurrentLeague().records.league.id;
  const getPlayer = usePlayerDirectory();
  const game = useGameDirectory()(record.gameId);
  const recordLabel = t("players.rivalry.recordLabel", {
    player: getPlayer(pair.playerId).name,
    opponent: getPlayer(pair.opponentId).name,
    ahead: record.aheadCount,
    behind: record.behindCount,
    tied: record.tiedCount,
  });
  return (
    <TouchableRow
      accessibilityLabel={`${game.name}: ${recordLabel}`}
      onPress={() => router.navigate(`/league/${leagueId}/game/${record.gameId}`)}
    >
      <GameTile game={game} size={40} />
      <Column gap={1} fill>
        <Row gap={2} justify="space-between">
          <Text variant="itemTitle">{game.name}</Text>
          <Text variant="smallValue" style={styles.score}>
            {record.aheadCount}–{record.behindCount}
          </Text>
        </Row>
        <HeadToHeadBar pair={pair} record={record} height={4} />
      </Column>
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  score: { flexShrink: 0 },
});
