import { useQueryClient } from "@tanstack/react-query";
import { useScrollToTop } from "expo-router";
import { useRef } from "react";
import { RefreshControl, type ScrollView } from "react-native";
import {
  SeasonalThemes,
  SignatureRoutes,
  TvTrips,
} from "@/components/collections/home-collections";
import { HomeHeader } from "@/components/home/home-header";
import { PlanDayCard } from "@/components/home/plan-day-card";
import { Shortcuts } from "@/components/home/shortcuts";
import { TopPlaces } from "@/components/home/top-places";
import { StreakCard } from "@/components/learn/streak-card";
import { MyStayCard } from "@/components/taxi/taxi-card-row";
import { Screen } from "@/components/ui/screen";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";

export default function HomeScreen() {
  const queryClient = useQueryClient();
  const refreshProps = usePullToRefresh(() => queryClient.invalidateQueries());
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <Screen>
      <ScreenScroll ref={scrollRef} refreshControl={<RefreshControl {...refreshProps} />}>
        <HomeHeader />
        <PlanDayCard />
        <Shortcuts />
        <MyStayCard />
        <SeasonalThemes />
        <StreakCard />
        <SignatureRoutes />
        <TvTrips />
        <TopPlaces />
      </ScreenScroll>
    </Screen>
  );
}
