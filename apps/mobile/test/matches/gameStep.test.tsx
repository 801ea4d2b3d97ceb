import { fireEvent, screen } from "@testing-library/react-native";

import { getButton, pressButtons, readStoredLeague } from "./matchScreens";
import { createFakeServices } from "../fakes/createFakeServices";
import { buildLeagueScenario } from "../support/buildLeagueScenario";
import { respondWithJson } from "../support/createRouteFetch";
import { advanceTime, renderApp } from "../support/renderApp";
import { renderScenario } from "../support/renderScenario";

const NO_DETAILS = { thumbnailUrl: null, minPlayers: null, maxPlayers: null };
const ORLEANS = { catalogueId: 164928, name: "Orléans", year: 2014, ...NO_DETAILS };
const RA = { catalogueId: 12, name: "Ra", year: 1999, ...NO_DETAILS };

function createCatalogue(games) {
  const catalogue = {
    isDown: false,
    queries: [] as (string | null)[],
    async fetch(request) {
      if (catalogue.isDown) return new Response("Bad gateway", { status: 502 });
      const { pathname, searchParams } = new URL(request.url);
      if (pathname === "/games/attribution")
        return respondWithJson({ attribution: "Game data by Example" });
      catalogue.queries.push(searchParams.get("q"));
      return respondWithJson(games);
    },
  };
  return catalogue;
}

async function renderGameStep(catalogue = createCatalogue([])) {
  const scenario = buildLeagueScenario([
    { order: ["Marta", "Diego"] },
    { order: ["Marta", "Diego"], game: "Azul" },
  ]);
  const services = createFakeServices({ fetch: catalogue.fetch });
  return { ...(await renderScenario(scenario, "log", { services })), scenario };
}

function typeQuery(text: string) {
  fireEvent.changeText(screen.getByLabelText("Search games"), text);
}

test("lists the most recently played game first", async () => {
  await renderGameStep();

  const [first, second] = screen.getAllByRole("button", { name: /last on/ });

  expect(first).toHaveTextContent(/Azul/);
  expect(second).toHaveTextContent(/Catan/);
});

test("searches once typing pauses, and credits the catalogue", async () => {
  const catalogue = createCatalogue([ORLEANS]);
  const { services } = await renderGameStep(catalogue);

  for (const text of ["orl", "orle", "orleans"]) {
    typeQuery(text);
    await advanceTime(services, 100);
  }

  expect(await screen.findByText("Game data by Example")).toBeOnTheScreen();
  expect(getButton(/Orléans/)).toHaveTextContent(/2014/);
  expect(catalogue.queries).toEqual(["orleans"]);
});

test("looks up a short title only on the search key", async () => {
  const catalogue = createCatalogue([RA]);
  const { services } = await renderGameStep(catalogue);
  typeQuery("Ra");
  await advanceTime(services, 1000);
  expect(catalogue.queries).toEqual([]);

  fireEvent(screen.getByLabelText("Search games"), "submitEditing");

  expect(await screen.findByText("1999")).toBeOnTheScreen();
});

test("finds cached games after a restart while the catalogue is down", async () => {
  const catalogue = createCatalogue([ORLEANS]);
  const { app, services, scenario } = await renderGameStep(catalogue);
  typeQuery("orl");
  await screen.findByText("Orléans");
  app.unmount();
  catalogue.isDown = true;
  await renderApp({ services, url: `${scenario.leagueUrl}/log` });

  typeQuery("ORLEANS");

  expect(await screen.findByText("Catalogue search needs a connection")).toBeOnTheScreen();
  expect(screen.getByText("Orléans")).toBeOnTheScreen();
});

test("saves a custom game with its match, although the catalogue has results", async () => {
  const { user, services } = await renderGameStep(createCatalogue([ORLEANS]));
  typeQuery(" Orléans 2 ");
  await screen.findByText("2014");

  await pressButtons(user, [/Add “Orléans 2”/, "Continue", "Marta", "Save match"]);

  expect(readStoredLeague(services).records.games).toContainEqual(
    expect.objectContaining({ catalogueId: 0, name: "Orléans 2" }),
  );
});
