import type { ErrorResponse, paths } from "@palmares/api-schema";
import createClient, { type Client } from "openapi-fetch";

import type { Services } from "@/services/types";

import { ApiError } from "./ApiError";

export type ApiClient = Client<paths>;

export interface Credentials {
  getToken(): Promise<string | null>;
  /** Called when the server answers 401 to a request that carried the token. */
  onUnauthorized(): void;
}

const PROTOCOL_VERSION = 1;
const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;
const UPLOAD_PATHS = ["/media", "/me/avatar"];

export function getRequestHeaders(token: string | null): Record<string, string> {
  return {
    "X-Protocol-Version": String(PROTOCOL_VERSION),
    ...(token === null ? {} : { Authorization: `Bearer ${token}` }),
  };
}

/** Reads the body too, so that the timeout also covers a response that stalls after its headers. */
async function fetchWithTimeout(fetch: Services["fetch"], request: Request): Promise<Response> {
  const isUpload = UPLOAD_PATHS.some((path) => request.url.endsWith(path));
  const timeoutMs = isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  const controller = new AbortController();
  request.signal.addEventListener("abort", () => controller.abort());

  async function readResponse(): Promise<Response> {
    try {
      const response = await fetch(request, { signal: controller.signal });
      const body = await response.text();
      return new Response(body === "" ? null : body, { status: response.status });
    } catch (error) {
      throw new ApiError("network", `${request.method} ${request.url} failed: ${String(error)}`);
    }
  }

  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new ApiError("timeout", `${request.method} ${request.url} exceeded ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
    readResponse()
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

export function createApiClient(
  services: Pick<Services, "config" | "fetch">,
  credentials: Credentials,
): ApiClient {
  return createClient<paths>({
    baseUrl: services.config.apiUrl,
    async fetch(request) {
      const token = await credentials.getToken();
      for (const [name, value] of Object.entries(getRequestHeaders(token))) {
        request.headers.set(name, value);
      }
      const response = await fetchWithTimeout(services.fetch, request);
      if (response.status === 401 && token !== null) credentials.onUnauthorized();
      return response;
    },
  });
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === "object" && body !== null && "code" in body;
}

type ApiResult<Data> = { data?: Data; error?: unknown; response: Response };

/** Resolves to the response's data, or rejects with an `ApiError`. */
export async function unwrapResponse<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await request;
  const { status } = response;
  if (response.ok) return data as Data;
  if (isErrorResponse(error)) {
    throw new ApiError(error.code, error.message, { status, matchId: error.matchId });
  }
  // A proxy in front of the server answers with a body of its own.
  const code = status === 413 ? "body_too_large" : "service_unavailable";
  throw new ApiError(code, `HTTP ${status} with no error code`, { status });
}
