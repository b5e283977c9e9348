import { getDistance } from "geolib";
import type { Region } from "@/lib/places/regions";
import type { Coordinates } from "@/lib/platform/location";
import { fitCamera } from "./camera";
import type { Camera, Size } from "./projection";
import type { MapPlace } from "./types";

// Outlying places, such as an airport or a distant island, would shrink the rest to one cluster.
const REGION_SIGHT_COUNT = 10;

export function compareByPopularity(first: MapPlace, second: MapPlace): number {
  const transportOrder =
    Number(first.category === "transport") - Number(second.category === "transport");
  return transportOrder || second.popularity - first.popularity;
}

export function getRegionCamera(places: MapPlace[], region: Region, size: Size): Camera {
  const regionPlaces = places.filter((place) => place.region === region);
  return fitCamera(regionPlaces.sort(compareByPopularity).slice(0, REGION_SIGHT_COUNT), size);
}

export function findNearestPlaces(
  places: MapPlace[],
  origin: Coordinates,
  count: number,
): MapPlace[] {
  return places
    .map((place) => ({ place, distanceMeters: getDistance(origin, place) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, count)
    .map(({ place }) => place);
}
