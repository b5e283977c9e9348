import { useWindowDimensions } from "react-native";

// Breakpoints of the window width divided by the font scale.
const COMPACT_WIDTH_POINTS = 360;
const SINGLE_COLUMN_WIDTH_POINTS = 280;

interface LayoutSize {
  /** Pictures and icons beside text must shrink. */
  isCompact: boolean;
  /** A long word needs the full width, so text has no picture or second column beside it. */
  isSingleColumn: boolean;
}

/** Classifies the window width at the current text size. */
export function useLayoutSize(): LayoutSize {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  return {
    isCompact: scaledWidth < COMPACT_WIDTH_POINTS,
    isSingleColumn: scaledWidth < SINGLE_COLUMN_WIDTH_POINTS,
  };
}
