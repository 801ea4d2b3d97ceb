import { createShakeDetector } from "@palmares/core";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";

import { useServices } from "@/services/context";

/** Calls `onShake` while the screen is focused. Returns whether the device can sense a shake. */
export function useShake(onShake: () => void): boolean {
  const { motionSensor, getTime } = useServices();
  const isFocused = useIsFocused();
  const [isAvailable, setIsAvailable] = useState(false);
  const handleShake = useEffectEvent(onShake);

  useEffect(() => {
    motionSensor.isAvailable().then(setIsAvailable, () => setIsAvailable(false));
  }, [motionSensor]);

  useEffect(() => {
    if (!isAvailable || !isFocused) return;
    const detectShake = createShakeDetector();
    return motionSensor.subscribe((acceleration) => {
      if (detectShake(acceleration, getTime())) handleShake();
    });
  }, [isAvailable, isFocused, motionSensor, getTime]);

  return isAvailable;
}
