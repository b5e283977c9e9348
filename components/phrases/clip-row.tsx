import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { usePlaybackProgress } from "@/hooks/usePlaybackProgress";
import type { ColorToken } from "@/lib/color-theme/tokens";
import type { WaveformSection } from "@/lib/recording/levels";
import { Waveform } from "./waveform";

interface ClipWaveformProps {
  soundId: string;
  waveform: WaveformSection;
  color: ColorToken;
}

function ClipWaveform({
  soundId,
  waveform: { peaks, startFraction, endFraction },
  color,
}: ClipWaveformProps) {
  const progress = usePlaybackProgress(soundId);
  const playedFraction = (progress - startFraction) / (endFraction - startFraction);
  return (
    <Waveform amplitudes={peaks} color={color} playedFraction={progress > 0 ? playedFraction : 1} />
  );
}

interface ClipRowProps {
  soundId: string;
  title: string;
  caption?: ReactNode;
  playLabel: string;
  /** Null for the device's voice, which is not a clip. */
  waveform: WaveformSection | null;
  color: ColorToken;
  isPlaying: boolean;
  disabled?: boolean;
  onToggle: () => void;
}

export function ClipRow({
  soundId,
  title,
  caption,
  playLabel,
  waveform,
  color,
  isPlaying,
  disabled,
  onToggle,
}: ClipRowProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        variant={isPlaying ? "primary" : "soft"}
        icon={isPlaying ? Square : Play}
        iconSize={isPlaying ? 16 : 20}
        isFilled
        label={isPlaying ? t("audio.stop") : playLabel}
        disabled={disabled}
        className="h-12 w-12"
        onPress={onToggle}
      />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="caption" weight="semibold">
            {title}
          </Text>
          {caption}
        </View>
        {waveform && <ClipWaveform soundId={soundId} waveform={waveform} color={color} />}
      </View>
    </View>
  );
}
