import { type ReactElement, useId } from "react";
import { Defs, G, Line, LinearGradient, Path, Stop, Text as SvgText } from "react-native-svg";

import { fonts, useColors } from "@/theme";

import type { CurveGeometry, PlotArea } from "./curveGeometry";

const LABEL_FONT_SIZE = 11;

interface CurvePlotProps {
  geometry: CurveGeometry;
  area: PlotArea;
  dateLabels: readonly { index: number; text: string }[];
}

/** The parts of the rating curve that do not move while it is scrubbed. */
export function CurvePlot({ geometry, area, dateLabels }: CurvePlotProps): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  const labelProps = { fill: colors.textMuted, fontFamily: fonts.mono, fontSize: LABEL_FONT_SIZE };
  const fillPath = `${geometry.linePath}V${area.bottom}H${area.left}Z`;
  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.chart} stopOpacity={0.2} />
          <Stop offset="1" stopColor={colors.chart} stopOpacity={0.03} />
        </LinearGradient>
      </Defs>
      {geometry.ticks.map((rating) => {
        const y = geometry.getY(rating);
        return (
          <G key={rating}>
            <Line x1={area.left} x2={area.right} y1={y} y2={y} stroke={colors.border} />
            <SvgText x={0} y={y + LABEL_FONT_SIZE / 3} {...labelProps}>
              {rating}
            </SvgText>
          </G>
        );
      })}
      <Path d={fillPath} fill={`url(#${gradientId})`} />
      <Path
        d={geometry.linePath}
        fill="none"
        stroke={colors.chart}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {dateLabels.map(({ index, text }) => {
        const x = geometry.getX(index);
        const textAnchor = index === 0 ? "start" : x >= area.right - 1 ? "end" : "middle";
        return (
          <SvgText key={index} x={x} y={area.bottom + 18} textAnchor={textAnchor} {...labelProps}>
            {text}
          </SvgText>
        );
      })}
    </G>
  );
}
