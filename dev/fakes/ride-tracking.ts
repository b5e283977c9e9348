import type { Coordinates } from "@/lib/platform/location";
import type {
  FixListener,
  LocationAccess,
  RideTrackingAdapter,
} from "@/lib/platform/ride-tracking";

const FIX_ACCURACY_METERS = 20;

interface FakeRideTracking extends RideTrackingAdapter {
  access: LocationAccess;
  /** What the user answers when `access` is undetermined. */
  promptAnswer: LocationAccess;
  isTracking: boolean;
  /** Delivers a fix taken now at `position`, if updates are started. */
  emitFix(position: Coordinates): Promise<void>;
}

export function createFakeRideTracking(): FakeRideTracking {
  let fixListener: FixListener | undefined;
  const tracking: FakeRideTracking = {
    access: "precise",
    promptAnswer: "precise",
    isTracking: false,
    getAccess: async () => tracking.access,
    async requestAccess() {
      if (tracking.access === "undetermined") tracking.access = tracking.promptAnswer;
    },
    setFixListener(listener) {
      fixListener = listener;
    },
    async startUpdates() {
      tracking.isTracking = true;
    },
    async stopUpdates() {
      tracking.isTracking = false;
    },
    async emitFix({ lat, lng }) {
      const fix = { lat, lng, accuracyMeters: FIX_ACCURACY_METERS, timestampMs: Date.now() };
      if (tracking.isTracking) await fixListener?.([fix]);
    },
  };
  return tracking;
}
