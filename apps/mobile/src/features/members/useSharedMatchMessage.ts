import { getMatchDay } from "@palmares/core";
import { useTranslation } from "react-i18next";

import { ApiError } from "@/api";
import { useFormatter } from "@/i18n/format";

import { useCurrentLeague } from "../league-home/useCurrentLeague";

/** Words a refused claim or merge by naming the match that both players took part in. */
export function useSharedMatchMessage(): (error: Error) => string | undefined {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { matchesById, gamesById } = useCurrentLeague();
  return (error) => {
    const match = error instanceof ApiError && matchesById.get(error.matchId ?? "");
    const game = match && gamesById.get(match.gameId);
    if (!match || !game) return undefined;
    const day = formatDay(getMatchDay(match), "long");
    return t("members.merge.sameMatch", { game: game.name, day });
  };
}
