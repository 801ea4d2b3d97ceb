import type { DiceRoll, DiceSelection, Timer, TimerMode } from "@palmares/core";
import { createContext, use } from "react";
import { type StoreApi, useStore } from "zustand";

import type { PermissionStatus } from "@/services/types";

export const TOOL_NAMES = ["timer", "dice", "turnOrder"] as const;

export type LimitedTimerMode = Exclude<TimerMode, "stopwatch">;

/** Someone at the table: a typed name, or a player picked from a league. */
export interface TablePlayer {
  /** The league player's id, or a random one for a typed name. */
  id: string;
  name: string;
  color: string;
}

export interface ActiveTimer {
  timer: Timer;
  /** A copy taken at the start, so that editing the table leaves the totals intact. */
  players: TablePlayer[];
}

export interface ToolsState {
  selectedTool: (typeof TOOL_NAMES)[number];
  diceSelection: DiceSelection;
  rolls: DiceRoll[];
  players: TablePlayer[];
  isShuffled: boolean;
  timerMode: TimerMode;
  limitSecondsByMode: Record<LimitedTimerMode, number>;
  activeTimer: ActiveTimer | null;
  notificationPermission: PermissionStatus;
}

export const INITIAL_TOOLS_STATE: ToolsState = {
  selectedTool: "timer",
  diceSelection: { dieType: "d6", diceCount: 2 },
  rolls: [],
  players: [],
  isShuffled: false,
  timerMode: "countdown",
  limitSecondsByMode: { countdown: 180, perTurn: 60 },
  activeTimer: null,
  notificationPermission: "undetermined",
};

export const ToolsContext = createContext<StoreApi<ToolsState> | null>(null);

export function useToolsStore(): StoreApi<ToolsState> {
  const store = use(ToolsContext);
  if (!store) throw new Error("useToolsStore was called outside ToolsProvider");
  return store;
}

export function useToolsState(): ToolsState {
  return useStore(useToolsStore());
}
