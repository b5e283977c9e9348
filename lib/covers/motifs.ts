import type { CoverPalette } from "@/lib/covers/palettes";

export type NonEmptyList<Item> = readonly [Item, ...Item[]];
type PaletteList = NonEmptyList<CoverPalette>;

const HISTORIC: PaletteList = ["day", "sunset", "autumn", "dawn", "spring", "golden"];
const NATURE: PaletteList = ["day", "autumn", "summer", "spring", "golden"];
const EVERGREEN: PaletteList = ["day", "golden", "summer", "dawn"];
const ALPINE: PaletteList = ["autumn", "day", "dawn", "summer", "winter", "sunset"];
const COAST: PaletteList = ["day", "sunset", "summer", "dawn", "golden"];
const SUNRISE: PaletteList = ["dawn", "golden", "sunset"];
const CITY: PaletteList = ["day", "sunset", "night", "golden", "dawn", "spring"];
const SKYLINE: PaletteList = ["night", "sunset", "dawn"];
const TABLETOP: PaletteList = ["golden", "day", "sunset", "dawn", "spring", "summer"];

/** The palettes that suit each motif. A landmark uses the first one. */
export const MOTIF_PALETTES = {
  palace: HISTORIC,
  temple: HISTORIC,
  pagoda: HISTORIC,
  hanok: HISTORIC,
  fortress: HISTORIC,
  heritage: HISTORIC,
  tomb: EVERGREEN,
  church: HISTORIC,
  museum: HISTORIC,
  ceramics: TABLETOP,
  gallery: HISTORIC,
  paintings: HISTORIC,
  sculpture: HISTORIC,
  relics: HISTORIC,
  library: HISTORIC,
  science: SKYLINE,
  market: CITY,
  "market-arcade": CITY,
  shopping: CITY,
  "shopping-street": CITY,
  neighborhood: CITY,
  food: TABLETOP,
  noodles: TABLETOP,
  stew: TABLETOP,
  grill: TABLETOP,
  seafood: ["day", "golden", "dawn", "summer"],
  fish: TABLETOP,
  dumplings: TABLETOP,
  banchan: TABLETOP,
  restaurant: CITY,
  jars: HISTORIC,
  bakery: ["spring", "sunset", "day", "dawn"],
  cafe: TABLETOP,
  "cafe-terrace": CITY,
  teahouse: TABLETOP,
  "iced-drinks": TABLETOP,
  park: NATURE,
  picnic: NATURE,
  forest: EVERGREEN,
  garden: NATURE,
  "flower-field": NATURE,
  waterside: HISTORIC,
  lake: HISTORIC,
  beach: COAST,
  cove: COAST,
  surf: ["summer", "sunset", "day", "golden"],
  harbor: COAST,
  lighthouse: COAST,
  island: COAST,
  mountain: ALPINE,
  trail: EVERGREEN,
  hilltop: HISTORIC,
  waterfall: NATURE,
  viewpoint: CITY,
  lookout: HISTORIC,
  "cable-car": ALPINE,
  "theme-park": CITY,
  entertainment: SKYLINE,
  tickets: CITY,
  aquarium: ["summer", "night", "dawn"],
  spa: ["winter", "day", "sunset", "autumn"],
  sauna: HISTORIC,
  airport: COAST,
  train: HISTORIC,
  coach: NATURE,
  luggage: HISTORIC,
  gwanghwamun: ["sunset", "day", "autumn", "dawn"],
  "seoul-tower": SKYLINE,
  "lotte-tower": ["dawn", "night", "sunset"],
  ddp: SKYLINE,
  "gwangan-bridge": SKYLINE,
  gamcheon: COAST,
  hwaseong: ["golden", "day", "spring", "sunset"],
  chinatown: CITY,
  songdo: ["dawn", "night", "day"],
  "expo-bridge": ["spring", "golden", "day"],
  "hanbit-tower": SKYLINE,
  whale: ["summer", "dawn", "golden"],
  daewangam: ["golden", "day", "dawn"],
  naksansa: SUNRISE,
  gyeongpo: ["spring", "night", "day"],
  jeongdongjin: ["sunset", "dawn", "golden"],
  ulsanbawi: ALPINE,
} satisfies Record<string, PaletteList>;

export type CoverMotif = keyof typeof MOTIF_PALETTES;

export function isCoverMotif(name: string): name is CoverMotif {
  return Object.hasOwn(MOTIF_PALETTES, name);
}
