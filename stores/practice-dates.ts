import { z } from "zod";
import { getLocalDay, practiceDateSchema } from "@/lib/learning/streak";
import { createPersistedStore } from "./persistence";

const practiceDatesSchema = z.object({
  practiceDates: z.record(z.iso.date(), practiceDateSchema),
});

export const usePracticeDatesStore = createPersistedStore(
  { scope: "account", name: "practice-dates", version: 1, schema: practiceDatesSchema },
  { practiceDates: {} },
);

/** Counts one finished activity toward today's streak and heatmap cell. */
export function recordPractice(): void {
  const { date, utcOffsetMinutes } = getLocalDay(new Date());
  usePracticeDatesStore.setState(({ practiceDates }) => {
    const record = practiceDates[date] ?? { resultCount: 0, utcOffsetMinutes };
    return {
      practiceDates: {
        ...practiceDates,
        [date]: { ...record, resultCount: record.resultCount + 1 },
      },
    };
  });
}
