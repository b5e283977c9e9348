import { View } from "react-native";
import { PlaceImage } from "@/components/places/place-image";
import { Text } from "@/components/ui/text";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useTextContext } from "@/hooks/useTextContext";
import { getRegionCover } from "@/lib/covers/cover-art";
import { listStops, type Trip } from "@/lib/trips/trip";
import { formatDateRange, getTripTitle } from "@/lib/trips/wording";

interface TripSummaryProps {
  trip: Trip;
}

export function TripHeading({ trip }: TripSummaryProps) {
  const context = useTextContext();
  const stopCount = context.t("trips.stopCount", { count: listStops(trip).length });
  return (
    <View className="flex-1">
      <Text variant="header" size={16} numberOfLines={2}>
        {getTripTitle(trip, context.t)}
      </Text>
      <Text variant="caption" className="text-muted-foreground">
        {`${formatDateRange(trip, context)} · ${stopCount}`}
      </Text>
    </View>
  );
}

export function TripSummary({ trip }: TripSummaryProps) {
  const { isSingleColumn } = useLayoutSize();
  return (
    <View className="flex-row items-center gap-3">
      {!isSingleColumn && (
        <PlaceImage art={getRegionCover(trip.region)} className="h-12 w-12 rounded-xl" />
      )}
      <TripHeading trip={trip} />
    </View>
  );
}
