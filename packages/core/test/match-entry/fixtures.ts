import {
  buildMatchFromDraft,
  createDraft,
  type DraftContext,
  getSides,
  type MatchDraft,
  replayLeague,
  setScoreText,
  toggleRank,
} from "../../src";
import { buildGame, buildRecords } from "../support";

export const NOW_MS = Date.parse("2026-06-11T22:30:00.000Z");

export function buildDraft(playerIds: string[], overrides: Partial<MatchDraft> = {}): MatchDraft {
  return { ...createDraft("draft", playerIds), game: buildGame("Catan"), ...overrides };
}

export function rankInOrder(draft: MatchDraft, sideIds: string[]) {
  return sideIds.reduce(toggleRank, draft);
}

export function enterScores(draft: MatchDraft, scoreTexts: string[]) {
  return getSides(draft).reduce(
    (current, side, index) => setScoreText(current, side.id, scoreTexts[index]!),
    draft,
  );
}

export function getPositions(draft: MatchDraft) {
  return getSides(draft).map((side) => side.position);
}

export function buildContext(overrides: Partial<DraftContext> = {}): DraftContext {
  let idCount = 0;
  return {
    replay: replayLeague(buildRecords()),
    original: null,
    nowMs: NOW_MS,
    utcOffsetMin: 0,
    createId: () => `result-${(idCount += 1)}`,
    ...overrides,
  };
}

export function buildValidMatch(draft: MatchDraft, overrides: Partial<DraftContext> = {}) {
  const result = buildMatchFromDraft(draft, buildContext(overrides));
  if (result.status !== "valid") throw new Error(`expected a valid draft, got ${result.code}`);
  return result.match;
}
