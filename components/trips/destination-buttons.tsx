import { View } from "react-native";
import { DirectionsButton } from "@/components/directions/directions-button";
import { TaxiCardButton } from "@/components/directions/taxi-card-button";
import type { TimedStop } from "@/lib/trips/timeline";

interface DestinationButtonsProps {
  place: TimedStop["place"];
  onNavigate: () => void;
}

export function DestinationButtons({ place, onNavigate }: DestinationButtonsProps) {
  const destination = { ...place, placeId: place.id };
  return (
    <View className="flex-row flex-wrap gap-2">
      <TaxiCardButton
        size="small"
        destination={destination}
        layoutClassName="grow"
        onNavigate={onNavigate}
      />
      <DirectionsButton size="small" destination={destination} layoutClassName="grow" />
    </View>
  );
}
