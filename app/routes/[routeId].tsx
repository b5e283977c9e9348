import { useLocalSearchParams } from "expo-router";
import { RoutePage } from "@/components/collections/route-page";
import { CoverPageBoundary } from "@/components/places/cover-page-boundary";
import { useSignatureRoute } from "@/hooks/useCollections";

export default function SignatureRouteScreen() {
  const { routeId } = useLocalSearchParams<{ routeId: string }>();
  const query = useSignatureRoute(routeId);
  return (
    <CoverPageBoundary query={query}>
      {(route) => <RoutePage route={route} onRefresh={query.refetch} />}
    </CoverPageBoundary>
  );
}
