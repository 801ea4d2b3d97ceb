import type { RecordSet } from "@palmares/api-schema";

import { getPhotoPath } from "@/storage/AccountFiles";
import type { LeagueStorage } from "@/storage/LeagueStorage";
import { TABLE_NAMES } from "@/storage/records";

import { type ChangeInput, getChangeTarget, getRequiredIds } from "./changes";
import type { PullContext } from "./pull";
import { completeChange } from "./queueChanges";
import { getGameFields, getMatchFields, getPhotoFields, getPlayerFields } from "./recordFields";

/**
 * Queues again what this user contributed and a restored server lacks: their matches and photos,
 * and the guests and games that those or the outbox need. `snapshot` is all that the server holds.
 */
export function queueLostRecords(
  league: LeagueStorage,
  snapshot: RecordSet,
  { userId, files, services }: PullContext,
): void {
  const queue = league.outbox.getAll().map(({ change }) => change);
  const serverIds = new Set(TABLE_NAMES.flatMap((name) => snapshot[name].map(({ id }) => id)));
  const roundIds = new Set(
    snapshot.championships.flatMap(({ rounds }) => rounds.map(({ id }) => id)),
  );
  // A creation that is still queued comes from an earlier, interrupted run of this function.
  const queuedIds = new Set(
    queue.flatMap((change) =>
      "record" in change && change.baseChangeId === null ? getChangeTarget(change).id : [],
    ),
  );
  const isLost = ({ id }: { id: string }): boolean => !serverIds.has(id) && !queuedIds.has(id);
  const complete = (input: ChangeInput) => completeChange(input, league.leagueId, services);

  const matchChanges = league
    .getTable("matches")
    .getAll()
    .filter((match) => isLost(match) && match.loggedBy === userId && match.deletedAt === null)
    .map((match) => {
      const roundId = match.roundId !== null && roundIds.has(match.roundId) ? match.roundId : null;
      const change = complete({
        type: "match.save",
        record: { ...getMatchFields(match), roundId },
      });
      // The same id keeps a pending edit, whose base is that id, from counting as a conflict.
      const changeId = match.lastChangeId ?? change.changeId;
      return { ...change, changeId, updatedAt: match.updatedAt };
    });
  const restoredMatchIds = new Set(matchChanges.map((change) => getChangeTarget(change).id));
  const photoChanges = league
    .getTable("photos")
    .getAll()
    .filter(
      (photo) =>
        isLost(photo) &&
        photo.deletedAt === null &&
        files.getUri(getPhotoPath(photo.id)) !== null &&
        (serverIds.has(photo.matchId) || restoredMatchIds.has(photo.matchId)),
    )
    .map((photo) => complete({ type: "photo.add", record: getPhotoFields(photo) }));

  const requiredIds = new Set([...matchChanges, ...queue].flatMap(getRequiredIds));
  const isNeeded = (record: { id: string }): boolean =>
    isLost(record) && requiredIds.has(record.id);
  const playerChanges = league
    .getTable("players")
    .getAll()
    .filter(isNeeded)
    .map((player) => complete({ type: "player.save", record: getPlayerFields(player) }));
  const gameChanges = league
    .getTable("games")
    .getAll()
    .filter(isNeeded)
    .map((game) => complete({ type: "game.save", record: getGameFields(game) }));

  const changes = [...playerChanges, ...gameChanges, ...matchChanges, ...photoChanges];
  if (changes.length > 0) league.outbox.prepend(changes);
}
