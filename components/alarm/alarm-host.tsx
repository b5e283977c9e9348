import { useEffect } from "react";
import { useAlarmLifecycle } from "@/hooks/useAlarmLifecycle";
import { useLocalizedRide } from "@/hooks/useTransitRoute";
import type { Ride } from "@/lib/alarm/ride";
import { selectRunningAlarm, useAlarmStore } from "@/stores/alarm";
import { updateRideNames } from "@/stores/alarm-controller";

/** Stores the names in the interface language, because notifications are built without React. */
function RideNameUpdater({ storedRide }: { storedRide: Ride }) {
  const ride = useLocalizedRide(storedRide);
  useEffect(() => {
    if (ride !== storedRide) updateRideNames(ride);
  }, [ride, storedRide]);
  return null;
}

/** Mounts with the navigator, because a pressed notification navigates at once. */
export function AlarmHost() {
  useAlarmLifecycle();
  const ride = useAlarmStore((state) => selectRunningAlarm(state)?.ride);
  return ride && <RideNameUpdater storedRide={ride} />;
}
