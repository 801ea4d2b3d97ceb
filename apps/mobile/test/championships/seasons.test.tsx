import { screen } from "@testing-library/react-native";

import {
  buildChampionshipScenario,
  finishChampionship,
  pressButtons,
} from "./buildChampionshipScenario";
import { renderApp } from "../support/renderApp";
import { renderScenario } from "../support/renderScenario";

const MATCHES = [
  { order: ["Marta", "Diego"] },
  { order: ["Diego", "Marta"], round: 1, game: "Azul" },
  { order: ["Diego", "Tom"], round: 2, game: "Azul" },
];

/** Finishes the championship in local-only mode, then restarts the app on the given page. */
async function renderAfterFinish(getPath: (championshipPath: string) => string) {
  const scenario = buildChampionshipScenario({ matches: MATCHES });
  const { app, services, user } = await renderScenario(scenario, scenario.path);
  await finishChampionship(user);
  app.unmount();
  return renderApp({ services, url: `${scenario.leagueUrl}/${getPath(scenario.path)}` });
}

describe("finishing", () => {
  test("celebrates the champion", async () => {
    const scenario = buildChampionshipScenario({ matches: MATCHES, closedRoundCount: 2 });
    const { services, user } = await renderScenario(scenario, scenario.path);

    await pressButtons(user, "Finish championship", "Finish and crown");

    expect(screen.getByRole("heading", { name: "Diego takes the title" })).toBeOnTheScreen();
    expect(services.haptics.playedPatterns).toEqual(["success"]);
  });

  test("warns of rounds that are still open", async () => {
    const scenario = buildChampionshipScenario({ matches: MATCHES, closedRoundCount: 1 });
    const { user } = await renderScenario(scenario, scenario.path);

    await pressButtons(user, "More options", "Finish championship");

    expect(await screen.findByText(/^1 round is still open/)).toBeOnTheScreen();
  });

  test("is refused without a rated match", async () => {
    const matches = [{ order: ["Marta", "Tom"], round: 1, isRated: false }];
    const scenario = buildChampionshipScenario({ matches, closedRoundCount: 2 });
    const { user } = await renderScenario(scenario, scenario.path);

    await pressButtons(user, "Finish championship");

    expect(screen.getByText("Log a rated match in a round before you finish.")).toBeOnTheScreen();
  });

  test("offline is marked as not yet final", async () => {
    const scenario = buildChampionshipScenario({ matches: MATCHES });
    const { user } = await renderScenario(scenario, scenario.path, { account: "signedIn" });

    await finishChampionship(user);
    await pressButtons(user, "See the season");

    expect(screen.getByText(/It becomes final once it syncs/)).toBeOnTheScreen();
  });
});

describe("a season", () => {
  test("has its podium in the history", async () => {
    await renderAfterFinish(() => "seasons");

    expect(screen.getByRole("button", { name: /^Winter Cup/ })).toHaveTextContent(
      /Diego20.*2 rounds/,
    );
  });

  test("has a recap", async () => {
    await renderAfterFinish((path) => path);

    expect(screen.getByText("Beat Marta, rated 32 higher")).toBeOnTheScreen();
    expect(screen.getByText("Diego +33")).toBeOnTheScreen();
    expect(screen.getByText("Azul ×2")).toBeOnTheScreen();
  });

  test("offers no change to its rounds", async () => {
    const { user } = await renderAfterFinish((path) => path);

    await pressButtons(user, /Opening night/);

    expect(screen.getByRole("button", { name: /Azul/ })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Log match|round$|More options/ })).toBeNull();
  });

  test("refuses an edit, with the reason", async () => {
    await renderAfterFinish((path) => `${path}/edit`);

    expect(
      screen.getByText("That season has finished, so it cannot be changed."),
    ).toBeOnTheScreen();
  });
});

test("the history says how to get a first season", async () => {
  await renderScenario(buildChampionshipScenario(), "seasons");

  expect(screen.getByText("No seasons yet")).toBeOnTheScreen();
});
