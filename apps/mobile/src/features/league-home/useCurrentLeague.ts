import { createContext, use } from "react";

import type { LeagueView } from "@/sync";

export const CurrentLeagueContext = createContext<LeagueView | null>(null);

/** The league in the current route. */
export function useCurrentLeague(): LeagueView {
  const league = use(CurrentLeagueContext);
  if (!league) throw new Error("useCurrentLeague was called outside a league route");
  return league;
}
