import { SESSION_GRANT } from "@/dev/api/fixtures/account";
import { TWO_DAY_PLAN } from "@/dev/api/fixtures/plans";
import { createFakeSecureStorage } from "@/dev/fakes/secure-storage";
import { createFakeStorage } from "@/dev/fakes/storage";
import { buildPlanDetails, EMPTY_DETAILS } from "@/lib/trips/details";
import { addBookmark, useBookmarksStore } from "@/stores/bookmarks";
import { hydrateStores } from "@/stores/persistence";
import {
  beginSession,
  endSession,
  expireSession,
  restoreSession,
  useSessionStore,
} from "@/stores/session";
import { useSyncStateStore } from "@/stores/sync-state";
import { storeTripDetails, useTripDetailsStore } from "@/stores/trip-details";

function startSession(storedItems = {}) {
  const adapters = {
    storage: createFakeStorage(storedItems),
    secureStorage: createFakeSecureStorage(),
  };
  hydrateStores(adapters.storage);
  beginSession(adapters.secureStorage, SESSION_GRANT);
  return adapters;
}

test("the token is persisted only in secure storage", () => {
  const { storage, secureStorage } = startSession();

  expect(secureStorage.getValues()).toEqual([SESSION_GRANT.token]);
  expect(storage.getKeys().map(storage.getItem).join()).not.toContain(SESSION_GRANT.token);
});

test("ending a session leaves only device data, also of stores that were never loaded", () => {
  const adapters = startSession({
    "account/unloaded": "{}",
    "cache/places/a": "{}",
    "device/theme": "{}",
  });

  endSession(adapters);

  expect([...adapters.storage.getKeys(), ...adapters.secureStorage.getValues()]).toEqual([
    "device/theme",
  ]);
});

test("an expired session's data does not pass to another user", () => {
  const { secureStorage } = startSession();
  addBookmark("palace");
  expireSession(secureStorage);

  beginSession(secureStorage, { ...SESSION_GRANT, userId: "another-user" });

  expect(useBookmarksStore.getState().bookmarks).toEqual({});
});

test("a token left by an earlier installation is discarded", () => {
  const { secureStorage } = startSession();
  hydrateStores(createFakeStorage());

  restoreSession(secureStorage);

  expect(secureStorage.getValues()).toEqual([]);
});

test("a backup restored on another phone is an expired session with its own client id", () => {
  startSession();
  useSyncStateStore.setState({ clientId: "original-phone" });

  restoreSession(createFakeSecureStorage());

  expect(useSessionStore.getState().account.isExpired).toBe(true);
  expect(useSyncStateStore.getState().clientId).toMatch(/^[0-9a-f-]{36}$/);
});

test("trip details that arrive after the session has ended are not stored", () => {
  endSession(startSession());

  storeTripDetails(buildPlanDetails(TWO_DAY_PLAN));

  expect(useTripDetailsStore.getState()).toEqual(EMPTY_DETAILS);
});
