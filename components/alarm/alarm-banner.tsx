import { router } from "expo-router";
import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useFormatters } from "@/hooks/useFormatters";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useRideStatus } from "@/hooks/useRideStatus";
import { useLocalizedRide } from "@/hooks/useTransitRoute";
import { getDestination } from "@/lib/alarm/ride";
import { getInstruction } from "@/lib/alarm/wording";
import { mergeClasses } from "@/lib/class-names";
import { type Alarm, selectRunningAlarm, useAlarmStore } from "@/stores/alarm";
import { cancelAlarm } from "@/stores/alarm-controller";

// The banner does not scroll, so larger text would cover the screen below it.
const MAX_FONT_SCALE = 1.4;

function BannerContent({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation();
  const stop = getDestination(useLocalizedRide(alarm.ride)).name;
  const { isSingleColumn } = useLayoutSize();
  const status = useRideStatus(alarm);
  const duration = useFormatters().formatDuration(status.remainingMinutes);
  const warning = status.warning === "lost" ? t("alarm.lost.title") : getInstruction(t, status);
  const detail =
    status.phase === "waiting" ? t("alarm.ride.notDeparted") : t("alarm.ride.about", { duration });
  return (
    <View
      className={mergeClasses(
        "flex-row items-center pr-1",
        warning ? "bg-warning-soft" : "bg-soft",
      )}
    >
      <Touchable
        layoutClassName="flex-1"
        className="min-h-12 flex-row items-center gap-3 py-1.5 pl-4"
        onPress={() => router.navigate("/alarm")}
      >
        {!isSingleColumn && <Icon icon={BellRing} color={warning ? "warning" : "primary"} />}
        <View className="flex-1">
          <Text variant="caption" weight="semibold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t("alarm.stopsTo", { count: status.remainingStopCount, stop })}
          </Text>
          <Text size={12} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {warning ?? detail}
          </Text>
        </View>
      </Touchable>
      {isSingleColumn ? (
        <IconButton
          icon={BellOff}
          color="primary"
          label={t("alarm.cancel")}
          onPress={cancelAlarm}
        />
      ) : (
        <Button
          variant="ghost"
          size="small"
          label={t("common.cancel")}
          aria-label={t("alarm.cancel")}
          onPress={cancelAlarm}
        />
      )}
    </View>
  );
}

export function AlarmBanner() {
  const alarm = useAlarmStore(selectRunningAlarm);
  return alarm && <BannerContent alarm={alarm} />;
}
