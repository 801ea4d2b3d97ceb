import { MAX_PARTICIPANT_COUNT } from "@palmares/core";

import { type TablePlayer, useToolsState, useToolsStore } from "../toolsState";

interface TablePlayers {
  players: TablePlayer[];
  isFull: boolean;
  setPlayers(players: TablePlayer[]): void;
}

export function useTablePlayers(): TablePlayers {
  const store = useToolsStore();
  const { players } = useToolsState();
  return {
    players,
    isFull: players.length >= MAX_PARTICIPANT_COUNT,
    setPlayers: (updatedPlayers) => store.setState({ players: updatedPlayers, isShuffled: false }),
  };
}
