export const PERIODS = ["allTime", "thisYear", "last30Days"] as const;

export type Period = (typeof PERIODS)[number];

/** The instant of the local midnight at which `period` starts. Today is the last of 30 days. */
export function getPeriodStart(period: Period, nowMs: number): string | null {
  const now = new Date(nowMs);
  switch (period) {
    case "allTime":
      return null;
    case "thisYear":
      return new Date(now.getFullYear(), 0, 1).toISOString();
    case "last30Days":
      return new Date(now.getFullYear(), now.getMonth(), now.getDate() - 29).toISOString();
  }
}
