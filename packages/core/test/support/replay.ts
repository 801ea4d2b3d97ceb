import type { Match } from "@palmares/api-schema";

import { buildRecords } from "./builders";
import { replayLeague, type LeagueRecords, type LeagueReplay } from "../../src";

export function replayMatches(
  matches: Match[],
  overrides: Partial<LeagueRecords> = {},
): LeagueReplay {
  return replayLeague(buildRecords({ matches, ...overrides }));
}
