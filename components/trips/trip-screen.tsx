import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { useTrip } from "@/hooks/useTrips";
import type { Trip } from "@/lib/trips/trip";

interface TripScreenProps {
  children: (trip: Trip) => ReactNode;
}

/** Renders the trip of the `tripId` route parameter, which a sync can delete at any time. */
export function TripScreen({ children }: TripScreenProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const trip = useTrip(useLocalSearchParams<{ tripId: string }>().tripId);
  if (trip) return <Screen>{children(trip)}</Screen>;
  return (
    <Screen>
      <ScreenHeader />
      <ScreenScroll>
        <EmptyState
          picture="not-found"
          title={t("trips.missing.title")}
          message={t("trips.missing.message")}
          action={{ label: t("trips.missing.action"), onPress: () => router.dismissTo("/trips") }}
        />
      </ScreenScroll>
    </Screen>
  );
}
