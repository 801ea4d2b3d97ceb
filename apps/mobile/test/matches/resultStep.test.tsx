import { fireEvent, screen, within } from "@testing-library/react-native";

import {
  addChampionship,
  enterScores,
  getButton,
  getLeagueId,
  PAIR,
  pressButtons,
  readLatestMatch,
  renderResultStep,
} from "./matchScreens";
import { buildRoundClose } from "../../dev/demo/changeBuilders";
import { buildLeagueScenario } from "../support/buildLeagueScenario";
import { renderScenario } from "../support/renderScenario";

function readPositions(services) {
  return readLatestMatch(services).results.map(({ position }) => position);
}

describe("the result", () => {
  test("saves taps and ties as positions", async () => {
    const { user, services } = await renderResultStep();

    await pressButtons(user, ["Priya"]);
    await user.press(screen.getByRole("checkbox", { name: "Tie: Tom" }));
    await pressButtons(user, [/^Marta/, "Save match"]);

    expect(readPositions(services)).toEqual([2, 3, 1, 1]);
  });

  test("asks for a winner instead of saving", async () => {
    const { user } = await renderResultStep();

    await pressButtons(user, ["Save match"]);

    expect(screen.getByText("Tap the winner, or enter every score.")).toBeOnTheScreen();
  });

  test("types signs with the keys above the number pad", async () => {
    const { user, services } = await renderResultStep(PAIR);
    const input = screen.getByLabelText("Score: Marta");
    fireEvent(input, "focus");

    await pressButtons(user, ["Minus"]);
    fireEvent.changeText(input, `${input.props.value}4,5`);
    await pressButtons(user, ["Plus"]);
    fireEvent.changeText(input, `${input.props.value}2`);
    await pressButtons(user, ["Diego", "Save match"]);

    expect(readLatestMatch(services).results.map(({ score }) => score)).toEqual([-2.5, null]);
  });

  test("remembers that the lowest score wins", async () => {
    const { user } = await renderResultStep(PAIR);
    await user.press(screen.getByRole("radio", { name: "Lowest wins" }));
    await pressButtons(user, ["Marta", "Save match", "Rematch"]);

    enterScores({ Marta: "31", Diego: "8" });

    expect(getButton("Diego, 1st")).toBeOnTheScreen();
  });

  test("saves chosen teams", async () => {
    const { user, services } = await renderResultStep();

    await user.press(screen.getByRole("checkbox", { name: "Teams" }));
    await user.press(
      within(screen.getByLabelText("Team of Diego")).getByRole("radio", { name: "A" }),
    );
    await pressButtons(user, ["Done", "Team B, Tom", "Save match"]);

    expect(readPositions(services)).toEqual([2, 2, 2, 1]);
  });

  test("keeps a one-player team's score when its team is pressed again", async () => {
    const { user } = await renderResultStep(PAIR);
    await user.press(screen.getByRole("checkbox", { name: "Teams" }));
    await pressButtons(user, ["Done"]);
    enterScores({ "Team A": "31" });
    await pressButtons(user, ["Choose teams"]);

    await user.press(
      within(screen.getByLabelText("Team of Marta")).getByRole("radio", { name: "A" }),
    );
    await pressButtons(user, ["Done"]);

    expect(screen.getByLabelText("Score: Team A")).toHaveDisplayValue("31");
  });

  test("offers no scoring direction or unrated mark in a cooperative match", async () => {
    const { user } = await renderResultStep();

    await user.press(screen.getByRole("checkbox", { name: "Co-op" }));

    expect(screen.queryByText(/Highest wins|Lowest wins|Unrated/)).toBeNull();
  });

  test("asks before another format clears typed scores", async () => {
    const { user } = await renderResultStep(PAIR);
    enterScores({ Marta: "31" });

    await user.press(screen.getByRole("checkbox", { name: "Co-op" }));

    expect(screen.getByText("Clear the scores?")).toBeOnTheScreen();
    expect(screen.getByDisplayValue("31", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test("saves a cooperative loss without rating it", async () => {
    const { user, services } = await renderResultStep();

    await user.press(screen.getByRole("checkbox", { name: "Co-op" }));
    await user.press(screen.getByRole("radio", { name: "We lost" }));
    await pressButtons(user, ["Save match"]);

    expect(screen.getByRole("heading", { name: "Lost together" })).toBeOnTheScreen();
    expect(readLatestMatch(services)).toMatchObject({ isRated: false, isCooperativeWin: false });
  });
});

describe("optional details", () => {
  test("saves the date, duration, note and the unrated mark", async () => {
    const { user, services } = await renderResultStep(PAIR);
    const playedAt = "2026-06-10T20:00:00.000Z";

    await user.press(screen.getByRole("checkbox", { name: "Unrated" }));
    await pressButtons(user, ["Marta", "Today, now"]);
    fireEvent.changeText(screen.getByLabelText("Date and time"), playedAt);
    await pressButtons(user, ["Done", "Duration", "45 min", "Note"]);
    fireEvent.changeText(screen.getByPlaceholderText(/comeback/), "Teaching game");
    await pressButtons(user, ["Done", "Save match"]);

    expect(readLatestMatch(services)).toMatchObject({
      playedAt,
      durationMin: 45,
      note: "Teaching game",
      isRated: false,
    });
  });

  test("refuses a duration past the limit", async () => {
    const { user } = await renderResultStep(PAIR);
    await pressButtons(user, ["Duration"]);

    fireEvent.changeText(screen.getByLabelText("Minutes"), "10081");
    await pressButtons(user, ["Done"]);

    expect(screen.getByText("Enter whole minutes, from 1 to 10,080.")).toBeOnTheScreen();
  });

  test("preselects the round of a link and its game", async () => {
    const scenario = buildLeagueScenario([{ order: PAIR, game: "Azul" }]);
    const [roundId] = addChampionship(scenario).roundIds;
    const { user, services } = await renderScenario(scenario, `log?roundId=${roundId}`);

    await pressButtons(user, ["Continue", "Marta", "Save match"]);

    expect(readLatestMatch(services)).toMatchObject({ roundId, gameId: scenario.gameIds.Catan });
  });

  test("offers only open rounds", async () => {
    const scenario = buildLeagueScenario([{ order: PAIR }]);
    const { championshipId, roundIds } = addChampionship(scenario);
    scenario.changes.push(
      buildRoundClose(getLeagueId(scenario), { championshipId, roundId: roundIds[0] }),
    );
    const { user } = await renderScenario(scenario, `log?rematchOf=${scenario.matchIds[0]}`);

    await pressButtons(user, ["Championship round"]);

    expect(screen.getByText("Winter Cup · Final")).toBeOnTheScreen();
    expect(screen.queryByText("Winter Cup · Opening")).toBeNull();
  });
});
