import { useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { playHaptic } from "@/lib/haptics";
import { panIntoArea } from "@/lib/map/camera";
import { getPinBox } from "@/lib/map/marker-layout";
import type { Coordinates } from "@/lib/platform/location";
import { updateMapPreferences } from "@/stores/map-preferences";
import type { MapViewport } from "./useMapViewport";
import { type SheetState, useSheet } from "./useSheet";

// The height of the sheet for a catalog place, which has the most rows.
const SHEET_HEIGHT = 430;

interface DroppedPin {
  position: Coordinates | null;
  sheet: SheetState;
  /** Opens the sheet, and pans the map so that the pin stays above it. */
  dropPin: (position: Coordinates) => void;
  removePin: () => void;
}

export function useDroppedPin({ viewport, moveCamera }: MapViewport): DroppedPin {
  const [position, setPosition] = useState<Coordinates | null>(null);
  const sheet = useSheet();
  const insets = useSafeAreaInsets();

  function dropPin({ lat, lng }: Coordinates): void {
    playHaptic("selection");
    updateMapPreferences({ hasLongPressed: true });
    setPosition({ lat, lng });
    sheet.open();

    const { width, height } = viewport.size;
    const uncoveredHeight = height - SHEET_HEIGHT - insets.top - insets.bottom;
    const area = { x: 0, y: insets.top, width, height: uncoveredHeight };
    const camera = panIntoArea(getPinBox({ lat, lng }, viewport), area, viewport);
    if (camera) moveCamera(camera);
  }

  return { position, sheet, dropPin, removePin: () => setPosition(null) };
}
