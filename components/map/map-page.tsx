import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { QueryBoundary } from "@/components/ui/query-boundary";
import { Screen } from "@/components/ui/screen";
import { BackButton, ScreenHeader } from "@/components/ui/screen-header";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useMapPlaces } from "@/hooks/useMapPlaces";
import { MapFrame } from "./map-frame";
import { PlacesMap } from "./places-map";

const SKELETON_PIN_OFFSETS = ["ml-[20%]", "ml-[60%]", "ml-[35%]", "ml-[55%]"];

function MapSkeleton() {
  return (
    <SkeletonGroup className="gap-14 pt-16">
      {SKELETON_PIN_OFFSETS.map((offset) => (
        <View key={offset} className={`w-24 items-center gap-1.5 ${offset}`}>
          <Skeleton className="h-8 w-8 rounded-full" />
          <Skeleton className="h-5 w-24" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

interface MapPageProps {
  initialPlaceId?: string;
}

export function MapPage({ initialPlaceId }: MapPageProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const query = useMapPlaces();
  const places = query.data;
  const isMapVisible = useIsOnline() && places !== undefined;
  return (
    <Screen isFullBleed={isMapVisible}>
      {/* The map stays mounted while offline, so that a tunnel does not reset the camera. */}
      {places && (
        <View className="flex-1" style={{ display: isMapVisible ? "flex" : "none" }}>
          <MapFrame>
            {(size) => <PlacesMap places={places} size={size} initialPlaceId={initialPlaceId} />}
          </MapFrame>
          <View
            className="absolute left-3 mt-[7px] rounded-full border border-border"
            style={{ top: insets.top }}
          >
            <BackButton variant="card" />
          </View>
        </View>
      )}
      {!isMapVisible && <ScreenHeader title={t("map.title")} />}
      <QueryBoundary query={query} skeleton={<MapSkeleton />} requiresConnection>
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}
