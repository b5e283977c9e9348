import { useRouter } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { FadeIn, useAnimatedRef } from "react-native-reanimated";
import { AnotherPlanButton } from "@/components/plans/another-plan-button";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import type { DayTabBar } from "@/hooks/useDayTabBar";
import { useSheet } from "@/hooks/useSheet";
import { sumTravelTime, type TimedStop } from "@/lib/trips/timeline";
import { getDay } from "@/lib/trips/trip";
import { DayNotes } from "./day-notes";
import type { DayProps } from "./day-props";
import { DayStart } from "./day-start";
import { DayTools } from "./day-tools";
import { StopList } from "./stop-list";
import { StopSheet } from "./stop-sheet";
import { TimelineRow } from "./timeline-row";

interface DayPageProps extends DayProps {
  tabBar: DayTabBar;
  hasRoutingFailed: boolean;
  onSelectDay: (dayIndex: number) => void;
}

export function DayPage({ tabBar, hasRoutingFailed, onSelectDay, ...dayProps }: DayPageProps) {
  const { trip, dayIndex, timeline } = dayProps;
  const { t } = useTranslation();
  const router = useRouter();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const stopSheet = useSheet();
  const [selectedStop, setSelectedStop] = useState<TimedStop>();
  const currentStop = timeline.find(({ stop }) => stop.id === selectedStop?.stop.id);
  const addAction = {
    icon: Plus,
    label: t("trips.add.stop"),
    onPress: () => router.push(`/trips/${trip.id}/add?date=${getDay(trip, dayIndex).date}`),
  };

  function openStopSheet(timedStop: TimedStop): void {
    setSelectedStop(timedStop);
    stopSheet.open();
  }

  return (
    <>
      <Animated.ScrollView
        ref={scrollRef}
        entering={FadeIn}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        {timeline.length === 0 ? (
          <EmptyState
            picture="trips"
            title={t("trips.emptyDay.title")}
            message={t("trips.emptyDay.message")}
            action={addAction}
          />
        ) : (
          <View className="gap-3 px-4 pb-20 pt-2">
            <DayNotes {...dayProps} onSelectDay={onSelectDay} />
            <DayTools {...dayProps} />
            <DayStart {...dayProps} />
            <StopList
              {...dayProps}
              scrollRef={scrollRef}
              tabBar={tabBar}
              onSelectDay={onSelectDay}
              onSelectStop={openStopSheet}
            />
            {/* The negative margin covers the last row's empty route area. */}
            <View className="-mt-12">
              <TimelineRow>
                <Button variant="ghost" layoutClassName="-ml-3 self-start" {...addAction} />
              </TimelineRow>
            </View>
            {hasRoutingFailed && sumTravelTime(timeline).isEstimated && (
              <Notice icon={CloudOff} message={t("trips.travel.pending")} />
            )}
            <AnotherPlanButton tripId={trip.id} />
          </View>
        )}
      </Animated.ScrollView>
      {selectedStop && (
        <StopSheet
          {...dayProps}
          // A removed stop stays in the sheet while it closes.
          timedStop={currentStop ?? selectedStop}
          isOpen={stopSheet.props.isOpen && currentStop !== undefined}
          onClose={stopSheet.props.onClose}
        />
      )}
    </>
  );
}
