import { readTimer, type Timer, type TimerReading } from "@palmares/core";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";

import { useServices } from "@/services/context";

const TICK_INTERVAL_MS = 100;

/** Re-renders on each tick while `timer` is running and its screen is focused. */
export function useTimerReading(timer: Timer): TimerReading {
  const { getTime } = useServices();
  const isFocused = useIsFocused();
  const [nowMs, setNowMs] = useState(getTime);
  const reading = readTimer(timer, nowMs);
  const isTicking = isFocused && reading.status === "running";

  useEffect(() => {
    if (!isTicking) return;
    const interval = setInterval(() => setNowMs(getTime()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isTicking, getTime]);

  return reading;
}
