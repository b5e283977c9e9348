import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { mergeClasses } from "@/lib/class-names";

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  className: string;
}

export function Skeleton({ className }: SkeletonProps) {
  return <View className={mergeClasses("rounded-lg bg-border", className)} />;
}

interface SkeletonGroupProps {
  children: ReactNode;
  className?: string;
}

/** Pulses its skeletons together and announces them as one loading indicator. */
export function SkeletonGroup({ children, className }: SkeletonGroupProps) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={pulseStyle}
    >
      <View className={className}>{children}</View>
    </Animated.View>
  );
}
