import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";

import { medalColors } from "@/theme";

const PIECE_COUNT = 26;
const STAGGER_MS = 25;
const FALL_DURATION_MS = 700;

// Multiples of two irrational numbers spread the pieces evenly with no visible pattern.
const pieces = Array.from({ length: PIECE_COUNT }, (_, index) => ({
  position: {
    left: `${((index * 0.618) % 1) * 98}%`,
    top: `${((index * 0.414) % 1) * 90}%`,
  } as const,
  shape: {
    backgroundColor: medalColors[index % medalColors.length],
    transform: [{ rotate: `${index * 47}deg` }],
  },
}));

/** A band of confetti that falls into place and stays. */
export function Confetti(): ReactElement {
  return (
    <View aria-hidden style={styles.area}>
      {pieces.map(({ position, shape }, index) => (
        <Animated.View
          key={index}
          entering={FadeInUp.duration(FALL_DURATION_MS).delay(index * STAGGER_MS)}
          style={[styles.anchor, position]}
        >
          <View style={[styles.piece, shape]} />
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { height: 96 },
  anchor: { position: "absolute" },
  piece: { width: 5, height: 11, borderRadius: 1, opacity: 0.7 },
});
