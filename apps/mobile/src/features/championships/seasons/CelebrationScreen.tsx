import type { Championship } from "@palmares/api-schema";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { FadeInDown, ZoomIn } from "react-native-reanimated";

import { PlayerAvatar } from "@/features/members/PlayerAvatar";
import { useServices } from "@/services/context";
import { getSpace } from "@/theme";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Laurel } from "@/ui/Laurel";
import { Column, Row } from "@/ui/Layout";
import { Screen } from "@/ui/Screen";
import { StatRow } from "@/ui/StatRow";
import { Text } from "@/ui/Text";

import { useChampionshipText } from "../useChampionshipText";
import { Confetti } from "./Confetti";

interface CelebrationScreenProps {
  season: Championship;
  onDone(): void;
}

const CAPTION_DELAY_MS = 250;

export function CelebrationScreen({ season, onDone }: CelebrationScreenProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { formatChampions } = useChampionshipText();
  const champions = (season.finalStandings ?? []).filter(({ rank }) => rank === 1);
  const laurelSize = champions.length === 1 ? 200 : 128;
  const stats = champions.slice(0, 1).flatMap(({ points, roundWinCount }) => [
    { label: t("championships.table.points"), value: String(points) },
    { label: t("championships.celebration.roundWins"), value: String(roundWinCount) },
  ]);

  useEffect(() => haptics.play("success"), [haptics]);

  return (
    <Screen footer={<Button label={t("championships.celebration.open")} onPress={onDone} />}>
      <Column gap={4} justify="center" style={styles.content}>
        <Confetti />
        <Text variant="label" color="accentText" align="center">
          {season.name}
        </Text>
        <Row justify="center" wrap>
          {champions.map(({ playerId }) => (
            <Animated.View key={playerId} entering={ZoomIn.springify()}>
              <Laurel size={laurelSize}>
                <PlayerAvatar playerId={playerId} size={laurelSize * 0.56} />
              </Laurel>
            </Animated.View>
          ))}
        </Row>
        <Animated.View entering={FadeInDown.delay(CAPTION_DELAY_MS)} style={styles.caption}>
          <Text variant="screenTitle" align="center" role="heading" aria-live="polite">
            {formatChampions(season)}
          </Text>
          <Card isFramed>
            <StatRow stats={stats} />
          </Card>
          <Text variant="caption" color="textMuted" align="center">
            {t("championships.celebration.badge", { count: champions.length })}
          </Text>
        </Animated.View>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: getSpace(8) },
  caption: { gap: getSpace(5) },
});
