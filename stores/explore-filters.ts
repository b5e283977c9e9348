import { create } from "zustand";
import type { PlaceFilters } from "@/lib/api/places";

export const useExploreFiltersStore = create<PlaceFilters>(() => ({}));

export function updateExploreFilters(changes: PlaceFilters): void {
  useExploreFiltersStore.setState(changes);
}

export function replaceExploreFilters(filters: PlaceFilters): void {
  useExploreFiltersStore.setState(filters, true);
}
