import type {
  Change,
  ChangeResult,
  Championship,
  ErrorCode,
  Match,
  MatchRevision,
  MatchSaveChange,
  Player,
  RecordSet,
} from "@palmares/api-schema";
import { getRoundRefusalCode, isActiveMember, validateMatch } from "@palmares/core";

import type { TableName } from "@/storage/records";
import { type AnyRecord, applyChange, createOwnerPlayer } from "@/sync/applyChange";
import { getChangeTarget, getRequiredIds } from "@/sync/changes";
import { createRecordSet } from "@/sync/confirmRecords";
import { getMatchFields } from "@/sync/recordFields";

const JOIN_CODE = "K7M2QX";

/** One league of the in-memory sync server. It checks references and matches, not permissions. */
export class InMemoryLeague {
  version = 0;
  /** Newest first. */
  readonly revisions: MatchRevision[] = [];
  private readonly entryById = new Map<string, { table: TableName; record: AnyRecord }>();
  private readonly resultByChangeId = new Map<string, ChangeResult>();

  getRecords(isIncluded: (record: AnyRecord) => boolean = () => true): RecordSet {
    const records = createRecordSet();
    for (const { table, record } of this.entryById.values()) {
      if (isIncluded(record)) (records[table] as AnyRecord[]).push(record);
    }
    return records;
  }

  findRecord(id: string): AnyRecord | undefined {
    return this.entryById.get(id)?.record;
  }

  findMember(userId: string): Player | undefined {
    return this.getRecords().players.find(
      (player) => player.userId === userId && isActiveMember(player),
    );
  }

  write(table: TableName, record: AnyRecord): void {
    this.version += 1;
    this.entryById.set(record.id, { table, record: { ...record, version: this.version } });
  }

  apply(change: Change, userId: string, nowMs: number): ChangeResult {
    const { changeId } = change;
    const recorded = this.resultByChangeId.get(changeId);
    if (recorded) return recorded;
    const code = this.validate(change, userId, nowMs);
    if (code) return { changeId, status: "rejected", code, warningCode: null };

    const result: ChangeResult = { changeId, status: "applied", code: null, warningCode: null };
    const { table, id } = getChangeTarget(change);
    const current = this.findRecord(id);
    if (change.type === "match.save") {
      Object.assign(result, this.saveMatch(change, userId));
    } else {
      const record = applyChange(change, current, userId) as AnyRecord;
      this.write(table, table === "leagues" ? { ...record, joinCode: JOIN_CODE } : record);
    }
    if (change.type === "league.create") this.write("players", createOwnerPlayer(change, userId));
    if (change.type === "match.delete" || change.type === "match.restore") {
      const action = change.type === "match.delete" ? "delete" : "restore";
      this.addRevision(change, userId, action, [current as Match, current as Match]);
    }
    this.resultByChangeId.set(changeId, result);
    return result;
  }

  private validate(change: Change, userId: string, nowMs: number): ErrorCode | null {
    if (change.type === "league.create") return null;
    if (!this.findMember(userId)) return "not_member";
    if (getRequiredIds(change).some((id) => !this.entryById.has(id))) return "unknown_reference";
    return change.type === "match.save" ? validateMatch(change.record, nowMs) : null;
  }

  private saveMatch(change: MatchSaveChange, userId: string): Partial<ChangeResult> {
    const current = this.findRecord(change.record.id) as Match | undefined;
    const championships: Championship[] = this.getRecords().championships;
    const warningCode = getRoundRefusalCode(championships, change.record, current?.roundId);
    const roundId = warningCode ? null : change.record.roundId;
    const saved = { ...(applyChange(change, current, userId) as Match), roundId };
    if (!current || current.lastChangeId === change.baseChangeId) {
      this.write("matches", saved);
      if (current) this.addRevision(change, userId, "edit", [current, saved]);
      return { warningCode };
    }
    const [loser, winner] =
      saved.updatedAt < current.updatedAt ? [saved, current] : [current, saved];
    this.write("matches", { ...winner, hasConflict: true });
    this.addRevision(change, userId, "conflict", [loser, winner]);
    return { status: "conflict", warningCode };
  }

  private addRevision(
    change: Change,
    userId: string,
    action: MatchRevision["action"],
    [replaced, resulting]: [Match, Match],
  ): void {
    this.revisions.unshift({
      id: change.changeId,
      matchId: replaced.id,
      action,
      userId,
      createdAt: change.updatedAt,
      replacedVersion: getMatchFields(replaced),
      resultingVersion: getMatchFields(resulting),
    });
  }
}
