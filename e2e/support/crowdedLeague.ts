import { MAX_ROUND_COUNT } from "@palmares/core";

import { createAccount } from "./accounts";
import { type ApiSession, pushChanges } from "../../apps/mobile/dev/demo/apiClient";
import {
  buildChampionshipSave,
  buildChampionshipStart,
  buildGameSave,
  buildGuestSave,
  buildLeagueCreate,
  buildMatchSave,
  buildResults,
} from "../../apps/mobile/dev/demo/changeBuilders";

const GUEST_NAMES = [
  "Maximilian Alexander von Hohenlohe-Braun",
  "Bartholomew",
  "Ana",
  "Jean-Christophe",
  "Guadalupe Hernández",
  "Oluwaseun",
  "Li",
  "Konstantinos",
  "Íñigo",
  "Siobhán",
  "Venkataraman",
];

interface CrowdedLeague {
  owner: ApiSession;
  leagueId: string;
  championshipId: string;
  matchId: string;
}

/** Every limit at once: 40-character names, 12 players, and 20 rounds of which the best 2 count. */
export async function seedCrowdedLeague(): Promise<CrowdedLeague> {
  const owner = await createAccount("María de los Ángeles Fernández-Villaverd");
  const league = buildLeagueCreate({ name: "Sociedad de Juegos de Mesa del Ensanche" });
  const { leagueId } = league;
  const guests = GUEST_NAMES.map((name) => buildGuestSave(leagueId, { name }));
  const game = buildGameSave(leagueId, { name: "Through the Ages: A New Story of Civilization" });
  const gameId = game.record.id;
  const championship = buildChampionshipSave(leagueId, {
    name: "Gran Campeonato Intercontinental de 2027",
    pointsTable: [100, 70, 50, 30, 10, 8, 6, 4, 2, 1],
    countedRoundLimit: 2,
    rounds: Array.from({ length: MAX_ROUND_COUNT }, () => ({
      name: "Una larguísima noche de civilizaciones",
      gameId,
    })),
  });
  const championshipId = championship.record.id;
  const playerIds = [league.ownerPlayer.id, ...guests.map(({ record }) => record.id)];
  const matches = championship.record.rounds.slice(0, 3).map((round, roundIndex) => {
    // The first two players swap positions in the second round, and so end level on points.
    const order =
      roundIndex === 1 ? [...playerIds.slice(0, 2).reverse(), ...playerIds.slice(2)] : playerIds;
    const results = buildResults(roundIndex === 2 ? [...playerIds].reverse() : order).map(
      (result) => ({ ...result, score: 240.5 - 23 * result.position }),
    );
    const playedAt = new Date(Date.now() - (3 - roundIndex) * 60_000).toISOString();
    return buildMatchSave(leagueId, { gameId, roundId: round.id, playedAt, results });
  });
  const start = buildChampionshipStart(leagueId, championshipId);
  await pushChanges(owner, [league, ...guests, game, championship, start, ...matches]);
  return { owner, leagueId, championshipId, matchId: matches[0]?.record.id ?? "" };
}
