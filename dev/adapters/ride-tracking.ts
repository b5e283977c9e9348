import type { RideTrackingAdapter } from "@/lib/platform/ride-tracking";

export const devRideTracking: RideTrackingAdapter = {};
