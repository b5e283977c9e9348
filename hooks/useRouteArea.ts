import { useState } from "react";
import type { TransitRouteFilters } from "@/lib/api/transit";
import type { Region } from "@/lib/places/regions";
import { usePreferencesStore } from "@/stores/preferences";
import { useRiderPosition } from "./useRiderPosition";

export interface RouteArea {
  filters: Pick<TransitRouteFilters, "region" | "lat" | "lng">;
  region: Region;
  isNearby: boolean;
  isLocating: boolean;
  toggleNearby: () => void;
  selectRegion: (region: Region) => void;
}

/** Where to look for lines: around the rider's position when it is known, or else in a region. */
export function useRouteArea(): RouteArea {
  const preferredRegion = usePreferencesStore((state) => state.region);
  const [selectedRegion, selectRegion] = useState<Region | null>(null);
  const { position, isLocating, locateUser } = useRiderPosition(() => selectRegion(null));
  const region = selectedRegion ?? preferredRegion;
  const isNearby = position !== null && selectedRegion === null;
  return {
    filters: isNearby ? position : { region },
    region,
    isNearby,
    isLocating,
    toggleNearby: isNearby ? () => selectRegion(region) : locateUser,
    selectRegion,
  };
}
