import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { getSpace } from "@/theme";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { TouchableRow } from "@/ui/TouchableRow";

interface HighlightRowProps {
  label: string;
  title: string;
  detail: string;
  leading: ReactNode;
  onPress(): void;
}

export function HighlightRow({
  label,
  title,
  detail,
  leading,
  onPress,
}: HighlightRowProps): ReactElement {
  return (
    <TouchableRow accessibilityLabel={`${label}: ${title}, ${detail}`} onPress={onPress}>
      {leading}
      <Column fill>
        <Text variant="label" color="textMuted">
          {label}
        </Text>
        <Row justify="space-between" wrap style={styles.line}>
          <Text variant="itemTitle">{title}</Text>
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        </Row>
      </Column>
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: getSpace(2) },
});
