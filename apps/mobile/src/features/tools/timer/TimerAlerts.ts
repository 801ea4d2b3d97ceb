import { formatClock, getDeadlineMs, readTimer } from "@palmares/core";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/services/context";
import { useAccount } from "@/sync";

import { useToolsState, useToolsStore } from "../toolsState";

const NOTIFICATION_ID = "timer";
const POLL_INTERVAL_MS = 250;

/** The haptic repeats on each poll for this long. A deadline noticed later than this gets none. */
const ALERT_DURATION_MS = 1000;

function useNotificationPermission(): void {
  const { notifications, lifecycle } = useServices();
  const store = useToolsStore();

  useEffect(() => {
    async function refreshPermission(): Promise<void> {
      const notificationPermission = await notifications.getPermission();
      if (notificationPermission !== store.getState().notificationPermission) {
        store.setState({ notificationPermission });
      }
    }
    void refreshPermission();
    // The user may have changed it in the system settings.
    return lifecycle.subscribe((isForeground) => {
      if (isForeground) void refreshPermission();
    });
  }, [notifications, lifecycle, store]);
}

function useDeadlineNotification(): void {
  const { t } = useTranslation();
  const { notifications, getTime } = useServices();
  const { activeTimer, notificationPermission } = useToolsState();
  const url = useAccount().status === "signedOut" ? "/game-tools" : "/tools";

  useEffect(() => {
    const deadlineMs = activeTimer && getDeadlineMs(activeTimer.timer);
    if (!activeTimer || deadlineMs === null || deadlineMs <= getTime()) {
      void notifications.cancel(NOTIFICATION_ID);
      return;
    }
    if (notificationPermission !== "granted") return;
    const { timer, players } = activeTimer;
    const player = players[timer.playerIndex];
    const body = player
      ? t("tools.timer.turnExpired", { name: player.name })
      : t("tools.timer.countdownExpired", { duration: formatClock((timer.limitMs ?? 0) / 1000) });
    const message = { title: t("tools.timer.expired"), body, url };
    void notifications.schedule(NOTIFICATION_ID, message, deadlineMs);
  }, [activeTimer, notificationPermission, notifications, getTime, url, t]);
}

function useRunningTimerFeedback(): void {
  const { screenLock, haptics, getTime } = useServices();
  const timer = useToolsState().activeTimer?.timer;

  useEffect(() => {
    if (!timer || readTimer(timer, getTime()).status !== "running") return;
    const deadlineMs = getDeadlineMs(timer) ?? Infinity;
    const releaseScreen = screenLock.keepAwake();
    let isStopped = false;

    function stopFeedback(): void {
      if (isStopped) return;
      isStopped = true;
      clearInterval(interval);
      releaseScreen();
    }

    // Polling the clock, unlike one long timeout, stays right when the app was suspended.
    const interval = setInterval(() => {
      const overrunMs = getTime() - deadlineMs;
      if (overrunMs < 0) return;
      if (overrunMs < ALERT_DURATION_MS) haptics.play("alert");
      else if (timer.mode === "countdown") stopFeedback();
    }, POLL_INTERVAL_MS);
    return stopFeedback;
  }, [timer, screenLock, haptics, getTime]);
}

/** Keeps the screen awake while the timer runs, and signals its deadline. Renders nothing. */
export function TimerAlerts(): null {
  useNotificationPermission();
  useDeadlineNotification();
  useRunningTimerFeedback();
  return null;
}
