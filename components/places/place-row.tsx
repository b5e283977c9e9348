import { useRouter } from "expo-router";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { mergeClasses } from "@/lib/class-names";
import type { CoverArt } from "@/lib/covers/cover-art";
import type { PlaceSummary } from "@/lib/places/types";
import { OpenStateLabel } from "./open-state-label";
import { PlaceImage } from "./place-image";
import { PlaceRatings } from "./place-ratings";
import { PlaceSubtitle } from "./place-subtitle";

interface PlaceRowProps {
  place: PlaceSummary;
  art: CoverArt;
}

export function PlaceRow({ place, art }: PlaceRowProps) {
  const router = useRouter();
  const { isCompact, isSingleColumn } = useLayoutSize();
  return (
    <Touchable
      className="flex-row items-center gap-3"
      onPress={() => router.push(`/places/${place.id}`)}
    >
      <PlaceImage
        art={art}
        photoUrl={place.coverPhotoUrl}
        className={mergeClasses(
          "h-[104px] w-[104px]",
          isCompact && "h-20 w-20",
          isSingleColumn && "h-14 w-14",
        )}
      />
      <View className="flex-1 gap-0.5">
        <Text variant="header" size={16} numberOfLines={3}>
          {place.name}
        </Text>
        <PlaceSubtitle place={place} numberOfLines={2} />
        <OpenStateLabel state={place.openState} />
        <PlaceRatings place={place} />
      </View>
    </Touchable>
  );
}
