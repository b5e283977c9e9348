import Footprints from "lucide-react-native/icons/footprints";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import type { SheetState } from "@/hooks/useSheet";
import { useTextContext } from "@/hooks/useTextContext";
import type { Schemas } from "@/lib/api/types";
import type { Journey } from "@/lib/trips/details";
import { formatTravelTime, getLegKey } from "@/lib/trips/journeys";
import type { TimedStop } from "@/lib/trips/timeline";
import { DestinationButtons } from "./destination-buttons";
import { LabeledName } from "./labeled-name";
import { RideStep } from "./ride-step";

export interface JourneyProps {
  journey: Journey;
  destination: TimedStop["place"];
}

function WalkStep({
  walk,
  destination,
}: { walk: Schemas["WalkLeg"] } & Pick<JourneyProps, "destination">) {
  const { t, formatDuration, formatDistance } = useTextContext();
  const duration = t("trips.travel.walk", { duration: formatDuration(walk.durationMinutes) });
  return (
    <View className="flex-row items-center gap-3 px-[15px]">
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
    <Sheet
      footer={<DestinationButtons place={destination} onNavigate={sheetProps.onClose} />}
      {...sheetProps}
    >
      <Text className="-mt-1 text-muted-foreground">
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
    </Sheet>
  );
}
