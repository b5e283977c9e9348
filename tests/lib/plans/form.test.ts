import fc from "fast-check";
import { getMonthStart, listMonthWeeks } from "@/lib/plans/calendar";
import {
  countRangeDays,
  createDateRange,
  getDefaultStartDate,
  listRangeDates,
} from "@/lib/plans/date-range";
import { planFormSchema } from "@/lib/plans/form";
import { PLAN_OPTIONS } from "@/tests/support/trips";

test.each([
  ["2027-03-09", "end_before_start"],
  ["2027-03-10", undefined],
  ["2027-03-16", undefined],
  ["2027-03-17", "plan_too_long"],
])("a plan from 10 March to %s has the error %s", (endDate, expectedError) => {
  expect(planFormSchema.safeParse({ ...PLAN_OPTIONS, endDate }).error?.issues[0].message).toBe(
    expectedError,
  );
});

test.each([
  ["11:59", "2027-12-31"],
  ["12:00", "2028-01-01"],
])("at %s on 31 December a new trip starts on %s", (time, expectedDate) => {
  expect(getDefaultStartDate({ date: "2027-12-31", time })).toBe(expectedDate);
});

test.each([
  ["en", "2027-02-28"],
  ["de", "2027-03-01"],
])("the %s calendar of March 2027 starts on %s", (language, expectedDate) => {
  expect(listMonthWeeks("2027-03-01", language)[0][0]).toBe(expectedDate);
});

test("a month's weeks contain each of its dates once, in order", () => {
  fc.assert(
    fc.property(fc.nat(240), fc.constantFrom("en", "de"), (monthOffset, language) => {
      const startDate = getMonthStart("2027-01-31", monthOffset);
      const dayCount = countRangeDays({ startDate, endDate: getMonthStart(startDate, 1) }) - 1;

      const dates = listMonthWeeks(startDate, language).flat();

      expect(dates.filter((date) => date.startsWith(startDate.slice(0, 7)))).toEqual(
        listRangeDates(createDateRange(startDate, dayCount)),
      );
    }),
    { seed: 1 },
  );
});
