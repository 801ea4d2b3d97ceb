import { createApiClient, unwrapResponse } from "@/api/client";

import { createFakeServices } from "../fakes/createFakeServices";

function createClient(fetch, token: string | null = "secret") {
  const onUnauthorized = jest.fn();
  const credentials = { getToken: async () => token, onUnauthorized };
  return { api: createApiClient(createFakeServices({ fetch }), credentials), onUnauthorized };
}

const respondWith = (status: number, body: string) => async () => new Response(body, { status });

afterEach(() => jest.useRealTimers());

test("a request carries the token and the protocol version", async () => {
  const fetch = jest.fn(respondWith(200, "{}"));

  await createClient(fetch).api.GET("/me");

  const [{ headers }] = fetch.mock.calls[0] as unknown as [Request];
  expect(headers.get("Authorization")).toBe("Bearer secret");
  expect(headers.get("X-Protocol-Version")).toBe("1");
});

test("an error response gives its code, status and match", async () => {
  const body = { code: "played_same_match", message: "both played", matchId: "m1" };
  const { api } = createClient(respondWith(409, JSON.stringify(body)));

  await expect(unwrapResponse(api.GET("/me"))).rejects.toMatchObject({ ...body, status: 409 });
});

test("a proxy's error page counts as an unavailable server", async () => {
  const { api } = createClient(respondWith(502, "<html>Bad gateway</html>"));

  await expect(unwrapResponse(api.GET("/me"))).rejects.toMatchObject({
    code: "service_unavailable",
  });
});

test("a failed connection gives the code network", async () => {
  const { api } = createClient(() => Promise.reject(new TypeError("Network request failed")));

  await expect(unwrapResponse(api.GET("/me"))).rejects.toMatchObject({ code: "network" });
});

test("a request with no answer is aborted after 15 seconds", async () => {
  jest.useFakeTimers();
  const fetch = jest.fn((_request, _options) => new Promise(() => {}));
  const outcome = unwrapResponse(createClient(fetch).api.GET("/me")).catch((error) => error);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await outcome).toMatchObject({ code: "timeout" });
  expect(fetch.mock.calls[0]![1].signal.aborted).toBe(true);
});

test.each([
  ["secret", 1],
  [null, 0],
])("a 401 with the token %p is reported %i times", async (token, callCount) => {
  const { api, onUnauthorized } = createClient(respondWith(401, "{}"), token);

  await api.GET("/me");

  expect(onUnauthorized).toHaveBeenCalledTimes(callCount);
});
