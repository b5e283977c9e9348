import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StopName } from "@/components/transit/stop-name";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import type { Ride, Stop } from "@/lib/alarm/ride";
import { formatDirection } from "@/lib/alarm/wording";
import { mergeClasses } from "@/lib/class-names";
import { TrackMarker } from "./track-marker";

export interface StopOption {
  stop: Stop;
  /** The default ride to `stop`. Absent when a boarding stop is being selected. */
  ride?: Ride;
}

interface StopRowProps extends StopOption {
  color: string;
  hasHeading: boolean;
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function StopRow({
  stop,
  ride,
  color,
  hasHeading,
  isFirst,
  isLast,
  isSelected,
  onPress,
}: StopRowProps) {
  const { t } = useTranslation();
  const { isSingleColumn } = useLayoutSize();
  return (
    <View className="px-4">
      {hasHeading && ride && (
        <Text
          role="heading"
          variant="caption"
          weight="semibold"
          className="pb-1 pt-3 text-muted-foreground"
        >
          {formatDirection(t, ride)}
        </Text>
      )}
      <Touchable
        role="radio"
        aria-checked={isSelected}
        haptic="selection"
        className={mergeClasses(
          "min-h-14 flex-row items-center gap-3 rounded-button px-3",
          isSelected ? "bg-soft" : "bg-background",
        )}
        onPress={onPress}
      >
        <TrackMarker
          color={color}
          hasTrackAbove={!isFirst}
          hasTrackBelow={!isLast}
          isLarge={isSelected}
        />
        <View
          className={mergeClasses(
            "flex-1 flex-row items-center gap-x-3 py-2",
            isSingleColumn && "flex-wrap",
          )}
        >
          <StopName stop={stop} />
          {ride && (
            <Text
              variant="caption"
              className={mergeClasses(
                "text-muted-foreground",
                isSingleColumn ? "w-full" : "shrink-0",
              )}
            >
              {t("alarm.stopCount", { count: ride.stops.length - 1 })}
            </Text>
          )}
        </View>
        {isSelected && <Icon icon={Check} color="primary" size={18} />}
      </Touchable>
    </View>
  );
}
