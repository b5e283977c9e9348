import { getCenter, getDistance } from "geolib";
import type { Region } from "@/lib/places/regions";
import type { Coordinates } from "@/lib/platform/location";
import { fitCamera, KOREA_CAMERA } from "./camera";
import type { Camera, Size } from "./projection";
import type { MapPlace } from "./types";

const TOP_SIGHT_COUNT = 12;
// Outlying sights, such as a distant island, would shrink the rest of a region to one cluster.
const CENTRAL_SIGHT_COUNT = 9;
const MAX_REGION_ZOOM = 13;
const MAX_REGION_DISTANCE_METERS = 20_000;

export function compareByPopularity(first: MapPlace, second: MapPlace): number {
  const transportOrder =
    Number(first.category === "transport") - Number(second.category === "transport");
  return transportOrder || second.popularity - first.popularity;
}

export function getRegionCamera(places: MapPlace[], region: Region, size: Size): Camera {
  const regionPlaces = places.filter((place) => place.region === region);
  const topSights = regionPlaces.sort(compareByPopularity).slice(0, TOP_SIGHT_COUNT);
  const center = getCenter(topSights);
  if (!center) return KOREA_CAMERA;
  const origin = { lat: center.latitude, lng: center.longitude };
  return fitCamera(
    findNearestPlaces(topSights, origin, CENTRAL_SIGHT_COUNT),
    size,
    MAX_REGION_ZOOM,
  );
}

/** Returns the region of the nearest place, or null when every place is far away. */
export function findRegionAt(places: MapPlace[], position: Coordinates): Region | null {
  const [nearest] = findNearestPlaces(places, position, 1);
  const isNearby = nearest && getDistance(position, nearest) <= MAX_REGION_DISTANCE_METERS;
  return isNearby ? nearest.region : null;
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
