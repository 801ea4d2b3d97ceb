import { type ReactElement, type ReactNode, useEffect, useMemo } from "react";
import { createStore } from "zustand";

import { useReportedWrite } from "@/features/navigation/useReportedWrite";
import { readJson, writeJson } from "@/storage/json";
import { useAccountStorage } from "@/sync";

import { TimerAlerts } from "./timer/TimerAlerts";
import { INITIAL_TOOLS_STATE, ToolsContext, type ToolsState } from "./toolsState";

const STORAGE_KEY = "tools";

/** Sits above the navigator, so that a running timer alerts on every screen. */
export function ToolsProvider({ children }: { children: ReactNode }): ReactElement {
  const tryWrite = useReportedWrite();
  const storage = useAccountStorage();
  const store = useMemo(
    () =>
      createStore<ToolsState>(() => ({
        ...INITIAL_TOOLS_STATE,
        ...readJson<Partial<ToolsState>>(storage, STORAGE_KEY),
      })),
    [storage],
  );

  useEffect(
    () => store.subscribe((state) => tryWrite(() => writeJson(storage, STORAGE_KEY, state))),
    [store, storage, tryWrite],
  );

  return (
    <ToolsContext value={store}>
      <TimerAlerts />
      {children}
    </ToolsContext>
  );
}
