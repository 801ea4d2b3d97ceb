import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";

/** The change id of a finish that the server rejected because its matches had changed. */
export function useOutdatedFinishId(championshipId: string): string | undefined {
  return useCurrentLeague().unsyncedChanges.find(
    ({ change, rejectionCode }) =>
      change.type === "championship.finish" &&
      change.championshipId === championshipId &&
      rejectionCode === "standings_outdated",
  )?.change.changeId;
}
