import type { RideTrackingAdapter } from "@/lib/platform/ride-tracking";

export function createFakeRideTracking(): RideTrackingAdapter {
  return {};
}
