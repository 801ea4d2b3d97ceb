import type { Match } from "@palmares/api-schema";

import { getImportedId } from "../../ids";
import {
  MAX_DURATION_MIN,
  MAX_GAME_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PLAYER_NAME_LENGTH,
} from "../../limits";
import { indexById, type LeagueRecords } from "../../records";
import {
  createIssue,
  getPlayLocation,
  type ImportHistory,
  type ImportIssue,
  type IssueLog,
  type SourcePlay,
  type SourcePlayer,
} from "../history";
import { createOrderPreserver, DAY_MS, formatLocalDay, MINUTE_MS } from "../time";
import { getEarlierImports } from "./undo";

export interface ImportClock {
  nowMs: number;
  /** The device's UTC offset at a wall-clock time that is counted as if it were UTC. */
  getUtcOffsetMin(localTimeMs: number): number;
}

interface TimedPlay {
  play: SourcePlay;
  playedAtMs: number;
  createdAtMs: number;
  utcOffsetMin: number;
}

export interface NewPlay extends TimedPlay {
  /** The deleted match that an undone import made from this play. */
  undoneMatch: Match | null;
}

interface PreviewPlayer {
  player: SourcePlayer;
  playCount: number;
}

/** What a file would add to one league, before the user's choices. */
export interface ImportPreview extends IssueLog {
  /** In rating order. */
  newPlays: NewPlay[];
  /** The league's matches that stand for the file's other plays. */
  existingMatches: Match[];
  ratedCount: number;
  gameCount: number;
  /** The players of `newPlays`, the most frequent first. */
  players: PreviewPlayer[];
  /** The first and last day of `newPlays`, as YYYY-MM-DD. */
  dayRange: { first: string; last: string } | null;
}

function getTimedPlays(plays: readonly SourcePlay[], clock: ImportClock): TimedPlay[] {
  const timedPlays = plays.map((play) => {
    const utcOffsetMin = play.utcOffsetMin ?? clock.getUtcOffsetMin(play.localTimeMs);
    const offsetMs = utcOffsetMin * MINUTE_MS;
    const createdAtMs = play.localEntryTimeMs - offsetMs;
    return { play, utcOffsetMin, playedAtMs: play.localTimeMs - offsetMs, createdAtMs };
  });
  timedPlays.sort((first, second) => first.playedAtMs - second.playedAtMs);
  const preserveOrder = createOrderPreserver();
  for (const timedPlay of timedPlays) {
    timedPlay.createdAtMs = preserveOrder(timedPlay.playedAtMs, timedPlay.createdAtMs);
  }
  return timedPlays;
}

function createMatchFinder({ league, matches }: LeagueRecords) {
  const matchesById = indexById(matches);
  // Deriving an id hashes the key, which a league with no imported match can do without.
  const hasImports = matches.some(({ importId }) => importId !== null);
  return ({ key, sourceMatchId }: SourcePlay): Match | undefined =>
    matchesById.get(sourceMatchId ?? "") ??
    (hasImports ? matchesById.get(getImportedId(league.id, "match", key)) : undefined);
}

export function isValidDuration(durationMin: number): boolean {
  return durationMin >= 1 && durationMin <= MAX_DURATION_MIN;
}

function getLimitWarnings(plays: readonly SourcePlay[]): IssueLog["warnings"] {
  const warnings: IssueLog["warnings"] = [];
  const reportedNames = new Set<string>();
  const checkName = (play: SourcePlay, name: string, maxLength: number) => {
    if (name.length <= maxLength || reportedNames.has(name)) return;
    reportedNames.add(name);
    warnings.push(createIssue("name_shortened", getPlayLocation(play), name));
  };
  for (const play of plays) {
    checkName(play, play.game.name, MAX_GAME_NAME_LENGTH);
    for (const { player } of play.results) checkName(play, player.name, MAX_PLAYER_NAME_LENGTH);
    if (play.note !== null && play.note.length > MAX_NOTE_LENGTH) {
      warnings.push(createIssue("note_shortened", getPlayLocation(play)));
    }
    if (play.durationMin !== null && !isValidDuration(play.durationMin)) {
      warnings.push(createIssue("invalid_duration", getPlayLocation(play), `${play.durationMin}`));
    }
  }
  return warnings;
}

function countPlayers(plays: readonly SourcePlay[]): PreviewPlayer[] {
  const playCounts = new Map<SourcePlayer, number>();
  for (const { results } of plays) {
    for (const { player } of results) playCounts.set(player, (playCounts.get(player) ?? 0) + 1);
  }
  return [...playCounts]
    .map(([player, playCount]) => ({ player, playCount }))
    .sort((first, second) => second.playCount - first.playCount);
}

export function getDayNumber({ localTimeMs }: SourcePlay): number {
  return Math.floor(localTimeMs / DAY_MS);
}

function getDayRange(plays: readonly SourcePlay[]): ImportPreview["dayRange"] {
  const [first, last] = [plays[0], plays.at(-1)].map(
    (play) => play && formatLocalDay(play.localTimeMs),
  );
  return first && last ? { first, last } : null;
}

function compareIssues(first: ImportIssue<string>, second: ImportIssue<string>): number {
  return (
    (first.lineNumber ?? 0) - (second.lineNumber ?? 0) ||
    (first.localTimeMs ?? 0) - (second.localTimeMs ?? 0)
  );
}

/**
 * A play that the league already holds is not new. That includes a match deleted by hand, which
 * must not come back with every newer file; only the matches of an undone import do.
 */
export function previewImport(
  history: ImportHistory,
  records: LeagueRecords,
  clock: ImportClock,
): ImportPreview {
  const findMatch = createMatchFinder(records);
  const activeImportIds = new Set(getEarlierImports(records).map(({ importId }) => importId));
  const isUndone = ({ importId, deletedAt }: Match) =>
    deletedAt !== null && importId !== null && !activeImportIds.has(importId);

  const newPlays: NewPlay[] = [];
  const existingMatches: Match[] = [];
  const skipped = [...history.skipped];
  const timedPlays = getTimedPlays(history.plays, clock);
  for (const { play, playedAtMs, createdAtMs, utcOffsetMin } of timedPlays) {
    const match = findMatch(play) ?? null;
    if (match && !isUndone(match)) {
      existingMatches.push(match);
    } else if (playedAtMs > clock.nowMs) {
      skipped.push(createIssue("future_date", getPlayLocation(play)));
    } else {
      newPlays.push({ play, playedAtMs, createdAtMs, utcOffsetMin, undoneMatch: match });
    }
  }

  const plays = newPlays.map(({ play }) => play);
  return {
    newPlays,
    existingMatches,
    ratedCount: plays.filter(({ isRated }) => isRated).length,
    gameCount: new Set(plays.map(({ game }) => game.catalogueId || game.name)).size,
    players: countPlayers(plays),
    dayRange: getDayRange(plays),
    skipped: skipped.sort(compareIssues),
    warnings: [...history.warnings, ...getLimitWarnings(plays)].sort(compareIssues),
  };
}
