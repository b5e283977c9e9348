import { type ReactNode, useState } from "react";
import { type LayoutChangeEvent, View } from "react-native";
import type { Size } from "@/lib/map/projection";

interface MapFrameProps {
  children: (size: Size) => ReactNode;
}

/** Fills its parent, and renders `children` once the size that a camera depends on is known. */
export function MapFrame({ children }: MapFrameProps) {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that is hidden in the stack can report an empty layout.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View testID="map-frame" className="flex-1 overflow-hidden bg-muted" onLayout={handleLayout}>
      {size && children(size)}
    </View>
  );
}
