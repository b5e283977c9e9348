import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StopsMap } from "@/components/map/stops-map";
import { StartTripButton } from "@/components/trips/start-trip-button";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { useFormatters } from "@/hooks/useFormatters";
import { buildRoutePreview } from "@/lib/collections/previews";
import type { SignatureRouteDetail } from "@/lib/collections/types";
import { attachPlaceCovers } from "@/lib/places/covers";
import { CollectionPage } from "./collection-page";
import { RouteStop } from "./route-stop";

interface RoutePageProps {
  route: SignatureRouteDetail;
  onRefresh: () => Promise<unknown>;
}

export function RoutePage({ route, onRefresh }: RoutePageProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const router = useRouter();
  const visitMinutes = route.places.reduce((total, place) => total + place.visitMinutes, 0);
  return (
    <>
      <CollectionPage
        preview={buildRoutePreview(route, t)}
        extraCaption={t("collections.routeDuration", { duration: formatDuration(visitMinutes) })}
        onRefresh={onRefresh}
      >
        <Card className="h-64 overflow-hidden p-0">
          <StopsMap stops={route.places} onSelectStop={(id) => router.push(`/places/${id}`)} />
        </Card>
        <Section title={t("collections.stops")}>
          <View>
            {attachPlaceCovers(route.places).map((stop, index) => (
              <RouteStop
                key={stop.place.id}
                number={index + 1}
                nextPlace={route.places[index + 1]}
                {...stop}
              />
            ))}
          </View>
        </Section>
      </CollectionPage>
      <BottomBar>
        <StartTripButton
          title={route.title}
          region={route.region}
          places={route.places}
          layoutClassName="flex-1"
        />
      </BottomBar>
    </>
  );
}
