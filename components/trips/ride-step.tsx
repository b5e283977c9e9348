import { View } from "react-native";
import { SetAlarmButton } from "@/components/alarm/set-alarm-button";
import { LineBadge } from "@/components/transit/line-badge";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useTextContext } from "@/hooks/useTextContext";
import type { Schemas } from "@/lib/api/types";
import { describeRide, formatRideName } from "@/lib/trips/journeys";
import { LabeledName } from "./labeled-name";

function StopMarker({ color }: { color: string }) {
  return (
    <View
      className="absolute left-[5px] top-0.5 h-3.5 w-3.5 rounded-full border-[3px] bg-card"
      style={{ borderColor: color }}
    />
  );
}

interface RideStepProps {
  ride: Schemas["RideLeg"];
  onNavigate: () => void;
}

export function RideStep({ ride, onNavigate }: RideStepProps) {
  const context = useTextContext();
  const { t } = context;
  const [boardingStop] = ride.stops;
  const alightingStop = ride.stops.at(-1);
  return (
    <Card className="gap-2.5 p-3 pb-1">
      <View className="flex-row items-center gap-2.5">
        <LineBadge label={ride.label} color={ride.color} />
        <View className="flex-1">
          <Text variant="label">{formatRideName(ride, t)}</Text>
          <Text variant="caption" className="text-muted-foreground">
            {describeRide(ride, context)}
          </Text>
        </View>
      </View>
      <View className="gap-2.5 pl-[34px]">
        {/* Extends through the gap below, to the marker of the alighting stop. */}
        <View
          className="absolute -bottom-4 left-2.5 top-2 w-1"
          style={{ backgroundColor: ride.color }}
        />
        <StopMarker color={ride.color} />
        {boardingStop && <LabeledName {...boardingStop} label={t("trips.travel.board")} />}
        <LabeledName
          label={t("trips.travel.direction")}
          name={ride.direction}
          nameKo={ride.directionKo}
        />
      </View>
      <View className="pl-[34px]">
        <StopMarker color={ride.color} />
        {alightingStop && <LabeledName {...alightingStop} label={t("trips.travel.alight")} />}
        {ride.alternativeLabels.length > 0 && (
          <Text variant="caption" className="mt-2 text-muted-foreground">
            {t("trips.travel.alternatives", { lines: ride.alternativeLabels.join(", ") })}
          </Text>
        )}
        <View className="-ml-3 items-start">
          <SetAlarmButton leg={ride} onNavigate={onNavigate} />
        </View>
      </View>
    </Card>
  );
}
