import {
  passTurn,
  pauseTimer,
  resumeTimer,
  startTimer,
  type Timer,
  type TimerMode,
} from "@palmares/core";

import { useServices } from "@/services/context";

import { type ToolsState, useToolsStore } from "../toolsState";

interface TimerActions {
  /** Replaces any active timer, and shows the new one. */
  start(mode: TimerMode): void;
  pause(): void;
  resume(): void;
  /** Defaults to the next player. */
  passTurn(playerIndex?: number): void;
  reset(mode: TimerMode): void;
}

function createTimer(state: ToolsState, mode: TimerMode, nowMs: number): Timer {
  const limitMs = mode === "stopwatch" ? null : state.limitSecondsByMode[mode] * 1000;
  const playerCount = mode === "perTurn" ? state.players.length : 1;
  return startTimer({ mode, limitMs, playerCount }, nowMs);
}

export function useTimerActions(): TimerActions {
  const { getTime, haptics, notifications } = useServices();
  const store = useToolsStore();

  function updateTimer(update: (timer: Timer, nowMs: number) => Timer): void {
    const { activeTimer } = store.getState();
    if (!activeTimer) return;
    store.setState({
      activeTimer: { ...activeTimer, timer: update(activeTimer.timer, getTime()) },
    });
    haptics.play("selection");
  }

  return {
    start(mode) {
      const state = store.getState();
      const timer = createTimer(state, mode, getTime());
      const players = mode === "perTurn" ? state.players : [];
      store.setState({ selectedTool: "timer", timerMode: mode, activeTimer: { timer, players } });
      haptics.play("impact");
      if (timer.limitMs !== null && state.notificationPermission === "undetermined") {
        void notifications
          .requestPermission()
          .then((notificationPermission) => store.setState({ notificationPermission }));
      }
    },
    pause: () => updateTimer(pauseTimer),
    resume: () => updateTimer(resumeTimer),
    passTurn: (playerIndex) => updateTimer((timer, nowMs) => passTurn(timer, nowMs, playerIndex)),
    reset: (mode) => store.setState({ timerMode: mode, activeTimer: null }),
  };
}
