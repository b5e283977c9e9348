import Constants from "expo-constants";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { LocalNotification, NotificationsAdapter } from "@/lib/platform/notifications";

// Android fixes a channel's sound and importance at creation; changing them takes a new id.
const CHANNEL_ID = "stop-alarm";
const VIBRATION_PATTERN_MS = [0, 600, 200, 600, 200, 600];
const IS_ANDROID = Platform.OS === "android";

// Without a handler, notifications are hidden while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function submitNotification(
  { id, title, body }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      vibrate: VIBRATION_PATTERN_MS,
      priority: Notifications.AndroidNotificationPriority.MAX,
      interruptionLevel: "timeSensitive",
    },
    trigger,
  });
}

async function isChannelBlocked(): Promise<boolean> {
  if (!IS_ANDROID) return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
}

export const nativeNotifications: NotificationsAdapter = {
  async registerChannel(name) {
    if (!IS_ANDROID) return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.MAX,
      enableVibrate: true,
      vibrationPattern: VIBRATION_PATTERN_MS,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    });
  },

  async getAccess() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted) return canAskAgain ? "undetermined" : "denied";
    return (await isChannelBlocked()) ? "denied" : "granted";
  },

  async requestAccess() {
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  present: (notification) =>
    submitNotification(notification, IS_ANDROID ? { channelId: CHANNEL_ID } : null),

  // On iOS, a date trigger throws when it is less than a second away.
  schedule: (notification, atMs) =>
    submitNotification(notification, {
      type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      seconds: Math.max(1, Math.floor((atMs - Date.now()) / 1000)),
      channelId: CHANNEL_ID,
    }),

  cancelScheduled: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async getScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },

  subscribeToPresses(listener) {
    function handlePress(): void {
      Notifications.clearLastNotificationResponse();
      listener();
    }
    // The event of a press that launches the app precedes this subscription.
    if (Notifications.getLastNotificationResponse()) handlePress();
    const subscription = Notifications.addNotificationResponseReceivedListener(handlePress);
    return () => subscription.remove();
  },

  // Exact alarms need a permission from Android 12 (API level 31).
  openExactAlarmSettings:
    IS_ANDROID && Number(Platform.Version) >= 31 ? openExactAlarmSettings : null,
};
