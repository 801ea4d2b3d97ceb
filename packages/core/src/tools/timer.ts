export const TIMER_MODES = ["countdown", "stopwatch", "perTurn"] as const;

export type TimerMode = (typeof TIMER_MODES)[number];
export type TimerStatus = "running" | "paused" | "finished";

/**
 * Holds timestamps and no ticking counter, so that it stays right through backgrounding and a
 * restart. A countdown or a stopwatch is a single turn of a single player.
 */
export interface Timer {
  mode: TimerMode;
  /** The length of a turn. Null for a stopwatch. */
  limitMs: number | null;
  playerIndex: number;
  /** For each player, the sum of their completed turns. */
  completedTurnsMs: number[];
  /** The current turn's time before `resumedAtMs`. */
  accumulatedMs: number;
  /** Null while paused. */
  resumedAtMs: number | null;
}

export interface TimerReading {
  status: TimerStatus;
  /** Time left, rounded up; or time elapsed or overrun, rounded down. */
  displaySeconds: number;
  /** The turn's limit has been reached. */
  isExpired: boolean;
  /** From 0 to 1: the part of the limit that is left, or of a stopwatch's current minute. */
  progress: number;
  playerTotalsMs: number[];
  totalMs: number;
}

const MS_PER_SECOND = 1000;
const MS_PER_MINUTE = 60_000;

export function startTimer(
  { mode, limitMs, playerCount }: Pick<Timer, "mode" | "limitMs"> & { playerCount: number },
  nowMs: number,
): Timer {
  const completedTurnsMs = new Array<number>(playerCount).fill(0);
  return { mode, limitMs, playerIndex: 0, completedTurnsMs, accumulatedMs: 0, resumedAtMs: nowMs };
}

function getTurnElapsedMs(timer: Timer, nowMs: number): number {
  // The system clock can be set back while the timer runs.
  const elapsedMs = timer.accumulatedMs + Math.max(0, nowMs - (timer.resumedAtMs ?? nowMs));
  // A countdown stops at its limit. A turn overruns it, and the player's total shows that.
  return timer.mode === "countdown" ? Math.min(elapsedMs, timer.limitMs ?? Infinity) : elapsedMs;
}

function getPlayerTotalsMs(timer: Timer, nowMs: number): number[] {
  return timer.completedTurnsMs.map((totalMs, index) =>
    index === timer.playerIndex ? totalMs + getTurnElapsedMs(timer, nowMs) : totalMs,
  );
}

export function pauseTimer(timer: Timer, nowMs: number): Timer {
  return { ...timer, accumulatedMs: getTurnElapsedMs(timer, nowMs), resumedAtMs: null };
}

export function resumeTimer(timer: Timer, nowMs: number): Timer {
  return { ...timer, resumedAtMs: timer.resumedAtMs ?? nowMs };
}

export function getNextPlayerIndex(timer: Timer): number {
  return (timer.playerIndex + 1) % timer.completedTurnsMs.length;
}

/** Starts a new turn for `playerIndex`. A paused timer stays paused. */
export function passTurn(
  timer: Timer,
  nowMs: number,
  playerIndex = getNextPlayerIndex(timer),
): Timer {
  return {
    ...timer,
    playerIndex,
    completedTurnsMs: getPlayerTotalsMs(timer, nowMs),
    accumulatedMs: 0,
    resumedAtMs: timer.resumedAtMs === null ? null : nowMs,
  };
}

/** When the current turn reaches its limit, which may be in the past. Null if it never will. */
export function getDeadlineMs({ limitMs, accumulatedMs, resumedAtMs }: Timer): number | null {
  if (limitMs === null || resumedAtMs === null || accumulatedMs >= limitMs) return null;
  return resumedAtMs + limitMs - accumulatedMs;
}

function getStatus(timer: Timer, isExpired: boolean): TimerStatus {
  if (timer.mode === "countdown" && isExpired) return "finished";
  return timer.resumedAtMs === null ? "paused" : "running";
}

export function readTimer(timer: Timer, nowMs: number): TimerReading {
  const { limitMs } = timer;
  const elapsedMs = getTurnElapsedMs(timer, nowMs);
  const remainingMs = (limitMs ?? 0) - elapsedMs;
  const isExpired = limitMs !== null && remainingMs <= 0;
  const playerTotalsMs = getPlayerTotalsMs(timer, nowMs);
  return {
    status: getStatus(timer, isExpired),
    displaySeconds: Math.abs(Math.ceil(remainingMs / MS_PER_SECOND)),
    isExpired,
    progress:
      limitMs === null
        ? (elapsedMs % MS_PER_MINUTE) / MS_PER_MINUTE
        : Math.max(0, remainingMs / limitMs),
    playerTotalsMs,
    totalMs: playerTotalsMs.reduce((sum, totalMs) => sum + totalMs, 0),
  };
}

/** 42 gives "0:42", and 3725 gives "1:02:05". A fraction of a second is dropped. */
export function formatClock(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(Math.floor(totalSeconds) % 60).padStart(2, "0");
  return hours > 0 ? `${hours}:${minutes.padStart(2, "0")}:${seconds}` : `${minutes}:${seconds}`;
}
