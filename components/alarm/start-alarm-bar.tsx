import BellRing from "lucide-react-native/icons/bell-ring";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { OptionSheet } from "@/components/ui/option-sheet";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/useFormatters";
import type { RideSelection } from "@/hooks/useRideSelection";
import { useSheet } from "@/hooks/useSheet";
import { useStartAlarm } from "@/hooks/useStartAlarm";
import { getRideKey } from "@/lib/alarm/ride";
import { formatDirection, formatRideLength } from "@/lib/alarm/wording";

// The bar does not scroll, so larger text would cover the list of stops.
const MAX_FONT_SCALE = 1.3;

interface StartAlarmBarProps {
  selection: RideSelection;
}

export function StartAlarmBar({ selection: { ride, rides, selectRide } }: StartAlarmBarProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const sheet = useSheet();
  const { startAlarm, isStarting } = useStartAlarm();
  const hasExpressOption = !ride?.isExpress && rides.some(({ isExpress }) => isExpress);
  return (
    <BottomBar className="flex-col">
      {ride && (
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatRideLength(t, formatters, ride)}
            </Text>
            <Text
              variant="caption"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className="text-muted-foreground"
            >
              {formatDirection(t, ride)}
            </Text>
          </View>
          {rides.length > 1 && (
            <Button
              variant="soft"
              size="small"
              layoutClassName="max-w-[45%]"
              label={hasExpressOption ? t("alarm.stops.takingExpress") : t("alarm.stops.change")}
              onPress={sheet.open}
            />
          )}
        </View>
      )}
      <Button
        icon={BellRing}
        label={t("alarm.start")}
        disabled={!ride}
        isLoading={isStarting}
        onPress={() => ride && startAlarm(ride)}
      />
      <OptionSheet
        title={t("alarm.stops.direction")}
        options={rides.map((option) => ({
          value: getRideKey(option),
          label: formatDirection(t, option),
          caption: formatRideLength(t, formatters, option),
        }))}
        value={ride ? getRideKey(ride) : ""}
        onChange={selectRide}
        {...sheet.props}
      />
    </BottomBar>
  );
}
