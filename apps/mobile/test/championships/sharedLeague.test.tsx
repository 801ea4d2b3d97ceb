import { screen } from "@testing-library/react-native";

import {
  buildChampionshipScenario,
  finishChampionship,
  pressButtons,
} from "./buildChampionshipScenario";
import { InMemorySyncServer } from "../../dev/inMemorySyncServer";
import { createFakeServices } from "../fakes/createFakeServices";
import { advanceTime, renderApp } from "../support/renderApp";
import { renderScenario } from "../support/renderScenario";

const SYNC_DURATION_MS = 1000;
const matches = [{ order: ["Marta", "Tom"], round: 1 }];

async function renderAsOwner(scenario: ReturnType<typeof buildChampionshipScenario>) {
  const server = new InMemorySyncServer();
  const services = createFakeServices({ fetch: server.fetch });
  const account = server.createAccount("Marta");
  const rendered = await renderScenario(scenario, scenario.path, { services, account });
  await advanceTime(services, SYNC_DURATION_MS);
  return { ...rendered, server };
}

async function renderAsMember(
  scenario: ReturnType<typeof buildChampionshipScenario>,
  path: string,
) {
  const { app, server } = await renderAsOwner(scenario);
  app.unmount();
  const account = server.createAccount("Diego");
  server.addMember(scenario.leagueId, account.user);
  const services = createFakeServices({ fetch: server.fetch });
  const rendered = await renderApp({ services, account, url: `${scenario.leagueUrl}/${path}` });
  await advanceTime(services, SYNC_DURATION_MS);
  return rendered;
}

describe("a member", () => {
  test("can log a match but cannot manage a round", async () => {
    const scenario = buildChampionshipScenario({ matches });
    const { user } = await renderAsMember(scenario, scenario.path);

    await pressButtons(user, /Opening night/);

    expect(screen.getByRole("button", { name: "Log match" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Close round|More options/ })).toBeNull();
  });

  test("is told who starts a draft", async () => {
    const scenario = buildChampionshipScenario({ isDraft: true });

    await renderAsMember(scenario, scenario.path);

    expect(screen.getByText("Waiting for the league's owner to start it.")).toBeOnTheScreen();
  });

  test("is refused a new championship, with the reason", async () => {
    await renderAsMember(buildChampionshipScenario(), "championship/new");

    expect(screen.getByText("Only the league's owner can do that.")).toBeOnTheScreen();
  });
});

describe("a finish that the server rejects as outdated", () => {
  async function renderRejectedFinish() {
    const rendered = await renderAsOwner(buildChampionshipScenario({ matches }));
    rendered.server.getRejectionCode = () => "standings_outdated";
    await finishChampionship(rendered.user);
    await advanceTime(rendered.services, SYNC_DURATION_MS);
    rendered.server.getRejectionCode = () => null;
    return rendered;
  }

  test("returns to the live table with the reason", async () => {
    await renderRejectedFinish();

    expect(screen.getByRole("alert")).toHaveTextContent(/The matches changed in the meantime/);
  });

  test("can be made again", async () => {
    const { services, user } = await renderRejectedFinish();

    await pressButtons(user, "Review and finish", "Finish and crown");
    await advanceTime(services, SYNC_DURATION_MS);

    expect(screen.getByRole("heading", { name: "Marta takes the title" })).toBeOnTheScreen();
  });

  test("can be withdrawn", async () => {
    const { user } = await renderRejectedFinish();

    await pressButtons(user, "Keep playing");

    expect(screen.queryByRole("alert")).toBeNull();
    expect(screen.getByRole("button", { name: "Log match in round 1" })).toBeOnTheScreen();
  });
});
