import { createElement, useImperativeHandle } from "react";
import { Pressable, View } from "react-native";
import type { MapAdapter, MapSurfaceProps } from "@/lib/platform/map";

interface FakeMap extends MapAdapter {
  /** Returns the latest props of the surface, whose callbacks simulate gestures. */
  getSurfaceProps(): MapSurfaceProps;
}

/** Renders each marker as a button. The camera arrives without animation. */
export function createFakeMap(): FakeMap {
  let surfaceProps: MapSurfaceProps | undefined;

  function Surface(props: MapSurfaceProps) {
    surfaceProps = props;
    useImperativeHandle(props.ref, () => ({
      moveCamera: (camera) => props.onCameraChange?.(camera),
    }));
    const buttons = props.markers.map(({ key, accessibilityLabel, onPress, content }) =>
      createElement(Pressable, { key, role: "button", accessibilityLabel, onPress }, content),
    );
    return createElement(View, null, buttons);
  }

  return {
    isAvailable: true,
    Surface,
    getSurfaceProps() {
      if (!surfaceProps)
        throw new Error("No map surface has rendered; MapFrame needs a layout event");
      return surfaceProps;
    },
  };
}
