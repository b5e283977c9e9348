import type { CoverMotif, NonEmptyList } from "@/lib/covers/motifs";

interface CategoryMotifs {
  variants: NonEmptyList<CoverMotif>;
  /** The first pattern that matches a place's id selects its motif instead of the variants. */
  idPatterns?: readonly (readonly [RegExp, CoverMotif])[];
}

const FALLBACK_MOTIFS: CategoryMotifs = { variants: ["park", "lake", "mountain"] };
const CABLE_CAR_PATTERN = [/cable-?car/, "cable-car"] as const;
const LIGHTHOUSE_PATTERN = [/lighthouse/, "lighthouse"] as const;
const PAVILION_PATTERN = [/pavilion|jeong$/, "hilltop"] as const;
const AQUARIUM_PATTERN = [/aquarium|aqua-planet|sea-life/, "aquarium"] as const;

const CATEGORY_MOTIFS = new Map<string, CategoryMotifs>([
  ["palace", { variants: ["palace"] }],
  ["temple", { variants: ["temple", "pagoda"] }],
  ["hanok", { variants: ["hanok"] }],
  ["fortress", { variants: ["fortress"] }],
  ["heritage", { variants: ["heritage"], idPatterns: [[/church|cathedral/, "church"], [/tomb|[nr]eung$/, "tomb"], [/\bhouse/, "hanok"], LIGHTHOUSE_PATTERN, PAVILION_PATTERN] }],
  ["museum", { variants: ["museum", "ceramics", "gallery"], idPatterns: [[/science|observatory|space/, "science"], [/\barts?\b|gallery|mmca/, "gallery"], [/ceramic|craft|folk/, "ceramics"], [/memorial/, "museum"]] }],
  ["market", { variants: ["market", "market-arcade"] }],
  ["food", { variants: ["food", "stew", "noodles"], idPatterns: [[/noodle|guksu|myeon\b|myeonok/, "noodles"], [/soup|gukbap|tang\b|dubu|jjigae/, "stew"]] }],
  ["cafe", { variants: ["cafe", "cafe-terrace"], idPatterns: [[/\btea|dawon/, "teahouse"]] }],
  ["shopping", { variants: ["shopping", "shopping-street"] }],
  ["neighborhood", { variants: ["neighborhood", "shopping-street"], idPatterns: [[/mural|culture-village/, "gamcheon"], [/village/, "neighborhood"], [/cafe|coffee/, "cafe-terrace"]] }],
  ["park", { variants: ["park", "picnic", "forest"], idPatterns: [[/forest|pine/, "forest"], [/lake/, "lake"], [/hangang/, "picnic"]] }],
  ["garden", { variants: ["garden", "flower-field"] }],
  ["waterside", { variants: ["waterside", "lake"], idPatterns: [[/lake|reservoir/, "lake"], [/stream|cheon$/, "waterside"]] }],
  ["beach", { variants: ["beach", "cove"], idPatterns: [[/surf/, "surf"]] }],
  ["harbor", { variants: ["harbor", "lighthouse"], idPatterns: [LIGHTHOUSE_PATTERN] }],
  ["island", { variants: ["island"] }],
  ["mountain", { variants: ["mountain", "trail"], idPatterns: [CABLE_CAR_PATTERN] }],
  ["waterfall", { variants: ["waterfall"] }],
  ["viewpoint", { variants: ["viewpoint"], idPatterns: [PAVILION_PATTERN, CABLE_CAR_PATTERN, LIGHTHOUSE_PATTERN] }],
  ["theme-park", { variants: ["theme-park"], idPatterns: [CABLE_CAR_PATTERN, AQUARIUM_PATTERN, [/folk-village/, "hanok"]] }],
  ["entertainment", { variants: ["entertainment"], idPatterns: [CABLE_CAR_PATTERN, AQUARIUM_PATTERN] }],
  ["spa", { variants: ["spa"] }],
  ["transport", { variants: ["train"], idPatterns: [[/airport/, "airport"], [/ferry|\bport\b/, "harbor"], [/\bbus\b|terminal/, "coach"]] }],
]);

export function getCategoryMotifs(category: string, id: string): NonEmptyList<CoverMotif> {
  const { variants, idPatterns } = CATEGORY_MOTIFS.get(category) ?? FALLBACK_MOTIFS;
  const match = idPatterns?.find(([pattern]) => pattern.test(id));
  return match ? [match[1]] : variants;
}
