import type { CatalogueGame } from "@palmares/api-schema";
import { MIN_SEARCH_LENGTH, searchGames } from "@palmares/core";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { unwrapResponse, useApi } from "@/api";
import { useServices } from "@/services/context";
import { useAccountStorage } from "@/sync";

import { cacheGames, readCachedGames } from "./catalogueCache";

const DEBOUNCE_MS = 250;
const STALE_TIME_MS = 10 * 60_000;
const MAX_CACHED_RESULT_COUNT = 20;

interface CatalogueSearch {
  /** `idle`: the query is too short. While `loading` or `unavailable`, `games` are cached ones. */
  status: "idle" | "loading" | "loaded" | "unavailable";
  games: CatalogueGame[];
  attribution: string | null;
  /** Searches at once, however short the query is. */
  searchNow(): void;
}

export function useCatalogueSearch(query: string): CatalogueSearch {
  const api = useApi();
  const storage = useAccountStorage();
  const { getTime } = useServices();
  const [cachedGames, setCachedGames] = useState(() => readCachedGames(storage));
  const [requestedQuery, setRequestedQuery] = useState("");
  const isLongEnough = [...query].length >= MIN_SEARCH_LENGTH;
  const isRequested = query !== "" && query === requestedQuery;

  useEffect(() => {
    if (!isLongEnough) return;
    const timer = setTimeout(() => setRequestedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query, isLongEnough]);

  const search = useQuery({
    queryKey: ["games", "search", query],
    enabled: isRequested,
    staleTime: STALE_TIME_MS,
    async queryFn({ signal }) {
      const request = api.GET("/games/search", { params: { query: { q: query } }, signal });
      const games = await unwrapResponse(request);
      cacheGames(storage, games, getTime());
      setCachedGames(readCachedGames(storage));
      return games;
    },
  });
  const attribution = useQuery({
    queryKey: ["games", "attribution"],
    enabled: search.isSuccess,
    staleTime: Infinity,
    queryFn: () => unwrapResponse(api.GET("/games/attribution")),
  });

  function getStatus(): CatalogueSearch["status"] {
    if (search.data) return "loaded";
    if (!isLongEnough && !isRequested) return "idle";
    return search.isError && !search.isFetching ? "unavailable" : "loading";
  }

  const status = getStatus();
  const cachedResults = status === "idle" || search.data ? [] : searchGames(cachedGames, query);
  return {
    status,
    games: search.data ?? cachedResults.slice(0, MAX_CACHED_RESULT_COUNT),
    attribution: attribution.data?.attribution ?? null,
    searchNow() {
      if (isRequested) void search.refetch();
      else setRequestedQuery(query);
    },
  };
}
