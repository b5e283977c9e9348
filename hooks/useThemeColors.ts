import { useColorScheme } from "react-native";
import { type ColorScheme, PALETTES, type ThemeColors } from "@/lib/color-theme/tokens";
import { usePreferencesStore } from "@/stores/preferences";

export function useResolvedColorScheme(): ColorScheme {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorMode = usePreferencesStore((state) => state.colorMode);
  return colorMode === "system" ? systemScheme : colorMode;
}

export function useThemeColors(): ThemeColors {
  const colorTheme = usePreferencesStore((state) => state.colorTheme);
  return PALETTES[colorTheme][useResolvedColorScheme()];
}
