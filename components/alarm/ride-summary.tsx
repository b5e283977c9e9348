import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LineBadge } from "@/components/transit/line-badge";
import { StopName } from "@/components/transit/stop-name";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/useFormatters";
import { getStop, type Ride } from "@/lib/alarm/ride";
import { formatDirection, formatRideLength } from "@/lib/alarm/wording";
import { TrackMarker } from "./track-marker";

const END_INDEXES = [0, -1];

interface RideSummaryProps {
  ride: Ride;
}

export function RideSummary({ ride }: RideSummaryProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <Card className="pb-2">
      <View className="mb-2 flex-row items-center gap-3 border-b border-border pb-3">
        <LineBadge label={ride.label} color={ride.color} />
        <View className="flex-1">
          <Text variant="label">{formatRideLength(t, formatters, ride)}</Text>
          <Text variant="caption" className="text-muted-foreground">
            {formatDirection(t, ride)}
          </Text>
        </View>
      </View>
      {END_INDEXES.map((index) => (
        <View key={index} className="min-h-14 flex-row items-center gap-3">
          <TrackMarker
            color={ride.color}
            hasTrackAbove={index !== 0}
            hasTrackBelow={index === 0}
            isLarge={index !== 0}
          />
          <View className="flex-1 flex-row py-2">
            <StopName stop={getStop(ride, index)} />
          </View>
        </View>
      ))}
    </Card>
  );
}
