import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";
import type { FixListener, RideTrackingAdapter } from "@/lib/platform/ride-tracking";
import { convertToFix, getLocationAccess, requestLocationAccess } from "./location-access";

const TASK_NAME = "ride-tracking";
const UPDATE_INTERVAL_MS = 5_000;

let fixListener: FixListener | undefined;

// The system can start the app only to run this task, so it is defined when the bundle loads.
TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
  TASK_NAME,
  async ({ data, error }) => {
    // iOS reports a lost signal as an error. An empty batch still lets the alarm expire.
    await fixListener?.(error ? [] : data.locations.map(convertToFix));
  },
);

export const nativeRideTracking: RideTrackingAdapter = {
  getAccess: getLocationAccess,
  requestAccess: requestLocationAccess,

  setFixListener(listener) {
    fixListener = listener;
  },

  startUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.High,
      distanceInterval: 0,
      timeInterval: UPDATE_INTERVAL_MS,
      // iOS ignores timeInterval. Android would defer a slightly early fix until the next one.
      deferredUpdatesInterval: Platform.OS === "ios" ? UPDATE_INTERVAL_MS : 0,
      activityType: Location.ActivityType.OtherNavigation,
      // The native default is true, and paused updates do not resume in the background.
      pausesUpdatesAutomatically: false,
      // These two options keep updates running with only the while-using permission.
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        killServiceOnDestroy: false,
      },
    }),

  async stopUpdates() {
    // The library rejects for a task that is not registered.
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};
