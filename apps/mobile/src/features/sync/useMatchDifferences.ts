import type { MatchFields } from "@palmares/api-schema";
import { findRound, getMatchDay } from "@palmares/core";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/i18n/format";

import { useCurrentLeague } from "../league-home/useCurrentLeague";
import { usePlayerDirectory } from "../members/playerDirectory";

const FIELDS = ["game", "results", "playedAt", "duration", "round", "isRated", "note"] as const;

type Field = (typeof FIELDS)[number];

export interface MatchDifference {
  label: string;
  value: string;
  baselineValue: string;
}

/** Returns the function that words each field in which `version` differs from `baseline`. */
export function useMatchDifferences(): (
  version: MatchFields,
  baseline: MatchFields,
) => MatchDifference[] {
  const { t } = useTranslation();
  const format = useFormatter();
  const { gamesById, records } = useCurrentLeague();
  const getPlayer = usePlayerDirectory();

  function describeResults({ results, isCooperativeWin }: MatchFields): string {
    const sides = new Map<string | number, { position: number; names: string[] }>();
    for (const { playerId, position, score, teamIndex } of results) {
      const { name } = getPlayer(playerId);
      const sideKey = isCooperativeWin === null ? (teamIndex ?? playerId) : 0;
      const side = sides.get(sideKey) ?? { position, names: [] };
      side.names.push(score === null ? name : `${name} (${format.formatNumber(score)})`);
      sides.set(sideKey, side);
    }
    return [...sides.values()]
      .map(({ position, names }) => ({ position, players: format.formatList(names.sort()) }))
      .sort(
        (left, right) => left.position - right.position || (left.players < right.players ? -1 : 1),
      )
      .map(({ position, players }) =>
        isCooperativeWin === null
          ? `${format.formatOrdinal(position)}\u00A0${players}`
          : t(isCooperativeWin ? "sync.field.wonTogether" : "sync.field.lostTogether", { players }),
      )
      .join(" · ");
  }

  function describeFields(match: MatchFields): Record<Field, string> {
    const none = t("sync.field.none");
    const day = format.formatDay(getMatchDay(match), "short");
    return {
      game: gamesById.get(match.gameId)?.name ?? t("sync.unknownGame"),
      results: describeResults(match),
      playedAt: `${day}, ${format.formatTime(match.playedAt, match.utcOffsetMin)}`,
      duration: match.durationMin === null ? none : format.formatDuration(match.durationMin),
      round: findRound(records.championships, match.roundId)?.round.name ?? none,
      isRated: t(match.isRated ? "sync.field.yes" : "sync.field.no"),
      note: match.note ?? none,
    };
  }

  return (version, baseline) => {
    const [values, baselineValues] = [describeFields(version), describeFields(baseline)];
    return FIELDS.filter((field) => values[field] !== baselineValues[field]).map((field) => ({
      label: t(`sync.field.${field}`),
      value: values[field],
      baselineValue: baselineValues[field],
    }));
  };
}
