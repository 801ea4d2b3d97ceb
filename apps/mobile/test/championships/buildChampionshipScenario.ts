import { randomUUID } from "node:crypto";

import { screen } from "@testing-library/react-native";

import {
  buildChampionshipSave,
  buildChampionshipStart,
  buildRoundClose,
  type ChampionshipInput,
} from "../../dev/demo/changeBuilders";
import { buildLeagueScenario, type ScenarioMatch } from "../support/buildLeagueScenario";

interface ScenarioOptions extends Partial<Omit<ChampionshipInput, "rounds">> {
  /** `round` is a round number; a match without one is outside the championship. */
  matches?: (ScenarioMatch & { round?: number })[];
  roundNames?: string[];
  closedRoundCount?: number;
  isDraft?: boolean;
}

/** Marta's league with a started "Winter Cup". `path` is the championship's, under `leagueUrl`. */
export function buildChampionshipScenario({
  matches = [],
  roundNames = ["Opening night", "Grand final"],
  closedRoundCount = 0,
  isDraft = false,
  ...fields
}: ScenarioOptions = {}) {
  const rounds = roundNames.map((name) => ({ id: randomUUID(), name }));
  const league = buildLeagueScenario(
    matches.map(({ round, ...match }) => ({
      ...match,
      roundId: round ? rounds[round - 1].id : null,
    })),
  );
  const { leagueId } = league.changes[0];
  const save = buildChampionshipSave(leagueId, {
    name: "Winter Cup",
    startDate: "2026-06-01",
    rounds,
    ...fields,
  });
  const championshipId = save.record.id;
  const changes = [
    ...league.changes.filter(({ type }) => type !== "match.save"),
    save,
    ...(isDraft ? [] : [buildChampionshipStart(leagueId, championshipId)]),
    ...league.changes.filter(({ type }) => type === "match.save"),
    ...rounds
      .slice(0, closedRoundCount)
      .map(({ id }) => buildRoundClose(leagueId, { championshipId, roundId: id })),
  ];
  return { ...league, leagueId, rounds, changes, path: `championship/${championshipId}` };
}

export async function pressButtons(user, ...names: (string | RegExp)[]) {
  for (const name of names) await user.press(await screen.findByRole("button", { name }));
}

export function finishChampionship(user) {
  return pressButtons(user, "More options", "Finish championship", "Finish and crown");
}

export function getStandingLabels(): string[] {
  return screen.queryAllByLabelText(/rounds? won$/).map(({ props }) => props["aria-label"]);
}
