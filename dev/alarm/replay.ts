import { z } from "zod";
import { type RidePath, rebaseOffsets, type TimedStop, TRANSIT_MODES } from "@/lib/alarm/ride";
import {
  createTracker,
  getScheduledAlerts,
  type Tracker,
  type TrackerEvent,
  updateTracker,
} from "@/lib/alarm/tracker";

const coordinates = { lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) };

function areOffsetsOrdered(stops: TimedStop[]): boolean {
  return stops.every((stop, index) => stop.offsetSeconds >= (stops[index - 1]?.offsetSeconds ?? 0));
}

export const recordedRideSchema = z.object({
  mode: z.enum(TRANSIT_MODES),
  stops: z
    .array(z.object({ ...coordinates, offsetSeconds: z.number() }))
    .min(2)
    .refine(areOffsetsOrdered, "offsetSeconds must not be negative or decrease"),
  fixes: z.array(
    z.object({ ...coordinates, elapsedSeconds: z.number(), accuracyMeters: z.number() }),
  ),
});

export type RecordedRide = z.infer<typeof recordedRideSchema>;

type TimedEvent = [atMs: number, event: TrackerEvent];

function getBackupTimeMs(path: RidePath, tracker: Tracker): number {
  return getScheduledAlerts(path, tracker).find(({ kind }) => kind === "getOff")?.atMs ?? Infinity;
}

function listEvents(fixes: RecordedRide["fixes"]): TimedEvent[] {
  const fixEvents = fixes.map(({ elapsedSeconds, ...position }): TimedEvent => {
    const timestampMs = elapsedSeconds * 1000;
    return [timestampMs, { type: "fixes", fixes: [{ ...position, timestampMs }] }];
  });
  return [[0, { type: "boarded" }], ...fixEvents];
}

/** Returns the second of the wrong-way warning of a ride that departs at second 0. */
export function findWrongWaySeconds({ mode, stops, fixes }: RecordedRide): number | null {
  const path = { mode, stops: rebaseOffsets(stops) };
  let tracker = createTracker(0);
  for (const [atMs, event] of listEvents(fixes)) {
    tracker = updateTracker(path, tracker, event, atMs).tracker;
    if (tracker.alertLog.wrongWay !== undefined) return atMs / 1000;
  }
  return null;
}

/** Returns the second of the first get-off alert of a ride that departs at second 0. */
export function replayRide({ mode, stops, fixes }: RecordedRide): number | null {
  const path = { mode, stops: rebaseOffsets(stops) };
  let nowMs = 0;
  let tracker = createTracker(nowMs);
  for (const [atMs, event] of listEvents(fixes)) {
    nowMs = Math.max(nowMs, atMs);
    if (getBackupTimeMs(path, tracker) <= nowMs) break;
    tracker = updateTracker(path, tracker, event, nowMs).tracker;
    if (tracker.state === "fired") return nowMs / 1000;
  }
  const backupTimeMs = getBackupTimeMs(path, tracker);
  return Number.isFinite(backupTimeMs) ? Math.round(backupTimeMs) / 1000 : null;
}
