import { createTimerNotifications } from "@/dev/alarm/timer-notifications";
import { IS_BROWSER } from "@/dev/environment";
import type { LocalNotification, NotificationsAdapter } from "@/lib/platform/notifications";
import { showToast } from "@/stores/toast";

const HAS_BROWSER_NOTIFICATIONS = IS_BROWSER && "Notification" in window;

function showNotification({ title, body }: LocalNotification): void {
  showToast({ message: `${title}\n${body}` });
  if (HAS_BROWSER_NOTIFICATIONS) new Notification(title, { body });
}

/** Shows each notification as a toast and, in a browser, also as the browser's notification. */
export const devNotifications: NotificationsAdapter = {
  ...createTimerNotifications(showNotification),

  async getAccess() {
    if (!HAS_BROWSER_NOTIFICATIONS) return "granted";
    const { state } = await navigator.permissions.query({ name: "notifications" });
    return state === "prompt" ? "undetermined" : state;
  },

  async requestAccess() {
    if (HAS_BROWSER_NOTIFICATIONS) await Notification.requestPermission();
  },

  subscribeToPresses: () => () => {},
  openExactAlarmSettings: null,
};
