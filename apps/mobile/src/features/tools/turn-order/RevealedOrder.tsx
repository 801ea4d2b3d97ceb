import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { FadeInDown, ZoomIn } from "react-native-reanimated";

import { formatRoman, useFormatter } from "@/i18n/format";
import { getSpace } from "@/theme";
import { Avatar } from "@/ui/Avatar";
import { Card } from "@/ui/Card";
import { Laurel } from "@/ui/Laurel";
import { Column } from "@/ui/Layout";
import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";

import type { TablePlayer } from "../toolsState";

const REVEAL_DURATION_MS = 320;
const REVEAL_STAGGER_MS = 110;

export function RevealedOrder({
  players,
}: {
  players: readonly TablePlayer[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatOrdinal } = useFormatter();
  const [firstPlayer, ...otherPlayers] = players;
  if (!firstPlayer) return null;

  function describePosition(position: number, name: string): string {
    return t("tools.turnOrder.position", { position: formatOrdinal(position), name });
  }

  return (
    <Column gap={2}>
      <Card
        isFramed
        accessible
        aria-label={describePosition(1, firstPlayer.name)}
        style={styles.card}
      >
        <Animated.View entering={ZoomIn.duration(REVEAL_DURATION_MS)}>
          <Laurel size={112}>
            <Avatar name={firstPlayer.name} color={firstPlayer.color} size={62} />
          </Laurel>
        </Animated.View>
        <Text variant="label" color="accentText">
          {t("tools.turnOrder.first")}
        </Text>
        <Text variant="screenTitle" align="center">
          {firstPlayer.name}
        </Text>
      </Card>
      <Column>
        {otherPlayers.map(({ id, name, color }, index) => (
          <Animated.View
            key={id}
            entering={FadeInDown.duration(REVEAL_DURATION_MS).delay(
              (index + 2) * REVEAL_STAGGER_MS,
            )}
          >
            <ListRow
              title={name}
              accessibilityLabel={describePosition(index + 2, name)}
              leading={
                <>
                  <Text
                    variant="smallValue"
                    color="accentText"
                    align="center"
                    style={styles.position}
                  >
                    {formatRoman(index + 2)}
                  </Text>
                  <Avatar name={name} color={color} />
                </>
              }
            />
          </Animated.View>
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: getSpace(1), marginTop: getSpace(1) },
  position: { minWidth: 36, flexShrink: 0 },
});
