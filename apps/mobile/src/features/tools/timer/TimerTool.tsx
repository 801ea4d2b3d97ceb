import type { ReactElement } from "react";

import type { ToolProps } from "../ToolFrame";
import { useToolsState } from "../toolsState";
import { ActiveTimerView } from "./ActiveTimerView";
import { TimerSetup } from "./TimerSetup";

export function TimerTool({ isTab }: ToolProps): ReactElement {
  const { activeTimer } = useToolsState();
  if (!activeTimer) return <TimerSetup isTab={isTab} />;
  return <ActiveTimerView isTab={isTab} activeTimer={activeTimer} />;
}
