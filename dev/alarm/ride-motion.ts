import { getStop, type RidePath } from "@/lib/alarm/ride";
import { getStopIndex } from "@/lib/alarm/thresholds";
import type { Coordinates } from "@/lib/platform/location";

/** The position of a vehicle that moves at a constant speed from each stop to the next. */
export function getPositionAtOffset(path: RidePath, offsetSeconds: number): Coordinates {
  const index = getStopIndex(path, offsetSeconds);
  const start = getStop(path, index);
  const end = path.stops[index + 1];
  if (!end) return { lat: start.lat, lng: start.lng };
  const fraction =
    (offsetSeconds - start.offsetSeconds) / (end.offsetSeconds - start.offsetSeconds);
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lng: start.lng + (end.lng - start.lng) * fraction,
  };
}
