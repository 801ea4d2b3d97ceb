import type { Change } from "@palmares/api-schema";

import { createCloseInputs, createFinishInputs, createStartInputs } from "./championshipChanges";
import type { ChangeInput } from "./changes";
import { type ChangeServices, completeChange } from "./queueChanges";
import {
  getChampionshipFields,
  getGameFields,
  getMatchFields,
  getPhotoFields,
  getPlayerFields,
} from "./recordFields";
import type { LeagueView } from "./viewTypes";

/**
 * The changes that create the local league `view` on the server with its ids, in an order that the
 * server accepts: seasons start, take their matches, close and finish.
 */
export function createLeagueChanges(view: LeagueView, services: ChangeServices): Change[] {
  const { league, players, games } = view.records;
  const owner = view.currentPlayer;
  if (!owner) throw new Error(`League ${league.id} has no player for its owner`);
  const isKept = (record: { deletedAt: string | null }): boolean => record.deletedAt === null;
  const matches = view.records.matches.filter(isKept);
  const championships = view.records.championships.filter(isKept);
  const roundIds = new Set(championships.flatMap(({ rounds }) => rounds.map(({ id }) => id)));
  const photos = view.records.photos.filter(
    (photo) => isKept(photo) && view.matchesById.get(photo.matchId)?.deletedAt === null,
  );
  const guests = players.filter((player) => player !== owner);
  const complete = (input: ChangeInput): Change => completeChange(input, league.id, services);

  const { id, name, description, createdAt } = league;
  const opening: ChangeInput[] = [
    {
      type: "league.create",
      record: { id, name, description, createdAt },
      ownerPlayer: getPlayerFields(owner),
    },
    ...guests.map((guest) => ({ type: "player.save", record: getPlayerFields(guest) }) as const),
    ...games.map((game) => ({ type: "game.save", record: getGameFields(game) }) as const),
    ...championships.flatMap((championship): ChangeInput[] => [
      { type: "championship.save", record: getChampionshipFields(championship) },
      ...createStartInputs(championship),
    ]),
  ];
  const matchChanges = matches.map((match) => {
    const roundId = match.roundId !== null && roundIds.has(match.roundId) ? match.roundId : null;
    const change = complete({ type: "match.save", record: { ...getMatchFields(match), roundId } });
    // A finish names each counted match by its latest change.
    return { ...change, changeId: match.lastChangeId ?? change.changeId };
  });
  const closing: ChangeInput[] = [
    ...photos.map((photo) => ({ type: "photo.add", record: getPhotoFields(photo) }) as const),
    ...championships.flatMap((championship) => [
      ...createCloseInputs(championship.rounds),
      ...createFinishInputs(championship, matches),
    ]),
    ...guests
      .filter((guest) => guest.archivedAt !== null)
      .map((guest) => ({ type: "player.archive", playerId: guest.id }) as const),
  ];
  return [...opening.map(complete), ...matchChanges, ...closing.map(complete)];
}
