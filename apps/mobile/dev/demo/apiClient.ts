import type {
  Change,
  ChangeResult,
  JoinResponse,
  paths,
  RecordSet,
  User,
} from "@palmares/api-schema";
import type { LeagueRecords } from "@palmares/core";
import createClient, { type Client } from "openapi-fetch";

const PUSH_BATCH_SIZE = 200;

/** A signed-in account, driven from Node by the seed script and the end-to-end tests. */
export interface ApiSession {
  email: string;
  token: string;
  user: User;
  /** The authenticated client, for routes that have no function in this module. */
  client: Client<paths>;
}

export function requireData<T>(result: { data?: T; error?: unknown; response: Response }): T {
  const { data, error, response } = result;
  if (!response.ok) {
    throw new Error(`${response.url} answered ${response.status}: ${JSON.stringify(error)}`);
  }
  return data as T;
}

/** The latest sign-in code mailed to `email`. Only the server's dev entry has this route. */
export async function readSignInCode(apiUrl: string, email: string): Promise<string> {
  const response = await fetch(`${apiUrl}/dev/inbox?${new URLSearchParams({ email })}`);
  return requireData<{ code: string }>({ data: await response.json(), response }).code;
}

/** Signs in, creating the account if it is new, and sets its display name if it has none. */
export async function signIn(
  apiUrl: string,
  { email, displayName }: { email: string; displayName: string },
): Promise<ApiSession> {
  const anonymousClient = createClient<paths>({ baseUrl: apiUrl });
  requireData(await anonymousClient.POST("/auth/code", { body: { email, locale: "en" } }));
  const code = await readSignInCode(apiUrl, email);
  const { token, user } = requireData(
    await anonymousClient.POST("/auth/verify", { body: { email, code, locale: "en" } }),
  );
  const client = createClient<paths>({
    baseUrl: apiUrl,
    headers: { Authorization: `Bearer ${token}` },
  });
  if (user.displayName !== null) return { email, token, user, client };
  const namedUser = requireData(await client.PATCH("/me", { body: { displayName } }));
  return { email, token, user: namedUser, client };
}

/** Pushes `changes` in order, and throws if the server rejects any of them. */
export async function pushChanges(
  session: ApiSession,
  changes: readonly Change[],
): Promise<ChangeResult[]> {
  const results: ChangeResult[] = [];
  for (let offset = 0; offset < changes.length; offset += PUSH_BATCH_SIZE) {
    const body = { changes: changes.slice(offset, offset + PUSH_BATCH_SIZE) };
    results.push(...requireData(await session.client.POST("/sync/push", { body })).results);
    const index = results.findIndex(({ status }) => status === "rejected");
    if (index >= 0) {
      throw new Error(
        `change ${index} (${changes[index]?.type}) rejected: ${results[index]?.code}`,
      );
    }
  }
  return results;
}

/** Every league of the account, with all its records. */
export async function pullLeagues(session: ApiSession): Promise<LeagueRecords[]> {
  const pages: RecordSet[] = [];
  let since: string | undefined;
  for (let hasMore = true; hasMore;) {
    const page = requireData(
      await session.client.GET("/sync/pull", { params: { query: { since } } }),
    );
    pages.push(page.records);
    ({ cursor: since, hasMore } = page);
  }
  return pages
    .flatMap((page) => page.leagues)
    .map((league) => {
      const isInLeague = (record: { leagueId: string }): boolean => record.leagueId === league.id;
      return {
        league,
        players: pages.flatMap((page) => page.players.filter(isInLeague)),
        games: pages.flatMap((page) => page.games.filter(isInLeague)),
        matches: pages.flatMap((page) => page.matches.filter(isInLeague)),
        photos: pages.flatMap((page) => page.photos.filter(isInLeague)),
        championships: pages.flatMap((page) => page.championships.filter(isInLeague)),
      };
    });
}

export async function pullLeague(session: ApiSession, leagueId: string): Promise<LeagueRecords> {
  const records = (await pullLeagues(session)).find(({ league }) => league.id === leagueId);
  if (!records) throw new Error(`${session.email} has no league with id ${leagueId}`);
  return records;
}

/** Adds `member` to the league with the join code that `owner` sees. */
export async function joinLeague(
  member: ApiSession,
  { owner, leagueId }: { owner: ApiSession; leagueId: string },
): Promise<JoinResponse> {
  const { league } = await pullLeague(owner, leagueId);
  const body = { code: league.joinCode ?? "" };
  return requireData(await member.client.POST("/leagues/join", { body }));
}
