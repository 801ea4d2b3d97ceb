import { screen } from "@testing-library/react-native";

import {
  BACKUP_TEXT,
  BG_STATS_TEXT,
  league,
  openLeagueScreen,
  pickFile,
  pressButton,
} from "./support";
import {
  buildGameSave,
  buildGuestSave,
  buildMatchSave,
  buildResults,
} from "../../dev/demo/changeBuilders";
import { createFakeServices } from "../fakes/createFakeServices";
import { advanceTime, renderApp } from "../support/renderApp";

const guest = buildGuestSave(league.leagueId, { name: "Diego" });
const game = buildGameSave(league.leagueId, { name: "Azul" });
const match = buildMatchSave(league.leagueId, {
  gameId: game.record.id,
  playedAt: "2026-06-01T19:00:00.000Z",
  results: buildResults([league.ownerPlayer.id, guest.record.id]),
});
const changes = [league, guest, game, match];

describe("export", () => {
  test.each([
    ["en-GB", "Azul,Marta,1"],
    ["es-ES", "Azul;Marta;1"],
  ])("shares a spreadsheet with the separator of the region %s", async (tag, expectedText) => {
    const services = createFakeServices({ getLanguageTags: () => [tag] });
    const app = await openLeagueScreen("export", { changes, services, language: "en" });

    await pressButton(app, "Export");
    await advanceTime(services, 100);

    expect(services.sharing.sharedFiles).toMatchObject([
      {
        name: expect.stringMatching(/^friday-crew-2026-06-1\d\.csv$/),
        content: expect.stringContaining(expectedText),
      },
    ]);
  });

  test("shares a full backup", async () => {
    const app = await openLeagueScreen("export", { changes });

    await app.user.press(screen.getByRole("radio", { name: "Full backup" }));
    await pressButton(app, "Export");
    await advanceTime(app.services, 100);

    const backup = JSON.parse(app.services.sharing.sharedFiles[0]!.content);
    expect(backup).toMatchObject({
      version: 1,
      exporterPlayerId: league.ownerPlayer.id,
      matches: { length: 1 },
    });
  });

  test("offers no spreadsheet of a league with no match", async () => {
    await openLeagueScreen("export");

    expect(screen.getByRole("button", { name: "Export" })).toBeDisabled();
  });

  test("says so when the file cannot be shared", async () => {
    const app = await openLeagueScreen("export", { changes });
    app.services.sharing.shareTextFile = () => Promise.reject(new Error("disk is full"));

    await pressButton(app, "Export");

    expect(await screen.findByRole("alert")).toHaveTextContent(/could not be shared/);
  });
});

describe("restore", () => {
  test("opens the new league's standings", async () => {
    const app = await renderApp({ url: "/restore", account: "local" });
    await pickFile(app, BACKUP_TEXT);

    await pressButton(app, "Restore league");

    expect(await screen.findByLabelText(/^1st, Marta, rating 1016/)).toBeOnTheScreen();
  });

  test("gives a complete restore the league's name", async () => {
    const app = await renderApp({ url: "/restore", account: "local" });
    await pickFile(app, BACKUP_TEXT);

    await pressButton(app, "Restore league");

    expect(await screen.findByText("Friday Crew")).toBeOnTheScreen();
  });

  test("names the league as incomplete when the app closes midway", async () => {
    const backup = JSON.parse(BACKUP_TEXT);
    backup.matches = Array(1000).fill(backup.matches[1]);
    const app = await renderApp({ url: "/restore", account: "local" });
    await pickFile(app, JSON.stringify(backup));
    await pressButton(app, "Restore league");
    await screen.findByText(/^[1-9]\d\d of 1,000 matches$/, {}, { interval: 1 });

    app.app.unmount();
    await renderApp({ url: "/leagues", services: app.services });

    expect(screen.getByText("Incomplete: delete and restore again")).toBeOnTheScreen();
  });

  test("asks for the name of a user who is none of the players", async () => {
    const app = await renderApp({ url: "/restore", account: "local" });
    await pickFile(app, BACKUP_TEXT);

    await app.user.press(screen.getByLabelText("Which player are you?: Marta"));
    await app.user.press(await screen.findByLabelText("None of them"));

    expect(screen.getByLabelText("Your name")).toBeOnTheScreen();
  });

  test("points another kind of file to the import", async () => {
    await pickFile(await renderApp({ url: "/restore", account: "local" }), BG_STATS_TEXT);

    expect(screen.getByRole("alert")).toHaveTextContent(/not a Palmarés backup/);
  });

  test("makes no second league without an account", async () => {
    await renderApp({ url: "/restore", account: "local", changes });

    expect(screen.queryByRole("button", { name: "Choose a file" })).toBeNull();
  });
});
