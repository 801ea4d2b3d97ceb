import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useFontScale } from "./fontScale";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

interface StatRowProps {
  stats: readonly { label: string; value: string }[];
}

const MIN_COLUMN_PERCENT = 28;

/** A few figures side by side, each over its caption. */
export function StatRow({ stats }: StatRowProps): ReactElement {
  // Equal columns, three to a line, and fewer as the text grows.
  const flexBasis = `${MIN_COLUMN_PERCENT * useFontScale()}%` as const;
  return (
    <Row gap={1} align="flex-start" wrap>
      {stats.map(({ label, value }) => (
        <Column
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          align="center"
          style={[styles.stat, { flexBasis }]}
        >
          <Text variant="statValue" align="center">
            {value}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, maxWidth: "100%" },
});
