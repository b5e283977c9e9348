import type { Coordinates, LocationAdapter } from "@/lib/platform/location";

interface FakeLocation extends LocationAdapter {
  /** Grants the permission. A `position` of null simulates a device without a fix. */
  setPosition(position: Coordinates | null): void;
}

/** Denies the permission until `setPosition` is called. */
export function createFakeLocation(): FakeLocation {
  let isGranted = false;
  let position: Coordinates | null = null;
  return {
    hasPermission: async () => isGranted,
    requestPermission: async () => isGranted,
    getPosition: async () => position,
    setPosition(nextPosition) {
      isGranted = true;
      position = nextPosition;
    },
  };
}
