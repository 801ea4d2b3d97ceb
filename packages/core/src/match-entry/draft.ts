import type { GameFields, MatchFields, MatchResult } from "@palmares/api-schema";

import { findRound, getOpenRounds } from "../championships/rounds";
import type { LeagueRecords } from "../records";
import { rankByScores } from "./ranking";

export interface DraftParticipant {
  playerId: string;
  /** A sort key, lowest first. Null until the participant is ranked. */
  rank: number | null;
  /** As typed, so it may be a sum or unreadable. */
  scoreText: string;
  score: number | null;
  /** Used only by the `teams` format. */
  teamIndex: number;
}

/** A match while it is being entered. It is plain JSON, so that it can be stored. */
export interface MatchDraft extends Pick<
  MatchFields,
  "id" | "format" | "isRated" | "isCooperativeWin" | "durationMin" | "note" | "roundId"
> {
  game: GameFields | null;
  /** Whether the user set `game.isLowestScoreBest` here, so that it should be remembered. */
  isScoringChanged: boolean;
  participants: DraftParticipant[];
  /** Null means the moment of saving. */
  time: Pick<MatchFields, "playedAt" | "utcOffsetMin"> | null;
}

export function createDraft(id: string, playerIds: readonly string[]): MatchDraft {
  const emptyDraft: MatchDraft = {
    id,
    game: null,
    isScoringChanged: false,
    participants: [],
    format: "individual",
    isRated: true,
    isCooperativeWin: null,
    time: null,
    durationMin: null,
    note: null,
    roundId: null,
  };
  return playerIds.reduce(addParticipant, emptyDraft);
}

export function createEditDraft(match: MatchFields, game: GameFields | null): MatchDraft {
  const isCooperative = match.format === "cooperative";
  return {
    id: match.id,
    game,
    isScoringChanged: false,
    participants: match.results.map((result, index) => ({
      playerId: result.playerId,
      rank: isCooperative ? null : result.position,
      scoreText: result.score === null ? "" : String(result.score),
      score: result.score,
      teamIndex: getTeamIndex(result, index),
    })),
    format: match.format,
    // A cooperative match is unrated by its format, not by choice.
    isRated: match.isRated || isCooperative,
    isCooperativeWin: match.isCooperativeWin,
    time: { playedAt: match.playedAt, utcOffsetMin: match.utcOffsetMin },
    durationMin: match.durationMin,
    note: match.note,
    roundId: match.roundId,
  };
}

/** The same game, players and teams with no result. The round is kept while it is open. */
export function createRematchDraft(
  id: string,
  match: MatchFields,
  records: Pick<LeagueRecords, "games" | "championships">,
): MatchDraft {
  const isRoundOpen = getOpenRounds(records.championships, match.gameId).some(
    ({ round }) => round.id === match.roundId,
  );
  return {
    ...createDraft(id, []),
    game: records.games.find((game) => game.id === match.gameId) ?? null,
    participants: match.results.map((result, index) =>
      createParticipant(result.playerId, getTeamIndex(result, index)),
    ),
    format: match.format,
    roundId: isRoundOpen ? match.roundId : null,
  };
}

/** The new participant joins the smaller of the first two teams. */
export function addParticipant(draft: MatchDraft, playerId: string): MatchDraft {
  if (draft.participants.some((participant) => participant.playerId === playerId)) return draft;
  const countMembers = (teamIndex: number): number =>
    draft.participants.filter((participant) => participant.teamIndex === teamIndex).length;
  const participant = createSideMember(draft, playerId, countMembers(0) <= countMembers(1) ? 0 : 1);
  return { ...draft, participants: [...draft.participants, participant] };
}

export function removeParticipant(draft: MatchDraft, playerId: string): MatchDraft {
  const participants = draft.participants.filter((other) => other.playerId !== playerId);
  const wasScored = draft.participants.every((participant) => participant.score !== null);
  // Ranking again would undo a tie that was broken by hand.
  return wasScored ? { ...draft, participants } : rankByScores({ ...draft, participants });
}

/** A round that is for another game is dropped. */
export function setGame(
  draft: MatchDraft,
  game: GameFields,
  championships: LeagueRecords["championships"],
): MatchDraft {
  if (game.id === draft.game?.id) return draft;
  const roundGameId = findRound(championships, draft.roundId)?.round.gameId ?? game.id;
  const roundId = roundGameId === game.id ? draft.roundId : null;
  const nextDraft = { ...draft, game, isScoringChanged: false, roundId };
  return game.isLowestScoreBest === draft.game?.isLowestScoreBest
    ? nextDraft
    : rankByScores(nextDraft);
}

export function setTeam(draft: MatchDraft, playerId: string, teamIndex: number): MatchDraft {
  const participants = draft.participants.map((participant) =>
    participant.playerId === playerId ? createSideMember(draft, playerId, teamIndex) : participant,
  );
  return { ...draft, participants };
}

/** Clears the result, because ranks and scores belong to the sides of the previous format. */
export function setFormat(draft: MatchDraft, format: MatchDraft["format"]): MatchDraft {
  if (format === draft.format) return draft;
  const participants = draft.participants.map(({ playerId, teamIndex }) =>
    createParticipant(playerId, teamIndex),
  );
  return { ...draft, format, participants, isCooperativeWin: null };
}

/** A participant with the rank and score of the team, or the cooperative group, that they join. */
function createSideMember(
  draft: MatchDraft,
  playerId: string,
  teamIndex: number,
): DraftParticipant {
  const partner = draft.participants.find(
    (other) =>
      draft.format === "cooperative" || (draft.format === "teams" && other.teamIndex === teamIndex),
  );
  return partner ? { ...partner, playerId, teamIndex } : createParticipant(playerId, teamIndex);
}

function createParticipant(playerId: string, teamIndex: number): DraftParticipant {
  return { playerId, rank: null, scoreText: "", score: null, teamIndex };
}

function getTeamIndex(result: MatchResult, resultIndex: number): number {
  return result.teamIndex ?? resultIndex % 2;
}
