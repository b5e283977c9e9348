import { usePlaceDownloads } from "@/hooks/usePlace";
import { useTripResolution } from "@/hooks/useTripDetails";
import { useActiveTrips } from "@/hooks/useTrips";
import { listPlaceIds, listStops, type Trip } from "@/lib/trips/trip";

function TripDownload({ trip }: { trip: Trip }) {
  useTripResolution(trip);
  usePlaceDownloads(listPlaceIds(listStops(trip)));
  return null;
}

/** Keeps every active trip usable offline, including one that synced and was never opened here. */
export function TripDownloader() {
  return useActiveTrips().map((trip) => <TripDownload key={trip.id} trip={trip} />);
}
