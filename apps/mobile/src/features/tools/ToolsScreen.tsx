import type { ReactElement } from "react";

import { DiceTool } from "./dice/DiceTool";
import { TimerTool } from "./timer/TimerTool";
import { useToolsState } from "./toolsState";
import { TurnOrderTool } from "./turn-order/TurnOrderTool";

const TOOLS = { timer: TimerTool, dice: DiceTool, turnOrder: TurnOrderTool };

export function ToolsScreen({ isTab = false }: { isTab?: boolean }): ReactElement {
  const Tool = TOOLS[useToolsState().selectedTool];
  return <Tool isTab={isTab} />;
}
