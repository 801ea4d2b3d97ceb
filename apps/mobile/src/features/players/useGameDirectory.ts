import { useCurrentLeague } from "../league-home/useCurrentLeague";
import { type GameLabel, useMatchText } from "../matches/useMatchText";

/** Looks a game up by id. A match can arrive before its game, which then has a generic name. */
export function useGameDirectory(): (gameId: string) => GameLabel {
  const { getGameLabel } = useMatchText();
  const { gamesById } = useCurrentLeague();
  return (gameId) => getGameLabel(gamesById.get(gameId));
}
