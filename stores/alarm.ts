import { z } from "zod";
import { getRideKey, type Ride, rideSchema } from "@/lib/alarm/ride";
import { trackerSchema } from "@/lib/alarm/tracker";
import { createPersistedStore } from "./persistence";

const MAX_RECENT_RIDE_COUNT = 4;

const alarmSchema = z.object({ id: z.string(), ride: rideSchema, tracker: trackerSchema });

const alarmDataSchema = z.object({
  /** The latest alarm, which may have ended. */
  alarm: alarmSchema.nullable(),
  /** The latest first. */
  recentRides: z.array(rideSchema),
  hasOpenedExactAlarmSettings: z.boolean(),
});

export type Alarm = z.infer<typeof alarmSchema>;

export const useAlarmStore = createPersistedStore(
  {
    scope: "device",
    name: "alarm",
    version: 2,
    schema: alarmDataSchema,
    // Version 2 adds only the optional progress.directionCheck and alertLog.wrongWay.
    migrations: { 1: (data) => data },
  },
  { alarm: null, recentRides: [], hasOpenedExactAlarmSettings: false },
);

export function selectRunningAlarm({ alarm }: { alarm: Alarm | null }): Alarm | null {
  return alarm?.tracker.endReason === null ? alarm : null;
}

export function getRunningAlarm(): Alarm | null {
  return selectRunningAlarm(useAlarmStore.getState());
}

export function dismissEndedAlarm(): void {
  useAlarmStore.setState((state) => ({ alarm: selectRunningAlarm(state) }));
}

export function removeRecentRide(ride: Ride): void {
  useAlarmStore.setState(({ recentRides }) => ({
    recentRides: recentRides.filter((recent) => getRideKey(recent) !== getRideKey(ride)),
  }));
}

export function addRecentRide(ride: Ride): void {
  removeRecentRide(ride);
  useAlarmStore.setState(({ recentRides }) => ({
    recentRides: [ride, ...recentRides].slice(0, MAX_RECENT_RIDE_COUNT),
  }));
}

export function recordExactAlarmSettingsVisit(): void {
  useAlarmStore.setState({ hasOpenedExactAlarmSettings: true });
}
