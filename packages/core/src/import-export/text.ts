// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

export function cleanText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, "").trim();
}

export function cleanName(name: string): string {
  return cleanText(name).replace(/\s+/g, " ");
}

/** Cuts to `maxLength` UTF-16 units, ellipsis included, without splitting a surrogate pair. */
export function shortenText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : `${cleanText(text.slice(0, maxLength - 1))}…`;
}
