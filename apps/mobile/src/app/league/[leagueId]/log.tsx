import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import type { LogMatchParams } from "@/features/matches/editor/editorState";
import { LogMatchScreen } from "@/features/matches/editor/LogMatchScreen";

export default function LogMatchRoute(): ReactElement {
  return <LogMatchScreen params={useLocalSearchParams<LogMatchParams>()} />;
}
