import { useEffect, useState } from "react";
import { Easing, useReducedMotion } from "react-native-reanimated";

const DELAY_MS = 350;
const FRAME_DURATION_MS = 30;
const FRAME_COUNT = 30;

/** Eases from 0 to 1 once. It is 1 at once with reduced motion or when not `isEnabled`. */
export function useCountUp(isEnabled: boolean): number {
  const isAnimated = !useReducedMotion() && isEnabled;
  const [frame, setFrame] = useState(0);

  useEffect(() => {
    if (!isAnimated || frame === FRAME_COUNT) return;
    const timer = setTimeout(() => setFrame(frame + 1), frame === 0 ? DELAY_MS : FRAME_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isAnimated, frame]);

  return isAnimated ? Easing.out(Easing.quad)(frame / FRAME_COUNT) : 1;
}
