import { playHaptic } from "@/lib/haptics";
import { i18n } from "@/lib/i18n";
import type { LocalNotification, NotificationsAdapter } from "@/lib/platform/notifications";
import { ALERT_KINDS, type Alert } from "./alerts";
import type { Ride } from "./ride";
import { getScheduledAlerts, type TrackerUpdate } from "./tracker";
import { createAlertNotification, getNotificationId } from "./wording";

/** Without permission for exact alarms, Android holds scheduled notifications back. */
async function findDelayedAlerts(
  notifications: NotificationsAdapter,
  alerts: Alert[],
): Promise<Alert[]> {
  if (alerts.length === 0) return [];
  const scheduledIds = await notifications.getScheduledIds();
  return alerts.filter(({ kind }) => scheduledIds.includes(getNotificationId(kind)));
}

/**
 * Presents the latest due alert, preferring a get-off alert to a warning, and makes the scheduled
 * notifications match `tracker`.
 */
export async function deliverAlerts(
  notifications: NotificationsAdapter,
  ride: Ride,
  { tracker, elapsedAlerts, triggeredAlerts }: TrackerUpdate,
): Promise<void> {
  const createNotification = (alert: Alert): LocalNotification =>
    createAlertNotification(i18n.t, ride, tracker.progress, alert);
  const delayedAlerts = await findDelayedAlerts(notifications, elapsedAlerts);
  const dueAlerts = [...delayedAlerts, ...triggeredAlerts];
  const stopAlerts = dueAlerts.filter(({ kind }) => kind === "getOff" || kind === "nextStop");
  const dueAlert = stopAlerts.at(-1) ?? dueAlerts.at(-1);
  const scheduledAlerts = getScheduledAlerts(ride, tracker);

  for (const kind of ALERT_KINDS) {
    const isScheduled = scheduledAlerts.some((alert) => alert.kind === kind);
    if (!isScheduled) await notifications.cancelScheduled(getNotificationId(kind));
  }
  if (dueAlert) await notifications.present(createNotification(dueAlert));
  if (dueAlert || elapsedAlerts.length > 0) playHaptic("warning");
  for (const alert of scheduledAlerts) {
    await notifications.schedule(createNotification(alert), alert.atMs);
  }
}

/** Resolves to false when notifications are not allowed. */
export async function presentTestAlert(notifications: NotificationsAdapter): Promise<boolean> {
  await notifications.registerChannel(i18n.t("alarm.title"));
  await notifications.requestAccess();
  if ((await notifications.getAccess()) !== "granted") return false;
  await notifications.present({
    id: getNotificationId("test"),
    title: i18n.t("alarm.title"),
    body: i18n.t("alarm.test.body"),
  });
  playHaptic("warning");
  return true;
}
