import type { ReactElement } from "react";

import { ToolsScreen } from "@/features/tools/ToolsScreen";

export default function GameToolsRoute(): ReactElement {
  return <ToolsScreen />;
}
