import BellRing from "lucide-react-native/icons/bell-ring";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { LineBadge } from "@/components/transit/line-badge";
import { Icon } from "@/components/ui/icon";
import { KoreanText, Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useFormatters } from "@/hooks/useFormatters";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { getDestination, type Ride } from "@/lib/alarm/ride";
import type { RideStatus } from "@/lib/alarm/ride-status";
import { getInstruction } from "@/lib/alarm/wording";
import { fitFontSize } from "@/lib/i18n/fit-text";

const HORIZONTAL_INSET = 48;

interface RideHeadingProps {
  ride: Ride;
  status: RideStatus;
}

export function RideHeading({ ride, status }: RideHeadingProps) {
  const { t } = useTranslation();
  const duration = useFormatters().formatDuration(status.remainingMinutes);
  const width = useWindowDimensions().width - HORIZONTAL_INSET;
  const { isCompact } = useLayoutSize();
  const destination = getDestination(ride);
  const hasArrived = status.phase === "arrived";
  const headline = hasArrived
    ? t("alarm.ride.arrived")
    : t("alarm.stopCount", { count: status.remainingStopCount });
  const instruction = getInstruction(t, status);
  const details = [t("alarm.ride.about", { duration })];
  if (status.phase === "riding" && !instruction) details.push(t("alarm.ride.canLock"));
  if (status.phase === "approaching") details.push(t("alarm.ride.approaching"));
  useAnnouncement(instruction ?? headline);

  return (
    <View className="items-center gap-1 py-1">
      <View className="flex-row flex-wrap items-center justify-center gap-x-2 self-stretch">
        <LineBadge label={ride.label} color={ride.color} />
        <Text variant="caption" className="shrink text-center text-muted-foreground">
          {t("alarm.to", { stop: destination.name })}
        </Text>
        {destination.nameKo !== destination.name && (
          <KoreanText variant="caption" className="shrink text-center text-muted-foreground">
            {destination.nameKo}
          </KoreanText>
        )}
      </View>
      <Text
        role="heading"
        weight="bold"
        size={fitFontSize(headline, { width, maxSize: 56, minSize: 36, lineCount: 1 })}
        maxFontSizeMultiplier={1}
        className="text-center"
      >
        {headline}
      </Text>
      {!hasArrived && (
        <Text className="text-center text-muted-foreground">
          {details.join(isCompact ? "\n" : " · ")}
        </Text>
      )}
      {instruction ? (
        <View className="mt-3 flex-row items-center justify-center gap-3 self-stretch rounded-card border-2 border-warning bg-warning-soft p-4">
          <Icon icon={BellRing} color="warning" size={24} />
          <Text variant="section" className="shrink">
            {instruction}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
