import { Accuracy, watchPositionAsync } from "expo-location";
import { mountRideSimulator } from "@/dev/alarm/ride-simulator";
import { IS_BROWSER } from "@/dev/environment";
import {
  convertToFix,
  getLocationAccess,
  requestLocationAccess,
} from "@/lib/platform/native/location-access";
import type { FixListener, RideTrackingAdapter } from "@/lib/platform/ride-tracking";

let fixListener: FixListener = async () => {};
let stopWatching: (() => void) | undefined;

function watchInBrowser(): () => void {
  const watchId = navigator.geolocation.watchPosition(
    (position) => fixListener([convertToFix(position)]),
    null,
    { enableHighAccuracy: true },
  );
  const unmountSimulator = mountRideSimulator(fixListener);
  return () => {
    navigator.geolocation.clearWatch(watchId);
    unmountSimulator();
  };
}

async function watchInExpoGo(): Promise<() => void> {
  const subscription = await watchPositionAsync({ accuracy: Accuracy.High }, (location) =>
    fixListener([convertToFix(location)]),
  );
  return () => subscription.remove();
}

/** Tracks in the foreground only: neither a browser nor Expo Go has background location. */
export const devRideTracking: RideTrackingAdapter = {
  getAccess: getLocationAccess,
  requestAccess: requestLocationAccess,

  setFixListener(listener) {
    fixListener = listener;
  },

  async startUpdates() {
    stopWatching?.();
    stopWatching = IS_BROWSER ? watchInBrowser() : await watchInExpoGo();
  },

  async stopUpdates() {
    stopWatching?.();
    stopWatching = undefined;
  },
};
