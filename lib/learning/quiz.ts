export interface Choice {
  id: string;
  label: string;
  caption?: string;
  /** Whether `label` is Korean, whatever the interface language. */
  isKorean?: boolean;
  isCorrect: boolean;
}

/** Returns an integer from 0 to 100. */
export function calculateScore(correctCount: number, questionCount: number): number {
  return questionCount === 0 ? 0 : Math.round((100 * correctCount) / questionCount);
}
