import Supercluster from "supercluster";
import { MAX_ZOOM } from "./camera";
import { getLabelBox, getPinBox, hasOverlap, PIN_SIZE } from "./marker-layout";
import { compareByPopularity } from "./place-cameras";
import { getWorldSize, TILE_SIZE, unprojectFromScreen, type Viewport } from "./projection";
import type { MapPlace } from "./types";

// Android draws each custom marker into its own bitmap, and drops frames beyond a few dozen.
export const MAX_MARKER_COUNT = 36;
const CLUSTER_RADIUS = 40;
// This many leading markers also absorb the pins under their label, so that they keep it.
const RESERVED_LABEL_COUNT = 4;

export type ClusterIndex = Supercluster<MapPlace>;

/** One marker. It stands on `lead`, the selected or else the most popular of its `places`. */
export interface Cluster {
  lead: MapPlace;
  places: MapPlace[];
}

export function buildClusterIndex(places: MapPlace[]): ClusterIndex {
  const options = { radius: CLUSTER_RADIUS, extent: TILE_SIZE, maxZoom: MAX_ZOOM - 1 };
  return new Supercluster<MapPlace>(options).load(
    places.map((place) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [place.lng, place.lat] },
      properties: place,
    })),
  );
}

function getPaddedBounds(viewport: Viewport): [number, number, number, number] {
  const { camera, size } = viewport;
  const lngSpan = ((size.width / 2 + PIN_SIZE) / getWorldSize(camera.zoom)) * 360;
  const north = unprojectFromScreen({ x: 0, y: -PIN_SIZE }, viewport).lat;
  const south = unprojectFromScreen({ x: 0, y: size.height + PIN_SIZE }, viewport).lat;
  return [camera.lng - lngSpan, south, camera.lng + lngSpan, north];
}

/** Clusters more coarsely until the cap holds, so that no place is dropped. */
function groupPlaces(index: ClusterIndex, viewport: Viewport, zoom: number): MapPlace[][] {
  const features = index.getClusters(getPaddedBounds(viewport), zoom);
  if (features.length > MAX_MARKER_COUNT) return groupPlaces(index, viewport, zoom - 1);
  return features.map(({ properties }) =>
    "cluster_id" in properties
      ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties)
      : [properties],
  );
}

/** A marker stands on its lead and not on its centroid, so two of them can still collide. */
function mergeOverlaps(clusters: Cluster[], viewport: Viewport): Cluster[] {
  const merged: Cluster[] = [];
  for (const cluster of clusters) {
    const pin = getPinBox(cluster.lead, viewport);
    const target = merged.find(({ lead }, index) => {
      const coversLabel =
        index < RESERVED_LABEL_COUNT &&
        hasOverlap(getLabelBox(lead, { text: lead.name }, viewport), pin);
      return coversLabel || hasOverlap(getPinBox(lead, viewport), pin);
    });
    if (target) target.places.push(...cluster.places);
    else merged.push(cluster);
  }
  return merged;
}

/** Returns the clusters in `viewport`: that of `selectedId` first, then by popularity. */
export function listClusters(
  index: ClusterIndex,
  viewport: Viewport,
  selectedId: string | null = null,
): Cluster[] {
  const compareByPriority = (first: MapPlace, second: MapPlace): number =>
    Number(second.id === selectedId) - Number(first.id === selectedId) ||
    compareByPopularity(first, second);
  const clusters = groupPlaces(index, viewport, Math.round(viewport.camera.zoom))
    .map((places) => ({
      lead: places.reduce((lead, place) => (compareByPriority(place, lead) < 0 ? place : lead)),
      places,
    }))
    .sort((first, second) => compareByPriority(first.lead, second.lead));
  return mergeOverlaps(clusters, viewport);
}
