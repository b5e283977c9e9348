import { View } from "react-native";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";

const ROW_KEYS = [1, 2, 3, 4, 5];

export function StopPickerSkeleton() {
  return (
    <SkeletonGroup className="gap-2 px-4 py-2">
      <Skeleton className="h-[52px] rounded-button" />
      <Skeleton className="h-[52px] rounded-button" />
      <Skeleton className="mb-2 mt-1 h-12 rounded-button" />
      {ROW_KEYS.map((key) => (
        <View key={key} className="h-12 flex-row items-center gap-4 px-4">
          <Skeleton className="h-4 w-4 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/5" />
            <Skeleton className="h-3 w-1/4" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
