import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { type ColorName, useColors } from "@/theme";

export type { LucideIcon };

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

export function Icon({ icon: Glyph, size = 20, color = "accentText" }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={1.6} />
    </View>
  );
}
