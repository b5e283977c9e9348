import { z } from "zod";
import { tripSchema } from "@/lib/trips/trip";
import { createPersistedStore } from "./persistence";

const draftSchema = z.object({
  trip: tripSchema,
  isEdited: z.boolean(),
  /** How the planner was called. Null for a manual trip. */
  planInput: z.object({ isFromNow: z.boolean(), seed: z.int() }).nullable(),
});

export type Draft = z.infer<typeof draftSchema>;

export const useTripDraftStore = createPersistedStore(
  {
    scope: "account",
    name: "trip-draft",
    version: 1,
    schema: z.object({ draft: draftSchema.nullable() }),
  },
  { draft: null },
);

export function setDraft(draft: Draft | null): void {
  useTripDraftStore.setState({ draft });
}

/** Selects the draft if discarding it needs a confirmation: it is edited, or a multi-day plan. */
export function selectProtectedDraft({ draft }: { draft: Draft | null }): Draft | null {
  const isMultiDayPlan = draft?.trip.source === "ai" && draft.trip.days.length > 1;
  return draft?.isEdited || isMultiDayPlan ? draft : null;
}
