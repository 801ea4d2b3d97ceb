import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useFormatter } from "@/i18n/format";
import { medalColors, useColors } from "@/theme";
import { Row } from "@/ui/Layout";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

const POSITION_LABEL_WIDTH = 36;
/** Leaves room for the count after the longest bar. */
const MAX_BAR_PERCENT = 80;

export function PositionsChart({
  positionCounts,
}: {
  positionCounts: readonly number[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatOrdinal } = useFormatter();
  const colors = useColors();
  const labelWidth = POSITION_LABEL_WIDTH * useWindowDimensions().fontScale;
  const maxCount = Math.max(...positionCounts);
  return (
    <Section title={t("players.profile.positions")} gap={1.5}>
      {positionCounts.map((count, index) => {
        const position = formatOrdinal(index + 1);
        const matches = t("common.matchCount", { count });
        const bar = {
          width: `${(count / maxCount) * MAX_BAR_PERCENT}%`,
          backgroundColor: medalColors[index] ?? colors.border,
        } as const;
        return (
          <Row
            key={position}
            accessible
            aria-label={t("players.profile.positionLabel", { position, matches })}
          >
            <Text variant="caption" color="textMuted" style={{ minWidth: labelWidth }}>
              {position}
            </Text>
            <Row gap={2} fill>
              <View style={[styles.bar, bar]} />
              <Text variant="caption" color="textMuted" style={styles.count}>
                {count}
              </Text>
            </Row>
          </Row>
        );
      })}
    </Section>
  );
}

const styles = StyleSheet.create({
  bar: { height: 12, minWidth: 1, flexShrink: 1 },
  count: { flexShrink: 0 },
});
