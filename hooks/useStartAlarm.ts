import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { Ride } from "@/lib/alarm/ride";
import { playHaptic } from "@/lib/haptics";
import { getRunningAlarm } from "@/stores/alarm";
import { armAlarm } from "@/stores/alarm-controller";
import { setPendingRide } from "@/stores/pending-ride";

interface AlarmStarter {
  startAlarm: (ride: Ride) => void;
  isStarting: boolean;
}

/** Arms `ride` and shows it. Resolves to false when it cannot be armed. */
export async function armAndOpenAlarm(ride: Ride): Promise<boolean> {
  if (!(await armAlarm(ride))) return false;
  playHaptic("success");
  router.dismissTo("/alarm");
  return true;
}

/** Arms a ride at once, unless a permission is missing or it would replace a running alarm. */
export function useStartAlarm(): AlarmStarter {
  const { mutate, isPending } = useMutation({
    async mutationFn(ride: Ride) {
      if (!getRunningAlarm() && (await armAndOpenAlarm(ride))) return;
      setPendingRide(ride);
      router.push("/alarm/start");
    },
  });
  return { startAlarm: mutate, isStarting: isPending };
}
