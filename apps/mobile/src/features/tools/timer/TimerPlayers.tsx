import { formatClock } from "@palmares/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { createThemedStyles } from "@/theme";
import { Avatar } from "@/ui/Avatar";
import { Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

import type { TablePlayer } from "../toolsState";

interface TimerPlayersProps {
  players: readonly TablePlayer[];
  totalsMs: readonly number[];
  currentIndex: number;
  onSelect(playerIndex: number): void;
}

const CELL_WIDTH = 66;

export function TimerPlayers({
  players,
  totalsMs,
  currentIndex,
  onSelect,
}: TimerPlayersProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const width = CELL_WIDTH * Math.max(1, useWindowDimensions().fontScale);
  return (
    <Row role="radiogroup" aria-label={t("tools.players.title")} justify="center" wrap gap={1}>
      {players.map(({ id, name, color }, index) => {
        const isCurrent = index === currentIndex;
        const duration = formatClock((totalsMs[index] ?? 0) / 1000);
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isCurrent}
            aria-label={t("tools.timer.playerTotal", { name, duration })}
            accessibilityHint={t("tools.timer.passTurnHint")}
            onPress={() => !isCurrent && onSelect(index)}
            style={[styles.player, { width }]}
          >
            <View style={[styles.halo, isCurrent && styles.currentHalo]}>
              <Avatar name={name} color={color} size={40} />
            </View>
            <Text variant="caption" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <Text variant="caption" color={isCurrent ? "accentText" : "textMuted"}>
              {duration}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  player: { alignItems: "center" },
  name: { maxWidth: "100%" },
  halo: { padding: 3, borderRadius: 25, borderWidth: 2, borderColor: "transparent" },
  currentHalo: { borderColor: colors.accent },
}));
