import { useRef, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Circle, Path } from "react-native-svg";
import { useThemeColors } from "@/hooks/useThemeColors";
import { formatPolyline, getDistance, type Point, type Stroke } from "@/lib/hangul/strokes";
import {
  STROKE_PROPS,
  StrokeArrow,
  StrokeCanvas,
  StrokeNumber,
  toCanvasPoint,
} from "./stroke-canvas";

// Closer points are the jitter of a resting finger, which would add length to the trace.
const MIN_POINT_SPACING_UNITS = 1.5;
// The outline keeps the arrow visible where it crosses a traced stroke.
const ARROW_OUTLINE_WIDTH_UNITS = 2.4;

interface TracingPadProps {
  label: string;
  strokes: Stroke[];
  tracedCount: number;
  /** In points. */
  size: number;
  onTrace: (points: Point[]) => void;
}

export function TracingPad({ label, strokes, tracedCount, size, onTrace }: TracingPadProps) {
  const colors = useThemeColors();
  // Several touch events can arrive between two renders.
  const pointsRef = useRef<Point[]>([]);
  const [tracedPath, setTracedPath] = useState("");
  const nextStroke = strokes[tracedCount];
  const startPoint = nextStroke?.points[0];

  function addPoint(touch: Point): void {
    const point = toCanvasPoint(touch, size);
    const lastPoint = pointsRef.current.at(-1);
    if (lastPoint && getDistance(lastPoint, point) < MIN_POINT_SPACING_UNITS) return;
    pointsRef.current.push(point);
    setTracedPath(formatPolyline(pointsRef.current));
  }

  const panGesture = Gesture.Pan()
    .withTestId("tracing-pad")
    .runOnJS(true)
    .enabled(nextStroke !== undefined)
    .minDistance(1)
    .maxPointers(1)
    .onBegin(addPoint)
    .onUpdate(addPoint)
    .onFinalize((touch, isCompleted) => {
      if (isCompleted) {
        addPoint(touch);
        onTrace(pointsRef.current);
      }
      pointsRef.current = [];
      setTracedPath("");
    });

  return (
    <GestureDetector gesture={panGesture}>
      <View accessible role="img" aria-label={label} collapsable={false}>
        <StrokeCanvas strokes={strokes} size={size} color={colors.mutedForeground}>
          {strokes.slice(0, tracedCount).map(({ number, path }) => (
            <Path key={number} {...STROKE_PROPS} d={path} stroke={colors.primary} />
          ))}
          {nextStroke && startPoint && (
            <>
              <StrokeArrow
                stroke={nextStroke}
                color={colors.card}
                widthUnits={ARROW_OUTLINE_WIDTH_UNITS}
              />
              <StrokeArrow stroke={nextStroke} color={colors.foreground} />
              <Circle cx={startPoint.x} cy={startPoint.y} r={3.4} fill={colors.star} />
              <StrokeNumber
                stroke={nextStroke}
                color={colors.primary}
                textColor={colors.primaryForeground}
              />
            </>
          )}
          {tracedPath !== "" && (
            <Path {...STROKE_PROPS} d={tracedPath} stroke={colors.primary} strokeOpacity={0.6} />
          )}
        </StrokeCanvas>
      </View>
    </GestureDetector>
  );
}
