import type { MotionSensor } from "@/services/types";

const STANDARD_GRAVITY = 9.80665;

export const motionSensor: MotionSensor = {
  isAvailable: async () => "DeviceMotionEvent" in window,

  subscribe(listener) {
    function handleMotion({ accelerationIncludingGravity: acceleration }: DeviceMotionEvent): void {
      listener({
        x: (acceleration?.x ?? 0) / STANDARD_GRAVITY,
        y: (acceleration?.y ?? 0) / STANDARD_GRAVITY,
        z: (acceleration?.z ?? 0) / STANDARD_GRAVITY,
      });
    }
    window.addEventListener("devicemotion", handleMotion);
    return () => window.removeEventListener("devicemotion", handleMotion);
  },
};
