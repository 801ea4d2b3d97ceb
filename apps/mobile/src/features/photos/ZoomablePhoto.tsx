import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const MAX_SCALE = 5;
const SWIPE_DISTANCE = 60;

interface ZoomablePhotoProps {
  uri: string;
  label: string;
  /** 1 for the next photo, -1 for the previous. A zoomed photo pans instead. */
  onSwipe(direction: 1 | -1): void;
}

export function ZoomablePhoto({ uri, label, onSwipe }: ZoomablePhotoProps): ReactElement {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function resetOffset(): void {
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => {
      scale.set(Math.min(MAX_SCALE, Math.max(1, scale.get() * scaleChange)));
    });
  const pan = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      if (scale.get() > 1) offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationX }) => {
      if (scale.get() > 1) return;
      resetOffset();
      if (Math.abs(translationX) > SWIPE_DISTANCE) onSwipe(translationX < 0 ? 1 : -1);
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : MAX_SCALE / 2));
      resetOffset();
    });
  const transform = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.fill, transform]}>
          <Image source={uri} alt={label} contentFit="contain" style={styles.fill} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
  fill: { flex: 1 },
});
