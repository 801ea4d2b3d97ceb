import { createI18n } from "@/i18n/createI18n";
import { createFormatter, formatRoman } from "@/i18n/format";

function getFormatter(locale) {
  return createFormatter(locale, createI18n(locale).t, () => Date.parse("2026-06-12T12:00:00Z"));
}

test("a day of this year has no year", () => {
  expect(getFormatter("en-GB").formatDay("2026-01-08", "long")).toBe("8 January");
});

test("a day of another year has its year", () => {
  expect(getFormatter("es-ES").formatDay("2025-12-26", "long")).toBe("26 de diciembre de 2025");
});

test("a time is shown at the logger's offset", () => {
  expect(getFormatter("es-ES").formatTime("2026-06-11T22:30:00.000Z", 120)).toBe("0:30");
});

test("English ordinals follow the last digit, except in the teens", () => {
  const ordinals = [1, 2, 3, 4, 11, 12, 21].map(getFormatter("en").formatOrdinal);

  expect(ordinals).toEqual(["1st", "2nd", "3rd", "4th", "11th", "12th", "21st"]);
});

test("a Spanish score has a decimal comma and a minus sign", () => {
  expect(getFormatter("es-ES").formatNumber(-41.5)).toBe("−41,5");
});

test("a Spanish list uses e before the sound i", () => {
  expect(getFormatter("es").formatList(["Ana", "Tom", "Irene"])).toBe("Ana, Tom e Irene");
});

test("a duration leaves out its zero part", () => {
  expect([45, 60, 95].map(getFormatter("en").formatDuration)).toEqual([
    "45 min",
    "1 h",
    "1 h 35 min",
  ]);
});

test("Roman numerals stop at twenty", () => {
  expect([4, 9, 14, 20, 21].map(formatRoman)).toEqual(["IV", "IX", "XIV", "XX", "21"]);
});
