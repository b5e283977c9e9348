import { getRideStatus, type RideStatus } from "@/lib/alarm/ride-status";
import type { Alarm } from "@/stores/alarm";
import { useNow } from "./useNow";

const REFRESH_INTERVAL_MS = 5_000;

export function useRideStatus({ ride, tracker }: Alarm): RideStatus {
  return getRideStatus(ride, tracker, useNow(REFRESH_INTERVAL_MS));
}
