import ChevronRight from "lucide-react-native/icons/chevron-right";
import Footprints from "lucide-react-native/icons/footprints";
import Route from "lucide-react-native/icons/route";
import { View } from "react-native";
import { SetAlarmButton } from "@/components/alarm/set-alarm-button";
import { LineBadge } from "@/components/transit/line-badge";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useSheet } from "@/hooks/useSheet";
import { useTextContext } from "@/hooks/useTextContext";
import { describeDuration, describeJourney, getLegKey, listRides } from "@/lib/trips/journeys";
import { type JourneyProps, JourneySheet } from "./journey-sheet";

/** Summarizes a journey and offers the alarm of its first ride. Its sheet lists every leg. */
export function TravelRow({ journey, destination }: JourneyProps) {
  const context = useTextContext();
  const sheet = useSheet();
  const rides = listRides(journey);
  const title = context.t("trips.travel.title", { name: destination.name });
  return (
    <View className="flex-row flex-wrap items-center justify-between">
      <Touchable
        aria-label={`${title}, ${describeJourney(journey, context)}`}
        layoutClassName="shrink grow"
        className="min-h-11 flex-row flex-wrap content-center items-center gap-1.5 py-1"
        onPress={sheet.open}
      >
        {rides.length === 0 && (
          <Icon icon={journey.isEstimated ? Route : Footprints} color="mutedForeground" size={16} />
        )}
        {rides.map((ride) => (
          <LineBadge key={getLegKey(ride)} label={ride.label} color={ride.color} />
        ))}
        <Text variant="caption" className="text-muted-foreground">
          {describeDuration(journey, context)}
        </Text>
        <Icon icon={ChevronRight} color="mutedForeground" size={14} />
      </Touchable>
      {rides[0] && (
        <View className="-mr-3">
          <SetAlarmButton leg={rides[0]} />
        </View>
      )}
      <JourneySheet title={title} journey={journey} destination={destination} {...sheet.props} />
    </View>
  );
}
