import { LINE_2, WESTBOUND_STOPS } from "@/dev/api/fixtures/transit";
import { createTracker, getScheduledAlerts, updateTracker } from "@/lib/alarm/tracker";

const { id: routeId, mode, label, color } = LINE_2;

/** Six stops, from Euljiro 1-ga to Hongik Univ. */
export const RIDE = { routeId, mode, label, color, isExpress: false, stops: WESTBOUND_STOPS };

export function createPoint(eastMeters: number, northMeters = 0) {
  return { lat: 37.5 + northMeters / 111_195, lng: 127 + eastMeters / 88_217 };
}

export function createStops(points, segmentSeconds = 120, names = "ABCDEFGHIJKLMNOPQRSTUVWXYZ") {
  return points.map(([eastMeters, northMeters], index) => ({
    ...createPoint(eastMeters, northMeters),
    id: `${eastMeters},${northMeters}`,
    name: names[index],
    nameKo: names[index],
    offsetSeconds: index * segmentSeconds,
  }));
}

/** A ride of `stopCount` stops due east. */
export function createStraightPath(
  stopCount: number,
  { mode = "subway", segmentMeters = 1000, segmentSeconds = 120 } = {},
) {
  const points = Array.from({ length: stopCount + 1 }, (_item, index) => [
    index * segmentMeters,
    0,
  ]);
  return { mode, stops: createStops(points, segmentSeconds) };
}

/** Arms an alarm at second 0 and records each alert as `[kind, second]`. */
export function armTracker(path) {
  const driver = {
    tracker: createTracker(0),
    alerts: [],
    sendEvent(seconds: number, event = { type: "tick" }) {
      const update = updateTracker(path, driver.tracker, event, seconds * 1000);
      driver.tracker = update.tracker;
      for (const { kind, atMs } of [...update.elapsedAlerts, ...update.triggeredAlerts]) {
        driver.alerts.push([kind, atMs / 1000]);
      }
      return driver.tracker.state;
    },
    sendFix(seconds: number, { lat, lng }, overrides = {}) {
      const fix = { lat, lng, accuracyMeters: 20, timestampMs: seconds * 1000, ...overrides };
      return driver.sendEvent(seconds, { type: "fixes", fixes: [fix] });
    },
    getScheduledSeconds: () =>
      Object.fromEntries(
        getScheduledAlerts(path, driver.tracker).map(({ kind, atMs }) => [
          kind,
          Math.round(atMs / 1000),
        ]),
      ),
  };
  return driver;
}

export function boardVehicle(path) {
  const driver = armTracker(path);
  driver.sendEvent(0, { type: "boarded" });
  return driver;
}
