import { useMemo, useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { clampZoom, fitCamera, MAX_ZOOM } from "@/lib/map/camera";
import { buildClusterIndex, type Cluster, listClusters } from "@/lib/map/clusters";
import { isInViewport } from "@/lib/map/marker-layout";
import { findNearestPlaces, findRegionAt, getRegionCamera } from "@/lib/map/place-cameras";
import type { Size } from "@/lib/map/projection";
import type { MapPlace } from "@/lib/map/types";
import type { Category } from "@/lib/places/categories";
import type { Region } from "@/lib/places/regions";
import { useInitialRegion } from "./useInitialRegion";
import { type MapViewport, useMapViewport } from "./useMapViewport";

// When no place of the selected category is in view, the camera moves to this many nearest ones.
const REVEALED_PLACE_COUNT = 3;
// With the padding of fitCamera, this many points keep a pin below the filters.
const FILTER_CLEARANCE = 16;

interface PlacesMap extends MapViewport {
  clusters: Cluster[];
  hasPlaces: boolean;
  /** The region under the camera. */
  region: Region | null;
  category: Category | null;
  selectedPlace: MapPlace | undefined;
  selectRegion: (region: Region) => void;
  selectCategory: (category: Category | null) => void;
  selectPlace: (placeId: string | null) => void;
  /** Zooms in on `cluster`. Returns false when no zoom separates its places. */
  expandCluster: (cluster: Cluster) => boolean;
}

function filterByCategory(places: MapPlace[], category: Category | null): MapPlace[] {
  return category ? places.filter((place) => place.category === category) : places;
}

export function usePlacesMap(
  allPlaces: MapPlace[],
  size: Size,
  initialPlaceId?: string,
): PlacesMap {
  const initialRegion = useInitialRegion();
  const topClearance = useSafeAreaInsets().top + FILTER_CLEARANCE;
  const fitSize = { width: size.width, height: size.height - 2 * topClearance };
  const initialPlace = allPlaces.find((place) => place.id === initialPlaceId);
  const [category, setCategory] = useState<Category | null>(null);
  const [selectedId, selectPlace] = useState(initialPlace?.id ?? null);
  const { viewport, moveCamera, canvasProps } = useMapViewport(size, () =>
    initialPlace
      ? fitCamera([initialPlace], size)
      : getRegionCamera(allPlaces, initialRegion, fitSize),
  );
  const { camera } = viewport;
  const places = useMemo(() => filterByCategory(allPlaces, category), [allPlaces, category]);
  const index = useMemo(() => buildClusterIndex(places), [places]);
  const clusters = useMemo(
    () => listClusters(index, viewport, selectedId),
    [index, viewport, selectedId],
  );
  const region = useMemo(() => findRegionAt(allPlaces, camera), [allPlaces, camera]);

  function selectRegion(nextRegion: Region): void {
    selectPlace(null);
    moveCamera(getRegionCamera(allPlaces, nextRegion, fitSize));
  }

  function selectCategory(nextCategory: Category | null): void {
    setCategory(nextCategory);
    selectPlace(null);
    const matches = filterByCategory(allPlaces, nextCategory);
    if (matches.length > 0 && !matches.some((place) => isInViewport(place, viewport)))
      moveCamera(fitCamera(findNearestPlaces(matches, camera, REVEALED_PLACE_COUNT), fitSize));
  }

  function expandCluster(cluster: Cluster): boolean {
    if (Math.round(camera.zoom) >= MAX_ZOOM) return false;
    const target = fitCamera(cluster.places, fitSize, MAX_ZOOM);
    moveCamera({ ...target, zoom: clampZoom(Math.max(target.zoom, camera.zoom + 1)) });
    return listClusters(buildClusterIndex(cluster.places), { camera: target, size }).length > 1;
  }

  return {
    viewport,
    moveCamera,
    canvasProps,
    clusters,
    hasPlaces: places.length > 0,
    region,
    category,
    selectedPlace: places.find((place) => place.id === selectedId),
    selectRegion,
    selectCategory,
    selectPlace,
    expandCluster,
  };
}
