import { type GameSummary, getMatchDay, type ScoredResult } from "@palmares/core";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { useFormatter } from "@/i18n/format";
import { Card } from "@/ui/Card";
import { Laurel } from "@/ui/Laurel";
import { Column, Row } from "@/ui/Layout";
import { StatRow } from "@/ui/StatRow";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

import { PlayerAvatar } from "../members/PlayerAvatar";
import { usePlayerDirectory } from "../members/playerDirectory";

/** A score that would leave the name less than this moves to its own line. */
const HOLDER_MIN_WIDTH = 100;

export function GameStatistics({ summary }: { summary: GameSummary }): ReactElement {
  const { outcomes, averageScore, averageDurationMin, cooperativeCount, cooperativeWinCount } =
    summary;
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatter();
  const stats: { label: string; value: string }[] = [
    { label: t("players.game.plays"), value: formatNumber(outcomes.length) },
  ];
  if (averageScore !== null) {
    stats.push({
      label: t("players.game.averageScore"),
      value: formatNumber(Number(averageScore.toFixed(1)) || 0),
    });
  }
  if (averageDurationMin !== null) {
    stats.push({
      label: t("players.game.averageDuration"),
      value: formatDuration(Math.round(averageDurationMin)),
    });
  }
  if (cooperativeCount > 0) {
    stats.push({
      label: t("players.game.cooperativeWins"),
      value: `${cooperativeWinCount}/${cooperativeCount}`,
    });
  }
  return (
    <Card>
      <StatRow stats={stats} />
    </Card>
  );
}

export function GameRecordCard({ result }: { result: ScoredResult }): ReactElement {
  const { match, playerId, score } = result;
  const { t } = useTranslation();
  const { formatDay, formatNumber } = useFormatter();
  const router = useRouter();
  const { name } = usePlayerDirectory()(playerId);
  const holderMinWidth = HOLDER_MIN_WIDTH * useWindowDimensions().fontScale;
  const day = formatDay(getMatchDay(match), "short");
  return (
    <Touchable
      aria-label={`${t("players.game.record")}: ${formatNumber(score)}, ${name}, ${day}`}
      onPress={() => router.navigate(`/league/${match.leagueId}/match/${match.id}`)}
    >
      <Card isFramed>
        <Row gap={3} wrap>
          <Laurel size={68}>
            <PlayerAvatar playerId={playerId} size={38} />
          </Laurel>
          <Column fill style={{ minWidth: holderMinWidth }}>
            <Text variant="label" color="accentText">
              {t("players.game.record")}
            </Text>
            <Text variant="itemTitle">{name}</Text>
            <Text variant="caption" color="textMuted">
              {day}
            </Text>
          </Column>
          <Text variant="largeValue" color="accentText">
            {formatNumber(score)}
          </Text>
        </Row>
      </Card>
    </Touchable>
  );
}
