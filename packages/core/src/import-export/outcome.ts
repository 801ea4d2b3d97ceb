import { MAX_PARTICIPANT_COUNT, MIN_PARTICIPANT_COUNT } from "../limits";
import { renumberPositions } from "../matches";
import type { PlayOutcome, SkipReason, SourcePlayer } from "./history";

/** One player's row of a play, as the source has it. */
export interface Participant {
  player: SourcePlayer;
  isWinner: boolean;
  rank: number | null;
  score: number | null;
  team: string | null;
}

export function getParticipantSkipReason(participants: readonly Participant[]): SkipReason | null {
  if (participants.length < MIN_PARTICIPANT_COUNT) return "too_few_players";
  if (participants.length > MAX_PARTICIPANT_COUNT) return "too_many_players";
  const players = new Set(participants.map(({ player }) => player));
  return players.size < participants.length ? "duplicate_player" : null;
}

export function getCooperativeOutcome(
  participants: readonly Participant[],
  isCooperativeWin: boolean,
): PlayOutcome {
  return {
    format: "cooperative",
    isRated: false,
    isCooperativeWin,
    results: participants.map(({ player, score }) => ({
      player,
      position: 1,
      score,
      teamIndex: null,
    })),
  };
}

/** Lower is better. Flagged winners lead; the rest follow by rank, else by score, else tie. */
function getSortKeys(participants: readonly Participant[], isLowestScoreBest: boolean): number[] {
  const hasRanks = participants.every(({ rank }) => rank !== null);
  const hasScores = participants.every(({ score }) => score !== null);
  return participants.map(({ isWinner, rank, score }) => {
    if (isWinner) return -Number.MAX_VALUE;
    if (hasRanks) return rank ?? 0;
    if (hasScores) return (score ?? 0) * (isLowestScoreBest ? 1 : -1);
    return 0;
  });
}

/** Null unless every row has a team, and there are at least 2 teams but fewer teams than rows. */
function getTeamIndexes(participants: readonly Participant[]): number[] | null {
  if (participants.some(({ team }) => team === null)) return null;
  const teams = [...new Set(participants.map(({ team }) => team))];
  if (teams.length < 2 || teams.length === participants.length) return null;
  return participants.map(({ team }) => teams.indexOf(team));
}

function shareBestSortKeys(sortKeys: readonly number[], teamIndexes: readonly number[]): number[] {
  return teamIndexes.map((teamIndex) =>
    Math.min(...sortKeys.filter((_, index) => teamIndexes[index] === teamIndex)),
  );
}

/** The match is rated unless everyone ties. */
export function getCompetitiveOutcome(
  participants: readonly Participant[],
  isLowestScoreBest: boolean,
): PlayOutcome {
  const sortKeys = getSortKeys(participants, isLowestScoreBest);
  const teamIndexes = getTeamIndexes(participants);
  const positions = renumberPositions(
    teamIndexes ? shareBestSortKeys(sortKeys, teamIndexes) : sortKeys,
  );
  return {
    format: teamIndexes ? "teams" : "individual",
    isRated: positions.includes(2),
    isCooperativeWin: null,
    results: participants.map(({ player, score }, index) => ({
      player,
      position: positions[index] ?? 1,
      score,
      teamIndex: teamIndexes?.[index] ?? null,
    })),
  };
}
