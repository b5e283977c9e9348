import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { getKoreaTime } from "@/lib/dates/korea-time";
import type { Trip } from "@/lib/trips/trip";

/** Returns the selected day index, which starts at the `date` route parameter or else at today. */
export function useSelectedDay({ days }: Trip): [number, (dayIndex: number) => void] {
  const { date = getKoreaTime().date } = useLocalSearchParams<{ date?: string }>();
  const [dayIndex, setDayIndex] = useState(
    Math.max(
      0,
      days.findIndex((day) => day.date === date),
    ),
  );
  // An edit or a sync can remove the selected day.
  return [Math.min(dayIndex, days.length - 1), setDayIndex];
}
