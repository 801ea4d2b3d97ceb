const NUMBER = String.raw`(?:\d+(?:\.\d*)?|\.\d+)`;
const SUM = new RegExp(`^[+-]?${NUMBER}(?:[+-]${NUMBER})*[+-]?$`);
const TERM = new RegExp(`[+-]?${NUMBER}`, "g");
// Nearly every score of an import has this form, which needs none of the work below.
const SMALL_WHOLE_NUMBER = /^\d{1,9}$/;
const DECIMAL_DIGIT_COUNT = 6;

/**
 * Reads a number (`-4`, `41,5`) or a sum (`12+7-3`), ignoring a trailing operator (`86+84+`).
 * Returns null for empty or unreadable text.
 */
export function parseScore(text: string): number | null {
  if (SMALL_WHOLE_NUMBER.test(text)) return Number(text);
  const expression = text
    .replace(/\u2212/g, "-")
    .replace(/,/g, ".")
    .split(/([+-])/)
    .map((token) => token.trim())
    .join("");
  if (!SUM.test(expression)) return null;
  const total = (expression.match(TERM) ?? []).reduce((sum, term) => sum + Number(term), 0);
  // Rounding removes binary residue, so that 0.1+0.2 ties with 0.3; adding 0 removes a negative zero.
  return Number.isFinite(total) ? Number(total.toFixed(DECIMAL_DIGIT_COUNT)) + 0 : null;
}
