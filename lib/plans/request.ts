import type { Schemas } from "@/lib/api/types";
import { getKoreaTime } from "@/lib/dates/korea-time";
import type { LocationAdapter } from "@/lib/platform/location";
import { applyTimeout } from "@/lib/timeout";
import { DEFAULT_START_TIME } from "@/lib/trips/trip";
import { createDateRange } from "./date-range";
import type { PlanOptions } from "./options";

export const POSITION_TIMEOUT_MS = 2_000;

export interface PlanInput {
  options: PlanOptions;
  /** Replaces the dates of `options` with the rest of today, and starts at the user's position. */
  isFromNow: boolean;
  seed: number;
}

export async function buildPlanRequest(
  { options, isFromNow, seed }: PlanInput,
  location: LocationAdapter,
): Promise<Schemas["PlanRequest"]> {
  const { region, startDate, endDate, budget, pace } = options;
  const request = { region, startDate, endDate, budget, pace, seed };
  const { date, time } = getKoreaTime();
  if (isFromNow) {
    const startPosition = await applyTimeout(location.getPosition(), POSITION_TIMEOUT_MS).catch(
      () => null,
    );
    return {
      ...request,
      ...createDateRange(date),
      startTime: time,
      startPosition,
      inferRegion: true,
    };
  }
  const hasFirstDayStarted = startDate === date && time > DEFAULT_START_TIME;
  return hasFirstDayStarted ? { ...request, startTime: time } : request;
}
