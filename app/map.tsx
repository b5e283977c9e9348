import { useLocalSearchParams } from "expo-router";
import { MapListPage } from "@/components/map/map-list-page";
import { MapPage } from "@/components/map/map-page";
import { useAdapters } from "@/hooks/useAdapters";

export default function MapScreen() {
  const { placeId } = useLocalSearchParams<{ placeId?: string }>();
  const { map } = useAdapters();
  return map.isAvailable ? <MapPage initialPlaceId={placeId} /> : <MapListPage />;
}
