import { type ReactElement, type ReactNode, useId, useState } from "react";
import { StyleSheet, type TextStyle, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { getSpace, medalColors, textStyles } from "@/theme";

import { useFontScale } from "./fontScale";
import { Laurel } from "./Laurel";
import { Row } from "./Layout";
import { Text } from "./Text";
import { estimateLongestWordWidth } from "./textWidth";
import { Touchable } from "./Touchable";

export interface PodiumEntry {
  id: string;
  /** 1, 2 or 3. Tied entries share a rank, and so a height and a medal. */
  rank: number;
  name: string;
  value: string;
  /** Shown under the value. */
  detail?: ReactNode;
  accessibilityLabel: string;
  renderAvatar(size: number): ReactNode;
  onPress?(): void;
}

const STEP_HEIGHTS = [92, 76, 66];
const RISE_DELAY_MS = 90;
const MAX_FULL_SIZE_NAME_LENGTH = 8;
const LONG_NAME_FONT_SIZE = 13;
const MIN_FONT_SIZE = 9;
const MAX_FONT_SCALE = 1.3;
const LINE_HEIGHT_RATIO = textStyles.itemTitle.lineHeight / textStyles.itemTitle.fontSize;

/** Shrinks `name` until its longest word fits `width`, so that no word breaks across lines. */
function getNameStyle(name: string, width: number): TextStyle {
  const maxFontSize =
    name.length > MAX_FULL_SIZE_NAME_LENGTH ? LONG_NAME_FONT_SIZE : textStyles.itemTitle.fontSize;
  const fitRatio = Math.min(1, width / estimateLongestWordWidth(name, maxFontSize));
  const fontSize = Math.max(MIN_FONT_SIZE, Math.floor(maxFontSize * fitRatio));
  return { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO };
}

/** The first three of `entries`, which are in finishing order. The first stands in the middle. */
export function Podium({ entries }: { entries: readonly PodiumEntry[] }): ReactElement {
  const [first, second, third] = entries;
  return (
    <Row gap={2} align="flex-end" justify="center">
      {[second, first, third].map((entry) => entry && <PodiumStep key={entry.id} entry={entry} />)}
    </Row>
  );
}

function PodiumStep({ entry }: { entry: PodiumEntry }): ReactElement {
  const gradientId = useId();
  const [width, setWidth] = useState(Infinity);
  const fontScale = Math.min(useFontScale(), MAX_FONT_SCALE);
  const medalColor = medalColors[entry.rank - 1] ?? medalColors[2];
  const step = { minHeight: STEP_HEIGHTS[entry.rank - 1], borderTopColor: medalColor };
  const Container = entry.onPress ? Touchable : View;
  return (
    <Animated.View
      entering={FadeInDown.delay((3 - entry.rank) * RISE_DELAY_MS)}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.column}
    >
      <Container
        accessible
        aria-label={entry.accessibilityLabel}
        {...(entry.onPress && { onPress: entry.onPress })}
        style={styles.content}
      >
        {entry.rank === 1 ? (
          <Laurel size={88}>{entry.renderAvatar(50)}</Laurel>
        ) : (
          <View style={styles.avatar}>{entry.renderAvatar(46)}</View>
        )}
        <Text
          variant="itemTitle"
          align="center"
          numberOfLines={5}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={getNameStyle(entry.name, width / fontScale)}
        >
          {entry.name}
        </Text>
        <View style={[styles.step, step]}>
          <View style={StyleSheet.absoluteFill}>
            <Svg width="100%" height="100%">
              <Defs>
                <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                  <Stop offset="0" stopColor={medalColor} stopOpacity={0.22} />
                  <Stop offset="1" stopColor={medalColor} stopOpacity={0.03} />
                </LinearGradient>
              </Defs>
              <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
            </Svg>
          </View>
          <Text variant="statValue" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {entry.value}
          </Text>
          {entry.detail}
        </View>
      </Container>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, maxWidth: "34%" },
  content: { alignItems: "center" },
  avatar: { marginBottom: getSpace(1.5) },
  step: {
    alignSelf: "stretch",
    alignItems: "center",
    gap: getSpace(0.5),
    marginTop: getSpace(1),
    paddingVertical: getSpace(2),
    borderTopWidth: 3,
  },
});
