import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { JoinScreen } from "@/features/leagues/JoinScreen";

export default function JoinLinkRoute(): ReactElement {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <JoinScreen linkedCode={code} />;
}
