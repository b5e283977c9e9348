import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { Text } from "@/components/ui/text";
import { useThemeColors } from "@/hooks/useThemeColors";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RING_PROPS = { cx: 50, cy: 50, r: 45, strokeWidth: 9, fill: "none" };
const CIRCUMFERENCE = 2 * Math.PI * RING_PROPS.r;
const FILL_DURATION_MS = 550;

interface ScoreRingProps {
  /** From 0 to 100. */
  score: number;
  /** The diameter, in points. */
  size?: number;
}

export function ScoreRing({ score, size = 92 }: ScoreRingProps) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const fraction = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
  }));

  useEffect(() => {
    fraction.set(withTiming(score / 100, { duration: FILL_DURATION_MS }));
  }, [fraction, score]);

  return (
    <View accessible role="img" aria-label={t("learn.result.score", { score })}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle {...RING_PROPS} stroke={colors.border} />
        <AnimatedCircle
          {...RING_PROPS}
          stroke={colors.primary}
          strokeDasharray={CIRCUMFERENCE}
          transform="rotate(-90 50 50)"
          animatedProps={animatedProps}
        />
      </Svg>
      <View className="absolute items-center justify-center" style={{ width: size, height: size }}>
        <Text variant="title" language="en" size={Math.round(size * 0.32)} allowFontScaling={false}>
          {score}
        </Text>
      </View>
    </View>
  );
}
