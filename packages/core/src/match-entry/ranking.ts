import { renumberPositions } from "../matches";
import { parseScore } from "../parseScore";
import type { DraftParticipant, MatchDraft } from "./draft";

/** The participants that share a result: one player, one team, or all in a cooperative match. */
export interface Side {
  id: string;
  playerIds: string[];
  teamIndex: number;
  /** Null until some side is ranked. Unranked sides then share the next position. */
  position: number | null;
  isRanked: boolean;
  isTied: boolean;
  scoreText: string;
  score: number | null;
}

// A rank that falls between two positions; `getSides` renumbers it.
const HALF_POSITION = 0.5;

/** In entry order, not finishing order, so that a row never moves under the user's finger. */
export function getSides(draft: MatchDraft): Side[] {
  const groups = new Map<string, { first: DraftParticipant; playerIds: string[] }>();
  for (const participant of draft.participants) {
    const id = getSideId(draft, participant);
    const group = groups.get(id) ?? { first: participant, playerIds: [] };
    group.playerIds.push(participant.playerId);
    groups.set(id, group);
  }
  const ranks = [...groups.values()].map(({ first }) => first.rank);
  const positions = renumberPositions(ranks.map((rank) => rank ?? Number.MAX_SAFE_INTEGER));
  const hasRank = ranks.some((rank) => rank !== null);
  return [...groups].map(([id, { first, playerIds }], index) => ({
    id,
    playerIds,
    teamIndex: first.teamIndex,
    position: hasRank ? (positions[index] ?? null) : null,
    isRanked: first.rank !== null,
    isTied: first.rank !== null && ranks.filter((rank) => rank === first.rank).length > 1,
    scoreText: first.scoreText,
    score: first.score,
  }));
}

export function areScoresComplete(sides: readonly Side[]): boolean {
  return sides.every((side) => side.score !== null);
}

export function hasUnreadableScore(side: Pick<Side, "score" | "scoreText">): boolean {
  return side.score === null && side.scoreText.trim() !== "";
}

/** Once every side has a score, a tap can only break a tie. */
export function canToggleRank(sides: readonly Side[], side: Side): boolean {
  return !areScoresComplete(sides) || side.isTied || !side.isRanked;
}

/** Gives `side` the next position, takes its position away, or lets it win a tie on score. */
export function toggleRank(draft: MatchDraft, sideId: string): MatchDraft {
  return updateRank(draft, sideId, (side, sides) => {
    if (!side.isRanked) return side.position ?? 1;
    if (!areScoresComplete(sides) || side.position === null) return null;
    return side.isTied ? side.position - HALF_POSITION : side.position;
  });
}

/** A side can tie with the one just ahead; once every side has a score, only on an equal score. */
export function canToggleTie(sides: readonly Side[], side: Side): boolean {
  if (side.isTied) return true;
  const sideAhead = sides.find((other) => other.position === (side.position ?? 0) - 1);
  if (!sideAhead) return false;
  return !areScoresComplete(sides) || sideAhead.score === side.score;
}

/** Ties `side` with the position just ahead, or drops it behind the sides it is tied with. */
export function toggleTie(draft: MatchDraft, sideId: string): MatchDraft {
  return updateRank(draft, sideId, ({ position, isTied }) => {
    if (position === null) return null;
    return isTied ? position + HALF_POSITION : Math.max(1, position - 1);
  });
}

export function setScoreText(draft: MatchDraft, sideId: string, scoreText: string): MatchDraft {
  const score = parseScore(scoreText);
  const participants = draft.participants.map((participant) =>
    getSideId(draft, participant) === sideId ? { ...participant, scoreText, score } : participant,
  );
  return rankByScores({ ...draft, participants });
}

export function setLowestScoreBest(draft: MatchDraft, isLowestScoreBest: boolean): MatchDraft {
  if (draft.game === null || draft.game.isLowestScoreBest === isLowestScoreBest) return draft;
  const game = { ...draft.game, isLowestScoreBest };
  return rankByScores({ ...draft, game, isScoringChanged: true });
}

/** Sets the positions from the scores once every side has one. */
export function rankByScores(draft: MatchDraft): MatchDraft {
  const sides = getSides(draft);
  if (draft.format === "cooperative" || !areScoresComplete(sides)) return draft;
  const direction = draft.game?.isLowestScoreBest ? 1 : -1;
  return setRanks(draft, sides, (side) => direction * (side.score ?? 0));
}

function getSideId(draft: MatchDraft, participant: DraftParticipant): string {
  if (draft.format === "cooperative") return "all";
  return draft.format === "teams" ? `team-${participant.teamIndex}` : participant.playerId;
}

function updateRank(
  draft: MatchDraft,
  sideId: string,
  getRank: (side: Side, sides: Side[]) => number | null,
): MatchDraft {
  const sides = getSides(draft);
  return setRanks(draft, sides, (side) => {
    if (side.id === sideId) return getRank(side, sides);
    return side.isRanked ? side.position : null;
  });
}

function setRanks(
  draft: MatchDraft,
  sides: Side[],
  getRank: (side: Side) => number | null,
): MatchDraft {
  const ranksBySideId = new Map(sides.map((side) => [side.id, getRank(side)]));
  const participants = draft.participants.map((participant) => ({
    ...participant,
    rank: ranksBySideId.get(getSideId(draft, participant)) ?? null,
  }));
  return { ...draft, participants };
}
