import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";

import { LeagueTopBar } from "@/features/league-home/LeagueTopBar";
import { EmptyState } from "@/ui/EmptyState";
import type { LucideIcon } from "@/ui/Icon";
import { Screen } from "@/ui/Screen";

interface MatchUnavailableScreenProps {
  title: string;
  message: string;
  icon?: LucideIcon;
}

export function MatchUnavailableScreen({
  icon = Lock,
  ...text
}: MatchUnavailableScreenProps): ReactElement {
  return (
    <Screen header={<LeagueTopBar />}>
      <EmptyState icon={icon} {...text} />
    </Screen>
  );
}
