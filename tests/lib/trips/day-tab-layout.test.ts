import { findTabHit, getTabWidth } from "@/lib/trips/day-tab-layout";

const FRAME = { x: 0, y: 100, width: 390, height: 60 };

const createLayout = (tabCount, scrollOffset = 0) => ({
  frame: FRAME,
  tabCount,
  scrollOffset,
  tabWidth: getTabWidth(FRAME.width, tabCount, 1),
});

test.each([
  [5, 0, -1],
  [195, 1, 0],
  [300, 2, 0],
  [385, 2, 1],
])(
  "x=%i over three tabs hits index %i with scroll direction %i",
  (x, dayIndex, scrollDirection) => {
    expect(findTabHit({ x, y: 130 }, createLayout(3))).toEqual({ dayIndex, scrollDirection });
  },
);

test("a point below the tab bar hits no tab", () => {
  expect(findTabHit({ x: 195, y: 161 }, createLayout(3))).toBeNull();
});

test("the scroll offset shifts the hit", () => {
  expect(findTabHit({ x: 50, y: 130 }, createLayout(7, 168)).dayIndex).toBe(2);
});
