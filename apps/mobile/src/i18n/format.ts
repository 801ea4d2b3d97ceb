import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

import { useServices } from "@/services/context";

const DAY_STYLES = {
  /** Friday 8 January */
  weekday: { weekday: "long", day: "numeric", month: "long" },
  /** 8 January */
  long: { day: "numeric", month: "long" },
  /** 8 Jan */
  short: { day: "numeric", month: "short" },
  /** Jan */
  month: { month: "short" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DayStyle = keyof typeof DAY_STYLES;

export interface Formatter {
  /** `day` is YYYY-MM-DD. By default the year shows when it is not the current one. */
  formatDay(day: string, style: DayStyle, hasYear?: boolean): string;
  /** The clock time at `utcOffsetMin`, or in the device's zone without one. */
  formatTime(instant: string, utcOffsetMin?: number): string;
  formatNumber(value: number): string;
  /** 0.41 gives "41%". */
  formatPercent(ratio: number): string;
  formatOrdinal(position: number): string;
  formatDuration(minutes: number): string;
  /** "Ana, Tom and Sam". Hermes has no Intl.ListFormat. */
  formatList(items: readonly string[]): string;
}

// Constructing an Intl formatter is slow on Hermes, and lists format hundreds of dates.
const dateFormats = new Map<string, Intl.DateTimeFormat>();

function formatUtcDate(locale: string, date: Date, options: Intl.DateTimeFormatOptions): string {
  const key = locale + JSON.stringify(options);
  const format =
    dateFormats.get(key) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" });
  dateFormats.set(key, format);
  return format.format(date);
}

export function createFormatter(locale: string, t: TFunction, getTime: () => number): Formatter {
  return {
    formatDay(day, style, hasYear) {
      const date = new Date(`${day}T00:00:00Z`);
      const isOtherYear = date.getUTCFullYear() !== new Date(getTime()).getFullYear();
      const year = (hasYear ?? isOtherYear) ? "numeric" : undefined;
      return formatUtcDate(locale, date, { ...DAY_STYLES[style], year });
    },
    formatTime(instant, utcOffsetMin = -new Date(instant).getTimezoneOffset()) {
      const date = new Date(Date.parse(instant) + utcOffsetMin * 60_000);
      return formatUtcDate(locale, date, { hour: "numeric", minute: "2-digit" });
    },
    formatNumber: (value) => t("common.number", { value }).replace("-", "−"),
    formatPercent: (ratio) => t("common.percent", { value: Math.round(ratio * 100) }),
    formatOrdinal: (position) => t("common.position", { count: position, ordinal: true }),
    formatDuration(minutes) {
      const parts = { hours: Math.floor(minutes / 60), minutes: minutes % 60 };
      if (parts.hours === 0) return t("common.duration.minutes", parts);
      if (parts.minutes === 0) return t("common.duration.hours", parts);
      return t("common.duration.hoursAndMinutes", parts);
    },
    formatList(items) {
      const last = items.at(-1) ?? "";
      if (items.length < 2) return last;
      const rest = items.slice(0, -1).join(", ");
      // Spanish "y" becomes "e" before the sound /i/.
      const key = /^h?[ií](?![aeo])/i.test(last) ? "common.listBeforeI" : "common.list";
      return t(key, { rest, last });
    },
  };
}

export function useFormatter(): Formatter {
  const { t, i18n } = useTranslation();
  return createFormatter(i18n.language, t, useServices().getTime);
}

/** The calendar day of `date` in the device's time zone, as YYYY-MM-DD. */
export function getLocalDay(date: Date): string {
  return new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
}

const ROMAN_UNITS = ["", "I", "II", "III", "IV", "V", "VI", "VII", "VIII", "IX"];
const MAX_ROMAN_VALUE = 20;

/** Roman numerals up to XX; larger values stay in digits, which are shorter and easier to read. */
export function formatRoman(value: number): string {
  if (value > MAX_ROMAN_VALUE) return String(value);
  return "X".repeat(Math.floor(value / 10)) + ROMAN_UNITS[value % 10];
}
