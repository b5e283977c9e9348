import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LocationOffer } from "@/components/plans/location-offer";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useKoreaTime } from "@/hooks/useKoreaTime";
import { useLanguage } from "@/hooks/useLanguage";
import { useDraft } from "@/hooks/useTrips";
import { localizeJourney } from "@/lib/trips/journey-localization";
import { getDay, hasNote } from "@/lib/trips/trip";
import { useTripDetailsStore } from "@/stores/trip-details";
import type { DayProps } from "./day-props";
import { TimelineConnector, TimelineRow } from "./timeline-row";
import { TravelRow } from "./travel-row";

/** Shows today's route from the user's position, or offers to plan from that position. */
export function DayStart({ trip, dayIndex, timeline: [firstStop] }: DayProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const draft = useDraft(trip.id);
  const journey = useTripDetailsStore(
    ({ startRoutes }) => firstStop && startRoutes[firstStop.stop.id],
  );
  const day = getDay(trip, dayIndex);
  if (useKoreaTime().date !== day.date || !firstStop) return null;
  if (!journey) {
    const canReplan = draft?.planInput?.isFromNow && !draft.isEdited;
    return canReplan && !hasNote(day, "position_ignored") ? (
      <LocationOffer region={trip.region} />
    ) : null;
  }
  return (
    <View className="-mb-3">
      <TimelineRow>
        <View className="ml-[7px] flex-row items-center gap-1.5">
          <Icon icon={LocateFixed} color="primary" size={16} />
          <Text variant="caption" weight="semibold" className="shrink">
            {t("trips.travel.start")}
          </Text>
        </View>
        <TimelineConnector>
          <TravelRow journey={localizeJourney(journey, language)} destination={firstStop.place} />
        </TimelineConnector>
      </TimelineRow>
    </View>
  );
}
