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
    <>
      <TaxiCardButton destination={destination} layoutClassName="flex-1" onNavigate={onNavigate} />
      <DirectionsButton destination={destination} layoutClassName="flex-1" />
    </>
  );
}
