import type { MatchFields } from "@palmares/api-schema";
import { getMatchDay } from "@palmares/core";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/i18n/format";
import type { LeagueView } from "@/sync";

/** Returns the function that names a match by its game and day: "Catan, 8 Jan". */
export function useMatchName(): (view: LeagueView, match: MatchFields | undefined) => string {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  return (view, match) => {
    const game = (match && view.gamesById.get(match.gameId)?.name) ?? t("sync.unknownGame");
    return match
      ? t("sync.matchName", { game, day: formatDay(getMatchDay(match), "short") })
      : game;
  };
}
