import createClient, { type Client } from "openapi-fetch";
import type { HttpAdapter } from "@/lib/platform/http";
import { applyTimeout } from "@/lib/timeout";
import { ApiError, OFFLINE_ERROR_CODE } from "./errors";
import type { paths } from "./schema";
import type { Schemas } from "./types";

export const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;

interface Reply<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

/** Only the requests that need an account pass a `token`. */
export function createApiClient(http: HttpAdapter, token?: string): ApiClient {
  return createClient<paths>({
    baseUrl: http.baseUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : undefined,
    // readReply only stops waiting; the signal closes the connection.
    fetch: (request) => http.fetch(request, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) }),
  });
}

function isErrorReply(body: unknown): body is Schemas["ErrorResponse"] {
  return typeof body === "object" && body !== null && "code" in body && "message" in body;
}

function createReplyError({ error, response: { status } }: Reply<unknown>): ApiError {
  if (isErrorReply(error)) return new ApiError({ ...error, status });
  const message = `Reply with status=${status} is not from the API`;
  // A proxy answers for a stopped server with 502 to 504; other foreign replies come from captive portals.
  return status >= 500 && status <= 504
    ? new ApiError({ code: "bad_gateway", message, status })
    : new ApiError({ code: OFFLINE_ERROR_CODE, message });
}

/** Resolves to the body of a successful reply. Every failure rejects with an `ApiError`. */
export async function readReply<Data>(pendingReply: Promise<Reply<Data>>): Promise<Data> {
  // On Android, expo/fetch never settles the read of a body that is truncated or aborted.
  const reply = await applyTimeout(pendingReply, REQUEST_TIMEOUT_MS).catch((cause: unknown) => {
    throw new ApiError({ code: OFFLINE_ERROR_CODE, message: `Request failed: ${cause}` });
  });
  if (!reply.response.ok) throw createReplyError(reply);
  if (reply.data === undefined && reply.response.status !== 204) throw createReplyError(reply);
  return reply.data as Data;
}
