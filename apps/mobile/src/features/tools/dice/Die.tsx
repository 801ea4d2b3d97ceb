import type { DieType } from "@palmares/core";
import type { ReactElement } from "react";
import Svg, { Circle, G, Path, Text as SvgText } from "react-native-svg";

import { fonts, useColors } from "@/theme";

import { DIE_SHAPES, getPipCenters } from "./dieShapes";

interface DieProps {
  dieType: DieType;
  value: number;
  size: number;
}

const STROKE_WIDTH_POINTS = 1.2;

export function Die({ dieType, value, size }: DieProps): ReactElement {
  const colors = useColors();
  const { outline, face, edges, numeral } = DIE_SHAPES[dieType];
  const strokeWidth = (STROKE_WIDTH_POINTS * 100) / size;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <G stroke={colors.accent} strokeWidth={strokeWidth} strokeLinejoin="round">
        <Path d={outline} fill={face ? colors.accentBackground : colors.surface} />
        {edges && <Path d={edges} fill="none" strokeOpacity={0.6} />}
        {face && <Path d={face} fill={colors.surface} />}
      </G>
      {numeral ? (
        <SvgText
          {...numeral}
          x={50}
          textAnchor="middle"
          fontFamily={fonts.display}
          fill={colors.text}
        >
          {value}
        </SvgText>
      ) : (
        getPipCenters(value).map((center, index) => (
          <Circle key={index} {...center} r={7.5} fill={colors.text} />
        ))
      )}
    </Svg>
  );
}
