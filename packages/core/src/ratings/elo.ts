export const INITIAL_RATING = 1000;
const MIN_RATING = 100;
const BASE_K_FACTOR = 32;

export interface RatedParticipant {
  position: number;
  teamIndex: number | null;
  ratingBefore: number;
}

/** The probability that a player at `rating` finishes ahead of one at `opponentRating`. */
export function calculateExpectedScore(rating: number, opponentRating: number): number {
  return 1 / (1 + 10 ** ((opponentRating - rating) / 400));
}

export function areOpponents(first: RatedParticipant, second: RatedParticipant): boolean {
  return first.teamIndex === null || first.teamIndex !== second.teamIndex;
}

/** Scores a duel against each opponent among `participants`, which includes `participant`. */
export function calculateRatingAfter(
  participant: RatedParticipant,
  participants: readonly RatedParticipant[],
): number {
  const { position, ratingBefore } = participant;
  let scoreSurplus = 0;
  for (const other of participants) {
    if (other === participant || !areOpponents(participant, other)) continue;
    const actualScore = position === other.position ? 0.5 : position < other.position ? 1 : 0;
    scoreSurplus += actualScore - calculateExpectedScore(ratingBefore, other.ratingBefore);
  }
  const kFactor = BASE_K_FACTOR / (participants.length - 1);
  return Math.max(MIN_RATING, ratingBefore + Math.round(kFactor * scoreSurplus));
}
