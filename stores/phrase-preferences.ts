import { z } from "zod";
import { createPersistedStore } from "./persistence";

const phrasePreferencesSchema = z.object({
  showsRomanization: z.boolean(),
  shadowingRate: z.number().positive(),
  shadowingGapSeconds: z.number().positive(),
});

export const usePhrasePreferencesStore = createPersistedStore(
  { scope: "device", name: "phrase-preferences", version: 1, schema: phrasePreferencesSchema },
  { showsRomanization: true, shadowingRate: 1, shadowingGapSeconds: 3 },
);

export function updatePhrasePreferences(
  changes: Partial<z.infer<typeof phrasePreferencesSchema>>,
): void {
  usePhrasePreferencesStore.setState(changes);
}
