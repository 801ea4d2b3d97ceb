import type { Match } from "@palmares/api-schema";
import { replayLeague, type LeagueRecords, type LeagueReplay } from "../../src";
import { buildRecords } from "./builders";

export function replayMatches(
  matches: Match[],
  overrides: Partial<LeagueRecords> = {},
): LeagueReplay {
  return replayLeague(buildRecords({ matches, ...overrides }));
}
