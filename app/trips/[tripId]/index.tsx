import { Itinerary } from "@/components/trips/itinerary";
import { TripScreen } from "@/components/trips/trip-screen";

export default function ItineraryScreen() {
  return <TripScreen>{(trip) => <Itinerary trip={trip} />}</TripScreen>;
}
