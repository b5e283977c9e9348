import { useMemo } from "react";
import { type DueItem, listDueItems } from "@/lib/learning/progress";
import { useProgressStore } from "@/stores/progress";
import { useLearningContent } from "./useLearningContent";
import { useLocalDay } from "./useLocalDay";

/** Returns the letters and phrases to review today, without those removed from the content. */
export function useDueItems(): DueItem[] {
  const progress = useProgressStore((state) => state.progress);
  const { lettersById, phrasesById } = useLearningContent();
  const { date } = useLocalDay();
  return useMemo(
    () =>
      listDueItems(progress, date).filter(
        ({ itemId }) => lettersById.has(itemId) || phrasesById.has(itemId),
      ),
    [date, lettersById, phrasesById, progress],
  );
}
