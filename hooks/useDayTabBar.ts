import { type RefObject, useEffect, useRef, useState } from "react";
import { type ScrollView, useWindowDimensions, type View } from "react-native";
import { playHaptic } from "@/lib/haptics";
import {
  findTabHit,
  getCenteredScrollOffset,
  getTabWidth,
  type Point,
  TAB_GAP,
  type TabBarLayout,
} from "@/lib/trips/day-tab-layout";

const AUTO_SCROLL_INTERVAL_MS = 700;

export interface DayTabBar {
  frameRef: RefObject<View | null>;
  scrollRef: RefObject<ScrollView | null>;
  tabWidth: number;
  /** The tab under the finger during a drag. */
  hoveredDayIndex: number | null;
  setScrollOffset: (scrollOffset: number) => void;
  /** Call on layout and when a drag starts, since a banner moves the tabs without a layout event. */
  measureFrame: () => void;
  moveDrag: (point: Point) => void;
  /** Returns the index of the tab on which the drag ended. */
  endDrag: () => number | null;
}

/**
 * Makes the Day tabs a drop target for the finger. The zones of react-native-sortables test the
 * center of the dragged row instead, which cannot reach the last tab from a handle at the right edge.
 */
export function useDayTabBar(tabCount: number, selectedDayIndex: number): DayTabBar {
  const { width, fontScale } = useWindowDimensions();
  const tabWidth = getTabWidth(width, tabCount, fontScale);
  const frameRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const dragRef = useRef<{ frame?: TabBarLayout["frame"]; point?: Point; scrollOffset: number }>({
    scrollOffset: 0,
  });
  const [hoveredDayIndex, setHoveredDayIndex] = useState<number | null>(null);
  const [scrollDirection, setScrollDirection] = useState(0);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: getCenteredScrollOffset(selectedDayIndex, tabWidth, width) });
  }, [selectedDayIndex, tabWidth, width]);

  useEffect(() => {
    if (hoveredDayIndex !== null) playHaptic("selection");
  }, [hoveredDayIndex]);

  useEffect(() => {
    if (scrollDirection === 0) return;
    const interval = setInterval(() => {
      scrollRef.current?.scrollTo({
        x: dragRef.current.scrollOffset + scrollDirection * (tabWidth + TAB_GAP),
      });
    }, AUTO_SCROLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [scrollDirection, tabWidth]);

  function updateDrag(changes: Partial<typeof dragRef.current>): number | null {
    const { frame, point, scrollOffset } = Object.assign(dragRef.current, changes);
    const hit = frame && point && findTabHit(point, { frame, scrollOffset, tabWidth, tabCount });
    const dayIndex = hit?.dayIndex ?? null;
    setHoveredDayIndex(dayIndex);
    setScrollDirection(hit?.scrollDirection ?? 0);
    return dayIndex;
  }

  return {
    frameRef,
    scrollRef,
    tabWidth,
    hoveredDayIndex,
    setScrollOffset: (scrollOffset) => updateDrag({ scrollOffset }),
    measureFrame: () =>
      frameRef.current?.measure((_x, _y, frameWidth, height, x, y) =>
        updateDrag({ frame: { x, y, width: frameWidth, height } }),
      ),
    moveDrag: (point) => updateDrag({ point }),
    endDrag() {
      const dayIndex = updateDrag({});
      updateDrag({ point: undefined });
      return dayIndex;
    },
  };
}
