import { useAlarmLifecycle } from "@/hooks/useAlarmLifecycle";

/** Mounts with the navigator, because a pressed notification navigates at once. */
export function AlarmHost() {
  useAlarmLifecycle();
  return null;
}
