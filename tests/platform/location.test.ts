import * as Location from "expo-location";
import { nativeLocation } from "@/lib/platform/native/location";

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
});

test("no fix is requested without permission", async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativeLocation.getPosition()).toBeNull();
  expect(Location.getLastKnownPositionAsync).not.toHaveBeenCalled();
});

test("a fix from the last two minutes is reused", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: 37.5, longitude: 127 },
  });

  expect(await nativeLocation.getPosition()).toEqual({ lat: 37.5, lng: 127 });
  expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 120_000 });
});

test("disabled location services give no position", async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error("Location services are disabled"));

  expect(await nativeLocation.getPosition()).toBeNull();
});

test("a fix that never arrives times out", async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const position = nativeLocation.getPosition();
  await jest.runAllTimersAsync();

  expect(await position).toBeNull();
});
