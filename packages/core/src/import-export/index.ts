export {
  canRestoreAsNewPlayer,
  createRestoreChanges,
  type RestoreOptions,
} from "./backup/createRestoreChanges";
export { exportBackup } from "./backup/exportBackup";
export type { Backup } from "./backup/schema";
export { type DecimalMark, parseNumber } from "./csv/cells";
export { convertCsv, convertCsvInSteps } from "./csv/convertCsv";
export { type DateOrder, parseDate } from "./csv/dates";
export { exportCsv } from "./csv/exportCsv";
export { COLUMN_ROLES } from "./csv/headers";
export * from "./csv/mapping";
export { type CsvTable, getColumnCells, MAX_COLUMN_COUNT } from "./csv/table";
export * from "./errors";
export type {
  ImportHistory,
  ImportIssue,
  SkipReason,
  SourcePlayer,
  WarningReason,
} from "./history";
export { createImportChanges } from "./plan/createImportChanges";
export * from "./plan/planImport";
export { type ImportClock, type ImportPreview, previewImport } from "./plan/preview";
export * from "./plan/suggestPlayers";
export { createUndoChanges, type EarlierImport, getEarlierImports } from "./plan/undo";
export * from "./readImportFile";
export { shortenText } from "./text";
export { formatLocalDay } from "./time";
