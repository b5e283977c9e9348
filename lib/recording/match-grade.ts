import { PASS_SCORE } from "@/lib/learning/progress";

const HIGH_MATCH_SCORE = 80;
/** A recording of another phrase usually scores below this value. */
export const MIN_MATCH_SCORE = 35;

export function getMatchGrade(score: number): "high" | "passed" | "partial" | "low" {
  if (score >= HIGH_MATCH_SCORE) return "high";
  if (score >= PASS_SCORE) return "passed";
  return score >= MIN_MATCH_SCORE ? "partial" : "low";
}
