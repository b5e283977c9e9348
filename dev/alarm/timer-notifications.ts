import type { LocalNotification, NotificationsAdapter } from "@/lib/platform/notifications";

type Scheduler = Pick<
  NotificationsAdapter,
  "registerChannel" | "present" | "schedule" | "cancelScheduled" | "getScheduledIds"
>;

/** Imitates the system's notification scheduler with JavaScript timers. */
export function createTimerNotifications(
  onDeliver: (notification: LocalNotification) => void,
): Scheduler {
  const timeouts = new Map<string, ReturnType<typeof setTimeout>>();

  function removeTimeout(id: string): void {
    clearTimeout(timeouts.get(id));
    timeouts.delete(id);
  }

  return {
    registerChannel: async () => {},
    present: async (notification) => onDeliver(notification),
    async schedule(notification, atMs) {
      removeTimeout(notification.id);
      const timeout = setTimeout(() => {
        removeTimeout(notification.id);
        onDeliver(notification);
      }, atMs - Date.now());
      timeouts.set(notification.id, timeout);
    },
    cancelScheduled: async (id) => removeTimeout(id),
    getScheduledIds: async () => [...timeouts.keys()],
  };
}
