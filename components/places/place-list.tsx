import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type Ref, useMemo } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { useThumbnailSize } from "@/hooks/useThumbnailSize";
import { attachPlaceCovers, type CoveredPlace } from "@/lib/places/covers";
import type { PlaceSummary } from "@/lib/places/types";
import { PlaceRow } from "./place-row";

// Lets the last row scroll clear of a floating button.
const BOTTOM_PADDING = 72;
const SKELETON_ROW_KEYS = [1, 2, 3, 4, 5];

export type PlaceListRef = FlashListRef<CoveredPlace<PlaceSummary>>;

interface PlaceListProps
  extends Omit<FlashListProps<CoveredPlace<PlaceSummary>>, "data" | "renderItem"> {
  places: PlaceSummary[];
  ref?: Ref<PlaceListRef>;
}

export function PlaceList({ places, ...props }: PlaceListProps) {
  const insets = useSafeAreaInsets();
  const rows = useMemo(() => attachPlaceCovers(places), [places]);
  return (
    <FlashList
      data={rows}
      keyExtractor={({ place }) => place.id}
      renderItem={({ item }) => (
        <View className="px-4 py-2">
          <PlaceRow {...item} />
        </View>
      )}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: insets.bottom + BOTTOM_PADDING }}
      {...props}
    />
  );
}

export function PlaceListSkeleton() {
  const thumbnailSize = useThumbnailSize();
  return (
    <SkeletonGroup className="gap-4 px-4 py-2">
      {SKELETON_ROW_KEYS.map((key) => (
        <View key={key} className="flex-row items-center gap-3">
          <View style={thumbnailSize}>
            <Skeleton className="h-full rounded-button" />
          </View>
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-4 w-4/5" />
            <Skeleton className="h-3 w-3/5" />
            <Skeleton className="h-3 w-2/5" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
