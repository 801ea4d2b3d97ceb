import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { formatRoman } from "@/i18n/format";
import { Text } from "@/ui/Text";

export function RoundNumeral({ index }: { index: number }): ReactElement {
  return (
    <Text
      aria-hidden
      variant="statValue"
      color="accentText"
      align="center"
      allowFontScaling={false}
      style={styles.numeral}
    >
      {formatRoman(index + 1)}
    </Text>
  );
}

const styles = StyleSheet.create({
  numeral: { minWidth: 34, flexShrink: 0 },
});
