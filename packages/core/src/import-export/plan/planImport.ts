import {
  MAX_MATCHES_PER_LEAGUE,
  MAX_PLAYERS_PER_LEAGUE,
  MIN_PARTICIPANT_COUNT,
} from "../../limits";
import { indexById, type LeagueRecords } from "../../records";
import { createIssue, getPlayLocation, type IssueLog, type SourcePlayer } from "../history";
import { getDayNumber, type ImportPreview, type NewPlay } from "./preview";
import { getSourcePlayerId, type PlayerMapping } from "./suggestPlayers";
import { getParticipantIds, isImportedGuest } from "./undo";

export interface ImportChoices {
  playerMapping: PlayerMapping;
  /** A play with fewer than two of these players is left out. Null keeps every play. */
  groupPlayers: ReadonlySet<SourcePlayer> | null;
  shouldArchiveVisitors: boolean;
}

interface PlannedGuest {
  id: string;
  name: string;
  /** False for a guest whom undoing an earlier import archived. */
  isNew: boolean;
  /** Played on one day only. */
  isVisitor: boolean;
  isArchived: boolean;
}

export interface ImportPlan {
  plays: NewPlay[];
  playerMapping: PlayerMapping;
  /** The guests that the import brings into the league. */
  guests: PlannedGuest[];
  leftOutCount: number;
  /** The plays in which two players are mapped to one person. */
  skipped: IssueLog["skipped"];
  exceededLimit: "matches" | "players" | null;
}

/** Whether each participant played on more than one day, by league player id. */
function getReturningFlags(plays: readonly NewPlay[], mapping: PlayerMapping) {
  const firstDays = new Map<string | undefined, number>();
  const returningFlags = new Map<string | undefined, boolean>();
  for (const { play } of plays) {
    const day = getDayNumber(play);
    for (const { player } of play.results) {
      const playerId = mapping.get(player);
      if (!firstDays.has(playerId)) firstDays.set(playerId, day);
      if (!returningFlags.get(playerId))
        returningFlags.set(playerId, firstDays.get(playerId) !== day);
    }
  }
  return returningFlags;
}

function planGuests(
  plays: readonly NewPlay[],
  { league, players, matches }: LeagueRecords,
  { playerMapping, shouldArchiveVisitors }: ImportChoices,
): PlannedGuest[] {
  const playersById = indexById(players);
  const liveMatches = matches.filter(({ deletedAt }) => deletedAt === null);
  const activePlayerIds = getParticipantIds(players, liveMatches);
  const returningFlags = getReturningFlags(plays, playerMapping);
  return [...playerMapping.keys()].flatMap((source) => {
    const id = getSourcePlayerId(league.id, source);
    const existing = playersById.get(id);
    const isUndone = existing?.archivedAt && isImportedGuest(existing) && !activePlayerIds.has(id);
    if (!returningFlags.has(id) || (existing && !isUndone)) return [];
    const isVisitor = !returningFlags.get(id);
    const isArchived = source.isArchived || (isVisitor && shouldArchiveVisitors);
    return [{ id, name: source.name, isNew: !existing, isVisitor, isArchived }];
  });
}

function getExceededLimit(
  plays: readonly NewPlay[],
  guests: readonly PlannedGuest[],
  records: LeagueRecords,
): ImportPlan["exceededLimit"] {
  const newMatchCount = plays.filter(({ undoneMatch }) => !undoneMatch).length;
  if (records.matches.length + newMatchCount > MAX_MATCHES_PER_LEAGUE) return "matches";
  const newPlayerCount = guests.filter(({ isNew }) => isNew).length;
  return records.players.length + newPlayerCount > MAX_PLAYERS_PER_LEAGUE ? "players" : null;
}

export function planImport(
  preview: ImportPreview,
  records: LeagueRecords,
  choices: ImportChoices,
): ImportPlan {
  const { playerMapping, groupPlayers } = choices;
  const groupPlays = preview.newPlays.filter(
    ({ play }) =>
      groupPlayers === null ||
      play.results.filter(({ player }) => groupPlayers.has(player)).length >= MIN_PARTICIPANT_COUNT,
  );
  const skipped: ImportPlan["skipped"] = [];
  const plays = groupPlays.filter(({ play }) => {
    const playerIds = new Set(play.results.map(({ player }) => playerMapping.get(player)));
    const hasDuplicate = playerIds.size < play.results.length;
    if (hasDuplicate) skipped.push(createIssue("duplicate_player", getPlayLocation(play)));
    return !hasDuplicate;
  });
  const guests = planGuests(plays, records, choices);
  return {
    plays,
    playerMapping,
    guests,
    leftOutCount: preview.newPlays.length - groupPlays.length,
    skipped,
    exceededLimit: getExceededLimit(plays, guests, records),
  };
}
