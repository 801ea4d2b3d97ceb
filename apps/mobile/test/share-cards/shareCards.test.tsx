import { screen, within } from "@testing-library/react-native";

import { InMemorySyncServer } from "../../dev/inMemorySyncServer";
import {
  buildChampionshipScenario,
  pressButtons,
} from "../championships/buildChampionshipScenario";
import { createFakeServices } from "../fakes/createFakeServices";
import { buildLeagueScenario, type ScenarioMatch } from "../support/buildLeagueScenario";
import { renderScenario } from "../support/renderScenario";

function getNames(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `Player ${index + 1}`);
}

async function openMatchCard(match: ScenarioMatch) {
  const scenario = buildLeagueScenario([match]);
  const rendered = await renderScenario(scenario, `match/${scenario.matchIds[0]}`);
  await pressButtons(rendered.user, "Share");
  return rendered;
}

/** The view that is captured, found from the wordmark inside it. */
function getCard() {
  let element = screen.getByText("Palmarés");
  while (element.props.collapsable !== false) element = element.parent;
  return element;
}

describe("a match card", () => {
  test("shows the winner, scores and rating changes", async () => {
    await openMatchCard({ order: ["Marta", "Tom"], scores: [10, -4] });

    expect(getCard()).toHaveTextContent(/Catan.*Marta wins.*Marta10 pts\+16.*Tom−4 pts−16/);
  });

  test("lists all of 12 players", async () => {
    await openMatchCard({ order: getNames(12) });

    expect(getCard()).toHaveTextContent(new RegExp(getNames(12).join(".*")));
  });

  test("of an unrated match has no rating changes", async () => {
    await openMatchCard({ order: ["Marta", "Tom"], isRated: false });

    expect(getCard()).toHaveTextContent(/Unrated/);
    expect(getCard()).not.toHaveTextContent(/[+−±]/);
  });

  test("is shared as an image named after its day and game", async () => {
    const { services, user } = await openMatchCard({ order: ["Marta", "Tom"] });

    await pressButtons(user, "Share image");

    expect(services.sharing.sharedViewFileNames).toEqual(["2026-06-01 Catan.png"]);
  });

  test("of a game with a 255-character name has a valid file name", async () => {
    const { services, user } = await openMatchCard({
      order: ["Marta", "Tom"],
      game: "囲".repeat(255),
    });

    await pressButtons(user, "Share image");

    expect(Buffer.byteLength(services.sharing.sharedViewFileNames[0])).toBeLessThanOrEqual(255);
  });

  test("says when it could not be shared, and can be tried again", async () => {
    const { services, user } = await openMatchCard({ order: ["Marta", "Tom"] });
    services.sharing.shareView = () => Promise.reject(new Error("No space left on device"));

    await pressButtons(user, "Share image");

    expect(await screen.findByRole("alert")).toHaveTextContent(/could not be shared/);
    expect(screen.getByRole("button", { name: "Share image" })).toBeEnabled();
  });
});

test("a standings card counts the players after the twelfth", async () => {
  const names = getNames(14);
  const scenario = buildLeagueScenario([{ order: names.slice(0, 7) }, { order: names.slice(7) }]);
  const { user } = await renderScenario(scenario, "standings");

  await pressButtons(user, /^Share/);

  expect(getCard()).toHaveTextContent(/Friday Crew.*1016.*and 2 more players/);
});

test("an active championship's card shows the live table", async () => {
  const scenario = buildChampionshipScenario({ matches: [{ order: getNames(4), round: 1 }] });
  const { user } = await renderScenario(scenario, scenario.path);

  await pressButtons(user, "Share table");

  expect(getCard()).toHaveTextContent(/Friday Crew · Live table.*Player 110.*Player 43/);
});

test("an invitation card has the league's join code and a QR code", async () => {
  const server = new InMemorySyncServer();
  const scenario = buildLeagueScenario([]);
  const { user } = await renderScenario(scenario, "invite", {
    services: createFakeServices({ fetch: server.fetch }),
    account: server.createAccount("Marta"),
  });

  await pressButtons(user, "Share card");

  const [{ joinCode }] = server.getRecords(scenario.changes[0].leagueId).leagues;
  expect(within(getCard()).getByText(joinCode)).toBeOnTheScreen();
  expect(within(getCard()).getByLabelText("QR code of the invitation link")).toBeOnTheScreen();
});
