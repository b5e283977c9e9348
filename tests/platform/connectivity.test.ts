import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { nativeConnectivity } from "@/lib/platform/native/connectivity";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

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

test("the state is read again when the app returns to the foreground", () => {
  nativeConnectivity.subscribe(jest.fn());

  AppState.addEventListener.mock.lastCall[1]("active");

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
