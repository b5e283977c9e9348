import { vars } from "nativewind";
import { useMemo } from "react";
import { View, type ViewProps } from "react-native";
import { useThemeColors } from "@/hooks/useThemeColors";
import { getCssVariables } from "@/lib/color-theme/css-variables";

/** Defines the color variables for its descendants. Content in a portal needs its own scope. */
export function ThemeScope(props: Omit<ViewProps, "style">) {
  const colors = useThemeColors();
  const variables = useMemo(() => vars(getCssVariables(colors)), [colors]);
  return <View style={variables} {...props} />;
}
