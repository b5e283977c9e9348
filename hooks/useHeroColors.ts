import type { ColorToken } from "@/lib/color-theme/tokens";
import { useResolvedColorScheme, useThemeColors } from "./useThemeColors";

interface HeroColors {
  backgroundColor: string;
  color: string;
  colorToken: ColorToken;
}

/** Returns the colors of a large saturated area. A dark palette's `primary` is too bright for one. */
export function useHeroColors(): HeroColors {
  const colors = useThemeColors();
  const isDark = useResolvedColorScheme() === "dark";
  const colorToken = isDark ? "primary" : "primaryForeground";
  return {
    backgroundColor: isDark ? colors.soft : colors.primary,
    color: colors[colorToken],
    colorToken,
  };
}
