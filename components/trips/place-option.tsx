import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { PlaceImage } from "@/components/places/place-image";
import { PlaceSubtitle } from "@/components/places/place-subtitle";
import { Icon } from "@/components/ui/icon";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { Touchable, type TouchableProps } from "@/components/ui/touchable";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { mergeClasses } from "@/lib/class-names";
import type { CoveredPlace } from "@/lib/places/covers";
import type { PlaceSummary } from "@/lib/places/types";
import { MAX_PLACE_NAME_FONT_SCALE } from "@/lib/trips/font-scales";

const SKELETON_ROW_KEYS = [1, 2, 3, 4];

type OptionPlace = Pick<PlaceSummary, "name" | "nameKo" | "region" | "category" | "coverPhotoUrl">;

interface PlaceOptionProps extends CoveredPlace<OptionPlace>, TouchableProps {
  icon: LucideIcon;
  /** The last line of text. */
  children: ReactNode;
}

export function PlaceOption({ place, art, icon, children, ...props }: PlaceOptionProps) {
  const { isCompact, isSingleColumn } = useLayoutSize();
  const isChecked = props["aria-checked"] === true;
  return (
    <Touchable haptic="selection" className="flex-row items-center gap-3" {...props}>
      {!isSingleColumn && (
        <PlaceImage art={art} photoUrl={place.coverPhotoUrl} className="h-16 w-16" />
      )}
      <View className="flex-1">
        <Text variant="label" maxFontSizeMultiplier={MAX_PLACE_NAME_FONT_SCALE}>
          {place.name}
        </Text>
        <PlaceSubtitle place={place} hasCategory={!isCompact} numberOfLines={2} />
        {children}
      </View>
      <View
        className={mergeClasses(
          "h-10 w-10 items-center justify-center rounded-full",
          isChecked ? "bg-primary" : "bg-soft",
        )}
      >
        <Icon icon={icon} color={isChecked ? "primaryForeground" : "primary"} />
      </View>
    </Touchable>
  );
}

export function PlaceOptionsSkeleton({ className }: { className?: string }) {
  return (
    <SkeletonGroup className={mergeClasses("gap-3", className)}>
      {SKELETON_ROW_KEYS.map((key) => (
        <View key={key} className="flex-row items-center gap-3">
          <Skeleton className="h-16 w-16 rounded-button" />
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-4 w-4/5" />
            <Skeleton className="h-3 w-3/5" />
          </View>
          <Skeleton className="h-10 w-10 rounded-full" />
        </View>
      ))}
    </SkeletonGroup>
  );
}
