import { getMatchDay, INITIAL_RATING, type RatingPoint } from "@palmares/core";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Circle, Line } from "react-native-svg";

import { type Formatter, useFormatter } from "@/i18n/format";
import type { LeagueView } from "@/sync";
import { GUTTER, useColors } from "@/theme";
import { Column } from "@/ui/Layout";

import { createCurveGeometry, type CurveGeometry, type PlotArea } from "./curveGeometry";
import { CurvePlot } from "./CurvePlot";
import { CurveReadout } from "./CurveReadout";
import { useCurrentLeague } from "../league-home/useCurrentLeague";

const HEIGHT = 160;
const CURSOR_RADIUS = 5;
const PAN_THRESHOLD = 6;
const MONTH_LABEL_MIN_SPAN_MS = 120 * 24 * 60 * 60 * 1000;
const SLIDER_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface RatingCurveProps {
  /** Oldest first. On the curve, index 0 is the initial rating and index `n` follows match `n`. */
  points: readonly RatingPoint[];
  peakRating: number;
}

export function RatingCurve({ points, peakRating }: RatingCurveProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { matchesById } = useCurrentLeague();
  const width = useWindowDimensions().width - 2 * GUTTER;
  const area = { left: 36, right: width - CURSOR_RADIUS - 1, top: 8, bottom: HEIGHT - 24 };
  const ratings = [INITIAL_RATING, ...points.map((point) => point.rating)];
  const geometry = createCurveGeometry(ratings, area);
  const summary = t("players.curve.summary", {
    start: INITIAL_RATING,
    end: ratings.at(-1) ?? INITIAL_RATING,
    matches: t("common.matchCount", { count: points.length }),
    peak: peakRating,
  });
  return (
    <CurveScrubber points={points} geometry={geometry} area={area} summary={summary}>
      <CurvePlot
        geometry={geometry}
        area={area}
        dateLabels={getDateLabels(points, matchesById, formatter)}
      />
    </CurveScrubber>
  );
}

interface CurveScrubberProps {
  points: readonly RatingPoint[];
  geometry: CurveGeometry;
  area: PlotArea;
  summary: string;
  children: ReactNode;
}

/** Owns the cursor, so that scrubbing does not render the plot in `children` again. */
function CurveScrubber({
  points,
  geometry,
  area,
  summary,
  children,
}: CurveScrubberProps): ReactElement | null {
  const colors = useColors();
  const [requestedIndex, setRequestedIndex] = useState(Infinity);
  const index = Math.max(1, Math.min(requestedIndex, points.length));
  const point = points[index - 1];
  if (!point) return null;

  const moveCursor = ({ x }: { x: number }): void => setRequestedIndex(geometry.findIndex(x));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
      .failOffsetY([-2 * PAN_THRESHOLD, 2 * PAN_THRESHOLD])
      .onUpdate(moveCursor),
    Gesture.Tap().runOnJS(true).onStart(moveCursor),
  );
  const x = geometry.getX(index);

  return (
    <Column>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          // iOS ignores role="slider", and VoiceOver would then offer no swipe up or down.
          accessibilityRole="adjustable"
          aria-label={summary}
          aria-valuemin={1}
          aria-valuemax={points.length}
          aria-valuenow={index}
          aria-valuetext={String(point.rating)}
          accessibilityActions={SLIDER_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            setRequestedIndex(index + (nativeEvent.actionName === "increment" ? 1 : -1))
          }
        >
          <Svg width="100%" height={HEIGHT}>
            {children}
            <Line
              x1={x}
              x2={x}
              y1={area.top}
              y2={area.bottom}
              stroke={colors.accent}
              strokeDasharray="2 3"
            />
            <Circle
              cx={x}
              cy={geometry.getY(point.rating)}
              r={CURSOR_RADIUS}
              fill={colors.accent}
              stroke={colors.background}
              strokeWidth={1.5}
            />
          </Svg>
        </View>
      </GestureDetector>
      <CurveReadout point={point} />
    </Column>
  );
}

/** Dates under the first, middle and last points, without repeats. */
function getDateLabels(
  points: readonly RatingPoint[],
  matchesById: LeagueView["matchesById"],
  { formatDay }: Formatter,
): { index: number; text: string }[] {
  const samples = [0, Math.round(points.length / 2), points.length].flatMap((index) => {
    const point = points[Math.max(0, index - 1)];
    const match = point && matchesById.get(point.matchId);
    return match ? { index, day: getMatchDay(match) } : [];
  });
  const times = samples.map(({ day }) => Date.parse(day));
  const isLongSpan = Math.max(...times) - Math.min(...times) > MONTH_LABEL_MIN_SPAN_MS;
  return samples
    .map(({ index, day }) => ({
      index,
      text: formatDay(day, isLongSpan ? "month" : "short", isLongSpan),
    }))
    .filter(({ text }, labelIndex, labels) => text !== labels[labelIndex - 1]?.text);
}
