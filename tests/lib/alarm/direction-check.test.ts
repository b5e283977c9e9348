import { getRideStatus } from "@/lib/alarm/ride-status";
import {
  armTracker,
  boardVehicle,
  createPoint,
  createStops,
  createStraightPath,
} from "@/tests/support/alarm";

const PATH = createStraightPath(6);
const WRONG_WAY_METERS = [-500, -900];
const SATELLITE_FIX = { accuracyMeters: 5 };

/** Sends a fix at each distance east of the boarding stop, 30 seconds apart. */
function sendFixes(ride, distances, overrides = {}) {
  for (const eastMeters of distances) {
    ride.lastFixSeconds = (ride.lastFixSeconds ?? 0) + 30;
    ride.sendFix(ride.lastFixSeconds, createPoint(eastMeters), overrides);
  }
  return ride;
}

const countWarnings = ({ alerts }) => alerts.filter(([kind]) => kind === "wrongWay").length;
const getWarning = ({ tracker }) => getRideStatus(PATH, tracker, 0).warning;

test("riding from the boarding stop in the opposite direction warns", () => {
  const ride = sendFixes(armTracker(PATH), [0, ...WRONG_WAY_METERS]);

  expect(ride.alerts).toEqual([["wrongWay", 90]]);
});

test("the on-board tap counts as being at the boarding stop", () => {
  expect(countWarnings(sendFixes(boardVehicle(PATH), WRONG_WAY_METERS))).toBe(1);
});

test("the warning is delivered once per ride", () => {
  const ride = sendFixes(boardVehicle(PATH), [-500, -900, -1300, -900, -1300, -1700]);

  expect(countWarnings(ride)).toBe(1);
});

test("satellite fixes in the wrong direction cancel the get-off backup", () => {
  const ride = sendFixes(boardVehicle(PATH), WRONG_WAY_METERS, SATELLITE_FIX);

  expect(ride.getScheduledSeconds().getOff).toBeUndefined();
});

test("a warning from less accurate fixes leaves the scheduled alerts unchanged", () => {
  const ride = sendFixes(boardVehicle(PATH), WRONG_WAY_METERS);

  expect(getWarning(ride)).toBe("wrongWay");
  expect(ride.getScheduledSeconds()).toEqual(boardVehicle(PATH).getScheduledSeconds());
});

test("a warning after the on-board tap has the time of its fix", () => {
  expect(sendFixes(boardVehicle(PATH), WRONG_WAY_METERS).alerts).toEqual([["wrongWay", 60]]);
});

test("turning back clears the warning", () => {
  const ride = sendFixes(boardVehicle(PATH), WRONG_WAY_METERS);
  expect(getWarning(ride)).toBe("wrongWay");

  sendFixes(ride, [-600]);

  expect(getWarning(ride)).toBeNull();
});

test("a short ride that fired on boarding the wrong way fires again on the right way", () => {
  const distances = [...WRONG_WAY_METERS, -500, 0, 400];
  const ride = sendFixes(boardVehicle(createStraightPath(2)), distances, SATELLITE_FIX);

  expect(ride.alerts.map(([kind]) => kind)).toEqual(["getOff", "wrongWay", "getOff"]);
});

test.each([
  ["a ride that has not reached the boarding stop", [-600, -1000, -1400, -1800]],
  ["one mislocated fix", [0, -3000, 5, -3000, 10]],
  ["a mislocated fix that repeats", [0, -3000, -3010, -2990]],
  ["mislocated fixes after the second stop", [0, 500, 1000, -500, -900, -1300]],
  ["a walk away from the stop", Array.from({ length: 30 }, (_item, index) => index * -45)],
])("%s does not warn", (_name, distances) => {
  expect(countWarnings(sendFixes(armTracker(PATH), distances))).toBe(0);
});

test("inaccurate fixes do not warn", () => {
  const ride = sendFixes(boardVehicle(PATH), [-2000, -4000], { accuracyMeters: 500 });

  expect(countWarnings(ride)).toBe(0);
});

test("a bus that turns around within a few blocks does not warn", () => {
  const path = createStraightPath(6, { mode: "bus", segmentMeters: 300 });

  expect(countWarnings(sendFixes(boardVehicle(path), [-200, -400, -200, 0]))).toBe(0);
});

test("a route that doubles back behind the boarding stop does not warn", () => {
  const stops = createStops([0, 300, -3000, -3500, -4000].map((meters) => [meters, 0]));
  const ride = sendFixes(boardVehicle({ mode: "bus", stops }), [-500, -900, -1300]);

  expect(countWarnings(ride)).toBe(0);
});
