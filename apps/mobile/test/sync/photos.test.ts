import { createErrorResponse, createSyncedLeague } from "./testDevice";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createMatchWithPhoto() {
  const setup = await createSyncedLeague();
  const { device, server } = setup;
  const matchId = device.logMatch();
  await device.addPhoto(matchId);
  const { fetch } = server;
  function failNextUpload(response: Response) {
    server.fetch = async (request) => {
      if (!(request as Request).url.endsWith("/media")) return fetch(request);
      server.fetch = fetch;
      return response;
    };
  }
  async function runEngine(durationMs = 0) {
    device.engine.start();
    await jest.advanceTimersByTimeAsync(durationMs);
  }
  const getUploadStates = () => device.view.records.photos.map(({ uploadState }) => uploadState);
  return { ...setup, matchId, failNextUpload, runEngine, getUploadStates };
}

test("a photo goes from queued through uploading to done", async () => {
  const { device, runEngine, getUploadStates } = await createMatchWithPhoto();
  const states = new Set(getUploadStates());
  device.session.store.views.subscribe(() => states.add(getUploadStates()[0]!));

  await runEngine();

  expect([...states]).toEqual(["queued", "uploading", "done"]);
  expect(device.engine.getStatus()).toMatchObject({ phase: "synced", pendingCount: 0 });
});

test("an upload that the server could not store fails, keeps its match and is retried", async () => {
  const { device, matchId, failNextUpload, runEngine, getUploadStates } =
    await createMatchWithPhoto();
  failNextUpload(createErrorResponse(503, "media_unavailable"));
  await runEngine();
  const statesAfterFailure = [...getUploadStates(), device.getMatch(matchId).syncState];

  await runEngine(2000);

  expect(statesAfterFailure).toEqual(["failed", "synced"]);
  expect(getUploadStates()).toEqual(["done"]);
});

test("a refused photo stays failed and does not hold back the next one", async () => {
  const { device, matchId, failNextUpload, runEngine, getUploadStates } =
    await createMatchWithPhoto();
  await device.addPhoto(matchId);
  failNextUpload(createErrorResponse(422, "invalid_image"));

  await runEngine(600_000);

  expect(getUploadStates()).toEqual(["failed", "done"]);
});

test("a retry sends a refused photo again", async () => {
  const { device, failNextUpload, runEngine, getUploadStates } = await createMatchWithPhoto();
  failNextUpload(createErrorResponse(422, "invalid_image"));
  await runEngine();

  await device.engine.retry();
  await runEngine();

  expect(getUploadStates()).toEqual(["done"]);
});

test("a queued photo uploads after a restart", async () => {
  const { device, runEngine, getUploadStates } = await createMatchWithPhoto();

  device.restart();
  await runEngine();

  expect(getUploadStates()).toEqual(["done"]);
});

test("removing a photo removes its file", async () => {
  const { device, league } = await createMatchWithPhoto();

  device.session.removePhoto(league.leagueId, device.view.records.photos[0]!.id);

  expect(device.services.files.contents.size).toBe(0);
});

test("media is downloaded once, with the token, and is still cached after a restart", async () => {
  const { device, account } = await createSyncedLeague();
  const download = jest.spyOn(device.services.files, "download");

  const [uri] = await Promise.all([1, 2].map(() => device.session.downloadMedia("/media/key.jpg")));
  device.restart();

  expect(download.mock.calls).toMatchObject([
    [
      "https://api.test/media/key.jpg",
      { Authorization: `Bearer ${account.token}` },
      expect.any(String),
    ],
  ]);
  expect(device.session.getCachedMediaUri("/media/key.jpg")).toBe(uri);
});
