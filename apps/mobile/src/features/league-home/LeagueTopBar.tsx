import type { ReactElement, ReactNode } from "react";

import { TopBar } from "@/ui/TopBar";

import { useCurrentLeague } from "./useCurrentLeague";
import { useGoBack } from "../navigation/useGoBack";

/** The top bar of a screen that opens from a league's tabs. */
export function LeagueTopBar({ children }: { children?: ReactNode }): ReactElement {
  const { league } = useCurrentLeague().records;
  const goBack = useGoBack(`/league/${league.id}/standings`);
  return (
    <TopBar backLabel={league.name} onBack={goBack}>
      {children}
    </TopBar>
  );
}
