import { z } from "zod";
import { getKoreaTime } from "@/lib/dates/korea-time";
import { createDateRange, getDefaultStartDate } from "@/lib/plans/date-range";
import { BUDGETS, PACES, type PlanOptions } from "@/lib/plans/options";
import { createPersistedStore } from "./persistence";
import { updatePreferences, usePreferencesStore } from "./preferences";

const planPreferencesSchema = z.object({ budget: z.enum(BUDGETS), pace: z.enum(PACES) });

const usePlanPreferencesStore = createPersistedStore(
  { scope: "device", name: "plan-preferences", version: 1, schema: planPreferencesSchema },
  { budget: "mid", pace: "normal" },
);

/** Returns the last selected region, budget and pace, for a trip that starts today or tomorrow. */
export function getDefaultPlanOptions(dayCount = 1): PlanOptions {
  return {
    ...usePlanPreferencesStore.getState(),
    ...createDateRange(getDefaultStartDate(getKoreaTime()), dayCount),
    region: usePreferencesStore.getState().region,
  };
}

export function storePlanOptions({ region, budget, pace }: PlanOptions): void {
  usePlanPreferencesStore.setState({ budget, pace });
  updatePreferences({ region });
}
