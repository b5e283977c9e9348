import type { PlaceDetail } from "@/lib/places/types";

const TICKET_IDS = [
  "sightseeing-two-adults",
  "sightseeing-photos-allowed",
  "sightseeing-audio-guide",
];
const HISTORY_IDS = ["sightseeing-may-enter", "sightseeing-photos-allowed", "sightseeing-how-old"];
const SCENERY_IDS = ["sightseeing-take-photo", "sightseeing-beautiful", "basics-restroom"];
const SHOW_IDS = ["sightseeing-two-adults", "sightseeing-show-time", "sightseeing-re-entry"];
const AIRPORT_IDS = ["airport-train", "airport-sim", "airport-counter"];
const KPOP_IDS = ["fandom-merch-line", "fandom-collect-ticket", "fandom-find-seat"];
const FILMING_LOCATION_ID = "fandom-filmed-here";

const PHRASE_IDS_BY_CATEGORY: Record<PlaceDetail["category"], string[]> = {
  palace: ["sightseeing-two-adults", "sightseeing-english-tour", "sightseeing-hanbok"],
  temple: HISTORY_IDS,
  hanok: HISTORY_IDS,
  fortress: HISTORY_IDS,
  heritage: HISTORY_IDS,
  museum: TICKET_IDS,
  market: ["shopping-how-much", "shopping-taste", "shopping-card"],
  food: ["food-two-people", "food-recommend", "food-bill"],
  cafe: ["cafes-iced-americano", "cafes-to-go", "cafes-wifi"],
  shopping: ["shopping-how-much", "shopping-try-on", "shopping-tax-free"],
  neighborhood: ["directions-show-map", "directions-nearest-station", "basics-restroom"],
  park: SCENERY_IDS,
  garden: SCENERY_IDS,
  waterside: SCENERY_IDS,
  beach: SCENERY_IDS,
  harbor: SCENERY_IDS,
  island: SCENERY_IDS,
  mountain: ["sightseeing-summit", "directions-right-way", "sightseeing-take-photo"],
  waterfall: SCENERY_IDS,
  viewpoint: SCENERY_IDS,
  "theme-park": SHOW_IDS,
  entertainment: SHOW_IDS,
  spa: ["sightseeing-admission", "sightseeing-two-adults", "shopping-card"],
  transport: ["transit-where-top-up", "transit-which-exit", "transit-lockers"],
};

/** The situation of the first phrase is the one to offer in full. */
export function listPlacePhraseIds(category: PlaceDetail["category"], tags: string[]): string[] {
  if (tags.includes("airport")) return AIRPORT_IDS;
  if (category === "entertainment" && tags.includes("kpop")) return KPOP_IDS;
  // A newer server can send a category that this release does not have.
  const phraseIds = PHRASE_IDS_BY_CATEGORY[category] ?? SCENERY_IDS;
  return tags.includes("kdrama") ? [...phraseIds, FILMING_LOCATION_ID] : phraseIds;
}
