import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect, useMemo } from "react";
import { ThemeScope } from "@/components/ui/theme-scope";
import { useResolvedColorScheme, useThemeColors } from "@/hooks/useThemeColors";

interface AppThemeProps {
  children: ReactNode;
}

/** Applies the color tokens to NativeWind, the navigators, the status bar and the root view. */
export function AppTheme({ children }: AppThemeProps) {
  const isDark = useResolvedColorScheme() === "dark";
  const colors = useThemeColors();

  const navigationTheme = useMemo(() => {
    const { primary, background, card, border, foreground: text, danger: notification } = colors;
    return {
      ...(isDark ? DarkTheme : DefaultTheme),
      colors: { primary, background, card, border, text, notification },
    };
  }, [colors, isDark]);

  useEffect(() => {
    setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? "light" : "dark"} />
      <ThemeScope className="flex-1 bg-background">{children}</ThemeScope>
    </ThemeProvider>
  );
}
