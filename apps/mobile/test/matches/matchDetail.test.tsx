import { act, fireEvent, screen } from "@testing-library/react-native";

import { getMatchFields } from "@/sync";

import {
  addChampionship,
  createServer,
  getButton,
  getLeagueId,
  pressButtons,
  readLatestMatch,
  readStoredLeague,
  renderOnline,
} from "./matchScreens";
import {
  buildBaseChange,
  buildChampionshipFinish,
  buildMatchSave,
  buildResults,
} from "../../dev/demo/changeBuilders";
import { createFakeServices } from "../fakes/createFakeServices";
import { buildLeagueScenario } from "../support/buildLeagueScenario";
import { advanceTime, renderApp } from "../support/renderApp";
import { renderScenario } from "../support/renderScenario";

function buildScenario() {
  const details = { durationMin: 45, utcOffsetMin: 120, note: "Close one" };
  const scenario = buildLeagueScenario([
    { order: ["Marta", "Diego"], scores: [12, -4], ...details },
  ]);
  return { scenario, path: `match/${scenario.matchIds[0]}` };
}

async function editNote(user, note: string) {
  await pressButtons(user, ["Note"]);
  fireEvent.changeText(screen.getByPlaceholderText(/comeback/), note);
  await pressButtons(user, ["Done", "Save match"]);
}

test("shows the result, the logger's clock time and the note", async () => {
  const { scenario, path } = buildScenario();

  await renderScenario(scenario, path);

  expect(getButton("2nd, Diego, −4 pts, rating 1000 to 984, −16")).toBeOnTheScreen();
  expect(screen.getByText("June 1 · 8:00 PM · 45 min")).toBeOnTheScreen();
  expect(screen.getByText("Close one")).toBeOnTheScreen();
  expect(screen.getByText("Logged by Marta")).toBeOnTheScreen();
});

test("changes nothing else when only the note is edited", async () => {
  const { scenario, path } = buildScenario();
  const { user, services } = await renderScenario(scenario, path);
  const original = getMatchFields(readLatestMatch(services));

  await pressButtons(user, ["Edit"]);
  await editNote(user, "Not that close");

  expect(screen.getByText("Not that close")).toBeOnTheScreen();
  expect(getMatchFields(readLatestMatch(services))).toEqual({
    ...original,
    note: "Not that close",
  });
});

test("reports a conflict with an edit that arrived while the editor was open", async () => {
  const { scenario, path } = buildScenario();
  const { user, services, server, account } = await renderOnline(scenario, path);
  const match = readLatestMatch(services);
  await pressButtons(user, ["Edit"]);
  const otherEdit = {
    ...buildBaseChange(match.leagueId),
    type: "match.save",
    baseChangeId: match.lastChangeId,
    updatedAt: new Date(services.getTime()).toISOString(),
    record: { ...getMatchFields(match), durationMin: 90 },
  };
  await server.fetch(
    new Request("https://api.test/sync/push", {
      method: "POST",
      headers: { Authorization: `Bearer ${account.token}` },
      body: JSON.stringify({ changes: [otherEdit] }),
    }),
  );
  act(() => services.lifecycle.emit(true));
  await advanceTime(services, 1000);
  expect(readLatestMatch(services).durationMin).toBe(90);

  await editNote(user, "Mine");

  expect(await screen.findByText("Edited on two phones")).toBeOnTheScreen();
});

test("explains a refused match and syncs it once it is fixed", async () => {
  const { scenario, path } = buildScenario();
  const backend = createServer();
  backend.server.getRejectionCode = ({ type }) => (type === "match.save" ? "future_date" : null);
  const { user, services, server } = await renderOnline(scenario, path, backend);
  expect(
    screen.getByText(/only on this phone. The date cannot be in the future/),
  ).toBeOnTheScreen();
  server.getRejectionCode = () => null;

  await pressButtons(user, ["Fix match", "Save match"]);
  await advanceTime(services, 1000);

  expect(readStoredLeague(services).records.matches).toMatchObject([{ syncState: "synced" }]);
});

test("deletes a match after a question", async () => {
  const { scenario, path } = buildScenario();
  const { user } = await renderScenario(scenario, path);

  await pressButtons(user, ["Delete match", "Delete"]);

  expect(screen.getByText("No matches yet")).toBeOnTheScreen();
});

test("offers another member no way to change the match", async () => {
  const { scenario, path } = buildScenario();
  const { app, server } = await renderOnline(scenario, path);
  app.unmount();
  const account = server.createAccount("Priya");
  server.addMember(getLeagueId(scenario), account.user);
  const services = createFakeServices({ fetch: server.fetch });

  await renderApp({ services, account, url: `${scenario.leagueUrl}/${path}` });

  expect(await screen.findByText("Logged by Marta")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^(Edit|Delete match|Add photos)$/ })).toBeNull();
});

describe("a match of a finished season", () => {
  function buildFinishedSeason() {
    const scenario = buildLeagueScenario([], ["Diego"]);
    const leagueId = getLeagueId(scenario);
    const { championshipId, roundIds } = addChampionship(scenario);
    const match = buildMatchSave(leagueId, {
      gameId: scenario.gameIds.Catan,
      roundId: roundIds[0],
      results: buildResults(Object.values(scenario.playerIds)),
    });
    const finish = { championshipId, finalStandings: [], countedMatches: [] };
    scenario.changes.push(match, buildChampionshipFinish(leagueId, finish));
    return { scenario, matchId: match.record.id };
  }

  test("is locked, even for the owner", async () => {
    const { scenario, matchId } = buildFinishedSeason();

    await renderScenario(scenario, `match/${matchId}`);

    expect(screen.getByText(/That season has finished/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^(Edit|Delete match)$/ })).toBeNull();
  });

  test("does not open in the editor through a link", async () => {
    const { scenario, matchId } = buildFinishedSeason();

    await renderScenario(scenario, `log?matchId=${matchId}`);

    expect(screen.getByText(/That season has finished/)).toBeOnTheScreen();
  });
});
