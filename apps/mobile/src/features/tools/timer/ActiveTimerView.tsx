import { formatClock, getNextPlayerIndex, type TimerMode, type TimerReading } from "@palmares/core";
import type { TFunction } from "i18next";
import BellOff from "lucide-react-native/icons/bell-off";
import Pause from "lucide-react-native/icons/pause";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { useServices } from "@/services/context";
import { Notice } from "@/ui/Notice";

import { ActionBar } from "../ActionBar";
import { ToolFrame, type ToolProps } from "../ToolFrame";
import { type ActiveTimer, type TablePlayer, useToolsState } from "../toolsState";
import { LogMatchButton } from "./LogMatchButton";
import { ResetTimerDialog } from "./ResetTimerDialog";
import { TimerModeChips } from "./TimerModeChips";
import { TimerPlayers } from "./TimerPlayers";
import { TimerRing } from "./TimerRing";
import { useTimerActions } from "./useTimerActions";
import { useTimerReading } from "./useTimerReading";

const MAX_RING_NAME_LENGTH = 16;

/** A name too long for the ring is cut to its first word. */
function getShortName({ name }: TablePlayer): string {
  return name.length > MAX_RING_NAME_LENGTH ? name.replace(/\s.*/, "") : name;
}

function getRingTexts(
  { timer, players }: ActiveTimer,
  { status, isExpired, displaySeconds }: TimerReading,
  t: TFunction,
): { label: string; clockText: string; caption?: string } {
  const clockText = (isExpired && displaySeconds > 0 ? "+" : "") + formatClock(displaySeconds);
  const player = players[timer.playerIndex];
  const label = player
    ? t("tools.timer.turnOf", { name: getShortName(player) })
    : t(isExpired ? "tools.timer.expired" : `tools.timer.modes.${timer.mode}`);
  const texts = { label, clockText };
  if (status === "paused") return { ...texts, caption: t("tools.timer.paused") };
  const nextPlayer = players[getNextPlayerIndex(timer)];
  if (nextPlayer)
    return { ...texts, caption: t("tools.timer.next", { name: getShortName(nextPlayer) }) };
  if (timer.limitMs === null) return texts;
  return {
    ...texts,
    caption: t("tools.timer.outOf", { duration: formatClock(timer.limitMs / 1000) }),
  };
}

export function ActiveTimerView({
  isTab,
  activeTimer,
}: ToolProps & { activeTimer: ActiveTimer }): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { notificationPermission } = useToolsState();
  const actions = useTimerActions();
  const { timer, players } = activeTimer;
  const reading = useTimerReading(timer);
  const [modeAfterReset, setModeAfterReset] = useState<TimerMode | null>(null);
  const isRunning = reading.status === "running";
  const canPassTurn = isRunning && timer.mode === "perTurn";

  function requestReset(mode: TimerMode): void {
    if (reading.status === "finished") actions.reset(mode);
    else setModeAfterReset(mode);
  }

  const pause = { label: t("tools.timer.pause"), onPress: actions.pause };
  const reset = { label: t("tools.timer.reset"), onPress: () => requestReset(timer.mode) };
  const resume = { label: t("tools.timer.resume"), onPress: actions.resume };
  const nextTurn = { label: t("tools.timer.nextTurn"), onPress: () => actions.passTurn() };
  const resetIcon = { ...reset, icon: RotateCcw };
  const actionsByStatus = {
    running: canPassTurn
      ? { primary: nextTurn, secondary: { ...pause, icon: Pause } }
      : { primary: pause, secondary: resetIcon },
    paused: { primary: resume, secondary: resetIcon },
    finished: { primary: reset },
  };

  return (
    <ToolFrame
      isTab={isTab}
      footer={
        <>
          {!isRunning && <LogMatchButton players={players} durationMs={reading.totalMs} />}
          <ActionBar {...actionsByStatus[reading.status]} />
        </>
      }
    >
      {/* A larger target for the Next turn button, which is the one that screen readers get. */}
      <Pressable
        accessible={false}
        focusable={false}
        onPress={canPassTurn ? nextTurn.onPress : undefined}
      >
        <TimerRing
          {...getRingTexts(activeTimer, reading, t)}
          progress={reading.progress}
          isExpired={reading.isExpired}
        />
      </Pressable>
      {players.length > 0 && (
        <TimerPlayers
          players={players}
          totalsMs={reading.playerTotalsMs}
          currentIndex={timer.playerIndex}
          onSelect={actions.passTurn}
        />
      )}
      <TimerModeChips onChange={requestReset} />
      {isRunning && timer.limitMs !== null && notificationPermission !== "granted" && (
        <Notice
          icon={BellOff}
          message={t("tools.timer.notificationsOff")}
          action={{ label: t("common.openSettings"), onPress: openSystemSettings }}
        />
      )}
      <ResetTimerDialog
        isOpen={modeAfterReset !== null}
        onConfirm={() => actions.reset(modeAfterReset ?? timer.mode)}
        onCancel={() => setModeAfterReset(null)}
      />
    </ToolFrame>
  );
}
