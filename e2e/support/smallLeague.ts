import { createAccount } from "./accounts";
import {
  type ApiSession,
  joinLeague,
  pullLeague,
  pushChanges,
} from "../../apps/mobile/dev/demo/apiClient";
import {
  buildGameSave,
  buildGuestSave,
  buildLeagueCreate,
  buildMatchSave,
  buildResults,
} from "../../apps/mobile/dev/demo/changeBuilders";

export interface SmallLeague {
  leagueId: string;
  joinCode: string;
  marta: ApiSession;
  diego: ApiSession;
}

/** "Friday Crew": its owner Marta beat the guest Tom at Azul, and then Diego joined. */
export async function seedSmallLeague(): Promise<SmallLeague> {
  const [marta, diego] = [await createAccount("Marta"), await createAccount("Diego")];
  const creation = buildLeagueCreate({ name: "Friday Crew" });
  const { leagueId } = creation;
  const tom = buildGuestSave(leagueId, { name: "Tom" });
  const azul = buildGameSave(leagueId, { name: "Azul" });
  const results = buildResults([creation.ownerPlayer.id, tom.record.id]);
  const match = buildMatchSave(leagueId, { gameId: azul.record.id, results });
  await pushChanges(marta, [creation, tom, azul, match]);
  await joinLeague(diego, { owner: marta, leagueId });
  const { league } = await pullLeague(marta, leagueId);
  return { leagueId, joinCode: league.joinCode ?? "", marta, diego };
}
