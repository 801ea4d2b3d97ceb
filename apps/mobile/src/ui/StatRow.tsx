import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Column, Row } from "./Layout";
import { Text } from "./Text";

interface StatRowProps {
  stats: readonly { label: string; value: string }[];
}

/** A few figures side by side, each over its caption. */
export function StatRow({ stats }: StatRowProps): ReactElement {
  return (
    <Row gap={2} align="flex-start" wrap>
      {stats.map(({ label, value }) => (
        <Column
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          align="center"
          style={styles.stat}
        >
          <Text variant="statValue">{value}</Text>
          <Text variant="caption" color="textMuted" align="center">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, minWidth: "28%", maxWidth: "100%" },
});
