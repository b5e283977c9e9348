import Umbrella from "lucide-react-native/icons/umbrella";
import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import { useTranslation } from "react-i18next";
import { Carousel } from "@/components/ui/carousel";
import { Chip } from "@/components/ui/chip";
import { useBestOrder, useIndoorDay } from "@/hooks/useDayPlanning";
import { useKoreaTime } from "@/hooks/useKoreaTime";
import { getDay } from "@/lib/trips/trip";
import type { DayProps } from "./day-props";
import { StartTimeChip } from "./start-time-chip";

export function DayTools({ trip, dayIndex, timeline }: DayProps) {
  const { t } = useTranslation();
  const bestOrder = useBestOrder(trip, dayIndex);
  const indoorDay = useIndoorDay(trip, dayIndex, timeline);
  const isPending = bestOrder.isPending || indoorDay.isPending;
  const isPastDay = getDay(trip, dayIndex).date < useKoreaTime().date;
  return (
    <Carousel className="gap-2">
      {timeline.length > 1 && (
        <Chip
          icon={WandSparkles}
          label={t("trips.order.action")}
          disabled={isPending}
          aria-busy={bestOrder.isPending}
          onPress={bestOrder.runAction}
        />
      )}
      {!isPastDay && (
        <Chip
          icon={Umbrella}
          label={t("trips.rain.action")}
          disabled={isPending}
          aria-busy={indoorDay.isPending}
          onPress={indoorDay.runAction}
        />
      )}
      <StartTimeChip trip={trip} dayIndex={dayIndex} />
    </Carousel>
  );
}
