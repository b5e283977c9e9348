import { BEACH, FIXTURE_DATE, MARKET, PALACE, TOWER } from "@/dev/api/fixtures/places";
import { TWO_DAY_PLAN } from "@/dev/api/fixtures/plans";
import { createFakeLocation } from "@/dev/fakes/location";
import { createDateRange } from "@/lib/plans/date-range";
import { buildIndoorDayRequest } from "@/lib/plans/day-requests";
import { buildPlanRequest, POSITION_TIMEOUT_MS } from "@/lib/plans/request";
import { buildPlanDetails } from "@/lib/trips/details";
import { buildTimeline } from "@/lib/trips/timeline";
import { createSampleTrip, PLAN_OPTIONS } from "@/tests/support/trips";

const FROM_NOW = { options: PLAN_OPTIONS, isFromNow: true, seed: 0 };

function buildSampleIndoorRequest(now) {
  const trip = createSampleTrip();
  const timeline = buildTimeline(trip.days[0], buildPlanDetails(TWO_DAY_PLAN), "en");
  return buildIndoorDayRequest(trip, trip.days[0], timeline, now).request;
}

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-03-10T15:20:00+09:00") }));

test("a plan from now uses Korea's date when UTC is still on the previous one", async () => {
  jest.setSystemTime(new Date("2027-03-11T23:30:00Z"));

  const request = await buildPlanRequest(FROM_NOW, createFakeLocation());

  expect(request).toMatchObject({ ...createDateRange("2027-03-12"), startTime: "08:30" });
});

test("a plan from now stops waiting for a position at the timeout", async () => {
  const request = buildPlanRequest(FROM_NOW, { getPosition: () => new Promise(() => {}) });

  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

  expect(await request).toMatchObject({ region: "seoul", startPosition: null });
});

test("a location error does not fail the plan", async () => {
  const location = { getPosition: () => Promise.reject(new Error("Location is unavailable")) };

  expect(await buildPlanRequest(FROM_NOW, location)).toMatchObject({ startPosition: null });
});

test.each([
  [FIXTURE_DATE, "15:20"],
  ["2027-03-11", undefined],
])("a form plan from %s has startTime %s", async (startDate, expectedTime) => {
  const options = { ...PLAN_OPTIONS, ...createDateRange(startDate) };

  const request = await buildPlanRequest(
    { options, isFromNow: false, seed: 0 },
    createFakeLocation(),
  );

  expect(request.startTime).toBe(expectedTime);
});

test("rain during a day re-plans only its unfinished stops", () => {
  expect(buildSampleIndoorRequest({ date: FIXTURE_DATE, time: "11:30" })).toMatchObject({
    startTime: "11:30",
    currentPlaceIds: [MARKET.id, TOWER.id],
    excludedPlaceIds: [PALACE.id, BEACH.id],
  });
});

test("rain on a later day re-plans all of its stops", () => {
  expect(buildSampleIndoorRequest({ date: "2027-03-09", time: "11:30" })).toMatchObject({
    startTime: "10:00",
    currentPlaceIds: [PALACE.id, MARKET.id, TOWER.id],
  });
});
