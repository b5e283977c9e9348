import type { Category } from "@/lib/places/categories";

// Each color has a contrast of at least 4.5:1 with the white icon on it.
const HERITAGE = "#9a5b13";
const CULTURE = "#7c3aed";
const DINING = "#c8460c";
const SHOPPING = "#2563eb";
const NATURE = "#15803d";
const WATER = "#0e7490";
const LEISURE = "#c4267a";
const TRANSPORT = "#52607a";

export const CATEGORY_COLORS: Record<Category, string> = {
  palace: HERITAGE,
  temple: HERITAGE,
  hanok: HERITAGE,
  fortress: HERITAGE,
  heritage: HERITAGE,
  museum: CULTURE,
  neighborhood: CULTURE,
  food: DINING,
  cafe: DINING,
  market: SHOPPING,
  shopping: SHOPPING,
  park: NATURE,
  garden: NATURE,
  mountain: NATURE,
  island: NATURE,
  waterside: WATER,
  beach: WATER,
  harbor: WATER,
  waterfall: WATER,
  viewpoint: LEISURE,
  "theme-park": LEISURE,
  entertainment: LEISURE,
  spa: LEISURE,
  transport: TRANSPORT,
};
