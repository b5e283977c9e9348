import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import BellRing from "lucide-react-native/icons/bell-ring";
import X from "lucide-react-native/icons/x";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LineBadge } from "@/components/transit/line-badge";
import { StopName } from "@/components/transit/stop-name";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { ListGroup } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useStartAlarm } from "@/hooks/useStartAlarm";
import { useLocalizedRide, useTransitRoute } from "@/hooks/useTransitRoute";
import { getDestination, getRideKey, getStop, type Ride } from "@/lib/alarm/ride";
import { findReturnRide } from "@/lib/alarm/ride-planning";
import { addRecentRide, removeRecentRide, useAlarmStore } from "@/stores/alarm";
import { showToast } from "@/stores/toast";

interface RecentRideRowProps {
  storedRide: Ride;
}

function getEndNames(ride: Ride): { from: string; to: string } {
  return { from: getStop(ride, 0).name, to: getDestination(ride).name };
}

function RecentRideRow({ storedRide }: RecentRideRowProps) {
  const { t } = useTranslation();
  const { startAlarm, isStarting } = useStartAlarm();
  const ride = useLocalizedRide(storedRide);
  const route = useTransitRoute(ride.routeId).data;
  const returnRide = useMemo(() => findReturnRide(route, ride), [route, ride]);

  function removeRide(): void {
    removeRecentRide(ride);
    showToast({ message: t("alarm.recent.removed"), onUndo: () => addRecentRide(ride) });
  }

  return (
    <View className="gap-2 pb-3 pl-4">
      <View className="flex-row items-start">
        <View className="flex-1 gap-1 pt-3">
          <View className="flex-row">
            <StopName stop={getDestination(ride)} />
          </View>
          <View className="flex-row items-center gap-2">
            <LineBadge label={ride.label} color={ride.color} />
            <Text variant="caption" className="flex-1 text-muted-foreground">
              {t("alarm.from", { stop: getStop(ride, 0).name })}
            </Text>
          </View>
        </View>
        <IconButton
          icon={X}
          iconSize={18}
          color="mutedForeground"
          label={t("alarm.recent.remove", getEndNames(ride))}
          onPress={removeRide}
        />
      </View>
      <View className="flex-row flex-wrap gap-2 pr-4">
        <Button
          size="small"
          icon={BellRing}
          layoutClassName="min-w-[45%] grow"
          label={t("alarm.recent.repeatButton")}
          aria-label={t("alarm.recent.repeat", getEndNames(ride))}
          disabled={isStarting}
          onPress={() => startAlarm(ride)}
        />
        {returnRide && (
          <Button
            variant="soft"
            size="small"
            icon={ArrowUpDown}
            layoutClassName="min-w-[45%] grow"
            label={t("alarm.recent.reverseButton")}
            aria-label={t("alarm.recent.reverse", getEndNames(returnRide))}
            disabled={isStarting}
            onPress={() => startAlarm(returnRide)}
          />
        )}
      </View>
    </View>
  );
}

export function RecentRides() {
  const { t } = useTranslation();
  const rides = useAlarmStore((state) => state.recentRides);
  if (rides.length === 0) return <Notice icon={BellRing} message={t("alarm.introduction")} />;
  return (
    <Section title={t("alarm.recent.title")}>
      <ListGroup>
        {rides.map((ride) => (
          <RecentRideRow key={getRideKey(ride)} storedRide={ride} />
        ))}
      </ListGroup>
    </Section>
  );
}
