import type { TFunction } from "i18next";
import type { Cluster } from "@/lib/map/clusters";
import { getMarkerFrame, layOutLabels } from "@/lib/map/marker-layout";
import type { Viewport } from "@/lib/map/projection";
import type { Coordinates } from "@/lib/platform/location";
import type { MapMarker } from "@/lib/platform/map";
import { DROPPED_PIN_TIP_Y, DroppedPin, PlacePin } from "./marker-views";

// The transparent corners of a labeled marker must not take the taps on a bare pin.
const Z_INDEXES = { labeled: 1, bare: 2, selected: 3, droppedPin: 4 };

interface PlaceMarkerOptions {
  viewport: Viewport;
  selectedId: string | undefined;
  t: TFunction;
  onPress: (cluster: Cluster) => void;
}

export function buildPlaceMarkers(
  clusters: Cluster[],
  { viewport, selectedId, t, onPress }: PlaceMarkerOptions,
): MapMarker[] {
  const leads = clusters.map(({ lead }) => lead);
  const labels = layOutLabels(leads, viewport);
  return clusters.map((cluster, index) => {
    const { id, name, category } = cluster.lead;
    const otherCount = cluster.places.length - 1;
    const isSelected = id === selectedId;
    const label = isSelected ? { text: name } : (labels[index] ?? null);
    return {
      key: [id, otherCount, label?.text, label?.isAbovePin, isSelected].join("/"),
      position: cluster.lead,
      accessibilityLabel: otherCount > 0 ? t("map.cluster", { name, count: otherCount }) : name,
      ...getMarkerFrame(label),
      zIndex: isSelected ? Z_INDEXES.selected : Z_INDEXES[label === null ? "bare" : "labeled"],
      content: (
        <PlacePin
          category={category}
          otherCount={otherCount}
          label={label}
          isSelected={isSelected}
        />
      ),
      onPress: () => onPress(cluster),
    };
  });
}

export function buildDroppedPinMarker(
  position: Coordinates,
  t: TFunction,
  onPress: () => void,
): MapMarker {
  return {
    key: "dropped-pin",
    position,
    accessibilityLabel: t("map.point.title"),
    size: getMarkerFrame(null).size,
    anchorY: DROPPED_PIN_TIP_Y,
    zIndex: Z_INDEXES.droppedPin,
    content: <DroppedPin />,
    onPress,
  };
}
