import { focusManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";
import { createEmptyResponse, createErrorResponse, defineRoute } from "@/dev/api/define-route";
import { POLL_INTERVAL_MS } from "@/lib/sync/scheduler";
import { addBookmark } from "@/stores/bookmarks";
import { recordResult } from "@/stores/progress";
import { arrangeSession, autofillCode, completeSignIn } from "@/tests/support/account";
import { advanceTime, pressControl, renderApp, restartApp } from "@/tests/support/render-app";

const BOOKMARK_PATH = "/bookmarks/{place_id}";
const REMOTE_PAGE = {
  items: [
    {
      collection: "bookmarks",
      recordId: "tower",
      revision: 7,
      data: { createdAt: "2027-03-01T00:00:00.000Z" },
      conflictOf: null,
    },
  ],
  cursor: 7,
  hasMore: false,
};

async function renderSyncedProfile(routes = []) {
  const { adapters } = await renderApp({ url: "/profile", arrange: arrangeSession, routes });
  await screen.findByText("Everything is synced");
  return adapters;
}

const refuseBookmarks = (status, code) =>
  defineRoute("put", BOOKMARK_PATH, () => createErrorResponse(status, code));

function listPersonalData({ storage, secureStorage }) {
  return [
    ...storage.getKeys().filter((key) => key.startsWith("account/")),
    ...secureStorage.getValues(),
  ];
}

async function confirmSignOut() {
  await pressControl("Sign out");
  await pressControl("Yes, sign out");
  await advanceTime(100);
}

afterEach(() => act(() => focusManager.setFocused(undefined)));

describe("sync", () => {
  test("a guest's progress is merged at sign-in", async () => {
    const arrange = () => recordResult({ itemId: "letter-a", kind: "lesson", score: 80 });
    const { adapters } = await renderApp({ url: "/profile", arrange });

    await pressControl("Sign in");
    await completeSignIn();
    await screen.findByText("Everything is synced");

    expect(adapters.http.getRequests("post", "/progress/merge")).toMatchObject([
      { body: { items: [{ itemId: "letter-a", bestScore: 80, review: { level: 0 } }] } },
      { body: { practiceDates: [{ resultCount: 1 }] } },
    ]);
  });

  test("a change made offline is sent after a restart", async () => {
    const { adapters } = await renderApp({
      url: "/profile",
      arrange: arrangeSession,
      isOnline: false,
    });
    act(() => addBookmark("palace"));
    await screen.findByText("1 change waiting to sync");

    await restartApp(adapters, { url: "/profile" });
    await screen.findByText("Everything is synced");

    expect(adapters.http.getRequests("put", BOOKMARK_PATH)).toHaveLength(1);
  });

  test("a live update brings another device's change", async () => {
    const { http, socket } = await renderSyncedProfile();
    http.overrideRoute(defineRoute("get", "/sync/changes", () => REMOTE_PAGE));

    act(() => socket.connections.at(-1).send("account"));

    expect(await screen.findByText("1 saved")).toBeOnTheScreen();
  });

  test("polling brings another device's change without a socket", async () => {
    const { http } = await renderSyncedProfile();
    http.overrideRoute(defineRoute("get", "/sync/changes", () => REMOTE_PAGE));

    await advanceTime(POLL_INTERVAL_MS);

    expect(await screen.findByText("1 saved")).toBeOnTheScreen();
  });

  test("the socket closes in the background and reopens in the foreground", async () => {
    const { socket } = await renderSyncedProfile();

    const openSocketCounts = [false, true].map((isForeground) => {
      act(() => focusManager.setFocused(isForeground));
      return socket.connections.filter(({ isClosed }) => !isClosed).length;
    });

    expect(openSocketCounts).toEqual([0, 1]);
  });

  test("an expired session keeps its queue until the user signs in again", async () => {
    const { http } = await renderSyncedProfile([refuseBookmarks(401, "unauthorized")]);
    act(() => addBookmark("palace"));
    await pressControl("Sign in again");
    const saveBookmark = jest.fn(createEmptyResponse);
    http.overrideRoute(defineRoute("put", BOOKMARK_PATH, saveBookmark));

    await pressControl("Email me a code");
    await autofillCode();
    await screen.findByText("Everything is synced");

    expect(saveBookmark).toHaveBeenCalledTimes(1);
  });

  test("a full account is explained", async () => {
    await renderSyncedProfile([refuseBookmarks(409, "quota_exceeded")]);

    act(() => addBookmark("palace"));

    expect(await screen.findByText(/Your account is full/)).toBeOnTheScreen();
  });
});

describe("sign-out", () => {
  test("warns about unsent changes", async () => {
    await renderApp({ url: "/profile", arrange: arrangeSession, isOnline: false });
    act(() => addBookmark("palace"));

    await pressControl("Sign out");

    expect(screen.getByText(/1 change hasn’t reached your account/)).toBeOnTheScreen();
  });

  test("leaves nothing on the device, even when a reply arrives afterwards", async () => {
    const adapters = await renderSyncedProfile();
    const sendSlowReply = () => new Promise((resolve) => setTimeout(resolve, 5_000, REMOTE_PAGE));
    adapters.http.overrideRoute(defineRoute("get", "/sync/changes", sendSlowReply));
    act(() => addBookmark("palace"));

    await confirmSignOut();
    await advanceTime(10_000);

    expect(listPersonalData(adapters)).toEqual([]);
  });

  test("deletes nothing from the account", async () => {
    const { http } = await renderSyncedProfile([
      defineRoute("get", "/sync/changes", () => REMOTE_PAGE),
    ]);

    await confirmSignOut();

    expect(http.getRequests("delete", BOOKMARK_PATH)).toEqual([]);
  });

  test("revokes the token once the device is online", async () => {
    const { http, connectivity } = await renderSyncedProfile();
    act(() => connectivity.setOnline(false));
    await confirmSignOut();

    act(() => connectivity.setOnline(true));
    await advanceTime(100);

    expect(http.getRequests("post", "/auth/sign-out")).toHaveLength(1);
  });
});

describe("account deletion", () => {
  test("clears the device after the confirmation", async () => {
    const adapters = await renderSyncedProfile();

    await pressControl("Delete account");
    await pressControl("Delete everything");
    await screen.findByText("You’re a guest");

    expect(adapters.http.getRequests("delete", "/account")).toHaveLength(1);
    expect(listPersonalData(adapters)).toEqual([]);
  });

  test("keeps the session when the server is unreachable", async () => {
    await renderApp({ url: "/profile", arrange: arrangeSession, isOnline: false });

    await pressControl("Delete account");
    await pressControl("Delete everything");
    await screen.findByText(/Check your internet and try again/);

    expect(screen.queryByText("You’re a guest")).toBeNull();
  });

  test("on another device clears this one", async () => {
    const adapters = await renderSyncedProfile([refuseBookmarks(401, "account_deleted")]);

    act(() => addBookmark("palace"));
    await screen.findByText("You’re a guest");

    expect(listPersonalData(adapters)).toEqual([]);
  });
});
