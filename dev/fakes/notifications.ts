import { createTimerNotifications } from "@/dev/alarm/timer-notifications";
import type {
  LocalNotification,
  NotificationAccess,
  NotificationsAdapter,
} from "@/lib/platform/notifications";

interface FakeNotifications extends NotificationsAdapter {
  access: NotificationAccess;
  /** What the user answers when `access` is undetermined. */
  promptAnswer: NotificationAccess;
  delivered: LocalNotification[];
  pressNotification(): void;
}

export function createFakeNotifications(): FakeNotifications {
  const pressListeners = new Set<() => void>();
  const notifications: FakeNotifications = {
    ...createTimerNotifications((notification) => notifications.delivered.push(notification)),
    access: "granted",
    promptAnswer: "granted",
    delivered: [],
    openExactAlarmSettings: null,
    getAccess: async () => notifications.access,
    async requestAccess() {
      if (notifications.access === "undetermined")
        notifications.access = notifications.promptAnswer;
    },
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
    pressNotification() {
      for (const listener of [...pressListeners]) listener();
    },
  };
  return notifications;
}
