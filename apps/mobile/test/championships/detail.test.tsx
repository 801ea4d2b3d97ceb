import { screen } from "@testing-library/react-native";

import {
  buildChampionshipScenario,
  getStandingLabels,
  pressButtons,
} from "./buildChampionshipScenario";
import { buildLeagueScenario } from "../support/buildLeagueScenario";
import { renderScenario } from "../support/renderScenario";

const FIRST_MATCH = { order: ["Marta", "Diego", "Tom"], round: 1 };

function renderDetail(options: Parameters<typeof buildChampionshipScenario>[0], language?: "es") {
  const scenario = buildChampionshipScenario(options);
  return renderScenario(scenario, scenario.path, { language });
}

describe("the list", () => {
  test("invites the owner to create the first championship", async () => {
    await renderScenario(buildLeagueScenario([]), "championships");

    expect(screen.getByText("No championships yet")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "New championship" })).toBeOnTheScreen();
  });

  test("shows a championship's status, round and leader", async () => {
    const scenario = buildChampionshipScenario({ matches: [FIRST_MATCH], closedRoundCount: 1 });

    await renderScenario(scenario, "championships");

    expect(screen.getByRole("button", { name: /Winter Cup/ })).toHaveTextContent(
      /In play.*Round 2 of 2.*Marta leads on 10 points/,
    );
  });
});

describe("a draft", () => {
  test("takes matches once it is started", async () => {
    const { user } = await renderDetail({ isDraft: true });

    await pressButtons(user, "Start championship");

    expect(screen.getByRole("button", { name: "Log match in round 1" })).toBeOnTheScreen();
  });

  test("leaves the list when it is deleted", async () => {
    const { user } = await renderDetail({ isDraft: true });

    await pressButtons(user, "More options", "Delete championship", "Delete");

    expect(await screen.findByText("No championships yet")).toBeOnTheScreen();
  });
});

describe("the live table", () => {
  test("shows players beyond the twentieth on request", async () => {
    const matches = Array.from({ length: 21 }, (_, index) => ({
      order: ["Marta", `Guest ${index}`],
      round: 1,
    }));
    const { user } = await renderDetail({ matches });
    expect(getStandingLabels()).toHaveLength(20);

    await user.press(screen.getAllByRole("button", { name: "Show more" })[0]);

    expect(getStandingLabels()).toHaveLength(22);
  });

  test("shows points and round wins", async () => {
    await renderDetail({ matches: [FIRST_MATCH] });

    expect(getStandingLabels()).toEqual([
      "1st: Marta, 10 points, 1 round won",
      "2nd: Diego, 7 points, 0 rounds won",
      "3rd: Tom, 5 points, 0 rounds won",
    ]);
  });

  test("explains the tiebreak that decides", async () => {
    const matches = [
      { order: ["Marta", "Diego"], round: 1 },
      { order: ["Diego", "Marta"], round: 2 },
    ];

    await renderDetail({ matches });

    expect(
      screen.getByText(/level on points and rounds won. Diego has the higher/),
    ).toBeOnTheScreen();
  });

  test("describes each player's points round by round", async () => {
    const matches = [FIRST_MATCH, { order: ["Diego", "Marta"], round: 2 }];

    await renderDetail({ matches, countedRoundLimit: 1 });

    expect(
      screen.getByLabelText(
        "Marta. Opening night: 10 points, won. Grand final: 7 points, not counted",
      ),
    ).toBeOnTheScreen();
  });

  test("is in Spanish", async () => {
    await renderDetail({ matches: [FIRST_MATCH] }, "es");

    expect(screen.getByLabelText("1.º: Marta, 10 puntos, 1 ronda ganada")).toBeOnTheScreen();
  });
});

describe("a round", () => {
  test("opens each of its matches", async () => {
    const { app, user } = await renderDetail({ matches: [FIRST_MATCH] });

    await pressButtons(user, /Opening night/, /Catan/);

    expect(app.getPathname()).toContain("/match/");
  });

  test("is preselected when a match is logged from it", async () => {
    const scenario = buildChampionshipScenario();
    const { app, user } = await renderScenario(scenario, scenario.path);

    await pressButtons(user, /Grand final/, "Log match");

    expect(app.getSearchParams()).toMatchObject({ roundId: scenario.rounds[1].id });
  });

  test("keeps its points and takes no match once it is closed", async () => {
    const { user } = await renderDetail({ matches: [FIRST_MATCH] });

    await pressButtons(user, /Opening night/, "Close round");

    expect(getStandingLabels()).toHaveLength(3);
    expect(screen.queryByRole("button", { name: "Log match" })).toBeNull();
    expect(screen.getByText(/This round is closed/)).toBeOnTheScreen();
  });

  test("takes matches again once it is reopened", async () => {
    const { user } = await renderDetail({ closedRoundCount: 1 });

    await pressButtons(user, /Opening night/, "Reopen round");

    expect(screen.getByRole("button", { name: "Log match in round 1" })).toBeOnTheScreen();
  });

  test("is added after the others", async () => {
    const { user } = await renderDetail({ closedRoundCount: 2 });

    await pressButtons(user, "More options", "Add round");

    expect(await screen.findByRole("button", { name: "Log match in round 3" })).toBeOnTheScreen();
  });

  test("is not added to 20 others", async () => {
    const { user } = await renderDetail({ roundNames: Array(20).fill("Game night") });

    await pressButtons(user, "More options", "Add round");

    expect(await screen.findByText("A championship has up to 20 rounds.")).toBeOnTheScreen();
    expect(screen.getByText(/Round 1 of 20/)).toBeOnTheScreen();
  });
});

test("a championship with matches cannot be deleted", async () => {
  const { user } = await renderDetail({ matches: [FIRST_MATCH] });

  await pressButtons(user, "More options");

  expect(screen.getByRole("button", { name: "Edit championship" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Delete championship" })).toBeNull();
});

test("an unknown championship is not found", async () => {
  await renderScenario(buildLeagueScenario([]), "championship/unknown");

  expect(screen.getByText("Nothing here")).toBeOnTheScreen();
});
