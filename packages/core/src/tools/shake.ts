/** In g, gravity included. */
interface Acceleration {
  x: number;
  y: number;
  z: number;
}

const PEAK_THRESHOLD_G = 1.9;

/** Peaks closer together than this belong to one gesture. */
const MAX_PEAK_GAP_MS = 600;

/** Putting the phone down on the table makes a single peak. */
const REQUIRED_PEAK_COUNT = 2;

/** Returns a function that takes each sensor sample and is true once for each shake. */
export function createShakeDetector(): (acceleration: Acceleration, timeMs: number) => boolean {
  let wasAboveThreshold = false;
  let peakCount = 0;
  let lastPeakAtMs = -Infinity;

  return ({ x, y, z }, timeMs) => {
    const isAboveThreshold = Math.hypot(x, y, z) > PEAK_THRESHOLD_G;
    const isNewPeak = isAboveThreshold && !wasAboveThreshold;
    wasAboveThreshold = isAboveThreshold;
    if (!isNewPeak) return false;
    peakCount = timeMs - lastPeakAtMs > MAX_PEAK_GAP_MS ? 1 : peakCount + 1;
    lastPeakAtMs = timeMs;
    return peakCount === REQUIRED_PEAK_COUNT;
  };
}
