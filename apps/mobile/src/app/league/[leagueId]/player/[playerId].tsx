import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ProfileScreen } from "@/features/players/ProfileScreen";

export default function ProfileRoute(): ReactElement {
  const { playerId } = useLocalSearchParams<{ playerId: string }>();
  return <ProfileScreen playerId={playerId} />;
}
