import * as Location from "expo-location";
import type { LocationAdapter } from "@/lib/platform/location";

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
    return new Promise((resolve) => {
      const timeout = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
      readFix()
        .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }))
        // The library rejects when location services are switched off.
        .catch(() => resolve(null))
        .finally(() => clearTimeout(timeout));
    });
  },
};
