import fc from "fast-check";
import { FIXTURE_DATE, MARKET, PALACE, PLACES } from "@/dev/api/fixtures/places";
import { TWO_DAY_PLAN, toPlanPlace } from "@/dev/api/fixtures/plans";
import { formatClockTime, parseClockTime } from "@/lib/trips/clock-time";
import { createEmptyDay, createStop } from "@/lib/trips/create";
import { buildDetails, buildPlanDetails, EMPTY_DETAILS } from "@/lib/trips/details";
import { buildTimeline, estimateJourney } from "@/lib/trips/timeline";
import { scheduleVisit } from "@/lib/trips/visit";
import { createSampleTrip } from "@/tests/support/trips";

const DETAILS = buildPlanDetails(TWO_DAY_PLAN);

function createSchedule(...intervals) {
  return {
    date: FIXTURE_DATE,
    status: "open",
    intervals: intervals.map(([opensAt, closesAt, lastEntryAt = null]) => ({
      opensAt,
      closesAt,
      lastEntryAt,
    })),
  };
}

const SCHEDULES = {
  palace: createSchedule(["09:00", "18:00", "16:30"]),
  restaurant: createSchedule(["11:00", "15:00"], ["17:00", "21:00"]),
  bar: createSchedule(["18:00", "02:00"]),
  park: createSchedule(["00:00", "00:00"]),
  closed: { ...createSchedule(), status: "closed" },
  unknown: { ...createSchedule(), status: "unknown" },
};

const createDay = (places, startTime = "10:00") => ({
  ...createEmptyDay(FIXTURE_DATE),
  startTime,
  stops: places.map(createStop),
});

const clockTimes = fc.integer({ min: 6 * 60, max: 20 * 60 }).map(formatClockTime);
const stops = fc
  .tuple(
    fc.constantFrom(...PLACES),
    fc.integer({ min: 5, max: 720 }),
    fc.option(clockTimes, { freq: 2 }),
  )
  .map(([place, visitMinutes, earliestStart]) => ({
    ...createStop(place),
    visitMinutes,
    earliestStart,
  }));
const timelines = fc
  .record({ startTime: clockTimes, stops: fc.array(stops, { minLength: 2, maxLength: 8 }) })
  .map((day) => buildTimeline({ ...createEmptyDay(FIXTURE_DATE), ...day }, DETAILS, "en"));

test.each([
  ["palace", "08:00", "09:00", null],
  ["palace", "16:30", "16:30", null],
  ["palace", "16:35", "16:35", "afterLastEntry"],
  ["palace", "18:00", "18:00", "afterClosing"],
  ["restaurant", "14:30", "17:00", null],
  ["restaurant", "20:30", "20:30", "closesDuringVisit"],
  ["bar", "23:30", "23:30", null],
  ["park", "23:30", "23:30", null],
  ["closed", "10:00", "10:00", "closed"],
  ["unknown", "22:00", "22:00", null],
])(
  "one hour with the %s schedule from %s starts at %s with conflict %s",
  (name, readyTime, arrivalTime, conflict) => {
    const visit = scheduleVisit(SCHEDULES[name], parseClockTime(readyTime), 60);

    expect(visit).toMatchObject({ arrivalMinutes: parseClockTime(arrivalTime), conflict });
  },
);

test("an unedited plan keeps the server's times", () => {
  const timeline = buildTimeline(createSampleTrip().days[0], DETAILS, "en");

  expect(timeline.map(({ arrivalMinutes }) => formatClockTime(arrivalMinutes))).toEqual(
    TWO_DAY_PLAN.days[0].stops.map(({ arrivalTime }) => arrivalTime),
  );
});

test("no visit starts before the travel from the previous stop ends", () => {
  fc.assert(
    fc.property(timelines, (timeline) => {
      timeline.slice(1).forEach(({ arrivalMinutes }, index) => {
        const { departureMinutes, routeToNext } = timeline[index];
        expect(arrivalMinutes).toBeGreaterThanOrEqual(
          departureMinutes + routeToNext.durationMinutes,
        );
      });
    }),
    { seed: 1 },
  );
});

test("a stop has a conflict exactly when its visit is outside the opening hours", () => {
  const [opensAt, lastEntryAt, closesAt] = ["09:00", "17:00", "18:00"].map(parseClockTime);
  fc.assert(
    fc.property(timelines, (timeline) => {
      for (const { arrivalMinutes, departureMinutes, conflict } of timeline) {
        const isWithinHours =
          arrivalMinutes >= opensAt &&
          arrivalMinutes <= lastEntryAt &&
          departureMinutes <= closesAt;
        expect(conflict === null).toBe(isWithinHours);
      }
    }),
    { seed: 2 },
  );
});

test("10 km in a straight line is estimated at 30 minutes", () => {
  expect(estimateJourney({ lat: 37.5, lng: 127 }, { lat: 37.59, lng: 127 })).toMatchObject({
    durationMinutes: 30,
    isEstimated: true,
  });
});

test("a day without downloaded details has estimates and unknown hours", () => {
  const [timedStop] = buildTimeline(createDay([PALACE, MARKET]), EMPTY_DETAILS, "en");

  expect(timedStop).toMatchObject({
    place: { name: PALACE.name },
    hasUnknownHours: true,
    conflict: null,
    routeToNext: { isEstimated: true },
  });
});

test("a day that starts just after midnight is in that evening's opening hours", () => {
  const details = buildDetails([{ ...toPlanPlace(MARKET), schedule: [SCHEDULES.bar] }], []);

  const [{ arrivalMinutes, conflict }] = buildTimeline(
    createDay([{ ...MARKET, visitMinutes: 60 }], "00:05"),
    details,
    "en",
  );

  expect([formatClockTime(arrivalMinutes), conflict]).toEqual(["00:05", null]);
});

test("an archived place is flagged", () => {
  const details = buildDetails([{ ...toPlanPlace(PALACE), isArchived: true }], []);

  expect(buildTimeline(createDay([PALACE]), details, "en")[0].conflict).toBe("archived");
});
