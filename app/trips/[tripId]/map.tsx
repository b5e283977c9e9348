import { DayMap } from "@/components/trips/day-map";
import { TripScreen } from "@/components/trips/trip-screen";

export default function DayMapScreen() {
  return <TripScreen>{(trip) => <DayMap trip={trip} />}</TripScreen>;
}
