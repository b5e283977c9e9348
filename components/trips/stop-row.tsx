import Hourglass from "lucide-react-native/icons/hourglass";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useTextContext } from "@/hooks/useTextContext";
import { formatClockTime } from "@/lib/trips/clock-time";
import type { TimedStop } from "@/lib/trips/timeline";
import { StopCard, type StopCardProps } from "./stop-card";
import { TimelineConnector, TimelineRow } from "./timeline-row";
import { TravelRow } from "./travel-row";

const MIN_SHOWN_WAIT_MINUTES = 20;
// A larger scale overflows the fixed width of the time column.
const MAX_TIME_FONT_SCALE = 1.15;

function FreeTimeLabel({ waitMinutes }: Pick<TimedStop, "waitMinutes">) {
  const { t, formatDuration } = useTextContext();
  if (waitMinutes < MIN_SHOWN_WAIT_MINUTES) return null;
  return (
    <View className="-mt-1.5 flex-row items-center gap-1.5 pb-3">
      <Icon icon={Hourglass} color="mutedForeground" size={16} />
      <Text variant="caption" className="shrink text-muted-foreground">
        {t("trips.travel.freeTime", { duration: formatDuration(waitMinutes) })}
      </Text>
    </View>
  );
}

interface StopRowProps extends StopCardProps {
  nextStop?: TimedStop;
  /** Hides the time column and the route, which a drag in progress invalidates. */
  isDragging: boolean;
}

export function StopRow({ nextStop, isDragging, ...cardProps }: StopRowProps) {
  const { arrivalMinutes, departureMinutes, routeToNext } = cardProps.timedStop;
  const scheduleStyle = { opacity: isDragging ? 0 : 1 };
  const times = (
    <View style={scheduleStyle}>
      <Text variant="caption" weight="semibold" maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}>
        {formatClockTime(arrivalMinutes)}
      </Text>
      <Text size={12} maxFontSizeMultiplier={MAX_TIME_FONT_SCALE} className="text-muted-foreground">
        {formatClockTime(departureMinutes)}
      </Text>
    </View>
  );
  return (
    <View>
      <TimelineRow times={times}>
        <StopCard {...cardProps} />
      </TimelineRow>
      <View className="min-h-11" style={scheduleStyle}>
        {routeToNext && nextStop && (
          <TimelineRow>
            <TimelineConnector>
              <TravelRow journey={routeToNext} destination={nextStop.place} />
              <FreeTimeLabel waitMinutes={nextStop.waitMinutes} />
            </TimelineConnector>
          </TimelineRow>
        )}
      </View>
    </View>
  );
}
