import Hourglass from "lucide-react-native/icons/hourglass";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useTextContext } from "@/hooks/useTextContext";
import type { CoverArt } from "@/lib/covers/cover-art";
import { formatClockTime } from "@/lib/trips/clock-time";
import type { TimedStop } from "@/lib/trips/timeline";
import { StopCard } from "./stop-card";
import { TravelRow } from "./travel-row";

const MIN_SHOWN_WAIT_MINUTES = 20;

interface StopRowProps {
  timedStop: TimedStop;
  nextStop?: TimedStop;
  art: CoverArt;
  /** Hides the time and the route, which a drag in progress makes wrong. */
  isDragging: boolean;
  onPress: () => void;
}

export function StopRow({ timedStop, nextStop, art, isDragging, onPress }: StopRowProps) {
  const { t, formatDuration } = useTextContext();
  const scheduleStyle = { opacity: isDragging ? 0 : 1 };
  return (
    <View>
      <View className="flex-row items-center">
        <Text
          aria-hidden
          variant="caption"
          weight="semibold"
          maxFontSizeMultiplier={1.4}
          className="min-w-[50px] pr-1.5"
          style={scheduleStyle}
        >
          {formatClockTime(timedStop.arrivalMinutes)}
        </Text>
        <StopCard timedStop={timedStop} art={art} onPress={onPress} />
      </View>
      <View className="ml-[62px] min-h-11 flex-row gap-2.5" style={scheduleStyle}>
        {timedStop.routeToNext && nextStop && (
          <>
            <View className="my-1 w-0.5 rounded-full bg-border" />
            <View className="flex-1">
              <TravelRow journey={timedStop.routeToNext} destination={nextStop.place} />
              {nextStop.waitMinutes >= MIN_SHOWN_WAIT_MINUTES && (
                <View className="-mt-1.5 flex-row items-center gap-1.5 pb-3">
                  <Icon icon={Hourglass} color="mutedForeground" size={16} />
                  <Text variant="caption" className="shrink text-muted-foreground">
                    {t("trips.travel.freeTime", { duration: formatDuration(nextStop.waitMinutes) })}
                  </Text>
                </View>
              )}
            </View>
          </>
        )}
      </View>
    </View>
  );
}
