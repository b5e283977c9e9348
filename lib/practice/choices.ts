import type { SpokenItem } from "@/lib/learning/content";
import type { Choice } from "@/lib/learning/quiz";

export function createKoreanChoice(
  { id, ko, romanization }: SpokenItem,
  { isCorrect, showsRomanization }: { isCorrect: boolean; showsRomanization: boolean },
): Choice {
  const caption = showsRomanization ? romanization : undefined;
  return { id, label: ko, caption, isKorean: true, isCorrect };
}
