import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDroppedPin } from "@/hooks/useDroppedPin";
import { useMarkerReveal } from "@/hooks/useMarkerReveal";
import { usePlacesMap } from "@/hooks/usePlacesMap";
import { useSheet } from "@/hooks/useSheet";
import { useUserPosition } from "@/hooks/useUserPosition";
import { playHaptic } from "@/lib/haptics";
import { clampZoom, STREET_ZOOM } from "@/lib/map/camera";
import type { Cluster } from "@/lib/map/clusters";
import { getMarkerFrame } from "@/lib/map/marker-layout";
import type { Size } from "@/lib/map/projection";
import type { MapPlace } from "@/lib/map/types";
import { ClusterSheet } from "./cluster-sheet";
import { LocationDeniedSheet } from "./location-denied-sheet";
import { MapCanvas } from "./map-canvas";
import { MapControls } from "./map-controls";
import { MapFilters } from "./map-filters";
import { MapHint } from "./map-hint";
import { MapOverlay } from "./map-overlay";
import { buildDroppedPinMarker, buildPlaceMarkers } from "./place-markers";
import { PlacePreview } from "./place-preview";
import { PointSheet } from "./point-sheet";

// The map provider's logo and legal link must stay visible.
const ATTRIBUTION_HEIGHT = 36;

interface PlacesMapProps {
  places: MapPlace[];
  size: Size;
  initialPlaceId?: string;
}

export function PlacesMap({ places, size, initialPlaceId }: PlacesMapProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const map = usePlacesMap(places, size, initialPlaceId);
  const { viewport, selectedPlace, moveCamera, selectPlace } = map;
  const { camera } = viewport;
  const pin = useDroppedPin(map);
  const handleUncoveredLayout = useMarkerReveal(map, selectedPlace);
  const clusterSheet = useSheet();
  const deniedSheet = useSheet();
  const [clusterPlaces, setClusterPlaces] = useState<MapPlace[]>([]);
  const user = useUserPosition({
    onLocated: (position) => moveCamera({ ...position, zoom: STREET_ZOOM }),
    onDenied: deniedSheet.open,
  });

  function clearSelection(): void {
    selectPlace(null);
    pin.removePin();
  }

  function selectCluster(cluster: Cluster): void {
    playHaptic("selection");
    clearSelection();
    setClusterPlaces(cluster.places);
    if (cluster.places.length === 1) selectPlace(cluster.lead.id);
    else if (!map.expandCluster(cluster)) clusterSheet.open();
  }

  const markers = buildPlaceMarkers(map.clusters, {
    viewport,
    selectedId: selectedPlace?.id,
    t,
    onPress: selectCluster,
  });
  if (pin.position) markers.push(buildDroppedPinMarker(pin.position, t, pin.sheet.open));

  return (
    <>
      <MapCanvas
        markers={markers}
        userPosition={user.position}
        onPress={clearSelection}
        onLongPress={(position) => {
          selectPlace(null);
          pin.dropPin(position);
        }}
        {...map.canvasProps}
      />
      <MapOverlay
        className="absolute inset-0 px-3"
        style={{ paddingTop: insets.top + 8, paddingBottom: insets.bottom + ATTRIBUTION_HEIGHT }}
      >
        <MapFilters
          region={map.region}
          category={map.category}
          onSelectRegion={map.selectRegion}
          onSelectCategory={map.selectCategory}
        />
        <MapOverlay
          testID="map-uncovered-area"
          className="grow"
          style={
            selectedPlace && { minHeight: getMarkerFrame({ text: selectedPlace.name }).size.height }
          }
          onLayout={handleUncoveredLayout}
        />
        {selectedPlace ? (
          <PlacePreview placeId={selectedPlace.id} onClose={clearSelection} />
        ) : (
          <MapOverlay className="flex-row items-end justify-end gap-3">
            <MapHint hasPlaces={map.hasPlaces} />
            <MapControls
              isLocating={user.isLocating}
              onZoom={(zoomDelta) =>
                moveCamera({ ...camera, zoom: clampZoom(camera.zoom + zoomDelta) })
              }
              onLocate={user.locateUser}
              onIdentifyCenter={() => pin.dropPin(camera)}
            />
          </MapOverlay>
        )}
      </MapOverlay>
      <PointSheet position={pin.position} {...pin.sheet.props} />
      <ClusterSheet places={clusterPlaces} onSelect={selectPlace} {...clusterSheet.props} />
      <LocationDeniedSheet {...deniedSheet.props} />
    </>
  );
}
