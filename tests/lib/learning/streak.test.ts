import fc from "fast-check";
import { addDaysToDate } from "@/lib/dates/calendar-dates";
import { calculateStreak } from "@/lib/learning/streak";

const SEOUL_OFFSET_MINUTES = 540;
const LOS_ANGELES_OFFSET_MINUTES = -480;

function createPracticeDates(dates: string[], utcOffsetMinutes = SEOUL_OFFSET_MINUTES) {
  return Object.fromEntries(dates.map((date) => [date, { resultCount: 1, utcOffsetMinutes }]));
}

function getDayCount(practiceDates, date: string, utcOffsetMinutes = SEOUL_OFFSET_MINUTES) {
  return calculateStreak(practiceDates, { date, utcOffsetMinutes }).currentDayCount;
}

const IN_SEOUL = createPracticeDates(["2027-01-03", "2027-01-04"]);
const IN_LOS_ANGELES = createPracticeDates(
  ["2027-01-03", "2027-01-04"],
  LOS_ANGELES_OFFSET_MINUTES,
);

test("the streak is 0 without practice", () => {
  expect(getDayCount({}, "2027-01-04")).toBe(0);
});

test("the streak lasts through the day after the last practice", () => {
  expect(getDayCount(IN_SEOUL, "2027-01-05")).toBe(2);
});

test("a date without practice ends the streak", () => {
  expect(getDayCount(IN_SEOUL, "2027-01-06")).toBe(0);
});

test("the streak is active after a flight to Korea that skips a date", () => {
  expect(getDayCount(IN_LOS_ANGELES, "2027-01-06")).toBe(2);
});

test("practice after a flight to Korea extends the streak", () => {
  const practiceDates = { ...IN_LOS_ANGELES, ...createPracticeDates(["2027-01-06", "2027-01-07"]) };

  expect(getDayCount(practiceDates, "2027-01-07")).toBe(4);
});

test("a flight does not cover two missing dates", () => {
  expect(getDayCount(IN_LOS_ANGELES, "2027-01-07")).toBe(0);
});

test("a flight home to the previous date keeps the whole streak", () => {
  expect(getDayCount(IN_SEOUL, "2027-01-03", LOS_ANGELES_OFFSET_MINUTES)).toBe(2);
});

test("the start of daylight saving time does not cover a missing date", () => {
  expect(getDayCount(IN_LOS_ANGELES, "2027-01-06", LOS_ANGELES_OFFSET_MINUTES + 60)).toBe(0);
});

test("a future date recorded under a wrong clock is ignored", () => {
  expect(getDayCount({ ...IN_SEOUL, ...createPracticeDates(["2031-01-01"]) }, "2027-01-04")).toBe(
    2,
  );
});

test("the longest streak outlasts the current one", () => {
  const today = { date: "2027-02-01", utcOffsetMinutes: SEOUL_OFFSET_MINUTES };

  const streak = calculateStreak({ ...IN_SEOUL, ...createPracticeDates([today.date]) }, today);

  expect(streak).toEqual({ currentDayCount: 1, longestDayCount: 2 });
});

test("any run of consecutive dates counts in full, whatever the order of its records", () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.integer({ min: 1, max: 70 }), (dayOffset, dayCount) => {
      const today = addDaysToDate("2027-01-01", dayOffset);
      const dates = Array.from({ length: dayCount }, (_, index) => addDaysToDate(today, -index));

      expect(getDayCount(createPracticeDates(dates), today)).toBe(dayCount);
    }),
    { seed: 1 },
  );
});
