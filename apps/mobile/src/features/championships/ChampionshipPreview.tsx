import type { Championship } from "@palmares/api-schema";
import { getChampionshipTable } from "@palmares/core";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { PlayerAvatarStack } from "@/features/members/PlayerAvatarStack";
import { createThemedStyles } from "@/theme";
import { Card } from "@/ui/Card";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

import { useChampionshipText } from "./useChampionshipText";

interface ChampionshipPreviewProps {
  /** A draft or an active championship. */
  championship: Championship;
  isFramed: boolean;
}

export function ChampionshipPreview({
  championship,
  isFramed,
}: ChampionshipPreviewProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  const { formatProgress, getNames } = useChampionshipText();
  const { standings, rounds } = getChampionshipTable(useCurrentLeague().replay, championship);
  const isActive = championship.status === "active";
  const leaders = standings.filter(({ rank }) => rank === 1);
  const leaderText = leaders[0]
    ? t("championships.list.leader", {
        ...getNames(leaders.map(({ playerId }) => playerId)),
        points: t("championships.points", { count: leaders[0].points }),
      })
    : t("championships.list.noMatches");

  return (
    <Touchable
      onPress={() =>
        router.navigate(`/league/${championship.leagueId}/championship/${championship.id}`)
      }
    >
      <Card isFramed={isFramed}>
        <Column gap={0.5}>
          <Row gap={1} justify="space-between" wrap>
            <Text variant="sheetTitle">{championship.name}</Text>
            <Text variant="label" color={isActive ? "positive" : "textMuted"}>
              {t(`championships.status.${isActive ? "active" : "draft"}`)}
            </Text>
          </Row>
          <Text variant="caption" color="textMuted">
            {formatProgress(championship)}
          </Text>
        </Column>
        {isActive && (
          <>
            <Row gap={1} aria-hidden>
              {rounds.map(({ round }) => (
                <View
                  key={round.id}
                  style={[styles.segment, round.status === "closed" && styles.closedSegment]}
                />
              ))}
            </Row>
            <Row gap={3} justify="space-between">
              <Text variant="caption" color="textMuted">
                {leaderText}
              </Text>
              <PlayerAvatarStack playerIds={standings.map(({ playerId }) => playerId)} />
            </Row>
          </>
        )}
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: { flex: 1, height: 3, backgroundColor: colors.border },
  closedSegment: { backgroundColor: colors.accent },
}));
