import { useMemo, useState } from "react";
import { getRideKey, type Ride, type Stop } from "@/lib/alarm/ride";
import { findNearestStop, findRides, findStop, type TransitRoute } from "@/lib/alarm/ride-planning";
import type { Coordinates } from "@/lib/platform/location";

export type StopField = "boarding" | "destination";

export interface RideSelection {
  boarding: Stop | undefined;
  destination: Stop | undefined;
  /** The field that `selectStop` sets. */
  activeField: StopField;
  rides: Ride[];
  ride: Ride | undefined;
  activateField: (field: StopField) => void;
  selectStop: (stop: Stop) => void;
  selectRide: (rideKey: string) => void;
}

/** Returns the stop with `stopId`, or else the stop nearest to `position`. */
function useStop(route: TransitRoute, stopId: string | undefined, position: Coordinates | null) {
  return useMemo(
    () => findStop(route, stopId) ?? (position ? findNearestStop(route, position) : undefined),
    [route, stopId, position],
  );
}

export function useRideSelection(
  route: TransitRoute,
  positions: Record<StopField, Coordinates | null>,
): RideSelection {
  const [stopIds, setStopIds] = useState<Partial<Record<StopField, string>>>({});
  const [requestedField, activateField] = useState<StopField>("destination");
  const [rideKey, selectRide] = useState<string>();
  const boarding = useStop(route, stopIds.boarding, positions.boarding);
  const destination = useStop(route, stopIds.destination, positions.destination);
  const activeField = boarding ? requestedField : "boarding";
  const rides = useMemo(
    () => (boarding && destination ? findRides(route, boarding, destination) : []),
    [route, boarding, destination],
  );
  const ride = rides.find((option) => getRideKey(option) === rideKey) ?? rides[0];

  function selectStop(stop: Stop): void {
    // Storing the boarding stop keeps a later position from changing a selected ride.
    setStopIds({ ...stopIds, boarding: boarding?.id, [activeField]: stop.id });
    activateField("destination");
  }

  return { boarding, destination, activeField, rides, ride, activateField, selectStop, selectRide };
}
