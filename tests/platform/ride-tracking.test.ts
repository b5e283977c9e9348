import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";
import { nativeRideTracking } from "@/lib/platform/native/ride-tracking";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  hasServicesEnabledAsync: jest.fn(async () => true),
  getForegroundPermissionsAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const [taskName, runTask] = jest.mocked(TaskManager.defineTask).mock.calls[0];
beforeEach(() => jest.clearAllMocks());

test("updates are precise, never pause and continue in the background", async () => {
  await nativeRideTracking.startUpdates({ title: "Stop alarm", body: "To Sinchon" });

  expect(jest.mocked(Location.startLocationUpdatesAsync).mock.calls[0]).toMatchObject([
    taskName,
    {
      accuracy: Location.Accuracy.High,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: "Stop alarm", notificationBody: "To Sinchon" },
    },
  ]);
});

test("only iOS defers background fixes", async () => {
  await nativeRideTracking.startUpdates({ title: "Stop alarm", body: "To Sinchon" });

  const [, options] = jest.mocked(Location.startLocationUpdatesAsync).mock.lastCall;
  expect(options.deferredUpdatesInterval).toBe(Platform.OS === "ios" ? 5_000 : 0);
});

test.each([
  [
    {
      data: {
        locations: [{ coords: { latitude: 37.5, longitude: 127, accuracy: -1 }, timestamp: 5 }],
      },
    },
    [{ lat: 37.5, lng: 127, accuracyMeters: Infinity, timestampMs: 5 }],
  ],
  [
    {
      data: {
        locations: [{ coords: { latitude: 37.5, longitude: 127, accuracy: null }, timestamp: 5 }],
      },
    },
    [{ lat: 37.5, lng: 127, accuracyMeters: Infinity, timestampMs: 5 }],
  ],
  [{ data: null, error: { code: 0, message: "kCLErrorLocationUnknown" } }, []],
])("the task converts %j for the listener", async (body, expectedFixes) => {
  const listener = jest.fn();
  nativeRideTracking.setFixListener(listener);

  await runTask(body);

  expect(listener).toHaveBeenCalledWith(expectedFixes);
});

test.each([
  [{ granted: true, ios: { accuracy: "full" } }, "precise"],
  [{ granted: true, ios: { accuracy: "reduced" } }, "approximate"],
  [{ granted: true, android: { accuracy: "coarse" } }, "approximate"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("permission %j is %s", async (permission, expectedAccess) => {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(permission);

  expect(await nativeRideTracking.getAccess()).toBe(expectedAccess);
});

test("disabled location services are reported", async () => {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValueOnce(false);

  expect(await nativeRideTracking.getAccess()).toBe("servicesOff");
});

test.each([true, false])(
  "stopping reaches the library only if updates started: %s",
  async (hasStarted) => {
    jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(hasStarted);

    await nativeRideTracking.stopUpdates();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(Number(hasStarted));
  },
);
