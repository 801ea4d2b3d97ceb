// The status changes that bring the server's copy of a championship to the device's state.

import type { Championship, Match, Round } from "@palmares/api-schema";

import type { ChangeInput } from "./changes";

export function createStartInputs({ id, status }: Championship): ChangeInput[] {
  return status === "draft" ? [] : [{ type: "championship.start", championshipId: id }];
}

export function createCloseInputs(rounds: readonly Round[]): ChangeInput[] {
  return rounds
    .filter((round) => round.status === "closed")
    .map(({ id, championshipId }) => ({ type: "round.close", championshipId, roundId: id }));
}

/** `matches` are the league's undeleted matches, as the server holds them before the finish. */
export function createFinishInputs(
  championship: Championship,
  matches: readonly Pick<Match, "id" | "roundId" | "lastChangeId">[],
): ChangeInput[] {
  const { id: championshipId, rounds, finishedAt, finalStandings } = championship;
  if (finishedAt === null || finalStandings === null) return [];
  const countedMatches = matches
    .filter((match) => rounds.some((round) => round.id === match.roundId))
    .map(({ id, lastChangeId }) => ({ matchId: id, lastChangeId }));
  return [
    { type: "championship.finish", championshipId, finishedAt, finalStandings, countedMatches },
  ];
}
