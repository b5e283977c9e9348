import fc from "fast-check";
import { addDaysToDate, countDaysBetween } from "@/lib/dates/calendar-dates";
import { getKoreaTime } from "@/lib/dates/korea-time";

test("an evening in Los Angeles is the next day in Korea", () => {
  expect(getKoreaTime(Date.parse("2027-03-01T18:30:00-08:00"))).toEqual({
    date: "2027-03-02",
    time: "11:30",
  });
});

test("counting days reverses adding them", () => {
  fc.assert(
    fc.property(fc.integer({ min: -800, max: 800 }), (dayCount) => {
      expect(countDaysBetween("2027-03-10", addDaysToDate("2027-03-10", dayCount))).toBe(dayCount);
    }),
    { seed: 1 },
  );
});
