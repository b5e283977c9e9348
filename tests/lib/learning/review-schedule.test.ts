import { scheduleReview } from "@/lib/learning/review-schedule";

const TODAY = "2027-01-10";

test("a new item is due tomorrow", () => {
  expect(scheduleReview(null, true, TODAY)).toEqual({ level: 0, dueDate: "2027-01-11" });
});

test("a pass on the due date doubles the interval", () => {
  expect(scheduleReview({ level: 2, dueDate: TODAY }, true, TODAY)).toEqual({
    level: 3,
    dueDate: "2027-01-18",
  });
});

test("a pass before the due date changes nothing", () => {
  const review = { level: 2, dueDate: "2027-01-12" };

  expect(scheduleReview(review, true, TODAY)).toEqual(review);
});

test("a failure resets the interval to one day", () => {
  expect(scheduleReview({ level: 5, dueDate: "2027-02-01" }, false, TODAY)).toEqual({
    level: 0,
    dueDate: "2027-01-11",
  });
});

test("the interval stops growing at 128 days", () => {
  expect(scheduleReview({ level: 7, dueDate: TODAY }, true, TODAY).dueDate).toBe("2027-05-18");
});
