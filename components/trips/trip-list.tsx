import { FlashList } from "@shopify/flash-list";
import { useRouter } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { RefreshControl, View } from "react-native";
import { ConflictNotice } from "@/components/account/conflict-notice";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Text } from "@/components/ui/text";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { useTripGroups } from "@/hooks/useTrips";
import { requestSync } from "@/stores/sync-status";
import { TripCard } from "./trip-card";

const GROUP_NAMES = ["unsaved", "upcoming", "past"] as const;

export function TripList() {
  const { t } = useTranslation();
  const router = useRouter();
  const groups = useTripGroups();
  const refreshControl = <RefreshControl {...usePullToRefresh(requestSync)} />;
  const rows = GROUP_NAMES.flatMap((groupName) =>
    groups[groupName].map((trip, index) => ({ trip, groupName, isFirst: index === 0 })),
  );
  const planAction = {
    icon: Plus,
    label: t("trips.list.plan"),
    onPress: () => router.push("/plan/new"),
  };

  if (rows.length === 0) {
    return (
      <ScreenScroll refreshControl={refreshControl}>
        <EmptyState
          picture="trips"
          title={t("trips.list.emptyTitle")}
          message={t("trips.list.emptyMessage")}
          action={planAction}
        >
          <Button
            variant="ghost"
            label={t("home.planDay")}
            onPress={() => router.push("/plan/today")}
          />
        </EmptyState>
      </ScreenScroll>
    );
  }
  return (
    <FlashList
      data={rows}
      keyExtractor={({ trip }) => trip.id}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View className="gap-4 px-4 pb-4 pt-2">
          <Button {...planAction} />
          <ConflictNotice collection="trips" />
        </View>
      }
      renderItem={({ item: { trip, groupName, isFirst } }) => (
        <View className="gap-3 px-4 pb-4">
          {isFirst && (
            <Text role="heading" variant="section" className="mt-1">
              {t(`trips.list.groups.${groupName}`)}
            </Text>
          )}
          <TripCard trip={trip} />
        </View>
      )}
    />
  );
}
