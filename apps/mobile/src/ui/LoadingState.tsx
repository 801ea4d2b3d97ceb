import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { getSpace, useColors } from "@/theme";

import { Column } from "./Layout";
import { Text } from "./Text";

/** For data that comes from the server. Local data never shows a spinner. */
export function LoadingState({ message }: { message: string }): ReactElement {
  const colors = useColors();
  return (
    <Column gap={3} align="center" justify="center" style={styles.container}>
      <ActivityIndicator aria-label={message} color={colors.accent} />
      <Text variant="caption" color="textMuted" align="center">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: getSpace(8) },
});
