import { listActivityWeeks, listRecentDays } from "@/lib/learning/activity";

test("weeks start on Monday and end with the current one", () => {
  const weeks = listActivityWeeks({}, "2027-01-10", 2);

  expect(weeks.map(({ startDate }) => startDate)).toEqual(["2026-12-28", "2027-01-04"]);
});

test("a day's level rises with its result count", () => {
  const practiceDates = {
    "2027-01-07": { resultCount: 1 },
    "2027-01-08": { resultCount: 4 },
    "2027-01-10": { resultCount: 50 },
  };

  expect(listRecentDays(practiceDates, "2027-01-10").map(({ level }) => level)).toEqual([
    0, 0, 0, 1, 2, 0, 3,
  ]);
});
