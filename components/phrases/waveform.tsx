import { View } from "react-native";
import { useThemeColors } from "@/hooks/useThemeColors";
import type { ColorToken } from "@/lib/color-theme/tokens";

const HEIGHT_POINTS = 32;
const MIN_BAR_HEIGHT_POINTS = 3;

interface WaveformProps {
  /** From 0 to 1. */
  amplitudes: number[];
  color: ColorToken;
  /** The bars after this fraction are dimmed. */
  playedFraction?: number;
}

export function Waveform({ amplitudes, color, playedFraction = 1 }: WaveformProps) {
  const backgroundColor = useThemeColors()[color];
  const bars = amplitudes.map((amplitude, index) => ({
    fraction: index / amplitudes.length,
    height: Math.max(MIN_BAR_HEIGHT_POINTS, amplitude * HEIGHT_POINTS),
  }));
  return (
    <View
      aria-hidden
      testID="waveform"
      className="flex-row items-center justify-between"
      style={{ height: HEIGHT_POINTS }}
    >
      {bars.map(({ fraction, height }) => (
        <View
          key={fraction}
          style={{
            width: 3,
            height,
            borderRadius: 2,
            backgroundColor,
            opacity: fraction > playedFraction ? 0.3 : 1,
          }}
        />
      ))}
    </View>
  );
}
