import { fireEvent, screen } from "@testing-library/react-native";

import { AccountManager } from "@/sync/AccountManager";

import { buildChampionshipSave, buildChampionshipStart } from "../../dev/demo/changeBuilders";
import { InMemorySyncServer } from "../../dev/inMemorySyncServer";
import { createFakeServices, type FakeServices } from "../fakes/createFakeServices";
import { buildLeagueScenario } from "../support/buildLeagueScenario";
import { advanceTime } from "../support/renderApp";
import { renderScenario } from "../support/renderScenario";

type Scenario = ReturnType<typeof buildLeagueScenario>;

const REGULARS = ["Marta", "Diego", "Priya", "Tom"];

export function getLeagueId({ changes }: Scenario) {
  return changes[0].leagueId;
}

export function getButton(name: string | RegExp) {
  return screen.getByRole("button", { name });
}

export async function pressButtons(user, names: (string | RegExp)[]) {
  for (const name of names) await user.press(await screen.findByRole("button", { name }));
}

/** The league as a restart of the app would read it. */
export function readStoredLeague(services: FakeServices) {
  const { store, engine } = new AccountManager(services).getSession();
  engine.close();
  return store.views.getState()[0];
}

export function readLatestMatch(services: FakeServices) {
  return readStoredLeague(services).replay.matches.at(-1)!;
}

/** Opens the result step for the players of a match of Catan eleven days ago. */
export async function renderResultStep(order = REGULARS, options = {}) {
  const scenario = buildLeagueScenario([{ order }]);
  const rendered = await renderScenario(scenario, `log?rematchOf=${scenario.matchIds[0]}`, options);
  return { ...rendered, scenario };
}

/** Adds a started "Winter Cup" whose first round is for Catan, and returns its ids. */
export function addChampionship(scenario: Scenario) {
  const leagueId = getLeagueId(scenario);
  const rounds = [{ name: "Opening", gameId: scenario.gameIds.Catan }, { name: "Final" }];
  const save = buildChampionshipSave(leagueId, { name: "Winter Cup", rounds });
  const championshipId = save.record.id;
  scenario.changes.push(save, buildChampionshipStart(leagueId, championshipId));
  return { championshipId, roundIds: save.record.rounds.map(({ id }) => id) };
}

export function createServer() {
  const services = createFakeServices();
  const server = new InMemorySyncServer(services.getTime);
  services.fetch = (input) => server.fetch(input);
  return { services, server, account: server.createAccount("Marta") };
}

/** Renders as Marta, once the scenario has been pushed to `backend.server`. */
export async function renderOnline(scenario: Scenario, path: string, backend = createServer()) {
  const { services, server, account } = backend;
  const rendered = await renderScenario(scenario, path, { services, account });
  await advanceTime(services, 1000);
  return { ...rendered, server, account };
}

export const PAIR = ["Marta", "Diego"];

export function enterScores(scoresByName: Record<string, string>) {
  for (const [name, text] of Object.entries(scoresByName)) {
    fireEvent.changeText(screen.getByLabelText(`Score: ${name}`), text);
  }
}
