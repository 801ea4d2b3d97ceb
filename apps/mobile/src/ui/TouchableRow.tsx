import type { ReactElement, ReactNode } from "react";

import { createThemedStyles, getSpace } from "@/theme";

import { Touchable } from "./Touchable";

interface TouchableRowProps {
  accessibilityLabel: string;
  onPress(): void;
  children: ReactNode;
}

/** A pressable list row with a divider, for content that `ListRow` cannot lay out. */
export function TouchableRow({
  accessibilityLabel,
  onPress,
  children,
}: TouchableRowProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={useStyles().row}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: getSpace(2.5),
    paddingVertical: getSpace(2.5),
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
