type ImportErrorCode =
  | "file_too_large"
  | "empty_file"
  | "not_utf8"
  | "invalid_json"
  | "unknown_json"
  | "damaged_file"
  | "newer_version"
  | "no_header"
  | "second_header"
  | "too_many_columns"
  | "no_plays"
  | "invalid_quotes";

/** A file that cannot be read at all. A fault in one play is an `ImportIssue` instead. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;
  /** Where in the file the fault is: a line number, or a path such as `matches.3.gameId`. */
  readonly location: string | null;

  constructor(code: ImportErrorCode, message: string, location: string | null = null) {
    super(message);
    this.name = "ImportError";
    this.code = code;
    this.location = location;
  }
}
