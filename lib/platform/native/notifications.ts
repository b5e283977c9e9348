import type { NotificationsAdapter } from "@/lib/platform/notifications";

export const nativeNotifications: NotificationsAdapter = {};
