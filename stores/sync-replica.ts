import { progressRecordSchema } from "@/lib/learning/progress";
import { practiceDateSchema } from "@/lib/learning/streak";
import { bindCollection } from "@/lib/sync/collection";
import type { Replica } from "@/lib/sync/replica";
import { taxiCardSchema } from "@/lib/taxi/taxi-card";
import { tripSchema } from "@/lib/trips/trip";
import { bookmarkSchema, useBookmarksStore } from "./bookmarks";
import { favoriteSchema, useFavoritePhrasesStore } from "./favorite-phrases";
import { usePracticeDatesStore } from "./practice-dates";
import { useProgressStore } from "./progress";
import { ratingSchema, useRatingsStore } from "./ratings";
import { useSyncStateStore } from "./sync-state";
import { useTaxiCardsStore } from "./taxi-cards";
import { useTripsStore } from "./trips";

/** Every synced store. The root layout loads this module, so each syncs before its screen opens. */
export const replica: Replica = {
  store: useSyncStateStore,
  collections: new Map([
    ["trips", bindCollection(useTripsStore, "trips", tripSchema)],
    ["taxiCards", bindCollection(useTaxiCardsStore, "cards", taxiCardSchema)],
    ["bookmarks", bindCollection(useBookmarksStore, "bookmarks", bookmarkSchema)],
    ["favoritePhrases", bindCollection(useFavoritePhrasesStore, "favorites", favoriteSchema)],
    ["progress", bindCollection(useProgressStore, "progress", progressRecordSchema)],
    ["practiceDates", bindCollection(usePracticeDatesStore, "practiceDates", practiceDateSchema)],
    ["ratings", bindCollection(useRatingsStore, "ratings", ratingSchema)],
  ]),
};
