import { useLocalSearchParams } from "expo-router";
import { RoutePage } from "@/components/collections/route-page";
import { CoverPageBoundary } from "@/components/places/cover-page-boundary";
import { StartTripButton } from "@/components/trips/start-trip-button";
import { BottomBar } from "@/components/ui/bottom-bar";
import { useSignatureRoute } from "@/hooks/useCollections";

export default function SignatureRouteScreen() {
  const { routeId } = useLocalSearchParams<{ routeId: string }>();
  const query = useSignatureRoute(routeId);
  return (
    <CoverPageBoundary query={query}>
      {(route) => (
        <>
          <RoutePage route={route} onRefresh={query.refetch} />
          <BottomBar>
            <StartTripButton
              title={route.title}
              region={route.region}
              places={route.places}
              layoutClassName="flex-1"
            />
          </BottomBar>
        </>
      )}
    </CoverPageBoundary>
  );
}
