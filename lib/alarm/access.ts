import { i18n } from "@/lib/i18n";
import type { Adapters } from "@/lib/platform/adapters";
import type { NotificationAccess } from "@/lib/platform/notifications";
import type { LocationAccess } from "@/lib/platform/ride-tracking";

export type AlarmAdapters = Pick<Adapters, "notifications" | "rideTracking">;

export interface AlarmAccess {
  notifications: NotificationAccess;
  location: LocationAccess;
}

export function canArmAlarm({ notifications, location }: AlarmAccess): boolean {
  return notifications === "granted" && location === "precise";
}

export async function getAlarmAccess(adapters: AlarmAdapters): Promise<AlarmAccess> {
  await adapters.notifications.registerChannel(i18n.t("alarm.title"));
  return {
    notifications: await adapters.notifications.getAccess(),
    location: await adapters.rideTracking.getAccess(),
  };
}

/** Shows the system prompts for the permissions that are missing. */
export async function requestAlarmAccess(adapters: AlarmAdapters): Promise<void> {
  const access = await getAlarmAccess(adapters);
  if (access.notifications !== "granted") await adapters.notifications.requestAccess();
  if (access.location !== "precise") await adapters.rideTracking.requestAccess();
}
