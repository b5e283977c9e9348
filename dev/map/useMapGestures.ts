import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import type { View } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { IS_BROWSER } from "@/dev/environment";
import { clampZoom } from "@/lib/map/camera";
import {
  type Camera,
  type Point,
  projectToScreen,
  unprojectFromScreen,
  type Viewport,
} from "@/lib/map/projection";
import type { MapSurfaceProps } from "@/lib/platform/map";

const WHEEL_DELTA_PER_ZOOM_LEVEL = 240;

function panCamera(viewport: Viewport, offset: Point): Camera {
  const { camera, size } = viewport;
  const center = { x: size.width / 2 - offset.x, y: size.height / 2 - offset.y };
  return { ...camera, ...unprojectFromScreen(center, viewport) };
}

/** Keeps the position under `focus` where it is on the screen. */
function zoomCamera({ camera, size }: Viewport, zoomDelta: number, focus: Point): Camera {
  const zoomed = { camera: { ...camera, zoom: clampZoom(camera.zoom + zoomDelta) }, size };
  const { x, y } = projectToScreen(unprojectFromScreen(focus, { camera, size }), zoomed);
  return panCamera(zoomed, { x: focus.x - x, y: focus.y - y });
}

export function useMapGestures({
  ref,
  size,
  initialCamera,
  onCameraChange,
  onLongPress,
}: MapSurfaceProps) {
  const [camera, setCamera] = useState(initialCamera);
  // Several gesture events can arrive between two renders.
  const cameraRef = useRef(camera);
  // A browser also sends a click at the end of a drag or a long press.
  const hasGesturedRef = useRef(false);
  const viewRef = useRef<View>(null);
  const getViewport = (): Viewport => ({ camera: cameraRef.current, size });

  function updateCamera(nextCamera: Camera): void {
    cameraRef.current = nextCamera;
    setCamera(nextCamera);
  }

  function moveCamera(nextCamera: Camera): void {
    updateCamera(nextCamera);
    onCameraChange?.(nextCamera);
  }

  useImperativeHandle(ref, () => ({ moveCamera }));

  const handleWheel = useEffectEvent((event: WheelEvent, element: HTMLElement) => {
    // A map that is only part of a page leaves the wheel to the page, unless Ctrl is held.
    if (size.height < window.innerHeight * 0.75 && !event.ctrlKey) return;
    event.preventDefault();
    const { left, top } = element.getBoundingClientRect();
    const focus = { x: event.clientX - left, y: event.clientY - top };
    moveCamera(zoomCamera(getViewport(), -event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL, focus));
  });

  useEffect(() => {
    const element: unknown = viewRef.current;
    if (!IS_BROWSER || !(element instanceof HTMLElement)) return;
    const listener = (event: WheelEvent): void => handleWheel(event, element);
    element.addEventListener("wheel", listener, { passive: false });
    return () => element.removeEventListener("wheel", listener);
  }, []);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onBegin(() => {
      hasGesturedRef.current = false;
    })
    .onChange(({ changeX, changeY }) => {
      hasGesturedRef.current = true;
      updateCamera(panCamera(getViewport(), { x: changeX, y: changeY }));
    })
    .onEnd(() => moveCamera(cameraRef.current));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      updateCamera(zoomCamera(getViewport(), Math.log2(scaleChange), { x: focalX, y: focalY })),
    )
    .onEnd(() => moveCamera(cameraRef.current));
  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .onStart((point) => {
      hasGesturedRef.current = true;
      onLongPress?.(unprojectFromScreen(point, getViewport()));
    });

  function handleTap(onTap: (() => void) | undefined): void {
    if (!hasGesturedRef.current) onTap?.();
    hasGesturedRef.current = false;
  }

  const gesture = Gesture.Race(Gesture.Simultaneous(pan, pinch), longPress);
  return { camera, gesture, viewRef, handleTap };
}
