import { fireEvent, screen } from "@testing-library/react-native";

import {
  buildChampionshipScenario,
  getStandingLabels,
  pressButtons,
} from "./buildChampionshipScenario";
import { buildLeagueScenario } from "../support/buildLeagueScenario";
import { renderScenario } from "../support/renderScenario";

function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function renderNamedForm() {
  const rendered = await renderScenario(buildLeagueScenario([]), "championship/new");
  fillField("Name", "Winter Cup");
  return rendered;
}

function renderEditForm() {
  const scenario = buildChampionshipScenario({ matches: [{ order: ["Marta", "Tom"], round: 1 }] });
  return renderScenario(scenario, `${scenario.path}/edit`);
}

describe("a new championship", () => {
  test("needs only a name", async () => {
    const { user } = await renderNamedForm();

    await pressButtons(user, "Create championship");

    expect(await screen.findByText(/^5 rounds · .* · points 10\/7\/5\/3\/1$/)).toBeOnTheScreen();
    expect(screen.getByText("Round 5")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Start championship" })).toBeOnTheScreen();
  });

  test("is refused with a blank name", async () => {
    const { user } = await renderNamedForm();
    fillField("Name", "   ");

    await pressButtons(user, "Create championship");

    expect(await screen.findByText("Give the championship a name.")).toBeOnTheScreen();
  });

  test.each(["", "-1", "2.5", "1001"])("is refused with %j points", async (points) => {
    const { user } = await renderNamedForm();
    fillField("Points for 2nd", points);

    await pressButtons(user, "Create championship");

    expect(await screen.findByText("Points are whole numbers from 0 to 1000.")).toBeOnTheScreen();
  });

  test("keeps its start date and points table", async () => {
    const { user } = await renderNamedForm();
    fillField("Start date", "2026-09-04T12:00:00");
    fillField("Points for 1st", "25");

    await pressButtons(user, "Fewer positions", "Create championship");

    expect(await screen.findByText(/from (4 Sept?|Sep 4) · points 25\/7\/5\/3$/)).toBeOnTheScreen();
  });

  test("counts no more rounds than it has", async () => {
    const { user } = await renderNamedForm();
    fireEvent(screen.getByLabelText("Count only the best rounds"), "valueChange", true);

    await pressButtons(user, "Remove round 5", "Remove round 4", "Create championship");

    expect(await screen.findByText(/^3 rounds .* best 3 rounds count$/)).toBeOnTheScreen();
  });

  test("adds a round's game to the league", async () => {
    const { user } = await renderNamedForm();
    await pressButtons(user, "Game of round 2: Any game");
    fillField("Search games", "Ra");

    await pressButtons(user, /“Ra”/, "Create championship");

    expect(await screen.findByRole("button", { name: "Start championship" })).toBeOnTheScreen();
    expect(screen.getByText("Ra")).toBeOnTheScreen();
  });

  test("asks before its form is discarded", async () => {
    const scenario = buildLeagueScenario([]);
    const { user } = await renderScenario(scenario, "championships");
    await pressButtons(user, "New championship");
    fillField("Name", "Winter Cup");

    await pressButtons(user, "Cancel");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("editing", () => {
  test("rescores the matches already played", async () => {
    const { user } = await renderEditForm();
    fillField("Points for 1st", "12");

    await pressButtons(user, "Save");

    await screen.findByText("Live table");
    expect(getStandingLabels()[0]).toBe("1st: Marta, 12 points, 1 round won");
  });

  test("renames a round and keeps its matches", async () => {
    const { user } = await renderEditForm();
    fillField("Name of round 1", "Birds");

    await pressButtons(user, "Save");

    expect(await screen.findByRole("button", { name: "Birds" })).toHaveTextContent(/1 match/);
  });

  test("refuses to remove a round with matches", async () => {
    const { user } = await renderEditForm();

    await pressButtons(user, "Remove round 1");

    expect(screen.getByText(/A round with matches cannot be removed/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Opening night")).toBeOnTheScreen();
  });

  test("refuses another game for a round with matches", async () => {
    const { user } = await renderEditForm();
    await pressButtons(user, "Game of round 1: Any game");
    fillField("Search games", "Ra");

    await pressButtons(user, /“Ra”/);

    expect(screen.getByText(/or given another game/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Game of round 1: Any game")).toBeOnTheScreen();
  });
});
