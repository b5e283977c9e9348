import { useMemo, useRef, useState } from "react";
import type { Camera, Size, Viewport } from "@/lib/map/projection";
import type { MapSurfaceHandle, MapSurfaceProps } from "@/lib/platform/map";

export interface MapViewport {
  viewport: Viewport;
  moveCamera: (camera: Camera) => void;
  /** Spread onto a `MapCanvas`. A canvas that mounts again resumes at the current camera. */
  canvasProps: Pick<MapSurfaceProps, "ref" | "size" | "initialCamera" | "onCameraChange">;
}

export function useMapViewport(size: Size, getInitialCamera: () => Camera): MapViewport {
  const surfaceRef = useRef<MapSurfaceHandle>(null);
  const [camera, setCamera] = useState(getInitialCamera);
  return {
    viewport: useMemo(() => ({ camera, size }), [camera, size]),
    moveCamera: (nextCamera) => surfaceRef.current?.moveCamera(nextCamera),
    canvasProps: { ref: surfaceRef, size, initialCamera: camera, onCameraChange: setCamera },
  };
}
