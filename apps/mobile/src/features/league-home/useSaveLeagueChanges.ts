import type { ChangeInput } from "@/sync";
import { useSaveChanges } from "@/sync";

import { useCurrentLeague } from "./useCurrentLeague";
import { useReportedWrite } from "../navigation/useReportedWrite";

/** Saves one user action in the current league. A failure is shown, and gives false. */
export function useSaveLeagueChanges(): (changes: ChangeInput[]) => boolean {
  const leagueId = useCurrentLeague().records.league.id;
  const saveChanges = useSaveChanges();
  const tryWrite = useReportedWrite();
  return (changes) => tryWrite(() => saveChanges(leagueId, changes));
}
