import { ActiveRide } from "@/components/alarm/active-ride";
import { RoutePicker } from "@/components/alarm/route-picker";
import { Screen } from "@/components/ui/screen";
import { useNow } from "@/hooks/useNow";
import { isRideCurrent } from "@/lib/alarm/ride-status";
import { useAlarmStore } from "@/stores/alarm";

export default function AlarmScreen() {
  const alarm = useAlarmStore((state) => state.alarm);
  const nowMs = useNow();
  const hasRide = alarm !== null && isRideCurrent(alarm.tracker, nowMs);
  return <Screen>{hasRide ? <ActiveRide key={alarm.id} alarm={alarm} /> : <RoutePicker />}</Screen>;
}
