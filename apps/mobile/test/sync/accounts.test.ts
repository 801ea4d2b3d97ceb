import { openScope } from "@/storage/scopes";

import {
  buildTestLeague,
  createSyncedLeague,
  interceptNextRequest,
  TestDevice,
} from "./testDevice";
import { createFakeServices } from "../fakes/createFakeServices";

function acceptAccountDeletion(server) {
  const { fetch } = server;
  server.fetch = async (request) =>
    request.method === "DELETE" ? new Response(null, { status: 204 }) : fetch(request);
}

function createGate() {
  let open = () => {};
  const opened = new Promise<void>((resolve) => (open = resolve));
  return { opened, open };
}

test("three pending matches survive a 401 and a restart, and sync once after sign-in", async () => {
  const { device, server, account } = await createSyncedLeague();
  const ids = [device.logMatch(), device.logMatch(), device.logMatch()];
  server.revokeToken(account.token);
  await device.sync();
  device.restart();
  const statusAfterRestart = device.account.status;

  await device.manager.signIn(server.createSession(account.user));
  await device.sync();

  expect(statusAfterRestart).toBe("expired");
  expect(server.receivedChanges.filter(({ type }) => type === "match.save")).toMatchObject(
    ids.map((id) => ({ record: { id } })),
  );
});

test("a save that began before the session expired is not overwritten by the next one", async () => {
  const { device, server, account, league } = await createSyncedLeague();
  const { saveChanges } = device.session;
  server.revokeToken(account.token);
  await device.sync();

  saveChanges(league.leagueId, [league.buildMatch()]);
  device.logMatch();

  device.restart();
  expect(device.view.records.matches).toHaveLength(2);
});

test("a second account never sees or pushes the first one's outbox", async () => {
  const { device, server, getServerMatches } = await createSyncedLeague();
  device.logMatch();
  await device.manager.signOut();

  await device.manager.signIn(server.createAccount("Diego"));
  await device.sync();

  expect(device.session.store.views.getState()).toEqual([]);
  expect(getServerMatches()).toEqual([]);
});

test("pending changes wait for the same account's next sign-in", async () => {
  const { device, server, account, getServerMatches } = await createSyncedLeague();
  const matchId = device.logMatch();
  await device.manager.signOut();

  await device.manager.signIn(server.createSession(account.user));
  await device.sync();

  expect(getServerMatches()).toMatchObject([{ id: matchId }]);
});

test("signing out revokes the session and clears the token", async () => {
  const { device, server, account } = await createSyncedLeague();
  device.restart();
  const revokeToken = jest.spyOn(server, "revokeToken");

  await device.manager.signOut();

  expect(await device.services.tokenStore.read()).toBeNull();
  expect(revokeToken).toHaveBeenCalledWith(account.token);
});

test("signing out works when the keychain cannot be read", async () => {
  const { device } = await createSyncedLeague();
  device.restart();
  device.services.tokenStore.read = () => Promise.reject(new Error("Keychain is locked"));

  await device.manager.signOut();

  expect(device.account.status).toBe("signedOut");
});

test("a token left in the keychain by an earlier install is not sent", async () => {
  const fetch = jest.fn(async (_request) => new Response("[]"));
  const services = createFakeServices({ fetch });
  await services.tokenStore.write("earlier-install");
  const device = new TestDevice(buildTestLeague(), services);

  await device.session.api.GET("/games/attribution");

  expect(device.account.status).toBe("signedOut");
  expect(fetch.mock.calls[0]![0].headers.has("Authorization")).toBe(false);
});

test("storage restored to a phone with an empty keychain asks for sign-in and keeps its data", async () => {
  const { device } = await createSyncedLeague();
  await device.services.tokenStore.clear();
  device.restart();

  await device.sync();

  expect(device.account.status).toBe("expired");
  expect(device.view.records.league.name).toBe("Friday Crew");
});

test("deleting an account removes its records and files from the phone", async () => {
  const { device, server } = await createSyncedLeague();
  const { storage } = device.session;
  await device.addPhoto(device.logMatch());
  acceptAccountDeletion(server);

  await device.manager.deleteAccount();

  expect(storage.getAllKeys()).toEqual([]);
  expect(device.services.files.contents.size).toBe(0);
});

test("a download that ends after the account was deleted leaves no file", async () => {
  const { device, server } = await createSyncedLeague();
  const { files } = device.services;
  const gate = createGate();
  files.download = (url, _headers, path) =>
    gate.opened.then(() => void files.contents.set(path, url));
  const download = device.session.media.download("/media/key.jpg").catch(() => null);
  acceptAccountDeletion(server);

  await device.manager.deleteAccount();
  gate.open();
  await download;

  expect(files.contents.size).toBe(0);
});

test("a slow keychain read never gives the first account's push the second one's token", async () => {
  const { device, server } = await createSyncedLeague();
  const { tokenStore } = device.services;
  const { read } = tokenStore;
  const [readStart, readEnd] = [createGate(), createGate()];
  tokenStore.read = () => {
    readStart.open();
    return readEnd.opened.then(read);
  };
  device.restart();
  device.logMatch();
  server.receivedChanges.length = 0;
  const firstSync = device.sync();
  await readStart.opened;

  await device.manager.signIn(server.createAccount("Diego"));
  readEnd.open();
  await firstSync;

  expect(server.receivedChanges).toEqual([]);
});

test("a response that arrives after sign-out is not stored", async () => {
  const { device, server } = await createSyncedLeague();
  device.logMatch();
  const set = jest.spyOn(device.session.storage, "set");
  interceptNextRequest(server, async (send) => {
    const response = await send();
    await device.manager.signOut();
    return response;
  });

  await device.sync();

  expect(set).not.toHaveBeenCalled();
});

test("no storage scope is named after the email", async () => {
  const { device } = await createSyncedLeague();

  expect([...device.services.storages.keys()].join()).not.toContain("marta");
});

test("storage in a newer format is refused", () => {
  const services = createFakeServices();
  services.openStorage("local").set("formatVersion", "2");

  expect(() => openScope(services, "local")).toThrow("at most 1, got 2");
});
