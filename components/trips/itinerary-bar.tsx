import Share from "lucide-react-native/icons/share";
import { View } from "react-native";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useSaveDraft } from "@/hooks/useSaveDraft";
import { useShareTrip } from "@/hooks/useShareTrip";
import { useTextContext } from "@/hooks/useTextContext";
import { useDraft } from "@/hooks/useTrips";
import { MAX_PINNED_FONT_SCALE } from "@/lib/trips/font-scales";
import { formatTravelTime } from "@/lib/trips/journeys";
import { sumTravelTime } from "@/lib/trips/timeline";
import type { DayProps } from "./day-props";

export function ItineraryBar({ trip, timeline }: Omit<DayProps, "dayIndex">) {
  const context = useTextContext();
  const { t } = context;
  const draft = useDraft(trip.id);
  const saveDraft = useSaveDraft();
  const shareTrip = useShareTrip(trip);
  return (
    <BottomBar className="items-center">
      <View className="flex-1">
        <Text maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE} variant="label">
          {t("trips.stopCount", { count: timeline.length })}
        </Text>
        {timeline.length > 1 && (
          <Text
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            variant="caption"
            className="text-muted-foreground"
          >
            {t("trips.travel.total", {
              duration: formatTravelTime(sumTravelTime(timeline), context),
            })}
          </Text>
        )}
      </View>
      {draft ? (
        <Button label={t("trips.save")} layoutClassName="flex-1" onPress={() => saveDraft()} />
      ) : (
        <Button
          variant="soft"
          icon={Share}
          label={t("trips.share")}
          layoutClassName="flex-1"
          onPress={shareTrip}
        />
      )}
    </BottomBar>
  );
}
