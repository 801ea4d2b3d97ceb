import type { GameFields, MatchFields, MatchResult } from "@palmares/api-schema";
import type { ChampionshipRound } from "@palmares/core";
import { useTranslation } from "react-i18next";

import { usePlayerDirectory } from "@/features/members/playerDirectory";
import { useFormatter } from "@/i18n/format";

const MAX_NAMED_WINNER_COUNT = 3;

export type GameLabel = Pick<GameFields, "name" | "thumbnailUrl">;

interface MatchText {
  /** "Marta won", "A draw" or "Lost together". */
  describeOutcome(match: MatchFields, tense: "won" | "wins"): string;
  formatScore(score: number): string;
  formatPlayerNames(playerIds: readonly string[]): string;
  /** A match can reach the device before its game. */
  getGameLabel(game: GameLabel | null | undefined): GameLabel;
}

export function getWinners(match: MatchFields): MatchResult[] {
  return match.isCooperativeWin === false
    ? []
    : match.results.filter((result) => result.position === 1);
}

export function sortByPosition(results: readonly MatchResult[]): MatchResult[] {
  return [...results].sort(
    (first, second) =>
      first.position - second.position || (first.teamIndex ?? 0) - (second.teamIndex ?? 0),
  );
}

export function getTeamLetter(teamIndex: number): string {
  return String.fromCharCode("A".charCodeAt(0) + teamIndex);
}

export function formatRound({ championship, round }: ChampionshipRound): string {
  return `${championship.name} · ${round.name}`;
}

export function useMatchText(): MatchText {
  const { t } = useTranslation();
  const { formatList, formatNumber } = useFormatter();
  const getPlayer = usePlayerDirectory();

  function formatPlayerNames(playerIds: readonly string[]): string {
    return formatList(playerIds.map((playerId) => getPlayer(playerId).name));
  }

  function describeOutcome(match: MatchFields, tense: "won" | "wins"): string {
    if (match.format === "cooperative") {
      return t(`matches.summary.${match.isCooperativeWin ? "cooperativeWin" : "cooperativeLoss"}`);
    }
    const winnerIds = getWinners(match).map((result) => result.playerId);
    const count = winnerIds.length;
    if (count === match.results.length) return t("matches.summary.draw");
    const names =
      count > MAX_NAMED_WINNER_COUNT
        ? t("common.playerCount", { count })
        : formatPlayerNames(winnerIds);
    return t(`matches.summary.${tense}`, { count, names });
  }

  return {
    describeOutcome,
    formatPlayerNames,
    formatScore: (score) =>
      t("matches.summary.points", { count: Math.abs(score), score: formatNumber(score) }),
    getGameLabel: (game) => game ?? { name: t("matches.unknownGame"), thumbnailUrl: null },
  };
}
