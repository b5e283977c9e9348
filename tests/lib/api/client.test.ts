import { createErrorResponse } from "@/dev/api/define-route";
import { createApiClient, REQUEST_TIMEOUT_MS, readReply } from "@/lib/api/client";
import { getErrorCause } from "@/lib/api/error-cause";

jest.useFakeTimers({ advanceTimers: true });

function requestHealth(fetch) {
  return readReply(createApiClient({ baseUrl: "http://api.test", fetch }).GET("/health"));
}

/** Returns a response whose headers have arrived, and whose body `readBody` delivers. */
function createResponse(status, readBody) {
  return Object.assign(new Response("{}", { status }), {
    text: readBody,
    json: async () => JSON.parse(await readBody()),
  });
}

test.each([
  ["a Wi-Fi login page", () => new Response("<html>Log in</html>"), "offline"],
  ["a captive portal's 511", () => new Response("<html>Log in</html>", { status: 511 }), "offline"],
  ["a truncated reply", () => new Response('{"status":"o'), "offline"],
  ["a connection reset in the body", () => createResponse(200, () => Promise.reject()), "offline"],
  ["a hotel's 403 page", () => new Response("<html>Blocked</html>", { status: 403 }), "offline"],
  ["an empty reply", () => new Response(""), "offline"],
  ["a network failure", () => Promise.reject(new TypeError("Network request failed")), "offline"],
  ["a proxy's 502 page", () => new Response("<html>Bad Gateway</html>", { status: 502 }), "server"],
  ["the API's 503", () => createErrorResponse(503, "service_unavailable"), "server"],
  ["the API's 429", () => createErrorResponse(429, "rate_limited"), "rateLimited"],
])("%s is classified by its cause", async (_name, createReply, expectedCause) => {
  const cause = await requestHealth(async () => createReply()).catch(getErrorCause);

  expect(cause).toBe(expectedCause);
});

test("the connection is closed at the timeout", async () => {
  const timeoutSpy = jest.spyOn(AbortSignal, "timeout");
  const fetch = jest.fn(async () => new Response("{}"));

  await requestHealth(fetch);

  expect(timeoutSpy).toHaveBeenLastCalledWith(REQUEST_TIMEOUT_MS);
  expect(fetch.mock.lastCall[1].signal).toBe(timeoutSpy.mock.results.at(-1).value);
});

test.each([
  ["headers that never arrive", () => new Promise(() => {})],
  ["a body that stalls after its headers", () => createResponse(200, () => new Promise(() => {}))],
  ["an error body that stalls", () => createResponse(503, () => new Promise(() => {}))],
])("the timeout reports %s as offline", async (_name, createReply) => {
  const cause = requestHealth(async () => createReply()).catch(getErrorCause);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await cause).toBe("offline");
});

test("a slow body that ends before the timeout is read", async () => {
  const readBody = () =>
    new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS - 1_000, '{"status":"ok"}'));
  const reply = requestHealth(async () => createResponse(200, readBody));

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await reply).toEqual({ status: "ok" });
});

test("a validation error keeps its code and field", async () => {
  const reply = requestHealth(async () => createErrorResponse(422, "trip_too_long", "endDate"));

  await expect(reply).rejects.toMatchObject({
    code: "trip_too_long",
    field: "endDate",
    status: 422,
  });
});
