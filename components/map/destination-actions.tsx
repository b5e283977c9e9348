import { View } from "react-native";
import { DirectionsButton } from "@/components/directions/directions-button";
import { TaxiCardButton } from "@/components/directions/taxi-card-button";
import type { Destination } from "@/lib/directions/destination";

interface DestinationActionsProps {
  destination: Destination;
  onNavigate?: () => void;
}

export function DestinationActions({ destination, onNavigate }: DestinationActionsProps) {
  return (
    <View className="flex-row flex-wrap gap-2">
      <DirectionsButton destination={destination} layoutClassName="grow" />
      <TaxiCardButton destination={destination} onNavigate={onNavigate} layoutClassName="grow" />
    </View>
  );
}
