import type { RideTrackingAdapter } from "@/lib/platform/ride-tracking";

export const nativeRideTracking: RideTrackingAdapter = {};
