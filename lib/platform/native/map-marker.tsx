import { useEffect, useState } from "react";
import { View } from "react-native";
import { Marker } from "react-native-maps";
import type { MapMarker } from "@/lib/platform/map";
import { convertToLatLng } from "./map-region";

// Text and SVG content paints a few frames after its layout.
export const PAINT_DELAY_MS = 250;

interface NativeMarkerProps {
  marker: MapMarker;
}

export function NativeMarker({ marker }: NativeMarkerProps) {
  const { size, anchorY } = marker;
  const [hasLayout, setHasLayout] = useState(false);
  // While a marker is tracked, Android draws it into a new bitmap on every frame.
  const [isTracked, setIsTracked] = useState(true);

  useEffect(() => {
    if (!hasLayout) return;
    const timeout = setTimeout(() => setIsTracked(false), PAINT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [hasLayout]);

  return (
    <Marker
      stopPropagation
      coordinate={convertToLatLng(marker.position)}
      // Google Maps reads anchor, and Apple Maps reads centerOffset.
      anchor={{ x: 0.5, y: anchorY / size.height }}
      centerOffset={{ x: 0, y: size.height / 2 - anchorY }}
      zIndex={marker.zIndex}
      tracksViewChanges={isTracked}
      onPress={marker.onPress}
    >
      {/* iOS mounts only the children of a Marker, so a label on the Marker would be lost. */}
      <View
        accessible
        role="button"
        aria-label={marker.accessibilityLabel}
        collapsable={false}
        style={size}
        onLayout={() => setHasLayout(true)}
      >
        {marker.content}
      </View>
    </Marker>
  );
}
