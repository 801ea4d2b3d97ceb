import type { MatchFields } from "@palmares/api-schema";

export interface DemoGame {
  catalogueId: number;
  year: number;
  minPlayers: number;
  maxPlayers: number;
  durationMin: number;
  format: MatchFields["format"];
  /** Typical scores of the last and the first player; null for a game without scores. */
  scoreRange: readonly [worst: number, best: number] | null;
}

function defineGame(
  [catalogueId, year]: [number, number],
  [minPlayers, maxPlayers]: [number, number],
  durationMin: number,
  scoreRange: DemoGame["scoreRange"],
  format: DemoGame["format"] = "individual",
): DemoGame {
  return { catalogueId, year, minPlayers, maxPlayers, durationMin, scoreRange, format };
}

export const DEMO_GAMES = {
  Wingspan: defineGame([266192, 2019], [1, 5], 70, [62, 98]),
  Azul: defineGame([230802, 2017], [2, 4], 40, [41, 82]),
  Catan: defineGame([13, 1995], [3, 4], 85, [5, 10]),
  "Brass: Birmingham": defineGame([224517, 2018], [2, 4], 150, [108, 162]),
  "Ticket to Ride": defineGame([9209, 2004], [2, 5], 55, [68, 138]),
  Carcassonne: defineGame([822, 2000], [2, 5], 45, [54, 104]),
  "7 Wonders": defineGame([68448, 2010], [2, 7], 40, [36, 63]),
  "Terraforming Mars": defineGame([167791, 2016], [1, 5], 140, [58, 94]),
  Cascadia: defineGame([295947, 2021], [1, 4], 45, [78, 102]),
  "No Thanks!": defineGame([12942, 2004], [3, 7], 20, [64, 12]),
  Codenames: defineGame([178900, 2015], [2, 8], 25, null, "teams"),
  Pandemic: defineGame([30549, 2008], [2, 4], 50, null, "cooperative"),
};

export type DemoGameName = keyof typeof DEMO_GAMES;
