import type { ReactElement } from "react";

import { ToolsScreen } from "@/features/tools/ToolsScreen";

export default function ToolsTabRoute(): ReactElement {
  return <ToolsScreen isTab />;
}
