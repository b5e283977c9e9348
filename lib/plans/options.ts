import type { Schemas } from "@/lib/api/types";

export const BUDGETS = ["low", "mid", "high"] as const satisfies readonly Schemas["Budget"][];
export const PACES = ["relaxed", "normal", "packed"] as const satisfies readonly Schemas["Pace"][];

export const REASON_CODES = [
  "lunch",
  "dinner",
  "sunset",
  "night_view",
  "nightlife",
  "cafe_break",
  "market_day",
  "top_sight",
  "indoor_rain",
  "indoor_heat",
  "indoor_cold",
  "in_season",
  "free_entry",
  "near_start",
  "nearby",
  "recommended",
  "nearest_open",
] as const satisfies readonly Schemas["ReasonCode"][];

export const NOTE_CODES = [
  "no_forecast",
  "rain",
  "rainy_season",
  "heat",
  "cold",
  "borrowed_places",
  "fewer_stops",
  "no_lunch_stop",
  "late_start",
  "position_ignored",
] as const satisfies readonly Schemas["NoteCode"][];

export type PlanOptions = Pick<
  Schemas["PlanRequest"],
  "region" | "startDate" | "endDate" | "budget" | "pace"
>;
