import { z } from "zod";
import { toIsoDate } from "@/lib/dates/calendar-dates";
import { isReviewDue, reviewStateSchema, scheduleReview } from "./review-schedule";

export const PASS_SCORE = 60;

export const progressRecordSchema = z.object({
  /** A `lesson` is a letter. An `exercise` (reading lesson, game, role-play) has no review. */
  kind: z.enum(["lesson", "phrase", "exercise"]),
  completed: z.boolean(),
  bestScore: z.int().min(0).max(100),
  updatedAt: z.iso.datetime(),
  review: reviewStateSchema.nullable(),
});

export type ProgressRecord = z.infer<typeof progressRecordSchema>;

/** Keyed by item id. */
export type Progress = Record<string, ProgressRecord>;

export interface PracticeResult {
  itemId: string;
  kind: ProgressRecord["kind"];
  /** From 0 to 100. */
  score: number;
}

export interface ReviewAnswer extends Omit<PracticeResult, "score"> {
  isCorrect: boolean;
}

export interface DueItem extends Omit<PracticeResult, "score"> {
  dueDate: string;
}

export function applyResult(
  record: ProgressRecord | undefined,
  { kind, score }: PracticeResult,
  now: Date,
): ProgressRecord {
  const isPassed = score >= PASS_SCORE;
  // An invalid record would make the whole store unreadable at the next launch.
  return progressRecordSchema.parse({
    kind,
    completed: record?.completed || isPassed,
    bestScore: Math.max(record?.bestScore ?? 0, Math.round(score)),
    updatedAt: now.toISOString(),
    review:
      kind === "exercise" ? null : scheduleReview(record?.review ?? null, isPassed, toIsoDate(now)),
  });
}

/** Reschedules the item. One answer is no score, so `bestScore` and `completed` stay unchanged. */
export function applyReviewAnswer(
  record: ProgressRecord | undefined,
  { kind, isCorrect }: ReviewAnswer,
  now: Date,
): ProgressRecord {
  return {
    ...(record ?? { kind, completed: false, bestScore: 0 }),
    updatedAt: now.toISOString(),
    review: scheduleReview(record?.review ?? null, isCorrect, toIsoDate(now)),
  };
}

/** Returns the items to review, the earliest `dueDate` first. */
export function listDueItems(progress: Progress, today: string): DueItem[] {
  return Object.entries(progress)
    .flatMap(([itemId, { kind, review }]) =>
      review && isReviewDue(review, today) ? { itemId, kind, dueDate: review.dueDate } : [],
    )
    .sort((first, second) => Date.parse(first.dueDate) - Date.parse(second.dueDate));
}

export function countCompleted(progress: Progress, items: readonly { id: string }[]): number {
  return items.filter(({ id }) => progress[id]?.completed).length;
}
