import { useRouter } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ConflictLabel } from "@/components/account/conflict-notice";
import { PlaceImage } from "@/components/places/place-image";
import { TouchableCard } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useKoreaTime } from "@/hooks/useKoreaTime";
import { getRegionCover } from "@/lib/covers/cover-art";
import { attachPlaceCovers } from "@/lib/places/covers";
import { listStops, type Trip } from "@/lib/trips/trip";
import { describeCountdown } from "@/lib/trips/wording";
import { useTripDetailsStore } from "@/stores/trip-details";
import { TripHeading } from "./trip-summary";

const MAX_COVER_COUNT = 3;

interface TripCardProps {
  trip: Trip;
}

function TripCovers({ trip }: TripCardProps) {
  const resolvedPlaces = useTripDetailsStore((details) => details.places);
  const stops = listStops(trip).slice(0, MAX_COVER_COUNT);
  const covers = attachPlaceCovers(
    stops.map(({ id, placeId, place }) => ({ ...place, id: placeId, stopId: id })),
  );
  return (
    <View className="h-32 flex-row gap-0.5">
      {covers.length === 0 && (
        <PlaceImage art={getRegionCover(trip.region)} className="flex-1 rounded-none" />
      )}
      {covers.map(({ place, art }) => (
        <PlaceImage
          key={place.stopId}
          art={art}
          photoUrl={resolvedPlaces[place.id]?.coverPhotoUrl}
          className="flex-1 rounded-none"
        />
      ))}
    </View>
  );
}

export function TripCard({ trip }: TripCardProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const countdown = describeCountdown(trip, useKoreaTime().date, t);
  return (
    <TouchableCard className="overflow-hidden p-0" onPress={() => router.push(`/trips/${trip.id}`)}>
      <TripCovers trip={trip} />
      <View className="gap-0.5 px-4 py-3">
        <View className="flex-row items-center gap-2">
          <TripHeading trip={trip} />
          <Icon icon={ChevronRight} color="mutedForeground" size={18} />
        </View>
        {countdown ? (
          <Text variant="caption" weight="semibold" className="text-primary">
            {countdown}
          </Text>
        ) : null}
        <ConflictLabel collection="trips" recordId={trip.id} />
      </View>
    </TouchableCard>
  );
}
