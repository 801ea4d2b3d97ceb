import type { MatchFields } from "@palmares/api-schema";
import {
  createDraft,
  createEditDraft,
  createRematchDraft,
  filterSelectablePlayerIds,
  getLastParticipantIds,
  getOpenRounds,
  type MatchDraft,
  MAX_DURATION_MIN,
  MAX_PARTICIPANT_COUNT,
  MIN_PARTICIPANT_COUNT,
  removeParticipant,
} from "@palmares/core";
import { z } from "zod";

import { getMatchFields, type LeagueView, type StoredPhoto } from "@/sync";

export const EDITOR_STEPS = ["game", "players", "result"] as const;
export type EditorStep = (typeof EDITOR_STEPS)[number];

/** The parameters of the route. They may come from a link, so none is trusted. */
export type LogMatchParams = {
  matchId?: string;
  rematchOf?: string;
  roundId?: string;
  /** Comma-separated. */
  playerIds?: string;
  durationMin?: string;
};

export interface EditorState {
  step: EditorStep;
  draft: MatchDraft;
  photos: StoredPhoto[];
  /** The match being edited and its `lastChangeId`, as they were when the editor opened. */
  original: { match: MatchFields; baseChangeId: string | null } | null;
}

export const durationSchema = z.coerce.number().int().min(1).max(MAX_DURATION_MIN);

/** The device's offset at `date`. Subtracting from 0 avoids a negative zero. */
export function getUtcOffsetMin(date: Date): number {
  return 0 - date.getTimezoneOffset();
}

export function createEditorState(
  league: LeagueView,
  params: LogMatchParams,
  newMatchId: string,
): EditorState {
  const match = league.matchesById.get(params.matchId ?? "");
  const draft = match
    ? createEditDraft(match, league.gamesById.get(match.gameId) ?? null)
    : createNewDraft(league, params, newMatchId);
  const hasKnownPlayers =
    (match !== undefined || params.rematchOf !== undefined) &&
    draft.participants.length >= MIN_PARTICIPANT_COUNT;
  const stepAfterGame = hasKnownPlayers ? "result" : "players";
  return {
    step: draft.game === null ? "game" : stepAfterGame,
    draft,
    photos: [],
    original: match ? { match: getMatchFields(match), baseChangeId: match.lastChangeId } : null,
  };
}

function createNewDraft(league: LeagueView, params: LogMatchParams, id: string): MatchDraft {
  const previousMatch = league.matchesById.get(params.rematchOf ?? "");
  if (previousMatch) {
    const draft = createRematchDraft(id, previousMatch, league.records);
    return draft.participants
      .map(({ playerId }) => playerId)
      .filter((playerId) => filterSelectablePlayerIds(league.replay, [playerId]).length === 0)
      .reduce(removeParticipant, draft);
  }
  const round = getOpenRounds(league.records.championships).find(
    (open) => open.round.id === params.roundId,
  )?.round;
  return {
    ...createDraft(id, getInitialPlayerIds(league, params).slice(0, MAX_PARTICIPANT_COUNT)),
    game: league.gamesById.get(round?.gameId ?? "") ?? null,
    roundId: round?.id ?? null,
    durationMin: durationSchema.safeParse(params.durationMin).data ?? null,
  };
}

function getInitialPlayerIds(
  { replay, currentPlayer }: LeagueView,
  params: LogMatchParams,
): string[] {
  const requestedIds = filterSelectablePlayerIds(replay, params.playerIds?.split(",") ?? []);
  if (requestedIds.length > 0) return requestedIds;
  const lastIds = getLastParticipantIds(replay);
  return lastIds.length === 0 && currentPlayer ? [currentPlayer.id] : lastIds;
}
