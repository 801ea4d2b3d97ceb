export const INITIAL_RATING = 1000;
const MIN_RATING = 100;
const BASE_K_FACTOR = 32;

interface RatedParticipant {
  position: number;
  teamIndex: number | null;
  ratingBefore: number;
  ratingAfter: number;
}

/** The probability that a player at `rating` finishes ahead of one at `opponentRating`. */
export function calculateExpectedScore(rating: number, opponentRating: number): number {
  return 1 / (1 + 10 ** ((opponentRating - rating) / 400));
}

export function areOpponents(first: RatedParticipant, second: RatedParticipant): boolean {
  return first.teamIndex === null || first.teamIndex !== second.teamIndex;
}

/**
 * Scores a duel between each pair of opponents and writes each participant's `ratingAfter`.
 * This is the replay's inner loop: index loops and writing in place keep it fast in an interpreter.
 */
export function assignRatingsAfter(participants: readonly RatedParticipant[]): void {
  const participantCount = participants.length;
  const kFactor = BASE_K_FACTOR / (participantCount - 1);
  const scoreSurpluses = new Array<number>(participantCount).fill(0);
  for (let firstIndex = 0; firstIndex < participantCount; firstIndex += 1) {
    const first = participants[firstIndex]!;
    const { position, ratingBefore } = first;
    let totalSurplus = scoreSurpluses[firstIndex]!;
    for (let secondIndex = firstIndex + 1; secondIndex < participantCount; secondIndex += 1) {
      const second = participants[secondIndex]!;
      if (!areOpponents(first, second)) continue;
      const actualScore = position === second.position ? 0.5 : position < second.position ? 1 : 0;
      const surplus = actualScore - calculateExpectedScore(ratingBefore, second.ratingBefore);
      totalSurplus += surplus;
      scoreSurpluses[secondIndex]! -= surplus;
    }
    first.ratingAfter = Math.max(MIN_RATING, ratingBefore + Math.round(kFactor * totalSurplus));
  }
}
