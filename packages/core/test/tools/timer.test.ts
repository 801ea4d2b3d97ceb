import { describe, expect, test } from "vitest";

import {
  formatClock,
  getDeadlineMs,
  passTurn,
  pauseTimer,
  readTimer,
  resumeTimer,
  startTimer,
} from "../../src";

const START_MS = Date.parse("2026-06-12T19:00:00.000Z");

function getTimeAt(seconds) {
  return START_MS + seconds * 1000;
}

describe("countdown", () => {
  const timer = startTimer({ mode: "countdown", limitMs: 60_000, playerCount: 1 }, START_MS);

  test("rounds the remaining time up", () => {
    expect(readTimer(timer, getTimeAt(59.9))).toMatchObject({
      status: "running",
      displaySeconds: 1,
    });
  });

  test("reports the remaining part of its limit", () => {
    expect(readTimer(timer, getTimeAt(15)).progress).toBe(0.75);
  });

  test("stands still while paused", () => {
    const paused = pauseTimer(timer, getTimeAt(18));

    expect(readTimer(paused, getTimeAt(500))).toMatchObject({
      status: "paused",
      displaySeconds: 42,
    });
  });

  test("has no deadline while paused", () => {
    expect(getDeadlineMs(pauseTimer(timer, getTimeAt(18)))).toBeNull();
  });

  test("moves its deadline by the length of a pause", () => {
    const resumed = resumeTimer(pauseTimer(timer, getTimeAt(18)), getTimeAt(118));

    expect(getDeadlineMs(resumed)).toBe(getTimeAt(160));
  });

  test("is finished at its limit when first read long afterwards", () => {
    expect(readTimer(timer, getTimeAt(3600))).toMatchObject({
      status: "finished",
      displaySeconds: 0,
      totalMs: 60_000,
    });
  });

  test("never exceeds its limit when the clock is set back", () => {
    expect(readTimer(timer, getTimeAt(-3600)).displaySeconds).toBe(60);
  });
});

describe("stopwatch", () => {
  const timer = startTimer({ mode: "stopwatch", limitMs: null, playerCount: 1 }, START_MS);

  test("rounds the elapsed time down", () => {
    expect(readTimer(timer, getTimeAt(90.9))).toMatchObject({
      displaySeconds: 90,
      isExpired: false,
    });
  });

  test("loses no time when resumed twice", () => {
    expect(readTimer(resumeTimer(timer, getTimeAt(10)), getTimeAt(20)).displaySeconds).toBe(20);
  });
});

describe("per-turn timer", () => {
  const timer = startTimer({ mode: "perTurn", limitMs: 30_000, playerCount: 2 }, START_MS);

  test("gives the next player a whole turn", () => {
    const passed = passTurn(timer, getTimeAt(12));

    expect([passed.playerIndex, getDeadlineMs(passed)]).toEqual([1, getTimeAt(42)]);
  });

  test("sums each player's turns, the current one included", () => {
    const passedTwice = passTurn(passTurn(timer, getTimeAt(12)), getTimeAt(20));

    expect(readTimer(passedTwice, getTimeAt(25)).playerTotalsMs).toEqual([17_000, 8000]);
  });

  test("keeps counting when a turn overruns", () => {
    expect(readTimer(timer, getTimeAt(45))).toMatchObject({
      status: "running",
      isExpired: true,
      displaySeconds: 15,
      totalMs: 45_000,
    });
  });

  test("has no second deadline when resumed after an overrun", () => {
    const resumed = resumeTimer(pauseTimer(timer, getTimeAt(30.5)), getTimeAt(50));

    expect(getDeadlineMs(resumed)).toBeNull();
  });

  test("stays paused when the turn is passed", () => {
    const passed = passTurn(pauseTimer(timer, getTimeAt(5)), getTimeAt(60));

    expect(readTimer(passed, getTimeAt(90))).toMatchObject({ status: "paused", totalMs: 5000 });
  });
});

test.each([
  [0, "0:00"],
  [42.9, "0:42"],
  [600, "10:00"],
  [3725, "1:02:05"],
])("formats %d seconds as %s", (seconds, expected) => {
  expect(formatClock(seconds)).toBe(expected);
});
