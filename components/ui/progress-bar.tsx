import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useThemeColors } from "@/hooks/useThemeColors";

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** The name that a screen reader announces. */
  label: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps) {
  const colors = useThemeColors();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-border"
    >
      <Animated.View style={[{ height: "100%", backgroundColor: colors.primary }, widthStyle]} />
    </View>
  );
}
