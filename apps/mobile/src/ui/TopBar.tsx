import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { getSpace, MIN_TOUCH_SIZE } from "@/theme";

import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface TopBarProps {
  /** The name of the previous screen, or the word for cancelling. */
  backLabel: string;
  onBack(): void;
  hasBackIcon?: boolean;
  /** Actions at the trailing edge; usually `IconButton`s. */
  children?: ReactNode;
}

export function TopBar({
  backLabel,
  onBack,
  hasBackIcon = true,
  children,
}: TopBarProps): ReactElement {
  return (
    <Row gap={3} justify="space-between">
      <Touchable
        aria-label={backLabel}
        onPress={() => onBack()}
        style={[styles.back, hasBackIcon && styles.backWithIcon]}
      >
        {hasBackIcon && <Icon icon={ChevronLeft} />}
        <Text variant="label" color="accentText" numberOfLines={1}>
          {backLabel}
        </Text>
      </Touchable>
      <Row style={styles.actions}>{children}</Row>
    </Row>
  );
}

// The negative margins align each icon's strokes, not its touch target, with the gutter.
const styles = StyleSheet.create({
  back: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: getSpace(0.5),
  },
  backWithIcon: { marginLeft: -getSpace(1.5) },
  actions: { marginRight: -getSpace(2.5) },
});
