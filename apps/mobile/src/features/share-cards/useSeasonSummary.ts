import type { Championship, FinalStanding } from "@palmares/api-schema";
import { useTranslation } from "react-i18next";

import { getLocalDay, useFormatter } from "@/i18n/format";

import type { RankedRow } from "./CardRows";

interface SeasonSummary {
  /** "4 Sep – 27 Nov 2026", or "Since 4 Sep 2026" before the finish. */
  period: string;
  rows: RankedRow[];
}

export function useSeasonSummary(
  { startDate, finishedAt }: Championship,
  standings: readonly FinalStanding[],
): SeasonSummary {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();

  function getPeriod(): string {
    if (finishedAt === null) {
      return t("shareCards.season.since", { day: formatDay(startDate, "short", true) });
    }
    const endDate = getLocalDay(new Date(finishedAt));
    const end = formatDay(endDate, "short", true);
    // A championship can be played and finished ahead of its planned start.
    if (endDate <= startDate) return end;
    return `${formatDay(startDate, "short", startDate.slice(0, 4) !== endDate.slice(0, 4))} – ${end}`;
  }

  const rows = standings.map(({ playerId, rank, points, roundWinCount }) => ({
    playerId,
    rank,
    value: String(points),
    detail: t("shareCards.season.roundWins", { count: roundWinCount }),
  }));
  return { period: getPeriod(), rows };
}
