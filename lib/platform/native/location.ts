import * as Location from "expo-location";
import type { LocationAdapter } from "@/lib/platform/location";
import { applyTimeout } from "@/lib/timeout";

const MAX_FIX_AGE_MS = 2 * 60_000;
const FIX_TIMEOUT_MS = 4_000;

async function hasPermission(): Promise<boolean> {
  return (await Location.getForegroundPermissionsAsync()).granted;
}

async function readFix(): Promise<Location.LocationObject> {
  const recentFix = await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS });
  return (
    recentFix ??
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
  );
}

export const nativeLocation: LocationAdapter = {
  hasPermission,

  async requestPermission() {
    return (await Location.requestForegroundPermissionsAsync()).granted;
  },

  async getPosition() {
    if (!(await hasPermission())) return null;
    // The library rejects when location services are switched off.
    const fix = await applyTimeout(readFix(), FIX_TIMEOUT_MS).catch(() => null);
    return fix && { lat: fix.coords.latitude, lng: fix.coords.longitude };
  },
};
