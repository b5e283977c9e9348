import { useWindowDimensions, View } from "react-native";
import { Text } from "@/components/ui/text";

interface TabLabelProps {
  label: string;
  isSelected: boolean;
  tabCount: number;
}

/** Spans the whole tab, including the padding at which the navigator's own label is cut off. */
export function TabLabel({ label, isSelected, tabCount }: TabLabelProps) {
  const { width } = useWindowDimensions();
  return (
    <View style={{ width: width / tabCount }}>
      <Text
        size={11}
        weight="semibold"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        className={isSelected ? "text-center text-primary" : "text-center text-muted-foreground"}
      >
        {label}
      </Text>
    </View>
  );
}
