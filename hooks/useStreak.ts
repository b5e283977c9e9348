import { useMemo } from "react";
import { calculateStreak, type Streak } from "@/lib/learning/streak";
import { usePracticeDatesStore } from "@/stores/practice-dates";
import { useLocalDay } from "./useLocalDay";

export function useStreak(): Streak {
  const practiceDates = usePracticeDatesStore((state) => state.practiceDates);
  const today = useLocalDay();
  return useMemo(() => calculateStreak(practiceDates, today), [practiceDates, today]);
}
