import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StopPin } from "@/components/map/marker-views";
import { StopsMap } from "@/components/map/stops-map";
import { BottomBar } from "@/components/ui/bottom-bar";
import { TouchableCard } from "@/components/ui/card";
import { Carousel } from "@/components/ui/carousel";
import { EmptyState } from "@/components/ui/empty-state";
import { ScreenHeader } from "@/components/ui/screen-header";
import { KoreanText, Text } from "@/components/ui/text";
import { useDayTabBar } from "@/hooks/useDayTabBar";
import { useSelectedDay } from "@/hooks/useSelectedDay";
import { useTimeline } from "@/hooks/useTripDetails";
import { MAX_PINNED_FONT_SCALE } from "@/lib/trips/font-scales";
import type { TimedStop } from "@/lib/trips/timeline";
import { getDay, type Trip } from "@/lib/trips/trip";
import { formatVisitTimes, getTripTitle } from "@/lib/trips/wording";
import { DayTabs } from "./day-tabs";

interface MapStopCardProps {
  timedStop: TimedStop;
  stopNumber: number;
  onPress: () => void;
}

function MapStopCard({ timedStop, stopNumber, onPress }: MapStopCardProps) {
  const { name, nameKo } = timedStop.place;
  return (
    <TouchableCard
      layoutClassName="grow"
      className="max-w-64 flex-row items-center py-2 pl-0 pr-3"
      onPress={onPress}
    >
      <StopPin number={stopNumber} label={null} />
      <View className="shrink">
        <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {name}
        </Text>
        <Text
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          className="text-muted-foreground"
        >
          {formatVisitTimes(timedStop)}
          {name !== nameKo && (
            <KoreanText
              variant="caption"
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
              className="text-muted-foreground"
            >{` · ${nameKo}`}</KoreanText>
          )}
        </Text>
      </View>
    </TouchableCard>
  );
}

interface DayMapProps {
  trip: Trip;
}

export function DayMap({ trip }: DayMapProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const [dayIndex, selectDay] = useSelectedDay(trip);
  const tabBar = useDayTabBar(trip.days.length, dayIndex);
  const timeline = useTimeline(getDay(trip, dayIndex));
  const openPlace = (placeId: string): void => router.push(`/places/${placeId}`);
  return (
    <>
      <ScreenHeader title={getTripTitle(trip, t)} />
      <DayTabs trip={trip} selectedDayIndex={dayIndex} tabBar={tabBar} onSelect={selectDay} />
      {timeline.length === 0 ? (
        <EmptyState
          picture="trips"
          title={t("trips.emptyDay.title")}
          message={t("trips.emptyDay.message")}
        />
      ) : (
        <>
          <View className="flex-1 overflow-hidden">
            <StopsMap stops={timeline.map(({ place }) => place)} onSelectStop={openPlace} />
          </View>
          <BottomBar className="flex-col">
            <Carousel key={dayIndex} className="gap-2">
              {timeline.map((timedStop, index) => (
                <MapStopCard
                  key={timedStop.stop.id}
                  timedStop={timedStop}
                  stopNumber={index + 1}
                  onPress={() => openPlace(timedStop.place.id)}
                />
              ))}
            </Carousel>
          </BottomBar>
        </>
      )}
    </>
  );
}
