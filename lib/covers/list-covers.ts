import { getSubstituteMotifs } from "@/lib/covers/category-motifs";
import {
  type CoverArt,
  type CoverPlace,
  createHashedCover,
  getPlaceCover,
} from "@/lib/covers/cover-art";
import { LANDMARK_MOTIFS } from "@/lib/covers/landmark-motifs";
import { MOTIF_PALETTES } from "@/lib/covers/motifs";
import { type CoverPalette, PALETTE_HUES } from "@/lib/covers/palettes";

// The number of earlier rows that are on screen together with a row.
const VISIBLE_ROW_COUNT = 4;
const NEIGHBOR_ROW_COUNT = 2;

/** Replaces a motif that a neighbor has with the substitute that was shown longest ago. */
function selectDistinctMotif(place: CoverPlace, earlierCovers: CoverArt[]): CoverArt {
  const cover = getPlaceCover(place);
  const motifs = earlierCovers.map(({ motif }) => motif);
  const isRepeated = motifs.slice(-NEIGHBOR_ROW_COUNT).includes(cover.motif);
  if (!isRepeated || LANDMARK_MOTIFS.has(place.id)) return cover;
  const motif = getSubstituteMotifs(place.category).reduce(
    (oldest, candidate) =>
      motifs.lastIndexOf(candidate) < motifs.lastIndexOf(oldest) ? candidate : oldest,
    cover.motif,
  );
  return createHashedCover(motif, place.id);
}

/** Avoids the hue of the previous cover and, where possible, of every cover with the same motif. */
function selectDistinctPalette(cover: CoverArt, earlierCovers: CoverArt[]): CoverPalette {
  const palettes = [cover.palette, ...MOTIF_PALETTES[cover.motif]];
  const findUnusedPalette = (covers: CoverArt[]): CoverPalette | undefined =>
    palettes.find((palette) =>
      covers.every((other) => PALETTE_HUES[other.palette] !== PALETTE_HUES[palette]),
    );
  const previousCovers = earlierCovers.slice(-1);
  const sameMotifCovers = earlierCovers.filter(({ motif }) => motif === cover.motif);
  return (
    findUnusedPalette([...previousCovers, ...sameMotifCovers]) ??
    findUnusedPalette(previousCovers) ??
    cover.palette
  );
}

/** Returns the cover of the row after `earlierCovers`, so appending a page never changes a visible row. */
export function getNextCover(place: CoverPlace, earlierCovers: CoverArt[]): CoverArt {
  const visibleCovers = earlierCovers.slice(-VISIBLE_ROW_COUNT);
  const cover = selectDistinctMotif(place, visibleCovers);
  return { ...cover, palette: selectDistinctPalette(cover, visibleCovers) };
}

/** Recolors each item whose cover has the hue of the cover before it. */
export function separateHues<Item extends { art: CoverArt }>(items: Item[]): Item[] {
  const covers: CoverArt[] = [];
  return items.map((item) => {
    const art = { ...item.art, palette: selectDistinctPalette(item.art, covers.slice(-1)) };
    covers.push(art);
    return { ...item, art };
  });
}
