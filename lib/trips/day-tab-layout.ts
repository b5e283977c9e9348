import { MAX_PINNED_FONT_SCALE } from "./font-scales";

// Every length is in points.
export const TAB_GAP = 8;
export const TAB_BAR_PADDING = 16;
const MIN_TAB_WIDTH = 76;
const AUTO_SCROLL_EDGE_WIDTH = 40;

export interface Point {
  x: number;
  y: number;
}

export interface TabBarLayout {
  /** In screen coordinates. */
  frame: Point & { width: number; height: number };
  scrollOffset: number;
  tabWidth: number;
  tabCount: number;
}

export interface TabHit {
  dayIndex: number;
  /** -1 at the left edge of the tab bar, 1 at its right edge and 0 between them. */
  scrollDirection: number;
}

/** Tabs fill `barWidth` until they reach their minimum width, and then scroll. */
export function getTabWidth(barWidth: number, tabCount: number, fontScale: number): number {
  const fittedWidth = (barWidth - 2 * TAB_BAR_PADDING + TAB_GAP) / tabCount - TAB_GAP;
  return Math.max(MIN_TAB_WIDTH * Math.min(fontScale, MAX_PINNED_FONT_SCALE), fittedWidth);
}

export function getCenteredScrollOffset(
  dayIndex: number,
  tabWidth: number,
  barWidth: number,
): number {
  return Math.max(0, TAB_BAR_PADDING + dayIndex * (tabWidth + TAB_GAP) - (barWidth - tabWidth) / 2);
}

export function findTabHit(
  point: Point,
  { frame, scrollOffset, tabWidth, tabCount }: TabBarLayout,
): TabHit | null {
  if (point.y < frame.y || point.y > frame.y + frame.height) return null;
  const x = point.x - frame.x;
  const index = Math.floor(
    (x + scrollOffset - TAB_BAR_PADDING + TAB_GAP / 2) / (tabWidth + TAB_GAP),
  );
  return {
    dayIndex: Math.min(Math.max(index, 0), tabCount - 1),
    scrollDirection:
      Number(x > frame.width - AUTO_SCROLL_EDGE_WIDTH) - Number(x < AUTO_SCROLL_EDGE_WIDTH),
  };
}
