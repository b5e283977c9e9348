import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDroppedPin } from "@/hooks/useDroppedPin";
import { usePlacesMap } from "@/hooks/usePlacesMap";
import { useSheet } from "@/hooks/useSheet";
import { useUserPosition } from "@/hooks/useUserPosition";
import { clampZoom, STREET_ZOOM } from "@/lib/map/camera";
import type { Cluster } from "@/lib/map/clusters";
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

interface PlacesMapProps {
  places: MapPlace[];
  size: Size;
  initialPlaceId?: string;
}

export function PlacesMap({ places, size, initialPlaceId }: PlacesMapProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const map = usePlacesMap(places, size, initialPlaceId);
  const { viewport, selectedId, moveCamera, selectPlace } = map;
  const { camera } = viewport;
  const pin = useDroppedPin(map);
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
    clearSelection();
    setClusterPlaces(cluster.places);
    if (cluster.places.length === 1) selectPlace(cluster.lead.id);
    else if (!map.expandCluster(cluster)) clusterSheet.open();
  }

  const markers = buildPlaceMarkers(map.clusters, {
    viewport,
    selectedId,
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
      <MapOverlay className="absolute left-16 right-3 mt-2" style={{ top: insets.top }}>
        <MapFilters
          region={map.region}
          category={map.category}
          onSelectRegion={map.selectRegion}
          onSelectCategory={map.selectCategory}
        />
      </MapOverlay>
      {/* The bottom margin leaves the map provider's logo and legal link visible. */}
      <MapOverlay
        className="absolute left-3 right-3 mb-9 flex-row items-end justify-end gap-3"
        style={{ bottom: insets.bottom }}
      >
        {selectedId ? (
          <PlacePreview placeId={selectedId} onClose={clearSelection} />
        ) : (
          <>
            <MapHint hasPlaces={map.hasPlaces} />
            <MapControls
              isLocating={user.isLocating}
              onZoom={(zoomDelta) =>
                moveCamera({ ...camera, zoom: clampZoom(camera.zoom + zoomDelta) })
              }
              onLocate={user.locateUser}
              onIdentifyCenter={() => pin.dropPin(camera)}
            />
          </>
        )}
      </MapOverlay>
      <PointSheet position={pin.position} {...pin.sheet.props} />
      <ClusterSheet places={clusterPlaces} onSelect={selectPlace} {...clusterSheet.props} />
      <LocationDeniedSheet {...deniedSheet.props} />
    </>
  );
}
