import { useEffect, useEffectEvent, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import { panIntoArea } from "@/lib/map/camera";
import { getMarkerBox } from "@/lib/map/marker-layout";
import type { Box } from "@/lib/map/projection";
import type { MapPlace } from "@/lib/map/types";
import type { MapViewport } from "./useMapViewport";

/** Pans the marker of `place` into the map's uncovered area. Returns that area's `onLayout`. */
export function useMarkerReveal(
  { viewport, moveCamera }: MapViewport,
  place: MapPlace | undefined,
): (event: LayoutChangeEvent) => void {
  const [uncoveredArea, setUncoveredArea] = useState<Box | null>(null);
  const placeId = place?.id;

  const revealMarker = useEffectEvent((area: Box) => {
    if (!place) return;
    const camera = panIntoArea(getMarkerBox(place, { text: place.name }, viewport), area, viewport);
    if (camera) moveCamera(camera);
  });

  useEffect(() => {
    if (placeId && uncoveredArea) revealMarker(uncoveredArea);
  }, [placeId, uncoveredArea]);

  return ({ nativeEvent: { layout } }) => {
    // A hidden screen reports an empty layout.
    if (layout.width > 0) setUncoveredArea(layout);
  };
}
