import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { getLineTextColor } from "@/lib/alarm/line-colors";

interface LineBadgeProps {
  label: string;
  /** The line's official color, as `#RRGGBB`. */
  color: string;
}

export function LineBadge({ label, color }: LineBadgeProps) {
  return (
    <View
      className="min-h-6 min-w-6 max-w-36 items-center justify-center rounded-full px-1.5"
      style={{ backgroundColor: color }}
    >
      <Text
        size={12}
        weight="bold"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={{ color: getLineTextColor(color) }}
      >
        {label}
      </Text>
    </View>
  );
}
