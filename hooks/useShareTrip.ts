import { buildShareText } from "@/lib/trips/share-text";
import type { Trip } from "@/lib/trips/trip";
import { useTripDetailsStore } from "@/stores/trip-details";
import { useAdapters } from "./useAdapters";
import { useLanguage } from "./useLanguage";
import { useTextContext } from "./useTextContext";

export function useShareTrip(trip: Trip): () => void {
  const { links } = useAdapters();
  const language = useLanguage();
  const context = useTextContext();
  return () =>
    links.shareText(buildShareText(trip, useTripDetailsStore.getState(), language, context));
}
