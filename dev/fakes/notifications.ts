import type { NotificationsAdapter } from "@/lib/platform/notifications";

export function createFakeNotifications(): NotificationsAdapter {
  return {};
}
