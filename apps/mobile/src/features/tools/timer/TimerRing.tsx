import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Circle } from "react-native-progress";

import { fonts, GUTTER, useColors } from "@/theme";
import { Column } from "@/ui/Layout";
import { Text } from "@/ui/Text";

interface TimerRingProps {
  label: string;
  clockText: string;
  caption?: string;
  progress: number;
  isExpired?: boolean;
}

const MAX_DIAMETER = 284;
const MAX_HEIGHT_RATIO = 0.315;
const MAX_TEXT_SCALE = 1.3;

/** IBM Plex Mono's advance width, as a fraction of its font size. */
const CHARACTER_WIDTH_EM = 0.6;

export function TimerRing({
  label,
  clockText,
  caption,
  progress,
  isExpired = false,
}: TimerRingProps): ReactElement {
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const diameter = Math.floor(
    Math.min(MAX_DIAMETER, width - GUTTER * 2, height * MAX_HEIGHT_RATIO),
  );
  const fontSize = Math.min(
    diameter * 0.24,
    (diameter * 0.76) / (clockText.length * CHARACTER_WIDTH_EM),
  );
  const captionProps = {
    align: "center",
    numberOfLines: 2,
    maxFontSizeMultiplier: MAX_TEXT_SCALE,
    style: { maxWidth: diameter * 0.68 },
  } as const;
  return (
    <View style={styles.ring}>
      <View aria-hidden>
        <Circle
          size={diameter}
          progress={isExpired ? 1 : progress}
          animated={false}
          thickness={6}
          borderWidth={0}
          strokeCap={progress > 0 ? "round" : "butt"}
          color={isExpired ? colors.negative : colors.accent}
          unfilledColor={colors.border}
        />
      </View>
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Column justify="flex-end" fill>
          <Text
            {...captionProps}
            variant="label"
            color={isExpired ? "negative" : "accentText"}
            aria-live="polite"
          >
            {label}
          </Text>
        </Column>
        <Text
          role="timer"
          allowFontScaling={false}
          color={isExpired ? "negative" : "text"}
          style={[styles.clock, { fontSize, lineHeight: fontSize * 1.2 }]}
        >
          {clockText}
        </Text>
        <Column fill>
          <Text {...captionProps} variant="caption" color="textMuted">
            {caption}
          </Text>
        </Column>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: "center" },
  clock: { fontFamily: fonts.monoMedium },
});
