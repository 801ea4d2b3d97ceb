import type {
  Change,
  ChangeResult,
  ErrorCode,
  Photo,
  PullResponse,
  PushRequest,
  PushResponse,
  RecordSet,
  User,
  VerifyResponse,
} from "@palmares/api-schema";
import { v4 as createUuid } from "uuid";

import { mapTables } from "@/storage/records";
import type { AnyRecord } from "@/sync/applyChange";
import { getChangeTarget } from "@/sync/changes";

import { InMemoryLeague } from "./inMemoryLeague";

function respondWithJson(body: unknown, status = 200): Response {
  return new Response(JSON.stringify(body), { status });
}

function respondWithError(status: number, code: ErrorCode): Response {
  return respondWithJson({ code, message: code }, status);
}

function mergeRecordSets(recordSets: RecordSet[]): RecordSet {
  return mapTables((name) => recordSets.flatMap((set): AnyRecord[] => set[name])) as RecordSet;
}

/** Push, pull, photo upload and the audit, in memory. Pass `fetch` as `Services.fetch`. */
export class InMemorySyncServer {
  isOffline = false;
  /** Rejects the changes for which it returns a code. */
  getRejectionCode: (change: Change) => ErrorCode | null = () => null;
  /** Every change received, repeats included. */
  readonly receivedChanges: Change[] = [];
  private readonly leagues = new Map<string, InMemoryLeague>();
  private readonly userByToken = new Map<string, User>();

  constructor(private readonly getTime: () => number = Date.now) {}

  createAccount(displayName: string): VerifyResponse {
    return this.createSession({
      id: createUuid(),
      authId: `${displayName.toLowerCase()}@example.com`,
      displayName,
      avatarUrl: null,
      locale: "en",
      createdAt: this.getInstant(),
    });
  }

  createSession(user: User): VerifyResponse {
    const token = createUuid();
    this.userByToken.set(token, user);
    return { token, user };
  }

  revokeToken(token: string): void {
    this.userByToken.delete(token);
  }

  getRecords(leagueId: string): RecordSet {
    return this.getLeague(leagueId).getRecords();
  }

  /** Returns the member's player id. */
  addMember(leagueId: string, user: User): string {
    const former = this.getRecords(leagueId).players.find(({ userId }) => userId === user.id);
    const id = former?.id ?? createUuid();
    this.getLeague(leagueId).write("players", {
      id,
      leagueId,
      userId: user.id,
      name: user.displayName ?? "",
      avatarUrl: null,
      mergedIntoId: null,
      archivedAt: null,
      isFormerMember: false,
      createdAt: this.getInstant(),
      updatedAt: this.getInstant(),
      version: 0,
      lastChangeId: null,
    });
    return id;
  }

  removeMember(leagueId: string, user: User): void {
    const league = this.getLeague(leagueId);
    const player = league.findMember(user.id);
    if (player) league.write("players", { ...player, archivedAt: this.getInstant() });
  }

  fetch: typeof fetch = async (input) => {
    if (this.isOffline) throw new TypeError("Network request failed");
    const request = input as Request;
    const token = request.headers.get("Authorization")?.replace("Bearer ", "") ?? "";
    const user = this.userByToken.get(token);
    if (!user) return respondWithError(401, "unauthorized");

    const { pathname, searchParams } = new URL(request.url);
    const auditLeagueId = /^\/leagues\/(.+)\/audit$/.exec(pathname)?.[1];
    if (auditLeagueId) {
      const matchId = searchParams.get("matchId");
      const { revisions } = this.getLeague(auditLeagueId);
      return respondWithJson(revisions.filter((entry) => !matchId || entry.matchId === matchId));
    }
    switch (pathname) {
      case "/sync/push":
        return respondWithJson(this.push((await request.json()) as PushRequest, user));
      case "/sync/pull":
        return respondWithJson(this.pull(searchParams.get("since"), user));
      case "/media":
        return this.upload(await request.text());
      case "/auth/sign-out":
        this.revokeToken(token);
        return new Response(null, { status: 204 });
      default:
        return respondWithError(404, "not_found");
    }
  };

  private push({ changes }: PushRequest, user: User): PushResponse {
    this.receivedChanges.push(...changes);
    const touchedIds = new Set<string>();
    const results = changes.map((change): ChangeResult => {
      const code = this.getRejectionCode(change);
      const result: ChangeResult = code
        ? { changeId: change.changeId, status: "rejected", code, warningCode: null }
        : this.getLeague(change.leagueId).apply(change, user.id, this.getTime());
      if (result.status === "rejected") return result;
      touchedIds.add(getChangeTarget(change).id);
      if (change.type === "league.create") touchedIds.add(change.ownerPlayer.id);
      return result;
    });
    const recordSets = [...this.leagues.values()].map((league) =>
      league.getRecords(({ id }) => touchedIds.has(id)),
    );
    return { results, records: mergeRecordSets(recordSets) };
  }

  private pull(since: string | null, user: User): PullResponse {
    const sinceVersions = JSON.parse(since ?? "{}") as Record<string, number>;
    const leagues = [...this.leagues].filter(([, league]) => league.findMember(user.id));
    const versions = Object.fromEntries(leagues.map(([id, league]) => [id, league.version]));
    const recordSets = leagues.map(([id, league]) =>
      league.getRecords(({ version }) => version > (sinceVersions[id] ?? 0)),
    );
    return {
      cursor: JSON.stringify(versions),
      hasMore: false,
      isReset: false,
      records: mergeRecordSets(recordSets),
      removals: Object.keys(sinceVersions)
        .filter((leagueId) => !(leagueId in versions))
        .map((leagueId) => ({ leagueId, reason: "removed" })),
    };
  }

  private upload(multipartBody: string): Response {
    const photoId = /name="photoId"\s+([\w-]+)/.exec(multipartBody)?.[1] ?? "";
    const league = [...this.leagues.values()].find((candidate) => candidate.findRecord(photoId));
    if (!league) return respondWithError(404, "not_found");
    const storageKey = `${photoId}.jpg`;
    league.write("photos", { ...(league.findRecord(photoId) as Photo), storageKey });
    return respondWithJson({ storageKey });
  }

  private getLeague(leagueId: string): InMemoryLeague {
    const league = this.leagues.get(leagueId) ?? new InMemoryLeague();
    this.leagues.set(leagueId, league);
    return league;
  }

  private getInstant(): string {
    return new Date(this.getTime()).toISOString();
  }
}
