import type { MatchRevision } from "@palmares/api-schema";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { unwrapResponse, useApi } from "@/api";
import { useSyncStatus } from "@/sync";

import { useCurrentLeague } from "../league-home/useCurrentLeague";

/** The audit of the current league, or of one match, newest first. */
export function useRevisions(matchId?: string): UseQueryResult<MatchRevision[]> {
  const api = useApi();
  const { records, isLocal } = useCurrentLeague();
  const isOffline = useSyncStatus().phase === "offline";
  const leagueId = records.league.id;
  const latestVersion = records.matches.reduce((max, { version }) => Math.max(max, version), 0);
  return useQuery({
    // The last two make it load again when a match changes and when the connection returns.
    queryKey: ["audit", leagueId, matchId, latestVersion, isOffline],
    queryFn: () =>
      unwrapResponse(
        api.GET("/leagues/{league_id}/audit", {
          params: { path: { league_id: leagueId }, query: { matchId } },
        }),
      ),
    placeholderData: keepPreviousData,
    enabled: !isLocal,
  });
}
