import { createErrorResponse } from "@/dev/api/define-route";
import { createApiClient, REQUEST_TIMEOUT_MS, readReply } from "@/lib/api/client";
import { getErrorCause } from "@/lib/api/error-cause";

jest.useFakeTimers({ advanceTimers: true });

function requestHealth(fetch) {
  return readReply(createApiClient({ baseUrl: "http://api.test", fetch }).GET("/health"));
}

test.each([
  ["a Wi-Fi login page", () => new Response("<html>Log in</html>"), "offline"],
  ["a captive portal's 511", () => new Response("<html>Log in</html>", { status: 511 }), "offline"],
  ["a truncated reply", () => new Response('{"status":"o'), "offline"],
  ["an empty reply", () => new Response(""), "offline"],
  ["a network failure", () => Promise.reject(new TypeError("Network request failed")), "offline"],
  ["a proxy's 502 page", () => new Response("<html>Bad Gateway</html>", { status: 502 }), "server"],
  ["the API's 503", () => createErrorResponse(503, "service_unavailable"), "server"],
  ["the API's 429", () => createErrorResponse(429, "rate_limited"), "rateLimited"],
])("%s is classified by its cause", async (_name, createReply, expectedCause) => {
  const cause = await requestHealth(async () => createReply()).catch(getErrorCause);

  expect(cause).toBe(expectedCause);
});

test("a request that reaches the timeout counts as offline", async () => {
  const timeoutSpy = jest.spyOn(AbortSignal, "timeout").mockReturnValueOnce(AbortSignal.abort());

  const cause = await requestHealth(async (_request, { signal }) => signal.throwIfAborted()).catch(
    getErrorCause,
  );

  expect(timeoutSpy).toHaveBeenCalledWith(REQUEST_TIMEOUT_MS);
  expect(cause).toBe("offline");
});

test("a body that never finishes counts as offline after the timeout", async () => {
  const response = Object.assign(new Response("{}"), { text: () => new Promise(() => {}) });
  const cause = requestHealth(async () => response).catch(getErrorCause);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await cause).toBe("offline");
});

test("a validation error keeps its code and field", async () => {
  const reply = requestHealth(async () => createErrorResponse(422, "trip_too_long", "endDate"));

  await expect(reply).rejects.toMatchObject({
    code: "trip_too_long",
    field: "endDate",
    status: 422,
  });
});
