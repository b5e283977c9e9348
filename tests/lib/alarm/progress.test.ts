import {
  armTracker,
  boardVehicle,
  createPoint,
  createStops,
  createStraightPath,
} from "@/tests/support/alarm";

const PATH = createStraightPath(6);

// Out along one side of a street and back along the other, 20 m away.
const OUT_AND_BACK = {
  mode: "bus",
  stops: createStops(
    [
      ...[0, 400, 800, 1200, 1600, 2000].map((meters) => [meters, 0]),
      ...[1600, 1200, 800, 400].map((meters) => [meters, 20]),
    ],
    90,
  ),
};

test("a bus that passes exactly over the opposite stops fires only on the way back", () => {
  const ride = boardVehicle(OUT_AND_BACK);

  for (const [index, meters] of [400, 800, 1200, 1600, 2000, 1600, 1200].entries()) {
    ride.sendFix((index + 1) * 90 - 45, createPoint(index < 5 ? meters - 200 : meters + 200, 20));
    ride.sendFix((index + 1) * 90 - 1, createPoint(meters, 20));
  }

  expect(ride.alerts).toEqual([["getOff", 629]]);
});

test("waiting opposite the destination is not a departure", () => {
  const stops = createStops([
    [0, 0],
    [400, 0],
    [800, 0],
    [400, 20],
    [0, 20],
  ]);

  expect(armTracker({ mode: "bus", stops }).sendFix(10, stops[4])).toBe("armed");
});

test.each([
  ["inaccurate", { accuracyMeters: 900 }],
  ["invalid", { accuracyMeters: -1 }],
  ["outdated", { timestampMs: 50_000, accuracyMeters: 5 }],
])("an %s fix at the trigger stop is ignored", (_name, overrides) => {
  const ride = boardVehicle(PATH);
  ride.sendFix(300, PATH.stops[3]);

  expect(ride.sendFix(400, PATH.stops[4], overrides)).toBe("approaching");
});

test("frozen coordinates do not postpone the scheduled alerts", () => {
  const ride = boardVehicle(PATH);

  for (let seconds = 110; seconds <= 500; seconds += 10) ride.sendFix(seconds, PATH.stops[1]);

  expect(ride.alerts).toEqual([
    ["lost", 230],
    ["getOff", 470],
  ]);
});

test("a vehicle that is held at a stop postpones the scheduled alerts", () => {
  const ride = boardVehicle(PATH);

  for (let seconds = 110; seconds <= 900; seconds += 10)
    ride.sendFix(seconds, createPoint(1000, seconds % 30));

  expect(ride.alerts).toEqual([]);
});

test("a single implausible fix is ignored", () => {
  const ride = boardVehicle(PATH);

  ride.sendFix(10, PATH.stops[5]);
  ride.sendFix(20, createPoint(250));

  expect(ride.tracker.progress.offsetSeconds).toBeCloseTo(30, 0);
});

test("an implausible fix counts once the next fix agrees", () => {
  const ride = boardVehicle(PATH);

  expect([ride.sendFix(10, createPoint(4000)), ride.sendFix(20, createPoint(4100))]).toEqual([
    "armed",
    "fired",
  ]);
});

test("two fixes correct a wrongly selected stop", () => {
  const ride = boardVehicle(PATH);
  ride.sendEvent(100, { type: "stopSelected", stopIndex: 3 });

  ride.sendFix(110, createPoint(950));
  ride.sendFix(120, createPoint(1000));

  expect(ride.tracker.progress.offsetSeconds).toBe(120);
});

test("fixes away from the route do not count as a signal", () => {
  const ride = boardVehicle(PATH);
  ride.sendFix(60, createPoint(500, 600));

  expect(ride.sendFix(120, createPoint(1000, 900))).toBe("lost");
});

test("two stops at the same coordinates are tracked", () => {
  const stops = createStops([0, 1000, 1000, 2000, 3000, 4000].map((meters) => [meters, 0]));
  const ride = boardVehicle({ mode: "subway", stops });
  ride.sendFix(110, stops[1]);

  expect(ride.sendFix(220, stops[3])).toBe("fired");
});
