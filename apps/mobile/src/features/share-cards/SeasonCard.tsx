import type { Championship } from "@palmares/api-schema";
import { getChampionshipTable, getSeasonRecap } from "@palmares/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { useFormatter } from "@/i18n/format";
import { StatRow } from "@/ui/StatRow";

import { CardFrame } from "./CardFrame";
import { CardPodium, CardRunnersUp } from "./CardRows";
import { SeasonHighlights } from "./SeasonHighlights";
import { useSeasonSummary } from "./useSeasonSummary";

interface SeasonCardProps {
  championship: Championship;
  hasRunnersUp?: boolean;
}

const MINUTES_PER_HOUR = 60;

/** A season's podium and recap, or the current podium of a championship that is still active. */
export function SeasonCard({ championship, hasRunnersUp = false }: SeasonCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { replay, records } = useCurrentLeague();
  const { standings, rounds } = getChampionshipTable(replay, championship);
  const { period, rows } = useSeasonSummary(championship, standings);
  const recap = getSeasonRecap(rounds);
  const isFinished = championship.status === "finished";
  const hourCount = Math.round(recap.durationMin / MINUTES_PER_HOUR);
  const stats = [
    { label: t("shareCards.season.rounds"), value: String(recap.playedRoundCount) },
    { label: t("shareCards.season.players"), value: String(standings.length) },
    hourCount > 0
      ? {
          label: t("shareCards.season.played"),
          value: formatDuration(hourCount * MINUTES_PER_HOUR),
        }
      : { label: t("shareCards.season.matches"), value: String(recap.matchCount) },
  ];
  return (
    <CardFrame
      eyebrow={t(`shareCards.season.${isFinished ? "final" : "live"}`, {
        league: records.league.name,
      })}
      title={championship.name}
      subtitle={period}
    >
      <CardPodium rows={rows} />
      {hasRunnersUp && <CardRunnersUp rows={rows} />}
      <StatRow stats={stats} />
      {isFinished && <SeasonHighlights recap={recap} />}
    </CardFrame>
  );
}
