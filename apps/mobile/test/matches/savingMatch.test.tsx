import { act, fireEvent, screen } from "@testing-library/react-native";

import {
  addChampionship,
  enterScores,
  getButton,
  PAIR,
  pressButtons,
  readLatestMatch,
  readStoredLeague,
  renderResultStep,
} from "./matchScreens";
import { buildLeagueScenario } from "../support/buildLeagueScenario";
import { renderApp } from "../support/renderApp";
import { renderScenario } from "../support/renderScenario";

describe("saving", () => {
  test("saves once on a double tap", async () => {
    const { user, services } = await renderResultStep(PAIR, { account: "signedIn" });
    await pressButtons(user, ["Marta"]);
    const { pendingCount } = readStoredLeague(services);
    const button = getButton("Save match");

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(readStoredLeague(services).unsyncedChanges).toHaveLength(pendingCount + 1);
  });

  test("asks before saving the same result twice", async () => {
    const { user, services } = await renderResultStep(PAIR);
    await pressButtons(user, ["Marta", "Save match", "Rematch", "Marta", "Save match"]);
    expect(readStoredLeague(services).records.matches).toHaveLength(2);

    await pressButtons(user, ["Save anyway"]);

    expect(readStoredLeague(services).records.matches).toHaveLength(3);
  });

  test("keeps the entry and says so when storage is full", async () => {
    const { user, services } = await renderResultStep(PAIR);
    for (const storage of services.storages.values()) {
      storage.set = () => {
        throw new Error("disk full");
      };
    }

    await pressButtons(user, ["Marta", "Save match"]);

    expect(screen.getByText(/Free some space/)).toBeOnTheScreen();
    expect(getButton("Marta, 1st")).toBeOnTheScreen();
  });
});

describe("the saved screen", () => {
  afterEach(() => jest.restoreAllMocks());

  test("counts each rating up to its new value", async () => {
    jest
      .spyOn(jest.requireMock("react-native-reanimated"), "useReducedMotion")
      .mockReturnValue(false);
    const { user } = await renderResultStep(PAIR);

    await pressButtons(user, ["Marta", "Save match"]);

    expect(screen.getByText("1016 → 1016")).toBeOnTheScreen();
    expect(await screen.findByText("1016 → 1031", {}, { timeout: 5000 })).toBeOnTheScreen();
  });

  test("shows the new ratings at once with reduced motion", async () => {
    const { user } = await renderResultStep(PAIR);

    await pressButtons(user, ["Marta", "Save match"]);

    expect(screen.getByText("1016 → 1031")).toBeOnTheScreen();
  });

  test("names the streak that the match extended", async () => {
    const { user } = await renderResultStep(PAIR);

    await pressButtons(user, ["Marta", "Save match"]);

    expect(screen.getByText("2 wins in a row")).toBeOnTheScreen();
  });
});

describe("the draft", () => {
  async function reopenEditor({ app, services, scenario }) {
    app.unmount();
    return renderApp({ services, url: `${scenario.leagueUrl}/log` });
  }

  test("survives the app being closed", async () => {
    const rendered = await renderResultStep();
    await pressButtons(rendered.user, ["Priya"]);
    enterScores({ Tom: "12+" });

    await reopenEditor(rendered);

    expect(screen.getByText("This is where you left off.")).toBeOnTheScreen();
    expect(getButton("Priya, 1st")).toBeOnTheScreen();
    expect(screen.getByLabelText("Score: Tom")).toHaveDisplayValue("12");
  });

  test("gives way to a link's round on Start again", async () => {
    const scenario = buildLeagueScenario([{ order: PAIR }]);
    const [roundId] = addChampionship(scenario).roundIds;
    const first = await renderScenario(scenario, `log?rematchOf=${scenario.matchIds[0]}`);
    await pressButtons(first.user, ["Diego"]);
    first.app.unmount();
    const url = `${scenario.leagueUrl}/log?roundId=${roundId}`;
    const { user, services } = await renderApp({ services: first.services, url });

    await pressButtons(user, ["Start again", "Continue", "Marta", "Save match"]);

    expect(readLatestMatch(services).roundId).toBe(roundId);
  });

  test("is gone once the match is saved", async () => {
    const rendered = await renderResultStep();
    await pressButtons(rendered.user, ["Priya", "Save match"]);

    await reopenEditor(rendered);

    expect(screen.getByText("What did you play?")).toBeOnTheScreen();
  });

  test("is discarded only after a question", async () => {
    const { user } = await renderScenario(buildLeagueScenario([{ order: PAIR }]), "standings");
    await pressButtons(user, ["Log match", /last on/, "Continue", "Marta", "Cancel"]);

    await pressButtons(user, ["Discard", "Log match"]);

    expect(screen.getByText("What did you play?")).toBeOnTheScreen();
  });
});
