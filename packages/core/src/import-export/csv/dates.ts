import { DAY_MS, getDayStartMs, getTimeOfDayMs, MAX_UTC_OFFSET_MIN } from "../time";

export type DateOrder = "dayFirst" | "monthFirst";

export interface ParsedDate {
  /** The wall-clock time, counted as if it were UTC. */
  localTimeMs: number;
  utcOffsetMin: number | null;
}

/** English and Spanish month names, whole or abbreviated. */
const MONTH_PATTERNS = [
  /^(jan|january|ene|enero)$/,
  /^(feb|february|febrero)$/,
  /^(mar|march|marzo)$/,
  /^(apr|april|abr|abril)$/,
  /^(may|mayo)$/,
  /^(jun|june|junio)$/,
  /^(jul|july|julio)$/,
  /^(aug|august|ago|agosto)$/,
  /^(sept?|september|sep?tiembre)$/,
  /^(oct|october|octubre)$/,
  /^(nov|november|noviembre)$/,
  /^(dec|december|dic|diciembre)$/,
];
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$|^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST_PATTERN = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)$/;
const SERIAL_PATTERN = /^[1-9]\d{4}([.,]\d+)?$/;
const TIME_PATTERN = /^(\d\d?):(\d\d)(?::(\d\d)(?:[.,]\d+)?)? ?(?:([ap])\.? ?m\.?|h)? ?(.*)$/;
const OFFSET_PATTERN = /^(?:utc|gmt|z)? ?(?:([+-])(\d\d?):?(\d\d)?)?$/;
/** Day zero of spreadsheet serial dates. */
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
/** No date is this long; the limit keeps pattern matching away from notes. */
const MAX_DATE_LENGTH = 64;

function normalizeCell(cell: string): string {
  return cell.normalize("NFKC").toLowerCase();
}

function expandYear(yearText: string): number {
  const year = Number(yearText);
  if (yearText.length > 2) return year;
  return year + (year < 69 ? 2000 : 1900);
}

/** "15 Mar 2024", "March 15th, 2024", "viernes, 15 de marzo de 2024". */
function parseNamedMonthDate(text: string): number | null {
  const [dayText, yearText, ...otherNumbers] = text.match(/\d+/g) ?? [];
  if (!dayText || !yearText || otherNumbers.length > 0 || yearText.length % 2 !== 0) return null;
  // The last such word is the month: the Spanish weekday "mar" comes before it.
  const month = (text.match(/[a-z]+/g) ?? [])
    .map((word) => MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1)
    .filter((number) => number > 0)
    .pop();
  return month ? getDayStartMs(expandYear(yearText), month, Number(dayText)) : null;
}

function parseDay(text: string, order: DateOrder): number | null {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirst) {
    const [year = 0, month = 0, day = 0] = yearFirst.slice(1).filter(Boolean).map(Number);
    return getDayStartMs(year, month, day);
  }
  const yearLast = YEAR_LAST_PATTERN.exec(text);
  if (!yearLast) return parseNamedMonthDate(text);
  const [, first, second, yearText = ""] = yearLast;
  const [day, month] = order === "dayFirst" ? [first, second] : [second, first];
  return getDayStartMs(expandYear(yearText), Number(month), Number(day));
}

/** "UTC+01:00", "+0100", "Z". */
export function parseUtcOffset(cell: string): number | null {
  const parts = cell === "" ? null : OFFSET_PATTERN.exec(normalizeCell(cell));
  if (!parts) return null;
  const offsetMin = Number(parts[2] ?? 0) * 60 + Number(parts[3] ?? 0);
  if (offsetMin > MAX_UTC_OFFSET_MIN) return null;
  return parts[1] === "-" ? 0 - offsetMin : offsetMin;
}

/** "21:40", "9:40:05 PM", "21:40+01:00". `localTimeMs` counts from midnight. */
export function parseTime(cell: string): ParsedDate | null {
  const parts = TIME_PATTERN.exec(normalizeCell(cell));
  if (!parts) return null;
  const [, hourText, minuteText, secondText = "0", meridiem, offsetText = ""] = parts;
  const hour = meridiem ? (Number(hourText) % 12) + (meridiem === "p" ? 12 : 0) : Number(hourText);
  const localTimeMs = getTimeOfDayMs(hour, Number(minuteText), Number(secondText));
  const utcOffsetMin = parseUtcOffset(offsetText);
  if (localTimeMs === null || (offsetText !== "" && utcOffsetMin === null)) return null;
  return { localTimeMs, utcOffsetMin };
}

/** A date as people and spreadsheets write it, with an optional time after it. */
export function parseDate(cell: string, order: DateOrder): ParsedDate | null {
  if (cell.length > MAX_DATE_LENGTH) return null;
  const text = normalizeCell(cell);
  if (SERIAL_PATTERN.test(text)) {
    const secondCount = Math.round((Number(text.replace(",", ".")) * DAY_MS) / 1000);
    return { localTimeMs: SERIAL_EPOCH_MS + secondCount * 1000, utcOffsetMin: null };
  }
  const [, dayText = text, timeText] = /^(.+?)[,t ]+(\d\d?:\d\d.*)$/.exec(text) ?? [];
  const dayStartMs = parseDay(dayText, order);
  const time = timeText ? parseTime(timeText) : { localTimeMs: 0, utcOffsetMin: null };
  if (dayStartMs === null || time === null) return null;
  return { localTimeMs: dayStartMs + time.localTimeMs, utcOffsetMin: time.utcOffsetMin };
}

/** Whether the cell can only be a date. A serial date could as well be a score. */
export function isWrittenDate(cell: string): boolean {
  if (/^[\d.,]+$/.test(cell) && !/\..*\./.test(cell)) return false;
  return parseDate(cell, "dayFirst") !== null || parseDate(cell, "monthFirst") !== null;
}

export interface DateOrderEvidence {
  /** Null when the file's dates do not settle it. */
  order: DateOrder | null;
  /** A cell that is a different day in each order. */
  ambiguousCell: string | null;
}

export function detectDateOrder(cells: readonly string[]): DateOrderEvidence {
  const provenOrders = new Set<DateOrder>();
  let ambiguousCell: string | null = null;
  for (const cell of new Set(cells)) {
    const dayFirstMs = parseDate(cell, "dayFirst")?.localTimeMs;
    const monthFirstMs = parseDate(cell, "monthFirst")?.localTimeMs;
    if (dayFirstMs === monthFirstMs) continue;
    if (monthFirstMs === undefined) provenOrders.add("dayFirst");
    else if (dayFirstMs === undefined) provenOrders.add("monthFirst");
    else ambiguousCell ??= cell;
  }
  const [provenOrder = "dayFirst"] = provenOrders;
  const isSettled = provenOrders.size === 1 || (provenOrders.size === 0 && !ambiguousCell);
  return { order: isSettled ? provenOrder : null, ambiguousCell };
}
