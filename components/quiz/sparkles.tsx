import { useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { useThemeColors } from "@/hooks/useThemeColors";
import { drawCircle, drawSparkle } from "@/lib/covers/shapes";

const WIDTH_POINTS = 280;
const HEIGHT_POINTS = 136;
const START_DELAY_MS = 150;

const SHAPES = [
  {
    color: "star",
    path: drawSparkle(48, 30, 18) + drawSparkle(238, 96, 16) + drawSparkle(218, 14, 9),
  },
  {
    color: "primary",
    path: drawSparkle(246, 44, 12) + drawSparkle(36, 96, 11) + drawCircle(214, 126, 3),
  },
  { color: "danger", path: drawCircle(16, 58, 4) + drawCircle(268, 72, 3) },
  {
    color: "success",
    path: drawCircle(66, 122, 4) + drawCircle(80, 6, 3) + drawCircle(258, 14, 3),
  },
] as const;

/** Bursts from the center of its parent, and stays. Under reduced motion it appears at once. */
export function Sparkles() {
  const colors = useThemeColors();
  const scale = useSharedValue(0);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withDelay(START_DELAY_MS, withSpring(1, { duration: 500, dampingRatio: 0.55 })));
  }, [scale]);

  return (
    <Animated.View aria-hidden testID="sparkles" style={[{ position: "absolute" }, scaleStyle]}>
      <Svg width={WIDTH_POINTS} height={HEIGHT_POINTS}>
        {SHAPES.map(({ color, path }) => (
          <Path key={color} d={path} fill={colors[color]} />
        ))}
      </Svg>
    </Animated.View>
  );
}
