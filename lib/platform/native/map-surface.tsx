import { Fragment, useImperativeHandle, useRef } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView, { type LatLng, type MapPressEvent, Polyline } from "react-native-maps";
import type { MapMarker, MapSurfaceProps } from "@/lib/platform/map";
import { NativeMarker } from "./map-marker";
import { convertToCamera, convertToLatLng, convertToRegion } from "./map-region";

const CAMERA_ANIMATION_MS = 350;

/**
 * On Android, the library overwrites the child at an inserted marker's index, which then cannot
 * be removed. Remounting all markers together makes every insertion an append.
 */
function getMarkerGroupKey(markers: MapMarker[]): string | undefined {
  if (Platform.OS !== "android") return undefined;
  // React Native mounts children in zIndex order.
  return markers.map(({ key, zIndex }) => `${key}/${zIndex}`).join();
}

export function NativeMapSurface({
  ref,
  size,
  initialCamera,
  colorScheme,
  markers,
  line,
  userPosition,
  onCameraChange,
  onPress,
  onLongPress,
}: MapSurfaceProps) {
  const mapRef = useRef<MapView>(null);
  useImperativeHandle(ref, () => ({
    moveCamera: (camera) =>
      mapRef.current?.animateToRegion(convertToRegion({ camera, size }), CAMERA_ANIMATION_MS),
  }));

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action !== "marker-press") onPress?.();
  }

  function handleLongPress({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void {
    onLongPress?.({ lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude });
  }

  return (
    <MapView
      // Android reads userInterfaceStyle only when it creates the view.
      key={colorScheme}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={convertToRegion({ camera: initialCamera, size })}
      userInterfaceStyle={colorScheme}
      // Clustering and label placement assume a flat map with north at the top.
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsMyLocationButton={false}
      showsUserLocation={Boolean(userPosition)}
      onRegionChangeComplete={(region) => onCameraChange?.(convertToCamera(region, size.width))}
      onPress={handlePress}
      onLongPress={handleLongPress}
      // Google's own labels are in the device's language, so a tap on one is translated too.
      onPoiClick={handleLongPress}
    >
      {line && (
        <Polyline
          coordinates={line.points.map(convertToLatLng)}
          strokeColor={line.color}
          strokeWidth={line.width}
          lineJoin="round"
        />
      )}
      <Fragment key={getMarkerGroupKey(markers)}>
        {markers.map((marker) => (
          <NativeMarker key={marker.key} marker={marker} />
        ))}
      </Fragment>
    </MapView>
  );
}
