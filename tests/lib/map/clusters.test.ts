import fc from "fast-check";
import { MARKET, PALACE } from "@/dev/api/fixtures/places";
import { MAX_ZOOM, MIN_ZOOM } from "@/lib/map/camera";
import { buildClusterIndex, listClusters, MAX_MARKER_COUNT } from "@/lib/map/clusters";
import { getPinBox, hasOverlap, isInViewport } from "@/lib/map/marker-layout";

const SIZE = { width: 390, height: 844 };
const PLACES = [
  { ...MARKET, popularity: 60 },
  { ...PALACE, popularity: 100 },
];
const SEEDED = { seed: 7, numRuns: 40 };

function buildViewport(zoom) {
  return { camera: { lat: 37.57, lng: 126.99, zoom }, size: SIZE };
}

const offsetDegrees = fc
  .noBias(fc.integer({ min: -1500, max: 1500 }))
  .map((value) => value / 10_000);
const crowdedPlaces = fc
  .array(fc.tuple(offsetDegrees, offsetDegrees), { minLength: 300, maxLength: 400 })
  .map((offsets) =>
    offsets.map(([lat, lng], index) => ({
      ...PALACE,
      id: `place-${index}`,
      popularity: index % 100,
      lat: 37.57 + lat,
      lng: 126.99 + lng,
    })),
  );
const viewports = fc
  .integer({ min: MIN_ZOOM * 4, max: MAX_ZOOM * 4 })
  .map((value) => buildViewport(value / 4));

function checkCrowdedMaps(check) {
  const property = fc.property(crowdedPlaces, viewports, (places, viewport) => {
    check({ places, viewport, clusters: listClusters(buildClusterIndex(places), viewport) });
  });
  fc.assert(property, SEEDED);
}

test("a cluster stands on its most popular place", () => {
  const clusters = listClusters(buildClusterIndex(PLACES), buildViewport(9));

  expect(clusters.map(({ lead }) => lead.id)).toEqual([PALACE.id]);
});

test("the selected place leads its cluster", () => {
  const [cluster] = listClusters(buildClusterIndex(PLACES), buildViewport(9), MARKET.id);

  expect(cluster.lead.id).toBe(MARKET.id);
});

test("zooming in separates a cluster", () => {
  expect(listClusters(buildClusterIndex(PLACES), buildViewport(13))).toHaveLength(2);
});

test("the marker count never exceeds the cap", () => {
  checkCrowdedMaps(({ clusters }) => expect(clusters.length).toBeLessThanOrEqual(MAX_MARKER_COUNT));
});

test("no place is dropped while all are in view", () => {
  const property = fc.property(crowdedPlaces, (places) => {
    const viewport = { ...buildViewport(12), size: { width: 1200, height: 1200 } };
    const clusters = listClusters(buildClusterIndex(places), viewport);

    expect(places.every((place) => isInViewport(place, viewport))).toBe(true);
    expect(clusters.flatMap((cluster) => cluster.places)).toHaveLength(places.length);
  });
  fc.assert(property, SEEDED);
});

test("no two pins overlap", () => {
  checkCrowdedMaps(({ clusters, viewport }) => {
    const pins = clusters.map(({ lead }) => getPinBox(lead, viewport));

    expect(
      pins.filter((pin) => pins.some((other) => other !== pin && hasOverlap(pin, other))),
    ).toEqual([]);
  });
});
