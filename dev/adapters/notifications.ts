import type { NotificationsAdapter } from "@/lib/platform/notifications";

export const devNotifications: NotificationsAdapter = {};
