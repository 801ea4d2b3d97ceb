import type { ReactElement } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";

import { getSpace } from "@/theme";

interface LayoutProps extends ViewProps {
  /** In steps of the spacing scale. */
  gap?: number;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

export function Column({
  gap = 0,
  align,
  justify,
  fill = false,
  style,
  ...props
}: LayoutProps): ReactElement {
  const layout: ViewStyle = {
    // Left unset at 0, so that a `columnGap` or `rowGap` in `style` applies on every platform.
    gap: gap === 0 ? undefined : getSpace(gap),
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

export function Row({
  align = "center",
  wrap = false,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }): ReactElement {
  const layout: ViewStyle = { flexDirection: "row", flexWrap: wrap ? "wrap" : "nowrap" };
  return <Column align={align} style={[layout, style]} {...props} />;
}
