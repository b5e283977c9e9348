import { useLayoutSize } from "./useLayoutSize";

/** Returns the size, in points, of the picture in a list row. */
export function useThumbnailSize(): { width: number; height: number } {
  const { isCompact, isSingleColumn } = useLayoutSize();
  if (isSingleColumn) return { width: 48, height: 48 };
  return isCompact ? { width: 80, height: 80 } : { width: 104, height: 104 };
}
