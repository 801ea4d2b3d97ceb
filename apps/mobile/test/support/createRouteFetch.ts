type RouteHandler = (body: Record<string, unknown>) => Response | Promise<Response>;

/** A `fetch` that answers the routes keyed like "POST /auth/code", and is offline for the rest. */
export function createRouteFetch(handlers: Record<string, RouteHandler>): typeof fetch {
  return async (input) => {
    const request = input as Request;
    const handler = handlers[`${request.method} ${new URL(request.url).pathname}`];
    if (!handler) throw new TypeError("Network request failed");
    return handler(JSON.parse((await request.text()) || "{}"));
  };
}

export function respondWithJson(body: unknown, status = 200): Response {
  return new Response(JSON.stringify(body), { status });
}

export function respondWithNoContent(): Response {
  return new Response(null, { status: 204 });
}
