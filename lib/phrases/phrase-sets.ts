import type { Phrase } from "@/lib/learning/content";

export const FAVORITES_SET_ID = "favorites";

/** A situation or the favorites. */
export interface PhraseSet {
  id: string;
  title: string;
  phrases: Phrase[];
}

/** Returns the latest favorite first, without the ids that `phrasesById` lacks. */
export function listFavoritePhrases(
  favorites: Record<string, { createdAt: string }>,
  phrasesById: ReadonlyMap<string, Phrase>,
): Phrase[] {
  return Object.entries(favorites)
    .sort(([, first], [, second]) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
    .flatMap(([phraseId]) => phrasesById.get(phraseId) ?? []);
}
