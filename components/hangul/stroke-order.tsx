import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { G, Path } from "react-native-svg";
import { useHeroColors } from "@/hooks/useHeroColors";
import { buildStrokes } from "@/lib/hangul/strokes";
import type { Letter } from "@/lib/learning/content";
import {
  STROKE_PROPS,
  StrokeArrow,
  StrokeCanvas,
  StrokeNumber,
  type StrokeNumberProps,
} from "./stroke-canvas";

const AnimatedGroup = Animated.createAnimatedComponent(G);
const AnimatedPath = Animated.createAnimatedComponent(Path);

// Lets the screen's own transition end first.
const START_DELAY_MS = 350;
const STROKE_DURATION_MS = 650;
const STROKE_INTERVAL_MS = 800;

function AnimatedStroke(props: StrokeNumberProps) {
  const { path, length, number } = props.stroke;
  const progress = useSharedValue(0);
  const pathProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - progress.get()),
    // A dash of zero length still draws its round cap.
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));
  const numberProps = useAnimatedProps(() => ({ opacity: progress.get() > 0 ? 1 : 0.5 }));

  useEffect(() => {
    const delayMs = START_DELAY_MS + (number - 1) * STROKE_INTERVAL_MS;
    progress.set(withDelay(delayMs, withTiming(1, { duration: STROKE_DURATION_MS })));
  }, [number, progress]);

  return (
    <>
      <AnimatedPath
        {...STROKE_PROPS}
        d={path}
        stroke={props.color}
        strokeDasharray={length}
        animatedProps={pathProps}
      />
      <AnimatedGroup animatedProps={numberProps}>
        <StrokeNumber {...props} />
      </AnimatedGroup>
    </>
  );
}

function StillStroke(props: StrokeNumberProps) {
  return (
    <>
      <Path {...STROKE_PROPS} d={props.stroke.path} stroke={props.color} />
      <StrokeNumber {...props} />
    </>
  );
}

interface StrokeOrderProps {
  letter: Letter;
  /** In points. */
  size: number;
  /** Shows each direction with an arrow, without animation. */
  isStill: boolean;
}

/** Draws the letter's strokes in order when it mounts. */
export function StrokeOrder({ letter, size, isStill }: StrokeOrderProps) {
  const { t } = useTranslation();
  const { color, backgroundColor } = useHeroColors();
  const strokes = useMemo(() => buildStrokes(letter.strokes), [letter]);
  const StrokeComponent = isStill ? StillStroke : AnimatedStroke;
  return (
    <View
      accessible
      role="img"
      aria-label={t("hangul.letter.strokeOrder", { letter: letter.letter, count: strokes.length })}
    >
      <StrokeCanvas strokes={strokes} size={size} color={color}>
        {strokes.map((stroke) => (
          <StrokeComponent
            key={stroke.number}
            stroke={stroke}
            color={color}
            textColor={backgroundColor}
          />
        ))}
        {isStill &&
          strokes.map((stroke) => (
            <StrokeArrow key={stroke.number} stroke={stroke} color={backgroundColor} />
          ))}
      </StrokeCanvas>
    </View>
  );
}
