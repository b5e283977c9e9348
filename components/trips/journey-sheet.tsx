import Footprints from "lucide-react-native/icons/footprints";
import { View } from "react-native";
import { SetAlarmButton } from "@/components/alarm/set-alarm-button";
import { LineBadge } from "@/components/transit/line-badge";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { KoreanText, Text } from "@/components/ui/text";
import type { SheetState } from "@/hooks/useSheet";
import { useTextContext } from "@/hooks/useTextContext";
import type { Schemas } from "@/lib/api/types";
import type { Journey } from "@/lib/trips/details";
import { describeRide, formatTravelTime, getLegKey } from "@/lib/trips/journeys";
import type { TimedStop } from "@/lib/trips/timeline";
import { DestinationButtons } from "./destination-buttons";

export interface JourneyProps {
  journey: Journey;
  destination: TimedStop["place"];
}

interface LabeledNameProps {
  label: string;
  name: string;
  nameKo: string;
}

function LabeledName({ label, name, nameKo }: LabeledNameProps) {
  return (
    <View className="shrink">
      <Text size={12} className="text-muted-foreground">
        {label}
      </Text>
      <Text variant="label">
        {name}
        {name !== nameKo && (
          <KoreanText className="text-muted-foreground">{` ${nameKo}`}</KoreanText>
        )}
      </Text>
    </View>
  );
}

function RideStep({ ride, onNavigate }: { ride: Schemas["RideLeg"]; onNavigate: () => void }) {
  const context = useTextContext();
  const { t } = context;
  const [boardingStop] = ride.stops;
  const alightingStop = ride.stops.at(-1);
  return (
    <Card className="gap-2 p-3 pb-1">
      <View className="flex-row items-center gap-2.5">
        <LineBadge label={ride.label} color={ride.color} />
        <View className="flex-1">
          <Text variant="label">{ride.routeName}</Text>
          <Text variant="caption" className="text-muted-foreground">
            {describeRide(ride, context)}
          </Text>
        </View>
      </View>
      {boardingStop && <LabeledName {...boardingStop} label={t("trips.travel.board")} />}
      <LabeledName
        label={t("trips.travel.direction")}
        name={ride.direction}
        nameKo={ride.directionKo}
      />
      {alightingStop && <LabeledName {...alightingStop} label={t("trips.travel.alight")} />}
      {ride.alternativeLabels.length > 0 && (
        <Text variant="caption" className="text-muted-foreground">
          {t("trips.travel.alternatives", { lines: ride.alternativeLabels.join(", ") })}
        </Text>
      )}
      <View className="-mt-1 items-end">
        <SetAlarmButton leg={ride} onNavigate={onNavigate} />
      </View>
    </Card>
  );
}

function WalkStep({
  walk,
  destination,
}: { walk: Schemas["WalkLeg"] } & Pick<JourneyProps, "destination">) {
  const { t, formatDuration, formatDistance } = useTextContext();
  const duration = t("trips.travel.walk", { duration: formatDuration(walk.durationMinutes) });
  return (
    <View className="flex-row items-center gap-3 px-3.5">
      <Icon icon={Footprints} color="mutedForeground" />
      <LabeledName
        label={`${duration} · ${formatDistance(walk.distanceMeters)}`}
        name={walk.toName ?? destination.name}
        nameKo={walk.toNameKo ?? destination.nameKo}
      />
    </View>
  );
}

export function JourneySheet({
  journey,
  destination,
  ...sheetProps
}: JourneyProps & SheetState["props"] & { title: string }) {
  const context = useTextContext();
  return (
    <Sheet {...sheetProps}>
      <Text className="-mt-3 text-muted-foreground">
        {context.t("trips.travel.total", { duration: formatTravelTime(journey, context) })}
      </Text>
      {journey.isEstimated && <Notice message={context.t("trips.travel.estimate")} />}
      {journey.legs.map((leg) =>
        "routeId" in leg ? (
          <RideStep key={getLegKey(leg)} ride={leg} onNavigate={sheetProps.onClose} />
        ) : (
          <WalkStep key={getLegKey(leg)} walk={leg} destination={destination} />
        ),
      )}
      <DestinationButtons place={destination} onNavigate={sheetProps.onClose} />
    </Sheet>
  );
}
