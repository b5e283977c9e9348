import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import BellRing from "lucide-react-native/icons/bell-ring";
import X from "lucide-react-native/icons/x";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LineBadge } from "@/components/transit/line-badge";
import { IconButton } from "@/components/ui/icon-button";
import { ListGroup } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useStartAlarm } from "@/hooks/useStartAlarm";
import { useLocalizedRide, useTransitRoute } from "@/hooks/useTransitRoute";
import { getDestination, getRideKey, getStop, type Ride } from "@/lib/alarm/ride";
import { findReturnRide } from "@/lib/alarm/ride-planning";
import { formatStopName } from "@/lib/alarm/wording";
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
    <View className="flex-row items-center">
      <Touchable
        aria-label={t("alarm.recent.repeat", getEndNames(ride))}
        disabled={isStarting}
        layoutClassName="flex-1"
        className="gap-1 py-3 pl-4 pr-2"
        onPress={() => startAlarm(ride)}
      >
        <Text variant="label">{formatStopName(t, getDestination(ride))}</Text>
        <View className="flex-row items-center gap-2">
          <LineBadge label={ride.label} color={ride.color} />
          <Text variant="caption" className="flex-1 text-muted-foreground">
            {t("alarm.from", { stop: getStop(ride, 0).name })}
          </Text>
        </View>
      </Touchable>
      {returnRide && (
        <IconButton
          icon={ArrowUpDown}
          iconSize={18}
          variant="soft"
          label={t("alarm.recent.reverse", getEndNames(returnRide))}
          disabled={isStarting}
          onPress={() => startAlarm(returnRide)}
        />
      )}
      <IconButton
        icon={X}
        iconSize={18}
        color="mutedForeground"
        label={t("alarm.recent.remove", getEndNames(ride))}
        onPress={removeRide}
      />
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
