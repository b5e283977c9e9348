import type { CoverMotif, NonEmptyList } from "@/lib/covers/motifs";

interface CategoryMotifs {
  variants: NonEmptyList<CoverMotif>;
  /** The first pattern that matches a place's id selects its motif instead of the variants. */
  idPatterns?: readonly (readonly [RegExp, CoverMotif])[];
}

const FALLBACK_MOTIFS: CategoryMotifs = { variants: ["park", "lake", "mountain"] };
const CABLE_CAR_PATTERN = [/cable-car|gondola/, "cable-car"] as const;
const LIGHTHOUSE_PATTERN = [/lighthouse|breakwater/, "lighthouse"] as const;
const PAVILION_PATTERN = [/pavilion/, "hilltop"] as const;
const RAILWAY_PATTERN = [/\b(rail|train)\b/, "train"] as const;

const CATEGORY_MOTIFS = new Map(
  Object.entries<CategoryMotifs>({
    palace: { variants: ["palace"] },
    temple: { variants: ["temple", "pagoda"] },
    hanok: { variants: ["hanok"] },
    fortress: { variants: ["fortress"] },
    heritage: {
      variants: ["heritage"],
      idPatterns: [
        [/church|cathedral/, "church"],
        [/tomb|[lnr]eung$/, "tomb"],
        [/pagoda/, "pagoda"],
        [/cemetery|dolmen|dmz/, "forest"],
        [/hall|club|school/, "museum"],
        [/bridge/, "waterside"],
        [/petroglyph/, "mountain"],
        LIGHTHOUSE_PATTERN,
        PAVILION_PATTERN,
      ],
    },
    museum: {
      variants: ["museum", "ceramics", "gallery"],
      idPatterns: [
        [/science|observatory/, "science"],
        [/ceramic|craft|folk|onggi/, "ceramics"],
        [/\barte?\b|gallery|mmca|moca|manhwa/, "gallery"],
        [/memorial|prison|history|maritime|money|currency/, "museum"],
      ],
    },
    market: { variants: ["market", "market-arcade"], idPatterns: [[/\bfish\b/, "seafood"]] },
    food: {
      variants: ["food", "stew"],
      idPatterns: [
        [/temple|gongyang|plant|namul|sanchae/, "food"],
        [/noodle|guksu|myeon(ok)?\b|memil/, "noodles"],
        [/gukbap|tang\b|dubu|jjigae|ongsimi/, "stew"],
        [/galbi|bulgogi|grill/, "grill"],
        [/crab|hoetjip|mulhoe|jogae|haenyeo/, "seafood"],
      ],
    },
    cafe: {
      variants: ["cafe", "cafe-terrace"],
      idPatterns: [
        [/\btea\b|dawon/, "teahouse"],
        [/bakery|bread/, "bakery"],
      ],
    },
    shopping: {
      variants: ["shopping", "shopping-street"],
      idPatterns: [
        [/mall/, "shopping"],
        [/street/, "shopping-street"],
      ],
    },
    neighborhood: {
      variants: ["neighborhood", "shopping-street"],
      idPatterns: [
        [/mural|culture-village/, "gamcheon"],
        [/chinatown/, "chinatown"],
        [/hot-spring/, "spa"],
        [/stone-wall/, "heritage"],
        [/village/, "neighborhood"],
        [/cafe|coffee/, "cafe-terrace"],
      ],
    },
    park: {
      variants: ["park", "picnic", "forest"],
      idPatterns: [
        [/national-park/, "mountain"],
        [/forest|pine|cemetery/, "forest"],
        [/lake/, "lake"],
        [/coast/, "cove"],
      ],
    },
    garden: { variants: ["garden", "flower-field"], idPatterns: [[/forest/, "forest"]] },
    waterside: {
      variants: ["waterside", "lake"],
      idPatterns: [
        [/lake/, "lake"],
        [/valley|spring|stream|cheon$/, "waterside"],
        [/hangang-park/, "picnic"],
      ],
    },
    beach: { variants: ["beach", "cove"], idPatterns: [[/surf/, "surf"]] },
    harbor: { variants: ["harbor", "lighthouse"], idPatterns: [LIGHTHOUSE_PATTERN] },
    island: { variants: ["island"] },
    mountain: {
      variants: ["mountain", "trail"],
      idPatterns: [
        [/trail/, "trail"],
        [/peak/, "mountain"],
        [/forest/, "forest"],
      ],
    },
    waterfall: { variants: ["waterfall"] },
    viewpoint: {
      variants: ["viewpoint"],
      idPatterns: [
        [/wheel|\beye\b/, "theme-park"],
        PAVILION_PATTERN,
        CABLE_CAR_PATTERN,
        LIGHTHOUSE_PATTERN,
      ],
    },
    "theme-park": {
      variants: ["theme-park"],
      idPatterns: [[/cave/, "mountain"], [/luge/, "trail"], RAILWAY_PATTERN],
    },
    entertainment: {
      variants: ["entertainment"],
      idPatterns: [
        [/aquarium/, "aquarium"],
        [/whale/, "whale"],
        [/cruise/, "harbor"],
        RAILWAY_PATTERN,
      ],
    },
    spa: { variants: ["spa"] },
    transport: {
      variants: ["train"],
      idPatterns: [
        [/airport/, "airport"],
        [/\bbus\b|terminal/, "coach"],
      ],
    },
  }),
);

export function getCategoryMotifs(category: string, id: string): NonEmptyList<CoverMotif> {
  const { variants, idPatterns } = CATEGORY_MOTIFS.get(category) ?? FALLBACK_MOTIFS;
  const match = idPatterns?.find(([pattern]) => pattern.test(id));
  return match ? [match[1]] : variants;
}
