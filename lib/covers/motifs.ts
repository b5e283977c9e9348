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
const TABLETOP: PaletteList = ["golden", "day", "sunset", "spring", "autumn", "dawn"];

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
  bakery: TABLETOP,
  cafe: TABLETOP,
  "cafe-terrace": CITY,
  teahouse: TABLETOP,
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
  "cable-car": ALPINE,
  "theme-park": CITY,
  entertainment: SKYLINE,
  aquarium: ["summer", "night", "dawn"],
  spa: ["winter", "dawn", "sunset", "autumn"],
  airport: COAST,
  train: HISTORIC,
  coach: NATURE,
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
