import type { ReactElement, ReactNode } from "react";

import { createThemedStyles, getSpace } from "@/theme";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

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
  const styles = useStyles();
  return (
    <Touchable aria-label={`${label}: ${title}, ${detail}`} onPress={onPress} style={styles.row}>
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
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: getSpace(3),
    paddingVertical: getSpace(2.5),
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  line: { columnGap: getSpace(2) },
}));
