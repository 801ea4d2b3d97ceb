import type { ErrorCode, MatchFields } from "@palmares/api-schema";

import { getRoundRefusalCode } from "../championships/rounds";
import { MAX_MATCHES_PER_LEAGUE } from "../limits";
import { resolvePlayerId } from "../players";
import type { LeagueReplay } from "../ratings/types";
import { validateMatch } from "../validateMatch";
import type { MatchDraft } from "./draft";
import { getSides, hasUnreadableScore } from "./ranking";

/** What the user has yet to enter. The server never sees these. */
export type IncompleteDraftCode = "missing_game" | "missing_result" | "unreadable_score";

export type DraftBuildResult =
  | { status: "valid"; match: MatchFields }
  | { status: "incomplete"; code: IncompleteDraftCode }
  | { status: "invalid"; code: ErrorCode };

export interface DraftContext {
  replay: LeagueReplay;
  /** The match being edited, as it was when the editor opened. */
  original: MatchFields | null;
  nowMs: number;
  utcOffsetMin: number;
  createId(): string;
}

export function buildMatchFromDraft(draft: MatchDraft, context: DraftContext): DraftBuildResult {
  if (draft.game === null) return { status: "incomplete", code: "missing_game" };
  if (draft.participants.some(hasUnreadableScore)) {
    return { status: "incomplete", code: "unreadable_score" };
  }
  const match = buildFields(draft, draft.game.id, context);
  const code = findErrorCode(match, context);
  // A cooperative match with no outcome is also invalid, but the user needs the specific message.
  if (code !== "invalid_teams" && !hasResult(draft)) {
    return { status: "incomplete", code: "missing_result" };
  }
  return code === null ? { status: "valid", match } : { status: "invalid", code };
}

function hasResult(draft: MatchDraft): boolean {
  if (draft.format === "cooperative") return draft.isCooperativeWin !== null;
  return draft.participants.some((participant) => participant.rank !== null);
}

function buildFields(draft: MatchDraft, gameId: string, context: DraftContext): MatchFields {
  const { original, nowMs, utcOffsetMin } = context;
  const now = new Date(nowMs).toISOString();
  const sides = getSides(draft);
  const results = draft.participants.map(({ playerId, score, teamIndex }) => ({
    id: original?.results.find((result) => result.playerId === playerId)?.id ?? context.createId(),
    matchId: draft.id,
    playerId,
    position: sides.find((side) => side.playerIds.includes(playerId))?.position ?? 1,
    score,
    teamIndex: draft.format === "teams" ? teamIndex : null,
  }));
  return {
    id: draft.id,
    gameId,
    ...(draft.time ?? { playedAt: now, utcOffsetMin }),
    durationMin: draft.durationMin,
    note: draft.note?.trim() ? draft.note : null,
    roundId: draft.roundId,
    format: draft.format,
    isRated: draft.isRated && draft.format !== "cooperative",
    isCooperativeWin: draft.isCooperativeWin,
    importId: original?.importId ?? null,
    createdAt: original?.createdAt ?? now,
    results,
  };
}

function findErrorCode(match: MatchFields, context: DraftContext): ErrorCode | null {
  const { replay, original, nowMs } = context;
  if (original === null && replay.records.matches.length >= MAX_MATCHES_PER_LEAGUE) {
    return "match_limit";
  }
  // The server's allowance for clock error is for a date from another device, not for a new one.
  if (match.playedAt !== original?.playedAt && Date.parse(match.playedAt) > nowMs) {
    return "future_date";
  }
  const results = match.results.map((result) => ({
    ...result,
    playerId: resolvePlayerId(replay.mergedIds, result.playerId),
  }));
  return (
    validateMatch({ ...match, results }, nowMs) ??
    getRoundRefusalCode(replay.records.championships, match, original?.roundId)
  );
}
