import { z } from "zod";
import {
  applyResult,
  applyReviewAnswer,
  type PracticeResult,
  type ProgressRecord,
  progressRecordSchema,
  type ReviewAnswer,
} from "@/lib/learning/progress";
import { createPersistedStore } from "./persistence";
import { recordPractice } from "./practice-dates";

const progressSchema = z.object({ progress: z.record(z.string(), progressRecordSchema) });

export const useProgressStore = createPersistedStore(
  { scope: "account", name: "progress", version: 1, schema: progressSchema },
  { progress: {} },
);

function getRecord(itemId: string): ProgressRecord | undefined {
  return useProgressStore.getState().progress[itemId];
}

function saveRecord(itemId: string, record: ProgressRecord): void {
  useProgressStore.setState(({ progress }) => ({ progress: { ...progress, [itemId]: record } }));
}

/** Updates the item's best score and review schedule, and extends the streak. */
export function recordResult(result: PracticeResult): void {
  saveRecord(result.itemId, applyResult(getRecord(result.itemId), result, new Date()));
  recordPractice();
}

/** Updates the item's review schedule and extends the streak. */
export function recordReview(answer: ReviewAnswer): void {
  saveRecord(answer.itemId, applyReviewAnswer(getRecord(answer.itemId), answer, new Date()));
  recordPractice();
}
