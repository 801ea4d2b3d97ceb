import type { GameFields, MatchFields, MatchResult } from "@palmares/api-schema";

export interface SourcePlayer {
  /** Identifies the player across exports of one source. */
  key: string;
  name: string;
  /** The person whose device wrote the file. */
  isExporter: boolean;
  isArchived: boolean;
}

export type SourceGame = Omit<GameFields, "id" | "minPlayers" | "maxPlayers">;

interface SourceResult extends Pick<MatchResult, "position" | "score" | "teamIndex"> {
  player: SourcePlayer;
}

export interface PlayOutcome extends Pick<MatchFields, "format" | "isRated" | "isCooperativeWin"> {
  results: SourceResult[];
}

export interface SourcePlay extends PlayOutcome, Pick<MatchFields, "durationMin" | "note"> {
  /** Identifies the play across exports of one source. */
  key: string;
  /** A spreadsheet's match id cell. In our own CSV export it is the match's id. */
  sourceMatchId: string | null;
  lineNumber: number | null;
  game: SourceGame;
  /** The wall-clock time of the play, counted as if it were UTC. */
  localTimeMs: number;
  /** The wall-clock time at which it was logged. Orders plays that share `localTimeMs`. */
  localEntryTimeMs: number;
  /** Null when the source does not say, so the device's time zone applies. */
  utcOffsetMin: number | null;
}

export type SkipReason =
  | "too_few_players"
  | "too_many_players"
  | "duplicate_player"
  | "duplicate_play"
  | "invalid_play"
  | "missing_date"
  | "invalid_date"
  | "future_date"
  | "missing_game"
  | "missing_player"
  | "invalid_position"
  | "unknown_winner"
  | "extra_cells"
  | "truncated_row"
  | "total_row"
  | "invalid_quotes";

export type WarningReason =
  | "invalid_score"
  | "invalid_duration"
  | "no_result"
  | "split_rematch"
  | "restarted_positions"
  | "name_shortened"
  | "note_shortened";

/** What lets a person find a play in their file. */
export interface PlayLocation {
  lineNumber: number | null;
  gameName: string | null;
  localTimeMs: number | null;
}

export interface ImportIssue<Reason extends string> extends PlayLocation {
  reason: Reason;
  /** The text at fault, as the file has it. */
  value: string | null;
}

export interface IssueLog {
  skipped: ImportIssue<SkipReason>[];
  warnings: ImportIssue<WarningReason>[];
}

/** The plays of any source, converted to our rules and not yet tied to a league. */
export interface ImportHistory extends IssueLog {
  /** Plays that share a time are in rating order. */
  plays: SourcePlay[];
}

export function createIssue<Reason extends string>(
  reason: Reason,
  { lineNumber, gameName, localTimeMs }: PlayLocation,
  value: string | null = null,
): ImportIssue<Reason> {
  return { reason, lineNumber, gameName, localTimeMs, value };
}

export function getPlayLocation({ lineNumber, game, localTimeMs }: SourcePlay): PlayLocation {
  return { lineNumber, gameName: game.name, localTimeMs };
}
