import { type CoverArt, type CoverPalette, getCollectionCover } from "@/lib/covers/cover-art";
import { COVER_PALETTES } from "@/lib/covers/palettes";
import type { Theme } from "./types";

function isCoverPalette(name: string | null): name is CoverPalette {
  return name !== null && Object.hasOwn(COVER_PALETTES, name);
}

/** A palette that this release does not know leaves the season's palette in place. */
export function getThemeCover(theme: Theme): CoverArt {
  const cover = getCollectionCover(theme);
  return isCoverPalette(theme.palette) ? { ...cover, palette: theme.palette } : cover;
}
