import { getRideStatus } from "@/lib/alarm/ride-status";
import { armTracker, boardVehicle, createPoint, createStraightPath } from "@/tests/support/alarm";

const PATH = createStraightPath(6);

test("the state is approaching one stop before the trigger and fired two stops before arrival", () => {
  const ride = boardVehicle(PATH);

  const states = [1, 2, 3, 4].map((index) => ride.sendFix(index * 110, PATH.stops[index]));

  expect(states).toEqual(["armed", "armed", "approaching", "fired"]);
  expect(ride.alerts).toEqual([["getOff", 440]]);
});

test("closely spaced stops fire two minutes before arrival", () => {
  const path = createStraightPath(8, { mode: "bus", segmentMeters: 200, segmentSeconds: 40 });
  const ride = boardVehicle(path);

  expect(ride.sendFix(165, path.stops[4])).toBe("approaching");
  expect(ride.sendFix(200, path.stops[5])).toBe("fired");
});

test("the second alert comes only after the last but one stop", () => {
  const ride = boardVehicle(PATH);
  ride.sendFix(450, PATH.stops[4]);

  ride.sendFix(570, PATH.stops[5]);
  ride.sendFix(595, createPoint(5300));

  expect(ride.alerts.at(-1)).toEqual(["nextStop", 595]);
});

test("a fix that skips the trigger stop fires", () => {
  expect(boardVehicle(PATH).sendFix(450, createPoint(4600))).toBe("fired");
});

test.each([1, 2])("a ride of %i stops fires on departure and not while waiting", (stopCount) => {
  const ride = armTracker(createStraightPath(stopCount));

  expect(ride.sendFix(60, createPoint(10))).toBe("armed");
  expect(ride.sendFix(80, createPoint(200))).toBe("fired");
});

test("walking along the route is not a departure", () => {
  const ride = armTracker(PATH);

  for (let seconds = 10; seconds <= 300; seconds += 10)
    ride.sendFix(seconds, createPoint(seconds * 1.4));

  expect(ride.tracker.progress.hasDeparted).toBe(false);
});

test("the backup counts from the on-board tap, not from arming", () => {
  const ride = armTracker(PATH);
  ride.sendEvent(600);
  expect(ride.getScheduledSeconds()).toEqual({});

  ride.sendEvent(600, { type: "boarded" });

  expect(ride.getScheduledSeconds().getOff).toBe(600 + 480);
});

test("the backup of a long ride is at 0.85 of the remaining time less 30 seconds", () => {
  expect(boardVehicle(createStraightPath(20)).getScheduledSeconds().getOff).toBe(2010);
});

test("a fix moves the scheduled alerts", () => {
  const ride = boardVehicle(PATH);

  ride.sendFix(100, createPoint(500));

  expect(ride.getScheduledSeconds()).toEqual({ lost: 220, getOff: 520, nextStop: 670 });
});

test("the alarm is lost after two minutes without a fix and recovers on the next", () => {
  const ride = boardVehicle(PATH);

  const states = [ride.sendEvent(119), ride.sendEvent(120), ride.sendFix(130, PATH.stops[1])];

  expect(states).toEqual(["armed", "lost", "armed"]);
});

test("the lost warning is delivered once per ride", () => {
  const ride = boardVehicle(PATH);
  ride.sendFix(130, PATH.stops[1]);

  expect(ride.sendEvent(300)).toBe("lost");
  expect(ride.alerts).toEqual([["lost", 120]]);
});

test("selecting the current stop recovers a lost alarm and restarts the estimate there", () => {
  const ride = armTracker(PATH);
  ride.sendEvent(400);

  expect(ride.sendEvent(400, { type: "stopSelected", stopIndex: 2 })).toBe("armed");
  expect(ride.getScheduledSeconds().getOff).toBe(640);
});

test("a lost alarm estimates the stop from running times", () => {
  const ride = boardVehicle(PATH);
  ride.sendEvent(250);

  expect(getRideStatus(PATH, ride.tracker, 250_000)).toMatchObject({
    remainingStopCount: 4,
    isEstimated: true,
  });
});

test("an estimate never reports arrival", () => {
  const ride = boardVehicle(PATH);
  ride.sendEvent(900);

  expect(getRideStatus(PATH, ride.tracker, 900_000)).toMatchObject({
    phase: "nextStop",
    remainingStopCount: 1,
  });
});

test("a backup that proves early is scheduled again", () => {
  const ride = boardVehicle(PATH);
  expect(ride.sendEvent(500)).toBe("fired");

  expect(ride.sendFix(510, PATH.stops[1])).toBe("armed");
  expect(ride.getScheduledSeconds().getOff).toBe(870);
});

test("a bus that is ahead of its timetable gets an earlier backup than a train", () => {
  const [busSeconds, trainSeconds] = ["bus", "subway"].map((mode) => {
    const ride = boardVehicle({ ...PATH, mode });
    ride.sendFix(110, PATH.stops[2]);
    return ride.getScheduledSeconds().getOff;
  });

  expect(busSeconds).toBeLessThan(trainSeconds);
});

test("reaching the destination ends the alarm", () => {
  const ride = boardVehicle(PATH);

  ride.sendFix(700, createPoint(5920, 40));

  expect(ride.tracker).toMatchObject({ state: "fired", endReason: "arrived" });
});

test("a fix long after the estimated arrival expires the alarm instead of arming it again", () => {
  const ride = boardVehicle(PATH);

  ride.sendFix(3600, PATH.stops[1]);

  expect(ride.tracker.endReason).toBe("expired");
  expect(ride.getScheduledSeconds()).toEqual({});
});

test("an alarm that never departs expires", () => {
  const ride = armTracker(PATH);

  ride.sendEvent(3 * 3600);

  expect(ride.tracker.endReason).toBe("expired");
});
