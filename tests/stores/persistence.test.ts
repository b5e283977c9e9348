import { z } from "zod";
import { createFakeStorage } from "@/dev/fakes/storage";
import { initializeI18n } from "@/lib/i18n";
import { addBookmark, useBookmarksStore } from "@/stores/bookmarks";
import { clearAccountStores, createPersistedStore, hydrateStores } from "@/stores/persistence";
import { updatePreferences, usePreferencesStore } from "@/stores/preferences";
import { useToastStore } from "@/stores/toast";

test("a store created after hydration loads its record", () => {
  hydrateStores(createFakeStorage({ "device/counter": '{"version":1,"data":{"count":3}}' }));

  const store = createPersistedStore(
    { scope: "device", name: "counter", version: 1, schema: z.object({ count: z.int() }) },
    { count: 0 },
  );

  expect(store.getState()).toEqual({ count: 3 });
});

test("clearing account stores resets account data only", () => {
  hydrateStores(createFakeStorage());
  addBookmark("gyeongbokgung");
  updatePreferences({ colorTheme: "indigo" });

  clearAccountStores();

  expect(useBookmarksStore.getState().bookmarks).toEqual({});
  expect(usePreferencesStore.getState().colorTheme).toBe("indigo");
});

test("a failed write is shown to the user", () => {
  initializeI18n("en");
  hydrateStores({
    ...createFakeStorage(),
    setItem() {
      throw new Error("ENOSPC");
    },
  });

  addBookmark("gyeongbokgung");

  expect(useToastStore.getState().toast.message).toMatch(/Couldn’t save/);
});
