import { StopPicker } from "@/components/trips/stop-picker";
import { TripScreen } from "@/components/trips/trip-screen";

export default function AddStopScreen() {
  return <TripScreen>{(trip) => <StopPicker trip={trip} />}</TripScreen>;
}
