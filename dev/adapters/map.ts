import { DevMapSurface } from "@/dev/map/dev-map-surface";
import type { MapAdapter } from "@/lib/platform/map";

export const devMap: MapAdapter = {
  // A flow defines this global to simulate an Android build without a Google Maps key.
  isAvailable: !("nadeuriHasNoMap" in globalThis),
  Surface: DevMapSurface,
};
