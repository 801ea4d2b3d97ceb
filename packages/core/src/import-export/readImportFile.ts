import { readBackup } from "./backup/readBackup";
import { type Backup, BACKUP_FORMAT } from "./backup/schema";
import { convertBgStats } from "./bgstats/convertBgStats";
import { type CsvTable, parseCsvTable } from "./csv/table";
import { ImportError } from "./errors";
import type { ImportHistory } from "./history";

// Node and Expo both provide it; this package compiles without their type libraries.
declare const TextDecoder: new (
  encoding: "utf-8",
  options: { fatal: boolean },
) => { decode(bytes: Uint8Array): string };

export const MAX_IMPORT_FILE_MB = 64;
const MAX_IMPORT_FILE_BYTES = MAX_IMPORT_FILE_MB * 1024 * 1024;

export type ImportFile =
  | { kind: "bgStats"; history: ImportHistory }
  | { kind: "csv"; table: CsvTable }
  | { kind: "backup"; backup: Backup };

/** Call it before loading a file, so that an oversized one never reaches memory. */
export function checkImportFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_IMPORT_FILE_BYTES) return;
  const message = `file size must be at most ${MAX_IMPORT_FILE_BYTES} bytes, got ${sizeBytes}`;
  throw new ImportError("file_too_large", message);
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError("not_utf8", 'file is not UTF-8 text; save it as "CSV UTF-8"');
  }
}

function parseJson(text: string): object {
  try {
    return JSON.parse(text) as object;
  } catch {
    throw new ImportError("invalid_json", "file is not valid JSON; it may be truncated");
  }
}

function readJsonFile(json: object): ImportFile {
  if ("format" in json && json.format === BACKUP_FORMAT) {
    return { kind: "backup", backup: readBackup(json) };
  }
  if (!("plays" in json)) {
    throw new ImportError("unknown_json", "JSON file is not a BG Stats or Palmarés export");
  }
  const history = convertBgStats(json);
  if (history.plays.length + history.skipped.length === 0) {
    throw new ImportError("no_plays", "BG Stats export has no plays");
  }
  return { kind: "bgStats", history };
}

/** Tells the format from the content, and throws an `ImportError` for a file it cannot read. */
export function readImportFile(bytes: Uint8Array): ImportFile {
  checkImportFileSize(bytes.length);
  const text = decodeText(bytes);
  if (!/\S/.test(text)) throw new ImportError("empty_file", "file is empty");
  const isJson = /^\s*(\{|\[\s*[[{\]"\d])/.test(text);
  return isJson ? readJsonFile(parseJson(text)) : { kind: "csv", table: parseCsvTable(text) };
}
