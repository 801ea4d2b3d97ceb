import { createErrorResponse, createSyncedLeague } from "./testDevice";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startEngine() {
  const setup = await createSyncedLeague();
  setup.device.engine.start();
  await flushPromises();
  return { ...setup, engine: setup.device.engine, services: setup.device.services };
}

/** A match that could not be sent, on a server that is now reachable again. */
async function startEngineWithPendingMatch() {
  const setup = await startEngine();
  setup.server.isOffline = true;
  setup.device.logMatch();
  await flushPromises();
  setup.server.isOffline = false;
  return setup;
}

test("a save is pushed with no further call", async () => {
  const { device, getServerMatches } = await startEngine();

  device.logMatch();
  await flushPromises();

  expect(getServerMatches()).toHaveLength(1);
});

test("a failed request reports offline and keeps the change pending", async () => {
  const { engine } = await startEngineWithPendingMatch();

  expect(engine.getStatus()).toMatchObject({ phase: "offline", pendingCount: 1 });
});

test.each(["network", "lifecycle"] as const)(
  "a %s event ends the backoff at once",
  async (source) => {
    const { services, engine } = await startEngineWithPendingMatch();

    services[source].emit(true);
    await flushPromises();

    expect(engine.getStatus()).toMatchObject({ phase: "synced", pendingCount: 0 });
  },
);

test.each([500, 429])(
  "after status %i each retry waits in a window twice as long",
  async (status) => {
    const { device, server } = await startEngine();
    const requestTimes: number[] = [];
    server.fetch = async () => {
      requestTimes.push(Date.now());
      return createErrorResponse(status, "service_unavailable");
    };

    device.logMatch();
    await jest.advanceTimersByTimeAsync(30_000);

    [2000, 4000, 8000, 16_000].forEach((limitMs, index) => {
      const delayMs = requestTimes[index + 1]! - requestTimes[index]!;
      expect(delayMs).toBeGreaterThanOrEqual(limitMs / 2);
      expect(delayMs).toBeLessThanOrEqual(limitMs);
    });
  },
);

test("a server that asks for an update is not retried, and the outbox is kept", async () => {
  const { device, server, engine } = await startEngine();
  server.fetch = jest.fn(async () => createErrorResponse(426, "update_required"));

  device.logMatch();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(server.fetch).toHaveBeenCalledTimes(1);
  expect(engine.getStatus()).toMatchObject({ phase: "updateRequired", pendingCount: 1 });
});

test("requests never overlap", async () => {
  const { device, server } = await startEngine();
  const { fetch } = server;
  const activeCounts: number[] = [];
  let activeCount = 0;
  server.fetch = async (request) => {
    activeCounts.push(++activeCount);
    await new Promise((resolve) => setTimeout(resolve, 100));
    activeCount -= 1;
    return fetch(request);
  };

  for (let index = 0; index < 5; index++) {
    device.logMatch();
    await jest.advanceTimersByTimeAsync(70);
  }
  await jest.advanceTimersByTimeAsync(2000);

  expect(new Set(activeCounts)).toEqual(new Set([1]));
  expect(device.view.pendingCount).toBe(0);
});

test("the socket sends the token in its first message, not in its address", async () => {
  const { services, account } = await startEngine();

  services.sockets[0]!.emitOpen();
  await flushPromises();

  expect(services.sockets[0]).toMatchObject({
    url: "wss://api.test/events",
    sentMessages: [JSON.stringify({ token: account.token })],
  });
});

test("a league event pulls another member's match", async () => {
  const { device, services, league, addMember } = await startEngine();
  const { member } = await addMember();
  const matchId = member.logMatch();
  await member.sync();

  services.sockets[0]!.emitMessage({ type: "leagueChanged", leagueId: league.leagueId });
  await flushPromises();

  expect(device.getMatch(matchId).syncState).toBe("synced");
});

test("a dropped socket is no longer live, and reconnects", async () => {
  const { services, engine } = await startEngine();
  services.sockets[0]!.emitMessage({ type: "ready" });
  const wasLive = engine.getStatus().isLive;

  services.sockets[0]!.emitClose();
  await jest.advanceTimersByTimeAsync(2000);

  expect([wasLive, engine.getStatus().isLive]).toEqual([true, false]);
  expect(services.sockets).toHaveLength(2);
});

test("a live socket writes every 30 seconds, so that a half-open connection fails", async () => {
  const { services } = await startEngine();
  services.sockets[0]!.emitMessage({ type: "ready" });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(services.sockets[0]!.sentMessages).toHaveLength(2);
});

test("a closed socket writes nothing more", async () => {
  const { services } = await startEngine();
  services.sockets[0]!.emitMessage({ type: "ready" });

  services.sockets[0]!.emitClose();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(services.sockets[0]!.sentMessages).toEqual([]);
});

test("a socket that drops with the server reports offline", async () => {
  const { server, services, engine } = await startEngine();
  server.isOffline = true;

  services.sockets[0]!.emitClose();
  await flushPromises();

  expect(engine.getStatus().phase).toBe("offline");
});

test("a socket closed for a revoked token expires the session", async () => {
  const { device, services } = await startEngine();

  services.sockets[0]!.emitClose(4401);

  expect(device.account.status).toBe("expired");
});

test("the socket closes in the background", async () => {
  const { services } = await startEngine();

  services.lifecycle.emit(false);
  await jest.advanceTimersByTimeAsync(600_000);

  expect(services.sockets).toMatchObject([{ readyState: 3 }]);
});
