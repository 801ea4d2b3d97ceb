import Papa from "papaparse";

import { ImportError } from "../errors";
import { unescapeFormula } from "./cells";
import { isWrittenDate } from "./dates";
import { getHeaderRole } from "./headers";

export interface CsvRow {
  /** The line of the file on which the row starts, from 1. */
  lineNumber: number;
  cells: string[];
}

export interface CsvTable {
  delimiter: string;
  headers: string[];
  /** The rows below the header that hold anything. */
  rows: CsvRow[];
  /** Lines that were left out because a quote in them is never closed. */
  misquotedLineNumbers: number[];
  /** The last row, when the file ends in the middle of it. */
  truncatedRow: CsvRow | null;
}

export const MAX_COLUMN_COUNT = 250;
const DELIMITERS = [",", ";", "\t"];
const HEADER_SEARCH_LENGTH = 16_384;
const HEADER_SEARCH_ROW_COUNT = 20;
/** Each misquoted line can make the parser scan the rest of the file once more. */
const MAX_MISQUOTED_LINE_COUNT = 20;

function countLineBreaks(text: string, startIndex: number, endIndex: number): number {
  let count = 0;
  let index = text.indexOf("\n", startIndex);
  for (; index !== -1 && index < endIndex; index = text.indexOf("\n", index + 1)) count += 1;
  return count;
}

/** Parses up to the first misquoted row, and returns where that row starts, or null at the end. */
function appendRows(
  text: string,
  delimiter: string,
  lineNumber: number,
  rows: CsvRow[],
): { index: number; lineNumber: number } | null {
  let rowStart = { index: 0, lineNumber };
  let isMisquoted = false;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    step({ data, errors, meta }, parser) {
      isMisquoted ||= errors.length > 0;
      if (isMisquoted) return parser.abort();
      const cells = data.map((cell) => unescapeFormula(cell.trim()));
      if (cells.some(Boolean)) rows.push({ lineNumber: rowStart.lineNumber, cells });
      rowStart = {
        index: meta.cursor,
        lineNumber: rowStart.lineNumber + countLineBreaks(text, rowStart.index, meta.cursor),
      };
    },
  });
  return isMisquoted ? rowStart : null;
}

/** A stray quote would swallow the rows after it, so parsing resumes on the next line. */
function parseRows(
  text: string,
  delimiter: string,
): Pick<CsvTable, "rows" | "misquotedLineNumbers"> {
  const rows: CsvRow[] = [];
  const misquotedLineNumbers: number[] = [];
  let remainingText = text;
  let lineNumber = 1;
  while (misquotedLineNumbers.length <= MAX_MISQUOTED_LINE_COUNT) {
    const misquotedRow = appendRows(remainingText, delimiter, lineNumber, rows);
    if (!misquotedRow) break;
    misquotedLineNumbers.push(misquotedRow.lineNumber);
    const lineEndIndex = remainingText.indexOf("\n", misquotedRow.index);
    remainingText = lineEndIndex === -1 ? "" : remainingText.slice(lineEndIndex + 1);
    lineNumber = misquotedRow.lineNumber + 1;
  }
  return { rows, misquotedLineNumbers };
}

/** Zero for a row that cannot be the header. Known headers outweigh any number of other cells. */
function getHeaderScore({ cells }: CsvRow): number {
  const filledCells = cells.filter(Boolean);
  if (filledCells.length < 2 || filledCells.some(isWrittenDate)) return 0;
  const roles = new Set(filledCells.map(getHeaderRole).filter(Boolean));
  return roles.size * HEADER_SEARCH_LENGTH + filledCells.length;
}

/** A title above the header defeats delimiter guessing, so both are chosen together. */
function findHeader(text: string): { delimiter: string; row: CsvRow } {
  const prefix = text.slice(0, HEADER_SEARCH_LENGTH);
  const [best] = DELIMITERS.flatMap((delimiter) =>
    parseRows(prefix, delimiter)
      .rows.slice(0, HEADER_SEARCH_ROW_COUNT)
      .map((row) => ({ delimiter, row, score: getHeaderScore(row) })),
  ).sort((left, right) => right.score - left.score);
  if (!best || best.score === 0) {
    throw new ImportError(
      "no_header",
      "file is not a BG Stats export, a Palmarés export or a CSV file with a header row",
    );
  }
  return best;
}

/** Spreadsheets pad rows with empty columns, which are left out unless some row uses them. */
function getHeaders(headerRow: CsvRow, dataRows: readonly CsvRow[]): string[] {
  const usedColumnCount = [headerRow, ...dataRows].reduce(
    (count, { cells }) => Math.max(count, cells.findLastIndex(Boolean) + 1),
    0,
  );
  const headers = headerRow.cells.slice(0, usedColumnCount);
  if (headers.length > MAX_COLUMN_COUNT) {
    const message = `column count must be at most ${MAX_COLUMN_COUNT}, got ${headers.length}`;
    throw new ImportError("too_many_columns", message);
  }
  return headers;
}

/** Under a second header with other columns, cells would be credited to the wrong players. */
function checkSingleHeader(headerRow: CsvRow, dataRows: readonly CsvRow[]): void {
  const dateIndex = headerRow.cells.findIndex((header) => getHeaderRole(header) === "date");
  if (dateIndex === -1) return;
  const otherHeaderRow = dataRows.find(
    ({ cells }) =>
      cells[dateIndex] === headerRow.cells[dateIndex] &&
      cells.some((cell, index) => cell !== (headerRow.cells[index] ?? "")),
  );
  if (!otherHeaderRow) return;
  const location = String(otherHeaderRow.lineNumber);
  throw new ImportError("second_header", `line ${location} is a different header row`, location);
}

/** A last row with no line end is truncated when it is the only one short of the header's cells. */
function findTruncatedRow(
  text: string,
  headerRow: CsvRow,
  dataRows: readonly CsvRow[],
): CsvRow | null {
  if (text.endsWith("\n") || dataRows.length < 2) return null;
  const shortRow = dataRows.find(({ cells }) => cells.length < headerRow.cells.length);
  return shortRow && shortRow === dataRows.at(-1) ? shortRow : null;
}

export function parseCsvTable(sourceText: string): CsvTable {
  const text = sourceText.replace(/\r\n?/g, "\n").replaceAll("\0", "");
  const { delimiter, row: headerRow } = findHeader(text);
  const { rows, misquotedLineNumbers } = parseRows(text, delimiter);
  if (misquotedLineNumbers.length > MAX_MISQUOTED_LINE_COUNT) {
    const location = String(misquotedLineNumbers[0]);
    const message = `more than ${MAX_MISQUOTED_LINE_COUNT} lines have an unclosed quote, from line ${location}`;
    throw new ImportError("invalid_quotes", message, location);
  }
  const isBelowHeader = (lineNumber: number) => lineNumber > headerRow.lineNumber;
  const dataRows = rows.filter(({ lineNumber }) => isBelowHeader(lineNumber));
  if (dataRows.length === 0) throw new ImportError("no_plays", "file has no rows below its header");
  checkSingleHeader(headerRow, dataRows);
  return {
    delimiter,
    headers: getHeaders(headerRow, dataRows),
    rows: dataRows,
    misquotedLineNumbers: misquotedLineNumbers.filter(isBelowHeader),
    truncatedRow: findTruncatedRow(text, headerRow, dataRows),
  };
}

/** The filled cells of one column. */
export function getColumnCells(rows: readonly CsvRow[], columnIndex: number): string[] {
  return rows.map(({ cells }) => cells[columnIndex] ?? "").filter(Boolean);
}
