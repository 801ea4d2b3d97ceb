import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { type ColorName, useColors } from "@/theme";

import { INNER_LEAVES_PATH, OUTER_LEAVES_PATH, STEM_PATH } from "./emblemPaths";

interface LaurelProps {
  size: number;
  color?: ColorName;
  /** Centred inside the wreath. An avatar fits at 0.56 of `size`, an icon at 0.34. */
  children?: ReactNode;
}

export function Laurel({ size, color = "accent", children }: LaurelProps): ReactElement {
  const fill = useColors()[color];
  const dimensions = { width: size, height: size };
  return (
    <View aria-hidden style={[styles.laurel, dimensions]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Path d={STEM_PATH} stroke={fill} strokeWidth={0.8} fill="none" />
          <Path d={INNER_LEAVES_PATH} fill={fill} fillOpacity={0.7} />
          <Path d={OUTER_LEAVES_PATH} fill={fill} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  laurel: { alignItems: "center", justifyContent: "center" },
});
