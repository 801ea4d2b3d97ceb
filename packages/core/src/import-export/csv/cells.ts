import { normalizeName } from "../../names";
import { parseScore } from "../../parseScore";
import { cleanName } from "../text";

export type DecimalMark = "." | ",";

const TRUE_WORDS = new Set(
  "1 1.0 true yes y x w win won winner verdadero si s gana gano ganada ganador ganadora victoria ✓ ✔ ✅".split(
    " ",
  ),
);
const FALSE_WORDS = new Set(
  "0 0.0 - false no n l loss lost lose loser falso pierde perdio perdida derrota".split(" "),
);
const GROUPED_NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  ".": /^-?[1-9]\d{0,2}([, ']\d{3})+(\.\d+)?$/,
  ",": /^-?[1-9]\d{0,2}([. ']\d{3})+(,\d+)?$/,
};
const GROUP_SEPARATOR_PATTERNS: Record<DecimalMark, RegExp> = { ".": /[, ']/g, ",": /[. ']/g };
const PLAIN_NUMBER_PATTERN = /^-?\d+([.,]\d+)?(e[+-]?\d+)?$/i;
/** 1.200 is 1200 or 1.2, depending on the decimal mark. */
const AMBIGUOUS_NUMBER_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
/** 3-1 is the result of both sides, which `parseScore` would subtract. */
const SCORELINE_PATTERN = /^\d+ ?- ?\d+$/;
const BLANK_PATTERN = /^([-–—]+|n\/a)$/i;
const ABSENT_PATTERN = /^(x|dnp|n[apj]|no|absent|ausente|no jug[oó])$/i;
const ZERO_PATTERN = /^0([.,]0+)?$/;
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** A leading apostrophe makes a spreadsheet show the cell as text instead of evaluating it. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/** Typed names vary more than stored ones: "Azul." and "Ａｚｕｌ" are both Azul. */
export function getNameKey(cell: string): string {
  return normalizeName(cleanName(cell).normalize("NFKC")).replace(/\.$/, "");
}

/** `getNameKey` with a cache, since a file repeats a few names in every row. */
export function createNameKeyGetter(): typeof getNameKey {
  const keysByCell = new Map<string, string>();
  return (cell) => {
    const key = keysByCell.get(cell) ?? getNameKey(cell);
    keysByCell.set(cell, key);
    return key;
  };
}

/** Null when the cell is empty or is not a yes or a no. */
export function parseFlag(cell: string): boolean | null {
  if (cell === "") return null;
  const word = normalizeName(cell);
  if (TRUE_WORDS.has(word)) return true;
  return FALSE_WORDS.has(word) ? false : null;
}

/** A cell that says "no value". */
export function isBlank(cell: string): boolean {
  return cell === "" || BLANK_PATTERN.test(cell);
}

/** A cell of a player's own column that says "did not play". */
export function isAbsent(cell: string): boolean {
  return isBlank(cell) || ABSENT_PATTERN.test(cell);
}

export function isZero(cell: string): boolean {
  return ZERO_PATTERN.test(cell);
}

function normalizeNumber(cell: string): string {
  return cell
    .normalize("NFKC")
    .replace(/[−–]/g, "-")
    .replace(/^\((.+)\)$|^(.+)-$/, "-$1$2");
}

export function parseNumber(cell: string, decimalMark: DecimalMark): number | null {
  if (/^\d{1,9}$/.test(cell)) return Number(cell);
  const text = normalizeNumber(cell);
  if (SCORELINE_PATTERN.test(text)) return null;
  const ungroupedText = GROUPED_NUMBER_PATTERNS[decimalMark].test(text)
    ? text.replace(GROUP_SEPARATOR_PATTERNS[decimalMark], "")
    : text;
  if (!PLAIN_NUMBER_PATTERN.test(ungroupedText)) return parseScore(ungroupedText);
  const value = Number(ungroupedText.replace(",", "."));
  return Number.isFinite(value) ? value : null;
}

/** "2", "2.0", "1,5", "2nd", "2.º", "=2", "T2". */
export function parsePosition(cell: string): number | null {
  const parts = /^[=t#]?(\d+(?:[.,]\d+)?(?:e[+-]?\d+)?)\.?(?:st|nd|rd|th|er|[oa°=])?$/i.exec(
    cell.normalize("NFKC"),
  );
  return parts?.[1] ? Number(parts[1].replace(",", ".")) : null;
}

/** Minutes, as "90", "90 min" or "1:30". */
export function parseDuration(cell: string, decimalMark: DecimalMark): number | null {
  const clock = /^(\d+):(\d\d)(?::\d\d)?$/.exec(cell);
  if (clock) return Number(clock[1]) * 60 + Number(clock[2]);
  return parseNumber(cell.replace(/ ?m(in[a-z]*)?\.?$/i, ""), decimalMark);
}

export interface DecimalMarkEvidence {
  decimalMark: DecimalMark;
  /** A cell whose value depends on a decimal mark that no other cell settles. */
  ambiguousCell: string | null;
}

export function detectDecimalMark(
  cells: readonly string[],
  defaultMark: DecimalMark,
): DecimalMarkEvidence {
  let ambiguousCell: string | null = null;
  for (const cell of cells) {
    if (!/[.,]\d+\)?-?$/.test(cell)) continue;
    const text = normalizeNumber(cell);
    if (AMBIGUOUS_NUMBER_PATTERN.test(text)) {
      ambiguousCell ??= cell;
      continue;
    }
    const isPointLast = text.lastIndexOf(".") > text.lastIndexOf(",");
    const isLastMarkRepeated = (isPointLast ? /\.\d{3}\.\d{3}$/ : /,\d{3},\d{3}$/).test(text);
    return { decimalMark: isPointLast === isLastMarkRepeated ? "," : ".", ambiguousCell: null };
  }
  return { decimalMark: defaultMark, ambiguousCell };
}
