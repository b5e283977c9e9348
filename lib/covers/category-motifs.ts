import type { CoverMotif, NonEmptyList } from "@/lib/covers/motifs";

interface CategoryMotifs {
  variants: NonEmptyList<CoverMotif>;
  /** The first pattern that matches a place's id selects its motif instead of the variants. */
  idPatterns?: readonly (readonly [RegExp, CoverMotif])[];
  /** Replace a motif that a list would repeat. They suit every place; the default is `variants`. */
  substitutes?: NonEmptyList<CoverMotif>;
}

const FALLBACK_MOTIFS: CategoryMotifs = { variants: ["park", "lake", "mountain"] };
const CABLE_CAR_PATTERN = [/cable-car|gondola/, "cable-car"] as const;
const LIGHTHOUSE_PATTERN = [/lighthouse|breakwater/, "lighthouse"] as const;
const PAVILION_PATTERN = [/pavilion/, "hilltop"] as const;
const RAILWAY_PATTERN = [/\b(rail|train)\b/, "train"] as const;

const CATEGORY_MOTIFS = new Map(
  Object.entries<CategoryMotifs>({
    palace: { variants: ["palace"], substitutes: ["heritage", "gyeongpo"] },
    temple: { variants: ["temple", "pagoda"], substitutes: ["temple", "pagoda", "heritage"] },
    hanok: { variants: ["hanok"], substitutes: ["jars", "heritage"] },
    fortress: { variants: ["fortress"], substitutes: ["hilltop", "trail"] },
    heritage: {
      variants: ["heritage"],
      substitutes: ["heritage", "hanok", "relics"],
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
      variants: ["museum", "ceramics", "gallery", "relics", "paintings"],
      substitutes: ["gallery", "museum", "paintings", "sculpture"],
      idPatterns: [
        [/writing|wisdom|manhwa/, "library"],
        [/onggi|kimchi/, "jars"],
        [/jjajangmyeon/, "noodles"],
        [/aviation/, "airport"],
        [/maritime/, "harbor"],
        [/mountain|seoraksan/, "mountain"],
        [/museum-of-korea$|palace|prehistor|money|currency/, "relics"],
        [/science|observatory/, "science"],
        [/ceramic|craft|folk/, "ceramics"],
        [/haslla|leeum|mmca|moca/, "sculpture"],
        [/museum-of-art|art-museum/, "paintings"],
        [/\barte?\b|gallery/, "gallery"],
        [/memorial|prison|history/, "museum"],
      ],
    },
    market: {
      variants: ["market", "market-arcade"],
      substitutes: ["market", "market-arcade", "dumplings"],
      idPatterns: [[/\bfish\b/, "seafood"]],
    },
    food: {
      variants: ["food", "banchan", "restaurant"],
      substitutes: ["restaurant", "banchan", "jars", "food"],
      idPatterns: [
        [/mandu|kyoja|wandang|sinbalwon/, "dumplings"],
        [/\bfish\b|samchi|bokguk|mulgogi|hoetjip|mulhoe/, "fish"],
        [/temple|gongyang|plant|namul|sanchae/, "food"],
        [/noodle|guksu|myeon(ok)?\b|memil/, "noodles"],
        [/gukbap|tang\b|dubu|jjigae|ongsimi|dakhanmari/, "stew"],
        [/galbi|bulgogi|grill/, "grill"],
        [/crab|jogae|haenyeo/, "seafood"],
      ],
    },
    cafe: {
      variants: ["cafe", "cafe-terrace", "iced-drinks"],
      idPatterns: [
        [/\btea\b|dawon/, "teahouse"],
        [/bakery|bread|bagel/, "bakery"],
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
    beach: {
      variants: ["beach", "cove"],
      substitutes: ["beach", "cove", "island"],
      idPatterns: [[/surf/, "surf"]],
    },
    harbor: { variants: ["harbor", "lighthouse"], idPatterns: [LIGHTHOUSE_PATTERN] },
    island: { variants: ["island"], substitutes: ["cove", "lake"] },
    mountain: {
      variants: ["mountain", "trail"],
      idPatterns: [
        [/trail/, "trail"],
        [/peak/, "mountain"],
        [/forest/, "forest"],
      ],
    },
    waterfall: { variants: ["waterfall"], substitutes: ["trail"] },
    viewpoint: {
      variants: ["viewpoint", "lookout"],
      idPatterns: [
        [/bus-stop/, "coach"],
        [/wheel|\beye\b/, "theme-park"],
        PAVILION_PATTERN,
        CABLE_CAR_PATTERN,
        LIGHTHOUSE_PATTERN,
      ],
    },
    "theme-park": {
      variants: ["theme-park"],
      substitutes: ["tickets"],
      idPatterns: [[/cave/, "mountain"], [/luge/, "trail"], RAILWAY_PATTERN],
    },
    entertainment: {
      variants: ["entertainment"],
      substitutes: ["tickets"],
      idPatterns: [
        [/aquarium/, "aquarium"],
        [/whale/, "whale"],
        [/cruise/, "harbor"],
        [/dae-jang-geum/, "palace"],
        [/ballpark/, "tickets"],
        RAILWAY_PATTERN,
      ],
    },
    spa: { variants: ["spa"], substitutes: ["sauna"] },
    transport: {
      variants: ["train"],
      substitutes: ["luggage"],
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

export function getSubstituteMotifs(category: string): NonEmptyList<CoverMotif> {
  const { variants, substitutes } = CATEGORY_MOTIFS.get(category) ?? FALLBACK_MOTIFS;
  return substitutes ?? variants;
}
