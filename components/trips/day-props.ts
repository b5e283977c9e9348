import type { TimedStop } from "@/lib/trips/timeline";
import type { Trip } from "@/lib/trips/trip";

export interface DayProps {
  trip: Trip;
  dayIndex: number;
  timeline: TimedStop[];
}
