import type { LeagueFields } from "@palmares/api-schema";
import type { ChangeInput } from "@palmares/core";

/**
 * Creates the league as `temporaryName` and renames it after every other change, so that an
 * interrupted restore shows as incomplete on every device.
 */
export function* nameLeagueLast(
  changes: Iterable<ChangeInput>,
  temporaryName: string,
): Generator<ChangeInput> {
  let record: LeagueFields | null = null;
  for (const change of changes) {
    if (change.type === "league.create") {
      record = change.record;
      yield { ...change, record: { ...record, name: temporaryName } };
    } else {
      yield change;
    }
  }
  if (record) yield { type: "league.save", record };
}
