import { getCategoryMotifs } from "@/lib/covers/category-motifs";
import { LANDMARK_MOTIFS, REGION_MOTIFS } from "@/lib/covers/landmark-motifs";
import {
  type CoverMotif,
  isCoverMotif,
  MOTIF_PALETTES,
  type NonEmptyList,
} from "@/lib/covers/motifs";
import type { CoverPalette } from "@/lib/covers/palettes";

export type { CoverMotif, CoverPalette };

export interface CoverArt {
  motif: CoverMotif;
  palette: CoverPalette;
  isMirrored: boolean;
}

export interface CoverPlace {
  id: string;
  category: string;
}

interface CoverCollection {
  id: string;
  season?: string | null;
  /** A motif name or a place category. */
  motif: string;
}

const SEASON_PALETTES: readonly CoverPalette[] = ["spring", "summer", "autumn", "winter"];
const LETTERED_MOTIFS: readonly CoverMotif[] = ["market-arcade", "shopping-street"];
const FALLBACK_REGION_MOTIF: CoverMotif = "mountain";
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** FNV-1a, without the low byte, whose bits correlate between keys that share a suffix. */
function hashKey(key: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < key.length; index += 1) {
    hash = Math.imul(hash ^ key.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 8;
}

function selectByHash<Item>(items: NonEmptyList<Item>, key: string): Item {
  return items[hashKey(key) % items.length] ?? items[0];
}

export function createHashedCover(motif: CoverMotif, id: string): CoverArt {
  return {
    motif,
    palette: selectByHash<CoverPalette>(MOTIF_PALETTES[motif], `palette:${id}`),
    isMirrored: !LETTERED_MOTIFS.includes(motif) && selectByHash([false, true], `mirror:${id}`),
  };
}

function createLandmarkCover(motif: CoverMotif): CoverArt {
  return { motif, palette: MOTIF_PALETTES[motif][0], isMirrored: false };
}

function selectCategoryMotif(category: string, id: string): CoverMotif {
  return selectByHash(getCategoryMotifs(category, id), `motif:${id}`);
}

export function getPlaceCover({ id, category }: CoverPlace): CoverArt {
  const landmarkMotif = LANDMARK_MOTIFS.get(id);
  if (landmarkMotif) return createLandmarkCover(landmarkMotif);
  return createHashedCover(selectCategoryMotif(category, id), id);
}

export function getRegionCover(region: string): CoverArt {
  return createLandmarkCover(REGION_MOTIFS.get(region) ?? FALLBACK_REGION_MOTIF);
}

export function getCollectionCover({ id, season, motif }: CoverCollection): CoverArt {
  const cover = createHashedCover(isCoverMotif(motif) ? motif : selectCategoryMotif(motif, id), id);
  const seasonPalette = SEASON_PALETTES.find((palette) => palette === season);
  return { ...cover, palette: seasonPalette ?? cover.palette };
}
