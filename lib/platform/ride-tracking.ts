export type RideTrackingAdapter = object;
