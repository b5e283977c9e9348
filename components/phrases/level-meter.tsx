import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { AUTO_STOP_MS } from "@/lib/recording/capture";
import { getMeterBars } from "@/lib/recording/levels";
import { useRecordingMeterStore } from "@/stores/recording-meter";
import { Waveform } from "./waveform";

export function LevelMeter() {
  const { t } = useTranslation();
  const { levelsDb, durationMs } = useRecordingMeterStore();
  const remainingSeconds = Math.max(0, Math.ceil((AUTO_STOP_MS - durationMs) / 1000));
  return (
    // The label is constant: a screen reader's speech would be recorded too.
    <View
      accessible
      role="img"
      aria-label={t("phrases.recording.level")}
      className="flex-row items-center gap-3 rounded-button bg-muted px-3.5 py-2"
    >
      <View className="h-2.5 w-2.5 rounded-full bg-danger" />
      <View className="flex-1 overflow-hidden">
        <Waveform amplitudes={getMeterBars(levelsDb)} color="primary" />
      </View>
      <Text variant="caption" weight="semibold" style={{ fontVariant: ["tabular-nums"] }}>
        {t("phrases.seconds", { seconds: remainingSeconds })}
      </Text>
    </View>
  );
}
