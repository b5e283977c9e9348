import { z } from "zod";
import { ApiError } from "@/lib/api/errors";
import { REGIONS } from "@/lib/places/regions";
import { countRangeDays } from "./date-range";
import { BUDGETS, PACES, type PlanOptions } from "./options";

export const MAX_PLAN_DAYS = 7;

// The form's errors use the server's codes, so one translation serves both.
const errorCodeSchema = z
  .enum(["plan_too_long", "end_before_start", "no_open_places", "invalid_request"])
  .catch("invalid_request");

export const planFormSchema = z
  .object({
    region: z.enum(REGIONS),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    budget: z.enum(BUDGETS),
    pace: z.enum(PACES),
  })
  .refine((range) => countRangeDays(range) >= 1, { path: ["endDate"], error: "end_before_start" })
  .refine((range) => countRangeDays(range) <= MAX_PLAN_DAYS, {
    path: ["endDate"],
    error: "plan_too_long",
  });

export function parseErrorCode(message: string | undefined): z.infer<typeof errorCodeSchema> {
  return errorCodeSchema.parse(message);
}

/** Returns the form field that a 422 reply names, with the reply's code. */
export function getRejectedField(
  error: unknown,
): { field: keyof PlanOptions; code: string } | null {
  if (!(error instanceof ApiError)) return null;
  const { data: field } = planFormSchema.keyof().safeParse(error.field);
  return field ? { field, code: error.code } : null;
}
