import type { Championship, ErrorCode, Match, Round, RoundFields } from "@palmares/api-schema";

import type { RoundResult } from "./roundResults";

export interface ChampionshipRound {
  championship: Championship;
  round: Round;
}

type RoundRefusalCode = Extract<
  ErrorCode,
  | "unknown_reference"
  | "season_finished"
  | "championship_not_active"
  | "round_closed"
  | "wrong_round_game"
>;

export function findRound(
  championships: readonly Championship[],
  roundId: string | null,
): ChampionshipRound | undefined {
  for (const championship of championships) {
    const round = championship.rounds.find(({ id }) => id === roundId);
    if (round && championship.deletedAt === null) return { championship, round };
  }
  return undefined;
}

function acceptsGame(round: Pick<Round, "gameId">, gameId: string): boolean {
  return round.gameId === null || round.gameId === gameId;
}

/** The rounds that take a new match of `gameId`, or of some game when it is omitted. */
export function getOpenRounds(
  championships: readonly Championship[],
  gameId?: string,
): ChampionshipRound[] {
  return championships
    .filter(({ status, deletedAt }) => status === "active" && deletedAt === null)
    .flatMap((championship) => championship.rounds.map((round) => ({ championship, round })))
    .filter(({ round }) => round.status === "open")
    .filter(({ round }) => gameId === undefined || acceptsGame(round, gameId));
}

/**
 * Why `match` cannot be saved with its `roundId`, or null when it can. `previousRoundId` is the
 * round of the stored match being edited, which keeps that round after it closes.
 */
export function getRoundRefusalCode(
  championships: readonly Championship[],
  match: Pick<Match, "roundId" | "gameId">,
  previousRoundId: string | null = null,
): RoundRefusalCode | null {
  if (match.roundId === null) return null;
  const target = findRound(championships, match.roundId);
  if (!target) return "unknown_reference";
  if (target.championship.status === "finished") return "season_finished";
  if (target.championship.status === "draft") return "championship_not_active";
  if (target.round.status === "closed" && match.roundId !== previousRoundId) return "round_closed";
  return acceptsGame(target.round, match.gameId) ? null : "wrong_round_game";
}

/** Whether each match of `storedRounds` still has a round, and one that takes its game, in `rounds`. */
export function canReplaceRounds(
  storedRounds: readonly RoundResult[],
  rounds: readonly Pick<RoundFields, "id" | "gameId">[],
): boolean {
  return storedRounds.every(({ round: { id }, outcomes }) => {
    const replacement = rounds.find((round) => round.id === id);
    return outcomes.every(({ match }) => replacement && acceptsGame(replacement, match.gameId));
  });
}

export function isMatchInFinishedSeason(
  championships: readonly Championship[],
  match: Pick<Match, "roundId">,
): boolean {
  return findRound(championships, match.roundId)?.championship.status === "finished";
}
