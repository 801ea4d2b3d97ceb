export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;
export const MAX_UTC_OFFSET_MIN = 840;

/** The server takes instants from 1900, and a UTC offset can move one back by a day. */
const MIN_YEAR = 1901;

/** Midnight of that day, counted as if it were UTC. Null when the calendar has no such day. */
export function getDayStartMs(year: number, month: number, day: number): number | null {
  if (year < MIN_YEAR || month < 1 || month > 12 || day < 1) return null;
  const dayStartMs = Date.UTC(year, month - 1, day);
  return dayStartMs < Date.UTC(year, month, 1) ? dayStartMs : null;
}

/** YYYY-MM-DD. */
export function formatLocalDay(localTimeMs: number): string {
  return new Date(localTimeMs).toISOString().slice(0, 10);
}

export function getTimeOfDayMs(hour: number, minute: number, second: number): number | null {
  if (hour > 23 || minute > 59 || second > 59) return null;
  return ((hour * 60 + minute) * 60 + second) * 1000;
}

/**
 * Returns a function to call for each match in rating order. It gives the match a `createdAt` after
 * that of the previous match played at the same instant, so that ids never decide the order.
 */
export function createOrderPreserver(): (playedAtMs: number, createdAtMs: number) => number {
  let previousPlayedAtMs = Number.NaN;
  let previousCreatedAtMs = 0;
  return (playedAtMs, createdAtMs) => {
    previousCreatedAtMs =
      playedAtMs === previousPlayedAtMs
        ? Math.max(createdAtMs, previousCreatedAtMs + 1)
        : createdAtMs;
    previousPlayedAtMs = playedAtMs;
    return previousCreatedAtMs;
  };
}
