import { randomUUID } from "expo-crypto";
import { type AlarmAdapters, canArmAlarm, getAlarmAccess } from "@/lib/alarm/access";
import { deliverAlerts } from "@/lib/alarm/alert-delivery";
import { getDestination, getRideKey, type Ride } from "@/lib/alarm/ride";
import {
  createTracker,
  type TrackerEvent,
  type TrackerUpdate,
  updateTracker,
} from "@/lib/alarm/tracker";
import { formatStopName } from "@/lib/alarm/wording";
import { i18n } from "@/lib/i18n";
import { type Alarm, addRecentRide, getRunningAlarm, useAlarmStore } from "./alarm";
import { dismissToast, showToast } from "./toast";

let connectedAdapters: AlarmAdapters | undefined;
// An update makes several native calls; interleaved with a cancellation, it would schedule again.
let deliveryQueue = Promise.resolve();

function getAdapters(): AlarmAdapters {
  if (!connectedAdapters) throw new Error("connectAlarm(adapters) has not been called");
  return connectedAdapters;
}

async function commitUpdate(alarm: Alarm, update: TrackerUpdate): Promise<void> {
  const { notifications, rideTracking } = getAdapters();
  useAlarmStore.setState({ alarm: { ...alarm, tracker: update.tracker } });
  deliveryQueue = deliveryQueue
    .then(() => deliverAlerts(notifications, alarm.ride, update))
    .catch(() => showToast({ message: i18n.t("alarm.errors.notification") }));
  await deliveryQueue;
  // Stopping comes last, because the system can suspend the app as soon as updates stop.
  if (!getRunningAlarm()) await rideTracking.stopUpdates();
}

export async function dispatchAlarmEvent(event: TrackerEvent): Promise<void> {
  const alarm = getRunningAlarm();
  if (!alarm) return;
  const update = updateTracker(alarm.ride, alarm.tracker, event, Date.now());
  if (update.tracker !== alarm.tracker) await commitUpdate(alarm, update);
}

/** Routes location updates to the stored alarm. Runs without a React tree. */
export function connectAlarm(adapters: AlarmAdapters): void {
  connectedAdapters = adapters;
  adapters.rideTracking.setFixListener((fixes) =>
    getRunningAlarm()
      ? dispatchAlarmEvent({ type: "fixes", fixes })
      : adapters.rideTracking.stopUpdates(),
  );
}

/** Stores `alarm`, schedules its alerts and starts updates. Resolves to false when they cannot start. */
async function runAlarm(alarm: Alarm): Promise<boolean> {
  await commitUpdate(alarm, { tracker: alarm.tracker, elapsedAlerts: [], triggeredAlerts: [] });
  // A cancellation during that call has already stopped updates.
  if (!getRunningAlarm()) return false;
  const stop = formatStopName(i18n.t, getDestination(alarm.ride));
  const notice = { title: i18n.t("alarm.title"), body: i18n.t("alarm.to", { stop }) };
  try {
    await getAdapters().rideTracking.startUpdates(notice);
    return true;
  } catch {
    showToast({ message: i18n.t("alarm.errors.tracking") });
    return false;
  }
}

/** Starts tracking and schedules the notifications again, in the current interface language. */
export async function resumeAlarm(): Promise<void> {
  await dispatchAlarmEvent({ type: "tick" });
  const alarm = getRunningAlarm();
  if (alarm) await runAlarm(alarm);
}

/** Gives the running alarm and its notifications the names in `ride`, if it is the same ride. */
export async function updateRideNames(ride: Ride): Promise<void> {
  const alarm = getRunningAlarm();
  if (!alarm || getRideKey(alarm.ride) !== getRideKey(ride)) return;
  useAlarmStore.setState({ alarm: { ...alarm, ride } });
  await resumeAlarm();
}

/** Replaces the running alarm. Resolves to false when a permission or tracking is unavailable. */
export async function armAlarm(ride: Ride): Promise<boolean> {
  if (!canArmAlarm(await getAlarmAccess(getAdapters()))) return false;
  // The Undo of an earlier alarm would replace this one.
  dismissToast();
  const isRunning = await runAlarm({ id: randomUUID(), ride, tracker: createTracker(Date.now()) });
  if (isRunning) addRecentRide(ride);
  else await dispatchAlarmEvent({ type: "cancelled" });
  return isRunning;
}

/** Applies a rider's action and offers Undo, because a stray tap would silence the alarm. */
export function dispatchUndoableEvent(event: TrackerEvent, message: string): void {
  const alarm = getRunningAlarm();
  if (!alarm) return;
  dispatchAlarmEvent(event);
  showToast({ message, onUndo: () => runAlarm(alarm) });
}

export function cancelAlarm(): void {
  dispatchUndoableEvent({ type: "cancelled" }, i18n.t("alarm.cancelled"));
}
