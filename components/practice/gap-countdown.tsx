import { useEffect } from "react";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useThemeColors } from "@/hooks/useThemeColors";

interface GapCountdownProps {
  durationMs: number;
}

/** A bar along the parent's bottom edge that shrinks to nothing. Reduced motion hides it. */
export function GapCountdown({ durationMs }: GapCountdownProps) {
  const backgroundColor = useThemeColors().primary;
  const remainingFraction = useSharedValue(0);
  const widthStyle = useAnimatedStyle(() => ({ width: `${remainingFraction.get() * 100}%` }));

  useEffect(() => {
    remainingFraction.set(1);
    remainingFraction.set(withTiming(0, { duration: durationMs, easing: Easing.linear }));
  }, [durationMs, remainingFraction]);

  return (
    <Animated.View
      aria-hidden
      style={[{ position: "absolute", bottom: 0, left: 0, height: 6, backgroundColor }, widthStyle]}
    />
  );
}
