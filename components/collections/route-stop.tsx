import { useRouter } from "expo-router";
import { getDistance } from "geolib";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { OpenStateLabel } from "@/components/places/open-state-label";
import { PlaceImage } from "@/components/places/place-image";
import { TouchableCard } from "@/components/ui/card";
import { KoreanText, Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/useFormatters";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import type { CoveredPlace } from "@/lib/places/covers";
import type { PlaceSummary } from "@/lib/places/types";

// Stops closer than this share an entrance, and their distance would read as "0 m".
const MIN_SHOWN_DISTANCE_METERS = 50;

interface RouteStopProps extends CoveredPlace<PlaceSummary> {
  number: number;
  nextPlace?: PlaceSummary;
}

function StopCard({ place, art }: CoveredPlace<PlaceSummary>) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const router = useRouter();
  const { isSingleColumn } = useLayoutSize();
  return (
    <TouchableCard
      className="flex-row items-center gap-3 p-3"
      onPress={() => router.push(`/places/${place.id}`)}
    >
      {!isSingleColumn && (
        <PlaceImage art={art} photoUrl={place.coverPhotoUrl} className="h-16 w-16" />
      )}
      <View className="flex-1">
        <Text variant="label" maxFontSizeMultiplier={1.7}>
          {place.name}
        </Text>
        {place.name !== place.nameKo && (
          <KoreanText variant="caption" className="text-muted-foreground">
            {place.nameKo}
          </KoreanText>
        )}
        <Text variant="caption" className="text-muted-foreground">
          {t("collections.stopDuration", { duration: formatDuration(place.visitMinutes) })}
        </Text>
        <OpenStateLabel state={place.openState} />
      </View>
    </TouchableCard>
  );
}

export function RouteStop({ place, art, number, nextPlace }: RouteStopProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const distanceMeters = nextPlace ? getDistance(place, nextPlace) : 0;
  return (
    <View className="flex-row gap-2.5">
      <View className="items-center">
        <View className="h-7 w-7 items-center justify-center rounded-full bg-primary">
          <Text
            variant="caption"
            weight="bold"
            maxFontSizeMultiplier={1.3}
            className="text-primary-foreground"
          >
            {number}
          </Text>
        </View>
        {nextPlace && <View className="w-0.5 flex-1 bg-border" />}
      </View>
      <View className="flex-1 gap-2.5 pb-2.5">
        <StopCard place={place} art={art} />
        {distanceMeters >= MIN_SHOWN_DISTANCE_METERS && (
          <Text variant="caption" className="px-3 text-muted-foreground">
            {t("collections.nextStopDistance", { distance: formatDistance(distanceMeters) })}
          </Text>
        )}
      </View>
    </View>
  );
}
