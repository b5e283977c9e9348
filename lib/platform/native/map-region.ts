import type { LatLng, Region } from "react-native-maps";
import {
  type Camera,
  getWorldSize,
  projectToWorld,
  TILE_SIZE,
  unprojectFromScreen,
  unprojectFromWorld,
  type Viewport,
} from "@/lib/map/projection";
import type { Coordinates } from "@/lib/platform/location";

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

/** Apple Maps has no zoom level, so both platforms are driven by regions. */
export function convertToRegion(viewport: Viewport): Region {
  const { camera, size } = viewport;
  const north = unprojectFromScreen({ x: 0, y: 0 }, viewport).lat;
  const south = unprojectFromScreen({ x: 0, y: size.height }, viewport).lat;
  return {
    latitude: (north + south) / 2,
    longitude: camera.lng,
    latitudeDelta: north - south,
    longitudeDelta: (360 * size.width) / getWorldSize(camera.zoom),
  };
}

export function convertToCamera(region: Region, width: number): Camera {
  const { latitude, longitude: lng, latitudeDelta, longitudeDelta } = region;
  const north = projectToWorld({ lat: latitude + latitudeDelta / 2, lng });
  const south = projectToWorld({ lat: latitude - latitudeDelta / 2, lng });
  // Android reports a negative span while the antimeridian is in view.
  const lngSpan = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return {
    ...unprojectFromWorld({ x: north.x, y: (north.y + south.y) / 2 }),
    zoom: Math.log2((360 * width) / (TILE_SIZE * lngSpan)),
  };
}
