import BellRing from "lucide-react-native/icons/bell-ring";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StopName } from "@/components/transit/stop-name";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useThemeColors } from "@/hooks/useThemeColors";
import { getStop, type Ride } from "@/lib/alarm/ride";
import type { RideStatus } from "@/lib/alarm/ride-status";
import { getStopIndex, getTriggerOffset } from "@/lib/alarm/thresholds";
import { dispatchUndoableEvent } from "@/stores/alarm-controller";
import { TrackMarker } from "./track-marker";

const ROW_CLASSES = "min-h-[60px] flex-row items-center gap-4 px-4";

interface TimelineStopProps {
  ride: Ride;
  status: RideStatus;
  index: number;
}

function getStopTag({ ride, status, index }: TimelineStopProps) {
  if (index === ride.stops.length - 1) return "getOff";
  if (index === status.stopIndex) {
    if (status.phase === "waiting") return "board";
    return status.isEstimated ? "estimated" : "here";
  }
  const isTrigger = index === getStopIndex(ride, getTriggerOffset(ride));
  return isTrigger && index > status.stopIndex ? "alarm" : undefined;
}

function TimelineStop({ ride, status, index }: TimelineStopProps) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const stop = getStop(ride, index);
  const tag = getStopTag({ ride, status, index });
  const isPassed = index < status.stopIndex;
  const isDestination = tag === "getOff";
  const content = (
    <>
      <TrackMarker
        color={isPassed ? colors.mutedForeground : ride.color}
        hasTrackAbove={index > 0}
        hasTrackBelow={!isDestination}
        isLarge={isDestination}
        isCurrent={index === status.stopIndex}
      />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 py-2">
        <StopName stop={stop} isMuted={isPassed} />
        {tag && (
          <View className="shrink flex-row items-center gap-1">
            {tag === "alarm" && <Icon icon={BellRing} color="primary" size={15} />}
            <Text variant="caption" className="shrink text-primary">
              {t(`alarm.timeline.tags.${tag}`)}
            </Text>
          </View>
        )}
      </View>
    </>
  );
  if (isDestination || status.phase === "arrived") {
    return (
      <View accessible className={ROW_CLASSES}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      accessibilityHint={t("alarm.timeline.hint")}
      haptic="selection"
      className={ROW_CLASSES}
      onPress={() =>
        dispatchUndoableEvent(
          { type: "stopSelected", stopIndex: index },
          t("alarm.timeline.moved", { stop: stop.name }),
        )
      }
    >
      {content}
    </Touchable>
  );
}

export function RideTimeline({ ride, status }: Omit<TimelineStopProps, "index">) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // An estimate can be ahead of the vehicle, so one more passed stop stays available to tap.
  const passedCount = status.isEstimated ? 2 : 1;
  const firstIndex = isExpanded ? 0 : Math.max(0, status.stopIndex - passedCount);
  const indexes = [...ride.stops.keys()].slice(firstIndex);
  return (
    <Card className="px-0 py-2">
      {firstIndex > 0 && (
        <Button
          variant="ghost"
          size="small"
          icon={ChevronUp}
          label={t("alarm.timeline.showEarlier")}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {indexes.map((index) => (
        <TimelineStop key={index} ride={ride} status={status} index={index} />
      ))}
    </Card>
  );
}
