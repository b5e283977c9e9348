import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { nativeNotifications } from "@/lib/platform/native/notifications";

jest.mock("expo-constants", () => ({ expoConfig: { android: { package: "app.nadeuri" } } }));
jest.mock("expo-intent-launcher", () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: "exact-alarm" },
  startActivityAsync: (...parameters) => mockStartActivity(...parameters),
}));
jest.mock("expo-notifications", () => ({
  AndroidAudioUsage: { ALARM: 4 },
  AndroidImportance: { NONE: 2, MAX: 7 },
  AndroidNotificationPriority: { MAX: "max" },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: "timeInterval" },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.useFakeTimers();

const mockStartActivity = jest.fn();
const IS_ANDROID = Platform.OS === "android";
const NOTIFICATION = { id: "alert", title: "Get ready", body: "2 stops" };
const [handler] = jest.mocked(Notifications.setNotificationHandler).mock.calls[0];
const getRequest = () => jest.mocked(Notifications.scheduleNotificationAsync).mock.calls[0][0];
beforeEach(() => jest.clearAllMocks());

test("a notification shows and sounds in the foreground", async () => {
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test("a presented notification is time-sensitive, with sound", async () => {
  await nativeNotifications.present(NOTIFICATION);

  expect(getRequest()).toMatchObject({
    identifier: "alert",
    content: { sound: true, interruptionLevel: "timeSensitive" },
    trigger: IS_ANDROID ? { channelId: "stop-alarm" } : null,
  });
});

test.each([
  [90_900, 90],
  [-500, 1],
])("a delay of %i ms is scheduled as %i s", async (delayMs, seconds) => {
  await nativeNotifications.schedule(NOTIFICATION, Date.now() + delayMs);

  expect(getRequest().trigger).toEqual({ type: "timeInterval", seconds, channelId: "stop-alarm" });
});

test("only Android gets a channel, with maximum importance and the alarm volume", async () => {
  await nativeNotifications.registerChannel("Stop alarm");

  expect(jest.mocked(Notifications.setNotificationChannelAsync).mock.calls).toMatchObject(
    IS_ANDROID ? [["stop-alarm", { importance: 7, audioAttributes: { usage: 4 } }]] : [],
  );
});

test.each([
  [true, "undetermined"],
  [false, "denied"],
])("a missing permission with canAskAgain=%s is %s", async (canAskAgain, expectedAccess) => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ granted: false, canAskAgain });

  expect(await nativeNotifications.getAccess()).toBe(expectedAccess);
});

test("a blocked channel counts as denied on Android", async () => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(Notifications.getNotificationChannelAsync).mockResolvedValue({ importance: 2 });

  expect(await nativeNotifications.getAccess()).toBe(IS_ANDROID ? "denied" : "granted");
});

test("the press that launched the app is reported and cleared", () => {
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce({});
  const listener = jest.fn();

  nativeNotifications.subscribeToPresses(listener);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test("a launch without a press reports none", () => {
  const listener = jest.fn();

  nativeNotifications.subscribeToPresses(listener);

  expect(listener).not.toHaveBeenCalled();
});

test("only Android 12 and later opens the app's exact-alarm setting", async () => {
  for (const version of [30, 31]) {
    jest.resetModules();
    jest.doMock("react-native", () => ({
      Platform: { OS: IS_ANDROID ? "android" : "ios", Version: version },
    }));
    await require("@/lib/platform/native/notifications").nativeNotifications.openExactAlarmSettings?.();
  }

  expect(mockStartActivity.mock.calls).toEqual(
    IS_ANDROID ? [["exact-alarm", { data: "package:app.nadeuri" }]] : [],
  );
});
