import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import { useColors } from "@/theme";

import { MEEPLE_PATH } from "./emblemPaths";
import { Laurel } from "./Laurel";

export function Emblem({ size }: { size: number }): ReactElement {
  const colors = useColors();
  return (
    <Laurel size={size}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={MEEPLE_PATH} fill={colors.text} />
      </Svg>
    </Laurel>
  );
}
