import { DirectionsButton } from "@/components/directions/directions-button";
import { TaxiCardButton } from "@/components/directions/taxi-card-button";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import type { Destination } from "@/lib/directions/destination";

interface DestinationActionsProps {
  destination: Destination;
  onNavigate?: () => void;
}

/** Two buttons that share their parent's row. */
export function DestinationActions({ destination, onNavigate }: DestinationActionsProps) {
  const size = useLayoutSize().isCompact ? "small" : "regular";
  return (
    <>
      <DirectionsButton size={size} destination={destination} layoutClassName="shrink grow" />
      <TaxiCardButton
        size={size}
        destination={destination}
        onNavigate={onNavigate}
        layoutClassName="shrink grow"
      />
    </>
  );
}
