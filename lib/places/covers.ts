import type { CoverArt } from "@/lib/covers/cover-art";
import { getNextCover } from "@/lib/covers/list-covers";
import type { PlaceSummary } from "./types";

export interface CoveredPlace<Place> {
  place: Place;
  art: CoverArt;
}

/** Pairs each place with a cover that differs from its neighbors' covers. */
export function attachPlaceCovers<Place extends Pick<PlaceSummary, "id" | "category">>(
  places: Place[],
): CoveredPlace<Place>[] {
  const covers: CoverArt[] = [];
  return places.map((place) => {
    const art = getNextCover(place, covers);
    covers.push(art);
    return { place, art };
  });
}
