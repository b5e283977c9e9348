import { createPattern, LINE_2 } from "@/dev/api/fixtures/transit";
import {
  findNearestStop,
  findReturnRide,
  findRides,
  listRidesByDirection,
  listStops,
  localizeRide,
} from "@/lib/alarm/ride-planning";
import { matchesStopQuery } from "@/lib/alarm/stop-search";
import { boardVehicle, createPoint, createStops, RIDE } from "@/tests/support/alarm";

const createRoute = (...patterns) => ({ ...LINE_2, patterns });
const joinNames = ({ stops }) => stops.map(({ name }) => name).join("");
const findNamedStop = (route, name) => listStops(route).find((stop) => stop.name === name);
const findNamedRides = (route, from, to) =>
  findRides(route, findNamedStop(route, from), findNamedStop(route, to));

const LOOP_STOPS = createStops(
  [
    [0, 0],
    [1000, 0],
    [2000, 0],
    [2000, 1000],
    [2000, 2000],
    [1000, 2000],
    [0, 2000],
    [0, 1000],
    [0, 0],
  ],
  120,
  "ABCDEFGHA",
);
const LOOP = createRoute(
  createPattern(LOOP_STOPS, { isLoop: true }),
  createPattern([...LOOP_STOPS].reverse(), { isLoop: true }),
);

const TRUNK_STOPS = createStops([
  [0, 0],
  [1000, 0],
  [2000, 0],
  [3000, 0],
]);
const BRANCHED = createRoute(
  createPattern(TRUNK_STOPS),
  createPattern(
    createStops(
      [
        [0, 0],
        [1000, 0],
        [1000, 1000],
      ],
      120,
      "ABX",
    ),
  ),
  createPattern([TRUNK_STOPS[0], { ...TRUNK_STOPS[3], offsetSeconds: 200 }], { isExpress: true }),
);

const BUS = createRoute(
  createPattern(
    createStops(
      [
        [0, 0],
        [600, 0],
        [1200, 0],
        [1800, 0],
        [1200, 20],
        [600, 200],
        [0, 20],
      ],
      120,
      "ABCDCYA",
    ),
  ),
);

test("a loop offers the short way, across its last stop, before the long way", () => {
  expect(findNamedRides(LOOP, "G", "B").map(joinNames)).toEqual(["GHAB", "GFEDCB"]);
});

test.each([0, 1])("direction %i of a loop fires two stops before the destination", (index) => {
  const path = findNamedRides(LOOP, "G", "B")[index];
  const ride = boardVehicle(path);

  const states = path.stops.map((stop) => ride.sendFix(stop.offsetSeconds * 0.9, stop));

  expect(states.indexOf("fired")).toBe(path.stops.length - 3);
});

test("a ride onto a branch follows that branch", () => {
  expect(findNamedRides(BRANCHED, "A", "X").map(joinNames)).toEqual(["ABX"]);
});

test("two branches have no direct ride between them", () => {
  expect(findNamedRides(BRANCHED, "C", "X")).toEqual([]);
});

test("patterns that share a trunk give one ride", () => {
  expect(findNamedRides(BRANCHED, "A", "B")).toHaveLength(1);
});

test("an express is offered after the local service", () => {
  expect(findNamedRides(BRANCHED, "A", "D").map(joinNames)).toEqual(["ABCD", "AD"]);
});

test("a bus is boarded on the side of the street that leads to the destination", () => {
  expect(findNamedRides(BUS, "C", "A").map(joinNames)).toEqual(["CYA", "CDCYA"]);
});

test("destinations are grouped by direction in line order", () => {
  const groups = listRidesByDirection(LOOP, findNamedStop(LOOP, "G"));

  expect(groups.map((rides) => rides.map((ride) => joinNames(ride).at(-1)).join(""))).toEqual([
    "HABC",
    "FED",
  ]);
});

test("a return ride starts at a nearby stop where the bus returns along another street", () => {
  expect(joinNames(findReturnRide(BUS, findNamedRides(BUS, "A", "B")[0]))).toBe("YA");
});

test("without the route, only a subway ride is reversed", () => {
  expect(findReturnRide(undefined, RIDE).stops).toEqual(LINE_2.patterns[1].stops);
  expect(findReturnRide(undefined, { ...RIDE, mode: "bus" })).toBeUndefined();
});

test("a position near the line selects the nearest stop", () => {
  expect(findNearestStop(BRANCHED, createPoint(1900, 300)).name).toBe("C");
});

test("a position far from the line selects no boarding stop", () => {
  expect(findNearestStop(BRANCHED, createPoint(9000))).toBeUndefined();
});

test("a stored ride takes its names from the route", () => {
  const koreanRide = { ...RIDE, stops: RIDE.stops.map((stop) => ({ ...stop, name: stop.nameKo })) };

  expect(localizeRide(LINE_2, koreanRide)).toEqual(RIDE);
});

test.each([
  ["euljiro1ga", true],
  ["을지로", true],
  ["Sinchon", false],
])("query %s matches Euljiro 1-ga: %s", (query, expected) => {
  expect(matchesStopQuery(RIDE.stops[0], query)).toBe(expected);
});
