import { View } from "react-native";
import { DirectionsButton } from "@/components/directions/directions-button";
import { TaxiCardButton } from "@/components/directions/taxi-card-button";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import type { Destination } from "@/lib/directions/destination";

interface DestinationActionsProps {
  destination: Destination;
  onNavigate?: () => void;
}

export function DestinationActions({ destination, onNavigate }: DestinationActionsProps) {
  const size = useLayoutSize().isCompact ? "small" : "regular";
  return (
    <View className="flex-row flex-wrap gap-2">
      <DirectionsButton size={size} destination={destination} layoutClassName="grow" />
      <TaxiCardButton
        size={size}
        destination={destination}
        onNavigate={onNavigate}
        layoutClassName="grow"
      />
    </View>
  );
}
