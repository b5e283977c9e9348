import { z } from "zod";
import { addDaysToDate } from "@/lib/dates/calendar-dates";

// The interval doubles with each level, from 1 day at level 0 to 128 days at MAX_REVIEW_LEVEL.
const MAX_REVIEW_LEVEL = 7;

export const reviewStateSchema = z.object({
  level: z.int().min(0),
  /** In the device's calendar. */
  dueDate: z.iso.date(),
});

export type ReviewState = z.infer<typeof reviewStateSchema>;

export function isReviewDue(review: ReviewState, today: string): boolean {
  return review.dueDate <= today;
}

/** Returns the state after an attempt. A pass before `dueDate` does not raise the level. */
export function scheduleReview(
  review: ReviewState | null,
  isPassed: boolean,
  today: string,
): ReviewState {
  if (review && isPassed && !isReviewDue(review, today)) return review;
  const level = review && isPassed ? Math.min(review.level + 1, MAX_REVIEW_LEVEL) : 0;
  return { level, dueDate: addDaysToDate(today, 2 ** level) };
}
