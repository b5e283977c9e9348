import { useRouter } from "expo-router";
import MapIcon from "lucide-react-native/icons/map";
import { useTranslation } from "react-i18next";
import Sortable from "react-native-sortables";
import { IconButton } from "@/components/ui/icon-button";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useDayTabBar } from "@/hooks/useDayTabBar";
import { useSelectedDay } from "@/hooks/useSelectedDay";
import { useTimeline, useTripResolution } from "@/hooks/useTripDetails";
import { getDay, type Trip } from "@/lib/trips/trip";
import { getTripTitle } from "@/lib/trips/wording";
import { DayPage } from "./day-page";
import { DayTabs } from "./day-tabs";
import { ItineraryBar } from "./itinerary-bar";
import { TripMenu } from "./trip-menu";

interface ItineraryProps {
  trip: Trip;
}

export function Itinerary({ trip }: ItineraryProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const [dayIndex, selectDay] = useSelectedDay(trip);
  const tabBar = useDayTabBar(trip.days.length, dayIndex);
  const { hasFailed } = useTripResolution(trip);
  const day = getDay(trip, dayIndex);
  const dayProps = { trip, dayIndex, timeline: useTimeline(day) };
  const actions = (
    <>
      <IconButton
        icon={MapIcon}
        label={t("trips.map.show")}
        onPress={() => router.push(`/trips/${trip.id}/map?date=${day.date}`)}
      />
      <TripMenu {...dayProps} onSelectDay={selectDay} />
    </>
  );
  return (
    // The portal draws the dragged row outside the scroll view, above the tabs.
    <Sortable.PortalProvider>
      <ScreenHeader title={getTripTitle(trip, t)} actions={actions} />
      <DayTabs trip={trip} selectedDayIndex={dayIndex} tabBar={tabBar} onSelect={selectDay} />
      <DayPage
        key={dayIndex}
        {...dayProps}
        tabBar={tabBar}
        hasRoutingFailed={hasFailed}
        onSelectDay={selectDay}
      />
      <ItineraryBar {...dayProps} />
    </Sortable.PortalProvider>
  );
}
