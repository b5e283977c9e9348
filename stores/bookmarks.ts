import { z } from "zod";
import { createPersistedStore } from "./persistence";

export const bookmarkSchema = z.object({ createdAt: z.iso.datetime() });

const bookmarksSchema = z.object({
  /** Keyed by place id. */
  bookmarks: z.record(z.string(), bookmarkSchema),
});

export const useBookmarksStore = createPersistedStore(
  { scope: "account", name: "bookmarks", version: 1, schema: bookmarksSchema },
  { bookmarks: {} },
);

export function addBookmark(placeId: string): void {
  const createdAt = new Date().toISOString();
  useBookmarksStore.setState(({ bookmarks }) => ({
    bookmarks: { ...bookmarks, [placeId]: { createdAt } },
  }));
}

export function removeBookmark(placeId: string): void {
  useBookmarksStore.setState(({ bookmarks: { [placeId]: _removed, ...bookmarks } }) => ({
    bookmarks,
  }));
}
