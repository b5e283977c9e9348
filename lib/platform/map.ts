import type { ComponentType, ReactNode, Ref } from "react";
import type { ColorScheme } from "@/lib/color-theme/tokens";
import type { Camera, Size } from "@/lib/map/projection";
import type { Coordinates } from "./location";

export interface MapMarker {
  /** Must change whenever `content` would look different: Android draws a marker only once. */
  key: string;
  position: Coordinates;
  accessibilityLabel: string;
  size: Size;
  /** The distance in points from the marker's top edge to `position`. */
  anchorY: number;
  zIndex: number;
  content: ReactNode;
  onPress?: () => void;
}

export interface MapLine {
  points: Coordinates[];
  color: string;
  width: number;
}

export interface MapSurfaceHandle {
  moveCamera(camera: Camera): void;
}

export interface MapSurfaceProps {
  ref?: Ref<MapSurfaceHandle>;
  size: Size;
  initialCamera: Camera;
  colorScheme: ColorScheme;
  markers: MapMarker[];
  line?: MapLine;
  /** Shows the device's position. Pass it only while the location permission is granted. */
  userPosition?: Coordinates | null;
  /** Called when the camera comes to rest. */
  onCameraChange?: (camera: Camera) => void;
  onPress?: () => void;
  onLongPress?: (point: Coordinates) => void;
}

export interface MapAdapter {
  /** False in an Android build without a Google Maps key, where mounting `Surface` crashes. */
  isAvailable: boolean;
  Surface: ComponentType<MapSurfaceProps>;
}
