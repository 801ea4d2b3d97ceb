import type { ImportClock } from "@palmares/core/import-export";

/** Reads a file's local times in this device's time zone, with that day's daylight saving. */
export function getDeviceClock(nowMs: number): ImportClock {
  return {
    nowMs,
    getUtcOffsetMin(localTimeMs) {
      const wallClock = new Date(localTimeMs);
      const instant = new Date(
        wallClock.getUTCFullYear(),
        wallClock.getUTCMonth(),
        wallClock.getUTCDate(),
        wallClock.getUTCHours(),
        wallClock.getUTCMinutes(),
      );
      return 0 - Math.round(instant.getTimezoneOffset());
    },
  };
}
