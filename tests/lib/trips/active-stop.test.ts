import { FIXTURE_DATE } from "@/dev/api/fixtures/places";
import { TWO_DAY_PLAN } from "@/dev/api/fixtures/plans";
import { findActiveStop } from "@/lib/trips/active-stop";
import { buildPlanDetails } from "@/lib/trips/details";
import { buildTimeline } from "@/lib/trips/timeline";
import { createSampleTrip } from "@/tests/support/trips";

function createTimeline(startTime = "10:00") {
  const day = { ...createSampleTrip().days[0], startTime };
  return buildTimeline(day, buildPlanDetails(TWO_DAY_PLAN), "en");
}

test.each([
  ["08:00", 0, "next"],
  ["10:00", 0, "current"],
  ["11:00", 1, "next"],
  ["14:14", 2, "current"],
])("at %s the active stop has index %i and phase %s", (time, stopIndex, phase) => {
  const timeline = createTimeline();

  const activeStop = findActiveStop(timeline, FIXTURE_DATE, { date: FIXTURE_DATE, time });

  expect(activeStop).toEqual({ stopId: timeline[stopIndex].stop.id, phase });
});

test.each([
  ["2027-03-09", "23:59"],
  [FIXTURE_DATE, "14:15"],
  ["2027-03-11", "10:30"],
])("on %s at %s no stop is active", (date, time) => {
  expect(findActiveStop(createTimeline(), FIXTURE_DATE, { date, time })).toBeNull();
});

test("a visit stays current after midnight", () => {
  const timeline = createTimeline("23:30");

  const activeStop = findActiveStop(timeline, FIXTURE_DATE, { date: "2027-03-11", time: "00:10" });

  expect(activeStop).toEqual({ stopId: timeline[0].stop.id, phase: "current" });
});
