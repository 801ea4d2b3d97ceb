import type { Championship } from "@palmares/api-schema";
import { getChampionIds, getOpenRounds } from "@palmares/core";
import { useTranslation } from "react-i18next";

import { useMatchText } from "@/features/matches/useMatchText";
import { useFormatter } from "@/i18n/format";

interface ChampionshipText {
  /** The interpolation values of a sentence about one or more players. */
  getNames(playerIds: readonly string[]): { names: string; count: number };
  /** "Round 3 of 5", or the plan of a draft. */
  formatProgress(championship: Championship): string;
  /** "points 10/7/5 · best 3 rounds count" */
  formatScoring(championship: Championship): string;
  formatChampions(season: Championship): string;
}

export function useChampionshipText(): ChampionshipText {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { formatPlayerNames } = useMatchText();

  const getNames: ChampionshipText["getNames"] = (playerIds) => ({
    names: formatPlayerNames(playerIds),
    count: playerIds.length,
  });

  return {
    getNames,
    formatProgress(championship) {
      const total = championship.rounds.length;
      if (championship.status === "draft") {
        const day = formatDay(championship.startDate, "short");
        return `${t("championships.roundCount", { count: total })} · ${t("championships.startsOn", { day })}`;
      }
      const [current] = getOpenRounds([championship]);
      return current
        ? t("championships.currentRound", { number: current.round.index + 1, total })
        : t("championships.allRoundsClosed");
    },
    formatScoring({ pointsTable, countedRoundLimit }) {
      const points = t("championships.pointsTable", { points: pointsTable.join("/") });
      if (countedRoundLimit === null) return points;
      return `${points} · ${t("championships.bestRounds", { count: countedRoundLimit })}`;
    },
    formatChampions: (season) =>
      t("championships.celebration.champions", getNames(getChampionIds(season))),
  };
}
