import type { Rivalry } from "@palmares/core";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { createThemedStyles, getSpace } from "@/theme";
import { GameTile } from "@/ui/GameTile";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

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
  const styles = useStyles();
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
    <Touchable
      aria-label={`${game.name}: ${recordLabel}`}
      onPress={() => router.push(`/league/${leagueId}/game/${record.gameId}`)}
      style={styles.row}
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
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: getSpace(3),
    paddingVertical: getSpace(2.5),
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  score: { flexShrink: 0 },
}));
