import type { Match, MatchFields } from "@palmares/api-schema";

import { seedSmallLeague, type SmallLeague } from "./smallLeague";
import { type ApiSession, pullLeague, pushChanges } from "../../apps/mobile/dev/demo/apiClient";
import { buildBaseChange } from "../../apps/mobile/dev/demo/changeBuilders";

/** The small league, and its one match as the server holds it. */
export async function seedLeagueWithMatch(): Promise<SmallLeague & { match: Match }> {
  const league = await seedSmallLeague();
  const [match] = (await pullLeague(league.marta, league.leagueId)).matches as [Match];
  return { ...league, match };
}

/** Edits `match` as a phone that last saw this version of it would. */
export async function pushEdit(
  session: ApiSession,
  match: Match,
  fields: Partial<MatchFields>,
): Promise<void> {
  const base = { ...buildBaseChange(match.leagueId), baseChangeId: match.lastChangeId };
  await pushChanges(session, [{ ...base, type: "match.save", record: { ...match, ...fields } }]);
}

export async function pushDeletion(session: ApiSession, match: Match): Promise<void> {
  const base = buildBaseChange(match.leagueId);
  await pushChanges(session, [{ ...base, type: "match.delete", matchId: match.id }]);
}
