import { useWindowDimensions, View } from "react-native";
import { Text } from "@/components/ui/text";

// In a narrower tab, the longest labels fill the width at their regular size.
const MIN_SCALABLE_TAB_WIDTH = 72;

interface TabLabelProps {
  label: string;
  isSelected: boolean;
  tabCount: number;
}

/** Spans the whole tab, including the padding at which the navigator's own label is cut off. */
export function TabLabel({ label, isSelected, tabCount }: TabLabelProps) {
  const width = useWindowDimensions().width / tabCount;
  return (
    <View style={{ width }}>
      <Text
        size={11}
        weight="semibold"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={width < MIN_SCALABLE_TAB_WIDTH ? 1 : 1.2}
        className={isSelected ? "text-center text-primary" : "text-center text-muted-foreground"}
      >
        {label}
      </Text>
    </View>
  );
}
