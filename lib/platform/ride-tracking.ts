import type { Coordinates } from "./location";

export interface Fix extends Coordinates {
  /** The radius of uncertainty; Infinity when the device reports none. */
  accuracyMeters: number;
  timestampMs: number;
}

export type LocationAccess = "precise" | "approximate" | "undetermined" | "denied" | "servicesOff";

/** The text of the notification that Android shows while it tracks. */
export interface TrackingNotice {
  title: string;
  body: string;
}

export type FixListener = (fixes: Fix[]) => Promise<void>;

export interface RideTrackingAdapter {
  /** Never shows a prompt. */
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompt if it can still be shown. */
  requestAccess(): Promise<void>;
  /** Replaces the listener. It is also called in the background, without a React tree. */
  setFixListener(listener: FixListener): void;
  /** Starts updates that continue in the background. Android rejects unless the app is visible. */
  startUpdates(notice: TrackingNotice): Promise<void>;
  stopUpdates(): Promise<void>;
}
