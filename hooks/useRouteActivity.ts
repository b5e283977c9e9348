import { useLocalSearchParams } from "expo-router";
import { ACTIVITY_IDS, type ActivityId } from "@/lib/practice/activities";

export function useRouteActivity(): ActivityId | undefined {
  const { activityId } = useLocalSearchParams();
  return ACTIVITY_IDS.find((id) => id === activityId);
}
