import NetInfo from "@react-native-community/netinfo";
import Constants from "expo-constants";
import * as Location from "expo-location";
import { nativeConnectivity } from "@/lib/platform/native/connectivity";
import { getApiUrl } from "@/lib/platform/native/http";
import { nativeLocation } from "@/lib/platform/native/location";
import { nativeStorage } from "@/lib/platform/native/storage";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock("expo-constants", () => ({ expoConfig: {} }));
jest.mock("react-native-nitro-modules", () => ({}));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test("storage writes, lists and removes MMKV values", () => {
  nativeStorage.setItem("first", "1");
  nativeStorage.setItem("second", "2");
  nativeStorage.removeItem("first");

  expect(nativeStorage.getKeys().map(nativeStorage.getItem)).toEqual(["2"]);
});

describe("connectivity", () => {
  test("the third-party reachability probe is off", () => {
    nativeConnectivity.subscribe(jest.fn());

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])("isConnected=%s reports isOnline=%s", (isConnected, expected) => {
    const listener = jest.fn();
    nativeConnectivity.subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

    expect(listener).toHaveBeenCalledWith(expected);
  });
});

describe("API address", () => {
  test("a build uses its configured address", () => {
    Constants.expoConfig = {
      extra: { apiUrl: "https://api.example.com/" },
      hostUri: "laptop.local:8081",
    };

    expect(getApiUrl()).toBe("https://api.example.com");
  });

  test("a phone on the same network uses the bundler's host", () => {
    Constants.expoConfig = { hostUri: "laptop.local:8081" };

    expect(getApiUrl()).toBe("http://laptop.local:8000");
  });
});

describe("location", () => {
  beforeEach(() => {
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
});
