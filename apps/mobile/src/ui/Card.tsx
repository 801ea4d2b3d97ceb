import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { createThemedStyles, getSpace, RADIUS } from "@/theme";

interface CardProps extends ViewProps {
  /** The double gold frame. At most one a screen. */
  isFramed?: boolean;
}

export function Card({ isFramed = false, style, children, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, isFramed && styles.framed, style]} {...props}>
      {isFramed && <View style={styles.outerFrame} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: getSpace(3),
    padding: getSpace(4),
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  framed: { borderColor: colors.accent },
  outerFrame: {
    position: "absolute",
    top: -5,
    right: -5,
    bottom: -5,
    left: -5,
    borderRadius: RADIUS * 2,
    borderWidth: 1,
    borderColor: colors.accent,
    opacity: 0.25,
    pointerEvents: "none",
  },
}));
