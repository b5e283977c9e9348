import * as Location from "expo-location";
import type { Fix, LocationAccess } from "@/lib/platform/ride-tracking";

export async function getLocationAccess(): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return "servicesOff";
  const { granted, canAskAgain, ios, android } = await Location.getForegroundPermissionsAsync();
  if (!granted) return canAskAgain ? "undetermined" : "denied";
  return ios?.accuracy === "reduced" || android?.accuracy === "coarse" ? "approximate" : "precise";
}

export async function requestLocationAccess(): Promise<void> {
  await Location.requestForegroundPermissionsAsync();
}

export function convertToFix({ coords, timestamp }: Location.LocationObject): Fix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // iOS marks an invalid coordinate with a negative accuracy.
    accuracyMeters: coords.accuracy === null || coords.accuracy < 0 ? Infinity : coords.accuracy,
    timestampMs: timestamp,
  };
}
