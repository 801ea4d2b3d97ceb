import type { Championship, Game, Match, Player } from "@palmares/api-schema";

import type { ChangeInput, LeagueRecords } from "../../../src";
import {
  buildChampionship,
  buildGame,
  buildMatch,
  buildPlayer,
  OWNER_USER_ID,
} from "../../support";

const STATUS_INSTANT = "2026-01-01T00:00:00.000Z";

function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

function updateRecord<Item>(table: Map<string, Item>, id: string, fields: Partial<Item>): void {
  const record = table.get(id);
  if (!record) throw new Error(`change refers to unknown record ${id}`);
  table.set(id, { ...record, ...fields });
}

/** The records after the changes that an import, an undo or a restore produces. */
export function applyChanges(
  records: LeagueRecords,
  changes: Iterable<ChangeInput>,
): LeagueRecords {
  let { league } = records;
  const players = indexById<Player>(records.players);
  const games = indexById<Game>(records.games);
  const matches = indexById<Match>(records.matches);
  const championships = indexById<Championship>(records.championships);
  for (const change of changes) {
    switch (change.type) {
      case "league.create": {
        const { id, name } = change.ownerPlayer;
        league = { ...league, ...change.record };
        players.set(id, buildPlayer(name, { ...change.ownerPlayer, userId: OWNER_USER_ID }));
        break;
      }
      case "player.save":
        players.set(change.record.id, buildPlayer(change.record.name, change.record));
        break;
      case "player.archive":
      case "player.unarchive": {
        const archivedAt = change.type === "player.archive" ? STATUS_INSTANT : null;
        updateRecord(players, change.playerId, { archivedAt });
        break;
      }
      case "game.save":
        games.set(change.record.id, buildGame(change.record.name, change.record));
        break;
      case "match.save": {
        const deletedAt = matches.get(change.record.id)?.deletedAt ?? null;
        const fields = { ...change.record, deletedAt, lastChangeId: change.changeId ?? null };
        matches.set(change.record.id, buildMatch({}, fields));
        break;
      }
      case "match.delete":
      case "match.restore": {
        const deletedAt = change.type === "match.delete" ? STATUS_INSTANT : null;
        updateRecord(matches, change.matchId, { deletedAt });
        break;
      }
      case "championship.save": {
        const championshipId = change.record.id;
        const rounds = change.record.rounds.map((round) => ({
          ...round,
          championshipId,
          status: "open" as const,
        }));
        const fields = { ...change.record, rounds, status: "draft" as const };
        championships.set(championshipId, buildChampionship(fields));
        break;
      }
      case "championship.start":
        updateRecord(championships, change.championshipId, { status: "active" });
        break;
      case "round.close": {
        const rounds = championships
          .get(change.championshipId)
          ?.rounds.map((round) =>
            round.id === change.roundId ? { ...round, status: "closed" as const } : round,
          );
        updateRecord(championships, change.championshipId, { rounds });
        break;
      }
      case "championship.finish": {
        const { championshipId, finishedAt, finalStandings } = change;
        updateRecord(championships, championshipId, {
          status: "finished",
          finishedAt,
          finalStandings,
        });
        break;
      }
      default:
        throw new Error(`unexpected change type ${change.type}`);
    }
  }
  return {
    ...records,
    league,
    players: [...players.values()],
    games: [...games.values()],
    matches: [...matches.values()],
    championships: [...championships.values()],
  };
}
