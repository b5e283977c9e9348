import { useMemo } from "react";
import { getLocalDay, type LocalDay } from "@/lib/learning/streak";
import { useNow } from "./useNow";

/** Returns the device's current date. The object changes only with the date or the time zone. */
export function useLocalDay(): LocalDay {
  const { date, utcOffsetMinutes } = getLocalDay(new Date(useNow()));
  return useMemo(() => ({ date, utcOffsetMinutes }), [date, utcOffsetMinutes]);
}
