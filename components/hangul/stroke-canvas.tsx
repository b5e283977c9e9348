import type { ReactNode } from "react";
import Svg, { Circle, Path, Text as SvgText } from "react-native-svg";
import {
  CANVAS_UNITS,
  drawArrowhead,
  NUMBER_RADIUS_UNITS,
  type Point,
  STROKE_WIDTH_UNITS,
  type Stroke,
} from "@/lib/hangul/strokes";
import { getFontStyle } from "@/lib/i18n/typography";

// Stroke numbers can lie outside the strokes' own square.
const MARGIN_UNITS = 6;
const VIEW_UNITS = CANVAS_UNITS + 2 * MARGIN_UNITS;
const VIEW_BOX = `${-MARGIN_UNITS} ${-MARGIN_UNITS} ${VIEW_UNITS} ${VIEW_UNITS}`;

export const STROKE_PROPS = {
  fill: "none",
  strokeWidth: STROKE_WIDTH_UNITS,
  strokeLinecap: "round",
  strokeLinejoin: "round",
} as const;

/** Converts a touch on a StrokeCanvas of `size` points to stroke coordinates. */
export function toCanvasPoint({ x, y }: Point, size: number): Point {
  const scale = VIEW_UNITS / size;
  return { x: x * scale - MARGIN_UNITS, y: y * scale - MARGIN_UNITS };
}

interface StrokeCanvasProps {
  strokes: Stroke[];
  /** In points. */
  size: number;
  color: string;
  children: ReactNode;
}

/** Draws center guides and a faint outline of the letter under `children`. */
export function StrokeCanvas({ strokes, size, color, children }: StrokeCanvasProps) {
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <Path
        d="M50 0V100M0 50H100"
        fill="none"
        stroke={color}
        strokeOpacity={0.3}
        strokeWidth={0.5}
        strokeDasharray="2 2"
      />
      <Path
        {...STROKE_PROPS}
        d={strokes.map(({ path }) => path).join("")}
        stroke={color}
        strokeOpacity={0.22}
      />
      {children}
    </Svg>
  );
}

interface StrokeMarkProps {
  stroke: Stroke;
  color: string;
}

interface StrokeArrowProps extends StrokeMarkProps {
  widthUnits?: number;
}

export function StrokeArrow({ stroke, color, widthUnits = 1.1 }: StrokeArrowProps) {
  return (
    <Path
      {...STROKE_PROPS}
      d={stroke.path + drawArrowhead(stroke)}
      stroke={color}
      strokeWidth={widthUnits}
    />
  );
}

export interface StrokeNumberProps extends StrokeMarkProps {
  textColor: string;
}

export function StrokeNumber({ stroke, color, textColor }: StrokeNumberProps) {
  const { x, y } = stroke.numberCenter;
  return (
    <>
      <Circle cx={x} cy={y} r={NUMBER_RADIUS_UNITS} fill={color} />
      <SvgText
        x={x}
        y={y + 2.2}
        fill={textColor}
        fontFamily={getFontStyle("en", "bold").fontFamily}
        fontSize={6.2}
        textAnchor="middle"
      >
        {String(stroke.number)}
      </SvgText>
    </>
  );
}
