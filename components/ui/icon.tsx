import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { useThemeColors } from "@/hooks/useThemeColors";
import type { ColorToken } from "@/lib/color-theme/tokens";

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  color = "foreground",
  size = 20,
  isFilled = false,
}: IconProps) {
  const colorValue = useThemeColors()[color];
  return (
    <View aria-hidden>
      <Glyph color={colorValue} fill={isFilled ? colorValue : "none"} size={size} />
    </View>
  );
}
