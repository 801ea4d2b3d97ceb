import { Accelerometer } from "expo-sensors";

import type { MotionSensor } from "../types";

const UPDATE_INTERVAL_MS = 40;

export const motionSensor: MotionSensor = {
  isAvailable: () => Accelerometer.isAvailableAsync(),

  subscribe(listener) {
    Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(listener);
    return () => subscription.remove();
  },
};
