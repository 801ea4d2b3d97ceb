import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { AccountManager } from "@/sync/AccountManager";

import {
  type App,
  BACKUP_TEXT,
  BG_STATS_TEXT,
  league,
  openLeagueScreen,
  pickFile,
  pressButton,
} from "./support";
import { buildGuestSave } from "../../dev/demo/changeBuilders";
import { InMemorySyncServer } from "../../dev/inMemorySyncServer";
import { createFakeServices } from "../fakes/createFakeServices";
import { createFakeStorage } from "../fakes/fakeStorage";
import { advanceTime } from "../support/renderApp";

async function openPlayersStep(
  options?: Parameters<typeof openLeagueScreen>[1],
  text = BG_STATS_TEXT,
) {
  const app = await openLeagueScreen("import", options);
  await pickFile(app, text);
  await pressButton(app, "Continue");
  return app;
}

async function finishImport(app: App) {
  await pressButton(app, /^Import \d+ match/);
  await screen.findByText(/imported$/);
}

/** The league as a restarted app would load it. */
function readStoredLeague({ services }: App) {
  return new AccountManager(services).getSession().store.getView(league.leagueId)!;
}

async function reopenImport(app: App) {
  await pressButton(app, "See the standings");
  act(() => router.push(`/league/${league.leagueId}/import`));
}

describe("a BG Stats export", () => {
  test("is previewed with its counts, date range and skipped plays", async () => {
    await pickFile(await openLeagueScreen("import"), BG_STATS_TEXT);

    expect(screen.getByLabelText("Rated: 3")).toBeOnTheScreen();
    expect(screen.getByText(/15.*2024 to .*3.*2024/)).toBeOnTheScreen();
    expect(screen.getByText("Fewer than 2 named players")).toBeOnTheScreen();
  });

  test("imports without an account and shows the standings", async () => {
    const app = await openPlayersStep();

    await finishImport(app);
    await pressButton(app, "See the standings");

    expect(await screen.findByLabelText(/^1st, Marta, rating 1026/)).toBeOnTheScreen();
  });

  test("gives a player's matches to the league player chosen for them", async () => {
    const app = await openPlayersStep({
      changes: [league, buildGuestSave(league.leagueId, { name: "Dee" })],
    });

    await pressButton(app, "Diego, 4 matches: New guest");
    await app.user.press(screen.getByRole("checkbox", { name: "Dee, Guest" }));
    await finishImport(app);

    const names = readStoredLeague(app).records.players.map(({ name }) => name);
    expect(names.sort()).toEqual(["Dee", "Lucía", "Marta", "Tom"]);
  });

  test("says how many matches are lost by making two opponents one person", async () => {
    const app = await openPlayersStep();

    await pressButton(app, /^Tom, /);
    await app.user.press(screen.getByRole("checkbox", { name: "Diego, Also in this file" }));

    expect(screen.getByRole("alert")).toHaveTextContent(/^1 match is skipped/);
  });

  test("keeps only the matches of the ticked players", async () => {
    const app = await openPlayersStep();

    fireEvent(screen.getByLabelText("Only my group's matches"), "valueChange", true);
    await app.user.press(screen.getByRole("checkbox", { name: "Lucía is in my group" }));

    expect(screen.getByRole("button", { name: "Import 2 matches" })).toBeEnabled();
  });

  test("archives the one-off visitors on request", async () => {
    const app = await openPlayersStep();

    fireEvent(screen.getByLabelText("Archive one-off visitors"), "valueChange", true);
    await finishImport(app);

    const archived = readStoredLeague(app).records.players.filter(({ archivedAt }) => archivedAt);
    expect(archived).toMatchObject([{ name: "Tom" }]);
  });

  test("has nothing new the second time", async () => {
    const app = await openPlayersStep();
    await finishImport(app);
    await reopenImport(app);

    await pickFile(app, BG_STATS_TEXT);

    expect(screen.getByText("Nothing new")).toBeOnTheScreen();
  });

  test("is undone as a whole after a confirmation", async () => {
    const app = await openPlayersStep();
    await finishImport(app);
    await reopenImport(app);

    await pressButton(app, /^Undo the import of 4 matches/);
    await pressButton(app, "Undo import");
    await screen.findByText("Import undone");

    expect(readStoredLeague(app).replay.matches).toEqual([]);
  });

  test("resumes after a storage failure without losing a match", async () => {
    let isFull = false;
    const storages = new Map<string, ReturnType<typeof createFakeStorage>>();
    const services = createFakeServices({
      openStorage(scope) {
        const storage = storages.get(scope) ?? createFakeStorage();
        storages.set(scope, storage);
        const set = (key: string, value: string) => {
          if (isFull) throw new Error("storage is full");
          storage.set(key, value);
        };
        return { ...storage, set };
      },
    });
    const app = await openPlayersStep({ services });
    isFull = true;
    await pressButton(app, "Import 4 matches");
    await screen.findByRole("alert");

    isFull = false;
    await pressButton(app, "Try again");
    await screen.findByText("4 matches imported");

    expect(readStoredLeague(app).replay.matches).toHaveLength(4);
  });
});

describe("a spreadsheet", () => {
  test("leaves out a player whose 0 means that they did not play", async () => {
    const app = await openLeagueScreen("import");
    await pickFile(app, "date,game,Marta,Diego,Tom\n2024-03-15,Azul,30,20,0");

    await app.user.press(screen.getByRole("radio", { name: "Did not play" }));
    await pressButton(app, "Continue");
    await screen.findByText("What we found");
    await pressButton(app, "Continue");
    await finishImport(app);

    expect(readStoredLeague(app).replay.matches).toMatchObject([{ results: { length: 2 } }]);
  });

  test("waits for the date order when its dates could be either", async () => {
    const app = await openLeagueScreen("import");
    await pickFile(app, "date,game,Marta,Diego\n01/02/2024,Azul,30,20");
    expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();

    await app.user.press(screen.getByRole("radio", { name: /January/ }));
    await pressButton(app, "Continue");

    expect(await screen.findByText(/Jan.*2024/)).toBeOnTheScreen();
  });

  test("takes the game's name when it has no game column", async () => {
    const app = await openLeagueScreen("import");
    await pickFile(app, "date,Marta,Diego\n2024-03-15,30,20");

    await app.user.type(screen.getByLabelText("Which game are these results for?"), "Azul");
    await pressButton(app, "Continue");
    await screen.findByText("What we found");
    await pressButton(app, "Continue");
    await finishImport(app);

    expect(readStoredLeague(app).records.games).toMatchObject([{ name: "Azul" }]);
  });

  test("uses the role chosen for a column with an unknown header", async () => {
    const app = await openLeagueScreen("import");
    await pickFile(app, "date,game,player,Platz\n2024-03-15,Azul,Marta,1\n2024-03-15,Azul,Diego,2");

    await app.user.press(screen.getByLabelText("Platz: Leave out"));
    await app.user.press(await screen.findByLabelText("Position"));
    await pressButton(app, "Continue");

    expect(await screen.findByLabelText("Rated: 1")).toBeOnTheScreen();
  });

  test("reports a bad row with its line number", async () => {
    const app = await openLeagueScreen("import");
    await pickFile(app, "date,game,Marta,Diego\n2024-03-15,Azul,30,20\nsoon,Azul,30,20");

    await pressButton(app, "Continue");

    expect(await screen.findByText("Line 3 · Azul")).toBeOnTheScreen();
    expect(screen.getByText("“soon” is not a date")).toBeOnTheScreen();
  });
});

describe("another file", () => {
  test("is named as cut short when it is truncated", async () => {
    await pickFile(await openLeagueScreen("import"), BG_STATS_TEXT.slice(0, 300));

    expect(screen.getByRole("alert")).toHaveTextContent(/cut short/);
  });

  test("is refused without being read when it is too large", async () => {
    const app = await openLeagueScreen("import");
    const readBytes = jest.fn();
    app.services.documentPicker.document = { name: "film.mov", sizeBytes: 2 ** 30, readBytes };

    await pressButton(app, "Choose a file");

    expect(await screen.findByRole("alert")).toHaveTextContent(/larger than 64 MB/);
    expect(readBytes).not.toHaveBeenCalled();
  });

  test("leads to the restore when it is a backup", async () => {
    const app = await openLeagueScreen("import", { account: "signedIn" });
    await pickFile(app, BACKUP_TEXT);

    await pressButton(app, "Restore a league");

    expect(app.app.getPathname()).toBe("/restore");
  });
});

test("a member is told that only the owner imports", async () => {
  const server = new InMemorySyncServer();
  const owner = new AccountManager(createFakeServices({ fetch: server.fetch }));
  await owner.signIn(server.createAccount("Marta"));
  owner.getSession().saveChanges(league.leagueId, [league]);
  await owner.getSession().engine.syncNow();
  owner.getSession().engine.close();
  const account = server.createAccount("Diego");
  server.addMember(league.leagueId, account.user);

  const services = createFakeServices({ fetch: server.fetch });
  await openLeagueScreen("import", { services, account, changes: [] });
  await advanceTime(services, 1000);

  expect(await screen.findByText("Only the owner can import")).toBeOnTheScreen();
});
