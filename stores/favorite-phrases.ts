import { z } from "zod";
import { createPersistedStore } from "./persistence";

export const favoriteSchema = z.object({ createdAt: z.iso.datetime() });

const favoritesSchema = z.object({
  /** Keyed by phrase id. */
  favorites: z.record(z.string(), favoriteSchema),
});

export const useFavoritePhrasesStore = createPersistedStore(
  { scope: "account", name: "favorite-phrases", version: 1, schema: favoritesSchema },
  { favorites: {} },
);

export function addFavorite(phraseId: string, createdAt = new Date().toISOString()): void {
  useFavoritePhrasesStore.setState(({ favorites }) => ({
    favorites: { ...favorites, [phraseId]: { createdAt } },
  }));
}

export function removeFavorite(phraseId: string): void {
  useFavoritePhrasesStore.setState(({ favorites: { [phraseId]: _removed, ...favorites } }) => ({
    favorites,
  }));
}
