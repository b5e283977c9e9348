import { type CoverArt, getPlaceCover, separateNeighborCovers } from "@/lib/covers/cover-art";
import type { PlaceSummary } from "./types";

export interface CoveredPlace<Place> {
  place: Place;
  art: CoverArt;
}

/** Pairs each place with a cover that differs from its neighbors' covers. */
export function attachPlaceCovers<Place extends Pick<PlaceSummary, "id" | "category">>(
  places: Place[],
): CoveredPlace<Place>[] {
  const covers = separateNeighborCovers(places.map(getPlaceCover));
  return places.map((place, index) => ({ place, art: covers[index] ?? getPlaceCover(place) }));
}
