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
  function failEveryUpload(photoId: string) {
    server.fetch = async (request) => {
      const body = await (request as Request).clone().text();
      const isUpload = (request as Request).url.endsWith("/media") && body.includes(photoId);
      return isUpload ? createErrorResponse(500, "service_unavailable") : fetch(request);
    };
  }
  async function runEngine(durationMs = 0) {
    device.engine.start();
    await jest.advanceTimersByTimeAsync(durationMs);
  }
  const getUploadStates = () => device.view.records.photos.map(({ uploadState }) => uploadState);
  return { ...setup, matchId, failNextUpload, failEveryUpload, runEngine, getUploadStates };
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

test("a photo that always fails does not delay the next match", async () => {
  const { device, failEveryUpload, runEngine, getServerMatches } = await createMatchWithPhoto();
  failEveryUpload(device.view.records.photos[0]!.id);
  await runEngine(600_000);

  device.logMatch();
  await runEngine();

  expect(getServerMatches()).toHaveLength(2);
});

test("a photo that always fails does not block the retry of another", async () => {
  const { device, server, matchId, failEveryUpload, runEngine, getUploadStates } =
    await createMatchWithPhoto();
  await device.addPhoto(matchId);
  const { fetch } = server;
  server.fetch = async (request) =>
    (request as Request).url.endsWith("/media")
      ? createErrorResponse(503, "media_unavailable")
      : fetch(request);
  await runEngine(10_000);

  failEveryUpload(device.view.records.photos[0]!.id);
  await runEngine(600_000);

  expect(getUploadStates()).toEqual(["failed", "done"]);
});

test("a photo that always fails is retried at growing intervals", async () => {
  const { device, failEveryUpload, runEngine } = await createMatchWithPhoto();
  failEveryUpload(device.view.records.photos[0]!.id);
  const getBlob = jest.spyOn(device.services.files, "getBlob");

  await runEngine(600_000);

  expect(getBlob.mock.calls.length).toBeGreaterThanOrEqual(9);
  expect(getBlob.mock.calls.length).toBeLessThanOrEqual(11);
});

test("a photo that another member removes leaves this phone", async () => {
  const { device, league, addMember, runEngine } = await createMatchWithPhoto();
  await runEngine();
  const { member } = await addMember();
  const { id, storageKey } = member.view.records.photos[0]!;
  await member.session.media.download(`/media/${storageKey}`);

  device.session.removePhoto(league.leagueId, id);
  await device.sync();
  await member.sync();

  expect(member.services.files.contents.size).toBe(0);
});

test("the 501st download evicts the oldest one and no picked photo", async () => {
  const { device } = await createMatchWithPhoto();

  for (let index = 0; index <= 500; index++) {
    device.services.clock.timeMs += 1;
    await device.session.media.download(`/media/${index}.jpg`);
  }

  expect(device.session.media.getUri("/media/0.jpg")).toBeNull();
  expect(device.services.files.contents.size).toBe(501);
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

  const [uri] = await Promise.all(
    [1, 2].map(() => device.session.media.download("/media/key.jpg")),
  );
  device.restart();

  expect(download.mock.calls).toMatchObject([
    [
      "https://api.test/media/key.jpg",
      { Authorization: `Bearer ${account.token}` },
      expect.any(String),
    ],
  ]);
  expect(device.session.media.getUri("/media/key.jpg")).toBe(uri);
});
