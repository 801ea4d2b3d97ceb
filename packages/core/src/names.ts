const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** The comparison key of a name: case, accents and outer spaces are ignored. */
export function normalizeName(name: string): string {
  return name.trim().toLowerCase().normalize("NFD").replace(COMBINING_ACCENTS, "");
}

/** Code-unit order. Unlike `localeCompare`, it is the same on every device. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
